import {
  ApiError,
  getCatalogEndpoint,
  getCatalogImageEndpoint,
  getPatternEndpoint,
  getPatternPreviewEndpoint,
  isPatternLocked,
  patternPreviewSchema,
} from '@crochet/contracts';

import type { ServerModule } from '../../ServerModule';
import { findOptionalUser } from '../auth/authorization';
import { readImage } from './catalogImages';
import { selectCatalogUpdate } from './createCatalogSnapshot';
import { createSnapshotCache, getPublishedPattern } from './publishedCatalog';
import { registerEditorRoutes } from './registerEditorRoutes';

const config = { access: 'public' } as const;

export const catalogModule: ServerModule = {
  registerRoutes(server, context) {
    const getSnapshot = createSnapshotCache(context);

    server.route({
      ...getCatalogEndpoint,
      config,
      handler: async ({ query }) => selectCatalogUpdate(await getSnapshot(), query.knownKeys.split(',')),
    });

    server.route({
      ...getPatternEndpoint,
      config,
      handler: async (request) => {
        const pattern = await getPublishedPattern(context, request.params.id);
        const user = await findOptionalUser(context, request);
        if (isPatternLocked(pattern, user?.tier ?? 'free')) {
          throw new ApiError('pro_required', 'The steps of this pattern require a session with Pro or a trial');
        }
        return pattern;
      },
    });

    server.route({
      ...getPatternPreviewEndpoint,
      config,
      handler: async ({ params }) => patternPreviewSchema.parse(await getPublishedPattern(context, params.id)),
    });

    server.route({
      ...getCatalogImageEndpoint,
      config,
      handler: async ({ params }, reply) => {
        const bytes = await readImage(context.database.system, params.key);
        return reply.type('image/webp').header('cache-control', 'public, max-age=31536000, immutable').send(bytes);
      },
    });

    registerEditorRoutes(server, context);
  },
};
