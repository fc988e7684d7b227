import { getAccountEndpoint } from '@crochet/contracts';
import { REMOTE_CONFIG } from '@crochet/mobile/src/api/remoteConfig';
import { addProgressPhoto, PROJECT_ID } from '@crochet/mobile/src/storage/testing/builders';
import { exportBackup } from '@crochet/mobile/src/sync/backup/exportBackup';
import { readBackup } from '@crochet/mobile/src/sync/backup/readBackup';
import { restoreBackup } from '@crochet/mobile/src/sync/backup/restoreBackup';
import { CLEANUP_DELAY_MS } from '@crochet/mobile/src/sync/SyncClient';
import { createPosition, createProject } from '@crochet/mobile/src/testing/builders';
import { describe, expect, it } from 'vitest';

import { createOnlineServices } from '../support/createDeviceServices';
import { createDevices, dropRequest, setUpSyncServer, syncDevices, TestDevice } from './TestDevice';

const server = setUpSyncServer({ FREE_ACTIVE_PROJECTS: '5' });
const UPLOAD = 'POST /media';
const MS_PER_DAY = 86_400_000;

function getAuthState(device) {
  return device.manager.authSession.getState();
}

function addPhoto({ services, stores }) {
  return addProgressPhoto(services, stores);
}

function listStoredKinds(userId) {
  return server.call('runSql', 'SELECT kind FROM records WHERE owner_id = $1', [userId]);
}

function expectUploadState(device, storageKey, uploadState) {
  return expect.poll(() => device.syncClient.photoSync.getUploadState(storageKey)).toBe(uploadState);
}

