import type { Entitlement, IdentityCredential, Tier } from '@crochet/contracts';
import type { Generated } from 'kysely';

export interface UsersTable {
  id: Generated<string>;
  email: string | null;
  is_anonymous: Generated<boolean>;
  is_editor: Generated<boolean>;
  tier: Generated<Tier>;
  pro_expires_at: Date | null;
  subscription: NonNullable<Entitlement['subscription']> | null;
  created_at: Generated<Date>;
}

interface IdentitiesTable {
  provider: IdentityCredential['provider'];
  subject: string;
  owner_id: string;
  refresh_token: string | null;
}

declare module '../../database/Tables' {
  interface Tables {
    users: UsersTable;
    identities: IdentitiesTable;
    sessions: { token_hash: Buffer; owner_id: string | null; expires_at: Date };
    magic_links: { code_hash: Buffer; email: string; expires_at: Date };
    nonces: { nonce_hash: Buffer; expires_at: Date };
  }
}
