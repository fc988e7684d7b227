import { v5 as createUuidV5 } from 'uuid';

import type { RecordKind } from './kinds';

const RECORD_ID_NAMESPACE = 'b6f1c5de-52a7-4c0e-9a43-7d1e08c3f2a9';

/** Returns the same id on every device, for a record that two devices can create independently. */
export function deriveRecordId(kind: RecordKind, ...naturalKey: (string | number | null)[]): string {
  return createUuidV5(JSON.stringify([kind, ...naturalKey]), RECORD_ID_NAMESPACE);
}
