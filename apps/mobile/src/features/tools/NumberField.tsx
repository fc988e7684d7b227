import type { Unit } from '@crochet/calculators';
import type { ReactElement } from 'react';
import type { Control, FieldPathByValue } from 'react-hook-form';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';

import { FormTextField } from '../../ui/FormTextField';
import type { ToolValues } from './toolForms';

interface NumberFieldProps<Values extends ToolValues, Input> {
  control: Control<Values, unknown, Input>;
  name: FieldPathByValue<Values, string>;
  label: string;
  unit?: Unit;
  placeholder?: string;
}

const MIN_FIELD_WIDTH = 120;
const MAX_TEXT_LENGTH = 20;
/** Inches are typed as fractions, and the decimal pad has no slash or space. */
const FRACTION_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'phone-pad';

/** A field of a `FieldGroup`. Two share a line unless the text is enlarged. */
export function NumberField<Values extends ToolValues, Input>({
  unit,
  ...props
}: NumberFieldProps<Values, Input>): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={[styles.field, { flexBasis: MIN_FIELD_WIDTH * fontScale }]}>
      <FormTextField
        suffix={unit}
        keyboardType={unit === 'in' ? FRACTION_KEYBOARD : 'decimal-pad'}
        returnKeyType="done"
        autoCorrect={false}
        selectTextOnFocus
        maxLength={MAX_TEXT_LENGTH}
        {...props}
      />
    </View>
  );
}

const styles = StyleSheet.create({ field: { flexGrow: 1 } });
