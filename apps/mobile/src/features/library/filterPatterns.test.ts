import { expect, it } from 'vitest';

import { EMPTY_FILTER, filterPatterns } from './filterPatterns';

const PATTERNS = [
  { searchText: 'honey bear', category: 'amigurumi', difficulty: 'easy', yarnWeight: 4, isPro: false },
  { searchText: 'bear hat', category: 'hats', difficulty: 'easy', yarnWeight: 5, isPro: true },
  { searchText: 'lace hat', category: 'hats', difficulty: 'advanced', yarnWeight: 0, isPro: true },
];

it.each([
  [{}, ['honey bear', 'bear hat', 'lace hat']],
  [{ query: 'BÉAR' }, ['honey bear', 'bear hat']],
  [{ category: 'hats' }, ['bear hat', 'lace hat']],
  [{ category: 'hats', difficulty: 'easy' }, ['bear hat']],
  [{ yarnWeight: 0 }, ['lace hat']],
  [{ isFreeOnly: true }, ['honey bear']],
])('applies the filter %j', (filter, expected) => {
  expect(filterPatterns(PATTERNS, { ...EMPTY_FILTER, ...filter }).map(({ searchText }) => searchText)).toEqual(
    expected,
  );
});
