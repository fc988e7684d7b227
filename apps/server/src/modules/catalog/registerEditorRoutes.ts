import {
  createCollectionEndpoint,
  createPatternEndpoint,
  deleteCollectionEndpoint,
  getEditablePatternEndpoint,
  listCollectionsEndpoint,
  listEditablePatternsEndpoint,
  MAX_IMAGE_BYTES,
  orderCollectionsEndpoint,
  updateCollectionEndpoint,
  updatePatternEndpoint,
  uploadCatalogImageEndpoint,
} from '@crochet/contracts';

import { readUploadedFile } from '../../http/readUploadedFile';
import type { ModuleContext, Server } from '../../ServerModule';
import { saveUploadedImage } from './catalogImages';
import { createCollection, deleteCollection, listCollections, orderCollections, updateCollection } from './collections';
import { createPattern, getEditablePattern, listEditablePatterns, updatePattern } from './editablePatterns';

const config = { access: 'editor' } as const;

export function registerEditorRoutes(server: Server, { database }: ModuleContext): void {
  const { system } = database;

  server.route({ ...listEditablePatternsEndpoint, config, handler: () => listEditablePatterns(system) });
  server.route({
    ...getEditablePatternEndpoint,
    config,
    handler: ({ params }) => getEditablePattern(system, params.id),
  });
  server.route({ ...createPatternEndpoint, config, handler: ({ body }) => createPattern(database, body) });
  server.route({
    ...updatePatternEndpoint,
    config,
    handler: ({ params, body }) => updatePattern(database, params.id, body),
  });

  server.route({ ...listCollectionsEndpoint, config, handler: () => listCollections(system) });
  server.route({ ...createCollectionEndpoint, config, handler: ({ body }) => createCollection(database, body) });
  server.route({
    ...updateCollectionEndpoint,
    config,
    handler: ({ params, body }) => updateCollection(database, params.id, body),
  });
  server.route({
    ...deleteCollectionEndpoint,
    config,
    handler: async ({ params }, reply) => {
      await deleteCollection(database, params.id);
      return reply.status(204).send();
    },
  });
  server.route({
    ...orderCollectionsEndpoint,
    config,
    handler: async ({ body }, reply) => {
      await orderCollections(database, body.ids);
      return reply.status(204).send();
    },
  });

  server.route({
    ...uploadCatalogImageEndpoint,
    config,
    handler: async (request) => ({
      key: await saveUploadedImage(system, await readUploadedFile(request, MAX_IMAGE_BYTES)),
    }),
  });
}
