import { PurchaseManager } from '@crochet/mobile/src/features/subscription/PurchaseManager';
import { openTestAccountManager } from '@crochet/mobile/src/testing/openTestStores';
import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';

import { createOnlineServices, createSignedInServices } from '../support/createDeviceServices';
import { dropRequest, setUpSyncServer } from '../sync/TestDevice';

const PLAN = { period: 'month', displayPrice: '£3.99', trial: null };

const server = setUpSyncServer();

let services;
let billing;
let manager;

beforeEach(() => {
  services = createOnlineServices(server);
  billing = services.billing;
  manager = createManager(services);
});

/** Every device of one test uses the same store account. */
function createManager(deviceServices) {
  return new PurchaseManager({ ...deviceServices, billing }, openTestAccountManager(deviceServices));
}

it('finishes a purchase that the server has recorded', async () => {
  expect(await manager.purchasePlan(PLAN)).toBe('entitled');
  expect(billing.purchases).toMatchObject([{ isFinished: true }]);
});

it.each(['cancelled', 'pending'])('stays on the free tier after a %s purchase', async (status) => {
  billing.nextStatus = status;

  expect(await manager.purchasePlan(PLAN)).toBe(status);
  expect(manager.getTier()).toBe('free');
});

it('finds no subscription when the store reports one that it does not list', async () => {
  billing.nextStatus = 'alreadyOwned';

  expect(await manager.purchasePlan(PLAN)).toBe('notFound');
});

it("rejects with the store's failure", async () => {
  billing.nextStatus = 'failed';

  await expect(manager.purchasePlan(PLAN)).rejects.toMatchObject({ code: 'purchase_failed' });
});

it('requests no payment while the server is unreachable', async () => {
  services.network.setAirplaneMode(true);

  await expect(manager.purchasePlan(PLAN)).rejects.toMatchObject({ code: 'offline' });
  expect(billing.purchases).toEqual([]);
});

it('requests no payment from an account that became Pro on another device', async () => {
  const email = 'subscribed-elsewhere@example.com';
  const staleManager = createManager(await createSignedInServices(server, { email }));
  await server.call('createSession', { email, tier: 'pro' });

  expect(await staleManager.purchasePlan(PLAN)).toBe('entitled');
  expect(billing.purchases).toEqual([]);
});

it("requests no payment when the store account's subscription entitles another account", async () => {
  await createManager(await createSignedInServices(server)).purchasePlan(PLAN);

  await expect(manager.purchasePlan(PLAN)).rejects.toMatchObject({ code: 'purchase_in_use' });
  expect(billing.purchases).toHaveLength(1);
});

describe('when the connection fails after the payment', () => {
  let outcome;

  beforeEach(async () => {
    services.network.interceptOnce('POST /billing/purchases', dropRequest);
    outcome = await manager.purchasePlan(PLAN);
  });

  it('leaves the transaction unfinished', () => {
    expect(outcome).toBe('unconfirmed');
    expect(billing.purchases).toMatchObject([{ isFinished: false }]);
  });

  it('completes the purchase at the next launch', async () => {
    const nextManager = createManager(services);

    onTestFinished(nextManager.start());

    await expect.poll(() => billing.purchases[0].isFinished).toBe(true);
    expect(nextManager.getTier()).toBe('pro');
  });
});

it('finishes an interrupted purchase that has expired since', async () => {
  await billing.requestPurchase(PLAN, 'unknown user');
  billing.purchases[0].purchaseToken = JSON.stringify({ expiresAt: '2020-01-01', isTrial: false });

  expect(await manager.restorePurchases()).toBe('notFound');
  expect(billing.purchases).toMatchObject([{ isFinished: true }]);
});

it('restores a purchase made without an account after a reinstall', async () => {
  await manager.purchasePlan(PLAN);

  expect(await createManager(createOnlineServices(server)).restorePurchases()).toBe('entitled');
});

it('does not report a missing subscription while offline', async () => {
  services.network.setAirplaneMode(true);

  await expect(manager.restorePurchases()).rejects.toMatchObject({ code: 'offline' });
});

it('creates no session when there is nothing to restore', async () => {
  expect(await manager.restorePurchases()).toBe('notFound');
  expect(services.network.sentRequests).toEqual([]);
});
