import { randomUUID } from 'node:crypto';

import { ApiError, type TimelapseState } from '@crochet/contracts';

import { enqueueJob } from '../../jobs/enqueueJob';
import type { ModuleContext } from '../../ServerModule';
import { addDays, addMinutes } from '../../time';
import { deleteUserFile } from '../media/userFiles';
import type { TimelapseJob } from './encodeTimelapse';

/** The job of a crashed instance stays locked for hours, so the client is told to start again after this long. */
const ENCODING_TIMEOUT_MINUTES = 15;
const RETENTION_DAYS = 1;

/** Queues the encoding and returns the id of the time-lapse. */
export async function createTimelapse(
  { database, clock }: ModuleContext,
  userId: string,
  photoKeys: string[],
): Promise<string> {
  const id = randomUUID();
  await database.system.transaction().execute(async (transaction) => {
    await transaction.insertInto('timelapses').values({ owner_id: userId, id, created_at: clock.now() }).execute();
    await enqueueJob(transaction, {
      name: 'encodeTimelapse',
      payload: { id, userId, photoKeys } satisfies TimelapseJob,
    });
  });
  return id;
}

export async function getTimelapseState(
  { database, clock }: ModuleContext,
  userId: string,
  id: string,
): Promise<TimelapseState> {
  const row = await database.runAsUser(userId, (transaction) =>
    transaction.selectFrom('timelapses').selectAll().where('id', '=', id).executeTakeFirst(),
  );
  if (!row) {
    throw new ApiError('not_found', `No time-lapse has id ${id}`);
  }
  if (row.progress === 1) {
    return { status: 'ready', videoKey: id };
  }
  const isOverdue = clock.now() > addMinutes(row.created_at, ENCODING_TIMEOUT_MINUTES);
  if (row.error_code !== null || isOverdue) {
    return { status: 'failed', code: row.error_code ?? 'service_unavailable' };
  }
  return { status: 'encoding', progress: row.progress };
}

export async function deleteExpiredTimelapses(context: ModuleContext): Promise<void> {
  const { system } = context.database;
  const cutoff = addDays(context.clock.now(), -RETENTION_DAYS);
  const expiredRows = await system.selectFrom('timelapses').selectAll().where('created_at', '<', cutoff).execute();
  for (const row of expiredRows) {
    await deleteUserFile(context, row.owner_id, row.id);
  }
  await system.deleteFrom('timelapses').where('created_at', '<', cutoff).execute();
}
