import { AppState } from 'react-native';

import type { AppLifecycle } from '../services/AppLifecycle';

/** iOS is `inactive` under a system dialog, which counts as the foreground. */
function isForeground(): boolean {
  return AppState.currentState !== 'background';
}

export const nativeAppLifecycle: AppLifecycle = {
  isForeground,
  subscribe: (listener) => {
    let wasForeground = isForeground();
    const subscription = AppState.addEventListener('change', () => {
      if (isForeground() !== wasForeground) {
        wasForeground = isForeground();
        listener();
      }
    });
    return () => subscription.remove();
  },
};
