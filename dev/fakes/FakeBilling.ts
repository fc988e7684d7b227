import {
  type Billing,
  BillingError,
  type Plan,
  type PurchaseResult,
  type StorePurchase,
} from '@crochet/mobile/src/services/Billing';
import { Emitter } from '@crochet/mobile/src/services/Emitter';

const MS_PER_DAY = 86_400_000;
const TRIAL_DAYS = 7;
const DAYS_BY_PERIOD = { month: 30, year: 365 };

/** One store account, which is never charged. The dev server's FakeSubscriptionProvider accepts its tokens. */
export class FakeBilling implements Billing {
  readonly store = 'appStore';
  readonly purchases: StorePurchase[] = [];
  isTrialEligible = true;
  /** What happens in the store's payment sheet. */
  nextStatus: PurchaseResult['status'] | 'failed' = 'purchased';
  private pendingRequest: { plan: Plan; userId: string } | undefined;
  private readonly deliveries = new Emitter();

  subscribe = this.deliveries.subscribe;

  listPlans = (): Promise<Plan[]> => {
    const trial = this.isTrialEligible ? ({ count: TRIAL_DAYS, unit: 'day' } as const) : null;
    return Promise.resolve([
      { period: 'month', displayPrice: '£3.99', trial },
      { period: 'year', displayPrice: '£29.99', trial },
    ]);
  };

  requestPurchase = (plan: Plan, userId: string): Promise<PurchaseResult> => {
    const status = this.nextStatus;
    if (status === 'failed') {
      return Promise.reject(new BillingError('purchase_failed'));
    }
    if (status === 'purchased') {
      return Promise.resolve({ status, purchase: this.deliverPurchase(plan, userId) });
    }
    this.pendingRequest = status === 'pending' ? { plan, userId } : undefined;
    return Promise.resolve({ status });
  };

  listPurchases = (): Promise<StorePurchase[]> => Promise.resolve([...this.purchases]);

  reloadPurchases = (): Promise<boolean> => Promise.resolve(true);

  approvePendingPurchase(): void {
    if (!this.pendingRequest) {
      throw new Error('No purchase is pending');
    }
    this.deliverPurchase(this.pendingRequest.plan, this.pendingRequest.userId);
  }

  private deliverPurchase({ period, trial }: Plan, purchaserId: string): StorePurchase {
    const expiresAt = new Date(Date.now() + (trial ? TRIAL_DAYS : DAYS_BY_PERIOD[period]) * MS_PER_DAY);
    const purchase: StorePurchase = {
      purchaseToken: JSON.stringify({ purchaserId, expiresAt, isTrial: trial !== null }),
      isFinished: false,
      finishTransaction: () => {
        purchase.isFinished = true;
        return Promise.resolve();
      },
    };
    this.isTrialEligible = false;
    this.purchases.push(purchase);
    this.deliveries.emit();
    return purchase;
  }
}
