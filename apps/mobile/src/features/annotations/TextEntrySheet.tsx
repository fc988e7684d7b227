import { type ReactElement, type ReactNode, useState } from 'react';

import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { TextField } from '../../ui/TextField';

export interface TextEntryForm {
  /** What is saved, as in "Save note". */
  noun: string;
  label: string;
  placeholder: string;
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

/** Edits one text. It asks before it discards a change or deletes. */
export function TextEntrySheet({
  title,
  form,
  initialText = '',
  onSave,
  onDelete,
  onClose,
  children,
}: TextEntrySheetProps): ReactElement {
  const { noun, label, placeholder, maxLength, isRequired } = form;
  const [page, setPage] = useState<'edit' | 'discard' | 'delete'>('edit');
  const [text, setText] = useState(initialText);
  const trimmedText = text.trim();
  const isChanged = trimmedText !== initialText;
  const excessLength = trimmedText.length - maxLength;

  function saveText(): void {
    onSave(trimmedText);
    onClose();
  }

  function confirmDeletion(): void {
    onDelete?.();
    onClose();
  }

  if (page === 'discard') {
    return (
      <Sheet title="Discard what you typed?" onClose={() => setPage('edit')}>
        <Button label="Keep editing" onPress={() => setPage('edit')} />
        <Button label="Discard" variant="destructive" onPress={onClose} />
      </Sheet>
    );
  }
  if (page === 'delete') {
    return (
      <Sheet title={`Delete this ${noun}?`} onClose={() => setPage('edit')}>
        <Button label="Delete" variant="destructive" onPress={confirmDeletion} />
        <Button label={`Keep ${noun}`} variant="text" onPress={() => setPage('edit')} />
      </Sheet>
    );
  }
  return (
    <Sheet title={title} onClose={isChanged ? () => setPage('discard') : onClose}>
      <TextField
        label={label}
        placeholder={placeholder}
        value={text}
        onChangeText={setText}
        error={
          excessLength > 0
            ? `The limit is ${maxLength.toLocaleString('en')} characters. Remove ${excessLength}.`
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
      {onDelete && <Button label={`Delete ${noun}`} variant="text" onPress={() => setPage('delete')} />}
    </Sheet>
  );
}
