import type { ReactElement } from 'react';

import { joinSentences } from '../../formatting/formatText';
import { useStoredValue } from '../../hooks/useStoredValue';
import { ACCOUNT_DELETION } from '../../sync/accountDeletion';
import { Notice } from '../../ui/Notice';

const MESSAGE = 'Its projects, notes and photos have been removed from this device.';
const APPLE_MESSAGE = 'To finish, remove this app under “Sign in with Apple” in your Apple Account settings.';

export function AccountDeletedNotice(): ReactElement | null {
  const [deletion] = useStoredValue(ACCOUNT_DELETION);
  return (
    deletion && (
      <Notice
        title="Your account has been deleted"
        message={joinSentences(MESSAGE, deletion.needsManualAppleRevocation && APPLE_MESSAGE)}
      />
    )
  );
}
