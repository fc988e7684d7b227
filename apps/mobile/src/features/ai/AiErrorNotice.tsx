import { ApiError } from '@crochet/contracts';
import type { ReactElement } from 'react';

import { hasErrorCode } from '../../api/ConnectionError';
import { getErrorMessage } from '../../errors/getErrorMessage';
import { useEntitlement } from '../../hooks/useEntitlement';
import { Notice } from '../../ui/Notice';
import { OfflineNotice } from '../../ui/OfflineNotice';

/** Shows the `error` of `useAiRequest`, if there is one. */
export function AiErrorNotice({ error }: { error: unknown }): ReactElement | null {
  const { tier } = useEntitlement();
  if (error === undefined) {
    return null;
  }
  if (hasErrorCode(error, 'offline')) {
    return <OfflineNotice message="Try again when you are back online." />;
  }
  const message = getErrorMessage(error);
  // After a lost connection or a proxy's error, the server may still have finished the request.
  const isUncharged = error instanceof ApiError && error.code !== 'service_unavailable';
  return (
    <Notice
      tone="error"
      message={tier === 'free' && isUncharged ? `${message} This did not count as a use.` : message}
    />
  );
}
