import type { Unit } from '@crochet/calculators';
import type { ReactElement } from 'react';
import type { Control, FieldPathByValue } from 'react-hook-form';
import { Platform } from 'react-native';

import { FormTextField } from '../../ui/FormTextField';
import { WrappingColumn } from '../../ui/WrappingColumn';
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
  return (
    <WrappingColumn minWidth={MIN_FIELD_WIDTH}>
      <FormTextField
        suffix={unit}
        keyboardType={unit === 'in' ? FRACTION_KEYBOARD : 'decimal-pad'}
        returnKeyType="done"
        autoCorrect={false}
        selectTextOnFocus
        maxLength={MAX_TEXT_LENGTH}
        {...props}
      />
    </WrappingColumn>
  );
}
