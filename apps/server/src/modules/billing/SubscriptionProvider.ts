import type { Renewal } from '@crochet/contracts';

export interface SubscriptionState {
  /** False after an expiry or a refund, and while a payment is outstanding past the grace period. */
  isActive: boolean;
  /** Includes the store's grace period. */
  expiresAt: Date;
  isTrial: boolean;
  renewal: Renewal;
  /** The user id that the app gave the store at the latest purchase. */
  purchaserId?: string;
  /** The earlier subscription that this one supersedes. */
  replacedId?: string;
  needsAcknowledgement?: boolean;
}

export interface StoreNotification {
  body: unknown;
  authorization: string | undefined;
}

/** One store's server API. It rejects with an ApiError, whose code is `service_unavailable` if a retry can succeed. */
export interface SubscriptionProvider {
  /** Resolves to the id of the purchase's subscription, which stays the same across renewals. */
  getSubscriptionId(purchaseToken: string): Promise<string>;
  /** Resolves to the id of the subscription that has changed, or to `undefined` for any other notification. */
  verifyNotification(notification: StoreNotification): Promise<string | undefined>;
  fetchSubscription(subscriptionId: string): Promise<SubscriptionState>;
  /** Confirms the delivery, without which the store refunds the purchase. Idempotent. */
  acknowledgeSubscription?(subscriptionId: string): Promise<void>;
}
