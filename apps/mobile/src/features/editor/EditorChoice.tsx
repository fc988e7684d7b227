import type { ReactElement } from 'react';
import { type FieldPath, type FieldPathValue, useController } from 'react-hook-form';

import { type Choice, ChoiceGroup } from '../../ui/ChoiceGroup';
import type { EditorValues } from './editorForm';

export const NO_CHOICE: Choice<null> = { value: null, label: 'Not set' };

interface EditorChoiceProps<Name extends FieldPath<EditorValues>> {
  name: Name;
  label: string;
  choices: readonly Choice<FieldPathValue<EditorValues, Name>>[];
}

export function EditorChoice<Name extends FieldPath<EditorValues>>({
  name,
  ...props
}: EditorChoiceProps<Name>): ReactElement {
  const { field } = useController<EditorValues, Name>({ name });
  return <ChoiceGroup value={field.value} onChange={field.onChange} {...props} />;
}
