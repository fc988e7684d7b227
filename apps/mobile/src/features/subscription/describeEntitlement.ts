import type { Entitlement, FreeLimits } from '@crochet/contracts';
import { formatCount } from '@crochet/pattern';

import { formatDate } from '../../formatting/formatDates';
import type { Tone } from '../../ui/theme';

interface EntitlementDescription {
  title: string;
  description: string;
  tone: Tone;
}

/** `entitlement.tier` is the tier that applies at `time`, in epoch milliseconds. */
export function describeEntitlement(
  entitlement: Entitlement,
  limits: FreeLimits,
  time: number,
): EntitlementDescription {
  const { tier, proExpiresAt, subscription } = entitlement;
  const date = proExpiresAt === null ? '' : formatDate(proExpiresAt);
  const hasExpired = proExpiresAt !== null && Date.parse(proExpiresAt) <= time;
  if (tier === 'free') {
    const allowance = `${formatCount(limits.activeProjects, 'active project')}, and ${formatCount(limits.aiUsesPerMonth, 'use')} of each AI tool a month.`;
    // A trial that expires offline has usually become a paid subscription.
    const expiry =
      subscription?.renewal === 'automatic'
        ? `Pro was due to renew on ${date}, and returns once we can confirm the payment.`
        : `Pro ended on ${date}.`;
    const description = hasExpired ? `${expiry} You can have ${allowance}` : allowance;
    return { title: 'Free plan', description, tone: 'neutral' };
  }
  const title = tier === 'trial' ? 'Pro trial' : 'Pro';
  if (hasExpired) {
    return { title, description: `Was due to renew on ${date}. Go online soon to keep Pro.`, tone: 'warning' };
  }
  switch (subscription?.renewal) {
    case 'automatic':
      return { title, description: `${tier === 'trial' ? 'First payment' : 'Renews'} on ${date}`, tone: 'success' };
    case 'cancelled':
      return { title, description: `Ends on ${date}, and will not renew`, tone: 'success' };
    case 'paymentFailed':
      return { title, description: `A payment failed. Update your payment details by ${date}.`, tone: 'warning' };
    case undefined:
      return { title, description: proExpiresAt === null ? 'No end date' : `Until ${date}`, tone: 'success' };
  }
}
