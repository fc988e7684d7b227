import { useMemo } from 'react';

import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';
import { PositionStore } from './position/PositionStore';

export function usePositionStore(projectId: string): PositionStore {
  const stores = useStores();
  const { clock } = useServices();
  return useMemo(() => new PositionStore(stores, clock, projectId), [stores, clock, projectId]);
}
