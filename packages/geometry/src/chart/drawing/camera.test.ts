import { describe, expect, it } from 'vitest';

import { getBounds, intersectsBounds } from '../../math/bounds';
import { interpolatePoints } from '../../math/point';
import { createChart, getRowSymbols } from '../testing/createChart';
import { FLAT_SAMPLES } from '../testing/flatSamples';
import { ROUND_SAMPLES } from '../testing/roundSamples';
import { continueRounds, findCurrentRow, getFollowingCamera, getVisibleRegion } from './camera';

const SMALL_VIEWPORT = { width: 280, height: 70 };

describe('getFollowingCamera', () => {
  it.each(Object.entries({ ...FLAT_SAMPLES, ...ROUND_SAMPLES }))(
    'keeps every current stitch of %s in view',
    (_, text) => {
      const chart = createChart(text);
      const hiddenSymbols = chart.rows.flatMap(({ workedRowIndex, shape, offsetY }) =>
        getRowSymbols(shape).filter(({ stitchIndex, stitchEndIndex, foot, top }) => {
          const camera = getFollowingCamera(chart, { workedRowIndex, stitchIndex, stitchEndIndex }, SMALL_VIEWPORT);
          const center = getBounds([interpolatePoints(foot, top, 0.5)], 0);
          return !intersectsBounds(center, offsetY, getVisibleRegion(camera, SMALL_VIEWPORT));
        }),
      );
      expect(hiddenSymbols).toEqual([]);
    },
  );

  it('centers the current stitch of a round that is far larger than the viewport', () => {
    const position = { workedRowIndex: 4, stitchIndex: 0, stitchEndIndex: 1 };
    const chart = createChart(ROUND_SAMPLES.disc);
    const [{ foot, top }] = getRowSymbols(findCurrentRow(chart, position).shape);
    expect(getFollowingCamera(chart, position, { width: 60, height: 60 })).toMatchObject(
      interpolatePoints(foot, top, 0.5),
    );
  });
});

describe('continueRounds', () => {
  const getRingNumbers = (workedRowIndex) =>
    continueRounds(createChart(ROUND_SAMPLES.ball), { workedRowIndex })
      .rows.filter(({ shape }) => shape.band.isClosed)
      .map(({ rowNumber }) => rowNumber);

  it('surrounds the base of a ball with the next three rounds', () => {
    expect(getRingNumbers(4)).toEqual([1, 2, 3, 4, 5, 6, 7, 8]);
  });

  it('keeps the tube opened out once it is being worked', () => {
    expect(getRingNumbers(5)).toEqual([1, 2, 3, 4, 5]);
  });
});

describe('findCurrentRow', () => {
  it.each([
    [11, null],
    [12, 1],
  ])('finds stitch %i of a first row on 12 chains in row %s', (stitchIndex, rowNumber) => {
    const position = { workedRowIndex: 0, stitchIndex, stitchEndIndex: stitchIndex + 1 };
    expect(findCurrentRow(createChart(FLAT_SAMPLES.swatch), position).rowNumber).toBe(rowNumber);
  });
});
