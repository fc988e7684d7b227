import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';

import { auth } from '@googleapis/androidpublisher';
import { beforeEach, describe, expect, it } from 'vitest';

import {
  fetchAccount,
  sendNotification,
  submitPurchase,
  waitForDueJobs,
} from '../../modules/billing/testing/billingRequests';
import { createTestDirectory } from '../../testing/createTestDirectory';
import { createTestServer } from '../../testing/createTestServer';
import { createBearerHeaders, createTestUser } from '../../testing/createTestUser';
import { startLoopbackServer } from '../../testing/startLoopbackServer';
import { testEnvironment } from '../../testing/testEnvironment';
import { keySet, signToken } from '../identity/testing/tokenIssuer';
import { createGooglePlayProvider } from './createGooglePlayProvider';

const packageName = 'com.example.crochet';
const pushEmail = 'push@example.com';
const PAST_TIME = '2020-01-01T00:00:00Z';

let google;
let responsesByToken;
let token;
let server;
let user;

beforeEach(async () => {
  responsesByToken = new Map();
  google = await startLoopbackServer(({ method, path }) => {
    if (path === '/keys') {
      return { json: keySet };
    }
    if (path === '/token') {
      return { status: 400, json: { error: 'invalid_grant' } };
    }
    return method === 'POST' ? { json: {} } : (responsesByToken.get(basename(path)) ?? { status: 400, json: {} });
  });
  server = await createTestServer({ subscriptionProviders: { googlePlay: createLoopbackProvider() } });
  user = await createTestUser(server);
  token = randomUUID();
  setGoogleState('ACTIVE');
});

function createLoopbackProvider(credentials = { access_token: 'access-1' }) {
  const keyPath = join(createTestDirectory().path, 'key.json');
  writeFileSync(keyPath, JSON.stringify({ client_email: 'server@example.com', private_key: 'unused' }));
  const variables = { APPLICATION_ID: packageName, GOOGLE_PLAY_KEY_FILE: keyPath, GOOGLE_PLAY_PUSH_EMAIL: pushEmail };
  const loopbackAuth = new auth.OAuth2({ credentials, endpoints: { oauth2TokenUrl: `${google.url}/token` } });
  return createGooglePlayProvider(
    { ...testEnvironment, ...variables },
    { auth: loopbackAuth, rootUrl: google.url, keySetUrl: `${google.url}/keys` },
  );
}

function setGoogleState(state, lineItem = {}, fields = {}) {
  const defaults = {
    productId: 'pro_yearly',
    expiryTime: '2099-01-01T00:00:00Z',
    autoRenewingPlan: { autoRenewEnabled: true },
  };
  const json = {
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    lineItems: [{ ...defaults, ...lineItem }],
    ...fields,
  };
  responsesByToken.set(token, { json });
}

function submitToken(purchaseToken = token) {
  return submitPurchase(user, 'googlePlay', purchaseToken);
}

async function notifyServer(notification = { subscriptionNotification: { purchaseToken: token } }, claims = {}) {
  const pushToken = await signToken({
    iss: 'https://accounts.google.com',
    aud: `${server.context.settings.publicUrl}/billing/notifications/googlePlay`,
    email: pushEmail,
    email_verified: true,
    ...claims,
  });
  const body = { message: { data: btoa(JSON.stringify({ packageName, ...notification })) } };
  return sendNotification(server, 'googlePlay', { headers: createBearerHeaders(pushToken), body });
}

