import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { KeepAwake } from '../services/KeepAwake';

// Android rejects both calls once the activity is destroyed, when there is no screen to keep on.
export const expoKeepAwake: KeepAwake = {
  acquireLock: () => {
    const tag = randomUUID();
    activateKeepAwakeAsync(tag).catch(() => undefined);
    return () => void deactivateKeepAwake(tag).catch(() => undefined);
  },
};
