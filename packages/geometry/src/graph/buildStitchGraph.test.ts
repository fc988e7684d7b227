import { describe, expect, it } from 'vitest';

import { createGraph } from '../chart/testing/createChart';
import { FLAT_SAMPLES } from '../chart/testing/flatSamples';
import { ROUND_SAMPLES } from '../chart/testing/roundSamples';

const getRows = (text) => createGraph(text).fabrics[0].rows;

describe('buildStitchGraph', () => {
  it('connects increases and decreases to their bases', () => {
    const { nodes } = getRows('Rnd 1: 4 sc in magic ring\nRnd 2: inc, dec, sc')[1].structure;
    expect(nodes.map(({ baseIndexes }) => baseIndexes)).toEqual([[0], [0], [1, 2], [3]]);
  });

  it('makes a turning chain one node', () => {
    const [node] = getRows(FLAT_SAMPLES.swatch)[6].structure.nodes;
    expect(node).toMatchObject({ kind: 'turningChain', stitchCount: 3, isCounted: true });
  });

  it.each([
    ['line', FLAT_SAMPLES.swatch],
    ['line', ROUND_SAMPLES.cowl],
    ['oval', ROUND_SAMPLES.oval],
    ['ring', ROUND_SAMPLES.hat],
    ['ring', 'Rnd 1: Ch 2, 6 sc in 2nd ch from hook.'],
  ])('recognizes a %s start (case %#)', (start, text) => {
    expect(createGraph(text).fabrics[0].start).toBe(start);
  });

  it('continues the row numbers through a row repeat', () => {
    const rows = getRows('Row 1: Sc 4, turn.\nRow 2: Ch 1, sc 4, turn.\nRepeat row 2 twice more.');
    expect(rows.map(({ rowNumber }) => rowNumber)).toEqual([1, 2, 3, 4]);
  });

  it('ends with the row that exceeds 250,000 stitches', () => {
    expect(getRows('Row 1: Sc 9000, turn.\nRows 2-500: Sc in each st across, turn.')).toHaveLength(28);
  });
});
