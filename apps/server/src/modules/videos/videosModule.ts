import { join } from 'node:path';

import {
  ApiError,
  getVideoEndpoint,
  getVideoFileEndpoint,
  isVideoLocked,
  listVideosEndpoint,
  MAX_VIDEO_BYTES,
  replaceVideoEndpoint,
  restoreVideoEndpoint,
} from '@crochet/contracts';
import fastifyStatic from '@fastify/static';

import { readUploadedFile } from '../../http/readUploadedFile';
import type { ModuleContext, Server, ServerModule } from '../../ServerModule';
import { findOptionalUser } from '../auth/authorization';
import { sendStoredFile } from '../media/sendStoredFile';
import { describeVideo, findFilmedVideo, getStorageKey, listVideos, replaceVideo, setFilmedVideo } from './videos';

const RENDERED_VIDEO_DIRECTORY = join(import.meta.dirname, '../../../../../content/videos');
/** The app keeps its own copy, and a shared cache must not hand a Pro video to another user. */
const CACHE_CONTROL = 'private, no-store';

function registerViewerRoutes(server: Server, context: ModuleContext): void {
  server.route({
    ...listVideosEndpoint,
    config: { access: 'public' },
    handler: async () => ({ videos: await listVideos(context) }),
  });

  server.route({
    ...getVideoEndpoint,
    config: { access: 'public' },
    handler: async ({ params: { id } }) => describeVideo(id, await findFilmedVideo(context, id)),
  });

  server.route({
    ...getVideoFileEndpoint,
    config: { access: 'public' },
    handler: async (request, reply) => {
      const { id, version } = request.params;
      const user = await findOptionalUser(context, request);
      if (isVideoLocked(id, user?.tier ?? 'free') && !user?.isEditor) {
        throw new ApiError('pro_required', `Video ${id} requires a session with Pro`);
      }
      const filmed = await findFilmedVideo(context, id);
      if (version !== describeVideo(id, filmed).version) {
        throw new ApiError('not_found', `${version} is not the current version of video ${id}`);
      }
      if (!filmed) {
        return reply.header('cache-control', CACHE_CONTROL).sendFile(`${id}.mp4`);
      }
      const file = { storageKey: getStorageKey(version), contentType: 'video/mp4', byteCount: filmed.byte_count };
      return sendStoredFile(reply, context.mediaStorage, { ...file, cacheControl: CACHE_CONTROL });
    },
  });
}

function registerEditorRoutes(server: Server, context: ModuleContext): void {
  server.route({
    ...replaceVideoEndpoint,
    config: { access: 'editor' },
    handler: async (request) => {
      const { stepStartSeconds, repeatStartSeconds = null } = request.query;
      const bytes = await readUploadedFile(request, MAX_VIDEO_BYTES);
      return replaceVideo(context, request.params.id, bytes, { stepStartSeconds, repeatStartSeconds });
    },
  });

  server.route({
    ...restoreVideoEndpoint,
    config: { access: 'editor' },
    handler: (request) => setFilmedVideo(context, request.params.id),
  });
}

export const videosModule: ServerModule = {
  async registerRoutes(server, context) {
    await server.register(fastifyStatic, { root: RENDERED_VIDEO_DIRECTORY, serve: false, cacheControl: false });
    registerViewerRoutes(server, context);
    registerEditorRoutes(server, context);
  },

  createJobHandlers: (context) => ({
    deleteUnusedVideoFile: async (payload) => {
      const { id, version } = getVideoFileEndpoint.schema.params.parse(payload);
      const filmed = await findFilmedVideo(context, id);
      if (filmed?.version !== version) {
        await context.mediaStorage.deleteFile(getStorageKey(version));
      }
    },
  }),
};
