import type { WorkedRow } from '@crochet/pattern';

import { joinLabelParts } from '../../../formatting/formatText';
import { type Cursor, getRowAnchor, getRowCount, getSteps, isAfterLastRow, isComplete } from './cursor';
import { isStepRow } from './rowSteps';

export function getRowNoun({ sequence }: Cursor): 'row' | 'round' {
  return !sequence || sequence.section.constructionType === 'flatRows' ? 'row' : 'round';
}

/** Returns "round 5", or the name of a section without rows. */
export function formatRowName(cursor: Cursor): string {
  if (cursor.sequence?.workedRows.length === 0) {
    return cursor.sequence.name;
  }
  return `${getRowNoun(cursor)} ${getRowAnchor(cursor).rowNumber}`;
}

/** Returns "Arm 1 of 2", or `null` in a project that has one section copy. */
export function getSectionCopyName({ sequence }: Cursor): string | null {
  return sequence && (sequence.pattern.sections.length > 1 || sequence.section.copyCount > 1) ? sequence.name : null;
}

/** Returns "Round 5 of 22" or "Row 137 · pattern row 5 · repeat 34". */
export function formatRowLabel(cursor: Cursor): string {
  return joinLabelParts(listRowLabelParts(cursor));
}

/** Returns "Head · round 5 of 22". */
export function formatPositionLabel(cursor: Cursor): string {
  return joinLabelParts([getSectionCopyName(cursor), ...listRowLabelParts(cursor)]);
}

function listRowLabelParts(cursor: Cursor): string[] {
  const { sequence, workedRowIndex, stepIndex } = cursor;
  const noun = getRowNoun(cursor);
  if (getRowCount(cursor) === 0) {
    return [isComplete(cursor) ? 'all steps done' : `step ${stepIndex + 1} of ${getSteps(cursor).length}`];
  }
  if (isAfterLastRow(cursor)) {
    return [`all ${noun}s done`];
  }
  const lastRowNumber = sequence?.openRepeat ? undefined : sequence?.rowNumbers.at(-1);
  const rowPart = lastRowNumber === undefined ? formatRowName(cursor) : `${formatRowName(cursor)} of ${lastRowNumber}`;
  const workedRow = sequence?.workedRows[workedRowIndex];
  return [rowPart, ...(workedRow ? listPatternRowParts(cursor, workedRow) : [])];
}

/** Locates `workedRow` in the written pattern, unless the number on the counter does. */
function listPatternRowParts(cursor: Cursor, workedRow: WorkedRow): string[] {
  const { row, repeatIndex, repeatStepId } = workedRow;
  const { rowNumber } = getRowAnchor(cursor);
  const noun = getRowNoun(cursor);
  if (isStepRow(workedRow)) {
    return rowNumber === repeatIndex + 1 ? [] : [`${noun} ${repeatIndex + 1} of this step`];
  }
  const patternPart = `pattern ${noun} ${row.index}`;
  if (repeatStepId) {
    return [patternPart, `repeat ${repeatIndex + 1}`];
  }
  return rowNumber === row.index || row.label !== undefined ? [] : [patternPart];
}
