import type { Session, User } from '@crochet/contracts';
import type { Transaction } from 'kysely';

import type { Tables } from '../../database/Tables';
import type { ModuleContext, UserMerge } from '../../ServerModule';
import { createSession } from './sessions';
import type { UserRow } from './users';

interface SignIn {
  accountId: string;
  /** The user of the request's bearer token. */
  previousUser: User | undefined;
}

/** The last step of every sign-in method, in the transaction that consumed its credential. */
export async function completeSignIn(
  context: ModuleContext,
  transaction: Transaction<Tables>,
  { accountId, previousUser }: SignIn,
): Promise<Session> {
  if (previousUser?.isAnonymous) {
    await mergeAnonymousUser(context, { transaction, anonymousUserId: previousUser.id, accountId });
  }
  return createSession(transaction, accountId, context.clock.now());
}

async function mergeAnonymousUser(context: ModuleContext, merge: UserMerge): Promise<void> {
  const { transaction, anonymousUserId, accountId } = merge;
  const lockedUsers = transaction.selectFrom('users').selectAll().forUpdate();
  const account = await lockedUsers.where('id', '=', accountId).executeTakeFirstOrThrow();
  const anonymousUser = await lockedUsers.where('id', '=', anonymousUserId).executeTakeFirst();
  if (!anonymousUser) {
    // A concurrent sign-in has merged it.
    return;
  }
  if (getProExpiryTime(anonymousUser) > getProExpiryTime(account)) {
    await transaction
      .updateTable('users')
      .set({ tier: anonymousUser.tier, pro_expires_at: anonymousUser.pro_expires_at })
      .where('id', '=', accountId)
      .execute();
  }
  for (const serverModule of context.serverModules) {
    await serverModule.mergeAnonymousUser?.(context, merge);
  }
  // Without this, the cascade would make the anonymous token report account_deleted.
  await transaction.deleteFrom('sessions').where('owner_id', '=', anonymousUserId).execute();
  await transaction.deleteFrom('users').where('id', '=', anonymousUserId).execute();
}

function getProExpiryTime(user: UserRow): number {
  return user.tier === 'free' ? 0 : (user.pro_expires_at?.getTime() ?? Infinity);
}
