import { foldText } from './foldText';
import { isInstruction } from './vocabulary';

const FIRST_NUMBER_CELL = /^[ \t]*1[.)]?[ \t]*$/m;
/** The text of a line, without the spaces and table borders around it. */
const CELL = /[^\s|](?:[^\r\n]*[^\s|])?/g;
const NUMBER_CELL = /^(\d{1,3})(?: ?[-–] ?(\d{1,3}))?[.)]?$/;
/** A row's number, its instruction and its total. */
const MAX_CELLS_PER_ROW = 3;

interface Cell {
  text: string;
  start: number;
  end: number;
  /** The first and last number of a cell such as "7" or "4-6.", or `null` for other text. */
  numbers: { first: number; last: number } | null;
}

function listCells(text: string): Cell[] {
  return Array.from(text.matchAll(CELL), ({ 0: cellText, index }) => {
    const match = NUMBER_CELL.exec(cellText);
    const numbers = match && { first: Number(match[1]), last: Number(match[2] ?? match[1]) };
    return { text: cellText, start: index, end: index + cellText.length, numbers };
  });
}

function startsRow(cells: readonly Cell[], index: number, rowNumber: number): boolean {
  return cells[index]?.numbers?.first === rowNumber && cells[index + 1]?.numbers === null;
}

/** A lone "1" can be a page number or a caption, so row 2 must follow it. */
function startsTable(cells: readonly Cell[], index: number): boolean {
  const isSecondRow = (secondIndex: number): boolean =>
    startsRow(cells, secondIndex, 2) && isInstruction(foldText(cells[secondIndex + 1]?.text ?? ''));
  return startsRow(cells, index, 1) && [index + MAX_CELLS_PER_ROW - 1, index + MAX_CELLS_PER_ROW].some(isSecondRow);
}

/** Maps the index of each cell that continues a row to the character that joins it to the cell before. */
function findSeparators(cells: readonly Cell[]): Map<number, string> {
  const separators = new Map<number, string>();
  let nextRowNumber: number | null = null;
  cells.forEach(({ numbers }, index) => {
    if (!numbers) {
      return;
    }
    if (startsTable(cells, index) || (nextRowNumber !== null && startsRow(cells, index, nextRowNumber))) {
      separators.set(index + 1, ':');
      nextRowNumber = numbers.last + 1;
    } else if (separators.get(index - 1) === ':') {
      separators.set(index, '=');
    }
  });
  return separators;
}

/** Rewrites each row of a table that was pasted one cell a line as "3:(sc, inc) x 6=18". Every offset is preserved. */
export function joinTableCells(text: string): string {
  if (!FIRST_NUMBER_CELL.test(text)) {
    return text;
  }
  const cells = listCells(text);
  const separators = findSeparators(cells);
  const parts = cells.map((cell, index) => {
    const gap = text.slice(cells[index - 1]?.end ?? 0, cell.start);
    return (separators.get(index)?.padEnd(gap.length) ?? gap) + cell.text;
  });
  return parts.join('') + text.slice(cells.at(-1)?.end);
}
