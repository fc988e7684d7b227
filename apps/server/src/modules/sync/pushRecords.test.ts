import { beforeEach, describe, expect, it } from 'vitest';

import { createTestServer } from '../../testing/createTestServer';
import { createTestUser } from '../../testing/createTestUser';
import { createRecord, pullRecords, pushRecords } from './testing/syncRequests';

let now;
let server;
let user;

beforeEach(async () => {
  now = new Date('2020-01-02T00:00:00.000Z');
  server = await createTestServer({ clock: { now: () => now } });
  user = await createTestUser(server);
});

it('stores a new record', async () => {
  const record = createRecord();

  expect(await pushRecords(user, [record])).toEqual([{ status: 'stored', id: record.id, record }]);
});

it.each([
  ['a later edit', { updatedAt: '2020-01-01T12:00:00.001Z', data: { text: 'Later' } }],
  ['a simultaneous edit with a greater deviceId', { deviceId: 'tablet', data: { text: 'Tablet' } }],
  ['a later deletion', { updatedAt: '2020-01-01T13:00:00.000Z', deletedAt: '2020-01-01T13:00:00.000Z' }],
])('stores %s', async (_description, changes) => {
  const record = createRecord();
  await pushRecords(user, [record]);

  await pushRecords(user, [{ ...record, ...changes }]);

  expect((await pullRecords(user)).records).toEqual([{ ...record, ...changes }]);
});

it.each([
  ['a replay', {}],
  ['an earlier edit', { updatedAt: '2020-01-01T11:59:59.999Z', data: { text: 'Earlier' } }],
  ['a simultaneous edit with a lesser deviceId by code point', { deviceId: 'Tablet' }],
])('responds to %s with the stored version', async (_description, changes) => {
  const record = createRecord();
  await pushRecords(user, [record]);

  const results = await pushRecords(user, [{ ...record, ...changes }]);

  expect(results).toEqual([{ status: 'unchanged', id: record.id, record }]);
});

it("does not change another user's record with the same id", async () => {
  const record = createRecord();
  await pushRecords(user, [record]);

  await pushRecords(await createTestUser(server), [{ ...record, updatedAt: '2020-01-01T13:00:00.000Z' }]);

  expect((await pullRecords(user)).records).toEqual([record]);
});

it('keeps the later of two versions in one request', async () => {
  const record = createRecord();

  await pushRecords(user, [record, { ...record, updatedAt: '2020-01-01T11:00:00.000Z' }]);

  expect((await pullRecords(user)).records).toEqual([record]);
});

it.each(['a\u0000b', 'half an emoji \ud83e', '🧶 \\u0000 "quoted"'])('returns the text %j unchanged', async (text) => {
  await pushRecords(user, [createRecord({ data: { text } })]);

  expect((await pullRecords(user)).records[0].data).toEqual({ text });
});

describe('with a timestamp in the future', () => {
  const updatedAt = '2020-01-03T00:00:00.000Z';

  it("clamps it to the server's time", async () => {
    const [result] = await pushRecords(user, [createRecord({ updatedAt })]);

    expect(result.record.updatedAt).toBe('2020-01-02T00:00:00.000Z');
  });

  it('orders two clamped edits within one millisecond', async () => {
    const record = createRecord({ updatedAt });
    await pushRecords(user, [record]);

    const [result] = await pushRecords(user, [{ ...record, data: { text: 'Second' } }]);

    expect(result.record).toMatchObject({ updatedAt: '2020-01-02T00:00:00.001Z', data: { text: 'Second' } });
  });

  it.each(['2020-01-02T02:00:00Z', '2020-01-04T00:00:00Z'])(
    "keeps another device's edit after a replay at %s",
    async (replayTime) => {
      const record = createRecord({ updatedAt });
      const tabletEdit = { ...record, deviceId: 'tablet', updatedAt: '2020-01-02T00:00:01.000Z', data: {} };
      await pushRecords(user, [record, tabletEdit]);
      now = new Date(replayTime);

      const [result] = await pushRecords(user, [record]);

      expect(result).toEqual({ status: 'unchanged', id: record.id, record: tabletEdit });
    },
  );
});

it.each([
  ['an id that is no UUID', { id: 'note-1' }, 'invalid_record'],
  ['year 0', { updatedAt: '0000-01-01T00:00:00Z' }, 'invalid_record'],
  ['U+0000 in deviceId', { deviceId: '\u0000' }, 'invalid_record'],
  ['no data', { data: undefined }, 'invalid_record'],
  ['deeply nested data', { data: JSON.parse('['.repeat(100) + ']'.repeat(100)) }, 'invalid_record'],
  ['more than 1 MB of data', { data: 'é'.repeat(600_000) }, 'record_too_large'],
])('rejects a record with %s and stores the others', async (_description, overrides, code) => {
  const [invalidRecord, validRecord] = [createRecord(overrides), createRecord()];

  const results = await pushRecords(user, [invalidRecord, validRecord]);

  expect(results).toMatchObject([
    { id: validRecord.id, status: 'stored' },
    { id: invalidRecord.id, status: 'rejected', code },
  ]);
});

it.each([
  { recordCount: 501, dataLength: 1, code: 'invalid_request' },
  { recordCount: 6, dataLength: 1_000_000, code: 'payload_too_large' },
])('rejects a request of $recordCount records of $dataLength bytes', async ({ recordCount, dataLength, code }) => {
  const records = Array.from({ length: recordCount }, () => createRecord({ data: 'x'.repeat(dataLength) }));

  const response = await user.inject({ method: 'POST', url: '/sync/push', payload: { records } });

  expect(response.json().code).toBe(code);
});

it('bounds the response when small writes lose to a large record', async () => {
  const largeRecord = createRecord({ data: 'x'.repeat(1_000_000) });
  await pushRecords(user, [largeRecord]);

  const results = await pushRecords(user, Array(500).fill({ ...largeRecord, data: '' }));

  expect(results).toHaveLength(6);
});

describe('with serverVersion', () => {
  const stored = createRecord();
  const storedVersion = { updatedAt: stored.updatedAt, deviceId: stored.deviceId };
  const edit = { ...stored, updatedAt: '2020-01-01T13:00:00.000Z', deviceId: 'tablet', data: { text: 'Edited' } };

  beforeEach(async () => {
    await pushRecords(user, [stored]);
  });

  it('overwrites the version that the client has seen', async () => {
    const [result] = await pushRecords(user, [{ ...edit, serverVersion: storedVersion }]);

    expect(result.record).toEqual(edit);
  });

  it('stores a new record', async () => {
    const [result] = await pushRecords(user, [{ ...createRecord(), serverVersion: null }]);

    expect(result.status).toBe('stored');
  });

  it.each([
    null,
    { ...storedVersion, updatedAt: '2020-01-01T11:00:00.000Z' },
    { ...storedVersion, deviceId: 'Tablet' },
  ])('keeps a version later than %j', async (serverVersion) => {
    const [result] = await pushRecords(user, [{ ...edit, serverVersion }]);

    expect(result).toEqual({ status: 'unchanged', id: stored.id, record: stored });
  });

  it('does not treat the retry of a skipped future write as a replay', async () => {
    const futureEdit = { ...edit, updatedAt: '2020-02-01T00:00:00.000Z' };
    await pushRecords(user, [{ ...futureEdit, serverVersion: null }]);

    const [result] = await pushRecords(user, [{ ...futureEdit, serverVersion: storedVersion }]);

    expect(result.status).toBe('stored');
  });
});
