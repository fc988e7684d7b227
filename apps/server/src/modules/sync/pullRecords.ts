import assert from 'node:assert';

import type { PullResponse } from '@crochet/contracts';

import type { Database } from '../../database/openDatabase';
import { type RecordRow, toEnvelope } from './toEnvelope';

const PAGE_RECORD_COUNT = 500;
const PAGE_BYTES = 5 * 1024 * 1024;

/** The left join returns the epoch, in a row whose other columns are null, when the page is empty. */
const PULL_RECORDS = {
  name: 'pull_records',
  text: `SELECT sync_epoch, page.* FROM get_sync_epoch() AS sync_epoch
         LEFT JOIN pull_records($1, CASE WHEN sync_epoch <> $2 THEN 0 ELSE $3::bigint END, $4, $5) AS page ON true
         ORDER BY page.revision`,
};

type PullRow = { sync_epoch: string } & (RecordRow | { id: null });

/** Returns the next page after `cursor`. A cursor from another epoch is meaningless, and counts as 0. */
export async function pullRecords(
  database: Database,
  userId: string,
  { cursor, syncEpoch }: { cursor: number; syncEpoch?: string },
): Promise<PullResponse> {
  const { rows } = await database.requestPool.query<PullRow>({
    ...PULL_RECORDS,
    values: [userId, syncEpoch, cursor, PAGE_RECORD_COUNT, PAGE_BYTES],
  });
  assert(rows[0], 'PULL_RECORDS returns at least one row');
  const currentEpoch = rows[0].sync_epoch;
  const startCursor = (syncEpoch ?? currentEpoch) === currentEpoch ? cursor : 0;
  const page = rows.filter((row) => row.id !== null);
  const byteCount = page.reduce((sum, row) => sum + Buffer.byteLength(row.data), 0);
  return {
    records: page.map(toEnvelope),
    cursor: Number(page.at(-1)?.revision ?? startCursor),
    hasMore: page.length === PAGE_RECORD_COUNT || byteCount >= PAGE_BYTES,
    syncEpoch: currentEpoch,
  };
}
