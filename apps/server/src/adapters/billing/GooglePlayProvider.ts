import { ApiError, isProProduct, type Renewal } from '@crochet/contracts';
import type { androidpublisher_v3 } from '@googleapis/androidpublisher';
import type { JWTPayload } from 'jose';
import { z } from 'zod';

import type {
  StoreNotification,
  SubscriptionProvider,
  SubscriptionState,
} from '../../modules/billing/SubscriptionProvider';

type Purchase = androidpublisher_v3.Schema$SubscriptionPurchaseV2;
type LineItem = androidpublisher_v3.Schema$SubscriptionPurchaseLineItem;

const STATE_PREFIX = 'SUBSCRIPTION_STATE_';
/** `CANCELED` means that the subscription will not renew, not that it has ended. */
const ACTIVE_STATES = ['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'];
const PAYMENT_FAILED_STATES = ['IN_GRACE_PERIOD', 'ON_HOLD'];
/** A purchase in these states has not taken effect, so the subscription that it would replace is still valid. */
const UNPAID_STATES = ['PENDING', 'PENDING_PURCHASE_CANCELED'];
/** Google's statuses for a token that is malformed, unknown, or expired for more than 60 days. */
const INVALID_TOKEN_STATUSES = [400, 404, 410];

const failureSchema = z.object({ status: z.number() });
/** The OAuth endpoint's `error` is a string, and the API's is an object. Both can have the status 400. */
const oauthFailureSchema = z.object({ response: z.object({ data: z.object({ error: z.string() }) }) });
const purchaseReferenceSchema = z.object({ purchaseToken: z.string() }).optional();
const pushBodySchema = z.object({ message: z.object({ data: z.base64() }) });
const notificationSchema = z.object({
  packageName: z.string(),
  subscriptionNotification: purchaseReferenceSchema,
  voidedPurchaseNotification: purchaseReferenceSchema,
});

interface GooglePlayOptions {
  purchases: androidpublisher_v3.Resource$Purchases;
  packageName: string;
  /** The service account that authenticates Pub/Sub's pushes. */
  pushEmail: string;
  verifyPushToken: (token: string) => Promise<JWTPayload>;
}

/** A subscription id is the purchase token. */
export class GooglePlayProvider implements SubscriptionProvider {
  private readonly options: GooglePlayOptions;

  constructor(options: GooglePlayOptions) {
    this.options = options;
  }

  getSubscriptionId(purchaseToken: string): Promise<string> {
    return Promise.resolve(purchaseToken);
  }

  async verifyNotification({ body, authorization = '' }: StoreNotification): Promise<string | undefined> {
    const { email, email_verified } = await this.options.verifyPushToken(authorization.replace('Bearer ', ''));
    if (email !== this.options.pushEmail || email_verified !== true) {
      throw new ApiError('invalid_identity_token', "The token's email is not a verified GOOGLE_PLAY_PUSH_EMAIL");
    }
    const json = Buffer.from(pushBodySchema.parse(body).message.data, 'base64').toString();
    const notification = notificationSchema.parse(JSON.parse(json));
    const change = notification.subscriptionNotification ?? notification.voidedPurchaseNotification;
    return notification.packageName === this.options.packageName ? change?.purchaseToken : undefined;
  }

  async fetchSubscription(token: string): Promise<SubscriptionState> {
    return toSubscriptionState(await this.fetchPurchase(token));
  }

  async acknowledgeSubscription(token: string): Promise<void> {
    const { purchases, packageName } = this.options;
    const purchase = await this.fetchPurchase(token);
    if (toSubscriptionState(purchase).needsAcknowledgement) {
      const subscriptionId = getProLineItem(purchase).productId ?? '';
      await purchases.subscriptions.acknowledge({ packageName, subscriptionId, token }).catch(throwApiError);
    }
  }

  private async fetchPurchase(token: string): Promise<Purchase> {
    const { purchases, packageName } = this.options;
    return (await purchases.subscriptionsv2.get({ packageName, token }).catch(throwApiError)).data;
  }
}

/** The client's error is not kept as the cause, since it holds the purchase token and would be logged. */
function throwApiError(error: unknown): never {
  const oauthErrorCode = oauthFailureSchema.safeParse(error).data?.response.data.error;
  if (oauthErrorCode !== undefined) {
    throw new ApiError('service_unavailable', `Google rejected GOOGLE_PLAY_KEY_FILE with ${oauthErrorCode}`);
  }
  const status = failureSchema.safeParse(error).data?.status;
  if (status === undefined) {
    throw new ApiError('service_unavailable', 'The Google Play Developer API did not respond');
  }
  const code = INVALID_TOKEN_STATUSES.includes(status) ? 'invalid_purchase' : 'service_unavailable';
  throw new ApiError(code, `The Google Play Developer API responded with status ${status}`);
}

function getProLineItem({ lineItems = [] }: Purchase): LineItem {
  const proItems = lineItems.filter(({ productId }) => isProProduct(productId));
  // During a deferred plan change, the next plan is listed too, with no `expiryTime`.
  const [lineItem] = proItems.sort((first, second) => getExpiryTime(second) - getExpiryTime(first));
  if (!lineItem) {
    throw new ApiError('invalid_purchase', 'The purchase has no line item for a Pro plan');
  }
  return lineItem;
}

function getExpiryTime({ expiryTime }: LineItem): number {
  return expiryTime ? Date.parse(expiryTime) : 0;
}

function toSubscriptionState(purchase: Purchase): SubscriptionState {
  const lineItem = getProLineItem(purchase);
  const state = purchase.subscriptionState?.replace(STATE_PREFIX, '') ?? '';
  const isActive = ACTIVE_STATES.includes(state);
  const replacedId = purchase.linkedPurchaseToken ?? purchase.outOfAppPurchaseContext?.expiredPurchaseToken;
  return {
    isActive,
    expiresAt: new Date(getExpiryTime(lineItem)),
    isTrial: lineItem.offerPhase?.freeTrial !== undefined,
    renewal: getRenewal(state, lineItem),
    purchaserId: purchase.externalAccountIdentifiers?.obfuscatedExternalAccountId ?? undefined,
    replacedId: replacedId && !UNPAID_STATES.includes(state) ? replacedId : undefined,
    needsAcknowledgement: isActive && purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING',
  };
}

function getRenewal(state: string, { autoRenewingPlan }: LineItem): Renewal {
  if (!autoRenewingPlan?.autoRenewEnabled) {
    return 'cancelled';
  }
  return PAYMENT_FAILED_STATES.includes(state) ? 'paymentFailed' : 'automatic';
}