describe('sessions', () => {
  it('sends no data without an account', async () => {
    const phone = new TestDevice(createOnlineServices(server));
    phone.addNote('Private');
    addPhoto(phone);
    await phone.manager.ensureSession();

    phone.start();

    await expect
      .poll(() => phone.services.network.sentRequests)
      .toEqual(['POST /auth/anonymous', 'GET /config', 'GET /account']);
  });

  it('creates one anonymous session for concurrent callers', async () => {
    const phone = new TestDevice(createOnlineServices(server));

    await Promise.all([phone.manager.ensureSession(), phone.manager.ensureSession()]);

    expect(phone.countRequests('POST /auth/anonymous')).toBe(1);
    expect(getAuthState(phone)).toMatchObject({ status: 'local', user: { isAnonymous: true } });
  });

  it('moves local records and photos into the account at sign-in', async () => {
    const [tablet] = await createDevices(server, 1);
    const phone = new TestDevice(createOnlineServices(server));
    phone.addNote('From before');
    const { storageKey } = addPhoto(phone);
    [phone, tablet].forEach((device) => device.start());

    phone.manager.signIn(await server.call('createSession', { email: getAuthState(tablet).user.email }));

    await expect.poll(() => tablet.listNoteTexts()).toEqual(['From before']);
    await expectUploadState(phone, storageKey, 'uploaded');
  });

  it('keeps unsent data through an expired session, and sends it after the next sign-in', async () => {
    const [phone] = await createDevices(server, 1);
    const { id, email } = getAuthState(phone).user;
    phone.addNote('Unsent');
    await server.call('runSql', 'DELETE FROM sessions WHERE owner_id = $1', [id]);
    phone.start();
    await expect.poll(() => getAuthState(phone).status).toBe('expired');

    phone.manager.signIn(await server.call('createSession', { email }));

    await expect.poll(() => listStoredKinds(id)).toEqual([{ kind: 'rowNote' }]);
  });

  it('sends acknowledged records that the server has lost, after a sign-out from the expired session', async () => {
    const [phone] = await createDevices(server, 1);
    const { id, email } = getAuthState(phone).user;
    phone.addNote('Acknowledged');
    await syncDevices(phone);
    await server.call('runSql', 'DELETE FROM records WHERE owner_id = $1', [id]);
    phone.manager.authSession.expireSession();

    phone.manager.signOut();
    phone.manager.signIn(await server.call('createSession', { email }));
    await syncDevices(phone);

    expect(await listStoredKinds(id)).toEqual([{ kind: 'rowNote' }]);
  });

  it('gives the data of an account that the server has lost to the new account of its email', async () => {
    const [phone] = await createDevices(server, 1);
    const { id, email } = getAuthState(phone).user;
    await phone.syncClient.photoSync.uploadPhoto(addPhoto(phone).storageKey);
    await syncDevices(phone, phone);
    await server.call('runSql', 'DELETE FROM users WHERE id = $1', [id]);
    phone.manager.authSession.expireSession();

    phone.manager.signIn(await server.call('createSession', { email }));
    await phone.startAndWaitForSync();

    expect(await listStoredKinds(getAuthState(phone).user.id)).toEqual([{ kind: 'progressPhoto' }]);
    await expect.poll(() => phone.countRequests(UPLOAD)).toBe(2);
  });

  it('stores the writes that a full disk rejected on returning to the foreground', async () => {
    const phone = new TestDevice(createOnlineServices(server));
    phone.services.network.setAirplaneMode(true);
    phone.start();
    phone.services.storage.isFull = true;
    phone.addNote('Unsaved');
    phone.manager.signIn(await server.call('createSession'));
    phone.services.appLifecycle.setForeground(false);
    phone.services.storage.isFull = false;

    phone.services.appLifecycle.setForeground(true);
    phone.restart();

    expect(phone.listNoteTexts()).toEqual(['Unsaved']);
    expect(getAuthState(phone).status).toBe('signedIn');
  });

  it('revokes the token at sign-out', async () => {
    const [phone] = await createDevices(server, 1);
    const headers = { authorization: `Bearer ${phone.manager.authSession.getAccessToken()}` };

    phone.manager.signOut();

    await expect.poll(async () => (await fetch(server.url + getAccountEndpoint.url, { headers })).status).toBe(401);
  });

  it("clears a deleted account's other devices", async () => {
    const [phone, tablet] = await createDevices(server);
    tablet.addNote('Note');
    addPhoto(tablet);
    const { instanceId } = tablet.stores;
    await tablet.startAndWaitForSync();

    await phone.manager.deleteAccount();
    await expect.poll(() => getAuthState(tablet)).toEqual({ status: 'local', user: null });
    tablet.manager.cleanUpStorage();

    expect(tablet.services.storage.openStorage(instanceId).getAllKeys()).toEqual([]);
    expect(tablet.services.files.contentsByPath.size).toBe(0);
  });

  it("gives a second account neither the first one's records nor its files", async () => {
    const [phone] = await createDevices(server, 1);
    const { storageKey } = addPhoto(phone);
    await phone.syncClient.photoSync.uploadPhoto(storageKey);
    await syncDevices(phone);
    phone.addNote('Unsent');

    phone.manager.signIn(await server.call('createSession'));
    await syncDevices(phone);

    expect(phone.stores.envelopeStore.listAllEnvelopes()).toEqual([]);
    await expect(phone.syncClient.photoSync.downloadPhoto(storageKey)).rejects.toMatchObject({ code: 'not_found' });
  });

  it('adopts a new entitlement on returning to the foreground', async () => {
    const [phone] = await createDevices(server, 1);
    phone.services.appLifecycle.setForeground(false);
    phone.start();
    await server.call('createSession', { email: getAuthState(phone).user.email, tier: 'pro' });

    phone.services.appLifecycle.setForeground(true);

    await expect.poll(() => getAuthState(phone).user.tier).toBe('pro');
  });

  it('uses the default limits, then those of the server, also after a restart', async () => {
    const phone = new TestDevice(createOnlineServices(server));
    const getProjectLimit = () => phone.stores.deviceValueStore.getValue(REMOTE_CONFIG).freeLimits.activeProjects;
    expect(getProjectLimit()).toBe(2);

    phone.start();
    await expect.poll(getProjectLimit).toBe(5);
    phone.restart();

    expect(getProjectLimit()).toBe(5);
  });
});

