import { once } from 'node:events';

import { beforeEach, expect, it, vi } from 'vitest';

import { createTestServer } from '../../testing/createTestServer';
import { createTestUser } from '../../testing/createTestUser';
import { createRecord, pullRecords, pushRecords } from './testing/syncRequests';

// Shorter than the poll's 25 seconds, so that a poll that nothing wakes fails its test.
vi.setConfig({ testTimeout: 20_000 });

let server;
let user;

beforeEach(async () => {
  server = await createTestServer();
  user = await createTestUser(server);
});

/** Resolves once the poll's first query has found nothing. */
async function startLongPoll() {
  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  const response = fetch(`${url}/sync/pull?waitSeconds=25`, { headers: user.headers });
  await once(server.context.database.requestPool, 'release');
  return { readBody: async () => (await response).json() };
}

it('returns an empty page at the timeout', async () => {
  expect(await pullRecords(user, { waitSeconds: 0.01 })).toMatchObject({ records: [], cursor: 0 });
});

it('holds no database connection while waiting', async () => {
  await startLongPoll();

  const { totalCount, idleCount } = server.context.database.requestPool;
  expect(totalCount - idleCount).toBe(0);
});

it('returns a record that is pushed to another instance', async () => {
  const otherDevice = await createTestUser(await createTestServer(), { email: user.email });
  const poll = await startLongPoll();
  const record = createRecord();

  await pushRecords(otherDevice, [record]);

  expect((await poll.readBody()).records).toEqual([record]);
});

it('returns a record that is pushed while the LISTEN connection is down', async () => {
  const poll = await startLongPoll();
  await server.context.database.systemPool.query(`
    SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
    WHERE datname = current_database() AND query = 'LISTEN user_changed'`);
  const record = createRecord();

  await pushRecords(user, [record]);

  expect((await poll.readBody()).records).toEqual([record]);
});

it('reports the deletion of the account', async () => {
  const poll = await startLongPoll();

  await user.inject({ method: 'DELETE', url: '/account' });

  expect((await poll.readBody()).code).toBe('account_deleted');
});

it('returns an empty page at shutdown', async () => {
  const poll = await startLongPoll();

  await server.close();

  expect((await poll.readBody()).records).toEqual([]);
});
