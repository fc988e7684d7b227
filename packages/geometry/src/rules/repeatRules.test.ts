import { describe, expect, it } from 'vitest';

import { createPattern, writeRectangle } from '../source/testing/builders';
import { formatViolation } from './checkContent';
import { checkRepeatsFitStitchMultiple } from './repeatsFitStitchMultiple';
import { checkRowRepeatsAreWhole } from './rowRepeatsAreWhole';

function createPanel(lastLines, multiple = 1) {
  return createPattern({
    pieces: [{ name: 'Panel', rows: `${writeRectangle(24, 3)}\n${lastLines}` }],
    stitchMultiple: { multiple, offset: 1 },
  });
}

describe('repeatsFitStitchMultiple', () => {
  const FOUR_STITCH_REPEAT = 'Row 4: Ch 1, [sc 3, dc in next st] 6 times, turn. (24)';

  it('reports a repeat that does not divide the multiple', () => {
    expect(checkRepeatsFitStitchMultiple(createPanel(FOUR_STITCH_REPEAT, 6)).map(formatViolation)).toEqual([
      'Panel, row 4: repeats every 4 stitches, which does not divide the stitchMultiple of 6',
    ]);
  });

  it('accepts a multiple that holds several passes', () => {
    expect(checkRepeatsFitStitchMultiple(createPanel(FOUR_STITCH_REPEAT, 12))).toEqual([]);
  });

  it('ignores a repeat that covers less than half of the row', () => {
    const panel = createPanel('Row 4: Ch 1, sc 9, [sc in next st, dc in next st] 3 times, sc 9, turn. (24)');
    expect(checkRepeatsFitStitchMultiple(panel)).toEqual([]);
  });
});

describe('rowRepeatsAreWhole', () => {
  it('reports a range that ends within a pass', () => {
    expect(checkRowRepeatsAreWhole(createPanel('Rows 4-8: Repeat Rows 2-3. (24)')).map(formatViolation)).toEqual([
      'Panel, row 4: repeats 2 rows over a range of 5; write the last 1 as a range of their own',
    ]);
  });

  it('accepts a whole number of passes', () => {
    expect(checkRowRepeatsAreWhole(createPanel('Rows 4-9: Repeat Rows 2-3. (24)'))).toEqual([]);
  });
});
