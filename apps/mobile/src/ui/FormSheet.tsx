import { type ReactElement, type ReactNode, useState } from 'react';

import { Button } from './Button';
import { Sheet } from './Sheet';

interface FormSheetProps {
  title: string;
  /** What the form edits, as in "Delete note". */
  noun: string;
  isDirty: boolean;
  onDelete?: () => void;
  onClose: () => void;
  /** The fields. They are unmounted during a question, so the caller holds their values. */
  children: ReactNode;
}

/** A sheet that asks before it discards a change or deletes. */
export function FormSheet({ title, noun, isDirty, onDelete, onClose, children }: FormSheetProps): ReactElement {
  const [question, setQuestion] = useState<'discard' | 'delete' | null>(null);

  function returnToForm(): void {
    setQuestion(null);
  }

  function confirmDeletion(): void {
    onDelete?.();
    onClose();
  }

  if (question === 'discard') {
    return (
      <Sheet title="Discard your changes?" onClose={returnToForm}>
        <Button label="Keep editing" onPress={returnToForm} />
        <Button label="Discard" variant="destructive" onPress={onClose} />
      </Sheet>
    );
  }
  if (question === 'delete') {
    return (
      <Sheet title={`Delete this ${noun}?`} onClose={returnToForm}>
        <Button label="Delete" variant="destructive" onPress={confirmDeletion} />
        <Button label={`Keep ${noun}`} variant="text" onPress={returnToForm} />
      </Sheet>
    );
  }
  return (
    <Sheet title={title} onClose={isDirty ? () => setQuestion('discard') : onClose}>
      {children}
      {onDelete && <Button label={`Delete ${noun}`} variant="text" onPress={() => setQuestion('delete')} />}
    </Sheet>
  );
}
