import { randomUUID } from 'node:crypto';

import { AdjustableClock } from '@crochet/dev-server/fakes/AdjustableClock';
import { FakeSubscriptionProvider } from '@crochet/dev-server/fakes/FakeSubscriptionProvider';
import { sql } from 'kysely';
import { beforeEach, describe, expect, it, vi } from 'vitest';

import { createTestServer } from '../../testing/createTestServer';
import { createTestUser } from '../../testing/createTestUser';
import { addDays, addMinutes } from '../../time';
import { completeSignIn } from '../auth/completeSignIn';
import { fetchAccount, sendNotification, submitPurchase, waitForDueJobs } from './testing/billingRequests';

const expiresAt = addDays(new Date(), 30);
const renewedExpiresAt = addDays(expiresAt, 30);

let clock;
let store;
let server;
let user;

beforeEach(async () => {
  clock = new AdjustableClock();
  store = new FakeSubscriptionProvider();
  server = await createTestServer({ clock, subscriptionProviders: { appStore: store } });
  user = await createTestUser(server);
});

function createToken(state = {}) {
  return JSON.stringify({ id: randomUUID(), expiresAt, isTrial: false, ...state });
}

async function subscribeUser(subscriber, state = {}) {
  const token = createToken({ purchaserId: subscriber.id, ...state });
  await submitPurchase(subscriber, 'appStore', token);
  return token;
}

function notifyChange(token, changes) {
  store.changeSubscription(token, changes);
  return sendNotification(server, 'appStore', { body: { purchaseToken: token } });
}

function mergeIntoAccount(previousUser) {
  return server.context.database.system
    .transaction()
    .execute((transaction) => completeSignIn(server.context, transaction, { accountId: user.id, previousUser }));
}

it('reports only the configured stores in /config', async () => {
  const { features } = (await server.inject({ url: '/config' })).json();

  expect(features).toMatchObject({ appStorePurchases: true, googlePlayPurchases: false });
});

it('rejects a purchase from a store that is not configured', async () => {
  expect((await submitPurchase(user, 'googlePlay', createToken())).code).toBe('feature_unavailable');
});

it('entitles an anonymous user', async () => {
  const anonymousUser = await createTestUser(server, { isAnonymous: true });

  expect((await submitPurchase(anonymousUser, 'appStore', createToken())).user.tier).toBe('pro');
});

it('returns the same user for a repeated submission', async () => {
  const token = createToken();

  expect(await submitPurchase(user, 'appStore', token)).toEqual(await submitPurchase(user, 'appStore', token));
});

it('reports the free tier from proExpiresAt on, without a notification', async () => {
  await subscribeUser(user);

  clock.setTime(expiresAt);

  expect((await fetchAccount(user)).tier).toBe('free');
});

it("denies a user's database role any write to subscriptions", async () => {
  const update = sql`UPDATE subscriptions SET expires_at = 'infinity'`;

  const result = server.context.database.runAsUser(user.id, (transaction) => update.execute(transaction));

  await expect(result).rejects.toThrow('permission denied');
});

describe('ownership', () => {
  it('entitles one of ten accounts that submit one purchase concurrently', async () => {
    const token = createToken();
    const users = await Promise.all(Array.from({ length: 10 }, () => createTestUser(server)));

    await Promise.all(users.map((claimant) => submitPurchase(claimant, 'appStore', token)));

    const accounts = await Promise.all(users.map(fetchAccount));
    expect(accounts.filter(({ tier }) => tier === 'pro')).toHaveLength(1);
  });

  it("rejects another account's purchase that its purchaser has not submitted yet", async () => {
    const token = createToken({ purchaserId: user.id });

    expect((await submitPurchase(await createTestUser(server), 'appStore', token)).code).toBe('purchase_in_use');
  });

  it("moves an anonymous user's subscription to the user who restores it", async () => {
    const anonymousUser = await createTestUser(server, { isAnonymous: true });
    const token = await subscribeUser(anonymousUser);

    await submitPurchase(user, 'appStore', token);

    expect([(await fetchAccount(anonymousUser)).tier, (await fetchAccount(user)).tier]).toEqual(['free', 'pro']);
  });

  it('does not return a restored subscription to its anonymous purchaser', async () => {
    const anonymousUser = await createTestUser(server, { isAnonymous: true });
    const token = await subscribeUser(anonymousUser);
    await submitPurchase(user, 'appStore', token);

    expect((await submitPurchase(anonymousUser, 'appStore', token)).code).toBe('purchase_in_use');
  });

  it('moves a subscription to the account that buys it again', async () => {
    const token = await subscribeUser(await createTestUser(server));
    store.changeSubscription(token, { purchaserId: user.id });

    expect((await submitPurchase(user, 'appStore', token)).user.tier).toBe('pro');
  });

  it("lets another account restore a deleted account's subscription", async () => {
    const deletedUser = await createTestUser(server);
    const token = await subscribeUser(deletedUser);
    await deletedUser.inject({ method: 'DELETE', url: '/account' });

    expect((await submitPurchase(user, 'appStore', token)).user.tier).toBe('pro');
  });

  it('applies a renewal to the account that the anonymous purchaser signed in to', async () => {
    const anonymousUser = await createTestUser(server, { isAnonymous: true });
    const token = await subscribeUser(anonymousUser);
    await mergeIntoAccount(anonymousUser);

    await notifyChange(token, { expiresAt: renewedExpiresAt });

    expect((await fetchAccount(user)).proExpiresAt).toBe(renewedExpiresAt.toISOString());
  });
});

describe('changes in the store', () => {
  it('entitles the purchaser when the app never submitted the purchase', async () => {
    await notifyChange(createToken({ purchaserId: user.id }), {});

    expect((await fetchAccount(user)).tier).toBe('pro');
  });

  it('accepts a notification whose purchaserId names no user', async () => {
    expect((await notifyChange(createToken({ purchaserId: 'not a UUID' }), {})).statusCode).toBe(204);
  });

  it('keeps Pro when one of two subscriptions is refunded', async () => {
    await subscribeUser(user);
    const longerToken = await subscribeUser(user, { expiresAt: renewedExpiresAt });

    await notifyChange(longerToken, { isActive: false });

    expect(await fetchAccount(user)).toMatchObject({ tier: 'pro', proExpiresAt: expiresAt.toISOString() });
  });

  it('ignores a slow response that the store produced before a refund', async () => {
    const token = await subscribeUser(user);
    const activeState = await store.fetchSubscription(token);
    vi.spyOn(store, 'fetchSubscription').mockImplementationOnce(async () => {
      clock.setTime(addMinutes(clock.now(), 1));
      await notifyChange(token, { isActive: false });
      return activeState;
    });

    expect((await submitPurchase(user, 'appStore', token)).code).toBe('purchase_inactive');
  });

  it('finds a renewal at proExpiresAt when its notification was lost', async () => {
    const token = await subscribeUser(user);
    store.changeSubscription(token, { expiresAt: renewedExpiresAt });

    await sql`
      SELECT graphile_worker.reschedule_jobs(array_agg(id), run_at => now())
      FROM graphile_worker.jobs WHERE run_at BETWEEN ${addMinutes(expiresAt, -1)} AND ${addMinutes(expiresAt, 1)}
    `.execute(server.context.database.system);
    await waitForDueJobs(server);

    expect((await fetchAccount(user)).proExpiresAt).toBe(renewedExpiresAt.toISOString());
  });
});
