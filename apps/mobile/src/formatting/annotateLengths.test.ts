import { expect, it } from 'vitest';

import { annotateLengths } from './annotateLengths';

it.each([
  ['Repeat until 127 cm long.', 'in', 'Repeat until 127 cm (50 in) long.'],
  ['Leave 2,5cm.', 'in', 'Leave 2,5cm (1 in).'],
  ['Leave a 30 cm tail.', 'in', 'Leave a 30 cm (12 in) tail.'],
  ['Trim to 2 cm.', 'in', 'Trim to 2 cm (¾ in).'],
  ['Fits 8.9–9.8 cm.', 'in', 'Fits 8.9–9.8 cm (3½–3¾ in).'],
  ['Block to 10 x 20".', 'cm', 'Block to 10 x 20" (25.4 x 50.8 cm).'],
  ['Work for 10 inches.', 'cm', 'Work for 10 inches (25.4 cm).'],
])('converts the length in "%s"', (text, units, expectedText) => {
  expect(annotateLengths(text, units)).toBe(expectedText);
});

it.each([
  ['Work for 10 cm (4 in).', 'in'],
  ['Work for 4" [10 cm].', 'cm'],
  ['Work for 1 1/2".', 'cm'],
  ['About 11 cm (4½").', 'in'],
  ['The "ch 3" counts as a stitch.', 'cm'],
  ['“sc 2” means one in each of two stitches.', 'cm'],
  ['sc 2 in next st', 'cm'],
])('leaves "%s" unchanged', (text, units) => {
  expect(annotateLengths(text, units)).toBe(text);
});
