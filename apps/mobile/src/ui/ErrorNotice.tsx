import type { ReactElement } from 'react';

import { hasErrorCode } from '../api/ConnectionError';
import { getErrorMessage } from '../errors/getErrorMessage';
import { Button } from './Button';
import { Notice } from './Notice';
import { OfflineNotice } from './OfflineNotice';

interface ErrorNoticeProps {
  error: unknown;
  title?: string;
  /** Replaces the message of `error`. */
  message?: string;
  onRetry?: () => void;
}

/** Says why an action failed. Renders nothing without an `error`. */
export function ErrorNotice({
  error,
  title,
  message = getErrorMessage(error),
  onRetry,
}: ErrorNoticeProps): ReactElement | null {
  const Container = hasErrorCode(error, 'offline') ? OfflineNotice : Notice;
  return error ? (
    <Container tone="error" title={title} message={message}>
      {onRetry && <Button label="Try again" onPress={onRetry} />}
    </Container>
  ) : null;
}
