import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { getBounds } from '../math/bounds';
import { getDistance } from '../math/point';
import { getFollowingCamera } from './drawing/camera';
import { renderChartSvg } from './renderChartSvg';
import { createChart, getRow, getRowSymbols, getStitches } from './testing/createChart';
import { findOverlaps } from './testing/findOverlaps';
import { FLAT_SAMPLES } from './testing/flatSamples';
import { createToyText, ROUND_SAMPLES } from './testing/roundSamples';

const getTops = (text, rowNumber) => getStitches(createChart(text), rowNumber).map(({ top }) => top);
const getRange = (values) => Math.max(...values) - Math.min(...values);
const getWidth = (points) => getRange(points.map(({ x }) => x));

/** Returns the distance from the center to the side of the upright regular polygon that passes through the point. */
function getApothem({ x, y }, sideCount) {
  const angles = Array.from({ length: sideCount }, (_, index) => (2 * Math.PI * index) / sideCount);
  return Math.max(...angles.map((angle) => x * Math.sin(angle) - y * Math.cos(angle)));
}

describe('rows', () => {
  it('places each plain stitch directly above its base', () => {
    const chart = createChart(FLAT_SAMPLES.swatch);
    const getColumns = (rowNumber) => getStitches(chart, rowNumber).map(({ top }) => top.x.toFixed(2));
    expect(getColumns(4)).toEqual(getColumns(3).toReversed());
  });

  it('starts the first row at the right', () => {
    const tops = getTops(FLAT_SAMPLES.swatch, 1);
    expect(tops[0].x - tops.at(-1).x).toBeCloseTo(11);
  });

  it('gives a shaped piece its outline', () => {
    const widths = [1, 6, 11].map((rowNumber) => Math.round(getWidth(getTops(FLAT_SAMPLES.diamond, rowNumber))));
    expect(widths).toEqual([2, 12, 2]);
  });

  it('keeps the unshaped edge of a triangle vertical', () => {
    const edge = [2, 4, 6].map((rowNumber) => getTops(FLAT_SAMPLES.oneSidedTriangle, rowNumber)[0]);
    expect(getWidth(edge)).toBeCloseTo(0);
  });

  it('gives a chevron one peak for each increase', () => {
    const tops = getTops(FLAT_SAMPLES.chevron, 6);
    const isPeak = ({ y }, index) => y < tops[index - 1]?.y - 0.3 && y < tops[index + 1]?.y - 0.3;
    expect(tops.flatMap((top, index) => (isPeak(top, index) ? [index] : []))).toEqual([4, 13, 22]);
  });

  it('fans a shell out from one stitch', () => {
    const shell = getStitches(createChart(FLAT_SAMPLES.shells), 3).slice(1, 6);
    expect(getWidth(shell.map(({ foot }) => foot))).toBeLessThan(0.5);
    expect(getWidth(shell.map(({ top }) => top))).toBeGreaterThan(3);
  });

  it('keeps lace that has more stitches than its foundation rectangular', () => {
    const widths = [1, 5].map((rowNumber) => getWidth(getTops(FLAT_SAMPLES.openFans, rowNumber)));
    expect(getRange(widths)).toBeLessThan(1);
  });

  it('draws no stitch symbol in a row that the engine cannot read', () => {
    const symbols = getRowSymbols(getRow(createChart(FLAT_SAMPLES.unreadableRow), 2).shape);
    expect(new Set(symbols.map(({ stitch }) => stitch))).toEqual(new Set([null]));
  });

  it('keeps the colors of rows that share their geometry', () => {
    const chart = createChart(
      `Row 1: With red, sc 4, turn.\nRows 2-4: Ch 1, sc 4, turn.\nRow 5: With blue, ch 1, sc 4.`,
    );
    const colorKeys = [3, 5].map((rowNumber) => getRowSymbols(getRow(chart, rowNumber).shape).at(-1).colorKey);
    expect(colorKeys).toEqual(['red', 'blue']);
  });

  it.each(['shells', 'mesh', 'moss'])('places only the first few of 200 repeating rows of %s', (name) => {
    const chart = createChart(FLAT_SAMPLES[name].replace('Rows 4-7', 'Rows 4-201'));
    expect(new Set(chart.rows.map(({ shape }) => shape)).size).toBeLessThan(20);
  });
});

