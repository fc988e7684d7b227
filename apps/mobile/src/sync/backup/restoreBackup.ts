import type { RecordEnvelope } from '@crochet/contracts';

import { TEMPORARY_DIRECTORY } from '../../services/FileSystem';
import type { Services } from '../../services/Services';
import { createConflictCopy } from '../../storage/conflictCopies';
import { addDocument, type Stores } from '../../storage/openStores';
import type { RecordContent } from '../../storage/RecordStore';
import { StorageError } from '../../storage/StorageError';
import { hasSameData } from '../../storage/storedRecord';
import { yieldToEventLoop } from '../yielding';
import type { Backup } from './readBackup';
import { appendRange, type FileRange } from './tarArchive';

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

/** Each restored record gets a new `updatedAt`, so that it also wins on the other devices. */
function restoreRecords({ envelopeStore, recordStore }: Stores, records: readonly RecordEnvelope[]): void {
  const changedRecords: RecordContent[] = [];
  const conflictCopies: RecordContent[] = [];
  for (const record of records) {
    const existing = envelopeStore.getEnvelope(record.kind, record.id);
    if (!existing) {
      changedRecords.push(record);
    } else if (record.deletedAt === null && (existing.deletedAt !== null || !hasSameData(existing, record))) {
      const conflictCopy = createConflictCopy(existing, record);
      changedRecords.push(record);
      conflictCopies.push(...(conflictCopy ? [conflictCopy] : []));
    }
  }
  recordStore.addMissingContents(conflictCopies);
  recordStore.writeContents(changedRecords);
}
