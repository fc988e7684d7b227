import { hash } from 'node:crypto';

import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';
import { sql } from 'kysely';

import { RateLimitError } from '../../http/RateLimitError';
import type { ModuleContext } from '../../ServerModule';

export interface RateLimit {
  name: string;
  maxRequestCount: number;
  windowSeconds: number;
}

/** Counts one request by `subject` (a user id, an e-mail address, an IP address) across all server instances. */
export async function enforceRateLimit(
  { database, clock }: Pick<ModuleContext, 'database' | 'clock'>,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const now = clock.now();
  const isWindowOpen = sql`rate_limits.expires_at > ${now}`;
  const window = await database.system
    .insertInto('rate_limits')
    .values({
      key_hash: hash('sha256', `${limit.name}:${subject}`, 'buffer'),
      request_count: 1,
      expires_at: new Date(now.getTime() + limit.windowSeconds * 1000),
    })
    .onConflict((conflict) =>
      conflict.column('key_hash').doUpdateSet({
        request_count: sql`CASE WHEN ${isWindowOpen} THEN rate_limits.request_count + 1 ELSE 1 END`,
        expires_at: sql`CASE WHEN ${isWindowOpen} THEN rate_limits.expires_at ELSE excluded.expires_at END`,
      }),
    )
    .returning(['request_count', 'expires_at'])
    .executeTakeFirstOrThrow();
  if (window.request_count > limit.maxRequestCount) {
    throw new RateLimitError(limit.name, Math.ceil((window.expires_at.getTime() - now.getTime()) / 1000));
  }
}

/** Returns the client's IPv4 address or IPv6 /64 prefix, as a rate limit's subject. */
export function getClientNetwork(request: FastifyRequest): string {
  return normalizeIP(request.ip);
}
