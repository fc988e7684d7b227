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
  /** The driver returns a bigint as a string. */
  revision: string;
}

declare module '../../database/Tables' {
  interface Tables {
    /** Written only by `push_records`, which assigns the revisions. */
    records: RecordsTable;
    clamped_writes: { owner_id: string; write_hash: string; received_at: Date };
  }
}
