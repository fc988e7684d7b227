import type { TypedRecord } from '@crochet/contracts';
import { formatCount } from '@crochet/pattern';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useStores } from '../../hooks/useStores';
import { Card } from '../../ui/Card';
import { ConfirmationSheet } from '../../ui/ConfirmationSheet';
import { IconButton } from '../../ui/IconButton';
import { ListItem } from '../../ui/ListItem';
import { HStack, VStack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { MIN_TARGET_SIZE, RADIUS } from '../../ui/theme';
import { TitledGroup } from '../../ui/TitledGroup';

type Palette = TypedRecord<'palette'>;

export function SavedPalettes({
  palettes,
  onOpen,
}: {
  palettes: readonly Palette[];
  onOpen: (palette: Palette) => void;
}): ReactElement {
  const { recordStore } = useStores();
  const [paletteToDelete, setPaletteToDelete] = useState<Palette | null>(null);

  return (
    <TitledGroup title="Saved palettes">
      <Card>
        {palettes.length === 0 && <Text color="textSecondary">Tap Save palette to keep your colours here.</Text>}
        {palettes.map((palette) => (
          <PaletteItem
            key={palette.id}
            palette={palette}
            onOpen={() => onOpen(palette)}
            onDelete={() => setPaletteToDelete(palette)}
          />
        ))}
      </Card>
      {paletteToDelete && (
        <ConfirmationSheet
          title="Delete this palette?"
          message={`“${paletteToDelete.data.name}” will be removed on all your devices.`}
          confirmLabel="Delete palette"
          cancelLabel="Keep palette"
          onConfirm={() => recordStore.deleteRecord('palette', paletteToDelete.id)}
          onClose={() => setPaletteToDelete(null)}
        />
      )}
    </TitledGroup>
  );
}

interface PaletteItemProps {
  palette: Palette;
  onOpen: () => void;
  onDelete: () => void;
}

/** Under large text the name needs the whole width, so the thumbnail and the delete button take a line above it. */
function PaletteItem({ palette: { data }, onOpen, onDelete }: PaletteItemProps): ReactElement {
  const isLargeText = useIsLargeText();
  const itemProps = {
    title: data.name,
    description: formatCount(data.colors.length, 'colour'),
    trailing: null,
    onPress: onOpen,
  };
  const thumbnail = <Thumbnail hexes={data.colors} />;
  return (
    <VStack gap="xs">
      <HStack gap="none">
        <VStack flex={1}>{isLargeText ? thumbnail : <ListItem {...itemProps} leading={thumbnail} />}</VStack>
        <IconButton icon={Trash} label={`Delete ${data.name}`} onPress={onDelete} />
      </HStack>
      {isLargeText && <ListItem {...itemProps} />}
    </VStack>
  );
}

function Thumbnail({ hexes }: { hexes: string[] }): ReactElement {
  return (
    <View style={styles.thumbnail}>
      {hexes.map((hex, index) => (
        <View key={index} style={{ flex: 1, backgroundColor: hex }} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    flexDirection: 'row',
    width: 72,
    height: MIN_TARGET_SIZE,
    borderRadius: RADIUS.control,
    overflow: 'hidden',
  },
});
