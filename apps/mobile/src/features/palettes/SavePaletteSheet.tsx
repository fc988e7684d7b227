import { MAX_PALETTE_NAME_LENGTH, type TypedRecord } from '@crochet/contracts';
import { type ReactElement, useState } from 'react';

import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';
import { Button } from '../../ui/Button';
import { FormSheet } from '../../ui/FormSheet';
import { TextField } from '../../ui/TextField';

interface SavePaletteSheetProps {
  hexes: string[];
  /** The palette that the colors were opened from. */
  savedPalette: TypedRecord<'palette'> | undefined;
  onSaved: (paletteId: string) => void;
  onClose: () => void;
}

export function SavePaletteSheet({ hexes, savedPalette, onSaved, onClose }: SavePaletteSheetProps): ReactElement {
  const { createId, toasts } = useServices();
  const { recordStore } = useStores();
  const initialName = savedPalette?.data.name ?? '';
  const [name, setName] = useState(initialName);
  const [newPaletteId] = useState(createId);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isNameMissing = name.trim() === '';

  function savePalette(paletteId: string): void {
    setIsSubmitted(true);
    if (!isNameMissing) {
      recordStore.saveRecord('palette', paletteId, { name: name.trim(), colors: hexes });
      toasts.showSuccess('Palette saved');
      onSaved(paletteId);
      onClose();
    }
  }

  return (
    <FormSheet title="Save palette" noun="palette" isDirty={name !== initialName} onClose={onClose}>
      <TextField
        label="Name"
        placeholder="Autumn blanket"
        value={name}
        onChangeText={setName}
        error={isSubmitted && isNameMissing ? 'Give the palette a name.' : undefined}
        maxLength={MAX_PALETTE_NAME_LENGTH}
        autoFocus={!savedPalette}
        returnKeyType="done"
      />
      {savedPalette && <Button label="Save changes" onPress={() => savePalette(savedPalette.id)} />}
      <Button
        label="Save as a new palette"
        variant={savedPalette ? 'secondary' : 'primary'}
        onPress={() => savePalette(newPaletteId)}
      />
    </FormSheet>
  );
}
