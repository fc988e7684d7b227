import { expect, it } from 'vitest';

import { getGreeting, selectNewPatterns } from './homeContent';

const PATTERNS = [{ publishedAt: '2027-01-08T09:00:00.000Z' }, { publishedAt: '2027-01-01T09:00:00.000Z' }];

it.each([
  [4, 'Good evening'],
  [5, 'Good morning'],
  [12, 'Good afternoon'],
  [18, 'Good evening'],
])('greets at hour %i with "%s"', (hour, expected) => {
  expect(getGreeting(hour)).toBe(expected);
});

it('selects only the patterns of the last seven days', () => {
  expect(selectNewPatterns(PATTERNS, Date.parse('2027-01-15T08:59:00Z'))).toEqual({
    title: 'New this week',
    patterns: [PATTERNS[0]],
  });
});

it('falls back to the latest patterns in a week with none', () => {
  expect(selectNewPatterns(PATTERNS, Date.parse('2027-01-15T09:00:00Z'))).toEqual({
    title: 'Latest patterns',
    patterns: PATTERNS,
  });
});
