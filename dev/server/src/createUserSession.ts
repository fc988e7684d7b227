import { randomUUID } from 'node:crypto';

import type { Session, User } from '@crochet/contracts';
import { createSession } from '@crochet/server/modules/auth/sessions';
import { findOrCreateAccount } from '@crochet/server/modules/auth/users';
import type { ModuleContext } from '@crochet/server/ServerModule';

export type UserOptions = Partial<Omit<User, 'id' | 'createdAt'>>;

/**
 * For tests and benchmarks: creates a session without signing in. Each call creates a user, unless `email` names an
 * existing one, whose given fields are then updated.
 */
export async function createUserSession(
  { database, clock }: Pick<ModuleContext, 'database' | 'clock'>,
  { isAnonymous = false, email = `${randomUUID()}@example.com`, isEditor, tier, proExpiresAt }: UserOptions = {},
): Promise<Session> {
  const userId = await findOrCreateAccount(database.system, isAnonymous ? null : email);
  await database.system
    .updateTable('users')
    .set({
      is_anonymous: isAnonymous,
      is_editor: isEditor,
      tier,
      pro_expires_at: typeof proExpiresAt === 'string' ? new Date(proExpiresAt) : proExpiresAt,
    })
    .where('id', '=', userId)
    .execute();
  return createSession(database.system, userId, clock.now());
}
