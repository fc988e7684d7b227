import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';

/** Replaces the user's copy of a Pro pattern while they have no entitlement. */
export function LockedPattern({ title, onUnlock }: { title: string; onUnlock: () => void }): ReactElement {
  return (
    <Screen>
      <EmptyState
        icon={Lock}
        title={title}
        message="This is your size of a Pro pattern. It is kept for you, and opens again with Pro."
      >
        <Button label="Unlock with Pro" onPress={onUnlock} />
      </EmptyState>
    </Screen>
  );
}
