import { expect, it } from 'vitest';

import { createPattern, writeRectangle } from '../source/testing/builders';
import { checkGlovesHaveThumbs } from './glovesHaveThumbs';

function createSeamedMittWithCuff(note) {
  const hand = { name: 'Hand', rows: writeRectangle(32, 20), shape: 'tube', seam: 'sides', note };
  const cuff = {
    name: 'Cuff',
    rows: 'Rnd 1: work 32 sc evenly around the edge (32)\nRnds 2-6: sc in each st around (32)',
    attach: { to: 'Hand', at: 'start', by: 'start', worked: true },
  };
  return createPattern({ category: 'gloves', pieces: [hand, cuff] });
}

it('accepts a thumb gap in the seam of a mitt with a cuff in rounds', () => {
  expect(checkGlovesHaveThumbs(createSeamedMittWithCuff('Leave a 4 cm gap for the thumb.'))).toEqual([]);
});

it('rejects a mitt with a cuff in rounds and a closed seam', () => {
  expect(checkGlovesHaveThumbs(createSeamedMittWithCuff('Match the stripes.'))).toEqual([
    { message: 'has no opening for the thumb' },
  ]);
});
