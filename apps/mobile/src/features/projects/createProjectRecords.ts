import { deriveRecordId, MAX_PROJECT_NAME_LENGTH } from '@crochet/contracts';
import type { Pattern } from '@crochet/pattern';

import type { RecordStore } from '../../storage/RecordStore';

export const DEFAULT_PROJECT_NAME = 'My project';

export interface NewProject {
  /** `null` for a blank project. */
  pattern: Pattern | null;
  /** Defaults to the title of `pattern`. */
  name?: string;
}

/** Stores an active project with its own copy of `pattern`. */
export function createProjectRecords(
  recordStore: RecordStore,
  { projectId, createdAt, pattern, name = '' }: NewProject & { projectId: string; createdAt: string },
): void {
  // The copy is written first, so that an interruption cannot leave a project without its pattern.
  if (pattern) {
    recordStore.saveRecord('projectPattern', deriveRecordId('projectPattern', projectId), { projectId, pattern });
  }
  recordStore.saveRecord('project', projectId, {
    name: (name.trim() || pattern?.title.trim() || DEFAULT_PROJECT_NAME).slice(0, MAX_PROJECT_NAME_LENGTH),
    status: 'active',
    patternId: pattern?.id ?? null,
    createdAt,
  });
}
