import { expect, it } from 'vitest';

import { annotateLengths, formatGauge, formatQuantity, formatWorkingTime } from './formatMeasurements';

it.each([
  ['Repeat until 127 cm long.', 'in', 'Repeat until 127 cm (50 in) long.'],
  ['Leave 2,5cm.', 'in', 'Leave 2,5cm (1 in).'],
  ['Work for 10 inches.', 'cm', 'Work for 10 inches (25.4 cm).'],
])('converts the length in "%s"', (text, units, expectedText) => {
  expect(annotateLengths(text, units)).toBe(expectedText);
});

it.each([
  ['Work for 10 cm (4 in).', 'in'],
  ['Work for 4" [10 cm].', 'cm'],
  ['Work for 1 1/2".', 'cm'],
  ['Work for 10-12 cm.', 'in'],
  ['sc 2 in next st', 'cm'],
])('leaves "%s" unchanged', (text, units) => {
  expect(annotateLengths(text, units)).toBe(text);
});

it('rounds yards up', () => {
  expect(formatQuantity({ name: 'Cotton', qty: 100, unit: 'm' }, 'in')).toBe('110 yd');
});

it('gives a 10 cm swatch as 4 inches', () => {
  expect(formatGauge({ stitches: 16, rows: 18, sizeCm: 10 }, 'in')).toBe('16 stitches and 18 rows measure 4 in.');
});

it.each([
  [1, '5 min'],
  [43, '45 min'],
  [58, '1 hour'],
  [310, '5 hours'],
])('formats %i minutes as %s', (minutes, expectedText) => {
  expect(formatWorkingTime(minutes)).toBe(expectedText);
});
