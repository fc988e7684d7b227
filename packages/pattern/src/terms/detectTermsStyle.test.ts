import { expect, it } from 'vitest';

import { detectTermsStyle, guessTermsStyle } from './detectTermsStyle';

it.each([
  ['US', 'Row 2: ch 1, sc in each dc'],
  ['US', 'Row 2: ch 3 (counts as dc), miss 1 dc, dc across'],
  ['US', 'Row 1: dc in 4th ch from hook'],
  ['US', 'Written in US terms.\nRow 2: 9 dc'],
  ['US', 'For UK terms, see below.\nRnd 1: 6 sc in ring'],
  ['US', 'Rnd 2: 6 inc'],
  ['UK', 'Row 2: 1htr into each st'],
  ['UK', 'Row 2: 3ch (counts as 1 tr), 1tr in each st'],
  ['UK', 'Row 2: 1ch, 1dc in each st'],
  ['UK', 'UK terms: dc (US sc)\nRnd 1: 6 dc in ring'],
  ['ambiguous', 'Row 2: 4 dc, 4 tr'],
])('detects %s in %j', (termsStyle, text) => {
  expect(detectTermsStyle(text)).toBe(termsStyle);
});

it('guesses UK terms for a spiral of dc', () => {
  expect(guessTermsStyle('Rnd 1: 6 dc in ring\nRnd 2: 2 dc in each st')).toBe('UK');
});

it('guesses US terms without any hint', () => {
  expect(guessTermsStyle('Row 2: 4 dc, 4 tr')).toBe('US');
});
