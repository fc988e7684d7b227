import { type RecordEnvelope, recordEnvelopeSchema } from '@crochet/contracts';
import { z } from 'zod';

import type { FileSystem } from '../../services/FileSystem';
import { yieldToEventLoop } from '../../services/timeSlices';
import { BackupError } from './BackupError';
import { BACKUP_VERSION, MANIFEST_ENTRY_NAME, manifestSchema } from './backupFormat';
import { type FileRange, readTarEntries } from './tarArchive';

// An entry with any other name is ignored, so none can be written outside the account's directory.
const RECORDS_ENTRY_NAME = /^records\/(\d+)\.json$/;
const PHOTO_ENTRY_NAME = /^photos\/([\da-f-]{36})\.jpg$/;
const DOCUMENT_ENTRY_NAME = /^documents\/([\w-]+\.\w+)$/;

const recordsSchema = z.array(recordEnvelopeSchema);

export interface Backup {
  path: string;
  createdAt: string;
  records: RecordEnvelope[];
  photosByKey: Map<string, FileRange>;
  documentsByName: Map<string, FileRange>;
}

/** Validates the archive at `path` without changing any data. Throws a BackupError. */
export async function readBackup(files: FileSystem, path: string): Promise<Backup> {
  const entries = readTarEntries(files, path);
  const manifestRange = entries.get(MANIFEST_ENTRY_NAME);
  if (!manifestRange) {
    throw new BackupError('invalid_backup');
  }
  const { version, createdAt } = readJson(files, manifestRange, manifestSchema);
  if (version > BACKUP_VERSION) {
    throw new BackupError('unsupported_backup_version');
  }
  const records: RecordEnvelope[] = [];
  for (const range of selectEntries(entries, RECORDS_ENTRY_NAME).values()) {
    records.push(...readJson(files, range, recordsSchema));
    await yieldToEventLoop();
  }
  return {
    path,
    createdAt,
    records,
    photosByKey: selectEntries(entries, PHOTO_ENTRY_NAME),
    documentsByName: selectEntries(entries, DOCUMENT_ENTRY_NAME),
  };
}

/** Returns the non-empty entries that match `pattern`, by its first group. */
function selectEntries(entries: Map<string, FileRange>, pattern: RegExp): Map<string, FileRange> {
  const selection = new Map<string, FileRange>();
  for (const [name, range] of entries) {
    const key = pattern.exec(name)?.[1];
    if (key !== undefined && range.byteCount > 0) {
      selection.set(key, range);
    }
  }
  return selection;
}

function readJson<Value>(files: FileSystem, { path, offset, byteCount }: FileRange, schema: z.ZodType<Value>): Value {
  try {
    return schema.parse(JSON.parse(new TextDecoder().decode(files.readBytes(path, offset, byteCount))));
  } catch (error) {
    throw new BackupError('invalid_backup', error);
  }
}
