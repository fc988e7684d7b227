import fc from 'fast-check';
import { expect, it } from 'vitest';

import { parseNumber } from './parseNumber';

it.each(['5.5', '5,5', '5 1/2', '5-1/2', '11/2', '5½', '5 ½', ' 5.50 ', '5.5mm', '5,5 MM', '５.５'])(
  'parses "%s" as 5.5',
  (text) => {
    expect(parseNumber(text, 'mm')).toBe(5.5);
  },
);

it.each([
  ['1,200', 1200],
  ['1 200', 1200],
  ['1.200', 1200],
  ['1’200', 1200],
  ['1.200,5', 1200.5],
  ['1,200.5', 1200.5],
  ['0,125', 0.125],
  ['.5', 0.5],
  ['5.', 5],
  ['-3', -3],
])('parses "%s" as %d', (text, expected) => {
  expect(parseNumber(text)).toBe(expected);
});

it.each(['', ' ', 'abc', '1/0', '1e9', 'Infinity', 'NaN', '1.2.3', '5 5', '0x10', '9'.repeat(400)])(
  'rejects "%s"',
  (text) => {
    expect(parseNumber(text)).toBeUndefined();
  },
);

it.each(['4 in', '4"', '4″', "4''", '4 inches'])('converts "%s" to the unit of the field', (text) => {
  expect(parseNumber(text, 'cm')).toBe(10.16);
});

it.each(['3.125', '3,125'])('parses "%s" millimeters as a decimal', (text) => {
  expect(parseNumber(text, 'mm')).toBe(3.125);
});

it('converts feet to inches', () => {
  expect(parseNumber('6 ft', 'in')).toBeCloseTo(72);
});

it('rejects a unit that cannot be converted to that of the field', () => {
  expect(parseNumber('4 g', 'cm')).toBeUndefined();
});

it('returns a finite number or undefined for any text', () => {
  const texts = fc.string({ unit: fc.constantFrom(...'0019., /-½em') });

  fc.assert(
    fc.property(texts, (text) => Number.isFinite(parseNumber(text, 'cm') ?? 0)),
    { seed: 1, numRuns: 2000 },
  );
});
