import { type ReactElement, type ReactNode, useState } from 'react';

import { formatInteger } from '../../formatting/formatText';
import { Button } from '../../ui/Button';
import { FormSheet } from '../../ui/FormSheet';
import { TextField } from '../../ui/TextField';

export interface TextEntryForm {
  /** What is saved, as in "Save note". */
  noun: string;
  label: string;
  placeholder: string;
  hint?: string;
  maxLength: number;
  isRequired: boolean;
}

interface TextEntrySheetProps {
  title: string;
  form: TextEntryForm;
  initialText?: string;
  onSave: (text: string) => void;
  onDelete?: () => void;
  onClose: () => void;
  /** Further actions, shown while the text is unchanged. */
  children?: ReactNode;
}

/** Edits one text. A text past the limit stays in the field, with an error. */
export function TextEntrySheet({
  title,
  form,
  initialText = '',
  onSave,
  onDelete,
  onClose,
  children,
}: TextEntrySheetProps): ReactElement {
  const { noun, label, placeholder, hint, maxLength, isRequired } = form;

  const [text, setText] = useState(initialText);
  const trimmedText = text.trim();
  const isChanged = trimmedText !== initialText;
  const excessLength = trimmedText.length - maxLength;

  function saveText(): void {
    onSave(trimmedText);
    onClose();
  }

  return (
    <FormSheet title={title} noun={noun} isDirty={isChanged} onDelete={onDelete} onClose={onClose}>
      <TextField
        label={label}
        placeholder={placeholder}
        hint={hint}
        value={text}
        onChangeText={setText}
        error={
          excessLength > 0
            ? `The limit is ${formatInteger(maxLength)} characters. Remove ${formatInteger(excessLength)}.`
            : undefined
        }
        multiline
        autoFocus={isRequired && initialText === ''}
      />
      <Button
        label={`Save ${noun}`}
        disabled={excessLength > 0 || (isRequired && trimmedText === '')}
        onPress={saveText}
      />
      {!isChanged && children}
    </FormSheet>
  );
}
