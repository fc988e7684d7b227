import type { TypedRecord } from '@crochet/contracts';
import { useMemo } from 'react';

import { useRecords } from '../../hooks/useRecords';

/** Returns the counters of a project or, without `projectId`, the standalone ones, sorted by name. */
export function useCounters(projectId = ''): TypedRecord<'counter'>[] {
  const counters = useRecords('counter', projectId);
  return useMemo(
    () => [...counters].sort((first, second) => first.data.label.localeCompare(second.data.label)),
    [counters],
  );
}
