import type { RemoteConfig } from '@crochet/contracts';
import { useSyncExternalStore } from 'react';

import { REMOTE_CONFIG } from '../api/remoteConfig';
import { useStores } from './useStores';

/** Returns the server's free limits and features: the latest response, or the defaults before the first one. */
export function useRemoteConfig(): RemoteConfig {
  const { deviceValueStore } = useStores();
  return useSyncExternalStore(deviceValueStore.subscribe, () => deviceValueStore.getValue(REMOTE_CONFIG));
}
