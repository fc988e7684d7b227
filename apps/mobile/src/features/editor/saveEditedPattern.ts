import type { Pattern } from '@crochet/pattern';

import { createConflictCopy } from '../../storage/conflictCopies';
import type { RecordStore } from '../../storage/RecordStore';

/** Stores `pattern`. A stored version other than that of `baseUpdatedAt` is kept as a copy, as in a sync conflict. */
export function saveEditedPattern(recordStore: RecordStore, pattern: Pattern, baseUpdatedAt: string | undefined): void {
  const previousRecord = recordStore.getRecord('pattern', pattern.id);
  const record = recordStore.saveRecord('pattern', pattern.id, pattern);
  const hasConflict = previousRecord && baseUpdatedAt !== undefined && previousRecord.updatedAt !== baseUpdatedAt;
  const copy = hasConflict && createConflictCopy(previousRecord, record);
  if (copy) {
    recordStore.addMissingContents([copy]);
  }
}
