import { expect, it } from 'vitest';

import { getRemainingAiUses, getUsageMonth } from './aiUsage';

it('counts months in UTC', () => {
  expect(getUsageMonth(Date.parse('2027-01-31T20:00:00-05:00'))).toBe('2027-02');
});

it.each([
  ['free', 2, 1],
  ['free', 10, 0],
  ['trial', 10, null],
])('%s after %i uses has %s remaining', (tier, usedCount, expected) => {
  expect(getRemainingAiUses(usedCount, tier, { activeProjects: 2, aiUsesPerMonth: 3 })).toBe(expected);
});
