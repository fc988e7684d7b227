import type { BillingPeriod, StoreName } from '@crochet/contracts';

import type { Subscribe } from './Emitter';

export interface TrialDuration {
  count: number;
  unit: 'day' | 'week' | 'month' | 'year';
}

export interface Plan {
  period: BillingPeriod;
  /** The renewal price, as the store formats it for the user's country. */
  displayPrice: string;
  /** `null` unless the user is eligible for a free trial. */
  trial: TrialDuration | null;
  /** Identifies the offer on Google Play. */
  offerToken?: string;
}

export interface StorePurchase {
  purchaseToken: string;
  isFinished: boolean;
  /** Tells the store that the purchase was delivered. Until then, the store lists it as unfinished. */
  finishTransaction: () => Promise<void>;
}

export type PurchaseResult =
  { status: 'purchased'; purchase: StorePurchase } | { status: 'pending' | 'cancelled' | 'alreadyOwned' };

export type BillingErrorCode = 'store_unavailable' | 'purchase_failed';

export class BillingError extends Error {
  override readonly name = 'BillingError';

  constructor(
    readonly code: BillingErrorCode,
    cause?: unknown,
  ) {
    super(`Billing failed with ${code}`, { cause });
  }
}

/** The platform's in-app purchases. Every method rejects with a BillingError. */
export interface Billing {
  store: StoreName;
  listPlans: () => Promise<Plan[]>;
  /** The store keeps `userId` with the purchase, so that its notifications can entitle that user. */
  requestPurchase: (plan: Plan, userId: string) => Promise<PurchaseResult>;
  /** Resolves to the current and the unfinished Pro purchases. It never prompts the user. */
  listPurchases: () => Promise<StorePurchase[]>;
  /** Reloads the purchases from the store, which can ask for a password. Resolves to false if the user cancels. */
  reloadPurchases: () => Promise<boolean>;
  /** Fires when the store delivers a transaction, such as a renewal or an approved pending purchase. */
  subscribe: Subscribe;
}
