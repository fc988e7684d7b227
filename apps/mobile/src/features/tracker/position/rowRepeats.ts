import type { RowRepeat } from '@crochet/pattern';

import { createCursor, type Cursor, getRowAnchor } from './cursor';
import { getRowSequence } from './getRowSequence';
import type { RepeatRowCounts, RowSequence } from './RowSequence';

export interface RepeatEnding {
  /** The last row of the repeat: the one before the cursor, the cursor's own, or the one that completes the pass. */
  kind: 'previousRow' | 'currentRow' | 'currentPass';
  lastRowNumber: number;
  destination: Cursor;
}

/** Returns the open-ended row repeat that the cursor's row belongs to, whether or not the user has ended it. */
export function findOpenEndedRepeat({ sequence, workedRowIndex }: Cursor): RowRepeat | undefined {
  return sequence?.findOpenEndedRepeat(workedRowIndex);
}

/** Returns the ways to end `repeat`, which the cursor is in. */
export function listRepeatEndings(cursor: Cursor, repeat: RowRepeat): RepeatEnding[] {
  const { sequence, workedRowIndex } = cursor;
  const workedRows = sequence?.workedRows ?? [];
  const firstIndex = workedRows.findIndex(({ repeatStepId }) => repeatStepId === repeat.stepId);
  const passEndOffset = workedRows.slice(workedRowIndex).findIndex(({ row }) => row.id === repeat.lastRowId);

  function createEnding(kind: RepeatEnding['kind'], rowOffset: number): RepeatEnding {
    const rowCount = workedRowIndex + rowOffset + 1 - firstIndex;
    const ended = replaceRowCounts(sequence, { ...sequence?.repeatRowCounts, [repeat.stepId]: rowCount });
    return {
      kind,
      lastRowNumber: getRowAnchor(cursor).rowNumber + rowOffset,
      destination: rowOffset < 0 ? createCursor(ended, workedRowIndex) : { ...cursor, sequence: ended },
    };
  }

  const endings = [createEnding('previousRow', -1), createEnding('currentRow', 0)];
  return passEndOffset > 0 ? [...endings, createEnding('currentPass', passEndOffset)] : endings;
}

/** Makes `repeat`, which the cursor is in, open-ended again. */
export function reopenRepeat(cursor: Cursor, repeat: RowRepeat): Cursor {
  const { [repeat.stepId]: _, ...otherRowCounts } = cursor.sequence?.repeatRowCounts ?? {};
  return { ...cursor, sequence: replaceRowCounts(cursor.sequence, otherRowCounts) };
}

function replaceRowCounts(sequence: RowSequence | null, repeatRowCounts: RepeatRowCounts): RowSequence | null {
  return sequence && getRowSequence(sequence.pattern, sequence.key, repeatRowCounts);
}
