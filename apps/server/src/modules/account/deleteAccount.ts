import type { User } from '@crochet/contracts';

import type { Database } from '../../database/openDatabase';
import { enqueueJob } from '../../jobs/enqueueJob';
import { notifyUsers } from '../sync/ChangeNotifier';

/**
 * Deletes the user's rows by cascade. The same transaction queues the jobs that delete the files (through the trigger
 * on `media_files`) and that revoke Apple's token, so no crash can leave them undone.
 */
export function deleteAccount(database: Database, user: User): Promise<{ needsManualAppleRevocation: boolean }> {
  return database.system.transaction().execute(async (transaction) => {
    const appleIdentities = await transaction
      .selectFrom('identities')
      .select('refresh_token')
      .where('owner_id', '=', user.id)
      .where('provider', '=', 'apple')
      .execute();
    const refreshTokens = appleIdentities.map((identity) => identity.refresh_token);
    for (const refreshToken of refreshTokens.filter((token) => token !== null)) {
      await enqueueJob(transaction, { name: 'revokeAppleToken', payload: { refreshToken } });
    }
    await transaction.deleteFrom('magic_links').where('email', '=', user.email).execute();
    await transaction.deleteFrom('users').where('id', '=', user.id).execute();
    await notifyUsers(transaction, [user.id]);
    return { needsManualAppleRevocation: refreshTokens.includes(null) };
  });
}
