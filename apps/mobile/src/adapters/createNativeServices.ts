import { randomUUID } from 'expo-crypto';

import type { Services } from '../services/Services';
import { burntToasts } from './burntToasts';
import { expoClipboard } from './expoClipboard';
import { expoHaptics } from './expoHaptics';
import { mmkvStorage } from './mmkvStorage';
import { systemClock } from './systemClock';

export function createNativeServices(): Services {
  return {
    clipboard: expoClipboard,
    clock: systemClock,
    createId: randomUUID,
    haptics: expoHaptics,
    storage: mmkvStorage,
    toasts: burntToasts,
  };
}
