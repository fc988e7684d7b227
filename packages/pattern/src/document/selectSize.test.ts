import { expect, it } from 'vitest';

import { checkPattern } from '../fixes/checkPattern';
import { importPattern } from './importPattern';
import { createIdSequence } from './testing/createIdSequence';

const SLEEVE = `Sizes: S (M, L)

Sleeve
Ch 11 (13, 15).
Row 1: Sc in 2nd ch from hook and across, turn. 10 (12, 14) sts
Rows 2-3 (4, 5): Ch 1, inc, sc across, turn.
Next row: Ch 1, sc across, turn. 12 (15, 18) sts
Size L only:
Next row: Ch 1, dec, sc across, turn.
All sizes:
Fasten off.`;

function importSleeve(sizeIndex) {
  return importPattern(SLEEVE, { createId: createIdSequence(), sizeIndex });
}

it.each([
  [0, 4],
  [1, 5],
  [2, 7],
])('imports size %i with its own %i rows', (sizeIndex, rowCount) => {
  expect(importSleeve(sizeIndex).sections[0].rows).toHaveLength(rowCount);
});

it('keeps the rows of other sizes as steps', () => {
  const texts = importSleeve(1).sections[0].steps.map(({ text }) => text);
  expect(texts).toContain('Next row: Ch 1, dec, sc across, turn.');
});

it('numbers a row without a number after the range of the size', () => {
  expect(importSleeve(1).sections[0].rows.map(({ index }) => index)).toEqual([1, 2, 3, 4, 5]);
});

it('does not make a piece of "All sizes"', () => {
  expect(importSleeve(1).sections).toHaveLength(1);
});

it.each([0, 1, 2])('reports no issue in the other sizes after an import in size %i', (sizeIndex) => {
  expect(checkPattern(importSleeve(sizeIndex)).issues).toEqual([]);
});
