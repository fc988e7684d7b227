import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { useAccountManager } from '../../hooks/useAccount';
import { useEntitlement } from '../../hooks/useEntitlement';
import { Button } from '../../ui/Button';
import { ErrorNotice } from '../../ui/ErrorNotice';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { ManageSubscriptionButton } from '../subscription/ManageSubscriptionButton';

export function DeleteAccountSheet({ onClose }: { onClose: () => void }): ReactElement {
  const accountManager = useAccountManager();
  const { subscription } = useEntitlement();
  const { mutate, isPending, error } = useMutation({ mutationFn: () => accountManager.deleteAccount() });
  return (
    <Sheet title="Delete your account?" onClose={onClose}>
      <Text>
        All of your projects, patterns, notes and photos are removed from your devices, and from our server within 30
        days. This cannot be undone. To keep a copy, export your data first.
      </Text>
      {subscription && subscription.renewal !== 'cancelled' && (
        <Notice
          tone="warning"
          title="This does not cancel Pro"
          message="Cancel the subscription in your app store’s settings, or you will still be billed."
        >
          <ManageSubscriptionButton />
        </Notice>
      )}
      <ErrorNotice title="The deletion did not go through" error={error} />
      <Button label="Delete everything" variant="destructive" isBusy={isPending} onPress={mutate} />
      <Button label="Keep my account" variant="text" disabled={isPending} onPress={onClose} />
    </Sheet>
  );
}
