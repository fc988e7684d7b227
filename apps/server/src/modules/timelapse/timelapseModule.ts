import { createTimelapseEndpoint, getTimelapseEndpoint } from '@crochet/contracts';

import type { ServerModule } from '../../ServerModule';
import { getUser } from '../auth/authorization';
import { enforceRateLimit, type RateLimit } from '../rateLimits/enforceRateLimit';
import { encodeTimelapse, requireVideoEncoder, timelapseJobSchema } from './encodeTimelapse';
import { createTimelapse, deleteExpiredTimelapses, getTimelapseState } from './timelapses';

const TIMELAPSES_PER_USER: RateLimit = { name: 'timelapsesPerUser', maxRequestCount: 10, windowSeconds: 3600 };

export const timelapseModule: ServerModule = {
  getFeatures: ({ videoEncoder }) => ({ timelapseExport: videoEncoder !== undefined }),

  registerRoutes(server, context) {
    server.route({
      ...createTimelapseEndpoint,
      config: { access: 'account' },
      handler: async (request) => {
        const userId = getUser(request).id;
        requireVideoEncoder(context);
        await enforceRateLimit(context, TIMELAPSES_PER_USER, userId);
        return { id: await createTimelapse(context, userId, request.body.photoKeys) };
      },
    });

    server.route({
      ...getTimelapseEndpoint,
      config: { access: 'account' },
      handler: (request) => getTimelapseState(context, getUser(request).id, request.params.id),
    });
  },

  createJobHandlers: (context) => ({
    encodeTimelapse: (payload) => encodeTimelapse(context, timelapseJobSchema.parse(payload)),
  }),

  deleteExpiredRows: deleteExpiredTimelapses,
};
