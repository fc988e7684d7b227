import { expect, it } from 'vitest';

import { findSuggestedPattern, getGreeting, selectPatternLists } from './homeContent';

const TIME = Date.parse('2027-01-15T09:00:00Z');
const LAST_WEEK = { publishedAt: '2027-01-08T09:00:00.000Z' };

function createSummary(id, overrides = {}) {
  return { id, difficulty: 'easy', isPro: false, publishedAt: '2027-01-08T09:01:00.000Z', ...overrides };
}

function selectIds({ newestPatterns, starterPatterns = [], hasPro = false }) {
  return selectPatternLists({ newestPatterns, starterPatterns }, TIME, hasPro).map(({ title, patterns }) => [
    title,
    ...patterns.map(({ id }) => id),
  ]);
}

it.each([
  [4, 'Good evening'],
  [5, 'Good morning'],
  [12, 'Good afternoon'],
  [18, 'Good evening'],
])('greets at hour %i with "%s"', (hour, expected) => {
  expect(getGreeting(hour)).toBe(expected);
});

it('selects only the patterns of the last seven days', () => {
  const newestPatterns = [createSummary('hat'), createSummary('bag', LAST_WEEK)];

  expect(selectIds({ newestPatterns })).toEqual([['New this week', 'hat']]);
});

it('falls back to the latest patterns in a week with none', () => {
  expect(selectIds({ newestPatterns: [createSummary('bag', LAST_WEEK)] })).toEqual([['Latest patterns', 'bag']]);
});

it('orders new patterns by access and then by difficulty', () => {
  const newestPatterns = [
    createSummary('shawl', { isPro: true, difficulty: 'advanced' }),
    createSummary('hat', { isPro: true }),
    createSummary('throw', { difficulty: 'advanced' }),
  ];

  expect(selectIds({ newestPatterns })).toEqual([['New this week', 'throw', 'hat', 'shawl']]);
});

it('does not repeat a new pattern among the starter patterns', () => {
  const starterPatterns = [createSummary('hat'), createSummary('bag', LAST_WEEK)];

  expect(selectIds({ newestPatterns: starterPatterns, starterPatterns })).toEqual([
    ['New this week', 'hat'],
    ['Free and easy', 'bag'],
  ]);
});

it.each([
  [false, ['Free and easy', 'bag']],
  [true, ['New this week', 'hat']],
])('in a week of Pro patterns, with hasPro %s, starts with %j', (hasPro, expected) => {
  const newestPatterns = [createSummary('hat', { isPro: true })];

  expect(selectIds({ newestPatterns, starterPatterns: [createSummary('bag')], hasPro })[0]).toEqual(expected);
});

it.each([
  [[], 'scarf'],
  [['scarf'], 'hat'],
  [['hat', 'shawl'], 'cushion'],
  [['cushion'], undefined],
  [['shawl', null], undefined],
])('after projects of %j, suggests %s', (projectPatternIds, expectedId) => {
  const sequence = ['scarf', 'hat', 'cushion'].map((id) => createSummary(id));

  expect(findSuggestedPattern(sequence, projectPatternIds)?.id).toBe(expectedId);
});
