import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { advanceTimes, createCursorAtRow } from '../testing/builders';
import { BALL, BLANKET } from '../testing/patternTexts';
import { isComplete } from './cursor';
import { getFocus } from './focus';
import { advanceCursor, moveToRow, moveToRowNumber, moveToWrittenRow, retreatCursor } from './moves';

describe('advanceCursor', () => {
  it('completes one stitch', () => {
    expect(advanceCursor(createCursorAtRow(BALL, 3), 'stitch').stitchIndex).toBe(1);
  });

  it('completes both stitches of an increase with one tap', () => {
    expect(advanceCursor(createCursorAtRow(BALL, 2), 'stitch').stitchIndex).toBe(2);
  });

  it('completes the rest of a run when the tap unit is a run', () => {
    const cursor = advanceTimes(createCursorAtRow(BALL, 3), 1);

    expect(advanceCursor(cursor, 'run').stitchIndex).toBe(3);
  });

  it('rolls over to the next row after the last stitch', () => {
    expect(advanceTimes(createCursorAtRow(BALL, 2), 6)).toMatchObject({ workedRowIndex: 2, stitchIndex: 0 });
  });

  it('completes a step before the stitches of the row that follows it', () => {
    const cursor = advanceTimes(createCursorAtRow(BALL, 19), 1);

    expect(getFocus(cursor, 'stitch')).toMatchObject({ kind: 'stitches', startIndex: 0 });
  });

  it('does not count the foundation chain of a step again', () => {
    expect(advanceTimes(createCursorAtRow(BLANKET), 1 + 20).workedRowIndex).toBe(1);
  });

  it('counts a turning chain that is written at the end of the previous row', () => {
    const text = 'Ch 4.\nRow 1: sc in 2nd ch from hook and in each ch across, ch 1, turn (3)\nRow 2: sc 3 (3)';

    expect(getFocus(createCursorAtRow(text, 2), 'stitch').run.stitch.id).toBe('ch');
  });

  it('completes the section after its closing step', () => {
    const afterLastRow = createCursorAtRow(BALL, 20);

    expect([afterLastRow, advanceTimes(afterLastRow, 1)].map(isComplete)).toEqual([false, true]);
  });

  it('counts an unreadable row up to its stated total', () => {
    const text = 'Rnd 1: 6 sc in magic ring (6)\nRnd 2: zigzag flourish all the way (9)\nRnd 3: sc 9 (9)';

    expect(advanceTimes(createCursorAtRow(text, 2), 9)).toMatchObject({ workedRowIndex: 2, stitchIndex: 0 });
  });

  it('stays in an unreadable row that states no total', () => {
    const text = 'Rnd 1: 6 sc in magic ring (6)\nRnd 2: work the lace motif from chart B\nRnd 3: sc 9 (9)';

    expect(advanceTimes(createCursorAtRow(text, 2), 7)).toMatchObject({ workedRowIndex: 1, stitchIndex: 7 });
  });

  it('counts a row past the stitch limit by hand', () => {
    const text =
      'Rnd 1: 6 sc in magic ring\nRnd 2: inc in each st around\n\nRepeat Rnd 2 until the coral measures 20 cm.';

    expect(advanceCursor(createCursorAtRow(text, 40), 'stitch')).toMatchObject({ workedRowIndex: 39, stitchIndex: 1 });
  });

  it('never rolls over in a blank project', () => {
    expect(advanceTimes(createCursorAtRow(null), 500)).toMatchObject({ workedRowIndex: 0, stitchIndex: 500 });
  });
});

describe('retreatCursor', () => {
  it.each([BALL, null])('stops at the start', (text) => {
    expect(retreatCursor(createCursorAtRow(text), 'stitch')).toBeNull();
  });

  it.each([
    { text: BALL, tapUnit: 'stitch', maxTapCount: 255 },
    { text: BALL, tapUnit: 'run', maxTapCount: 30 },
    { text: BLANKET, tapUnit: 'stitch', maxTapCount: 150 },
    { text: BLANKET, tapUnit: 'run', maxTapCount: 20 },
  ])('is the inverse of advanceCursor by $tapUnit', ({ text, tapUnit, maxTapCount }) => {
    const start = createCursorAtRow(text);
    const property = fc.property(fc.nat(maxTapCount), (tapCount) => {
      const cursor = advanceTimes(start, tapCount, tapUnit);

      expect(retreatCursor(advanceCursor(cursor, tapUnit), tapUnit)).toEqual(cursor);
    });

    fc.assert(property, { seed: 1 });
  });
});

describe('moveToRowNumber', () => {
  it('finds a row within a row repeat', () => {
    expect(moveToRowNumber(createCursorAtRow(BLANKET), 190).workedRowIndex).toBe(189);
  });

  it('rejects a number past the last row', () => {
    expect(moveToRowNumber(createCursorAtRow(BALL), 20)).toBeNull();
  });

  it.each([0, -3, 2.5, NaN])('rejects %d in a blank project', (rowNumber) => {
    expect(moveToRowNumber(createCursorAtRow(null), rowNumber)).toBeNull();
  });
});

describe('moveToRow', () => {
  it('stops at the first row', () => {
    expect(moveToRow(createCursorAtRow(BALL), -1).workedRowIndex).toBe(0);
  });

  it('stops after the last row', () => {
    expect(moveToRow(createCursorAtRow(BALL), 99).workedRowIndex).toBe(19);
  });

  it('has no upper limit in a blank project', () => {
    expect(moveToRow(createCursorAtRow(null), 99_999).workedRowIndex).toBe(99_999);
  });

  it('focuses the step that precedes the row', () => {
    expect(getFocus(moveToRow(createCursorAtRow(BALL), 18), 'stitch').step.text).toBe('Stuff firmly.');
  });
});

describe('moveToWrittenRow', () => {
  const cursor = createCursorAtRow(BLANKET, 137);
  const { rows } = cursor.sequence.section;

  it('stays in the current pass of a row repeat', () => {
    expect(moveToWrittenRow(cursor, rows[2]).workedRowIndex).toBe(134);
  });

  it('moves to a row before the repeat', () => {
    expect(moveToWrittenRow(cursor, rows[0]).workedRowIndex).toBe(0);
  });

  it('rejects a row after a repeat that has not ended', () => {
    expect(moveToWrittenRow(cursor, rows.at(-1))).toBeNull();
  });
});
