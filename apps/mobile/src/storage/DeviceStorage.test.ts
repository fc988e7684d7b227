import { createFakeServices } from '@crochet/fakes/createFakeServices';
import { describe, expect, it } from 'vitest';
import { z } from 'zod';

import { DeviceStorage } from './DeviceStorage';
import { getPatternPdfPath } from './openStores';
import { switchToAlternate } from './switchToAlternate';
import { addProgressPhoto, createNote, createStoredEnvelope, listNoteTexts } from './testing/builders';
import { getAlternatesKey } from './ValueStore';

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

describe('a draft that is typed while signed out', () => {
  function typeWhileSignedOut(services, text) {
    launchStorage(services, null).getStores().accountValueStore.setValue(DRAFT, text);
  }

  /** Returns the current draft, followed by its alternates. */
  function listDrafts(services, accountId = 'ada') {
    const { accountValueStore } = launchStorage(services, accountId).getStores();
    return [accountValueStore.getValue(DRAFT), ...accountValueStore.getValue(getAlternatesKey(DRAFT))];
  }

  function createServicesWithTwoDrafts() {
    const services = createServicesWithData('ada');
    typeWhileSignedOut(services, 'Row 1: dc');
    return services;
  }

  it("keeps the account's draft as an alternate, wherever a crash interrupts the sign-in", () => {
    for (let maxWriteCount = 0, hasCrashed = true; hasCrashed; maxWriteCount += 1) {
      const services = createServicesWithTwoDrafts();
      const signingIn = limitWrites(services, maxWriteCount);

      launchStorage(signingIn, 'ada');

      expect(listDrafts(services)).toEqual(['Row 1: dc', 'Row 1: sc']);
      hasCrashed = signingIn.hasCrashed();
    }
  });

  it('keeps the alternates of an earlier sign-in', () => {
    const services = createServicesWithTwoDrafts();
    launchStorage(services, 'ada');

    typeWhileSignedOut(services, 'Row 1: tr');

    expect(listDrafts(services)).toEqual(['Row 1: tr', 'Row 1: dc', 'Row 1: sc']);
  });

  it("gets no alternate from another account's draft", () => {
    expect(listDrafts(createServicesWithTwoDrafts(), 'bea')).toEqual(['Row 1: dc']);
  });

  it('becomes the alternate after a switch', () => {
    const services = createServicesWithTwoDrafts();

    switchToAlternate(launchStorage(services, 'ada').getStores().accountValueStore, DRAFT);

    expect(listDrafts(services)).toEqual(['Row 1: sc', 'Row 1: dc']);
  });

  it('does not become an alternate once it is empty', () => {
    const services = createServicesWithTwoDrafts();
    const { accountValueStore } = launchStorage(services, 'ada').getStores();
    accountValueStore.setValue(DRAFT, '');

    switchToAlternate(accountValueStore, DRAFT);

    expect(listDrafts(services)).toEqual(['Row 1: sc']);
  });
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

it('retains the writes that failed before a sign-out, once the disk has space', () => {
  const services = createFakeServices();
  const deviceStorage = launchStorage(services, 'ada');
  services.storage.isFull = true;
  deviceStorage.getStores().recordStore.createRecord('rowNote', createNote('Unsaved'));
  deviceStorage.getStores().accountValueStore.setValue(DRAFT, 'Row 1: sc');
  deviceStorage.selectAccount(null);
  deviceStorage.completeChanges();

  services.storage.isFull = false;
  deviceStorage.completeChanges();

  expect(readContent(services, 'ada')).toMatchObject({ notes: ['Unsaved'], draft: 'Row 1: sc' });
});

it('erases retained data with the local data', () => {
  const services = createServicesWithData('ada');

  launchStorage(services, null).eraseAllInstances();

  expect(readContent(services, 'ada')).toEqual(EMPTY_CONTENT);
  expect(services.files.contentsByPath.size).toBe(0);
});
