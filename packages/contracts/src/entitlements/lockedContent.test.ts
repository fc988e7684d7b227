import { expect, it } from 'vitest';

import { isPatternLocked, isVideoLocked } from './lockedContent';

it.each([
  [true, 'free', true],
  [true, 'trial', false],
  [false, 'free', false],
])('a pattern with isPro %s on %s is locked: %s', (isPro, tier, expected) => {
  expect(isPatternLocked({ isPro }, tier)).toBe(expected);
});

it.each([
  ['magic-ring', 'free', false],
  ['bobble', 'free', true],
  ['bobble', 'pro', false],
])('the %s video on %s is locked: %s', (videoId, tier, expected) => {
  expect(isVideoLocked(videoId, tier)).toBe(expected);
});
