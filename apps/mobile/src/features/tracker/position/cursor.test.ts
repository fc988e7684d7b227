import { describe, expect, it } from 'vitest';

import { advanceTimes, createCursorAtRow, createPattern } from '../testing/builders';
import { BALL, BLANKET } from '../testing/patternTexts';
import { getPosition, getRowAnchor, resolvePosition } from './cursor';

function editBallRows(editRows) {
  const pattern = createPattern(BALL);
  return { ...pattern, sections: [{ ...pattern.sections[0], rows: editRows(pattern.sections[0].rows) }] };
}

describe('resolvePosition', () => {
  it.each([
    { name: 'a pattern', text: BALL, rowNumber: 5 },
    { name: 'a closing step', text: BALL, rowNumber: 20 },
    { name: 'a row repeat', text: BLANKET, rowNumber: 137 },
    { name: 'a blank project', text: null, rowNumber: 40 },
  ])('restores the exact cursor in $name', ({ text, rowNumber }) => {
    const cursor = advanceTimes(createCursorAtRow(text, rowNumber), 3);

    expect(resolvePosition(cursor.sequence?.pattern ?? null, getPosition(cursor))).toEqual(cursor);
  });

  it('follows its row when an earlier row is removed', () => {
    const position = getPosition(advanceTimes(createCursorAtRow(BALL, 5), 3));

    const cursor = resolvePosition(
      editBallRows((rows) => rows.slice(1)),
      position,
    );

    expect(cursor).toMatchObject({ workedRowIndex: 3, stitchIndex: 3 });
  });

  it('moves to the next row by number when its row is removed', () => {
    const position = getPosition(createCursorAtRow(BALL, 5));

    const cursor = resolvePosition(
      editBallRows((rows) => rows.toSpliced(4, 1)),
      position,
    );

    expect(getRowAnchor(cursor).rowNumber).toBe(6);
  });

  it('starts the next row from its first stitch when its row is removed', () => {
    const position = getPosition(advanceTimes(createCursorAtRow(BALL, 5), 3));

    const cursor = resolvePosition(
      editBallRows((rows) => rows.toSpliced(4, 1)),
      position,
    );

    expect(cursor.stitchIndex).toBe(0);
  });

  it('keeps its row number when an open-ended repeat is given other rows', () => {
    const position = getPosition(createCursorAtRow(BLANKET, 135));

    const cursor = resolvePosition(createPattern(BLANKET.replace('rows 2-5', 'rows 2-3')), position);

    expect(getRowAnchor(cursor).rowNumber).toBe(135);
  });

  it('keeps its row number when an earlier repeat becomes open-ended', () => {
    const position = getPosition(createCursorAtRow(BLANKET.replace(/until.*/, '10 more times.'), 46));

    expect(getRowAnchor(resolvePosition(createPattern(BLANKET), position)).rowNumber).toBe(46);
  });

  it('stops at the last row when the pattern became shorter', () => {
    const position = getPosition(createCursorAtRow(BALL, 12));

    const cursor = resolvePosition(
      editBallRows((rows) => rows.slice(0, 3)),
      position,
    );

    expect(getRowAnchor(cursor).rowNumber).toBe(3);
  });
});
