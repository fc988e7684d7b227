import { expect, it } from 'vitest';

import { formatGauge, formatQuantity, formatWorkingTime } from './formatMeasurements';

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
