import { useSyncExternalStore } from 'react';

import { useStores } from '../../hooks/useStores';
import { formatDuration, getTimeSpentSec } from './timeSpent';

/** Returns the time spent on all devices, such as "42 min", and re-renders only when that text changes. */
export function useTimeSpentLabel(projectId: string): string | null {
  const { recordStore } = useStores();
  return useSyncExternalStore(recordStore.subscribe, () =>
    formatDuration(getTimeSpentSec(recordStore.listRecords('workSession', projectId))),
  );
}
