import { expect, it } from 'vitest';

import { formatElapsedTime } from './formatElapsedTime';

it.each([
  [-300, null],
  [9, null],
  [27, '20 s'],
  [200, '3 min'],
  [5 * 3_600, '5 h'],
  [50 * 3_600, '2 days'],
])('formats %i seconds as %s', (elapsedSec, expected) => {
  expect(formatElapsedTime(new Date(0).toISOString(), elapsedSec * 1_000)).toBe(expected);
});
