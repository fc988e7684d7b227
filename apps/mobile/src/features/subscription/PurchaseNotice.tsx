import type { ReactElement } from 'react';

import { ErrorNotice } from '../../ui/ErrorNotice';
import { Notice } from '../../ui/Notice';
import type { PurchaseOutcome } from './PurchaseManager';

const OUTCOME_MESSAGES: Partial<Record<PurchaseOutcome, string>> = {
  pending: 'Your purchase is waiting for approval or payment. Pro starts as soon as it goes through.',
  unconfirmed: 'Your purchase is safe, but we could not confirm it yet. Pro starts as soon as we can.',
  notFound:
    'We found no active subscription. Check that this device uses the store account that bought Pro, and that no payment has failed in the store’s subscription settings.',
};

interface PurchaseNoticeProps {
  outcome: PurchaseOutcome | undefined;
  error: Error | null;
}

/** Explains why a purchase or a restore did not start Pro. A cancellation needs no explanation. */
export function PurchaseNotice({ outcome, error }: PurchaseNoticeProps): ReactElement {
  const message = outcome && OUTCOME_MESSAGES[outcome];
  return message ? <Notice message={message} /> : <ErrorNotice error={error} />;
}
