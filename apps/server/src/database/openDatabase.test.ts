import { createTemporaryDatabase } from '@crochet/dev-server/databases';
import { sql } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';

import { testEnvironment } from '../testing/testEnvironment';
import { openDatabase } from './openDatabase';

const USER_ID = '11111111-1111-4111-8111-111111111111';
const selectIdentity = sql`SELECT current_user AS role, get_current_user_id() AS user_id`;

async function openTestDatabase(databaseUrl) {
  const database = await openDatabase({ databaseUrl, databasePoolSize: 2 }, { warn: () => {} });
  onTestFinished(() => database.close());
  return database;
}

it('runs user queries under the restricted role and the given user id', async () => {
  const database = await openTestDatabase(testEnvironment.DATABASE_URL);

  const { rows } = await database.runAsUser(USER_ID, (transaction) => selectIdentity.execute(transaction));

  expect(rows).toEqual([{ role: 'crochet_user', user_id: USER_ID }]);
});

it('keeps the restricted role when DATABASE_URL has start-up options', async () => {
  const url = new URL(testEnvironment.DATABASE_URL);
  url.searchParams.set('options', '-c statement_timeout=60000');
  const database = await openTestDatabase(url.href);

  const { rows } = await database.runAsUser(USER_ID, (transaction) => selectIdentity.execute(transaction));

  expect(rows[0].role).toBe('crochet_user');
});

it('migrates an empty database when several instances start concurrently', async () => {
  const emptyDatabase = await createTemporaryDatabase();
  onTestFinished(emptyDatabase.drop);

  const results = await Promise.allSettled([1, 2, 3].map(() => openTestDatabase(emptyDatabase.url)));

  expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'fulfilled', 'fulfilled']);
});

it('names DATABASE_URL and the cause when it cannot connect', async () => {
  const url = new URL(testEnvironment.DATABASE_URL);
  url.pathname = 'crochet_missing';

  await expect(openTestDatabase(url.href)).rejects.toThrow(
    'Cannot connect to DATABASE_URL: database "crochet_missing" does not exist',
  );
});

it('names the restricted role when that cannot reach the tables', async () => {
  const emptyDatabase = await createTemporaryDatabase();
  onTestFinished(emptyDatabase.drop);
  await sql`REVOKE USAGE ON SCHEMA public FROM PUBLIC`.execute((await openTestDatabase(emptyDatabase.url)).system);

  await expect(openTestDatabase(emptyDatabase.url)).rejects.toThrow('as the role crochet_user');
});
