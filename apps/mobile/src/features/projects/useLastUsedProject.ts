import type { TypedRecord } from '@crochet/contracts';
import { useSyncExternalStore } from 'react';

import { useStores } from '../../hooks/useStores';
import { isActiveProject } from './isActiveProject';
import { sortByLastUse } from './sortByLastUse';

/** Returns the active project that the user touched last, and re-renders only when that changes. */
export function useLastUsedProject(): TypedRecord<'project'> | undefined {
  const { recordStore } = useStores();
  return useSyncExternalStore(recordStore.subscribe, () => {
    const activeProjects = recordStore.listRecords('project').filter(isActiveProject);
    return sortByLastUse(recordStore, activeProjects)[0];
  });
}
