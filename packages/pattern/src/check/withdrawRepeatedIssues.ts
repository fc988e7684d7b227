import type { CheckedRow } from './checkResult';

const MIN_SERIES_LENGTH = 3;
/** A single error seldom costs a row more than this share of its stitches. */
const MAX_ERROR_SHARE = 0.25;

function isFarTooShort({ issue }: CheckedRow): boolean {
  if (issue?.kind !== 'countMismatch' || issue.expected === null || issue.found === null) {
    return false;
  }
  const { rule, expected, found } = issue;
  return (rule === 'totalMatches' ? expected / found : found / expected) < 1 - MAX_ERROR_SHARE;
}

/** True for a verified row with shaping, which shows that the designer's notation is understood. */
function endsSeries({ status, previousCount, producedCount }: CheckedRow): boolean {
  return status === 'verified' && previousCount !== null && producedCount !== previousCount;
}

/**
 * When row after row falls far short, they share one cause, which is often a repeat in a notation that is not understood.
 * The first keeps its issue, and the others become unchecked.
 */
export function withdrawRepeatedIssues(rows: CheckedRow[]): void {
  let series: [index: number, row: CheckedRow][] = [];
  rows.forEach((row, index) => {
    if (endsSeries(row) && series.length > 0) {
      series = [];
    } else if (isFarTooShort(row) && series.push([index, row]) >= MIN_SERIES_LENGTH) {
      for (const [memberIndex, member] of series.slice(1 - MIN_SERIES_LENGTH)) {
        rows[memberIndex] = { ...member, producedCount: null, consumedCount: null, status: 'unchecked', issue: null };
      }
    }
  });
}
