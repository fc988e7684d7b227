import { expect, it } from 'vitest';

import { createCursorAtRow } from '../tracker/testing/builders';
import { createRowContext } from './createRowContext';

const BALL = 'Little Ball\n\nRnd 1: 6 sc in MR (6)\nRnd 2: inc x 6 (12)\nRnd 3: sc 12 (12)\nRnd 4: dec x 6 (6)';

it('quotes the row and its two neighbors', () => {
  expect(createRowContext(createCursorAtRow(BALL, 2))).toEqual({
    label: 'Round 2',
    text: 'Little Ball\nRound 1: 6 sc in MR (6)\nRound 2: inc x 6 (12)\nRound 3: sc 12 (12)',
  });
});

it('quotes one neighbor of the first row', () => {
  expect(createRowContext(createCursorAtRow(BALL, 1)).text).toBe(
    'Little Ball\nRound 1: 6 sc in MR (6)\nRound 2: inc x 6 (12)',
  );
});

it('returns nothing for a blank project', () => {
  expect(createRowContext(createCursorAtRow(null, 3))).toBeUndefined();
});
