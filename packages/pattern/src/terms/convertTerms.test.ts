import { describe, expect, it } from 'vitest';

import { importPattern } from '../document/importPattern';
import { createIdSequence } from '../document/testing/createIdSequence';
import { convertPatternTerms, convertTerms } from './convertTerms';

describe.each([
  ['sc, hdc, dc, tr, dtr', 'dc, htr, tr, dtr, trtr'],
  ['3sc, Sc2tog, DC3TOG', '3dc, Dc2tog, TR3TOG'],
  ['FPdc, dcbp, scbl, fsc, esc', 'FPtr, trbp, dcbl, fdc, edc'],
  ['Single crochet, half double crochet, double crochet', 'Double crochet, half treble, treble'],
  ['2 treble crochets', '2 double trebles'],
  ['skip next st, sl st in first sc', 'miss next st, ss in first dc'],
  ['Written in US terms.', 'Written in UK terms.'],
])('%s', (usText, ukText) => {
  it('converts to UK terms', () => {
    expect(convertTerms(usText, 'US', 'UK')).toBe(ukText);
  });

  it('converts from UK terms', () => {
    expect(convertTerms(ukText, 'UK', 'US')).toBe(usText);
  });
});

it('leaves words that only contain a code', () => {
  const text = 'Trim the scarf with scissors, a disc, etc. or skip this step.';
  expect(convertTerms(text, 'US', 'UK')).toBe(text);
});

it('converts the rows of a pattern and keeps their ids', () => {
  const pattern = importPattern('Rnd 1: 6 sc in ring (6)', { createId: createIdSequence() });
  expect(convertPatternTerms(pattern, 'UK')).toMatchObject({
    termsStyle: 'UK',
    sections: [{ rows: [{ id: 'id-2', text: '6 dc in ring (6)' }] }],
  });
});
