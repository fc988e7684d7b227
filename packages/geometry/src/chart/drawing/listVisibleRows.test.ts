import { describe, expect, it } from 'vitest';

import { createChart } from '../testing/createChart';
import { ROUND_SAMPLES } from '../testing/roundSamples';
import { getFollowingCamera } from './camera';
import { listVisibleRows } from './listVisibleRows';

const VIEWPORT = { width: 350, height: 200 };
const WIDE_ROWS = 'Row 1: Sc 100, turn.\nRows 2-3: Ch 1, sc in each st across, turn.';

function listRows(text, workedRowIndex, stitchIndex) {
  const chart = createChart(text);
  const position = { workedRowIndex, stitchIndex, stitchEndIndex: stitchIndex + 1 };
  return listVisibleRows(chart, getFollowingCamera(chart, position, VIEWPORT), VIEWPORT, position);
}

describe('listVisibleRows', () => {
  it('distinguishes worked, current and coming rows', () => {
    expect(listRows(WIDE_ROWS, 1, 50).map(({ progress }) => progress)).toMatchObject([
      'worked',
      { stitchIndex: 50 },
      'coming',
    ]);
  });

  it('pins the number of a wide row to the side where the row starts', () => {
    const sides = listRows(WIDE_ROWS, 1, 50).map(({ label }) => label.isPinned && Math.sign(label.x));
    expect(sides).toEqual([1, -1, 1]);
  });

  it('pins a number that the edge of the viewport would cut', () => {
    const { x, y } = listRows(WIDE_ROWS, 0, 0)[0].label;
    const scale = 20;
    const camera = { x: x + 0.1 - VIEWPORT.width / scale / 2, y, scale };
    expect(listVisibleRows(createChart(WIDE_ROWS), camera, VIEWPORT)[0].label.isPinned).toBe(true);
  });

  it('omits the rounds that pass around the viewport', () => {
    const rounds = Array.from({ length: 18 }, (_, index) => `Rnd ${index + 3}: (${index + 1} sc, inc) x 6`);
    const rows = listRows(['Rnd 1: 6 sc in magic ring', 'Rnd 2: inc x 6', ...rounds].join('\n'), 0, 0);
    expect(rows.at(-1).row.rowNumber).toBeLessThan(18);
  });

  it('hides the number of a round only while the marker would cover it', () => {
    const isHidden = (stitchIndex) => listRows(ROUND_SAMPLES.disc, 4, stitchIndex).at(-1).label === null;
    expect([0, 2].map(isHidden)).toEqual([true, false]);
  });
});
