import type { Subscribe } from './Emitter';

export interface Links {
  /** Resolves to the URL that launched the app. */
  getInitialUrl: () => Promise<string | null>;
  /** Opens `url` in the browser, or in the app that handles it. */
  openUrl: (url: string) => Promise<void>;
  /** Fires with each URL that opens the running app. */
  subscribe: Subscribe<string>;
}
