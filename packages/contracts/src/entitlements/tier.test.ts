import { expect, it } from 'vitest';

import { getCachedTier, getEffectiveTier } from './tier';

const proExpiresAt = '2027-03-01T00:00:00.000Z';

it.each(['trial', 'pro'])('keeps %s until proExpiresAt', (tier) => {
  expect(getEffectiveTier({ tier, proExpiresAt }, Date.parse(proExpiresAt) - 1)).toBe(tier);
});

it.each(['trial', 'pro'])('changes %s to free at proExpiresAt', (tier) => {
  expect(getEffectiveTier({ tier, proExpiresAt }, Date.parse(proExpiresAt))).toBe('free');
});

it.each([
  ['pro', 'pro'],
  ['trial', 'free'],
])('treats %s without proExpiresAt as %s', (tier, expectedTier) => {
  expect(getEffectiveTier({ tier, proExpiresAt: null }, 0)).toBe(expectedTier);
});

it.each([
  ['2027-03-07T23:59:59Z', 'pro'],
  ['2027-03-08T00:00:00Z', 'free'],
])('gives a cached subscription 7 days of grace: at %s it is %s', (timestamp, expectedTier) => {
  expect(getCachedTier({ tier: 'pro', proExpiresAt }, Date.parse(timestamp))).toBe(expectedTier);
});

it('gives a cached trial no grace', () => {
  expect(getCachedTier({ tier: 'trial', proExpiresAt }, Date.parse(proExpiresAt))).toBe('free');
});

it('gives a cancelled subscription no grace', () => {
  const subscription = { store: 'appStore', renewal: 'cancelled' };

  expect(getCachedTier({ tier: 'pro', proExpiresAt, subscription }, Date.parse(proExpiresAt))).toBe('free');
});
