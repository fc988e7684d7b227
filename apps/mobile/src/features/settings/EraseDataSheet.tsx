import type { ReactElement } from 'react';

import { useAccountManager } from '../../hooks/useAccount';
import { useServices } from '../../hooks/useServices';
import { ConfirmationSheet } from '../../ui/ConfirmationSheet';

export function EraseDataSheet({ onClose }: { onClose: () => void }): ReactElement {
  const accountManager = useAccountManager();
  const { toasts } = useServices();

  function eraseData(): void {
    accountManager.eraseLocalData();
    toasts.showSuccess('Your data is erased');
  }

  return (
    <ConfirmationSheet
      title="Erase your data?"
      message="All projects, patterns, notes and photos on this device are removed, including any unsent work of an account that has signed out. This cannot be undone. To keep a copy, export your data first."
      confirmLabel="Erase everything"
      cancelLabel="Keep my data"
      onConfirm={eraseData}
      onClose={onClose}
    />
  );
}
