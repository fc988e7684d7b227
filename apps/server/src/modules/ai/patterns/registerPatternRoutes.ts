import {
  type AiRequestOptions,
  type AiTool,
  ApiError,
  type DraftState,
  generateImageEndpoint,
  generatePatternEndpoint,
  getDraftEndpoint,
  MAX_IMAGE_BYTES,
  type PatternDraft,
  patternDraftSchema,
  refinePatternEndpoint,
  scanPhotoEndpoint,
} from '@crochet/contracts';
import type { FastifyRequest } from 'fastify';

import { readUploadedFile } from '../../../http/readUploadedFile';
import type { ModuleContext, Server } from '../../../ServerModule';
import { SECONDS_PER_DAY } from '../../../time';
import { getUser } from '../../auth/authorization';
import { normalizeImage } from '../../media/normalizeImage';
import { enforceRateLimit, type RateLimit } from '../../rateLimits/enforceRateLimit';
import { enforceAiRateLimits, getAiUser, requireModel } from '../usage/aiAccess';
import { type AiUse, findAiUse } from '../usage/aiCredits';
import { runChargedRequest } from '../usage/runChargedRequest';
import { findExamplePatterns } from './findExamplePatterns';
import { generateIllustration } from './generateIllustration';
import { generatePattern, refinePattern, scanPhoto } from './patternTools';
import type { DraftContext } from './writeVerifiedDraft';

const IMAGES_PER_DRAFT: RateLimit = { name: 'aiImagesPerDraft', maxRequestCount: 4, windowSeconds: 3600 };

/** The window outlasts the draft's row in `ai_uses`, so one charged use pays for a bounded number of images. */
const TOTAL_IMAGES_PER_DRAFT: RateLimit = {
  name: 'aiTotalImagesPerDraft',
  maxRequestCount: 8,
  windowSeconds: 60 * SECONDS_PER_DAY,
};
const config = { access: 'session' } as const;

function toDraftState(use: AiUse | undefined): DraftState {
  if (use && !use.isCharged) {
    return { status: 'pending' };
  }
  const draft = patternDraftSchema.safeParse(JSON.parse(use?.result ?? 'null')).data;
  return draft ? { status: 'ready', draft } : { status: 'missing' };
}

export function registerPatternRoutes(server: Server, context: ModuleContext): void {
  const runDraftRequest = (
    request: FastifyRequest & { query: AiRequestOptions },
    tool: AiTool,
    writeDraft: (draftContext: DraftContext) => Promise<PatternDraft>,
  ): Promise<PatternDraft> =>
    runChargedRequest(context, request, tool, (callModel) =>
      writeDraft({ callModel, options: request.query, findExamples: (text) => findExamplePatterns(context, text) }),
    );

  server.route({
    ...generatePatternEndpoint,
    config,
    handler: (request) =>
      runDraftRequest(request, 'generate', (draftContext) => generatePattern(draftContext, request.body)),
  });

  server.route({
    ...refinePatternEndpoint,
    config,
    handler: (request) =>
      runDraftRequest(request, 'generate', (draftContext) => refinePattern(draftContext, request.body)),
  });

  server.route({
    ...scanPhotoEndpoint,
    config,
    handler: async (request) => {
      const photo = await readUploadedFile(request, MAX_IMAGE_BYTES);
      return runDraftRequest(request, 'scan', async (draftContext) =>
        scanPhoto(draftContext, await normalizeImage(photo)),
      );
    },
  });

  server.route({
    ...getDraftEndpoint,
    config,
    handler: async (request) => toDraftState(await findAiUse(context, getUser(request).id, request.params.requestId)),
  });

  server.route({
    ...generateImageEndpoint,
    config,
    handler: async (request, reply) => {
      const { requestId } = request.params;
      const userId = getAiUser(request).id;
      const use = await findAiUse(context, userId, requestId);
      if (use?.tool !== 'generate' || !use.isCharged) {
        throw new ApiError('not_found', `No generated draft has requestId ${requestId}`);
      }
      const draftKey = `${userId}:${requestId.toLowerCase()}`;
      await enforceRateLimit(context, IMAGES_PER_DRAFT, draftKey);
      await enforceRateLimit(context, TOTAL_IMAGES_PER_DRAFT, draftKey);
      await enforceAiRateLimits(context, request);
      const image = await generateIllustration(requireModel(context.aiModels), request.body);
      return reply.type('image/jpeg').send(image);
    },
  });
}
