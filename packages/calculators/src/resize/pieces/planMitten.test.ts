import { expect, it } from 'vitest';

import { planResize } from '../planResize';
import { importLines, resizeLines } from '../testing/resizeText';

const MITTEN = [
  'Mittens',
  '',
  'Hand',
  'Ch 24, join with sl st to form a ring.',
  'Rnd 1: sc in each ch around (24)',
  'Rnds 2-10: sc in each st around (24)',
  'Rnd 11: sc 10, inc, sc 2, inc, sc 10 (26)',
  'Rnd 12: sc 10, ch 4, skip 6 sts, sc 10 (20 sc, 4 ch)',
  'Rnd 13: sc in each st and ch around (24)',
  'Rnds 14-24: sc in each st around (24)',
  'Rnd 25: [sc 2, dec] x 6 (18)',
  'Rnd 26: [sc, dec] x 6 (12)',
  'Rnd 27: dec x 6 (6)',
  '',
  'Thumb',
  'Rnd 1: sc in each of the 6 skipped sts, work 4 sc evenly along the chain (10)',
  'Rnds 2-7: sc in each st around (10)',
  'Rnd 8: dec x 5 (5)',
];

it('widens both sides of the gusset equally', () => {
  expect(resizeLines(MITTEN, 1.25)).toContain('Rnd 11: sc 13, inc, sc 2, inc, sc 13 (32)');
});

it('widens the opening and the thumb together', () => {
  expect(resizeLines(MITTEN, 1.25).filter((line) => line.includes('skip'))).toEqual([
    'Rnd 12: sc 13, ch 5, skip 7 sts, sc 12 (25 sc, 5 ch)',
    'Rnd 1: sc in each of the 7 skipped sts, work 5 sc evenly along the chain (12)',
  ]);
});

it('lengthens the cuff, the fingers and the thumb in proportion', () => {
  const labels = resizeLines(MITTEN, 1, 1.25).flatMap((line) => line.match(/^Rnds [\d-]+/) ?? []);

  expect(labels).toEqual(['Rnds 2-13', 'Rnds 17-30', 'Rnds 2-9']);
});

it('rejects a thumb that is picked up in another way', () => {
  const lines = MITTEN.map((line) =>
    line.replace(/sc in each of the 6.*chain/, 'work 10 sc evenly around the opening'),
  );

  expect(planResize(importLines(lines)).code).toBe('dependentPiece');
});
