import type { ServerDependencies } from '../ServerDependencies';
import type { Environment } from '../settings/environment';
import { parseSettings } from '../settings/parseSettings';

/** Builds the real adapters. Each parses its own variables from `environment` and opens no connection until used. */
export function createReleaseDependencies(environment: Environment): ServerDependencies {
  return {
    settings: parseSettings(environment),
    clock: { now: () => new Date() },
  };
}
