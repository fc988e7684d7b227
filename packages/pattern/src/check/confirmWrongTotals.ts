import type { CountedRow } from '../counting/countStitches';
import type { CheckedRow, Finding } from './checkResult';

/** True when `row` adds up to its own total, without any unusual interpretation, on `previousCount` stitches. */
function confirmsCount({ assessment, previousCount }: CountedRow, count: number): boolean {
  if (!assessment?.matchesTotal || assessment.cost > 0 || assessment.consumedCount !== count) {
    return false;
  }
  return previousCount === count && assessment.execution.setup.interpretation.flips.length === 0;
}

/** Reports the total of each unchecked row whose computed count fits both the row before it and the row after it. */
export function confirmWrongTotals(rows: CheckedRow[], countedRows: readonly CountedRow[], sizeIndex: number): void {
  countedRows.forEach(({ unconfirmedCount }, index) => {
    const row = rows[index];
    const nextRow = countedRows[index + 1];
    if (unconfirmedCount === null || !row || row.issue || !nextRow || !confirmsCount(nextRow, unconfirmedCount)) {
      return;
    }
    const { sectionIndex, rowIndex, source, previousCount, statedCount } = row;
    const counts = { previousCount, producedCount: unconfirmedCount, consumedCount: previousCount, statedCount };
    const finding: Finding = {
      kind: 'countMismatch',
      rule: 'totalMatches',
      expected: unconfirmedCount,
      found: statedCount,
    };
    const issue = { ...finding, ...counts, sectionIndex, rowIndex, source, sizeIndex, unknownSpans: [] };
    rows[index] = { ...row, ...counts, status: 'issue', issue };
  });
}
