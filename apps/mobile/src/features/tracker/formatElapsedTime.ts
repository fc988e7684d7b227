import { formatCount } from '@crochet/pattern';
import dayjs from 'dayjs';

export const ELAPSED_TIME_RESOLUTION_SEC = 10;

/** Returns "20 s", "3 min", "5 h" or "2 days", or `null` within the first seconds. */
export function formatElapsedTime(startedAt: string, currentTime: number): string | null {
  const getElapsed = (unit: dayjs.UnitType): number => dayjs(currentTime).diff(startedAt, unit);
  if (getElapsed('day') > 0) {
    return formatCount(getElapsed('day'), 'day');
  }
  if (getElapsed('hour') > 0) {
    return `${getElapsed('hour')} h`;
  }
  if (getElapsed('minute') > 0) {
    return `${getElapsed('minute')} min`;
  }
  const seconds = getElapsed('second') - (getElapsed('second') % ELAPSED_TIME_RESOLUTION_SEC);
  return seconds > 0 ? `${seconds} s` : null;
}
