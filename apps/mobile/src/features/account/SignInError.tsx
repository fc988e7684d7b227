import type { ReactElement } from 'react';

import { hasErrorCode } from '../../api/ConnectionError';
import { getErrorMessage } from '../../errors/getErrorMessage';
import { Notice } from '../../ui/Notice';

const OFFLINE_MESSAGE = 'Signing in needs a connection. Try again when you are online.';

export function SignInError({ title, error }: { title?: string; error: unknown }): ReactElement {
  return (
    <Notice
      tone="error"
      title={title}
      message={hasErrorCode(error, 'offline') ? OFFLINE_MESSAGE : getErrorMessage(error)}
    />
  );
}
