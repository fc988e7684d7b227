import { ApiError } from '@crochet/contracts';
import type {
  StoreNotification,
  SubscriptionProvider,
  SubscriptionState,
} from '@crochet/server/modules/billing/SubscriptionProvider';

type TokenContent = Pick<SubscriptionState, 'isTrial' | 'purchaserId'> & { expiresAt: string };

/** Accepts a subscription's state as JSON instead of a purchase token, as the app's FakeBilling writes it. */
export class FakeSubscriptionProvider implements SubscriptionProvider {
  private readonly changesByToken = new Map<string, Partial<SubscriptionState>>();

  getSubscriptionId(purchaseToken: string): Promise<string> {
    return Promise.resolve(purchaseToken);
  }

  verifyNotification({ body }: StoreNotification): Promise<string | undefined> {
    return Promise.resolve((body as { purchaseToken?: string } | undefined)?.purchaseToken);
  }

  fetchSubscription(purchaseToken: string): Promise<SubscriptionState> {
    try {
      const { expiresAt, isTrial, purchaserId } = JSON.parse(purchaseToken) as TokenContent;
      const state = {
        isActive: true,
        renewal: 'automatic',
        expiresAt: new Date(expiresAt),
        isTrial,
        purchaserId,
      } as const;
      return Promise.resolve({ ...state, ...this.changesByToken.get(purchaseToken) });
    } catch {
      return Promise.reject(new ApiError('invalid_purchase', 'purchaseToken is not JSON'));
    }
  }

  /** Simulates a renewal, a cancellation or a refund in the store. */
  changeSubscription(purchaseToken: string, changes: Partial<SubscriptionState>): void {
    this.changesByToken.set(purchaseToken, changes);
  }
}
