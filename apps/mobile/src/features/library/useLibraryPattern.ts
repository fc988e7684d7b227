import {
  getPatternEndpoint,
  getPatternPreviewEndpoint,
  type PatternPreview,
  type PatternSummary,
} from '@crochet/contracts';
import type { Pattern } from '@crochet/pattern';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useApi } from '../../hooks/useAccount';
import { useRecord } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';
import type { BundledCatalog } from '../../services/BundledCatalog';
import type { RecordStore } from '../../storage/RecordStore';
import { useCatalogPatterns } from './useCatalog';
import { usePatternLock } from './usePatternLock';

export type LibraryPatternState =
  | { status: 'ready'; pattern: Pattern }
  | { status: 'locked' | 'loading'; preview: PatternPreview }
  | { status: 'failed'; preview: PatternPreview; error: Error; retry: () => void }
  | { status: 'withdrawn' };

/** Returns the current version of a pattern or, until that has been fetched, a saved or bundled one. */
export function useLibraryPattern(patternId: string): LibraryPatternState {
  const api = useApi();
  const { bundledCatalog } = useServices();
  const { recordStore } = useStores();
  const lock = usePatternLock();
  const summary = useCatalogPatterns().find(({ id }) => id === patternId);
  const savedPattern = useRecord('pattern', patternId)?.data;
  const knownPreview = summary ? { ...summary, colors: [], materials: [] } : savedPattern;
  const isLocked = knownPreview !== undefined && lock.isLocked(knownPreview);
  const isBundleCurrent = useMemo(() => hasSameVersion(bundledCatalog, summary), [bundledCatalog, summary]);
  const params = { id: patternId };

  const previewQuery = useQuery({
    queryKey: ['patternPreview', patternId, summary?.version],
    queryFn: ({ signal }) => api.request(getPatternPreviewEndpoint, { params, signal }),
    enabled: summary !== undefined && isLocked && !isBundleCurrent,
    staleTime: Infinity,
  });
  const currentBundledPattern = isBundleCurrent ? bundledCatalog.findPattern(patternId) : undefined;
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['pattern', patternId, summary?.version],
    queryFn: async ({ signal }) => {
      const pattern = await api.request(getPatternEndpoint, { params, signal });
      updateSavedCopy(recordStore, pattern);
      return pattern;
    },
    enabled: summary !== undefined && !isLocked && !currentBundledPattern,
    staleTime: Infinity,
  });

  if (!knownPreview) {
    return { status: 'withdrawn' };
  }
  const pattern = currentBundledPattern ?? data ?? savedPattern ?? bundledCatalog.findPattern(patternId);
  if (pattern && !isLocked) {
    return { status: 'ready', pattern };
  }
  const preview = previewQuery.data ?? bundledCatalog.findPreview(patternId) ?? knownPreview;
  if (isLocked) {
    return { status: 'locked', preview };
  }
  return error && !isFetching
    ? { status: 'failed', preview, error, retry: () => void refetch() }
    : { status: 'loading', preview };
}

function hasSameVersion({ index, findChunk }: BundledCatalog, summary: PatternSummary | undefined): boolean {
  return index.chunkKeys.some((chunkKey) => findChunk(chunkKey)?.some(({ version }) => version === summary?.version));
}

/** Carries an editor's correction over to the copy that the user opens offline. */
function updateSavedCopy(recordStore: RecordStore, pattern: Pattern): void {
  const savedPattern = recordStore.getRecord('pattern', pattern.id)?.data;
  if (savedPattern && JSON.stringify(savedPattern) !== JSON.stringify(pattern)) {
    recordStore.saveRecord('pattern', pattern.id, pattern);
  }
}
