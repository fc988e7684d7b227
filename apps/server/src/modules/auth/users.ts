import { getEffectiveTier, type User } from '@crochet/contracts';
import type { Kysely, Selectable } from 'kysely';

import type { Tables } from '../../database/Tables';
import type { UsersTable } from './tables';

export type UserRow = Selectable<UsersTable>;

export function toUser(row: UserRow, now: Date): User {
  const proExpiresAt = row.pro_expires_at?.toISOString() ?? null;
  return {
    id: row.id,
    email: row.email,
    isAnonymous: row.is_anonymous,
    isEditor: row.is_editor,
    tier: getEffectiveTier({ tier: row.tier, proExpiresAt }, now.getTime()),
    proExpiresAt,
    subscription: row.subscription ?? undefined,
    createdAt: row.created_at.toISOString(),
  };
}

/** Returns the id of the account of `email`, which `emailSchema` has normalized. `null` always creates an account. */
export async function findOrCreateAccount(system: Kysely<Tables>, email: string | null): Promise<string> {
  const { id } = await system
    .insertInto('users')
    .values({ email })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function readUser(system: Kysely<Tables>, userId: string, now: Date): Promise<User> {
  const row = await system.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirstOrThrow();
  return toUser(row, now);
}
