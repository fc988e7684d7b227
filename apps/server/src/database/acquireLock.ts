import { sql, type Transaction } from 'kysely';

import type { Tables } from './Tables';

/** Waits for the advisory lock `name`, and holds it until the transaction ends. */
export async function acquireLock(transaction: Transaction<Tables>, name: string): Promise<void> {
  await sql`SELECT pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(transaction);
}
