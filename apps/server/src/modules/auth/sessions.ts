import { ApiError, type Session, type User } from '@crochet/contracts';
import type { Kysely } from 'kysely';

import type { Tables } from '../../database/Tables';
import type { ModuleContext } from '../../ServerModule';
import { addDays } from '../../time';
import { createSecret, hashSecret } from './secrets';
import { toUser, type UserRow } from './users';

/** A session expires after this many days without a request. */
const SESSION_LIFETIME_DAYS = 90;

type SessionRow = { expires_at: Date } & (UserRow | { id: null });

/** A named statement, which PostgreSQL plans once per connection: it runs on every authenticated request. */
const FIND_SESSION = {
  name: 'find_session',
  text: `SELECT expires_at, id, email, is_anonymous, is_editor, tier, pro_expires_at, created_at
         FROM sessions LEFT JOIN users ON users.id = owner_id WHERE token_hash = $1`,
};

export async function createSession(system: Kysely<Tables>, userId: string, now: Date): Promise<Session> {
  const accessToken = createSecret();
  await system
    .insertInto('sessions')
    .values({ token_hash: hashSecret(accessToken), owner_id: userId, expires_at: addDays(now, SESSION_LIFETIME_DAYS) })
    .execute();
  const row = await system.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirstOrThrow();
  return { accessToken, user: toUser(row, now) };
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
export async function verifySession({ database, clock }: ModuleContext, accessToken: string): Promise<User> {
  const now = clock.now();
  const tokenHash = hashSecret(accessToken);
  const { rows } = await database.systemPool.query<SessionRow>({ ...FIND_SESSION, values: [tokenHash] });
  const [session] = rows;
  if (session?.id === null) {
    throw new ApiError('account_deleted', 'The account of this session was deleted');
  }
  if (!session || session.expires_at <= now) {
    throw new ApiError('unauthenticated', 'The bearer token is unknown, revoked or expired');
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
