import { type BillingPeriod, isProProduct, PRO_PRODUCT_IDS } from '@crochet/contracts';
import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  getPendingTransactionsIOS,
  initConnection,
  isEligibleForIntroOfferIOS,
  type Purchase,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
} from 'expo-iap';
import { Platform } from 'react-native';

import { type Billing, BillingError, type Plan, type PurchaseResult, type StorePurchase } from '../../services/Billing';
import { toAppStorePlan, toGooglePlayPlan } from './storePlans';

/** The outcomes that expo-iap reports as errors. */
const RESULT_BY_ERROR_CODE = new Map<unknown, PurchaseResult>([
  [ErrorCode.UserCancelled, { status: 'cancelled' }],
  [ErrorCode.DeferredPayment, { status: 'pending' }],
  [ErrorCode.Pending, { status: 'pending' }],
  [ErrorCode.AlreadyOwned, { status: 'alreadyOwned' }],
  [ErrorCode.DuplicatePurchase, { status: 'alreadyOwned' }],
]);

export class ExpoBilling implements Billing {
  readonly store = Platform.OS === 'ios' ? 'appStore' : 'googlePlay';
  private connection: Promise<boolean> | undefined;

  readonly subscribe: Billing['subscribe'] = (listener) => {
    const subscription = purchaseUpdatedListener(() => listener());
    return () => subscription.remove();
  };

  readonly listPlans = (): Promise<Plan[]> =>
    this.callStore(async () => {
      const plans = [await fetchPlan('month'), await fetchPlan('year')];
      return plans.filter((plan) => plan !== undefined);
    });

  readonly requestPurchase = (plan: Plan, userId: string): Promise<PurchaseResult> =>
    this.callStore(async () => {
      try {
        const purchase = await launchPurchaseFlow(plan, userId);
        return purchase.purchaseState === 'pending'
          ? { status: 'pending' }
          : { status: 'purchased', purchase: toStorePurchase(purchase, false) };
      } catch (error) {
        const result = RESULT_BY_ERROR_CODE.get(getErrorCode(error));
        if (!result) {
          throw new BillingError('purchase_failed', error);
        }
        return result;
      }
    });

  readonly listPurchases = (): Promise<StorePurchase[]> =>
    this.callStore(async () => {
      const current = await getAvailablePurchases();
      const unfinished = Platform.OS === 'ios' ? await getPendingTransactionsIOS() : current.filter(isUnacknowledged);
      const finished = current.filter(({ id }) => !unfinished.some((purchase) => purchase.id === id));
      return [
        ...unfinished.filter(isPaidProPurchase).map((purchase) => toStorePurchase(purchase, false)),
        ...finished.filter(isPaidProPurchase).map((purchase) => toStorePurchase(purchase, true)),
      ];
    });

  readonly reloadPurchases = (): Promise<boolean> =>
    this.callStore(async () => {
      try {
        await restorePurchases();
        return true;
      } catch (error) {
        if (getErrorCode(error) !== ErrorCode.UserCancelled) {
          throw error;
        }
        return false;
      }
    });

  /** Connects on first use, and again after a failure, since Google Play can drop the connection. */
  private async callStore<Result>(runOperation: () => Promise<Result>): Promise<Result> {
    try {
      await (this.connection ??= initConnection());
      return await runOperation();
    } catch (error) {
      this.connection = undefined;
      throw error instanceof BillingError ? error : new BillingError('store_unavailable', error);
    }
  }
}

async function fetchPlan(period: BillingPeriod): Promise<Plan | undefined> {
  const [product] = (await fetchProducts({ skus: [PRO_PRODUCT_IDS[period]], type: 'subs' })) ?? [];
  if (product?.type !== 'subs') {
    return undefined;
  }
  if (product.platform === 'android') {
    return toGooglePlayPlan(product, period);
  }
  const groupId = product.subscriptionGroupIdIOS;
  return toAppStorePlan(product, period, groupId ? await isEligibleForIntroOfferIOS(groupId) : false);
}

/** The outcome arrives as an event, which on iOS can repeat an earlier transaction. */
async function launchPurchaseFlow({ period, offerToken }: Plan, userId: string): Promise<Purchase> {
  const sku = PRO_PRODUCT_IDS[period];
  const request = {
    apple: { sku, appAccountToken: userId },
    google: { skus: [sku], obfuscatedAccountId: userId, subscriptionOffers: offerToken ? [{ sku, offerToken }] : [] },
  };
  const subscriptions: { remove: () => void }[] = [];
  try {
    return await new Promise<Purchase>((resolve, reject) => {
      subscriptions.push(
        purchaseUpdatedListener(resolve, { dedupeTransactionIOS: false }),
        purchaseErrorListener(reject),
      );
      requestPurchase({ type: 'subs', request }).catch(reject);
    });
  } finally {
    subscriptions.forEach((subscription) => subscription.remove());
  }
}

function toStorePurchase(purchase: Purchase, isFinished: boolean): StorePurchase {
  return {
    purchaseToken: purchase.purchaseToken ?? '',
    isFinished,
    finishTransaction: () => finishTransaction({ purchase, isConsumable: false }),
  };
}

function isPaidProPurchase({ productId, purchaseState }: Purchase): boolean {
  return isProProduct(productId) && purchaseState !== 'pending';
}

function isUnacknowledged(purchase: Purchase): boolean {
  return !('isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid);
}

function getErrorCode(error: unknown): unknown {
  return error instanceof Object && 'code' in error ? error.code : undefined;
}
