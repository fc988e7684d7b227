import type { Section, Step, WorkedRow } from '@crochet/pattern';

/**
 * Maps an index of `workedRows` to the steps that precede that row, and `workedRows.length` to the closing steps.
 * The step that words a row repeat precedes the first repeated row.
 */
export function groupStepsByRow(section: Section, workedRows: readonly WorkedRow[]): Map<number, Step[]> {
  const stepsByRow = new Map<number, Step[]>();
  const nextIndexByRowId = new Map<string | null, number>();
  for (const step of section.steps) {
    const workedRowIndex = nextIndexByRowId.get(step.afterRowId) ?? findNextRowIndex(workedRows, step);
    stepsByRow.set(workedRowIndex, [...(stepsByRow.get(workedRowIndex) ?? []), step]);
    const repeatedRowCount = workedRows.filter(({ repeatStepId }) => repeatStepId === step.id).length;
    nextIndexByRowId.set(step.afterRowId, workedRowIndex + repeatedRowCount);
  }
  return stepsByRow;
}

/** A step whose row was deleted moves to the end, as it does in the written pattern. */
function findNextRowIndex(workedRows: readonly WorkedRow[], { afterRowId }: Step): number {
  const rowIndex = workedRows.findIndex(({ row }) => row.id === afterRowId);
  return rowIndex < 0 && afterRowId !== null ? workedRows.length : rowIndex + 1;
}
