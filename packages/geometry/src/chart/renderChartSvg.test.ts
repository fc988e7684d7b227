import { describe, expect, it } from 'vitest';

import { renderChartSvg } from './renderChartSvg';
import { createChart } from './testing/createChart';
import { FLAT_SAMPLES } from './testing/flatSamples';
import { ROUND_SAMPLES } from './testing/roundSamples';

const render = (text, options) => renderChartSvg(createChart(text), { termsStyle: 'US', colors: [], ...options });
const getTexts = (svg) => [...svg.matchAll(/<text[^>]*>([^<]*)/g)].map((match) => match[1]);

describe('renderChartSvg', () => {
  it('writes the row numbers, the reading order and the legend', () => {
    expect(getTexts(render(ROUND_SAMPLES.disc))).toEqual([
      ...['1', '2', '3', '4', '5'],
      'Start in the centre and work anticlockwise.',
      ...['magic ring (MR)', 'single crochet (sc)', 'increase (inc)'],
    ]);
  });

  it('names symbols in UK terms', () => {
    expect(getTexts(render(ROUND_SAMPLES.disc, { termsStyle: 'UK' }))).toContain('double crochet (dc)');
  });

  it('mirrors the symbols for a left-handed user', () => {
    expect(render(ROUND_SAMPLES.disc, { isMirrored: true })).toContain('scale(-22 22)');
  });

  it("tints stitches with the pattern's own color", () => {
    const svg = render(FLAT_SAMPLES.waves, { colors: [{ key: 'teal', name: 'Lagoon', hex: '#123456' }] });
    expect(svg).toContain('stroke="#123456"');
  });

  it('escapes the name of a color', () => {
    const svg = render(FLAT_SAMPLES.waves, { colors: [{ key: 'teal', name: '<b>Sea & sky', hex: '#123456' }] });
    expect(getTexts(svg)).toContain('&#60;b&#62;Sea &#38; sky (teal)');
  });

  it('says that it has cropped a chart that is too large for the page', () => {
    const svg = render('Row 1: Sc 200, turn.\nRows 2-200: Ch 1, sc in each st across, turn.');
    expect(getTexts(svg)).toContain('The chart shows the start of the piece.');
  });
});
