import type { Kysely } from 'kysely';

import type { Tables } from '../../database/Tables';
import { findOrCreateAccount } from '../auth/users';

/** Creates the account if its owner has never signed in. */
export async function grantEditorRole(system: Kysely<Tables>, email: string): Promise<void> {
  const id = await findOrCreateAccount(system, email);
  await system.updateTable('users').set({ is_editor: true }).where('id', '=', id).execute();
}

/** Returns whether an account has the address `email`. */
export async function revokeEditorRole(system: Kysely<Tables>, email: string): Promise<boolean> {
  const result = await system
    .updateTable('users')
    .set({ is_editor: false })
    .where('email', '=', email)
    .executeTakeFirst();
  return result.numUpdatedRows > 0n;
}
