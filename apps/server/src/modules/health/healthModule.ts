import { ApiError, getHealthEndpoint } from '@crochet/contracts';
import { sql } from 'kysely';

import type { ServerModule } from '../../ServerModule';

export const healthModule: ServerModule = {
  registerRoutes(server, { database }) {
    server.route({
      ...getHealthEndpoint,
      config: { access: 'public' },
      handler: async () => {
        try {
          await sql`SELECT`.execute(database.system);
        } catch (cause) {
          throw new ApiError('service_unavailable', 'The database is unreachable', { cause });
        }
        return { status: 'ok' as const };
      },
    });
  },
};
