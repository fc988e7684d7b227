import { expect, it } from 'vitest';

import { Frame } from '../point';
import { paintShape } from '../pose/pose';
import { createFrameRenderer } from './createFrameRenderer';
import { loadSprites } from './sprites';

const WIDTH = 100;
const renderFrame = createFrameRenderer(WIDTH, { left: -50, top: -50, size: WIDTH, fadeY: 500 }, await loadSprites());

const createRedStrand = (z) => [
  paintShape(
    [
      [-40, 0, z],
      [40, 0, z],
    ],
    [255, 0, 0],
  ),
];
const createGreenStrand = (z) => [
  paintShape(
    [
      [0, -40, z],
      [0, 40, z],
    ],
    [0, 255, 0],
  ),
];
const HOOK_THROUGH_CENTER = new Frame([-100, 0, 0], 0);

/** Returns the strongest channel of the middle pixel. The hook is blue. */
function getCenterChannel(pose) {
  const pixels = renderFrame({ hook: new Frame([0, -500, 0], 0), piercingOffset: -Infinity, props: [], ...pose });
  const channels = [...pixels.subarray(4 * (WIDTH / 2) * (WIDTH + 1)).subarray(0, 3)];
  return ['red', 'green', 'blue'][channels.indexOf(Math.max(...channels))];
}

it('paints the nearer strand over the further one', () => {
  expect(getCenterChannel({ strands: [createRedStrand(-60), createGreenStrand(-120)] })).toBe('red');
});

it('paints a higher layer of the fabric over a nearer strand', () => {
  const layeredStrand = [{ ...createGreenStrand(-120)[0], layer: 1 }];
  expect(getCenterChannel({ strands: [createRedStrand(-60), layeredStrand] })).toBe('green');
});

it('paints the hook over the fabric', () => {
  expect(getCenterChannel({ strands: [createGreenStrand(-120)], hook: HOOK_THROUGH_CENTER })).toBe('blue');
});

it('paints the fabric over the part of the hook that has pierced it', () => {
  expect(getCenterChannel({ strands: [createGreenStrand(-120)], hook: HOOK_THROUGH_CENTER, piercingOffset: 150 })).toBe(
    'green',
  );
});
