import { getParentId, type RecordEnvelope, type RecordKind, type TypedRecord } from '@crochet/contracts';

import { TEMPORARY_DIRECTORY } from '../../services/FileSystem';
import type { Services } from '../../services/Services';
import { yieldToEventLoop } from '../../services/timeSlices';
import { createConflictCopy, isLaterVersion } from '../../storage/conflictCopies';
import { addDocument, type Stores } from '../../storage/openStores';
import type { RecordContent } from '../../storage/RecordStore';
import { StorageError } from '../../storage/StorageError';
import { hasSameData, type StoredEnvelope } from '../../storage/storedRecord';
import type { Backup } from './readBackup';
import { appendRange, type FileRange } from './tarArchive';

/** A user cannot delete a record of these kinds, so restoring one never has to win against a deletion. */
const UNDELETABLE_KINDS = new Set<string>([
  'projectPattern',
  'projectPosition',
  'settings',
  'workSession',
] satisfies RecordKind[]);
const PROGRESS_KINDS = new Set<string>(['counter', 'projectPattern', 'projectPosition'] satisfies RecordKind[]);

/** Returns the projects whose position, pattern or counters `backup` would replace with an earlier version. */
export function listRevertedProjects({ envelopeStore, recordStore }: Stores, backup: Backup): TypedRecord<'project'>[] {
  const replacingRecords = backup.records.filter((record) => {
    const existing = PROGRESS_KINDS.has(record.kind) && envelopeStore.getEnvelope(record.kind, record.id);
    return existing && isLaterVersion(existing, record) && isReplacedBy(existing, record);
  });
  return [...new Set(replacingRecords.map(getParentId))].flatMap((id) => recordStore.getRecord('project', id) ?? []);
}

/** Adds the content of `backup` to the account and deletes nothing. Running it again changes nothing. */
export async function restoreBackup(
  { files, createId }: Pick<Services, 'files' | 'createId'>,
  stores: Stores,
  backup: Backup,
): Promise<void> {
  function extractFile(range: FileRange): string {
    const path = `${TEMPORARY_DIRECTORY}/${createId()}`;
    appendRange(files, range, path);
    return path;
  }

  // The files come first, so that an interruption leaves no record without its file.
  for (const [storageKey, range] of backup.photosByKey) {
    stores.photoStore.addPhoto(storageKey, extractFile(range), 'unverified');
    await yieldToEventLoop();
  }
  for (const [name, range] of backup.documentsByName) {
    addDocument(files, stores, name, extractFile(range));
    await yieldToEventLoop();
  }
  restoreRecords(stores, backup.records);
  if (stores.envelopeStore.hasUnsavedWrites()) {
    throw new StorageError('write_failed', stores.instanceId);
  }
}

/**
 * A restored record gets a new `updatedAt`, so that it also wins on the other devices. A tombstone or an undeletable
 * record that this device lacks keeps its version, so that it cannot replace later work that has yet to be pulled.
 */
function restoreRecords({ envelopeStore, recordStore }: Stores, records: readonly RecordEnvelope[]): void {
  const originalVersions: StoredEnvelope[] = [];
  const changedRecords: RecordContent[] = [];
  const conflictCopies: RecordContent[] = [];
  for (const record of records) {
    const existing = envelopeStore.getEnvelope(record.kind, record.id);
    if (!existing && (record.deletedAt !== null || UNDELETABLE_KINDS.has(record.kind))) {
      originalVersions.push({ ...record, localRevision: 1, acknowledgedRevision: 0, serverVersion: null });
    } else if (!existing || isReplacedBy(existing, record)) {
      const conflictCopy = existing && createConflictCopy(existing, record);
      changedRecords.push(record);
      conflictCopies.push(...(conflictCopy ? [conflictCopy] : []));
    }
  }
  envelopeStore.writeEnvelopes(originalVersions);
  recordStore.addMissingContents(conflictCopies);
  recordStore.writeContents(changedRecords);
}

function isReplacedBy(existing: RecordEnvelope, restored: RecordEnvelope): boolean {
  return restored.deletedAt === null && (existing.deletedAt !== null || !hasSameData(existing, restored));
}
