import type { DocumentRow } from '../document/patternDocument';
import type { TotalNode } from '../parser/syntaxTree';

const BRACKET = /[([{]/;

/** True for the total of "Rnds 4-6: … (24, 30, 36)", which can have one count a row instead of one a size. */
export function mayListRowCounts({ rowNumbers, text }: DocumentRow, [total]: readonly TotalNode[]): boolean {
  const isList = total !== undefined && total.quantity.values.length > 1 && rowNumbers.length > 1;
  return isList && !BRACKET.test(text.slice(total.quantity.start, total.quantity.end));
}

/** Returns the totals of the last row of `row`, in a pattern of `sizeCount` sizes. */
export function selectRangeTotals(
  row: DocumentRow,
  totals: readonly TotalNode[],
  sizeCount: number,
): readonly TotalNode[] {
  return sizeCount === 1 && mayListRowCounts(row, totals)
    ? totals.map((total) => ({ ...total, quantity: { ...total.quantity, values: total.quantity.values.slice(-1) } }))
    : totals;
}
