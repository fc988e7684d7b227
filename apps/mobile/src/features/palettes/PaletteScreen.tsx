import { addColor, applyHarmony, HARMONIES, type Harmony, type PaletteColor } from '@crochet/calculators';
import { MAX_PALETTE_COLOR_COUNT } from '@crochet/contracts';
import Plus from 'lucide-react-native/icons/plus';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactElement, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';

import { useRecentRecords } from '../../hooks/useRecords';
import { useStoredValue } from '../../hooks/useStoredValue';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { HeaderAction } from '../../ui/HeaderAction';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { HStack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { TitledGroup } from '../../ui/TitledGroup';
import { ColorList } from './ColorList';
import { createPaletteDraft, listHexes, PALETTE_DRAFT, type PaletteDraft } from './paletteDraft';
import { PalettePreview } from './PalettePreview';
import { SavedPalettes } from './SavedPalettes';
import { SavePaletteSheet } from './SavePaletteSheet';

const HARMONY_LABELS: Record<Harmony, string> = {
  analogous: 'Neighbours',
  complementary: 'Opposites',
  'split-complementary': 'Near opposites',
  triadic: 'Triad',
  monochrome: 'One hue',
};

export function PaletteScreen(): ReactElement {
  const [draft, setDraft] = useStoredValue(PALETTE_DRAFT);
  const [history, setHistory] = useState<PaletteDraft[]>([]);
  const [isSaving, setIsSaving] = useState(false);
  const scrollRef = useRef<ScrollView>(null);
  const palettes = useRecentRecords('palette');
  const savedPalette = palettes.find(({ id }) => id === draft.paletteId);
  const { colors } = draft;

  function changeDraft(next: PaletteDraft): void {
    setHistory([...history, draft]);
    setDraft(next);
  }

  function changeColors(nextColors: PaletteColor[]): void {
    changeDraft({ ...draft, colors: nextColors });
  }

  function undoChange(): void {
    setDraft(history.at(-1) ?? draft);
    setHistory(history.slice(0, -1));
  }

  return (
    <Screen scrollRef={scrollRef} footer={<Button label="Save palette" onPress={() => setIsSaving(true)} />}>
      <HeaderAction>
        <IconButton icon={Undo2} label="Undo" disabled={history.length === 0} onPress={undoChange} />
      </HeaderAction>
      <PalettePreview hexes={listHexes(draft)} />
      <TitledGroup title={savedPalette?.data.name ?? 'Your colours'}>
        <ColorList colors={colors} onChange={changeColors} />
        {colors.length < MAX_PALETTE_COLOR_COUNT && (
          <Button label="Add a colour" icon={Plus} variant="text" onPress={() => changeColors(addColor(colors))} />
        )}
      </TitledGroup>
      <TitledGroup title="Try a harmony">
        <HStack gap="sm" wrap>
          {HARMONIES.map((harmony) => (
            <Chip
              key={harmony}
              label={HARMONY_LABELS[harmony]}
              onPress={() => changeColors(applyHarmony(colors, harmony))}
            />
          ))}
        </HStack>
        <Text variant="caption" color="textSecondary">
          A harmony starts from your first locked colour, or else the first one. Locked colours stay.
        </Text>
      </TitledGroup>
      <SavedPalettes
        palettes={palettes}
        onOpen={(palette) => {
          changeDraft(createPaletteDraft(palette));
          scrollRef.current?.scrollTo({ y: 0 });
        }}
      />
      {isSaving && (
        <SavePaletteSheet
          hexes={listHexes(draft)}
          savedPalette={savedPalette}
          onSaved={(paletteId) => setDraft({ ...draft, paletteId })}
          onClose={() => setIsSaving(false)}
        />
      )}
    </Screen>
  );
}
