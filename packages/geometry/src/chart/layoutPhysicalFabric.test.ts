import { describe, expect, it } from 'vitest';

import { layoutPhysicalFabric } from './layoutPhysicalFabric';
import { createGraph } from './testing/createChart';
import { FLAT_SAMPLES } from './testing/flatSamples';

const layoutSample = (text) => layoutPhysicalFabric(createGraph(text).fabrics[0], false, 1.25);

describe('layoutPhysicalFabric', () => {
  it('gives single crochet the height of its aspect ratio', () => {
    const { base, top } = layoutSample(FLAT_SAMPLES.swatch)[2].stitches[0];
    expect(top.y - base.y).toBeCloseTo(0.8);
  });

  it('includes a turning chain only when it counts as a stitch', () => {
    const rows = layoutSample(FLAT_SAMPLES.swatch);
    expect([rows[2].stitches[0].kind, rows[7].stitches[0].kind]).toEqual(['stitch', 'turningChain']);
  });

  it('reverses every second row', () => {
    const rows = layoutSample(FLAT_SAMPLES.swatch).slice(1, 4);
    expect(rows.map(({ isReversed }) => isReversed)).toEqual([false, true, false]);
  });

  it('keeps the last row of a long mesh level', () => {
    const { stitches } = layoutSample(FLAT_SAMPLES.mesh.replace('Rows 4-7', 'Rows 4-201')).at(-1);
    const levels = stitches.filter(({ kind }) => kind === 'stitch').map(({ top }) => top.y);
    expect(Math.max(...levels) - Math.min(...levels)).toBeLessThan(2.5);
  });

  it('stands a stitch square to the slope of a ripple', () => {
    const { base, top, direction } = layoutSample(FLAT_SAMPLES.ripple)[3].stitches[15];
    expect((top.x - base.x) * direction.x + (top.y - base.y) * direction.y).toBeCloseTo(0, 1);
  });
});
