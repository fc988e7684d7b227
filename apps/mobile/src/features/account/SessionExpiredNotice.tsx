import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useAuthState } from '../../hooks/useAccount';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';

/** Renders nothing unless the session has expired. */
export function SessionExpiredNotice(): ReactElement | null {
  const navigation = useNavigation();
  if (useAuthState().status !== 'expired') {
    return null;
  }
  return (
    <Notice
      tone="warning"
      title="Syncing is paused"
      message="Your work is safe on this device. Sign in again to keep it synced."
    >
      <Button label="Sign in again" onPress={() => navigation.navigate('SignIn')} />
    </Notice>
  );
}
