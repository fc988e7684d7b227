import { sql } from 'kysely';
import { beforeEach, describe, expect, it } from 'vitest';

import { createRecord, pushRecords } from '../modules/sync/testing/syncRequests';
import { createTestServer } from '../testing/createTestServer';
import { createTestUser } from '../testing/createTestUser';

/** A table is owned if it has an owner_id column or if the request role has access to it. */
const selectUnprotectedTables = sql`
  SELECT relname FROM pg_class
  WHERE relnamespace = 'public'::regnamespace AND relkind IN ('r', 'p')
    AND (EXISTS (SELECT FROM pg_attribute WHERE attrelid = pg_class.oid AND attname = 'owner_id')
      OR has_table_privilege('crochet_user', oid, 'SELECT, INSERT, UPDATE, DELETE'))
    AND NOT (relrowsecurity AND EXISTS (SELECT FROM pg_policy WHERE polrelid = pg_class.oid))`;

/** Also finds a table that has no foreign key, whose rows would outlive the account. */
const selectTablesWithoutCascade = sql`
  SELECT relname FROM pg_class JOIN pg_attribute ON attrelid = pg_class.oid AND attname = 'owner_id'
  WHERE relkind IN ('r', 'p') AND NOT EXISTS (
    SELECT FROM pg_constraint WHERE conrelid = pg_class.oid AND conkey = ARRAY[attnum] AND confdeltype IN ('c', 'n'))`;

const selectTablesWithoutOwnerIndex = sql`
  SELECT relname FROM pg_class JOIN pg_attribute ON attrelid = pg_class.oid AND attname = 'owner_id'
  WHERE relkind IN ('r', 'p') AND NOT EXISTS (
    SELECT FROM pg_index WHERE indrelid = pg_class.oid AND indkey[0] = attnum AND indpred IS NULL)`;

let server;
let database;

beforeEach(async () => {
  server = await createTestServer();
  database = server.context.database;
});

it('has a policy on every owned table', async () => {
  expect((await selectUnprotectedTables.execute(database.system)).rows).toEqual([]);
});

it('has ON DELETE CASCADE or SET NULL on every owner_id', async () => {
  expect((await selectTablesWithoutCascade.execute(database.system)).rows).toEqual([]);
});

it('has an index that starts with owner_id on every owned table', async () => {
  expect((await selectTablesWithoutOwnerIndex.execute(database.system)).rows).toEqual([]);
});

describe("with another user's record", () => {
  let owner;
  let user;

  beforeEach(async () => {
    [owner, user] = [await createTestUser(server), await createTestUser(server)];
    await pushRecords(owner, [createRecord()]);
    await pushRecords(user, [createRecord()]);
  });

  function runAsUser(query) {
    return database.runAsUser(user.id, (transaction) => query.execute(transaction));
  }

  it('limits a SELECT without a WHERE clause', async () => {
    expect((await runAsUser(sql`SELECT owner_id FROM records`)).rows).toEqual([{ owner_id: user.id }]);
  });

  it('limits an UPDATE without a WHERE clause', async () => {
    expect((await runAsUser(sql`UPDATE records SET data = '{}'`)).numAffectedRows).toBe(1n);
  });

  it('rejects assigning a row to another owner', async () => {
    await expect(runAsUser(sql`UPDATE records SET owner_id = ${owner.id}`)).rejects.toThrow('row-level security');
  });

  it('rejects a change of tier', async () => {
    await expect(runAsUser(sql`UPDATE users SET tier = 'pro'`)).rejects.toThrow('permission denied');
  });

  it('exposes no row to a query that sets no user', async () => {
    expect((await database.requestPool.query('SELECT FROM records')).rowCount).toBe(0);
  });
});
