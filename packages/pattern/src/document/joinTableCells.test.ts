import { expect, it } from 'vitest';

import { checkLines } from '../check/testing/checkLines';
import { joinTableCells } from './joinTableCells';

const THREE_COLUMNS = ['1', '7 sc in magic ring', '7', '2', 'inc in each st', '14', '3-4', 'sc around', '14'];

function listCounts(lines) {
  return checkLines(lines).rows.map(({ rowIndex, producedCount, statedCount }) => [
    rowIndex,
    producedCount,
    statedCount,
  ]);
}

it.each([
  ['three columns', THREE_COLUMNS],
  ['two columns', ['1', '7 sc in magic ring (7)', '2', 'inc in each st (14)', '3-4', 'sc around (14)']],
  [
    'borders and blank lines',
    ['1.', '|', '', '7 sc in MR (7)', '|', '2.', '', '*inc* (14)', '| |', '3-4.', '', 'sc (14)'],
  ],
  ['Windows line ends', THREE_COLUMNS.map((line) => `${line}\r`)],
])('reads a table with %s that was pasted one cell a line', (_, lines) => {
  expect(listCounts(lines)).toEqual([
    [1, 7, 7],
    [2, 14, 14],
    [3, 14, 14],
    [4, 14, 14],
  ]);
});

it('starts another table at the next row 1', () => {
  const { rows } = checkLines(['Head', ...THREE_COLUMNS, 'Body', ...THREE_COLUMNS]);
  expect(rows.map(({ sectionIndex }) => sectionIndex)).toEqual([0, 0, 0, 0, 1, 1, 1, 1]);
});

it('does not take a page number for a table cell', () => {
  const text =
    'Rnd 1: 7 sc in magic ring\n1\nRnd 2: inc in each st\nRnd 3: sc around\nRnd 4: sc around\n2\nRnd 5: sc around';
  expect(joinTableCells(text)).toBe(text);
});
