import { MAX_RECORD_BYTES } from '@crochet/contracts';
import { pauseExcessProjects } from '@crochet/mobile/src/features/subscription/projectLimit';
import { createPattern } from '@crochet/mobile/src/features/tracker/testing/builders';
import { createEnvelope, createNote } from '@crochet/mobile/src/storage/testing/builders';
import { PUSH_INTERVAL_MS } from '@crochet/mobile/src/sync/SyncClient';
import { createProject } from '@crochet/mobile/src/testing/builders';
import { describe, expect, it } from 'vitest';

import { createDevices, dropReply, dropRequest, setUpSyncServer, syncDevices } from './TestDevice';

const server = setUpSyncServer();
const PUSH = 'POST /sync/push';
const PULL = 'GET /sync/pull';

async function createDevicesWithNote() {
  const [phone, tablet] = await createDevices(server);
  const noteId = phone.addNote('Original');
  await syncDevices(phone, tablet);
  return { phone, tablet, noteId };
}

describe('conflicts', () => {
  it.each([
    ['earlier', 0],
    ['later', 200],
  ])('keeps both texts when the offline edit of a note is the %s one', async (_order, tabletDelayMs) => {
    const { phone, tablet, noteId } = await createDevicesWithNote();
    phone.services.clock.advanceTime(100);
    phone.editNote(noteId, 'From the phone');
    tablet.services.clock.advanceTime(tabletDelayMs);
    tablet.editNote(noteId, 'From the tablet');

    await syncDevices(phone, tablet, phone);

    expect(phone.listNoteTexts()).toEqual(['From the phone', 'From the tablet']);
  });

  it("keeps an edit that arrives between another device's pull and push", async () => {
    const { phone, tablet, noteId } = await createDevicesWithNote();
    phone.editNote(noteId, 'From the phone');
    await phone.pushChanges();
    tablet.services.clock.advanceTime(100);
    tablet.editNote(noteId, 'From the tablet');

    await tablet.pushChanges();
    await phone.pullChanges();

    expect(phone.listNoteTexts()).toEqual(['From the phone', 'From the tablet']);
  });

  it('keeps the text of a mistake flag that another device resolves later', async () => {
    const [phone, tablet] = await createDevices(server);
    const { id } = phone.recordStore.createRecord('mistakeFlag', createNote('', { note: '', resolved: false }));
    await syncDevices(phone, tablet);
    phone.recordStore.updateRecord('mistakeFlag', id, { note: 'One short' });
    tablet.services.clock.advanceTime(100);
    tablet.recordStore.updateRecord('mistakeFlag', id, { resolved: true });

    await syncDevices(phone, tablet, phone);

    expect(phone.recordStore.listRecords('mistakeFlag').map(({ data }) => data.note)).toEqual(['', 'One short']);
  });

  it('keeps the losing version of a pattern under another title and id', async () => {
    const [phone, tablet] = await createDevices(server);
    const pattern = { ...createPattern('Row 1: ch 11, sc 10 (10)'), title: 'Hat' };
    phone.recordStore.saveRecord('pattern', pattern.id, pattern);
    await syncDevices(phone, tablet);
    phone.recordStore.updateRecord('pattern', pattern.id, { title: 'Red hat' });
    tablet.services.clock.advanceTime(100);
    tablet.recordStore.updateRecord('pattern', pattern.id, { title: 'Blue hat' });

    await syncDevices(phone, tablet, phone);

    const [original, copy] = phone.recordStore.listRecords('pattern');
    expect(original.data.title).toBe('Blue hat');
    expect(copy.data).toMatchObject({ id: copy.id, title: 'Red hat (other version)' });
  });

  it('keeps the text of an offline edit against a later deletion', async () => {
    const { phone, tablet, noteId } = await createDevicesWithNote();
    tablet.editNote(noteId, 'Edited offline');
    phone.services.clock.advanceTime(100);
    phone.recordStore.deleteRecord('rowNote', noteId);

    await syncDevices(phone, tablet, phone);

    expect(phone.listNoteTexts()).toEqual(['Edited offline']);
  });

  it('keeps a rename against the project limit of a stale device', async () => {
    const [phone, tablet] = await createDevices(server);
    const projectIds = [1, 2, 3].map(() => phone.recordStore.createRecord('project', createProject()).id);
    await syncDevices(phone, tablet);
    phone.services.clock.advanceTime(100);
    projectIds.forEach((id) => phone.recordStore.updateRecord('project', id, { name: 'Hat' }));
    tablet.services.clock.advanceTime(200);
    pauseExcessProjects(tablet.stores, 'free');

    await syncDevices(phone, tablet);

    expect(tablet.recordStore.listRecords('project').map(({ data }) => data.name)).toEqual(['Hat', 'Hat', 'Hat']);
  });

  it('restores a deleted project with the note that another device added meanwhile', async () => {
    const [phone, tablet] = await createDevices(server);
    const projectId = phone.recordStore.createRecord('project', createProject()).id;
    await syncDevices(phone, tablet);
    phone.recordStore.deleteRecord('project', projectId);
    tablet.addNote('Added offline', { projectId });
    await syncDevices(phone, tablet, phone);

    phone.recordStore.restoreRecord('project', projectId);
    await syncDevices(phone, tablet);

    expect(tablet.recordStore.listRecords('project')).toHaveLength(1);
    expect(phone.recordStore.listRecords('rowNote', projectId)).toMatchObject([{ data: { text: 'Added offline' } }]);
  });
});

