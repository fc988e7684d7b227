import { beforeEach, expect, it } from 'vitest';

import { createTestServer } from '../../testing/createTestServer';
import { createTestUser } from '../../testing/createTestUser';
import { createRecord, pullRecords, pushRecords } from './testing/syncRequests';

let server;
let user;

beforeEach(async () => {
  server = await createTestServer();
  user = await createTestUser(server);
});

it('returns only the records after the cursor', async () => {
  await pushRecords(user, [createRecord()]);
  const { cursor, syncEpoch } = await pullRecords(user);
  const record = createRecord();
  await pushRecords(user, [record]);

  const page = await pullRecords(user, { cursor, syncEpoch });

  expect(page).toEqual({ records: [record], cursor: 2, hasMore: false, syncEpoch });
});

it('keeps the cursor when nothing has changed', async () => {
  await pushRecords(user, [createRecord()]);

  expect(await pullRecords(user, { cursor: 1 })).toMatchObject({ records: [], cursor: 1 });
});

it("returns none of another account's records", async () => {
  await pushRecords(user, [createRecord()]);

  expect((await pullRecords(await createTestUser(server))).records).toEqual([]);
});

it('ends a page at 500 records', async () => {
  await pushRecords(
    user,
    Array.from({ length: 500 }, () => createRecord()),
  );
  await pushRecords(user, [createRecord()]);

  expect(await pullRecords(user)).toMatchObject({ cursor: 500, hasMore: true });
});

it('ends a page once it reaches 5 MB', async () => {
  await Promise.all(
    Array.from({ length: 7 }, () => pushRecords(user, [createRecord({ data: 'x'.repeat(1_000_000) })])),
  );

  expect(await pullRecords(user)).toMatchObject({ cursor: 6, hasMore: true });
});

it('skips no record while pushes commit concurrently', async () => {
  const records = Array.from({ length: 100 }, () => createRecord());
  const pulledIds = new Set();
  let cursor = 0;

  const runDevice = async (ownRecords) => {
    for (const record of ownRecords) {
      await pushRecords(user, [record]);
      const page = await pullRecords(user, { cursor });
      page.records.forEach(({ id }) => pulledIds.add(id));
      cursor = Math.max(cursor, page.cursor);
    }
  };
  await Promise.all([0, 25, 50, 75].map((start) => runDevice(records.slice(start, start + 25))));

  expect(pulledIds.size).toBe(100);
});

it.each([
  ['emptied by recovery', 'TRUNCATE sync_epoch'],
  [
    'restored from a dump',
    'WITH dump AS (DELETE FROM sync_epoch RETURNING *) INSERT INTO sync_epoch SELECT * FROM dump',
  ],
])('restarts from cursor 0 in a new epoch after sync_epoch is %s', async (_description, statement) => {
  const record = createRecord();
  await pushRecords(user, [record]);
  const { cursor, syncEpoch } = await pullRecords(user);
  await server.context.database.systemPool.query(statement);

  const page = await pullRecords(user, { cursor, syncEpoch });

  expect(page.syncEpoch).not.toBe(syncEpoch);
  expect(page.records).toEqual([record]);
});

it("keeps the records out of the phone's HTTP cache", async () => {
  const { inject } = await createTestUser(await createTestServer());

  expect((await inject({ url: '/sync/pull' })).headers['cache-control']).toBe('no-store');
});
