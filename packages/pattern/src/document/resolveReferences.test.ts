import { expect, it } from 'vitest';

import { listBlocks, listRows } from './testing/listBlocks';

const TWO_ROWS = 'Row 1: 9 sc (9)\nRow 2: 9 dc (9)\n';

it.each([
  ['Row 3: Rep Row 1.', [1], 1],
  ['3rd row: With B, as 2nd row.', [2], 1],
  ['Row 3: Repeat Row 2—9 dc.', [2], 1],
  ['Rows 3-8: Rep Rows 1-2 three times.', [1, 2], 6],
  ['Rep last 2 rows 3 times more.', [1, 2], 6],
  ['Rep last 2 rows once more, then 1st row once.', [1, 2], 3],
  ['Repeat Row 2, 5 times.', [2], 5],
  ['Repeat rows 1 and 2 a total of 4 times.', [1, 2], 6],
  ['Repeat row 2 for 10 more rows.', [2], 10],
  ['Repeat row 2 until you have 30 rows.', [2], 28],
  ['Repeat row 2 until it is long enough.', [2], null],
  ['Row 3: Rep Row 7.', [], 1],
])('resolves %s', (line, rowNumbers, rowCount) => {
  expect(listBlocks(TWO_ROWS + line).at(-1).reference).toMatchObject({
    targets: rowNumbers.map((rowNumber) => ({ rowNumber })),
    rowCount,
  });
});

it('prefers the metric length of an open repeat', () => {
  const { reference } = listBlocks(`${TWO_ROWS}Rep last row until it measures 8" [20.5 cm].`).at(-1);
  expect(reference.untilLengthCm).toBe(20.5);
});

it('counts the repeated rows of each size', () => {
  const { reference } = listBlocks(`${TWO_ROWS}Rep last 2 rows 1 (2-4) time(s) more.`).at(-1);
  expect(reference.rowCountsBySize).toEqual([2, 4, 8]);
});

it('follows a reference to a row that is itself a reference', () => {
  const { reference } = listRows(`${TWO_ROWS}Row 3: Rep Row 1.\nRow 4: Rep Row 3.`).at(-1);
  expect(reference.targets).toMatchObject([{ row: { text: '9 sc (9)' } }]);
});

it('lists the references that lead to a target, outermost first', () => {
  const text = `${TWO_ROWS}Row 3: With B, rep Row 2.\nRow 4: Rep Row 3.\nRow 5: Rep Row 4.`;
  const [target] = listRows(text).at(-1).reference.targets;
  expect(target.referringRows).toMatchObject([{ rowNumbers: [4] }, { rowNumbers: [3] }]);
});

it('resolves the rows of another piece up to a given one', () => {
  const text =
    'Head\nRnd 1: 6 sc in ring\nRnd 2: 6 inc\nRnd 3: 12 sc\nBody\nWork same as Head through Rnd 2.\nRnd 3: 12 inc';
  expect(listBlocks(text).at(-2).reference.targets).toMatchObject([{ rowNumber: 1 }, { rowNumber: 2 }]);
});

it('resolves "Same as" a piece to its rows with the same numbers', () => {
  const text = 'Motif #1\nRnd 1: 6 sc in ring\nRnd 2: 6 inc\nMotif #2\nRnds 1-2: Same as Motif #1.';
  expect(listRows(text).at(-1).reference.targets).toMatchObject([{ rowNumber: 1 }, { rowNumber: 2 }]);
});

it('looks in the section that the reference names', () => {
  const text = 'Head\nRnd 1: 6 sc in ring\nTail\nRnd 1: 4 sc in ring\nBody\nRnd 1: Work as Rnd 1 of Head.';
  expect(listRows(text).at(-1).reference.targets).toMatchObject([{ row: { text: '6 sc in ring' } }]);
});

it.each([
  ['1st Triangle:', 'Work as for 1st Triangle.'],
  ['Head', 'Rep Rnd 1 of Big Bear head.'],
])('finds the section %j from %j', (heading, instruction) => {
  const text = `${heading}\nRnd 1: 6 sc in ring\nTail\nRnd 1: 4 sc in ring\nBody\nRnd 1: ${instruction}`;
  expect(listRows(text).at(-1).reference.targets).toMatchObject([{ row: { text: '6 sc in ring' } }]);
});

it('does not read a row of a chart as a reference', () => {
  expect(listRows(`${TWO_ROWS}Row 3: Work 1st row of Chart across.`).at(-1).reference).toBeFalsy();
});
