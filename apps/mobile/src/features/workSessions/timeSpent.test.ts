import { expect, it } from 'vitest';

import { formatDuration } from './timeSpent';

it.each([
  [59, null],
  [2_520, '42 min'],
  [3_600, '1 h'],
  [93_900, '26 h 5 min'],
])('formats %i seconds as %s', (durationSec, expected) => {
  expect(formatDuration(durationSec)).toBe(expected);
});