describe('a file that is restored before the first pull', () => {
  async function restoreOnNewPhone(newPhone, archive) {
    const { services, stores } = newPhone;
    await restoreBackup(
      services,
      stores,
      await readBackup(services.files, services.files.createTemporaryFile(archive)),
    );
    await syncDevices(newPhone);
  }

  async function exportArchive({ services, syncClient }) {
    return services.files.readFile((await exportBackup(services, syncClient)).path);
  }

  it("keeps the account's later position", async () => {
    const [phone, newPhone] = await createDevices(server);
    const { id } = phone.recordStore.createRecord('projectPosition', createPosition({ projectId: PROJECT_ID }));
    const archive = await exportArchive(phone);
    phone.recordStore.updateRecord('projectPosition', id, { rowNumber: 120 });
    await syncDevices(phone);
    newPhone.services.clock.advanceTime(1000);

    await restoreOnNewPhone(newPhone, archive);

    expect(newPhone.recordStore.getRecord('projectPosition', id).data.rowNumber).toBe(120);
  });

  it('keeps a project that was deleted at the time of the export', async () => {
    const [phone, newPhone] = await createDevices(server);
    const { id } = phone.recordStore.createRecord('project', createProject());
    phone.recordStore.deleteRecord('project', id);
    const archive = await exportArchive(phone);
    phone.recordStore.restoreRecord('project', id);
    await syncDevices(phone);
    newPhone.services.clock.advanceTime(1000);

    await restoreOnNewPhone(newPhone, archive);

    expect(newPhone.recordStore.listRecords('project')).toMatchObject([{ id }]);
  });
});

describe('photos', () => {
  it("downloads another device's photo as a JPEG", async () => {
    const [phone, tablet] = await createDevices(server);
    phone.start();
    const { storageKey } = addPhoto(phone);
    await expectUploadState(phone, storageKey, 'uploaded');

    await tablet.syncClient.photoSync.downloadPhoto(storageKey);

    expect([...tablet.services.files.readBytes(tablet.stores.photoStore.getPath(storageKey), 0, 2)]).toEqual([
      0xff, 0xd8,
    ]);
  });

  it('marks a failed upload, and retries it on reconnect', async () => {
    const [phone] = await createDevices(server, 1);
    phone.services.network.interceptOnce(UPLOAD, dropRequest);
    phone.start();
    const { storageKey } = addPhoto(phone);
    await expectUploadState(phone, storageKey, 'failed');

    phone.services.network.setAirplaneMode(true);
    phone.services.network.setAirplaneMode(false);

    await expectUploadState(phone, storageKey, 'uploaded');
  });

  it('keeps a photo that the server rejects, and uploads the others', async () => {
    const [phone] = await createDevices(server, 1);
    const invalidKey = crypto.randomUUID();
    phone.stores.photoStore.addPhoto(invalidKey, phone.services.files.createTemporaryFile(Uint8Array.of(1, 2, 3)));
    const { storageKey } = addPhoto(phone);

    phone.start();

    await expectUploadState(phone, storageKey, 'uploaded');
    expect(phone.syncClient.photoSync.getUploadState(invalidKey)).toBe('failed');
  });

  it('uploads only the photos that the server has lost after syncEpoch changes', async () => {
    const [phone] = await createDevices(server, 1);
    const [lostKey, keptKey] = [addPhoto(phone).storageKey, addPhoto(phone).storageKey];
    await phone.syncClient.photoSync.uploadPhoto(keptKey);
    phone.stores.photoStore.setState(lostKey, 'uploaded');
    await syncDevices(phone);
    await server.call('runSql', 'DELETE FROM sync_epoch');

    await phone.startAndWaitForSync();

    await expect.poll(() => phone.syncClient.getStatus().unsentPhotoCount).toBe(0);
    expect(phone.countRequests(UPLOAD)).toBe(2);
  });

  it('deletes a photo from the server 30 days after its record', async () => {
    const [phone, tablet] = await createDevices(server);
    const { id, storageKey } = addPhoto(phone);
    await phone.syncClient.photoSync.uploadPhoto(storageKey);
    phone.services.clock.advanceTime(-31 * MS_PER_DAY);
    phone.recordStore.deleteRecord('progressPhoto', id);
    phone.services.clock.advanceTime(31 * MS_PER_DAY);
    phone.services.appLifecycle.setForeground(false);
    await phone.startAndWaitForSync();

    phone.services.clock.advanceTime(CLEANUP_DELAY_MS);

    await expect.poll(() => phone.stores.photoStore.listKeys()).toEqual([]);
    await expect(tablet.syncClient.photoSync.downloadPhoto(storageKey)).rejects.toMatchObject({ code: 'not_found' });
  });
});
