import type { PushResult } from '@crochet/contracts';

import type { PushCommitter, ResultRow } from './createPushCommitter';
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
  return [...rows.map(toPushResult), ...rejections];
}

function toPushResult(row: ResultRow): PushResult {
  const { status, write_id: id } = row;
  return status === 'rejected'
    ? { status, id, code: 'record_quota_exceeded', message: "A user's records must total <= RECORD_QUOTA_MB" }
    : { status, id, record: toEnvelope(row) };
}
