import { expect, it } from 'vitest';

import { getMainChange } from './describeResize';

const original = { widthCm: 20, lengthCm: 150, fields: { width: 'widthCm', length: 'lengthCm' } };

it('names a size by its width', () => {
  expect(getMainChange({ widthCm: 30, lengthCm: 200 }, { original }).resizedCm).toBe(30);
});

it('names a size by its length when the width is unchanged', () => {
  expect(getMainChange({ widthCm: 20, lengthCm: 200 }, { original }).resizedCm).toBe(200);
});
