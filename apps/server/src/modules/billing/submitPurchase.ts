import { ApiError, type StoreName, type User } from '@crochet/contracts';

import type { ModuleContext } from '../../ServerModule';
import { readUser } from '../auth/users';
import { refreshSubscription, requireProvider } from './refreshSubscription';

interface Purchase {
  store: StoreName;
  purchaseToken: string;
}

/** Returns the user with the entitlement that the purchase gives them. */
export async function submitPurchase(
  context: ModuleContext,
  userId: string,
  { store, purchaseToken }: Purchase,
): Promise<User> {
  const id = await requireProvider(context, store).getSubscriptionId(purchaseToken);
  const subscription = await refreshSubscription(context, { store, id }, userId);
  const now = context.clock.now();
  if (!subscription || subscription.expires_at <= now) {
    throw new ApiError('purchase_inactive', 'The subscription of purchaseToken is not active');
  }
  if (subscription.owner_id !== userId) {
    throw new ApiError('purchase_in_use', 'The subscription of purchaseToken entitles another account');
  }
  return readUser(context.database.system, userId, now);
}
