import { useEffect, useState } from 'react';

import { useServices } from '../../hooks/useServices';
import { ELAPSED_TIME_RESOLUTION_SEC, formatElapsedTime } from './formatElapsedTime';

/** Returns "Last tap 3 min ago", which tells the user whether they counted the stitch that they just made. */
export function useLastTapLabel(countedAt: string | null): string | null {
  const { clock } = useServices();
  const [currentTime, setCurrentTime] = useState(clock.getTime);
  useEffect(() => {
    const timerId = clock.setTimeout(() => setCurrentTime(clock.getTime()), ELAPSED_TIME_RESOLUTION_SEC * 1_000);
    return () => clock.clearTimeout(timerId);
  }, [clock, currentTime, countedAt]);

  const elapsedTime = countedAt && formatElapsedTime(countedAt, currentTime);
  return elapsedTime && `Last tap ${elapsedTime} ago`;
}
