import { AdjustableClock } from '@crochet/dev-server/fakes/AdjustableClock';
import { beforeEach, expect, it } from 'vitest';

import { enqueueJob } from '../../jobs/enqueueJob';
import { createTestServer } from '../../testing/createTestServer';
import { createTestUser } from '../../testing/createTestUser';
import { addDays } from '../../time';

let clock;
let server;

beforeEach(async () => {
  clock = new AdjustableClock();
  server = await createTestServer({ clock });
});

function advanceDays(days) {
  clock.setTime(addDays(clock.now(), days));
}

async function getAccount(user) {
  return (await user.inject({ url: '/account' })).json();
}

it('creates an anonymous session', async () => {
  const response = await server.inject({ method: 'POST', url: '/auth/anonymous' });

  expect(response.json().user).toMatchObject({ isAnonymous: true, email: null, tier: 'free' });
});

it('expires a session after 90 days without a request', async () => {
  const user = await createTestUser(server);

  advanceDays(90);

  expect((await getAccount(user)).code).toBe('unauthenticated');
});

it('extends a session that is in use', async () => {
  const user = await createTestUser(server);
  advanceDays(60);
  await getAccount(user);

  advanceDays(60);

  expect((await getAccount(user)).user.id).toBe(user.id);
});

it('signs out only the requesting device', async () => {
  const phone = await createTestUser(server);
  const tablet = await createTestUser(server, { email: phone.email });

  await phone.inject({ method: 'DELETE', url: '/auth/session' });

  expect((await getAccount(phone)).code).toBe('unauthenticated');
  expect((await getAccount(tablet)).user.id).toBe(phone.id);
});

it('reports an expired trial as free', async () => {
  const user = await createTestUser(server, { tier: 'trial', proExpiresAt: addDays(clock.now(), 7).toISOString() });

  advanceDays(7);

  expect((await getAccount(user)).user.tier).toBe('free');
});

it('deletes abandoned anonymous users but no account', async () => {
  const account = await createTestUser(server);
  const anonymousUser = await createTestUser(server, { isAnonymous: true });
  const { system } = server.context.database;
  advanceDays(90 + 365);

  await enqueueJob(system, { name: 'deleteExpiredRows', payload: {} });

  const remainingUsers = system.selectFrom('users').select('id').where('id', 'in', [account.id, anonymousUser.id]);
  await expect.poll(() => remainingUsers.execute()).toEqual([{ id: account.id }]);
});
