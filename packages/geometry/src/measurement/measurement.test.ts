import { describe, expect, it } from 'vitest';

import { createPattern, writeRectangle, writeTube } from '../source/testing/builders';
import { estimateWorkingMinutes } from './estimateWorkingMinutes';
import { measureFinishedSize } from './measureSize';
import { measureYarn } from './measureYarn';
import { estimateGauge } from './stitchSize';

function createPanel(pieceFields = {}, fields = {}) {
  return createPattern({
    category: 'home',
    pieces: [{ name: 'Panel', rows: writeRectangle(40, 80), ...pieceFields }],
    ...fields,
  });
}

describe('measureFinishedSize', () => {
  it('measures a rectangle from its gauge', () => {
    expect(measureFinishedSize(createPanel())).toEqual({ widthCm: 20, lengthCm: 40 });
  });

  it('uses the rows of a gauge that names no stitch', () => {
    const pattern = { ...createPanel(), gauge: { stitches: 20, rows: 20, sizeCm: 10 } };
    expect(measureFinishedSize(pattern)).toEqual({ widthCm: 20, lengthCm: 40 });
  });

  it('measures a cowl around', () => {
    expect(measureFinishedSize(createPanel({ rows: writeTube(120, 40) }, { category: 'scarves' }))).toEqual({
      circumferenceCm: 60,
      heightCm: 20,
    });
  });

  it('subtracts a folded cuff from the height', () => {
    expect(
      measureFinishedSize(createPanel({ rows: writeTube(120, 56), cuffCm: 4 }, { category: 'scarves' })).heightCm,
    ).toBe(24);
  });

  it('takes the rows of a seamed rectangle as its circumference', () => {
    expect(measureFinishedSize(createPanel({ shape: 'tube' }, { category: 'hats' })).circumferenceCm).toBe(40);
  });

  it('adds up joined motifs', () => {
    const pattern = createPanel({ rows: writeRectangle(20, 20), motifs: { columns: 2, rows: 3 } });
    expect(measureFinishedSize(pattern)).toEqual({ widthCm: 20, lengthCm: 30 });
  });

  it('includes a border', () => {
    const border = {
      name: 'Border',
      rows: 'Rnd 1: work 240 sc evenly around (240)\nRnds 2-4: sc in each st around (240)',
      attach: { to: 'Panel', along: 'all' },
    };
    const pattern = createPattern({ pieces: [{ name: 'Panel', rows: writeRectangle(40, 80) }, border] });
    expect(measureFinishedSize(pattern)).toEqual({ widthCm: 24, lengthCm: 44 });
  });
});

describe('measureYarn', () => {
  it('agrees with the published 1.8 in for a worsted single crochet on a 5 mm hook', () => {
    const pattern = createPanel({}, { yarn: { weight: 4, fiber: 'wool' }, hookMm: 5, gauge: undefined });
    expect(measureYarn(pattern)[0].meters / 3200 / 0.0254).toSatisfy((inches) => Math.abs(inches - 1.8) < 0.1);
  });

  it('doubles for a pair', () => {
    expect(measureYarn(createPanel({}, { pair: true }))[0].meters).toBeCloseTo(
      2 * measureYarn(createPanel())[0].meters,
    );
  });

  it('assigns a colorway to its own color', () => {
    const motifs = { columns: 2, rows: 1, variants: [{}, { colors: ['B'] }] };
    const pattern = createPanel({ rows: writeRectangle(10, 10), motifs }, { colors: { A: 'red', B: 'sky' } });
    expect(measureYarn(pattern).map(({ colorKey, meters }) => [colorKey, Math.round(meters)])).toEqual([
      ['A', 4],
      ['B', 4],
    ]);
  });
});

it('estimates the label gauge of worsted yarn', () => {
  expect(estimateGauge({ yarnWeight: 4, hookMm: 5.5 }, 'sc')).toEqual({
    stitches: 13,
    rows: 15,
    sizeCm: 10,
    stitchName: 'sc',
  });
});

it('estimates about three hours for 3,200 single crochets', () => {
  expect(estimateWorkingMinutes(createPanel()) / 60).toBeCloseTo(3, 0);
});
