import type { CountedRow } from '../../counting/countStitches';
import type { Finding } from '../checkResult';

/** Reports an open-ended repeat that does not fit the previous row a whole number of times. */
export function checkRepeatFits({ requiredCount, previousCount }: CountedRow): Finding | null {
  return requiredCount === null
    ? null
    : { kind: 'badRepeat', rule: 'repeatFits', expected: requiredCount, found: previousCount };
}
