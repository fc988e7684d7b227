import { expect, it } from 'vitest';

import { sampleEvenly } from './sampleEvenly';

it('keeps every item within the limit', () => {
  expect(sampleEvenly([1, 2, 3], 4)).toEqual([1, 2, 3]);
});

it('keeps the first and the last item past the limit', () => {
  expect(sampleEvenly([1, 2, 3, 4, 5, 6, 7, 8, 9, 10], 4)).toEqual([1, 4, 7, 10]);
});
