import type { TypedRecord } from '@crochet/contracts';

import { listActiveProjects } from '../subscription/projectLimit';
import { useFocusedSnapshot } from '../tracker/useFocusedSnapshot';
import { sortByLastUse } from './sortByLastUse';

/** Returns the active project that the user touched last, and re-renders only when that changes. */
export function useLastUsedProject(): TypedRecord<'project'> | undefined {
  return useFocusedSnapshot((recordStore) => sortByLastUse(recordStore, listActiveProjects(recordStore))[0]);
}
