import { addColor, applyHarmony, HARMONIES, type Harmony, type PaletteColor } from '@crochet/calculators';
import { MAX_PALETTE_COLOR_COUNT } from '@crochet/contracts';
import Plus from 'lucide-react-native/icons/plus';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactElement, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';

import { useRecentRecords } from '../../hooks/useRecords';
import { useStoredValue } from '../../hooks/useStoredValue';
import { AlternateDraftNotice } from '../../ui/AlternateDraftNotice';
import { Button } from '../../ui/Button';
import { Carousel } from '../../ui/Carousel';
import { Chip } from '../../ui/Chip';
import { HeaderAction } from '../../ui/HeaderAction';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { VStack } from '../../ui/Stack';
import { Caption } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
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

  /** Also links the earlier versions of the draft, so that Undo changes its colors only. */
  function linkToPalette(paletteId: string): void {
    setHistory(history.map((earlier) => (earlier.paletteId === draft.paletteId ? { ...earlier, paletteId } : earlier)));
    setDraft({ ...draft, paletteId });
  }

  return (
    <Screen scrollRef={scrollRef} footer={<Button label="Save palette" onPress={() => setIsSaving(true)} />}>
      <HeaderAction>
        <IconButton icon={Undo2} label="Undo" disabled={history.length === 0} onPress={undoChange} />
      </HeaderAction>
      <AlternateDraftNotice draftKey={PALETTE_DRAFT} onSwitch={() => setHistory([])} />
      <PalettePreview hexes={listHexes(draft)} />
      <VStack gap="xs">
        <Carousel gap={SPACING.sm}>
          {HARMONIES.map((harmony) => (
            <Chip
              key={harmony}
              label={HARMONY_LABELS[harmony]}
              onPress={() => changeColors(applyHarmony(colors, harmony))}
            />
          ))}
        </Carousel>
        <Caption>Tap a harmony to build on your first colour, or lock the ones to keep.</Caption>
      </VStack>
      <TitledGroup title={savedPalette?.data.name ?? 'Your colours'}>
        <ColorList colors={colors} onChange={changeColors} />
        {colors.length < MAX_PALETTE_COLOR_COUNT && (
          <Button label="Add a colour" icon={Plus} variant="text" onPress={() => changeColors(addColor(colors))} />
        )}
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
          onSaved={linkToPalette}
          onClose={() => setIsSaving(false)}
        />
      )}
    </Screen>
  );
}
