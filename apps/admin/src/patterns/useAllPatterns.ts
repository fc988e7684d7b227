import { useGetList, type UseGetListHookValue } from 'react-admin';

import type { PatternRecord } from './patternClient';

export function useAllPatterns(): UseGetListHookValue<PatternRecord> {
  return useGetList<PatternRecord>('patterns', {
    pagination: { page: 1, perPage: Number.MAX_SAFE_INTEGER },
    sort: { field: 'title', order: 'ASC' },
  });
}
