import { expect, it } from 'vitest';

import { describeDimensions, getMainChange } from './describeResize';

const original = { widthCm: 20, lengthCm: 150, fields: { width: 'widthCm', length: 'lengthCm' } };

it('gives inches as a tape measure shows them', () => {
  expect(describeDimensions(original, { original }, 'in')).toBe('7¾\u00a0in wide and 59\u00a0in long');
});

it('names a size by its width', () => {
  expect(getMainChange({ widthCm: 30, lengthCm: 200 }, { original }).resizedCm).toBe(30);
});

it('names a size by its length when the width is unchanged', () => {
  expect(getMainChange({ widthCm: 20, lengthCm: 200 }, { original }).resizedCm).toBe(200);
});
