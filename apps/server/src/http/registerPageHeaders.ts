import helmet from '@fastify/helmet';

import type { Server } from '../ServerModule';

/** Adds browser security headers to a module that serves HTML. `directives` extend its Content-Security-Policy. */
export async function registerPageHeaders(server: Server, directives: Record<string, string[]> = {}): Promise<void> {
  await server.register(helmet, {
    // TLS ends at the operator's proxy, and a server on plain HTTP must still load its own scripts.
    contentSecurityPolicy: { directives: { upgradeInsecureRequests: null, ...directives } },
  });
}
