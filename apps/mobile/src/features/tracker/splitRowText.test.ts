import { expect, it } from 'vitest';

import { splitRowText } from './splitRowText';
import { createCursorAtRow } from './testing/builders';

function splitSecondRound(text) {
  const { sequence } = createCursorAtRow(`Rnd 1: 12 sc in magic ring (12)\nRnd 2: ${text}`);
  return splitRowText(sequence.expandRow(1)).map(({ text, run }) => (run ? `<${text}>` : text));
}

it('makes one chip of an instruction that is repeated', () => {
  expect(splitSecondRound('[sc 3, inc] x 3 (15)')).toEqual(['[', '<sc 3>', '<inc>', ']', 'x', '3', '(15)']);
});

it('keeps every word of an unreadable row', () => {
  expect(splitSecondRound('zigzag, then flourish (9)')).toEqual(['zigzag,', 'then', 'flourish', '(9)']);
});
