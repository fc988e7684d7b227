import type { RowRepeat } from '@crochet/pattern';

import { createCursor, type Cursor, getCurrentStep, getRowAnchor, getSteps } from './cursor';
import { getRowSequence } from './getRowSequence';
import type { RepeatRowCounts, RowSequence } from './RowSequence';
import { isStepRepeat } from './rowSteps';

export interface RepeatEnding {
  /** The last row of the repeat: none, the one before the cursor, the cursor's own, or the one that completes the pass. */
  kind: 'noRows' | 'previousRow' | 'currentRow' | 'currentPass';
  lastRowNumber: number;
  destination: Cursor;
}

/** Returns the open-ended row repeat of the cursor's step or row, whether or not the user has ended it. */
export function findOpenEndedRepeat(cursor: Cursor): RowRepeat | undefined {
  const { sequence, workedRowIndex } = cursor;
  return (
    sequence?.findOpenEndedRepeat(getCurrentStep(cursor)?.id) ??
    sequence?.findOpenEndedRepeat(sequence.workedRows[workedRowIndex]?.repeatStepId)
  );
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
    // The steps before a repeat without rows now precede the next row, and are done.
    const stepIndex = rowCount === 0 ? getSteps(cursor).length : 0;
    return {
      kind,
      lastRowNumber: getRowAnchor(cursor).rowNumber + rowOffset,
      destination:
        rowOffset < 0 ? { ...createCursor(ended, workedRowIndex), stepIndex } : { ...cursor, sequence: ended },
    };
  }

  const hasNoRows = isStepRepeat(repeat) && workedRowIndex === firstIndex;
  const endings = [createEnding(hasNoRows ? 'noRows' : 'previousRow', -1), createEnding('currentRow', 0)];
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
