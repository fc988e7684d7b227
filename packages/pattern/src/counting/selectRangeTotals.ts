import type { DocumentRow } from '../document/patternDocument';
import type { TotalNode } from '../parser/syntaxTree';

const BRACKET = /[([{]/;

/** True for the total of "Rnds 4-6: … (24, 30, 36)", which can have one count a row instead of one a size. */
export function mayListRowCounts({ rowNumbers, text }: DocumentRow, [total]: readonly TotalNode[]): boolean {
  const isList = total !== undefined && total.quantity.values.length > 1 && rowNumbers.length > 1;
  return isList && !BRACKET.test(text.slice(total.quantity.start, total.quantity.end));
}

/** True when the number after a range of rows of `stitchCount` counts its rows, or the stitches of all of them. */
function countsWholeRange({ rowNumbers }: DocumentRow, [total]: readonly TotalNode[], stitchCount: number): boolean {
  const value = total?.quantity.values[0];
  const isRangeCount = value === rowNumbers.length || value === rowNumbers.length * stitchCount;
  return rowNumbers.length > 2 && value !== stitchCount && isRangeCount;
}

/** Returns the totals of the last row of `row`, in one of `sizeCount` sizes. `plainCount` is that of a row without shaping. */
export function selectRangeTotals(
  row: DocumentRow,
  totals: readonly TotalNode[],
  plainCount: number | undefined,
  sizeCount: number,
): readonly TotalNode[] {
  if (plainCount !== undefined && countsWholeRange(row, totals, plainCount)) {
    return [];
  }
  return sizeCount === 1 && mayListRowCounts(row, totals)
    ? totals.map((total) => ({ ...total, quantity: { ...total.quantity, values: total.quantity.values.slice(-1) } }))
    : totals;
}
