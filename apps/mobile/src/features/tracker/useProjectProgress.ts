import { convertPatternTerms, type Pattern } from '@crochet/pattern';
import { useMemo } from 'react';

import { useRecords } from '../../hooks/useRecords';
import { useSettings } from '../../hooks/useSettings';
import { getProjectProgress, type ProjectProgress } from './position/projectProgress';
import { useFocusedSnapshot } from './useFocusedSnapshot';

/** Returns the project's own copy of its pattern, or `null` for a blank project. */
export function useProjectPattern(projectId: string): Pattern | null {
  return useRecords('projectPattern', projectId)[0]?.data.pattern ?? null;
}

/** Returns the project's positions, in the pattern as the designer wrote it. */
export function useProjectProgress(projectId: string): ProjectProgress {
  return useProgressInPattern(projectId, useProjectPattern(projectId));
}

/** Like `useProjectProgress`, with the row texts in the user's terms. */
export function useConvertedProjectProgress(projectId: string): ProjectProgress {
  const pattern = useProjectPattern(projectId);
  const { termsStyle } = useSettings();
  const convertedPattern = useMemo(() => pattern && convertPatternTerms(pattern, termsStyle), [pattern, termsStyle]);
  return useProgressInPattern(projectId, convertedPattern);
}

function useProgressInPattern(projectId: string, pattern: Pattern | null): ProjectProgress {
  const records = useFocusedSnapshot((recordStore) => recordStore.listRecords('projectPosition', projectId));
  return useMemo(
    () =>
      getProjectProgress(
        pattern,
        records.map(({ data }) => data),
      ),
    [pattern, records],
  );
}