describe('rounds', () => {
  it('makes a circle round', () => {
    expect(getRange(getTops(ROUND_SAMPLES.disc, 5).map(({ x, y }) => Math.hypot(x, y)))).toBeCloseTo(0);
  });

  it('works anticlockwise', () => {
    const [first, second] = getTops(ROUND_SAMPLES.disc, 1);
    expect(first.x * second.y - first.y * second.x).toBeLessThan(0);
  });

  it.each([
    ['grannySquare', 4],
    ['solidSquare', 4],
    ['circleInSquare', 4],
    ['hexagon', 6],
  ])('gives %s %i straight sides', (name, sideCount) => {
    const apothems = getTops(ROUND_SAMPLES[name], 4).map((top) => getApothem(top, sideCount));
    expect(getRange(apothems)).toBeLessThan(0.1);
  });

  it('makes an oval longer than it is wide by the length of its chain', () => {
    const { left, top, right, bottom } = getBounds(getTops(ROUND_SAMPLES.oval, 4), 0);
    expect(right - left - (bottom - top)).toBeCloseTo(7, 0);
  });

  it('opens out the rounds of a ball from where its increases end', () => {
    const panels = createChart(ROUND_SAMPLES.ball).panels.map(({ kind, rows }) => [kind, rows.at(-1).rowNumber]);
    expect(panels).toEqual([
      ['rounds', 5],
      ['tube', 14],
    ]);
  });

  it('keeps the stitches of the closing round of a ball near each other', () => {
    const tops = getTops(ROUND_SAMPLES.ball, 14);
    expect(Math.max(...tops.slice(1).map((top, index) => getDistance(tops[index], top)))).toBeLessThan(5.1);
  });
});

describe('any text', () => {
  const STEPS = [
    'sc',
    'dc 3',
    'inc',
    'dc3tog',
    'ch 1',
    'ch 5',
    'skip 2 sts',
    'sl st',
    'join',
    'turn',
    'picot',
    'wobble',
  ];
  const PHRASES = [
    '6 sc in magic ring',
    'dc3tog in next st',
    'sc in each st across',
    'sc in 2nd ch from hook',
    '(2 dc, ch 2, 2 dc) in next ch-sp',
  ];
  const rowArbitrary = fc.array(fc.constantFrom(...STEPS, ...PHRASES), { minLength: 1, maxLength: 6 });

  it('gives finite path data and a camera for every row', () => {
    const property = fc.property(
      fc.constantFrom('Row', 'Rnd'),
      fc.array(rowArbitrary, { maxLength: 5 }),
      (label, rows) => {
        const lines = [...rows, ['sc 6']].map((steps, index) => `${label} ${index + 1}: ${steps.join(', ')}.`);
        const chart = createChart(lines.join('\n'));
        const cameras = chart.rows.map(({ workedRowIndex }) =>
          getFollowingCamera(chart, { workedRowIndex, stitchIndex: 0, stitchEndIndex: 1 }, { width: 300, height: 200 }),
        );
        const output = renderChartSvg(chart, { termsStyle: 'US', colors: [] }) + cameras.flatMap(Object.values).join();
        expect(output).not.toMatch(/NaN|Infinity/);
      },
    );
    fc.assert(property, { seed: 1, numRuns: 200 });
  });
});

describe('overlap', () => {
  it.each(Object.entries({ ...FLAT_SAMPLES, ...ROUND_SAMPLES }))('crosses no symbols in %s', (_, text) => {
    expect(findOverlaps(createChart(text))).toEqual([]);
  });

  it('crosses no symbols in a toy with any increases and decreases', () => {
    const roundArbitrary = fc.array(fc.constantFrom('sc', 'sc', 'sc', 'inc', 'dec'), { minLength: 1, maxLength: 8 });
    const property = fc.property(fc.array(roundArbitrary, { maxLength: 6 }), (rounds) => {
      expect(findOverlaps(createChart(createToyText(rounds)))).toEqual([]);
    });
    fc.assert(property, { seed: 1, numRuns: 60 });
  });
});
