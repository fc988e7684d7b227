import { deleteMediaEndpoint, getMediaEndpoint, MAX_IMAGE_BYTES, uploadMediaEndpoint } from '@crochet/contracts';
import { z } from 'zod';

import { readUploadedFile } from '../../http/readUploadedFile';
import type { ServerModule } from '../../ServerModule';
import { getUser } from '../auth/authorization';
import { enforceRateLimit, type RateLimit } from '../rateLimits/enforceRateLimit';
import { normalizeImage } from './normalizeImage';
import { sendStoredFile } from './sendStoredFile';
import { deleteUnreferencedFile, deleteUserFile, getUserFile, saveUserFile } from './userFiles';

const UPLOADS_PER_USER: RateLimit = { name: 'uploadsPerUser', maxRequestCount: 120, windowSeconds: 60 };
const fileDeletionSchema = z.object({ storageKey: z.string() });

export const mediaModule: ServerModule = {
  registerRoutes(server, context) {
    server.route({
      ...uploadMediaEndpoint,
      config: { access: 'account' },
      handler: async (request) => {
        const userId = getUser(request).id;
        await enforceRateLimit(context, UPLOADS_PER_USER, userId);
        const image = await normalizeImage(await readUploadedFile(request, MAX_IMAGE_BYTES));
        return { key: await saveUserFile(context, userId, image, request.query.key) };
      },
    });

    server.route({
      ...getMediaEndpoint,
      config: { access: 'account' },
      handler: async (request, reply) => {
        const file = await getUserFile(context, getUser(request).id, request.params.key);
        await sendStoredFile(reply, context.mediaStorage, { ...file, cacheControl: 'private, no-store' });
      },
    });

    server.route({
      ...deleteMediaEndpoint,
      config: { access: 'account' },
      handler: async (request, reply) => {
        await deleteUserFile(context, getUser(request).id, request.params.key);
        return reply.status(204).send();
      },
    });
  },

  createJobHandlers: (context) => ({
    deleteUnreferencedFile: (payload) => deleteUnreferencedFile(context, fileDeletionSchema.parse(payload).storageKey),
  }),
};