describe('a purchase', () => {
  it('sets tier and proExpiresAt', async () => {
    expect((await submitToken()).user).toMatchObject({
      tier: 'pro',
      proExpiresAt: '2099-01-01T00:00:00.000Z',
      subscription: { store: 'googlePlay', renewal: 'automatic' },
    });
  });

  it('in its free trial gives the tier trial', async () => {
    setGoogleState('ACTIVE', { offerPhase: { freeTrial: {} } });

    expect((await submitToken()).user.tier).toBe('trial');
  });

  it('is acknowledged after it is recorded', async () => {
    setGoogleState('ACTIVE', {}, { acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING' });

    await submitToken();
    await waitForDueJobs(server);

    expect(google.requests.at(-1).path).toBe(
      `/androidpublisher/v3/applications/${packageName}/purchases/subscriptions/pro_yearly/tokens/${token}:acknowledge`,
    );
  });

  it('with a forged token is rejected', async () => {
    expect((await submitToken('forged')).code).toBe('invalid_purchase');
  });

  it.each(['?copy', '#copy', ' '])('whose token has the suffix "%s" is rejected', async (suffix) => {
    expect((await submitToken(token + suffix)).code).toBe('invalid_purchase');
  });

  it('of another product is rejected', async () => {
    setGoogleState('ACTIVE', { productId: 'stickers' });

    expect((await submitToken()).code).toBe('invalid_purchase');
  });

  it.each([
    ['has expired', 'EXPIRED', { expiryTime: PAST_TIME }],
    ['was cancelled and has run out', 'CANCELED', { expiryTime: PAST_TIME }],
    ['was refunded and revoked', 'EXPIRED', {}],
    ['is not paid yet', 'PENDING', { expiryTime: undefined }],
  ])('that %s is rejected', async (_description, state, lineItem) => {
    setGoogleState(state, lineItem);

    expect((await submitToken()).code).toBe('purchase_inactive');
  });

  it('that another account has used is rejected', async () => {
    await submitPurchase(await createTestUser(server), 'googlePlay', token);

    expect((await submitToken()).code).toBe('purchase_in_use');
  });

  it("gets a retryable error while Google's API fails", async () => {
    responsesByToken.set(token, { status: 503, json: {} });

    expect((await submitToken()).code).toBe('service_unavailable');
  });

  it("gets a retryable error while Google rejects the server's credentials", async () => {
    const provider = createLoopbackProvider({ refresh_token: 'revoked' });

    await expect(provider.fetchSubscription(token)).rejects.toMatchObject({
      code: 'service_unavailable',
      message: 'Google rejected GOOGLE_PLAY_KEY_FILE with invalid_grant',
    });
  });
});

describe('a purchase with a linkedPurchaseToken', () => {
  let linkedPurchaseToken;

  beforeEach(async () => {
    await submitToken();
    [linkedPurchaseToken, token] = [token, randomUUID()];
  });

  it("entitles the linked token's owner", async () => {
    setGoogleState('ACTIVE', { expiryTime: '2098-01-01T00:00:00Z' }, { linkedPurchaseToken });

    await notifyServer();

    expect((await fetchAccount(user)).proExpiresAt).toBe('2098-01-01T00:00:00.000Z');
  });

  it('withdraws the linked token, although Google reports it as active', async () => {
    const externalAccountIdentifiers = { obfuscatedExternalAccountId: (await createTestUser(server)).id };
    setGoogleState('ACTIVE', {}, { linkedPurchaseToken, externalAccountIdentifiers });

    await notifyServer();

    expect((await fetchAccount(user)).tier).toBe('free');
    expect((await submitToken(linkedPurchaseToken)).code).toBe('purchase_inactive');
  });

  it('leaves the linked token valid if it is never paid', async () => {
    setGoogleState('PENDING_PURCHASE_CANCELED', {}, { linkedPurchaseToken });

    await notifyServer();

    expect((await fetchAccount(user)).tier).toBe('pro');
  });
});

describe('a notification', () => {
  beforeEach(() => submitToken());

  it('of a renewal extends proExpiresAt', async () => {
    setGoogleState('ACTIVE', { expiryTime: '2100-01-01T00:00:00Z' });

    await notifyServer();

    expect((await fetchAccount(user)).proExpiresAt).toBe('2100-01-01T00:00:00.000Z');
  });

  it.each([
    ['IN_GRACE_PERIOD', 'paymentFailed', {}],
    ['CANCELED', 'cancelled', { autoRenewingPlan: {} }],
  ])('of the state %s keeps Pro, with the renewal %s', async (state, renewal, lineItem) => {
    setGoogleState(state, lineItem);

    await notifyServer();

    expect(await fetchAccount(user)).toMatchObject({ tier: 'pro', subscription: { renewal } });
  });

  it.each(['EXPIRED', 'ON_HOLD', 'PAUSED'])('of the state %s ends Pro', async (state) => {
    setGoogleState(state);

    await notifyServer();

    expect((await fetchAccount(user)).tier).toBe('free');
  });

  it('of a voided purchase ends Pro', async () => {
    setGoogleState('EXPIRED');

    await notifyServer({ voidedPurchaseNotification: { purchaseToken: token } });

    expect((await fetchAccount(user)).tier).toBe('free');
  });

  it('of an account hold that arrives after the recovery keeps Pro', async () => {
    const SUBSCRIPTION_ON_HOLD = 5;

    await notifyServer({ subscriptionNotification: { purchaseToken: token, notificationType: SUBSCRIPTION_ON_HOLD } });

    expect((await fetchAccount(user)).tier).toBe('pro');
  });

  it('that is a test is accepted', async () => {
    expect((await notifyServer({ testNotification: { version: '1.0' } })).statusCode).toBe(204);
  });

  it.each([{ email: 'other@example.com' }, { email_verified: false }, { aud: 'https://other.example.com' }])(
    'whose token has %o is rejected',
    async (claims) => {
      expect((await notifyServer(undefined, claims)).statusCode).toBe(400);
    },
  );

  it('without a token is rejected', async () => {
    expect((await sendNotification(server, 'googlePlay', { body: {} })).statusCode).toBe(400);
  });
});
