import { DEFAULT_REMOTE_CONFIG, type RemoteConfig, remoteConfigSchema } from '@crochet/contracts';

import type { ValueKey } from '../storage/ValueStore';

/** The last response of `GET /config`, in `deviceValueStore`. */
export const REMOTE_CONFIG: ValueKey<RemoteConfig> = {
  name: 'remoteConfig',
  schema: remoteConfigSchema.catch(DEFAULT_REMOTE_CONFIG),
  defaultValue: DEFAULT_REMOTE_CONFIG,
};
