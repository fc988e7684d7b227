import type { Generated } from 'kysely';

export interface RecordsTable {
  owner_id: Generated<string>;
  id: string;
  kind: string;
  schema_version: number;
  /** JSON. */
  data: string;
  updated_at: Date;
  device_id: string;
  deleted_at: Date | null;
  parent_id: string | null;
  received_at: Date;
  is_cleared: boolean;
  /** The driver returns a bigint as a string. */
  revision: string;
}

declare module '../../database/Tables' {
  interface Tables {
    /** Written only under the lock of the owner's row of `sync_counters`, which assigns the revisions. */
    records: RecordsTable;
    sync_counters: { owner_id: string; revision: string; byte_count: string };
    clamped_writes: { owner_id: string; write_hash: string; received_at: Date };
  }
}
