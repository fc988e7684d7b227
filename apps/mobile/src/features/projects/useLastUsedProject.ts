import type { TypedRecord } from '@crochet/contracts';

import { useFocusedSnapshot } from '../tracker/useFocusedSnapshot';
import { isActiveProject } from './isActiveProject';
import { sortByLastUse } from './sortByLastUse';

/** Returns the active project that the user touched last, and re-renders only when that changes. */
export function useLastUsedProject(): TypedRecord<'project'> | undefined {
  return useFocusedSnapshot((recordStore) => {
    const activeProjects = recordStore.listRecords('project').filter(isActiveProject);
    return sortByLastUse(recordStore, activeProjects)[0];
  });
}
