import { randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';

import { ApiError } from '@crochet/contracts';
import type { Transaction } from 'kysely';

import { acquireLock } from '../../database/acquireLock';
import type { Tables } from '../../database/Tables';
import { enqueueJob } from '../../jobs/enqueueJob';
import type { ModuleContext } from '../../ServerModule';
import type { FileContent } from './MediaStorage';
import type { StoredFile } from './sendStoredFile';

/** Much longer than a write to storage can take. */
const ORPHAN_CHECK_DELAY_SECONDS = 3600;

/** Stores a file that `GET /media/{key}` serves to its owner, and returns `key`. An existing key keeps its file. */
export async function saveUserFile(
  { database, mediaStorage, settings }: ModuleContext,
  userId: string,
  content: FileContent,
  key: string = randomUUID(),
): Promise<string> {
  const storageKey = `users/${randomUUID()}`;
  const byteCount = content.bytes.length;
  const needsInsert = async (transaction: Transaction<Tables>): Promise<boolean> => {
    if (await selectFile(transaction, key)) {
      return false;
    }
    await enforceQuota(transaction, byteCount, settings.mediaQuotaBytes);
    return true;
  };
  if (!(await database.runAsUser(userId, needsInsert))) {
    return key;
  }

  // If no row is committed below, for any reason including a crash, this job removes the file.
  await enqueueJob(database.system, {
    name: 'deleteUnreferencedFile',
    payload: { storageKey },
    delaySeconds: ORPHAN_CHECK_DELAY_SECONDS,
  });
  await mediaStorage.writeFile(storageKey, content);
  await database.runAsUser(userId, async (transaction) => {
    // No connection was held during the write, so a concurrent upload may have taken the key or the quota.
    await acquireLock(transaction, `media:${userId}`);
    if (await needsInsert(transaction)) {
      await transaction
        .insertInto('media_files')
        .values({ key, storage_key: storageKey, content_type: content.contentType, byte_count: byteCount })
        .execute();
    }
  });
  return key;
}

/** Throws `not_found` alike for a missing file and for another user's. */
export async function getUserFile({ database }: ModuleContext, userId: string, key: string): Promise<StoredFile> {
  const file = await database.runAsUser(userId, (transaction) => selectFile(transaction, key));
  if (!file) {
    throw new ApiError('not_found', `No file has key ${key}`);
  }
  return file;
}

export async function readUserFile(context: ModuleContext, userId: string, key: string): Promise<FileContent> {
  const { storageKey, contentType } = await getUserFile(context, userId, key);
  const stream = await context.mediaStorage.readFile(storageKey);
  if (!stream) {
    throw new ApiError('not_found', `The file with key ${key} is missing from storage`);
  }
  return { bytes: await buffer(stream), contentType };
}

/** The trigger on `media_files` queues `deleteUnreferencedFile`. */
export async function deleteUserFile({ database }: ModuleContext, userId: string, key: string): Promise<void> {
  await database.runAsUser(userId, (transaction) =>
    transaction.deleteFrom('media_files').where('key', '=', key).execute(),
  );
}

export async function deleteUnreferencedFile(
  { database, mediaStorage }: ModuleContext,
  storageKey: string,
): Promise<void> {
  const reference = await database.system
    .selectFrom('media_files')
    .select('key')
    .where('storage_key', '=', storageKey)
    .executeTakeFirst();
  if (!reference) {
    await mediaStorage.deleteFile(storageKey);
  }
}

function selectFile(transaction: Transaction<Tables>, key: string): Promise<StoredFile | undefined> {
  return transaction
    .selectFrom('media_files')
    .select(['storage_key as storageKey', 'content_type as contentType', 'byte_count as byteCount'])
    .where('key', '=', key)
    .executeTakeFirst();
}

async function enforceQuota(transaction: Transaction<Tables>, addedBytes: number, quotaBytes: number): Promise<void> {
  const { usedBytes } = await transaction
    .selectFrom('media_files')
    .select(({ fn }) => fn.sum<string | null>('byte_count').as('usedBytes'))
    .executeTakeFirstOrThrow();
  if (Number(usedBytes) + addedBytes > quotaBytes) {
    throw new ApiError('media_quota_exceeded', `A user's files must total <= ${quotaBytes} bytes`);
  }
}
