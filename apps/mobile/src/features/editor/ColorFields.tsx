import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useController, useFieldArray, useFormContext } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Button } from '../../ui/Button';
import { FormTextField } from '../../ui/FormTextField';
import { HStack } from '../../ui/Stack';
import { Swatch } from '../../ui/Swatch';
import { Heading } from '../../ui/Text';
import { MIN_TARGET_SIZE, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { ColorPickerSheet } from '../palettes/ColorPickerSheet';
import type { EditorValues } from './editorForm';
import { WrappingColumn } from '../../ui/WrappingColumn';

const COLOR_KEYS = ['A', 'B', 'C', 'D', 'E', 'F', 'G', 'H'];
const NEW_COLOR_HEX = '#b8b0a4';

export function ColorFields(): ReactElement {
  const { control, getValues } = useFormContext<EditorValues>();
  const { fields, append, remove } = useFieldArray({ control, name: 'colors' });

  function addColor(): void {
    const usedKeys = getValues('colors').map(({ key }) => key);
    append({ key: COLOR_KEYS.find((key) => !usedKeys.includes(key)) ?? '', name: '', hex: NEW_COLOR_HEX });
  }

  return (
    <>
      <Heading>Yarn colours</Heading>
      {fields.map(({ id }, index) => (
        <ColorRow key={id} index={index} onDelete={() => remove(index)} />
      ))}
      <Button label="Add a colour" icon={Plus} variant="secondary" onPress={addColor} />
    </>
  );
}

function ColorRow({ index, onDelete }: { index: number; onDelete: () => void }): ReactElement {
  const { control } = useFormContext<EditorValues>();
  const { field } = useController({ control, name: `colors.${index}.hex` });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <HStack align="flex-start" wrap>
      <Touchable
        label={`Change or delete colour ${index + 1}`}
        onPress={() => setIsPickerOpen(true)}
        style={styles.swatch}
      >
        <Swatch hex={field.value} size={MIN_TARGET_SIZE} />
      </Touchable>
      <WrappingColumn minWidth={100}>
        <FormTextField control={control} name={`colors.${index}.name`} label={`Colour ${index + 1}`} />
      </WrappingColumn>
      <WrappingColumn minWidth={56}>
        <FormTextField
          control={control}
          name={`colors.${index}.key`}
          label="Letter"
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </WrappingColumn>
      {isPickerOpen && (
        <ColorPickerSheet
          initialHex={field.value}
          onSelect={field.onChange}
          onDelete={onDelete}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </HStack>
  );
}

const styles = StyleSheet.create({ swatch: { marginTop: SPACING.xl } });
