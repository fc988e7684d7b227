import { spawnServer } from '@crochet/dev-server/spawnServer';
import { onTestFinished } from 'vitest';

import type { Environment } from '../settings/environment';
import { testEnvironment } from './testEnvironment';

/** Runs the release entry point as a child process until the current test ends. */
export function spawnReleaseServer(environment: Environment = {}) {
  const server = spawnServer({ ...testEnvironment, ...environment });
  onTestFinished(() => server.kill('SIGKILL'));
  return server;
}
