import type { Subscribe } from './Emitter';

export interface Links {
  /** Resolves to the URL that launched the app. */
  getInitialUrl: () => Promise<string | null>;
  /** Fires with each URL that opens the running app. */
  subscribe: Subscribe<string>;
}
