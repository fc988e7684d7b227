import { useSyncExternalStore } from 'react';

import { useSyncClient } from '../../hooks/useAccount';
import type { SyncStatus } from '../../sync/SyncClient';

export function useSyncStatus(): SyncStatus {
  const { subscribe, getStatus } = useSyncClient();
  return useSyncExternalStore(subscribe, getStatus);
}
