import { randomInt } from 'node:crypto';

import { AppStoreServerAPIClient, Status } from '@apple/app-store-server-library';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';

import {
  fetchAccount,
  MS_PER_DAY,
  sendNotification,
  submitPurchase,
} from '../../modules/billing/testing/billingRequests';
import { createTestServer } from '../../testing/createTestServer';
import { createTestUser } from '../../testing/createTestUser';
import { startLoopbackServer } from '../../testing/startLoopbackServer';
import { createAppStoreProvider } from './createAppStoreProvider';
import { createCertificateChain } from './testing/createCertificateChain';

const bundleId = 'com.example.crochet';
const expiresDate = Date.now() + 30 * MS_PER_DAY;
const yesterday = Date.now() - MS_PER_DAY;

let chain;
let untrustedChain;
let variables;
let apple;
let appleResponse;
let originalTransactionId;
let server;
let user;

beforeAll(() => {
  chain = createCertificateChain();
  untrustedChain = createCertificateChain();
  variables = {
    APPLICATION_ID: bundleId,
    APP_STORE_APP_ID: '1234',
    APP_STORE_ISSUER_ID: 'issuer-1',
    APP_STORE_KEY_ID: 'key-1',
    APP_STORE_KEY_FILE: chain.keyPath,
    APP_STORE_ROOT_CERTIFICATE_FILES: chain.rootPath,
  };
});

beforeEach(async () => {
  apple = await startLoopbackServer(() => appleResponse);
  const appStore = createAppStoreProvider(variables, { ApiClient: LoopbackClient, enableOnlineChecks: false });
  server = await createTestServer({ subscriptionProviders: { appStore } });
  user = await createTestUser(server);
  originalTransactionId = String(randomInt(2 ** 40));
  await setAppleStatus(Status.ACTIVE);
});

class LoopbackClient extends AppStoreServerAPIClient {
  constructor(...parameters) {
    super(...parameters);
    this.environmentName = parameters.at(-1);
  }

  makeFetchRequest(path, _query, method, body, headers) {
    return fetch(`${apple.url}/${this.environmentName}${path}`, { method, body, headers });
  }
}

function signTransaction(fields = {}, signer = chain) {
  const defaults = {
    originalTransactionId,
    bundleId,
    environment: 'Production',
    productId: 'pro_monthly',
    expiresDate,
  };
  return signer.signPayload({ ...defaults, ...fields });
}

async function setAppleStatus(status, transaction = {}, renewalInfo = {}) {
  const signedTransactionInfo = await signTransaction(transaction);
  const signedRenewalInfo = await chain.signPayload({ environment: 'Production', autoRenewStatus: 1, ...renewalInfo });
  const lastTransactions = [{ originalTransactionId, status, signedTransactionInfo, signedRenewalInfo }];
  appleResponse = { json: { data: [{ lastTransactions }] } };
}

async function submitTransaction(fields, signer) {
  return submitPurchase(user, 'appStore', await signTransaction(fields, signer));
}

async function notifyServer(notificationType, data = {}, signer = chain) {
  const defaults = {
    bundleId,
    appAppleId: 1234,
    environment: 'Production',
    signedTransactionInfo: await signTransaction(),
  };
  const signedPayload = await signer.signPayload({ notificationType, data: { ...defaults, ...data } });
  return sendNotification(server, 'appStore', { body: { signedPayload } });
}

describe('a purchase', () => {
  it('sets tier and proExpiresAt', async () => {
    expect((await submitTransaction()).user).toMatchObject({
      tier: 'pro',
      proExpiresAt: new Date(expiresDate).toISOString(),
      subscription: { store: 'appStore', renewal: 'automatic' },
    });
  });

  it.each([
    ['FREE_TRIAL', 'trial'],
    ['PAY_UP_FRONT', 'pro'],
  ])('with the introductory offer %s gives the tier %s', async (offerDiscountType, expectedTier) => {
    await setAppleStatus(Status.ACTIVE, { offerType: 1, offerDiscountType });

    expect((await submitTransaction()).user.tier).toBe(expectedTier);
  });

  it('from Sandbox is validated by the Sandbox API', async () => {
    await setAppleStatus(Status.ACTIVE, { environment: 'Sandbox' }, { environment: 'Sandbox' });

    expect((await submitTransaction({ environment: 'Sandbox' })).user.tier).toBe('pro');
    expect(apple.requests[0].path).toBe(`/Sandbox/inApps/v1/subscriptions/${originalTransactionId}`);
  });

  it.each(['Production', 'Sandbox', 'Xcode', 'LocalTesting'])('forged for %s is rejected', async (environment) => {
    expect((await submitTransaction({ environment }, untrustedChain)).code).toBe('invalid_purchase');
  });

  it('whose payload was changed after signing is rejected', async () => {
    const [header, , signature] = (await signTransaction({ originalTransactionId: '1' })).split('.');
    const [, payload] = (await signTransaction()).split('.');

    expect((await submitPurchase(user, 'appStore', `${header}.${payload}.${signature}`)).code).toBe('invalid_purchase');
  });

  it('that is not a signed payload is rejected', async () => {
    expect((await submitPurchase(user, 'appStore', 'receipt')).code).toBe('invalid_purchase');
  });

  it('from another app is rejected', async () => {
    expect((await submitTransaction({ bundleId: 'com.example.other' })).code).toBe('invalid_purchase');
  });

  it('of another product is rejected', async () => {
    await setAppleStatus(Status.ACTIVE, { productId: 'stickers' });

    expect((await submitTransaction({ productId: 'stickers' })).code).toBe('invalid_purchase');
  });

  it('that has expired is rejected', async () => {
    await setAppleStatus(Status.EXPIRED, { expiresDate: yesterday });

    expect((await submitTransaction({ expiresDate: yesterday })).code).toBe('purchase_inactive');
  });

  it('that was signed before its refund is rejected', async () => {
    await setAppleStatus(Status.REVOKED, { revocationDate: yesterday });

    expect((await submitTransaction()).code).toBe('purchase_inactive');
  });

  it('that another account has used is rejected', async () => {
    await submitPurchase(await createTestUser(server), 'appStore', await signTransaction());

    expect((await submitTransaction()).code).toBe('purchase_in_use');
  });

  it("gets a retryable error while Apple's API fails", async () => {
    appleResponse = { status: 500, json: {} };

    expect((await submitTransaction()).code).toBe('service_unavailable');
  });
});

