import { STITCHES } from '@crochet/pattern';
import { describe, expect, it } from 'vitest';

import { getStitchSymbol } from './getStitchSymbol';

const countStrokes = (stitch, loop) => getStitchSymbol(stitch, loop).path.match(/M/g).length;

describe('getStitchSymbol', () => {
  it.each(Object.values(STITCHES))('returns finite path data for $id', (stitch) => {
    expect(getStitchSymbol(stitch).path).toMatch(/^M[-\d. MLC]+$/);
  });

  it('gives each stitch its own symbol, except dec, which is sc2tog', () => {
    const paths = Object.values(STITCHES).map((stitch) => getStitchSymbol(stitch).path);
    const duplicateIds = Object.keys(STITCHES).filter((_, index) => paths.lastIndexOf(paths[index]) !== index);
    expect(duplicateIds).toEqual(['dec']);
  });

  it.each([
    ['hdc', 0],
    ['dc', 1],
    ['tr', 2],
    ['dtr', 3],
    ['trtr', 4],
  ])('draws %s as a stem, a bar and %i slashes', (id, slashCount) => {
    expect(countStrokes(STITCHES[id])).toBe(2 + slashCount);
  });

  it('distinguishes the loops that a stitch is worked into', () => {
    const paths = ['both', 'back', 'front', 'third'].map((loop) => getStitchSymbol(STITCHES.sc, loop).path);
    expect(new Set(paths).size).toBe(4);
  });
});
