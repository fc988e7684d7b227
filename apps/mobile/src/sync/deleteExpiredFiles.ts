import { z } from 'zod';

import type { Services } from '../services/Services';
import { classifyPhotoKeys } from '../storage/expiredRecords';
import { getPatternPdfPath, type Stores } from '../storage/openStores';
import { isPastRestorePeriod } from '../storage/storedRecord';
import type { ValueKey } from '../storage/ValueStore';

const DELETED_PHOTO_KEYS: ValueKey<string[]> = {
  name: 'deletedPhotoKeys',
  schema: z.array(z.string()),
  defaultValue: [],
};

/** Deletes the photos and PDFs of records that can no longer be restored. */
export async function deleteExpiredFiles(
  { files, clock }: Pick<Services, 'files' | 'clock'>,
  stores: Stores,
  deleteRemotePhoto?: (storageKey: string) => Promise<void>,
): Promise<void> {
  const { envelopeStore, photoStore, syncValueStore } = stores;
  envelopeStore
    .listEnvelopes('pattern')
    .filter((pattern) => isPastRestorePeriod(pattern, clock.getTime()))
    .forEach(({ id }) => files.deleteFile(getPatternPdfPath(stores, id)));

  const { expiredKeys } = classifyPhotoKeys(envelopeStore, clock.getTime());
  const deletedKeys = new Set(syncValueStore.getValue(DELETED_PHOTO_KEYS));
  for (const storageKey of expiredKeys.filter((key) => !deletedKeys.has(key))) {
    await deleteRemotePhoto?.(storageKey);
    photoStore.deletePhoto(storageKey);
  }
  syncValueStore.setValue(DELETED_PHOTO_KEYS, expiredKeys);
}