describe('a notification', () => {
  beforeEach(() => submitTransaction());

  it('of a renewal extends proExpiresAt', async () => {
    await setAppleStatus(Status.ACTIVE, { expiresDate: Date.parse('2099-01-01T00:00:00Z') });

    await notifyServer('DID_RENEW');

    expect((await fetchAccount(user)).proExpiresAt).toBe('2099-01-01T00:00:00.000Z');
  });

  it('of a grace period keeps Pro until that period ends', async () => {
    const renewalInfo = { isInBillingRetryPeriod: true, gracePeriodExpiresDate: Date.parse('2099-01-16T00:00:00Z') };
    await setAppleStatus(Status.BILLING_GRACE_PERIOD, { expiresDate: yesterday }, renewalInfo);

    await notifyServer('DID_FAIL_TO_RENEW');

    expect(await fetchAccount(user)).toMatchObject({
      tier: 'pro',
      proExpiresAt: '2099-01-16T00:00:00.000Z',
      subscription: { renewal: 'paymentFailed' },
    });
  });

  it('of a cancellation keeps Pro for the paid period', async () => {
    await setAppleStatus(Status.ACTIVE, {}, { autoRenewStatus: 0 });

    await notifyServer('DID_CHANGE_RENEWAL_STATUS');

    expect(await fetchAccount(user)).toMatchObject({ tier: 'pro', subscription: { renewal: 'cancelled' } });
  });

  it.each([
    ['REFUND', Status.REVOKED, { revocationDate: yesterday }],
    ['EXPIRED', Status.EXPIRED, { expiresDate: yesterday }],
    ['GRACE_PERIOD_EXPIRED', Status.BILLING_RETRY, { expiresDate: yesterday }],
  ])('of type %s ends Pro', async (notificationType, status, transaction) => {
    await setAppleStatus(status, transaction);

    await notifyServer(notificationType);

    expect((await fetchAccount(user)).tier).toBe('free');
  });

  it("of an earlier period's refund keeps Pro", async () => {
    await notifyServer('REFUND', { signedTransactionInfo: await signTransaction({ revocationDate: yesterday }) });

    expect((await fetchAccount(user)).tier).toBe('pro');
  });

  describe('after a refund', () => {
    beforeEach(async () => {
      await setAppleStatus(Status.REVOKED, { revocationDate: yesterday });
      await notifyServer('REFUND');
    });

    it('of an earlier renewal, late and repeated, does not restore Pro', async () => {
      await notifyServer('DID_RENEW');
      await notifyServer('DID_RENEW');

      expect((await fetchAccount(user)).tier).toBe('free');
    });

    it("of the refund's reversal restores Pro", async () => {
      await setAppleStatus(Status.ACTIVE);

      await notifyServer('REFUND_REVERSED');

      expect((await fetchAccount(user)).tier).toBe('pro');
    });
  });

  it('of type TEST from Sandbox is accepted', async () => {
    const data = { environment: 'Sandbox', appAppleId: undefined, signedTransactionInfo: undefined };

    expect((await notifyServer('TEST', data)).statusCode).toBe(204);
  });

  it('that is forged is rejected', async () => {
    expect((await notifyServer('DID_RENEW', {}, untrustedChain)).statusCode).toBe(400);
  });

  it('with a forged transaction inside is rejected', async () => {
    const signedTransactionInfo = await signTransaction({}, untrustedChain);

    expect((await notifyServer('DID_RENEW', { signedTransactionInfo })).statusCode).toBe(400);
  });
});

it('names the variable of a file that is not a certificate', () => {
  const environment = { ...variables, APP_STORE_ROOT_CERTIFICATE_FILES: chain.keyPath };

  expect(() => createAppStoreProvider(environment)).toThrow('Cannot read APP_STORE_ROOT_CERTIFICATE_FILES');
});
