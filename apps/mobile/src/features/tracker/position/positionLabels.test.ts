import { expect, it } from 'vitest';

import { createCursorAtRow } from '../testing/builders';
import { BALL, BEAR, BLANKET } from '../testing/patternTexts';
import { formatPositionLabel } from './positionLabels';

it.each([
  { text: null, rowNumber: 7, expected: 'Row 7' },
  { text: BALL, rowNumber: 5, expected: 'Round 5 of 19' },
  { text: BALL, rowNumber: 20, expected: 'All rounds done' },
  { text: BEAR, rowNumber: 2, expected: 'Head · round 2 of 4' },
  { text: BLANKET, rowNumber: 3, expected: 'Row 3' },
  { text: BLANKET, rowNumber: 137, expected: 'Row 137 · pattern row 5 · repeat 34' },
])('formats "$expected"', ({ text, rowNumber, expected }) => {
  expect(formatPositionLabel(createCursorAtRow(text, rowNumber))).toBe(expected);
});
