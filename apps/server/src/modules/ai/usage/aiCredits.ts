import {
  type AiTool,
  type AiUsage,
  ApiError,
  getRemainingAiUses,
  getUsageMonth,
  MAX_AI_TIMEOUT_MS,
  type User,
} from '@crochet/contracts';
import { sql, type Transaction } from 'kysely';

import { acquireLock } from '../../../database/acquireLock';
import type { Tables } from '../../../database/Tables';
import type { ModuleContext } from '../../../ServerModule';

/** Longer than any request, so that only a crash lets a lease expire. */
const LEASE_MS = MAX_AI_TIMEOUT_MS + 30_000;

export interface CreditRequest {
  user: User;
  tool: AiTool;
  requestId: string;
}

export interface AiUse {
  tool: AiTool;
  isCharged: boolean;
  /** JSON. */
  result: string | null;
}

/** The lock is a statement of its own, so that the statements after it see the commits of its earlier holders. */
function runWithCreditLock<Result>(
  { database, clock }: ModuleContext,
  userId: string,
  callback: (transaction: Transaction<Tables>, now: Date) => Promise<Result>,
): Promise<Result> {
  return database.runAsUser(userId, async (transaction) => {
    await acquireLock(transaction, `aiCredits:${userId}`);
    return callback(transaction, clock.now());
  });
}

function selectUse(transaction: Transaction<Tables>, requestId: string, now: Date): Promise<AiUse | undefined> {
  return transaction
    .selectFrom('ai_uses')
    .select(['tool', 'result', sql<boolean>`expires_at = 'infinity'`.as('isCharged')])
    .where('request_id', '=', requestId)
    .where('expires_at', '>', now)
    .executeTakeFirst();
}

/** Returns the charged or reserved use of `requestId`. */
export function findAiUse(context: ModuleContext, userId: string, requestId: string): Promise<AiUse | undefined> {
  return context.database.runAsUser(userId, (transaction) => selectUse(transaction, requestId, context.clock.now()));
}

export async function getAiUsage({ database, clock }: ModuleContext, userId: string): Promise<AiUsage> {
  const month = getUsageMonth(clock.now().getTime());
  const rows = await database.runAsUser(userId, (transaction) =>
    transaction
      .selectFrom('ai_uses')
      .select(['tool', sql<number>`count(*)::int`.as('usedCount')])
      .where('month', '=', month)
      .where('expires_at', '=', 'infinity')
      .groupBy('tool')
      .execute(),
  );
  return { month, usedCounts: Object.fromEntries(rows.map(({ tool, usedCount }) => [tool, usedCount])) };
}

export function enforceAiQuota({ settings }: ModuleContext, { tier }: User, usedCount: number): void {
  if (getRemainingAiUses(usedCount, tier, settings.freeLimits) === 0) {
    throw new ApiError(
      'ai_quota_exceeded',
      `The free tier has ${settings.freeLimits.aiUsesPerMonth} uses of each tool a month`,
    );
  }
}

/** Reserves a credit and returns `undefined`, or returns the use that already has this request id. */
export function reserveAiCredit(context: ModuleContext, request: CreditRequest): Promise<AiUse | undefined> {
  const { user, tool, requestId } = request;
  return runWithCreditLock(context, user.id, async (transaction, now) => {
    const existingUse = await selectUse(transaction, requestId, now);
    if (existingUse) {
      return existingUse;
    }
    const month = getUsageMonth(now.getTime());
    const { chargedCount, totalCount } = await transaction
      .selectFrom('ai_uses')
      .select([
        sql<number>`count(*) FILTER (WHERE expires_at = 'infinity')::int`.as('chargedCount'),
        sql<number>`count(*)::int`.as('totalCount'),
      ])
      .where('month', '=', month)
      .where('tool', '=', tool)
      .where('expires_at', '>', now)
      .executeTakeFirstOrThrow();
    enforceAiQuota(context, user, chargedCount);
    // A reserved credit can still be refunded, so this is not a reason to show the paywall.
    if (getRemainingAiUses(totalCount, user.tier, context.settings.freeLimits) === 0) {
      throw new ApiError('ai_request_pending', `The remaining ${tool} credits are reserved by requests in progress`);
    }
    const lease = { tool, month, reserved_at: now, expires_at: new Date(now.getTime() + LEASE_MS) };
    await transaction
      .insertInto('ai_uses')
      .values({ request_id: requestId, ...lease })
      .onConflict((conflict) => conflict.columns(['owner_id', 'request_id']).doUpdateSet(lease))
      .execute();
    return undefined;
  });
}

/** Charges nothing if the lease has expired, since another request may have taken the credit. */
export async function confirmAiCredit(context: ModuleContext, request: CreditRequest, result: unknown): Promise<void> {
  const { user, requestId } = request;
  await runWithCreditLock(context, user.id, (transaction, now) =>
    transaction
      .updateTable('ai_uses')
      // A result reveals its input, and no input of an anonymous user is kept.
      .set({ expires_at: 'infinity', result: user.isAnonymous ? null : JSON.stringify(result) })
      .where('request_id', '=', requestId)
      .where('expires_at', '>', now)
      .execute(),
  );
}

export async function refundAiCredit({ database }: ModuleContext, { user, requestId }: CreditRequest): Promise<void> {
  await database.runAsUser(user.id, (transaction) =>
    transaction
      .deleteFrom('ai_uses')
      .where('request_id', '=', requestId)
      .where('expires_at', '<>', 'infinity')
      .execute(),
  );
}
