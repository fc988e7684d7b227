import { expect, it } from 'vitest';

import { createPattern } from '../tracker/testing/builders';
import { listUsedStitches } from './listUsedStitches';

function listStitchIds(text) {
  return listUsedStitches(createPattern(text)).map(({ id }) => id);
}

it('lists each stitch once, in order of first use', () => {
  expect(listStitchIds('Rnd 1: 6 sc in magic ring\nRnd 2: ch 1, [sc, inc] x 3')).toEqual(['mr', 'sc', 'ch', 'inc']);
});

it('does not take a ring of chains for a magic ring', () => {
  expect(listStitchIds('Ch 4, join to form a ring.\nRnd 1: 8 sc in ring')).toEqual(['sc']);
});
