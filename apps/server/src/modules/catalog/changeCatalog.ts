import { randomUUID } from 'node:crypto';

import type { Transaction } from 'kysely';

import type { Database } from '../../database/openDatabase';
import type { Tables } from '../../database/Tables';

/**
 * Runs every write of patterns or collections. Updating `catalog_state` invalidates the cached catalog of all
 * instances, and its row lock makes concurrent writes run one after another.
 */
export function changeCatalog<Result>(
  database: Database,
  write: (transaction: Transaction<Tables>) => Promise<Result>,
): Promise<Result> {
  return database.system.transaction().execute(async (transaction) => {
    await transaction.updateTable('catalog_state').set({ change_id: randomUUID() }).execute();
    return write(transaction);
  });
}
