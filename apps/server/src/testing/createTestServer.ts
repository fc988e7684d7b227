import { FakeMailer } from '@crochet/dev-server/fakes/FakeMailer';
import { onTestFinished } from 'vitest';

import { createReleaseDependencies } from '../adapters/createReleaseDependencies';
import { createServer } from '../createServer';
import type { ServerDependencies } from '../ServerDependencies';
import type { Environment } from '../settings/environment';
import { testEnvironment } from './testEnvironment';

type TestServerOptions = Partial<ServerDependencies> & { environment?: Environment };

/** Returns a server on the test file's database, and closes it when the current test ends. */
export async function createTestServer({ environment, ...dependencies }: TestServerOptions = {}) {
  const server = await createServer({
    ...createReleaseDependencies({ ...testEnvironment, ...environment }, new FakeMailer()),
    ...dependencies,
  });
  onTestFinished(() => server.close());
  return server;
}
