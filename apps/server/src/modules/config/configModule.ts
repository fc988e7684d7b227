import { getConfigEndpoint } from '@crochet/contracts';

import type { ServerModule } from '../../ServerModule';

export const configModule: ServerModule = {
  registerRoutes(server, { settings, features }) {
    server.route({
      ...getConfigEndpoint,
      config: { access: 'public' },
      handler: () => ({ freeLimits: settings.freeLimits, features }),
    });
  },
};
