import type { TypedRecord } from '@crochet/contracts';

import { sortOldestFirst } from '../../storage/sortByTime';
import { isSamePosition } from '../tracker/position/cursor';

/** Returns the latest session first, without those in which the user only looked at a position that is listed. */
export function listHistorySessions(sessions: readonly TypedRecord<'workSession'>[]): TypedRecord<'workSession'>[] {
  return sortOldestFirst(sessions, ({ data }) => Date.parse(data.startedAt))
    .filter(({ data }, index, sortedSessions) => {
      const previousPosition = sortedSessions[index - 1]?.data.lastPosition;
      return !previousPosition || !isSamePosition(previousPosition, data.lastPosition);
    })
    .reverse();
}
