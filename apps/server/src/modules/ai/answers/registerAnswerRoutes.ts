import {
  ApiError,
  chatEndpoint,
  checkTokensEndpoint,
  describeYarnEndpoint,
  explainTokensEndpoint,
  MAX_IMAGE_BYTES,
  MAX_RECORDING_SECONDS,
  transcribeEndpoint,
} from '@crochet/contracts';
import type { FastifyRequest } from 'fastify';

import { readUploadedFile } from '../../../http/readUploadedFile';
import type { ModuleContext, Server } from '../../../ServerModule';
import { enforceAiRateLimits, getAiUser, requireModel } from '../usage/aiAccess';
import { enforceAiQuota, getAiUsage } from '../usage/aiCredits';
import { runChargedRequest } from '../usage/runChargedRequest';
import { answerChat } from './answerChat';
import { defineTokens } from './defineTokens';
import { describeYarn } from './describeYarn';

/** The app's 128 kbit/s, with a margin for the container. */
const MAX_AUDIO_BYTES_PER_SECOND = 20_000;

const config = { access: 'session' } as const;

/** The message that follows is charged, so this needs a remaining chat use and takes none. */
async function transcribeUpload(context: ModuleContext, request: FastifyRequest): Promise<{ text: string }> {
  const models = requireModel(context.aiModels);
  const transcribeAudio = requireModel(models.transcribeAudio);
  const user = getAiUser(request);
  const audio = await readUploadedFile(request, MAX_RECORDING_SECONDS * MAX_AUDIO_BYTES_PER_SECOND);
  const { usedCounts } = await getAiUsage(context, user.id);
  enforceAiQuota(context, user, usedCounts.chat ?? 0);
  await enforceAiRateLimits(context, request);
  const text = (await transcribeAudio(audio, AbortSignal.timeout(models.timeoutMs))).trim();
  if (text === '') {
    throw new ApiError('ai_no_speech', 'The transcript is empty');
  }
  return { text };
}

export function registerAnswerRoutes(server: Server, context: ModuleContext): void {
  server.route({
    ...explainTokensEndpoint,
    config,
    handler: (request) =>
      runChargedRequest(context, request, 'explain', (callModel) => defineTokens(callModel, request.body)),
  });

  server.route({
    ...checkTokensEndpoint,
    config,
    handler: (request) =>
      runChargedRequest(context, request, 'check', (callModel) => defineTokens(callModel, request.body)),
  });

  server.route({
    ...describeYarnEndpoint,
    config,
    handler: (request) =>
      runChargedRequest(context, request, 'substitute', (callModel) => describeYarn(callModel, request.body.name)),
  });

  server.route({
    ...chatEndpoint,
    config,
    bodyLimit: MAX_IMAGE_BYTES,
    handler: (request) =>
      runChargedRequest(context, request, 'chat', (callModel) => answerChat(callModel, request.body, request.query)),
  });

  server.route({ ...transcribeEndpoint, config, handler: (request) => transcribeUpload(context, request) });
}
