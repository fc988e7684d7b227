import { getShadeName, moveColor, type PaletteColor } from '@crochet/calculators';
import { MIN_PALETTE_COLOR_COUNT } from '@crochet/contracts';
import { capitalize } from '@crochet/pattern';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/ListRow';
import { HStack } from '../../ui/Stack';
import { Swatch } from '../../ui/Swatch';
import { SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { WrappingColumn } from '../../ui/WrappingColumn';
import { ColorPickerSheet } from './ColorPickerSheet';

export function ColorList({
  colors,
  onChange,
}: {
  colors: PaletteColor[];
  onChange: (colors: PaletteColor[]) => void;
}): ReactElement {
  const [editedColor, setEditedColor] = useState<PaletteColor | null>(null);

  function updateColor(color: PaletteColor, changes: Partial<PaletteColor>): void {
    onChange(colors.map((other) => (other === color ? { ...color, ...changes } : other)));
  }

  return (
    <Card gap="xs" style={styles.card}>
      {colors.map((color, index) => {
        const name = `colour ${index + 1}`;
        return (
          <HStack key={index} gap="none" justify="flex-end" wrap>
            <WrappingColumn minWidth={110}>
              <ColorButton name={name} hex={color.hex} onPress={() => setEditedColor(color)} />
            </WrappingColumn>
            <HStack gap="none">
              <IconButton
                icon={ChevronUp}
                label={`Move ${name} up`}
                disabled={index === 0}
                onPress={() => onChange(moveColor(colors, index, index - 1))}
              />
              <IconButton
                icon={ChevronDown}
                label={`Move ${name} down`}
                disabled={index === colors.length - 1}
                onPress={() => onChange(moveColor(colors, index, index + 1))}
              />
              <IconButton
                icon={color.isLocked ? Lock : LockOpen}
                tone={color.isLocked ? 'primary' : undefined}
                label={`${color.isLocked ? 'Unlock' : 'Lock'} ${name}`}
                onPress={() => updateColor(color, { isLocked: !color.isLocked })}
              />
            </HStack>
          </HStack>
        );
      })}
      {editedColor && (
        <ColorPickerSheet
          initialHex={editedColor.hex}
          onSelect={(hex) => updateColor(editedColor, { hex })}
          onDelete={
            colors.length > MIN_PALETTE_COLOR_COUNT
              ? () => onChange(colors.filter((color) => color !== editedColor))
              : undefined
          }
          onClose={() => setEditedColor(null)}
        />
      )}
    </Card>
  );
}

function ColorButton({ name, hex, onPress }: { name: string; hex: string; onPress: () => void }): ReactElement {
  const shadeName = useMemo(() => getShadeName(hex), [hex]);
  return (
    <Touchable label={`Change ${name}, ${shadeName}`} onPress={onPress}>
      <ListRow title={capitalize(shadeName)} description={hex.toUpperCase()} leading={<Swatch hex={hex} size={40} />} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ card: { padding: SPACING.sm } });
