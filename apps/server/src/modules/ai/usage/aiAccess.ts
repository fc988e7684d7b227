import { ApiError, hasProAccess, type User } from '@crochet/contracts';
import type { FastifyRequest } from 'fastify';

import type { ModuleContext } from '../../../ServerModule';
import { SECONDS_PER_DAY } from '../../../time';
import { getUser } from '../../auth/authorization';
import { enforceRateLimit, getClientNetwork, type RateLimit } from '../../rateLimits/enforceRateLimit';

const HOURLY_PER_USER: RateLimit = { name: 'aiHourlyPerUser', maxRequestCount: 60, windowSeconds: 3600 };
const HOURLY_PER_NETWORK: RateLimit = { name: 'aiHourlyPerNetwork', maxRequestCount: 200, windowSeconds: 3600 };
const DAILY_PER_FREE_USER: RateLimit = {
  name: 'aiDailyPerFreeUser',
  maxRequestCount: 50,
  windowSeconds: SECONDS_PER_DAY,
};
const DAILY_PER_PRO_USER: RateLimit = {
  name: 'aiDailyPerProUser',
  maxRequestCount: 300,
  windowSeconds: SECONDS_PER_DAY,
};

/** Anyone can create anonymous sessions, so they have no free uses. */
export function getAiUser(request: FastifyRequest): User {
  const user = getUser(request);
  if (user.isAnonymous && !hasProAccess(user.tier)) {
    throw new ApiError('account_required', 'Free AI uses require an account');
  }
  return user;
}

/** Counts a request that reaches a provider. This bounds the cost of failed and Pro requests, which use no credit. */
export async function enforceAiRateLimits(context: ModuleContext, request: FastifyRequest): Promise<void> {
  const { id, tier } = getUser(request);
  if (hasProAccess(tier)) {
    await enforceRateLimit(context, HOURLY_PER_USER, id);
    await enforceRateLimit(context, DAILY_PER_PRO_USER, id);
  } else {
    await enforceRateLimit(context, DAILY_PER_FREE_USER, id);
    await enforceRateLimit(context, HOURLY_PER_NETWORK, getClientNetwork(request));
  }
}

export function requireModel<Model>(model: Model | undefined): Model {
  if (model === undefined) {
    throw new ApiError('feature_unavailable', 'No AI model is configured for this endpoint');
  }
  return model;
}
