import { listStitchTotals, sumTotals } from '../counting/compareCounts';
import type { CountOptions } from '../counting/countOptions';
import { createRowParser } from '../parser/createRowParser';

/**
 * Returns the number of stitches that `rowText` states for the size `sizeIndex`: 18 for "6 sc and 12 hdc". Pass
 * `parser` to reuse it across rows.
 */
export function getStatedCount(
  rowText: string,
  options: CountOptions = {},
  parser = createRowParser(options),
): number | undefined {
  const statedCount = sumTotals(listStitchTotals(parser.parse(rowText).totals), options.sizeIndex ?? 0);
  return statedCount !== null && Number.isSafeInteger(statedCount) ? statedCount : undefined;
}
