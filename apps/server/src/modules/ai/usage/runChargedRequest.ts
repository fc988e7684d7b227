import { type AiRequestOptions, type AiTool, ApiError, hasProAccess } from '@crochet/contracts';
import type { FastifyRequest } from 'fastify';

import type { ModuleContext } from '../../../ServerModule';
import type { CallModel } from '../AiModels';
import { enforceAiRateLimits, getAiUser, requireModel } from './aiAccess';
import { type AiUse, confirmAiCredit, type CreditRequest, refundAiCredit, reserveAiCredit } from './aiCredits';

/** Returns the JSON to replay, or `null` if none was kept and the request may run again. */
function getReplay(use: AiUse, { user, tool, requestId }: CreditRequest): string | null {
  if (!use.isCharged) {
    throw new ApiError('ai_request_pending', `Request ${requestId} is in progress`);
  }
  if (use.tool !== tool || (use.result === null && !hasProAccess(user.tier))) {
    throw new ApiError('invalid_request', `requestId ${requestId} has already been used`);
  }
  return use.result;
}

/** Runs `createResult` on a reserved credit, which is charged only if it succeeds. */
export async function runChargedRequest<Result>(
  context: ModuleContext,
  request: FastifyRequest & { query: AiRequestOptions },
  tool: AiTool,
  createResult: (callModel: CallModel) => Promise<Result>,
): Promise<Result> {
  const models = requireModel(context.aiModels);
  const credit = { user: getAiUser(request), tool, requestId: request.query.requestId };
  const existingUse = await reserveAiCredit(context, credit);
  const replay = existingUse && getReplay(existingUse, credit);
  if (replay) {
    return JSON.parse(replay) as Result;
  }
  try {
    await enforceAiRateLimits(context, request);
    const signal = AbortSignal.timeout(models.timeoutMs);
    const result = await createResult((prompt) => models.generateOutput(tool, prompt, signal));
    await confirmAiCredit(context, credit, result);
    return result;
  } catch (error) {
    await refundAiCredit(context, credit);
    throw error;
  }
}
