import type { ReactElement } from 'react';

import { useAccountManager } from '../../hooks/useAccount';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { describeUnsentItems } from './describeSyncStatus';
import { UnsentWorkNotice } from './UnsentWorkNotice';
import { useSyncStatus } from './useSyncStatus';

export function SignOutSheet({ onClose }: { onClose: () => void }): ReactElement {
  const accountManager = useAccountManager();
  const hasUnsentItems = describeUnsentItems(useSyncStatus()) !== '';
  return (
    <Sheet title="Sign out?" onClose={onClose}>
      <UnsentWorkNotice />
      <Text>Your projects stay in your account, and leave this device until you sign in again.</Text>
      <Button
        label={hasUnsentItems ? 'Sign out anyway' : 'Yes, sign out'}
        variant={hasUnsentItems ? 'destructive' : 'primary'}
        onPress={() => accountManager.signOut()}
      />
      <Button label="Stay signed in" variant="text" onPress={onClose} />
    </Sheet>
  );
}
