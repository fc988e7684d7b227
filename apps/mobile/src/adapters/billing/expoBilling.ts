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
import { getNativeErrorCode } from '../getNativeErrorCode';
import { toAppStorePlan, toGooglePlayPlan } from './storePlans';

/** The outcomes that expo-iap reports as errors. */
const RESULT_BY_ERROR_CODE = new Map<unknown, PurchaseResult>([
  [ErrorCode.UserCancelled, { status: 'cancelled' }],
  [ErrorCode.DeferredPayment, { status: 'pending' }],
  [ErrorCode.Pending, { status: 'pending' }],
  [ErrorCode.AlreadyOwned, { status: 'alreadyOwned' }],
  [ErrorCode.DuplicatePurchase, { status: 'alreadyOwned' }],
]);

export const expoBilling: Billing = {
  store: Platform.OS === 'ios' ? 'appStore' : 'googlePlay',
  listPlans: () => callStore(listPlans),
  requestPurchase: (plan, userId) => callStore(() => purchasePlan(plan, userId)),
  listPurchases: () => callStore(listPurchases),
  reloadPurchases: () => callStore(reloadPurchases),
  subscribe: (listener) => {
    const subscription = purchaseUpdatedListener(() => listener());
    return () => subscription.remove();
  },
};

async function callStore<Result>(runOperation: () => Promise<Result>): Promise<Result> {
  try {
    // Google Play can drop the connection at any time. While it is open, this resolves at once.
    await initConnection();
    return await runOperation();
  } catch (error) {
    throw error instanceof BillingError ? error : new BillingError('store_unavailable', error);
  }
}

async function listPlans(): Promise<Plan[]> {
  const plans = [await fetchPlan('month'), await fetchPlan('year')];
  return plans.filter((plan) => plan !== undefined);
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

async function purchasePlan(plan: Plan, userId: string): Promise<PurchaseResult> {
  try {
    const purchase = await launchPurchaseFlow(plan, userId);
    return purchase.purchaseState === 'pending'
      ? { status: 'pending' }
      : { status: 'purchased', purchase: toStorePurchase(purchase, false) };
  } catch (error) {
    const result = RESULT_BY_ERROR_CODE.get(getNativeErrorCode(error));
    if (!result) {
      throw new BillingError('purchase_failed', error);
    }
    return result;
  }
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

async function listPurchases(): Promise<StorePurchase[]> {
  const current = await getAvailablePurchases();
  const unfinished = Platform.OS === 'ios' ? await getPendingTransactionsIOS() : current.filter(isUnacknowledged);
  const finished = current.filter(({ id }) => !unfinished.some((purchase) => purchase.id === id));
  return [
    ...unfinished.filter(isPaidProPurchase).map((purchase) => toStorePurchase(purchase, false)),
    ...finished.filter(isPaidProPurchase).map((purchase) => toStorePurchase(purchase, true)),
  ];
}

async function reloadPurchases(): Promise<boolean> {
  try {
    await restorePurchases();
    return true;
  } catch (error) {
    if (getNativeErrorCode(error) !== ErrorCode.UserCancelled) {
      throw error;
    }
    return false;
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
