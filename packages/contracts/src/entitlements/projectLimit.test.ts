import { expect, it } from 'vitest';

import { canActivateProject, selectProjectsToPause } from './projectLimit';

const limits = { activeProjects: 2, aiUsesPerMonth: 3 };
const hat = { id: 'hat', lastUsedAt: '2027-01-02T00:00:00Z' };
const scarf = { id: 'scarf', lastUsedAt: '2027-01-01T00:00:00Z' };
const whale = { id: 'whale', lastUsedAt: '2027-01-03T00:00:00Z' };

it.each([
  ['free', 1, true],
  ['free', 2, false],
  ['trial', 2, true],
  ['pro', 50, true],
])('%s with %i active projects can activate another: %s', (tier, activeProjectCount, expected) => {
  expect(canActivateProject(activeProjectCount, tier, limits)).toBe(expected);
});

it('pauses the least recently used projects on the free tier', () => {
  expect(selectProjectsToPause([hat, scarf, whale], 'free', limits)).toEqual([scarf]);
});

it('resolves a tie independently of input order', () => {
  const bag = { ...scarf, id: 'bag' };

  expect(selectProjectsToPause([scarf, bag, whale], 'free', limits)).toEqual([scarf]);
  expect(selectProjectsToPause([bag, scarf, whale], 'free', limits)).toEqual([scarf]);
});

it('pauses nothing with Pro access', () => {
  expect(selectProjectsToPause([hat, scarf, whale], 'trial', limits)).toEqual([]);
});
