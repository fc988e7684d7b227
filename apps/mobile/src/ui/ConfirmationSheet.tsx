import type { ReactElement } from 'react';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmationSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: () => void;
  /** Also called before `onConfirm`. */
  onClose: () => void;
}

/** Asks before a destructive action. */
export function ConfirmationSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onClose,
}: ConfirmationSheetProps): ReactElement {
  function confirmAction(): void {
    onClose();
    onConfirm();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Text>{message}</Text>
      <Button label={confirmLabel} variant="destructive" onPress={confirmAction} />
      <Button label={cancelLabel} variant="text" onPress={onClose} />
    </Sheet>
  );
}