describe('interruptions', () => {
  it('sends an edit that was made during an upload', async () => {
    const { phone, tablet, noteId } = await createDevicesWithNote();
    phone.editNote(noteId, 'Being sent');
    phone.services.network.interceptOnce(PUSH, (sendRequest) =>
      sendRequest().finally(() => phone.editNote(noteId, 'Typed meanwhile')),
    );

    await syncDevices(phone, phone, tablet);

    expect(tablet.listNoteTexts()).toEqual(['Typed meanwhile']);
  });

  it('makes no conflict copy of its own write after a lost reply', async () => {
    const { phone, noteId } = await createDevicesWithNote();
    phone.editNote(noteId, 'First edit');
    phone.services.network.interceptOnce(PUSH, dropReply);
    await expect(phone.pushChanges()).rejects.toMatchObject({ code: 'unreachable' });
    phone.restart();
    phone.editNote(noteId, 'Second edit');

    await syncDevices(phone);

    expect(phone.listNoteTexts()).toEqual(['Second edit']);
  });

  it('pulls again what a full disk could not store', async () => {
    const [phone, tablet] = await createDevices(server);
    phone.addNote('Note');
    tablet.services.storage.isFull = true;
    await syncDevices(phone, tablet);
    tablet.services.storage.isFull = false;

    tablet.restart();
    await tablet.pullChanges();

    expect(tablet.listNoteTexts()).toEqual(['Note']);
  });

  it('pushes everything again after the database is restored from a backup', async () => {
    const [phone, tablet] = await createDevices(server);
    const noteId = phone.addNote('Written after the backup');
    await syncDevices(phone);
    await server.call('runSql', 'DELETE FROM records WHERE id = $1', [noteId]);
    await server.call('runSql', 'DELETE FROM sync_epoch');

    await syncDevices(phone, tablet);

    expect(tablet.listNoteTexts()).toEqual(['Written after the backup']);
  });

  it('makes no conflict copy on a stale device after syncEpoch changes', async () => {
    const { phone, tablet, noteId } = await createDevicesWithNote();
    phone.editNote(noteId, 'Edited');
    await syncDevices(phone);
    await server.call('runSql', 'DELETE FROM sync_epoch');

    await syncDevices(tablet);

    expect(tablet.listNoteTexts()).toEqual(['Edited']);
  });
});

