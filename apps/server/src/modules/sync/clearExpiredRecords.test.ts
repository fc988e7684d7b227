import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, it } from 'vitest';

import { createTestServer } from '../../testing/createTestServer';
import { createTestUser } from '../../testing/createTestUser';
import { addDays } from '../../time';
import { syncModule } from './syncModule';
import { createRecord, pullRecords, pushRecords } from './testing/syncRequests';

const DELETION = { updatedAt: '2020-01-01T13:00:00.000Z', deletedAt: '2020-01-01T13:00:00.000Z' };

let now;
let server;
let user;

beforeEach(async () => {
  now = new Date('2020-01-02T00:00:00.000Z');
  server = await createTestServer({ clock: { now: () => now }, environment: { RECORD_QUOTA_MB: '1' } });
  user = await createTestUser(server);
});

function cleanUpAfterDays(dayCount) {
  now = addDays(now, dayCount);
  return syncModule.deleteExpiredRows(server.context);
}

async function listStoredData(owner = user) {
  return (await pullRecords(owner)).records.map(({ data }) => data);
}

function createNote(projectId) {
  return createRecord({ data: { projectId, text: 'Change to blue' } });
}

it.each([
  [30, { text: 'Change to blue' }],
  [32, {}],
])("keeps a tombstone's text only while it can be restored (day %i)", async (dayCount, expectedData) => {
  const tombstone = createRecord(DELETION);
  await pushRecords(user, [tombstone]);

  await cleanUpAfterDays(dayCount);

  expect((await pullRecords(user)).records).toEqual([{ ...tombstone, data: expectedData }]);
});

it("counts the days from the push, whatever the device's clock said", async () => {
  await pushRecords(user, [createRecord({ deletedAt: '2001-01-01T00:00:00.000Z' })]);

  await cleanUpAfterDays(1);

  expect(await listStoredData()).toEqual([{ text: 'Change to blue' }]);
});

it('deletes every child of an expired project, and tells a device that is up to date', async () => {
  const project = createRecord({ kind: 'project', ...DELETION });
  await pushRecords(user, [project, ...Array.from({ length: 120 }, () => createNote(project.id))]);
  const { cursor } = await pullRecords(user);

  await cleanUpAfterDays(32);

  const { records } = await pullRecords(user, { cursor });
  expect(records.map(({ deletedAt, data }) => ({ deletedAt, data }))).toEqual(
    Array(120).fill({ deletedAt: '2020-01-03T00:00:00.000Z', data: { projectId: project.id } }),
  );
});

it('keeps the children of a restored project', async () => {
  const project = createRecord({ kind: 'project', ...DELETION, data: { name: 'Scarf' } });
  const note = createNote(project.id);
  await pushRecords(user, [project, note, { ...project, updatedAt: '2020-01-01T14:00:00.000Z', deletedAt: null }]);

  await cleanUpAfterDays(32);

  expect(await listStoredData()).toEqual([note.data, { name: 'Scarf' }]);
});

it("keeps another user's children of a project with the same id", async () => {
  const otherUser = await createTestUser(server);
  const project = createRecord({ kind: 'project', ...DELETION });
  const note = createNote(project.id);
  await pushRecords(user, [project]);
  await pushRecords(otherUser, [note]);

  await cleanUpAfterDays(32);

  expect(await listStoredData(otherUser)).toEqual([note.data]);
});

it('keeps the key of a photo, so that a device can delete the file', async () => {
  const [projectId, imageKey] = [randomUUID(), randomUUID()];
  const data = { projectId, pattern: { title: 'Hat', imageKey } };
  await pushRecords(user, [createRecord({ kind: 'projectPattern', ...DELETION, data })]);

  await cleanUpAfterDays(32);

  expect(await listStoredData()).toEqual([{ projectId, pattern: { imageKey } }]);
});

it('does not bring back a cleared record when an old device replays it', async () => {
  const project = createRecord({ kind: 'project', ...DELETION });
  const records = [project, createNote(project.id)];
  await pushRecords(user, records);
  await cleanUpAfterDays(32);

  await pushRecords(user, records);

  expect(await listStoredData()).toEqual([{}, { projectId: project.id }]);
});

describe('quota', () => {
  const createLargeRecord = (overrides) => createRecord({ data: { text: 'a'.repeat(600_000) }, ...overrides });

  it('rejects only the record that does not fit', async () => {
    await pushRecords(user, [createLargeRecord()]);
    const record = createLargeRecord();

    expect(await pushRecords(user, [record, createRecord()])).toMatchObject([
      { status: 'rejected', id: record.id, code: 'record_quota_exceeded' },
      { status: 'stored' },
    ]);
  });

  it('counts the earlier records of the same push', async () => {
    const results = await pushRecords(user, [createLargeRecord(), createLargeRecord()]);

    expect(results.map(({ status }) => status)).toEqual(['stored', 'rejected']);
  });

  it('accepts a deletion from a user who is over the quota', async () => {
    const record = createLargeRecord();
    await pushRecords(user, [record]);
    server.context.settings.recordQuotaBytes = 0;

    expect(await pushRecords(user, [{ ...record, ...DELETION }])).toMatchObject([{ status: 'stored' }]);
  });

  it('is freed by clearing', async () => {
    await pushRecords(user, [createLargeRecord(DELETION)]);
    await cleanUpAfterDays(32);

    expect(await pushRecords(user, [createLargeRecord()])).toMatchObject([{ status: 'stored' }]);
  });
});
