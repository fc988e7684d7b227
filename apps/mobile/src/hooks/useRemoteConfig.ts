import type { RemoteConfig } from '@crochet/contracts';

import { REMOTE_CONFIG } from '../api/remoteConfig';
import { useDeviceValue } from './useStoredValue';

/** Returns the server's free limits and features: the latest response, or the defaults before the first one. */
export function useRemoteConfig(): RemoteConfig {
  const [remoteConfig] = useDeviceValue(REMOTE_CONFIG);
  return remoteConfig;
}
