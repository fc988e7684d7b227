import type { Position, RowAnchor } from '@crochet/contracts';
import type { PatternContent, Step } from '@crochet/pattern';

import { endPassedRowSteps } from './endPassedRowSteps';
import { getRowSequence } from './getRowSequence';
import { OPEN_REPEAT_ROW_COUNT, type RowSequence } from './RowSequence';
import type { SectionCopyKey } from './sectionCopies';

/** A stored `Position`, resolved against the current text of the pattern. */
export interface Cursor {
  /** `null` in a blank project, whose rows have no instructions and no upper limit. */
  sequence: RowSequence | null;
  /** Equals `getRowCount(cursor)` after the last row. */
  workedRowIndex: number;
  /** The number of completed steps among `getSteps(cursor)`. */
  stepIndex: number;
  /** The number of completed stitches in the row. */
  stitchIndex: number;
}

export function createCursor(sequence: RowSequence | null, workedRowIndex = 0): Cursor {
  return { sequence, workedRowIndex, stepIndex: 0, stitchIndex: 0 };
}

export function getSectionCopyKey({ sequence }: Cursor): SectionCopyKey {
  return sequence?.key ?? { sectionId: null, copyIndex: 0 };
}

export function getRowCount({ sequence }: Cursor): number {
  return sequence?.workedRows.length ?? Infinity;
}

export function getSteps({ sequence, workedRowIndex }: Cursor): readonly Step[] {
  return sequence?.getSteps(workedRowIndex) ?? [];
}

export function getCurrentStep(cursor: Cursor): Step | undefined {
  return cursor.stitchIndex === 0 ? getSteps(cursor)[cursor.stepIndex] : undefined;
}

export function isLastRow(cursor: Cursor): boolean {
  return cursor.workedRowIndex === getRowCount(cursor) - 1;
}

export function isAfterLastRow(cursor: Cursor): boolean {
  return cursor.workedRowIndex >= getRowCount(cursor);
}

export function isAtStart({ workedRowIndex, stepIndex, stitchIndex }: Cursor): boolean {
  return workedRowIndex === 0 && stepIndex === 0 && stitchIndex === 0;
}

/** Returns true when every row and every closing step is done. */
export function isComplete(cursor: Cursor): boolean {
  return isAfterLastRow(cursor) && cursor.stepIndex >= getSteps(cursor).length;
}

/** Returns the index of the cursor's row or, after the last row, of that row. */
export function getAnchorRowIndex(cursor: Cursor): number {
  return Math.max(0, Math.min(cursor.workedRowIndex, getRowCount(cursor) - 1));
}

export function getRowAnchor(cursor: Cursor): RowAnchor {
  const { sequence } = cursor;
  const workedRowIndex = getAnchorRowIndex(cursor);
  const workedRow = sequence?.workedRows[workedRowIndex];
  return {
    ...getSectionCopyKey(cursor),
    rowId: workedRow?.row.id ?? null,
    repeatIndex: workedRow?.repeatIndex ?? 0,
    rowNumber: sequence?.rowNumbers[workedRowIndex] ?? workedRowIndex + 1,
  };
}

export function getPosition(cursor: Cursor): Position {
  return {
    ...getRowAnchor(cursor),
    stepIndex: cursor.stepIndex,
    stitchIndex: cursor.stitchIndex,
    isRowComplete: isAfterLastRow(cursor),
    repeatRowCounts: cursor.sequence?.repeatRowCounts ?? {},
  };
}

/** Returns true for the same stitch of the same section copy, whatever the lengths of its row repeats. */
export function isSamePosition(first: Position, second: Position): boolean {
  const fields = ['sectionId', 'copyIndex', 'rowId', 'rowNumber', 'isRowComplete', 'stepIndex', 'stitchIndex'] as const;
  return fields.every((field) => first[field] === second[field]);
}

/** The inverse of `getPosition`. `pattern` may have been edited since `position` was stored. */
export function resolvePosition(pattern: PatternContent | null, position: Position): Cursor {
  const { stepIndex, stitchIndex } = position;
  const sequence = pattern && getRowSequence(pattern, position, endPassedRowSteps(pattern, position));
  if (!sequence) {
    return { sequence, workedRowIndex: Math.max(0, position.rowNumber - 1), stepIndex, stitchIndex };
  }
  const anchorIndex = sequence.findWorkedRowIndex(position);
  const { rowId, rowNumber } = getRowAnchor(createCursor(sequence, anchorIndex));
  if (sequence.openRepeat && sequence.isAfterOpenRepeat(anchorIndex)) {
    // An edit has opened a repeat that the user is past. Its length follows from the stored row number.
    const rowCount = Math.max(0, OPEN_REPEAT_ROW_COUNT - (rowNumber - position.rowNumber));
    const repeatRowCounts = { ...position.repeatRowCounts, [sequence.openRepeat.stepId]: rowCount };
    return resolvePosition(pattern, { ...position, repeatRowCounts });
  }
  if (position.isRowComplete) {
    return { sequence, workedRowIndex: Math.min(anchorIndex + 1, sequence.workedRows.length), stepIndex, stitchIndex };
  }
  // What was done of a removed row does not count towards the next one.
  const isSameRow = rowId === position.rowId || rowNumber === position.rowNumber;
  return isSameRow
    ? { sequence, workedRowIndex: anchorIndex, stepIndex, stitchIndex }
    : createCursor(sequence, anchorIndex);
}
