import type { CountedRow } from '../../counting/countStitches';
import type { Finding } from '../checkResult';

/** Reports a stated total that differs from the stitches that the row produces. */
export function checkTotalMatches({ hasWrongTotal, producedCount, statedCount }: CountedRow): Finding | null {
  return hasWrongTotal
    ? { kind: 'countMismatch', rule: 'totalMatches', expected: producedCount, found: statedCount }
    : null;
}
