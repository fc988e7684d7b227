import type { Stores } from '../../storage/openStores';
import { sortNewestFirst } from '../../storage/sortByTime';
import { type Cursor, getSectionCopyKey, resolvePosition } from '../tracker/position/cursor';
import { isSameSectionCopy } from '../tracker/position/sectionCopies';

/** Returns where the user stopped on this device, if another device has since moved them back to `cursor`. */
export function findOverwrittenCursor(
  { recordStore, deviceId }: Pick<Stores, 'recordStore' | 'deviceId'>,
  projectId: string,
  cursor: Cursor,
): Cursor | null {
  const key = getSectionCopyKey(cursor);
  const position = recordStore
    .listRecords('projectPosition', projectId)
    .find(({ data }) => isSameSectionCopy(data, key));
  if (!position || position.deviceId === deviceId) {
    return null;
  }
  const earlierSessions = recordStore
    .listRecords('workSession', projectId)
    .filter((session) => session.deviceId === deviceId)
    .filter(({ data }) => isSameSectionCopy(data.lastPosition, key) && data.startedAt < position.data.countedAt);
  const [lastSession] = sortNewestFirst(earlierSessions, ({ data }) => Date.parse(data.startedAt));
  const lastCursor = lastSession && resolvePosition(cursor.sequence?.pattern ?? null, lastSession.data.lastPosition);
  return lastCursor && lastCursor.workedRowIndex > cursor.workedRowIndex ? lastCursor : null;
}
