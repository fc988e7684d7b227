import type { PushResult } from '@crochet/contracts';

import type { PushCommitter } from './createPushCommitter';
import { prepareWrite } from './prepareWrite';
import { toEnvelope } from './toEnvelope';

interface PushRequest {
  userId: string;
  candidates: { id: string }[];
  now: Date;
}

/** Resolves after the commit, so every result that is not `rejected` is durable. */
export async function pushRecords(
  commitPush: PushCommitter,
  { userId, candidates, now }: PushRequest,
): Promise<PushResult[]> {
  const outcomes = candidates.map((candidate) => prepareWrite(candidate, now));
  const writes = outcomes.filter((outcome) => outcome.status === 'valid').map(({ write }) => write);
  const rejections = outcomes.filter((outcome) => outcome.status === 'rejected');

  const rows = await commitPush({ userId, writes });
  const acknowledgements = rows.map((row): PushResult => ({
    status: row.is_changed ? 'stored' : 'unchanged',
    id: row.id,
    record: toEnvelope(row),
  }));
  return [...acknowledgements, ...rejections];
}
