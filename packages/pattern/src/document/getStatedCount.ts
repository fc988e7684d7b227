import type { CountOptions } from '../counting/countOptions';
import { parseRow } from '../parser/parseRow';

/** Returns the number of stitches that `rowText` states for the size `sizeIndex`: 18 for "6 sc and 12 hdc". */
export function getStatedCount(rowText: string, options: CountOptions = {}): number | undefined {
  const counts = parseRow(rowText, options)
    .totals.filter(({ unit }) => unit === 'stitch')
    .map(({ quantity: { values } }) => values[options.sizeIndex ?? 0] ?? values[0] ?? 0);
  const statedCount = counts.reduce((sum, count) => sum + count, 0);
  return counts.length > 0 && Number.isSafeInteger(statedCount) ? statedCount : undefined;
}
