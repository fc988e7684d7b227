import type { ReactElement } from 'react';

import { Notice } from '../../ui/Notice';
import { describeUnsentItems } from './describeSyncStatus';
import { useSyncStatus } from './useSyncStatus';

/** Warns a user who is about to leave their account. Renders nothing if everything has been sent. */
export function UnsentWorkNotice(): ReactElement | null {
  const unsentItems = describeUnsentItems(useSyncStatus());
  return unsentItems === '' ? null : (
    <Notice
      tone="warning"
      title={`${unsentItems} not sent yet`}
      message="Unsent work stays hidden on this device, and reaches your account only if you sign in here again."
    />
  );
}
