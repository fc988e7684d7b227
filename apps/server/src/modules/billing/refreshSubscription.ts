import { hash } from 'node:crypto';

import { ApiError, type StoreName } from '@crochet/contracts';

import { enqueueJob } from '../../jobs/enqueueJob';
import type { ModuleContext } from '../../ServerModule';
import { saveSubscription } from './saveSubscription';
import type { SubscriptionKey } from './subscriptionKey';
import type { SubscriptionProvider } from './SubscriptionProvider';
import type { SubscriptionRow } from './tables';

export function requireProvider({ subscriptionProviders }: ModuleContext, store: StoreName): SubscriptionProvider {
  const provider = subscriptionProviders[store];
  if (!provider) {
    throw new ApiError('feature_unavailable', `This server is not configured for the store ${store}`);
  }
  return provider;
}

/**
 * Reads the subscription's current state from its store, and saves it. A purchase token or a notification only names
 * the subscription, so one that is old, repeated or out of order cannot bring back an earlier state.
 */
export async function refreshSubscription(
  context: ModuleContext,
  key: SubscriptionKey,
  claimantId?: string,
): Promise<SubscriptionRow | undefined> {
  const checkedAt = context.clock.now();
  const state = await requireProvider(context, key.store).fetchSubscription(key.id);
  return context.database.system.transaction().execute(async (transaction) => {
    const row = await saveSubscription(transaction, { key, state, checkedAt, claimantId });
    if (row && state.needsAcknowledgement) {
      await enqueueJob(transaction, { name: 'acknowledgeSubscription', payload: key });
    }
    if (row && row.expires_at > checkedAt) {
      // Finds a renewal whose notification was lost.
      await enqueueJob(transaction, {
        name: 'refreshSubscription',
        payload: key,
        delaySeconds: (row.expires_at.getTime() - checkedAt.getTime()) / 1000,
        jobKey: `subscriptionExpiry:${key.store}:${hash('sha256', key.id)}`,
      });
    }
    return row;
  });
}
