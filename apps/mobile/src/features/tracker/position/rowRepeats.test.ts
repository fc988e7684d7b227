import { expect, it } from 'vitest';

import { advanceTimes, createCursorAtRow } from '../testing/builders';
import { BLANKET } from '../testing/patternTexts';
import { formatRowLabel } from './positionLabels';
import { findOpenEndedRepeat, listRepeatEndings, reopenRepeat } from './rowRepeats';

const cursor = advanceTimes(createCursorAtRow(BLANKET, 135), 4);
const repeat = findOpenEndedRepeat(cursor);

it('offers to end after the previous row, the current row or the current pass', () => {
  expect(listRepeatEndings(cursor, repeat).map(({ lastRowNumber }) => lastRowNumber)).toEqual([134, 135, 137]);
});

it('continues with the row after the repeat when the previous row was the last', () => {
  const { destination } = listRepeatEndings(cursor, repeat)[0];

  expect([formatRowLabel(destination), destination.stitchIndex]).toEqual(['Row 135 of 135', 0]);
});

it('keeps the stitch when the repeat ends after the current pass', () => {
  const { destination } = listRepeatEndings(cursor, repeat)[2];

  expect([formatRowLabel(destination), destination.stitchIndex]).toEqual([
    'Row 135 of 138 · pattern row 3 · repeat 34',
    4,
  ]);
});

it('reopens a repeat that was ended', () => {
  const { destination } = listRepeatEndings(cursor, repeat)[1];

  expect(reopenRepeat(destination, repeat)).toEqual(cursor);
});

it('opens a second repeat when the first has ended', () => {
  const text = `${BLANKET}\n\nRepeat rows 2-3 until the blanket measures 150 cm.`;
  const inFirstRepeat = createCursorAtRow(text, 10);

  const { destination } = listRepeatEndings(inFirstRepeat, findOpenEndedRepeat(inFirstRepeat))[0];

  expect(destination.sequence.openRepeat.untilLengthCm).toBe(150);
});
