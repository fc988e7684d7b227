import { batchCalls } from '../../database/batchCalls';
import type { Database } from '../../database/openDatabase';
import type { UserRow } from './users';

/** `expires_at` is null for an unknown token, and `id` is null for a deleted account. */
type SessionRow = { expires_at: Date | null } & (UserRow | { id: null });

export type SessionLookup = (tokenHash: Buffer) => Promise<SessionRow | undefined>;

const FIND_SESSIONS = {
  name: 'find_sessions',
  text: `SELECT expires_at, id, email, is_anonymous, is_editor, tier, pro_expires_at, subscription, created_at
         FROM unnest((SELECT $1::bytea[])) WITH ORDINALITY AS tokens (token_hash, token_index)
         LEFT JOIN LATERAL (
           SELECT * FROM sessions LEFT JOIN users ON users.id = owner_id WHERE token_hash = tokens.token_hash LIMIT 1
         ) AS session ON true
         ORDER BY token_index`,
};

/**
 * Every authenticated request reads its session, so concurrent requests share one round trip. The subqueries keep
 * PostgreSQL on one cached plan of index lookups; a plain join is planned again for each array.
 */
export function createSessionLookup({ systemPool }: Database): SessionLookup {
  return batchCalls(async (tokenHashes: Buffer[]) => {
    const { rows } = await systemPool.query<SessionRow>({ ...FIND_SESSIONS, values: [tokenHashes] });
    return rows;
  });
}
