import { getPhotoKey } from '@crochet/contracts';

import type { FileSystem } from '../services/FileSystem';
import type { Services } from '../services/Services';
import { EnvelopeStore } from './EnvelopeStore';
import { PhotoStore } from './PhotoStore';
import { RecordStore } from './RecordStore';
import type { StorageErrorHandler } from './StorageError';
import { ValueStore } from './ValueStore';

export type StorageServices = Pick<Services, 'storage' | 'secureStorage' | 'files' | 'clock' | 'createId'>;

export interface DeviceContext {
  services: StorageServices;
  onError: StorageErrorHandler;
  deviceId: string;
  deviceValueStore: ValueStore;
}

/** One account's data on this device, or the data of a user without an account. */
export interface Stores {
  /** Names the key-value instance and the directory. */
  instanceId: string;
  deviceId: string;
  recordStore: RecordStore;
  /** The records as sync and backups see them. Features use `recordStore`. */
  envelopeStore: EnvelopeStore;
  photoStore: PhotoStore;
  /** Holds files that stay on this device and are part of a backup. A pattern's PDF is `PATTERN_ID.pdf`. */
  documentDirectory: string;
  /** Unsynced values that belong to the account, such as drafts. */
  accountValueStore: ValueStore;
  /** The sync client's progress. It describes this instance, so it never moves to another. */
  syncValueStore: ValueStore;
  /** Values that outlive a change of account. */
  deviceValueStore: ValueStore;
}

export function openStores(
  { services, onError, deviceId, deviceValueStore }: DeviceContext,
  instanceId: string,
): Stores {
  const { clock, createId, files } = services;
  const storage = services.storage.openStorage(instanceId);
  const envelopeStore = new EnvelopeStore(storage, onError);
  const photoStore = new PhotoStore(files, instanceId);
  envelopeStore.subscribe((envelopes) =>
    envelopes.flatMap((envelope) => getPhotoKey(envelope) ?? []).forEach((key) => photoStore.queueDraftPhoto(key)),
  );
  return {
    instanceId,
    deviceId,
    recordStore: new RecordStore({ envelopeStore, clock, createId, deviceId }),
    envelopeStore,
    photoStore,
    documentDirectory: `${instanceId}/documents`,
    accountValueStore: new ValueStore(storage, onError),
    syncValueStore: new ValueStore(storage, onError, 'sync/'),
    deviceValueStore,
  };
}

/** Retries the writes that have failed. Returns whether everything has reached storage. */
export function flushStores({ deviceValueStore, envelopeStore, accountValueStore, syncValueStore }: Stores): boolean {
  return [deviceValueStore, envelopeStore, accountValueStore, syncValueStore].every(({ writeQueue }) =>
    writeQueue.flushWrites(),
  );
}

export function getPatternPdfPath({ documentDirectory }: Stores, patternId: string): string {
  return `${documentDirectory}/${patternId}.pdf`;
}

/** Takes over the file at `sourcePath`. An existing document stays, since the current import draft can refer to it. */
export function addDocument(files: FileSystem, { documentDirectory }: Stores, name: string, sourcePath: string): void {
  const path = `${documentDirectory}/${name}`;
  if (files.hasFile(path)) {
    files.deleteFile(sourcePath);
  } else {
    files.moveFile(sourcePath, path);
  }
}
