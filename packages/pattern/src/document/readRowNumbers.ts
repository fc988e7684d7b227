import { MAX_ROW_COUNT } from './limits';
import type { RowUnit } from './patternDocument';
import { PatternError } from './patternError';
import type { Scanner } from './scanner';

const CARDINAL_WORDS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');
const ORDINAL_WORDS = 'first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth'.split(' ');

const DIGITS = /\d{1,6}(?!\d)(?: ?(?:nd|rd|th)\b|st\b)?/y;
const NUMBER_WORD = new RegExp(`(?:${[...CARDINAL_WORDS, ...ORDINAL_WORDS].join('|')})\\b`, 'y');
const UNIT = /(?:row|round|rnd|rd|rw|r)(?:s|\(s\)|'s)?(?![a-z])\.?(?: ?#)?/y;
const RANGE_SEPARATOR = /\.? *(?:--?|~|(?:to|through|thru)\b)/y;
const LIST_SEPARATOR = /(?:, *)?(?:and\b|&)|[,+/]/y;

/** The "(12, 14)" of "Rows 10 (12, 14)-20 (22, 24)". */
const SIZE_LIST_WITHIN_RANGE = /\([\d, ]+\)(?= *(?:-|and|to) *\d+ *\(\d)/y;

const IRREGULAR_ROW_NUMBER = /\(\d{1,3}(?:, ?\d+)+\)(?= *[-:])|(?<=[a-z] +)(?:i\d?|l[lo\d]?|\d[lo])(?= *:)/y;

export interface UnitWord {
  unit: RowUnit | null;
  isPlural: boolean;
}

/** Reads "3", "3rd", "three" or "third". */
export function readNumber(scanner: Scanner): number | null {
  const digits = scanner.read(DIGITS);
  if (digits !== null) {
    return parseInt(digits, 10);
  }
  const word = scanner.read(NUMBER_WORD);
  return word === null ? null : Math.max(CARDINAL_WORDS.indexOf(word), ORDINAL_WORDS.indexOf(word)) + 1;
}

/** Also reads the first size of "Row (22, 24, 26):", and the "l0" that text recognition makes of 10. */
function readRowNumber(scanner: Scanner): number | null {
  const irregular = scanner.read(IRREGULAR_ROW_NUMBER);
  return irregular === null
    ? readNumber(scanner)
    : parseInt(irregular.replace('(', '').replace(/[li]/g, '1').replace('o', '0'), 10);
}

/** Reads "row", "rnds", "R" and their variants. */
export function readUnitWord(scanner: Scanner): UnitWord | null {
  const word = scanner.read(UNIT);
  if (word === null) {
    return null;
  }
  const isPlural = word.includes('s');
  if (word.includes('w')) {
    return { unit: 'row', isPlural };
  }
  return { unit: word.includes('d') ? 'round' : null, isPlural };
}

export function assertRowCount(rowCount: number): void {
  if (rowCount > MAX_ROW_COUNT) {
    throw new PatternError('tooManyRows', `row count must be <= ${MAX_ROW_COUNT}, received ${rowCount}`);
  }
}

export function createRange(first: number, count: number): number[] {
  assertRowCount(count);
  return Array.from({ length: count }, (_, index) => first + index);
}

/**
 * Reads "3", "6-9", "4th and 5th" or "R6-R9, 11", and expands the ranges. `isRowNumber` is called after each number
 * but the first, to tell "Row 5 - 12: sc" from "Row 5 - 12 sc". `allowsDescendingPair` accepts "4 and 2".
 */
export function readRowNumbers(
  scanner: Scanner,
  isRowNumber: (scanner: Scanner, value: number) => boolean,
  { allowsDescendingPair = false } = {},
): number[] | null {
  let lastNumber = readRowNumber(scanner);
  if (lastNumber === null) {
    return null;
  }
  const rowNumbers = [lastNumber];
  for (;;) {
    const separatorStart = scanner.offset;
    if (scanner.text[separatorStart] === ':') {
      return rowNumbers;
    }
    scanner.accept(SIZE_LIST_WITHIN_RANGE);
    const isPair = allowsDescendingPair && rowNumbers.length === 1 && scanner.isAt(/and\b/y);
    const isRange = scanner.accept(RANGE_SEPARATOR);
    if (!isRange && !scanner.accept(LIST_SEPARATOR)) {
      return rowNumbers;
    }
    const repeatsUnit = readUnitWord(scanner) !== null;
    const nextNumber = readRowNumber(scanner);
    if (
      nextNumber === null ||
      (nextNumber <= lastNumber && !isPair) ||
      !(repeatsUnit || isRowNumber(scanner, nextNumber))
    ) {
      scanner.offset = separatorStart;
      return rowNumbers;
    }
    rowNumbers.push(...(isRange ? createRange(lastNumber + 1, nextNumber - lastNumber) : [nextNumber]));
    assertRowCount(rowNumbers.length);
    lastNumber = nextNumber;
  }
}
