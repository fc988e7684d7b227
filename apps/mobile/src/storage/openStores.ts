import { z } from 'zod';

import type { Services } from '../services/Services';
import { RecordStore } from './RecordStore';
import type { StorageErrorHandler } from './StorageError';
import { type ValueKey, ValueStore } from './ValueStore';

const DEVICE_INSTANCE_ID = 'device';
const LOCAL_ACCOUNT_INSTANCE_ID = 'account-local';
const DEVICE_ID: ValueKey<string | null> = { name: 'deviceId', schema: z.uuid(), defaultValue: null };

export interface Stores {
  recordStore: RecordStore;
  /** Unsynced values that belong to the account, such as drafts. */
  accountValueStore: ValueStore;
  /** Values that hold no user data and outlive a change of account. */
  deviceValueStore: ValueStore;
}

export function openStores(
  { storage, clock, createId }: Pick<Services, 'storage' | 'clock' | 'createId'>,
  onError: StorageErrorHandler,
): Stores {
  const deviceValueStore = new ValueStore(storage.openStorage(DEVICE_INSTANCE_ID), onError);
  const deviceId = deviceValueStore.getValue(DEVICE_ID) ?? createId();
  deviceValueStore.setValue(DEVICE_ID, deviceId);

  const accountStorage = storage.openStorage(LOCAL_ACCOUNT_INSTANCE_ID);
  return {
    recordStore: new RecordStore({ storage: accountStorage, clock, createId, deviceId, onError }),
    accountValueStore: new ValueStore(accountStorage, onError),
    deviceValueStore,
  };
}
