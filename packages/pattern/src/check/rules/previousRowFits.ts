import type { CountedRow } from '../../counting/countStitches';
import type { Finding } from '../checkResult';

/** Reports a row that consumes more or fewer stitches than the previous row has. */
export function checkPreviousRowFits({
  hasWrongConsumedCount,
  previousCount,
  consumedCount,
}: CountedRow): Finding | null {
  return hasWrongConsumedCount
    ? { kind: 'countMismatch', rule: 'previousRowFits', expected: previousCount, found: consumedCount }
    : null;
}
