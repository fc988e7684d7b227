import { type CatalogIndex, getCatalogEndpoint, type PatternSummary } from '@crochet/contracts';
import { useFocusEffect } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { createContext, useCallback, useSyncExternalStore } from 'react';

import { useApi } from '../../hooks/useAccount';
import { useRequiredContext } from '../../hooks/useRequiredContext';
import type { CatalogStore } from './CatalogStore';

export const CatalogContext = createContext<CatalogStore | null>(null);

function useCatalogStore(): CatalogStore {
  return useRequiredContext(CatalogContext, 'CatalogContext');
}

export function useCatalogIndex(): CatalogIndex {
  const { subscribe, getIndex } = useCatalogStore();
  return useSyncExternalStore(subscribe, getIndex);
}

export function useCatalogPatterns(): readonly PatternSummary[] {
  const { subscribe, listPatterns } = useCatalogStore();
  return useSyncExternalStore(subscribe, listPatterns);
}

/**
 * Fetches the catalog's changes when the screen gains focus, the app returns to the foreground or the device
 * reconnects. A failure is not shown, since the catalog on the device stays usable.
 */
export function useCatalogRefresh(): void {
  const api = useApi();
  const store = useCatalogStore();
  const { refetch } = useQuery({
    queryKey: ['catalog'],
    queryFn: async ({ signal }) => {
      const querystring = { knownKeys: store.listKnownKeys().join(',') };
      store.applyUpdate(await api.request(getCatalogEndpoint, { querystring, signal }));
      return null;
    },
  });
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
}