describe('unusual records', () => {
  const deeplyNestedData = JSON.parse('['.repeat(100) + ']'.repeat(100));

  it.each([
    ['that the server rejects', deeplyNestedData],
    ['that exceeds the size of a request', 'x'.repeat(6 * MAX_RECORD_BYTES)],
  ])('keeps a record %s, and sends the others', async (_description, data) => {
    const [phone, tablet] = await createDevices(server);
    const envelope = createEnvelope({ kind: 'sketch', data });
    phone.recordStore.writeContents([envelope]);
    phone.addNote('Valid');

    await syncDevices(phone, tablet);

    expect(tablet.listNoteTexts()).toEqual(['Valid']);
    expect(phone.syncClient.getStatus()).toMatchObject({
      unsentRecordCount: 1,
      rejectedRecords: [{ id: envelope.id }],
    });
  });

  it.each([
    ['an unknown kind', { kind: 'sketch' }],
    ['a later schema version', { schemaVersion: 99 }],
  ])('stores a record of %s unchanged', async (_description, overrides) => {
    const [phone, tablet] = await createDevices(server);
    const envelope = createEnvelope({ data: { strokes: [1, 2] }, ...overrides });
    phone.recordStore.writeContents([envelope]);

    await syncDevices(phone, tablet);
    tablet.restart();

    expect(tablet.listNoteTexts()).toEqual([]);
    expect(tablet.stores.envelopeStore.listAllEnvelopes()).toMatchObject([{ ...overrides, data: { strokes: [1, 2] } }]);
  });

  it('syncs more records than fit in one request', async () => {
    const [phone, tablet] = await createDevices(server);
    phone.recordStore.writeContents(Array.from({ length: 1200 }, () => createEnvelope({ data: createNote('Note') })));

    await syncDevices(phone, tablet);

    expect(tablet.listNoteTexts()).toHaveLength(1200);
  });
});

describe('scheduling', () => {
  async function startWithinPushInterval() {
    const [phone, tablet] = await createDevices(server);
    await phone.startAndWaitForSync();
    await tablet.startAndWaitForSync();
    const noteId = phone.addNote('Tap 0');
    await expect.poll(() => tablet.listNoteTexts()).toEqual(['Tap 0']);
    return { phone, tablet, noteId };
  }

  it('sends the changes of one interval in one request', async () => {
    const { phone, tablet, noteId } = await startWithinPushInterval();

    for (let tapCount = 1; tapCount <= 20; tapCount += 1) {
      phone.editNote(noteId, `Tap ${tapCount}`);
      phone.services.clock.advanceTime(PUSH_INTERVAL_MS / 20);
      await new Promise(setImmediate);
    }

    await expect.poll(() => tablet.listNoteTexts()).toEqual(['Tap 20']);
    expect(phone.countRequests(PUSH)).toBe(2);
  });

  it('pushes at once on going to the background', async () => {
    const { phone, tablet, noteId } = await startWithinPushInterval();
    phone.editNote(noteId, 'Last tap');

    phone.services.appLifecycle.setForeground(false);

    await expect.poll(() => tablet.listNoteTexts()).toEqual(['Last tap']);
  });

  it('pulls before it pushes, and does not poll in the background', async () => {
    const [phone] = await createDevices(server, 1);
    phone.services.appLifecycle.setForeground(false);
    phone.addNote('Note');

    await phone.startAndWaitForSync();

    expect(phone.services.network.sentRequests).toEqual([PULL, PUSH]);
  });

  it('retries after the server was unreachable', async () => {
    const [phone] = await createDevices(server, 1);
    phone.addNote('Note');
    phone.services.network.interceptOnce(PUSH, dropRequest);
    phone.start();
    await expect.poll(() => phone.syncClient.getStatus().connection).toBe('failed');

    phone.services.clock.advanceTime(1000);

    await expect
      .poll(() => phone.syncClient.getStatus())
      .toMatchObject({ connection: 'current', unsentRecordCount: 0 });
  });
});
