import { MAX_PUSH_BYTES, type PushResult } from '@crochet/contracts';
import pg from 'pg';

import { batchCalls } from '../../database/batchCalls';
import type { ModuleContext } from '../../ServerModule';
import type { Write } from './prepareWrite';
import type { RecordRow } from './toEnvelope';

/** A larger push commits alone, so that it delays no other user's. */
const MAX_BATCHED_WRITE_COUNT = 10;

const COMMIT_PUSHES = {
  name: 'commit_pushes',
  text: `SELECT push_index, write_id, status, (stored).*
         FROM json_to_recordset($1) AS push (push_index integer, user_id uuid, writes json),
         LATERAL push_records(push.user_id, push.writes, $2, $3, $4)`,
};

interface Push {
  userId: string;
  writes: Write[];
}

/** With the status `rejected`, the record's columns can be null. */
export type ResultRow = RecordRow & { push_index: number; write_id: string; status: PushResult['status'] };

export type PushCommitter = (push: Push) => Promise<ResultRow[]>;

/** Small concurrent pushes share one round trip and one commit. Each runs under its own user's row-level security. */
export function createPushCommitter(context: ModuleContext): PushCommitter {
  const commitInBatch = batchCalls((pushes: Push[]) => commitPushes(context, pushes));
  const commitAlone: PushCommitter = async (push) => (await commitPushes(context, [push])).flat();

  return async (push) => {
    if (push.writes.length > MAX_BATCHED_WRITE_COUNT) {
      return commitAlone(push);
    }
    try {
      return await commitInBatch(push);
    } catch (error) {
      // Another push may have caused the rollback, for example one whose account has just been deleted.
      if (error instanceof pg.DatabaseError) {
        return commitAlone(push);
      }
      throw error;
    }
  };
}

async function commitPushes({ database, clock, settings }: ModuleContext, pushes: Push[]): Promise<ResultRow[][]> {
  // Concurrent batches cannot deadlock when all of them lock the users' counters in the same order.
  const orderedPushes = pushes
    .map(({ userId, writes }, index) => ({ push_index: index, user_id: userId, writes }))
    .sort((first, second) => first.user_id.localeCompare(second.user_id, 'en'));
  const { rows } = await database.requestPool.query<ResultRow>({
    ...COMMIT_PUSHES,
    values: [JSON.stringify(orderedPushes), clock.now(), MAX_PUSH_BYTES, settings.recordQuotaBytes],
  });
  return pushes.map((_push, index) => rows.filter((row) => row.push_index === index));
}
