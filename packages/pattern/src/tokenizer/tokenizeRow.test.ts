import { expect, it } from 'vitest';

import { tokenizeRow } from './tokenizeRow';

function joinTexts(text, options) {
  return tokenizeRow(text, options)
    .map((token) => token.text)
    .join(' ');
}

it.each([
  ['Miss the following Stitches', 'skip next st'],
  ['two Half Double Crochets', '2 hdc'],
  ['front post dc, dcbp', 'fpdc , bpdc'],
  ['sc2tog, 3 dc together, dc 5 tog', 'sc2tog , dc3tog , dc5tog'],
  ['ch-2 sp, turn—15 sc', 'ch 2 sp , turn - 15 sc'],
  ['sl. st. in next st. Rep. from *', 'sl st in next st . rep from *'],
  ['（ｓｃ，ınc）×６', '( sc , inc ) x 6'],
  ['I se in ﬁrst st, dee', '1 sc in first st , dec'],
  ['(4X.V.A)*5', '( 4 sc , inc , dec ) * 5'],
  ['(sc, in) twice', '( sc , inc ) 2 times'],
])('tokenizes "%s"', (text, expected) => {
  expect(joinTexts(text)).toBe(expected);
});

it('maps UK terms to the US stitch ids', () => {
  expect(joinTexts('dc, htr, treble, dc2tog', { termsStyle: 'UK' })).toBe('sc , hdc , dc , sc2tog');
});

it('keeps the source offsets of a merged term', () => {
  expect(tokenizeRow('İNC, slip stitch')[2]).toMatchObject({ start: 5, end: 16 });
});

it.each([
  ['40 (44, 48)', [40, 44, 48]],
  ['40 (44-48) (52-56)', [40, 44, 48, 52, 56]],
  ['2 (-, 3)', [2, 0, 3]],
  ['twice (3 times)', [2, 3]],
  ['5 (7) sts', [5, 7]],
])('merges the size list "%s"', (text, values) => {
  expect(tokenizeRow(text)[0].values).toEqual(values);
});

it.each([
  [1, [12]],
  [2, [12, 14]],
])('reads "12 (14)" in a pattern of %i sizes as %j', (sizeCount, values) => {
  expect(tokenizeRow('12 (14)', { sizeCount })[0].values).toEqual(values);
});
