import { createProject } from '@crochet/mobile/src/testing/builders';
import { expect, it } from 'vitest';

import { createDevices, setUpSyncServer, syncDevices } from './TestDevice';

const server = setUpSyncServer();

/** The tablet has the project and has not seen its deletion. The new phone has never synced. */
async function deleteProjectOnPhone() {
  const [phone, tablet, newPhone] = await createDevices(server, 3);
  const projectId = phone.recordStore.createRecord('project', createProject()).id;
  phone.addNote('Change to blue', { projectId });
  await syncDevices(phone, tablet);
  phone.recordStore.deleteRecord('project', projectId);
  await syncDevices(phone);
  return { phone, tablet, newPhone, projectId };
}

async function expireOnServer(projectId) {
  await server.call('runSql', "UPDATE records SET received_at = now() - interval '32 days' WHERE id = $1", [projectId]);
  await server.call('runSql', "SELECT graphile_worker.add_job('deleteExpiredRows')");
  await expect
    .poll(() => server.call('runSql', 'SELECT is_cleared FROM records WHERE parent_id = $1', [projectId]))
    .toEqual([{ is_cleared: true }]);
}

it('deletes an expired project on a device that was offline, without an error or a queued write', async () => {
  const { tablet, projectId } = await deleteProjectOnPhone();
  await expireOnServer(projectId);

  await tablet.pullChanges();

  expect(tablet.recordStore.listRecords('project')).toEqual([]);
  expect(tablet.listNoteTexts()).toEqual([]);
  expect(tablet.stores.envelopeStore.countUnsent()).toBe(0);
  expect(tablet.storageErrorCodes).toEqual([]);
});

it('keeps the notes of a project that was restored offline before the server cleared it', async () => {
  const { phone, newPhone, projectId } = await deleteProjectOnPhone();
  phone.services.clock.advanceTime(100);
  phone.recordStore.restoreRecord('project', projectId);
  await expireOnServer(projectId);

  await syncDevices(phone, newPhone);

  expect(newPhone.recordStore.listRecords('project')).toMatchObject([{ id: projectId }]);
  expect(newPhone.listNoteTexts()).toEqual(['Change to blue']);
});
