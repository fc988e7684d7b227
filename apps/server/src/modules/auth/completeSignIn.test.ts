import { expect, it } from 'vitest';

import { createTestServer } from '../../testing/createTestServer';
import { createTestUser } from '../../testing/createTestUser';
import { requestCode, verifyCode } from './testing/signIn';

const TRIAL = { tier: 'trial', proExpiresAt: '2098-01-01T00:00:00.000Z' };
const LONGER_PRO = { tier: 'pro', proExpiresAt: '2099-01-01T00:00:00.000Z' };

it("moves an anonymous user's entitlement to the account", async () => {
  const server = await createTestServer();
  const anonymousUser = await createTestUser(server, { isAnonymous: true, ...TRIAL });

  const response = await verifyCode(server, await requestCode(server), anonymousUser.headers);

  expect(response.json().user).toMatchObject(TRIAL);
});

it("keeps the account's entitlement when it lasts longer", async () => {
  const server = await createTestServer();
  const account = await createTestUser(server, LONGER_PRO);
  const anonymousUser = await createTestUser(server, { isAnonymous: true, ...TRIAL });

  const response = await verifyCode(server, await requestCode(server, account.email), anonymousUser.headers);

  expect(response.json().user).toMatchObject(LONGER_PRO);
});

it('revokes the anonymous session', async () => {
  const server = await createTestServer();
  const anonymousUser = await createTestUser(server, { isAnonymous: true });

  await verifyCode(server, await requestCode(server), anonymousUser.headers);

  expect((await anonymousUser.inject({ url: '/account' })).json().code).toBe('unauthenticated');
});

it('takes nothing from another account', async () => {
  const server = await createTestServer();
  const otherAccount = await createTestUser(server, LONGER_PRO);

  const response = await verifyCode(server, await requestCode(server), otherAccount.headers);

  expect(response.json().user.tier).toBe('free');
});

it('signs in when the request has an invalid bearer token', async () => {
  const server = await createTestServer();

  const response = await verifyCode(server, await requestCode(server), { authorization: 'Bearer expired' });

  expect(response.statusCode).toBe(200);
});
