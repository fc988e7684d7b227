import type { Transaction } from 'kysely';

import type { Tables } from '../../database/Tables';

/** Sets the user's entitlement to that of their longest-lasting subscription. The caller has locked the user. */
export async function updateEntitlement(transaction: Transaction<Tables>, userId: string): Promise<void> {
  const row = await transaction
    .selectFrom('subscriptions')
    .selectAll()
    .where('owner_id', '=', userId)
    .orderBy('expires_at', 'desc')
    .executeTakeFirst();
  await transaction
    .updateTable('users')
    .set(
      row
        ? {
            tier: row.is_trial ? 'trial' : 'pro',
            pro_expires_at: row.expires_at,
            subscription: { store: row.store, renewal: row.renewal },
          }
        : { tier: 'free', pro_expires_at: null, subscription: null },
    )
    .where('id', '=', userId)
    // Pro with no expiry is the operator's grant, which no subscription replaces.
    .where((builder) => builder.or([builder('tier', '!=', 'pro'), builder('pro_expires_at', 'is not', null)]))
    .execute();
}
