import { RECORD_DEFINITIONS } from '@crochet/contracts';
import { z } from 'zod';

import type { Services } from '../services/Services';
import { getPatternPdfPath, type Stores } from '../storage/openStores';
import { findDefinition, getParentId, getPhotoKey, isPastRestorePeriod } from '../storage/storedRecord';
import type { ValueKey } from '../storage/ValueStore';

const DELETED_PHOTO_KEYS: ValueKey<string[]> = {
  name: 'deletedPhotoKeys',
  schema: z.array(z.string()),
  defaultValue: [],
};

/** A photo is expired when each record that refers to it, or that record's project, can no longer be restored. */
export function classifyPhotoKeys(
  { envelopeStore }: Stores,
  time: number,
): { usedKeys: string[]; expiredKeys: string[] } {
  const usedKeys = new Set<string>();
  const expiredKeys = new Set<string>();
  const photoKinds = Object.keys(RECORD_DEFINITIONS).filter((kind) => findDefinition(kind)?.photoField !== undefined);
  for (const envelope of photoKinds.flatMap((kind) => envelopeStore.listEnvelopes(kind))) {
    const storageKey = getPhotoKey(envelope);
    const project = envelopeStore.getEnvelope('project', getParentId(envelope));
    const isExpired = isPastRestorePeriod(envelope, time) || (project && isPastRestorePeriod(project, time));
    if (storageKey !== undefined) {
      (isExpired ? expiredKeys : usedKeys).add(storageKey);
    }
  }
  return { usedKeys: [...usedKeys], expiredKeys: [...expiredKeys].filter((key) => !usedKeys.has(key)) };
}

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

  const { expiredKeys } = classifyPhotoKeys(stores, clock.getTime());
  const deletedKeys = new Set(syncValueStore.getValue(DELETED_PHOTO_KEYS));
  for (const storageKey of expiredKeys.filter((key) => !deletedKeys.has(key))) {
    await deleteRemotePhoto?.(storageKey);
    photoStore.deletePhoto(storageKey);
  }
  syncValueStore.setValue(DELETED_PHOTO_KEYS, expiredKeys);
}
