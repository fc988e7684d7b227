import { createFakeServices } from '@crochet/fakes/createFakeServices';
import { expect, it } from 'vitest';
import { z } from 'zod';

import { DeviceStorage } from './DeviceStorage';
import { getPatternPdfPath } from './openStores';
import { addProgressPhoto, createNote, createStoredEnvelope, listNoteTexts } from './testing/builders';

const DRAFT = { name: 'draft', schema: z.string(), defaultValue: '' };
const EMPTY_CONTENT = { notes: [], draft: '', photoCount: 0, documents: [] };
const DEVICE_ONLY_CONTENT = { notes: ['Unsent'], draft: 'Row 1: sc', photoCount: 1, documents: ['hat.pdf'] };

function launchStorage(services, accountId) {
  const deviceStorage = new DeviceStorage(services, () => undefined);
  deviceStorage.selectAccount(accountId);
  deviceStorage.completeChanges();
  return deviceStorage;
}

function createServicesWithData(accountId) {
  const services = createFakeServices();
  const stores = launchStorage(services, accountId).getStores();
  stores.recordStore.createRecord('rowNote', createNote('Unsent'));
  stores.accountValueStore.setValue(DRAFT, 'Row 1: sc');
  services.files.appendBytes(getPatternPdfPath(stores, 'hat'), Uint8Array.of(1));
  addProgressPhoto(services, stores);
  return services;
}

function readContent(services, accountId) {
  const stores = launchStorage(services, accountId).getStores();
  return {
    notes: listNoteTexts(stores),
    draft: stores.accountValueStore.getValue(DRAFT),
    photoCount: stores.photoStore.listKeys().length,
    documents: services.files.listFiles(stores.documentDirectory),
  };
}

/** Simulates a crash: every write after the first `maxWriteCount` has no effect. */
function limitWrites(services, maxWriteCount) {
  let writeCount = 0;
  const limitMethods = (target, names) => ({
    ...target,
    ...Object.fromEntries(
      names.map((name) => [name, (...parameters) => ++writeCount <= maxWriteCount && target[name](...parameters)]),
    ),
  });
  return {
    ...services,
    files: limitMethods(services.files, ['moveFile', 'deleteFile', 'deleteDirectory']),
    storage: { openStorage: (id) => limitMethods(services.storage.openStorage(id), ['set', 'remove', 'clearAll']) },
    hasCrashed: () => writeCount > maxWriteCount,
  };
}

it('gives local records, drafts and files to the account that signs in', () => {
  expect(readContent(createServicesWithData(null), 'ada')).toEqual(DEVICE_ONLY_CONTENT);
});

it('keeps the same stores through a sign-in', () => {
  const deviceStorage = launchStorage(createFakeServices(), null);
  const stores = deviceStorage.getStores();

  deviceStorage.selectAccount('ada');

  expect(deviceStorage.getStores()).toBe(stores);
});

it.each([null, 'bea'])("shows nothing of an account's data when accountId is %s", (accountId) => {
  expect(readContent(createServicesWithData('ada'), accountId)).toEqual(EMPTY_CONTENT);
});

it('restores a retained draft when the local draft was emptied', () => {
  const services = createServicesWithData('ada');

  launchStorage(services, null).getStores().accountValueStore.setValue(DRAFT, '');

  expect(readContent(services, 'ada').draft).toBe('Row 1: sc');
});

it('erases at the next launch what was written to a closed instance', () => {
  const services = createFakeServices();
  const deviceStorage = launchStorage(services, 'ada');
  const { instanceId, recordStore } = deviceStorage.getStores();
  deviceStorage.selectAccount(null);
  deviceStorage.completeChanges();
  recordStore.createRecord('rowNote', createNote('Late'));

  launchStorage(services, null);

  expect(services.storage.openStorage(instanceId).getAllKeys()).toEqual([]);
});

it('retains only what the server lacks after a sign-out', () => {
  const services = createServicesWithData('ada');
  const stores = launchStorage(services, 'ada').getStores();
  stores.envelopeStore.writeEnvelopes([createStoredEnvelope({ data: createNote('Acknowledged') })]);
  stores.photoStore.setState(addProgressPhoto(services, stores).storageKey, 'uploaded');

  launchStorage(services, null);

  expect(readContent(services, 'ada')).toEqual(DEVICE_ONLY_CONTENT);
});

it('merges retained and local data, wherever a crash interrupts the sign-out or the sign-in', () => {
  for (let maxWriteCount = 0, hasCrashed = true; hasCrashed; maxWriteCount += 1) {
    const services = createServicesWithData('ada');
    const [signingOut, signingIn] = [limitWrites(services, maxWriteCount), limitWrites(services, maxWriteCount)];

    launchStorage(signingOut, null);
    launchStorage(services, null).getStores().recordStore.createRecord('rowNote', createNote('Local'));
    launchStorage(signingIn, 'ada');

    expect(readContent(services, 'ada')).toEqual({ ...DEVICE_ONLY_CONTENT, notes: ['Local', 'Unsent'] });
    hasCrashed = signingOut.hasCrashed() || signingIn.hasCrashed();
  }
});

it('erases nothing while the disk is too full to retain it', () => {
  const services = createServicesWithData('ada');
  const deviceStorage = launchStorage(services, 'ada');
  deviceStorage.selectAccount(null);

  services.storage.isFull = true;
  deviceStorage.completeChanges();
  services.storage.isFull = false;

  expect(readContent(services, 'ada')).toEqual(DEVICE_ONLY_CONTENT);
});

it('erases retained data with the local data', () => {
  const services = createServicesWithData('ada');

  launchStorage(services, null).eraseAllInstances();

  expect(readContent(services, 'ada')).toEqual(EMPTY_CONTENT);
  expect(services.files.contentsByPath.size).toBe(0);
});
