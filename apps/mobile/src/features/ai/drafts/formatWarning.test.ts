import { expect, it } from 'vitest';

import { formatWarning } from './formatWarning';

it('makes the section the subject of its finding', () => {
  expect(formatWarning('Tail: is never attached')).toBe('Tail is never attached.');
});

it('makes the pattern the subject of a finding without one', () => {
  expect(formatWarning('is for a baby, so it must not have "buttons"')).toBe(
    'The pattern is for a baby, so it must not have “buttons”.',
  );
});

it('capitalizes a finding that has its own subject', () => {
  expect(formatWarning('a gauge of 4 rows does not suit 20 stitches')).toBe(
    'A gauge of 4 rows does not suit 20 stitches.',
  );
});
