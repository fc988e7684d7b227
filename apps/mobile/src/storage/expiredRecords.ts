import { findDefinition, getParentId, getPhotoKey, RECORD_DEFINITIONS, type RecordEnvelope } from '@crochet/contracts';

import type { EnvelopeStore } from './EnvelopeStore';
import { isPastRestorePeriod } from './storedRecord';

export const PHOTO_KINDS = Object.keys(RECORD_DEFINITIONS).filter(
  (kind) => findDefinition(kind)?.photoField !== undefined,
);

/** A record is expired once it, or its project, can no longer be restored. */
export function isExpired(envelopeStore: EnvelopeStore, envelope: RecordEnvelope, time: number): boolean {
  const project = envelopeStore.getEnvelope('project', getParentId(envelope));
  return isPastRestorePeriod(envelope, time) || (project !== undefined && isPastRestorePeriod(project, time));
}

/** A photo is expired once every record that refers to it is. */
export function classifyPhotoKeys(
  envelopeStore: EnvelopeStore,
  time: number,
): { usedKeys: string[]; expiredKeys: string[] } {
  const usedKeys = new Set<string>();
  const expiredKeys = new Set<string>();
  for (const envelope of PHOTO_KINDS.flatMap((kind) => envelopeStore.listEnvelopes(kind))) {
    const storageKey = getPhotoKey(envelope);
    if (storageKey !== undefined) {
      (isExpired(envelopeStore, envelope, time) ? expiredKeys : usedKeys).add(storageKey);
    }
  }
  return { usedKeys: [...usedKeys], expiredKeys: [...expiredKeys].filter((key) => !usedKeys.has(key)) };
}
