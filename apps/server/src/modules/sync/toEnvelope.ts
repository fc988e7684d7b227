import type { RecordEnvelope } from '@crochet/contracts';
import type { Selectable } from 'kysely';

import type { RecordsTable } from './tables';

export type RecordRow = Selectable<RecordsTable>;

export function toEnvelope(row: RecordRow): RecordEnvelope {
  return {
    id: row.id,
    kind: row.kind,
    schemaVersion: row.schema_version,
    updatedAt: row.updated_at.toISOString(),
    deviceId: row.device_id,
    deletedAt: row.deleted_at?.toISOString() ?? null,
    data: JSON.parse(row.data),
  };
}
