import { z } from 'zod';

import type { Services } from '../services/Services';
import { collectInTimeSlices } from '../services/timeSlices';
import { classifyPhotoKeys, PHOTO_KINDS } from '../storage/expiredRecords';
import { getPatternPdfPath, type Stores } from '../storage/openStores';
import { isPastRestorePeriod } from '../storage/storedRecord';
import { hasValueContaining, type ValueKey } from '../storage/ValueStore';

const DELETED_PHOTO_KEYS: ValueKey<string[]> = {
  name: 'deletedPhotoKeys',
  schema: z.array(z.string()),
  defaultValue: [],
};

interface RemoteStorage {
  /** The server's time, so that a device whose clock is ahead deletes nothing early. */
  time: number | undefined;
  deletePhoto: (storageKey: string) => Promise<void>;
}

/** Deletes the photos and PDFs of records that can no longer be restored, and the photos of discarded drafts. */
export async function deleteExpiredFiles(
  { files, clock, storage }: Pick<Services, 'files' | 'clock' | 'storage'>,
  stores: Stores,
  remote?: RemoteStorage,
): Promise<void> {
  const { envelopeStore, photoStore, syncValueStore } = stores;
  // Fills the store's cache, so that the search below sees one state of the records without blocking a tap.
  await collectInTimeSlices(envelopeStore.iterateEnvelopes(PHOTO_KINDS), clock);
  const time = Math.min(clock.getTime(), remote?.time ?? Infinity);
  envelopeStore
    .listEnvelopes('pattern')
    .filter((pattern) => isPastRestorePeriod(pattern, time))
    .forEach(({ id }) => files.deleteFile(getPatternPdfPath(stores, id)));

  const { usedKeys, expiredKeys } = classifyPhotoKeys(envelopeStore, time);
  for (const storageKey of photoStore.listKeys(['draft'])) {
    if (usedKeys.includes(storageKey)) {
      // The app was terminated between the record's write and the move of its photo.
      photoStore.queueDraftPhoto(storageKey);
    } else if (!hasValueContaining(storage.openStorage(stores.instanceId), storageKey)) {
      photoStore.deletePhoto(storageKey);
    }
  }

  const deletedKeys = new Set(syncValueStore.getValue(DELETED_PHOTO_KEYS));
  for (const storageKey of expiredKeys.filter((key) => !deletedKeys.has(key))) {
    await remote?.deletePhoto(storageKey);
    photoStore.deletePhoto(storageKey);
  }
  syncValueStore.setValue(DELETED_PHOTO_KEYS, expiredKeys);
}
