import type { Position } from '@crochet/contracts';
import type { PatternContent, Step } from '@crochet/pattern';

import { getRowSequence } from './getRowSequence';
import type { RepeatRowCounts } from './RowSequence';
import { listRowSteps } from './rowSteps';

function endSteps(rowCounts: RepeatRowCounts, steps: readonly Step[]): RepeatRowCounts {
  return { ...rowCounts, ...Object.fromEntries(steps.map(({ id }) => [id, rowCounts[id] ?? 0])) };
}

/**
 * Returns `position.repeatRowCounts` with 0 for each row step that `position` has passed without a count. Release 1.0.0
 * stored such positions, and a correction can add a row step before the user's row.
 */
export function endPassedRowSteps(pattern: PatternContent, position: Position): RepeatRowCounts {
  const { sectionId, rowId, isRowComplete, repeatRowCounts } = position;
  const section = pattern.sections.find(({ id }) => id === sectionId);
  const rowSteps = section ? listRowSteps(section) : [];
  const sequence = rowSteps.length > 0 && getRowSequence(pattern, position, endSteps(repeatRowCounts, rowSteps));
  if (!sequence) {
    return repeatRowCounts;
  }
  const isOutsideRowSteps = rowId === null ? isRowComplete : sequence.section.rows.some(({ id }) => id === rowId);
  if (!isOutsideRowSteps) {
    const stepIndex = rowSteps.findIndex(({ id }) => id === rowId);
    return endSteps(repeatRowCounts, rowSteps.slice(0, Math.max(0, stepIndex)));
  }
  const passedSteps = sequence.listStepsUpTo(sequence.findWorkedRowIndex(position) + (isRowComplete ? 1 : 0));
  return endSteps(
    repeatRowCounts,
    rowSteps.filter((step) => passedSteps.includes(step)),
  );
}
