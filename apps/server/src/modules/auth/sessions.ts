import { ApiError, type Session, type User } from '@crochet/contracts';
import type { Kysely } from 'kysely';

import type { Tables } from '../../database/Tables';
import type { ModuleContext } from '../../ServerModule';
import { addDays } from '../../time';
import { createSecret, hashSecret } from './secrets';
import { readUser, toUser } from './users';

/** A session expires after this many days without a request. */
const SESSION_LIFETIME_DAYS = 90;

export async function createSession(system: Kysely<Tables>, userId: string, now: Date): Promise<Session> {
  const accessToken = createSecret();
  await system
    .insertInto('sessions')
    .values({ token_hash: hashSecret(accessToken), owner_id: userId, expires_at: addDays(now, SESSION_LIFETIME_DAYS) })
    .execute();
  return { accessToken, user: await readUser(system, userId, now) };
}

export function createAnonymousSession({ database, clock }: ModuleContext): Promise<Session> {
  return database.system.transaction().execute(async (transaction) => {
    const { id } = await transaction
      .insertInto('users')
      .values({ is_anonymous: true })
      .returning('id')
      .executeTakeFirstOrThrow();
    return createSession(transaction, id, clock.now());
  });
}

/** Returns the user of `accessToken`, and extends the session at most once a day. */
export async function verifySession(
  { database, clock, findSession }: ModuleContext,
  accessToken: string,
): Promise<User> {
  const now = clock.now();
  const tokenHash = hashSecret(accessToken);
  const session = await findSession(tokenHash);
  if (!session?.expires_at) {
    throw new ApiError('unauthenticated', 'The bearer token is unknown or revoked');
  }
  if (session.id === null) {
    throw new ApiError('account_deleted', 'The account of this session was deleted');
  }
  if (session.expires_at <= now) {
    throw new ApiError('unauthenticated', 'The bearer token has expired');
  }
  if (session.expires_at < addDays(now, SESSION_LIFETIME_DAYS - 1)) {
    await database.system
      .updateTable('sessions')
      .set({ expires_at: addDays(now, SESSION_LIFETIME_DAYS) })
      .where('token_hash', '=', tokenHash)
      .execute();
  }
  return toUser(session, now);
}

export async function revokeSession({ database }: ModuleContext, accessToken: string): Promise<void> {
  await database.system.deleteFrom('sessions').where('token_hash', '=', hashSecret(accessToken)).execute();
}
