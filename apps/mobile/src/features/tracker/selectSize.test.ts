import { expect, it } from 'vitest';

import { selectSize } from './selectSize';

const SIZES = { names: ['S', 'M', 'L', 'XL'], selectedIndex: 1 };

it.each([
  ['Ch 61 (67, 73, 79).', 'Ch 67.'],
  ['Make 40[44:48:52] ch', 'Make 44 ch'],
  ['ch 40 (44-48-52)', 'ch 44'],
  ['until it measures 7 (7.5, 8, 8½)"', 'until it measures 7.5"'],
  ['12" (13", 14", 15") long', '13" long'],
  ['rep once (twice, 3 times, 4 times) more', 'rep twice more'],
  ['in 2nd (3rd, 4th, 5th) ch', 'in 3rd ch'],
  ['sc 3 (-, 4, 5)', 'sc 0'],
  ['sc 10 (12) (14, 16)', 'sc 12'],
  ['sc 10 (12, 14, 16) (30)', 'sc 12 (30)'],
])('shows "%s" as "%s" in the second size', (text, expected) => {
  expect(selectSize(text, SIZES)).toBe(expected);
});

it.each(['[sc, inc] x 6 (18)', 'sc 10 (12, 14)'])('keeps "%s", which does not list every size', (text) => {
  expect(selectSize(text, SIZES)).toBe(text);
});
