import type { Subscribe } from './Emitter';

export interface AppLifecycle {
  isForeground: () => boolean;
  subscribe: Subscribe;
}
