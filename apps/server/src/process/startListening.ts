import closeWithGrace from 'close-with-grace';

import type { Server } from '../ServerModule';
import { ConfigurationError } from '../settings/ConfigurationError';
import type { Settings } from '../settings/parseSettings';

const SHUTDOWN_TIMEOUT_MS = 25_000;

/** Listens. On a termination signal or an uncaught error, finishes the requests in progress and ends the process. */
export async function startListening(server: Server, { host, port }: Settings): Promise<void> {
  await server.ready();
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: server.log }, async ({ err, signal }) => {
    server.log[err ? 'error' : 'info']({ err, signal }, 'Shutting down');
    await server.close();
  });
  try {
    await server.listen({ host, port });
  } catch (error) {
    throw ConfigurationError.fromCause('Cannot listen on HOST and PORT', error);
  }
}
