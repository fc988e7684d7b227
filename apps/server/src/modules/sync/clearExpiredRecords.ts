import { RESTORE_PERIOD_DAYS, selectReferences, SERVER_DEVICE_ID } from '@crochet/contracts';
import { type Kysely, type SelectQueryBuilder, sql, type Transaction, type Updateable } from 'kysely';

import type { Tables } from '../../database/Tables';
import type { ModuleContext } from '../../ServerModule';
import { addDays } from '../../time';
import type { RecordsTable } from './tables';
import { type RecordRow, toEnvelope } from './toEnvelope';

/** The extra day allows for a device whose clock is behind, which still offers to restore the record. */
const RETENTION_DAYS = RESTORE_PERIOD_DAYS + 1;
/** Bounds the memory of one transaction, and the time for which it delays the user's pushes. */
const BATCH_RECORD_COUNT = 100;

/**
 * Removes the content of the records that can no longer be restored: old tombstones and their children.
 * The rows stay as tombstones, so that a device that was offline learns of the deletion and cannot undo it by a replay.
 */
export async function clearExpiredRecords({ database: { system }, clock }: ModuleContext): Promise<void> {
  const cutoff = addDays(clock.now(), -RETENTION_DAYS);
  const expiredKeys = selectExpiredKeys(system, cutoff).as('expired');
  for (const owner of await system.selectFrom(expiredKeys).select('owner_id').distinct().execute()) {
    let clearedCount;
    do {
      clearedCount = await system
        .transaction()
        .execute((transaction) => clearBatch(transaction, owner.owner_id, cutoff));
    } while (clearedCount === BATCH_RECORD_COUNT);
  }
}

function selectExpiredKeys(
  system: Kysely<Tables>,
  cutoff: Date,
): SelectQueryBuilder<Tables, 'records', { owner_id: string; id: string }> {
  const tombstones = system
    .selectFrom('records')
    .select(['owner_id', 'id'])
    .where('deleted_at', 'is not', null)
    .where('received_at', '<', cutoff);
  const children = system
    .selectFrom('records')
    .innerJoin(tombstones.where('kind', '=', 'project').as('project'), (join) =>
      join.onRef('project.owner_id', '=', 'records.owner_id').onRef('project.id', '=', 'records.parent_id'),
    )
    .select(['records.owner_id', 'records.id'])
    .where('deleted_at', 'is', null);
  return tombstones.where('is_cleared', '=', false).unionAll(children);
}

/** Returns the number of cleared records. */
async function clearBatch(transaction: Transaction<Tables>, ownerId: string, cutoff: Date): Promise<number> {
  // The records are selected after the lock, since a concurrent push can restore them.
  const counter = await transaction
    .selectFrom('sync_counters')
    .select('revision')
    .where('owner_id', '=', ownerId)
    .forUpdate()
    .executeTakeFirst();
  if (!counter) {
    return 0;
  }
  const expiredIds = transaction
    .selectFrom(selectExpiredKeys(transaction, cutoff).as('expired'))
    .select('id')
    .where('owner_id', '=', ownerId);
  const rows = await transaction
    .selectFrom('records')
    .selectAll()
    .where('owner_id', '=', ownerId)
    .where('id', 'in', expiredIds)
    .limit(BATCH_RECORD_COUNT)
    .execute();

  let revision = Number(counter.revision);
  let freedBytes = 0;
  for (const row of rows) {
    // The references let a device delete the record's photo.
    const data = JSON.stringify(selectReferences(toEnvelope(row)));
    const deletion = row.deleted_at === null ? createDeletion(row, ++revision, cutoff) : {};
    freedBytes += Buffer.byteLength(row.data) - Buffer.byteLength(data);
    await transaction
      .updateTable('records')
      .set({ ...deletion, data, is_cleared: true })
      .where('owner_id', '=', ownerId)
      .where('id', '=', row.id)
      .execute();
  }
  await transaction
    .updateTable('sync_counters')
    .set({ revision: String(revision), byte_count: sql`byte_count - ${freedBytes}` })
    .where('owner_id', '=', ownerId)
    .execute();
  return rows.length;
}

/** The version directly follows the stored one, so that it loses to any edit that a device has not sent yet. */
function createDeletion(row: RecordRow, revision: number, deletedAt: Date): Updateable<RecordsTable> {
  return {
    updated_at: new Date(row.updated_at.getTime() + 1),
    device_id: SERVER_DEVICE_ID,
    deleted_at: deletedAt,
    revision: String(revision),
  };
}
