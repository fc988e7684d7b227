import type { ChipKind, RowChip } from '@crochet/pattern';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { HStack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { type ColorPair, FONTS, RADIUS, SPACING, TONES } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useColors } from '../../ui/useColors';

const PLAIN_COLORS: ColorPair = { foreground: 'text', background: 'surface' };

const CHIP_COLORS: Record<ChipKind, ColorPair> = {
  stitch: TONES.primary,
  placement: PLAIN_COLORS,
  bracket: PLAIN_COLORS,
  repeat: PLAIN_COLORS,
  note: PLAIN_COLORS,
  total: TONES.neutral,
  unknown: TONES.warning,
};

interface RowChipsProps {
  chips: RowChip[];
  onSelect: (chip: RowChip) => void;
}

export function RowChips({ chips, onSelect }: RowChipsProps): ReactElement {
  const colors = useColors();
  return (
    <HStack gap="sm" wrap>
      {chips.map((chip) => {
        const { foreground, background } = CHIP_COLORS[chip.kind];
        const isUnknown = chip.kind === 'unknown';
        const borderColor = colors[isUnknown || chip.kind === 'stitch' ? foreground : 'border'];
        return (
          <Touchable
            key={chip.start}
            label={chip.text}
            accessibilityHint={chip.explanation.title}
            onPress={() => onSelect(chip)}
            style={[styles.chip, isUnknown && styles.unknown, { backgroundColor: colors[background], borderColor }]}
          >
            <Text variant="bodyLarge" color={foreground} align="center" style={chip.kind === 'stitch' && styles.stitch}>
              {chip.text}
            </Text>
          </Touchable>
        );
      })}
    </HStack>
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: '100%', paddingHorizontal: SPACING.md, borderRadius: RADIUS.control, borderWidth: 1 },
  stitch: { fontFamily: FONTS.bold },
  unknown: { borderStyle: 'dashed' },
});
