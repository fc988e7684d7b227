import { expect, it } from 'vitest';

import { interleaveFreePatterns } from './interleaveFreePatterns';

/** An id in upper case is a Pro pattern. */
function interleaveIds(ids) {
  const patterns = [...ids].map((id) => ({ id, isPro: id === id.toUpperCase(), difficulty: 'easy' }));
  return interleaveFreePatterns(patterns)
    .map(({ id }) => id)
    .join('');
}

it.each([
  ['ABCDabcdef', 'abcABdefCD'],
  ['ABCDEa', 'aABCDE'],
  ['Aabcde', 'abcAde'],
  ['', ''],
])('orders "%s" as "%s"', (ids, expected) => {
  expect(interleaveIds(ids)).toBe(expected);
});

it('puts a free pattern for beginners before a newer advanced one', () => {
  const patterns = [
    { difficulty: 'advanced', isPro: false },
    { difficulty: 'beginner', isPro: false },
  ];

  expect(interleaveFreePatterns(patterns)).toEqual(patterns.toReversed());
});
