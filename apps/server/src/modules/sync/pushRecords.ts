import { MAX_PUSH_BYTES, type PushResult } from '@crochet/contracts';

import type { ModuleContext } from '../../ServerModule';
import { prepareWrite } from './prepareWrite';
import { type RecordRow, toEnvelope } from './toEnvelope';

const PUSH_RECORDS = { name: 'push_records', text: 'SELECT is_changed, (stored).* FROM push_records($1, $2, $3, $4)' };

/** Resolves after the commit, so every result that is not `rejected` is durable. */
export async function pushRecords(
  { database, clock }: ModuleContext,
  userId: string,
  candidates: { id: string }[],
): Promise<PushResult[]> {
  const now = clock.now();
  const outcomes = candidates.map((candidate) => prepareWrite(candidate, now));
  const writes = outcomes.filter((outcome) => outcome.status === 'valid').map(({ write }) => write);
  const rejections = outcomes.filter((outcome) => outcome.status === 'rejected');

  const { rows } = await database.requestPool.query<RecordRow & { is_changed: boolean }>({
    ...PUSH_RECORDS,
    values: [userId, JSON.stringify(writes), now, MAX_PUSH_BYTES],
  });
  const acknowledgements = rows.map((row): PushResult => ({
    status: row.is_changed ? 'stored' : 'unchanged',
    id: row.id,
    record: toEnvelope(row),
  }));
  return [...acknowledgements, ...rejections];
}
