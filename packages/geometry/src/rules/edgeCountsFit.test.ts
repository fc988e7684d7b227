import { expect, it } from 'vitest';

import { createToy, CUP } from '../source/testing/builders';
import { checkEdgeCountsFit } from './edgeCountsFit';

it('ignores a piece that starts in its own ring and is joined by its own text', () => {
  expect(
    checkEdgeCountsFit(createToy({ name: 'Basket', rows: CUP, attach: { to: 'Body', by: 'end', worked: true } })),
  ).toEqual([]);
});
