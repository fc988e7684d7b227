import { describe, expect, it } from 'vitest';

import { createPattern, writeTube } from '../source/testing/builders';
import { checkFitsStandardSize } from './fitsStandardSize';

const PEAK = {
  name: 'Peak',
  rows: 'Row 1: Ch 1, work 30 sc evenly along the edge, turn. (30)\nRows 2-6: Ch 1, sc in each st across, turn. (30)',
  attach: { to: 'Hat', at: { landmark: 'start', side: 'front' }, worked: true },
};

function createHat(roundCount, ...otherPieces) {
  const hat = { name: 'Hat', rows: writeTube(104, roundCount), closeEnd: 'gather' };
  return createPattern({ category: 'hats', fit: 'head woman', pieces: [hat, ...otherPieces] });
}

function createMitten({ fingerRoundCount = 26, thumbRoundCount = 12, closure = { closeEnd: 'gather' } }) {
  const hand = {
    name: 'Hand',
    rows: `${writeTube(40, 20)}
Rnd 21: sc 17, ch 6, skip 6 sts, sc 17 (34 sc, 6 ch)
Rnd 22: sc in each st and ch around (40)
Rnds 23-${20 + fingerRoundCount}: sc in each st around (40)`,
    ...closure,
  };
  const thumb = {
    name: 'Thumb',
    rows: `Rnd 1: work 14 sc evenly around the opening (14)\nRnds 2-${thumbRoundCount}: sc in each st around (14)`,
    attach: { to: 'Hand', at: 'opening', worked: true },
    ...closure,
  };
  return createPattern({ category: 'gloves', fit: 'hand woman M', pieces: [hand, thumb] });
}

describe('hats', () => {
  it('accepts a beanie that reaches the middle of the ear', () => {
    expect(checkFitsStandardSize(createHat(38))).toEqual([]);
  });

  it('rejects a beanie that ends above the ear', () => {
    expect(checkFitsStandardSize(createHat(34))).toEqual([
      { message: 'the length from crown to edge is 17 cm, but must be at least 18.1 cm to fit' },
    ]);
  });

  it('accepts a peaked cap that ends above the ear', () => {
    expect(checkFitsStandardSize(createHat(34, PEAK))).toEqual([]);
  });

  it('accepts a headband of any height', () => {
    const pieces = [{ name: 'Band', rows: writeTube(104, 10) }];
    expect(checkFitsStandardSize(createPattern({ category: 'hats', fit: 'head woman', pieces }))).toEqual([]);
  });
});

describe('mittens', () => {
  it('accepts lengths in proportion to the hand', () => {
    expect(checkFitsStandardSize(createMitten({}))).toEqual([]);
  });

  it('rejects a mitten that is too short for the fingers', () => {
    expect(checkFitsStandardSize(createMitten({ fingerRoundCount: 18 }))).toEqual([
      { message: 'the length from thumb opening to tip is 9 cm, but must be 11.4 to 15.2 cm to fit' },
    ]);
  });

  it('rejects a closed thumb that is too short', () => {
    expect(checkFitsStandardSize(createMitten({ thumbRoundCount: 8 }))).toEqual([
      { message: 'the thumb is 4 cm, but must be 5.3 to 8.0 cm to fit' },
    ]);
  });

  it('accepts short lengths when the tips are open', () => {
    expect(checkFitsStandardSize(createMitten({ fingerRoundCount: 8, thumbRoundCount: 4, closure: {} }))).toEqual([]);
  });
});
