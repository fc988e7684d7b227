import type { Subscribe } from './Emitter';

export interface Network {
  serverUrl: string;
  fetch: typeof fetch;
  /** False when the device has no network. True does not imply that the server is reachable. */
  isOnline: () => boolean;
  /** Also fires when the device moves to another network, which ends its open connections. */
  subscribe: Subscribe;
}
