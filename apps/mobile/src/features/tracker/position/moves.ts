import type { Row } from '@crochet/pattern';

import { createCursor, type Cursor, getRowCount, getSteps } from './cursor';
import { getFirstStitchIndex, getFocus, type TapUnit } from './focus';

/** Moves to the start of a row, before its steps. Stops at the first row and after the last. */
export function moveToRow(cursor: Cursor, workedRowIndex: number): Cursor {
  return createCursor(cursor.sequence, Math.min(Math.max(0, workedRowIndex), getRowCount(cursor)));
}

/** Returns `null` if no row has `rowNumber` on the counter. */
export function moveToRowNumber(cursor: Cursor, rowNumber: number): Cursor | null {
  const workedRowIndex = cursor.sequence?.rowNumbers.indexOf(rowNumber) ?? rowNumber - 1;
  return Number.isSafeInteger(workedRowIndex) && workedRowIndex >= 0 ? moveToRow(cursor, workedRowIndex) : null;
}

/**
 * Moves to `row` in the cursor's pass of a row repeat or, failing that, to where it is first worked.
 * Returns `null` for a row after a repeat that the user has not ended, since its number is not known yet.
 */
export function moveToWrittenRow(cursor: Cursor, row: Row): Cursor | null {
  const workedRows = cursor.sequence?.workedRows ?? [];
  const repeatIndex = workedRows[cursor.workedRowIndex]?.repeatIndex;
  const indexInPass = workedRows.findIndex((entry) => entry.row === row && entry.repeatIndex === repeatIndex);
  const index = indexInPass >= 0 ? indexInPass : workedRows.findIndex((entry) => entry.row === row);
  return cursor.sequence?.isAfterOpenRepeat(index) ? null : moveToRow(cursor, index);
}

/** Completes the current step, stitch or run, and rolls over to the next row after the last stitch. */
export function advanceCursor(cursor: Cursor, tapUnit: TapUnit): Cursor {
  const focus = getFocus(cursor, tapUnit);
  switch (focus.kind) {
    case 'step':
      return { ...cursor, stepIndex: cursor.stepIndex + 1 };
    case 'stitches':
      return moveToStitch(cursor, focus.endIndex, focus.row.stitches.length);
    case 'manual':
      return moveToStitch(cursor, cursor.stitchIndex + 1, focus.stitchCount ?? Infinity);
    case 'complete':
      return cursor;
  }
}

/** The inverse of `advanceCursor`. Returns `null` at the start of the section. */
export function retreatCursor(cursor: Cursor, tapUnit: TapUnit): Cursor | null {
  const focus = getFocus(cursor, tapUnit);
  const stitchIndex = focus.kind === 'stitches' ? focus.startIndex : cursor.stitchIndex;
  const firstStitchIndex = focus.kind === 'stitches' ? getFirstStitchIndex(focus.row) : 0;
  if (stitchIndex > firstStitchIndex) {
    return moveToUnitStart({ ...cursor, stitchIndex: stitchIndex - 1 }, tapUnit);
  }
  const stepIndex = Math.min(cursor.stepIndex, getSteps(cursor).length);
  if (stepIndex > 0) {
    return { ...cursor, stepIndex: stepIndex - 1, stitchIndex: 0 };
  }
  if (cursor.workedRowIndex === 0) {
    return null;
  }
  return moveToUnitStart(moveToLastStitch(moveToRow(cursor, cursor.workedRowIndex - 1)), tapUnit);
}

function moveToStitch(cursor: Cursor, stitchIndex: number, stitchCount: number): Cursor {
  return stitchIndex < stitchCount ? { ...cursor, stitchIndex } : moveToRow(cursor, cursor.workedRowIndex + 1);
}

function moveToLastStitch(cursor: Cursor): Cursor {
  const stitchCount = cursor.sequence?.expandRow(cursor.workedRowIndex).stitches.length ?? 0;
  return { ...cursor, stepIndex: getSteps(cursor).length, stitchIndex: Math.max(0, stitchCount - 1) };
}

function moveToUnitStart(cursor: Cursor, tapUnit: TapUnit): Cursor {
  const focus = getFocus(cursor, tapUnit);
  if (focus.kind !== 'stitches') {
    return cursor;
  }
  const startIndex = tapUnit === 'run' ? focus.run.firstStitchIndex : focus.startIndex;
  return { ...cursor, stitchIndex: startIndex > getFirstStitchIndex(focus.row) ? startIndex : 0 };
}
