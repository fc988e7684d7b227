import { ApiError, getHealthEndpoint } from '@crochet/contracts';

import type { ServerModule } from '../../ServerModule';

/** A database host that vanishes in a failover closes no connection, so only a timeout detects it. */
const PING = { text: 'SELECT', query_timeout: 5000 };

export const healthModule: ServerModule = {
  registerRoutes(server, { database }) {
    server.route({
      ...getHealthEndpoint,
      config: { access: 'public' },
      handler: async () => {
        try {
          await database.systemPool.query(PING);
        } catch (cause) {
          throw new ApiError('service_unavailable', 'The database is unreachable', { cause });
        }
        return { status: 'ok' as const };
      },
    });
  },
};
