import dayjs from 'dayjs';

import { ConnectionError } from '../../api/ConnectionError';
import { getTimestamp } from '../../services/Clock';
import { TEMPORARY_DIRECTORY } from '../../services/FileSystem';
import type { Services } from '../../services/Services';
import { collectInTimeSlices, yieldToEventLoop } from '../../services/timeSlices';
import { classifyPhotoKeys, isExpired } from '../../storage/expiredRecords';
import type { Stores } from '../../storage/openStores';
import { toEnvelope } from '../../storage/storedRecord';
import type { PhotoSync } from '../PhotoSync';
import type { SyncClient } from '../SyncClient';
import { BACKUP_FORMAT, BACKUP_VERSION, MANIFEST_ENTRY_NAME } from './backupFormat';
import { TarWriter } from './tarArchive';

const RECORDS_PER_ENTRY = 500;

type ExportServices = Pick<Services, 'files' | 'clock'>;

export interface ExportResult {
  path: string;
  /** Photos of other devices that could not be downloaded. */
  missingPhotoCount: number;
}

/** Writes the account's records, photos and documents to one archive in TEMPORARY_DIRECTORY. */
export async function exportBackup(services: ExportServices, { stores, photoSync }: SyncClient): Promise<ExportResult> {
  const path = `${TEMPORARY_DIRECTORY}/crochet-backup-${dayjs(services.clock.getTime()).format('YYYY-MM-DD')}.tar`;
  try {
    return await writeArchive(services, stores, photoSync, path);
  } catch (error) {
    // On a full disk, the partial archive would hold the space that the next write of a record needs.
    services.files.deleteFile(path);
    throw error;
  }
}

async function writeArchive(
  { files, clock }: ExportServices,
  stores: Stores,
  photoSync: PhotoSync,
  path: string,
): Promise<ExportResult> {
  const { envelopeStore, photoStore, documentDirectory } = stores;
  const time = clock.getTime();
  const envelopes = await collectInTimeSlices(envelopeStore.iterateEnvelopes(), clock);
  const { usedKeys } = classifyPhotoKeys(envelopeStore, time);
  await downloadPhotos(photoSync, usedKeys);

  const archive = new TarWriter(files, path, time);
  archive.addJson(MANIFEST_ENTRY_NAME, {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt: getTimestamp(clock),
  });
  for (let start = 0; start < envelopes.length; start += RECORDS_PER_ENTRY) {
    const records = envelopes
      .slice(start, start + RECORDS_PER_ENTRY)
      .filter((envelope) => !isExpired(envelopeStore, envelope, time));
    archive.addJson(`records/${start}.json`, records.map(toEnvelope));
    await yieldToEventLoop();
  }
  let missingPhotoCount = 0;
  for (const storageKey of usedKeys) {
    const photoPath = photoStore.getPath(storageKey);
    if (photoPath === undefined) {
      missingPhotoCount += 1;
    } else {
      archive.addFile(`photos/${storageKey}.jpg`, photoPath);
      await yieldToEventLoop();
    }
  }
  for (const name of files.listFiles(documentDirectory)) {
    archive.addFile(`documents/${name}`, `${documentDirectory}/${name}`);
    await yieldToEventLoop();
  }
  archive.finishArchive();
  return { path, missingPhotoCount };
}

/** A failure leaves the photo out, so that an export also works offline and with an expired session. */
async function downloadPhotos(photoSync: PhotoSync, storageKeys: readonly string[]): Promise<void> {
  for (const storageKey of storageKeys) {
    try {
      await photoSync.downloadPhoto(storageKey);
    } catch (error) {
      if (error instanceof ConnectionError) {
        return;
      }
    }
  }
}
