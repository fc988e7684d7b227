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

it.each([
  ['a range', 'Rnds 2-4: inc, sc to end (15)', 1, '(13)'],
  ['a reference', 'Rnd 2: inc, sc to end (13)\nRnd 3: Repeat Rnd 2', 2, '(14)'],
  ['a row repeat', 'Rnd 2: inc, sc to end (13)\nRepeat Rnd 2 three more times', 3, '(15)'],
])('shows the total of the row that is being worked in %s', (_, rows, workedRowIndex, expectedTotal) => {
  const { sequence } = createCursorAtRow(`Rnd 1: 12 sc in magic ring (12)\n${rows}`);
  expect(splitRowText(sequence.expandRow(workedRowIndex)).at(-1).text).toBe(expectedTotal);
});

it("keeps a row's own total when it is wrong", () => {
  expect(splitSecondRound('[sc 3, inc] x 3 (16)').at(-1)).toBe('(16)');
});
