import type { Settings } from './settings/parseSettings';

/** Everything that an entry point hands to `createServer`. A provider that is not configured is `undefined`. */
export interface ServerDependencies {
  settings: Settings;
  clock: { now(): Date };
}
