import type { ReactElement } from 'react';

import { Button } from './Button';
import { Notice } from './Notice';

interface RetryNoticeProps {
  title: string;
  message: string;
  onRetry: () => void;
}

/** Replaces content that failed to load. */
export function RetryNotice({ title, message, onRetry }: RetryNoticeProps): ReactElement {
  return (
    <Notice tone="error" title={title} message={message}>
      <Button label="Try again" onPress={onRetry} />
    </Notice>
  );
}
