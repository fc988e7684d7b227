import { expect, it } from 'vitest';

import { getSummaryTitle } from './describeSummary';

it.each([
  [6, 0, 0, 'Every row adds up'],
  [5, 1, 0, '1 row needs a fix'],
  [3, 2, 1, '2 rows need a fix'],
  [5, 0, 1, '5 of 6 rows add up'],
  [0, 0, 6, 'Nothing could be checked'],
])('summarizes %i verified, %i incorrect and %i unchecked rows', (verifiedCount, issueCount, uncheckedCount, title) => {
  expect(getSummaryTitle({ verifiedCount, issueCount, uncheckedCount }, 'row')).toBe(title);
});
