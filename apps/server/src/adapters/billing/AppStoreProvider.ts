import { setTimeout as sleep } from 'node:timers/promises';

import {
  APIException,
  type AppStoreServerAPIClient,
  AutoRenewStatus,
  type JWSRenewalInfoDecodedPayload,
  type LastTransactionsItem,
  OfferDiscountType,
  type SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import { ApiError, isProProduct, type Renewal } from '@crochet/contracts';
import { z } from 'zod';

import type { SubscriptionProvider, SubscriptionState } from '../../modules/billing/SubscriptionProvider';

const REQUEST_TIMEOUT_MS = 10_000;

const notificationSchema = z.object({ signedPayload: z.string() });

interface AppStoreEnvironment {
  name: string;
  verifier: SignedDataVerifier;
  client: AppStoreServerAPIClient;
}

/** A subscription id has the form `ENVIRONMENT:ORIGINAL_TRANSACTION_ID`. */
export class AppStoreProvider implements SubscriptionProvider {
  private readonly environments: readonly AppStoreEnvironment[];

  constructor(environments: readonly AppStoreEnvironment[]) {
    this.environments = environments;
  }

  getSubscriptionId(signedTransaction: string): Promise<string> {
    return this.verifyInAnyEnvironment(async ({ name, verifier }) => {
      const { originalTransactionId = '' } = await verifier.verifyAndDecodeTransaction(signedTransaction);
      return `${name}:${originalTransactionId}`;
    });
  }

  async verifyNotification({ body }: { body: unknown }): Promise<string | undefined> {
    const signedPayload = notificationSchema.safeParse(body).data?.signedPayload;
    if (signedPayload === undefined) {
      throw new ApiError('invalid_purchase', 'The body has no signedPayload');
    }
    const { data } = await this.verifyInAnyEnvironment(({ verifier }) =>
      verifier.verifyAndDecodeNotification(signedPayload),
    );
    return data?.signedTransactionInfo === undefined ? undefined : this.getSubscriptionId(data.signedTransactionInfo);
  }

  async fetchSubscription(subscriptionId: string): Promise<SubscriptionState> {
    const [environmentName, originalTransactionId] = subscriptionId.split(':');
    const environment = this.environments.find(({ name }) => name === environmentName);
    const item = environment && originalTransactionId && (await fetchStatus(environment.client, originalTransactionId));
    if (!item) {
      throw new ApiError('invalid_purchase', `The App Store has no subscription ${subscriptionId}`);
    }
    return decodeState(environment.verifier, item);
  }

  /** Tries the fixed verifiers, since a payload's own `environment` is untrusted until it is verified. */
  private async verifyInAnyEnvironment<Result>(
    verifyPayload: (environment: AppStoreEnvironment) => Promise<Result>,
  ): Promise<Result> {
    const statuses: VerificationStatus[] = [];
    for (const environment of this.environments) {
      try {
        return await verifyPayload(environment);
      } catch (error) {
        if (!(error instanceof VerificationException)) {
          throw error;
        }
        statuses.push(error.status);
      }
    }
    const isRetryable = statuses.includes(VerificationStatus.RETRYABLE_VERIFICATION_FAILURE);
    const statusNames = statuses.map((status) => VerificationStatus[status]).join(', ');
    throw new ApiError(isRetryable ? 'service_unavailable' : 'invalid_purchase', `Verification failed: ${statusNames}`);
  }
}

async function fetchStatus(
  client: AppStoreServerAPIClient,
  originalTransactionId: string,
): Promise<LastTransactionsItem | undefined> {
  try {
    const request = client.getAllSubscriptionStatuses(originalTransactionId);
    const { data: groups = [] } = await Promise.race([request, rejectAfterTimeout()]);
    return groups
      .flatMap((group) => group.lastTransactions ?? [])
      .find((item) => item.originalTransactionId === originalTransactionId);
  } catch (cause) {
    // Apple has signed this transaction, so even a 404 is a delay or a configuration error.
    const detail = cause instanceof APIException ? `status ${cause.httpStatusCode}` : 'no response';
    throw new ApiError('service_unavailable', `The App Store Server API failed with ${detail}`, { cause });
  }
}

/** Apple's client has no timeout of its own. */
async function rejectAfterTimeout(): Promise<never> {
  await sleep(REQUEST_TIMEOUT_MS, undefined, { ref: false });
  throw new Error(`No response within ${REQUEST_TIMEOUT_MS} ms`);
}

async function decodeState(verifier: SignedDataVerifier, item: LastTransactionsItem): Promise<SubscriptionState> {
  const transaction = await verifier.verifyAndDecodeTransaction(item.signedTransactionInfo ?? '');
  const renewalInfo = await verifier.verifyAndDecodeRenewalInfo(item.signedRenewalInfo ?? '');
  if (!isProProduct(transaction.productId)) {
    throw new ApiError('invalid_purchase', `productId ${String(transaction.productId)} is not a Pro plan`);
  }
  const isInGracePeriod = item.status === Status.BILLING_GRACE_PERIOD;
  return {
    isActive: (item.status === Status.ACTIVE || isInGracePeriod) && transaction.revocationDate === undefined,
    expiresAt: new Date((isInGracePeriod ? renewalInfo.gracePeriodExpiresDate : transaction.expiresDate) ?? 0),
    isTrial: transaction.offerDiscountType === OfferDiscountType.FREE_TRIAL,
    renewal: getRenewal(renewalInfo),
    purchaserId: transaction.appAccountToken?.toLowerCase(),
  };
}

function getRenewal({ autoRenewStatus, isInBillingRetryPeriod }: JWSRenewalInfoDecodedPayload): Renewal {
  if (autoRenewStatus !== AutoRenewStatus.ON) {
    return 'cancelled';
  }
  return isInBillingRetryPeriod ? 'paymentFailed' : 'automatic';
}
