import { ApiError } from '@crochet/contracts';

/** Rejects an edit that would overwrite a change which its editor has not seen. */
export function assertRevision(stored: { revision: number }, edited: { revision: number }): void {
  if (edited.revision !== stored.revision) {
    throw new ApiError('edit_conflict', `revision must be ${stored.revision}, received ${edited.revision}`);
  }
}
