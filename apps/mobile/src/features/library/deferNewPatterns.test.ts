import { expect, it } from 'vitest';

import { deferNewPatterns } from './deferNewPatterns';

const PATTERNS = [{ id: 'new' }, { id: 'hat' }, { id: 'scarf' }];
const KNOWN_IDS = new Set(['hat', 'scarf']);

it('lists a new pattern after the known ones', () => {
  expect(deferNewPatterns(PATTERNS, KNOWN_IDS).map(({ id }) => id)).toEqual(['hat', 'scarf', 'new']);
});

it('orders only the known patterns', () => {
  const patterns = deferNewPatterns(PATTERNS, KNOWN_IDS, (knownPatterns) => knownPatterns.toReversed());

  expect(patterns.map(({ id }) => id)).toEqual(['scarf', 'hat', 'new']);
});
