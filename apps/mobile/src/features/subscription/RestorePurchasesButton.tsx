import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Button } from '../../ui/Button';
import { PurchaseNotice } from './PurchaseNotice';
import { usePurchaseManager } from './usePurchaseManager';

export function RestorePurchasesButton({ onRestored }: { onRestored?: () => void }): ReactElement {
  const purchaseManager = usePurchaseManager();
  const { mutate, isPending, data, error } = useMutation({
    mutationFn: () => purchaseManager.restorePurchases(),
    onSuccess: (outcome) => {
      if (outcome === 'entitled') {
        onRestored?.();
      }
    },
  });
  return (
    <>
      <PurchaseNotice outcome={data} error={error} />
      <Button label="Restore purchases" variant="text" isBusy={isPending} onPress={mutate} />
    </>
  );
}
