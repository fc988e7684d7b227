import dayjs, { type Dayjs } from 'dayjs';
import isoWeek from 'dayjs/plugin/isoWeek';

dayjs.extend(isoWeek);

/** The current week and the next quarter of a year. */
const WEEK_COUNT = 14;

export interface Week<Entry> {
  /** Monday at midnight, in the editor's time zone. */
  start: Dayjs;
  patterns: Entry[];
}

export function listComingWeeks<Entry extends { publishedAt: string | null }>(
  patterns: readonly Entry[],
  now: Date,
): Week<Entry>[] {
  const firstStart = dayjs(now).startOf('isoWeek');
  const candidates = patterns.filter(({ publishedAt }) => publishedAt !== null && !firstStart.isAfter(publishedAt));
  return Array.from({ length: WEEK_COUNT }, (_, index) => {
    const start = firstStart.add(index, 'week');
    return { start, patterns: candidates.filter(({ publishedAt }) => start.isSame(publishedAt, 'isoWeek')) };
  });
}
