import { ApiError } from '@crochet/contracts';
import type { ReactElement } from 'react';

import { hasErrorCode } from '../../api/ConnectionError';
import { getErrorMessage } from '../../errors/getErrorMessage';
import { joinSentences } from '../../formatting/formatText';
import { useEntitlement } from '../../hooks/useEntitlement';
import { ErrorNotice } from '../../ui/ErrorNotice';

/** The next request opens Sign-in by itself. */
const EXPIRED_MESSAGE = 'Your sign-in has expired. Try again, and we will ask you to sign in.';

/** Shows the `error` of `useAiRequest`, if there is one. */
export function AiErrorNotice({ error }: { error: unknown }): ReactElement {
  const { tier } = useEntitlement();
  // After a lost connection or a proxy's error, the server may still have finished the request.
  const isUncharged = error instanceof ApiError && error.code !== 'service_unavailable';
  const message = joinSentences(
    hasErrorCode(error, 'unauthenticated') ? EXPIRED_MESSAGE : getErrorMessage(error),
    tier === 'free' && isUncharged && 'This did not count as a use.',
  );
  return <ErrorNotice error={error} message={message} />;
}
