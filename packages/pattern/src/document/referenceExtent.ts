import { readNumber, readUnitWord } from './readRowNumbers';
import type { Scanner } from './scanner';
import { CM_PER_INCH } from './units';

/** How many rows a reference works. */
export type ReferenceExtent =
  /** Each list has one count a size. */
  | { kind: 'passes'; passCounts: number[] }
  | { kind: 'rows'; rowCounts: number[] }
  | { kind: 'untilRow'; rowNumber: number }
  | { kind: 'open'; lengthCm: number | null };

export const STITCH_PATTERN = /(?:of|for|in) +(?:[a-z]+ )?pat(?:t|tern)?\b/y;
const SIZE_LIST = /(?:[([][\d, -]+[)\]] *)+/y;
const TIMES = /(?:more +)?(?:time\(s\)|times?\b|x\b)(?: +more\b)?/y;
const MULTIPLIER = /x(?= *\d)/y;
const TOTAL_NOUN = /(?:\([\d, -]+\) *)?(?:sts?|stitches|sc|hdc|dc|htr|tr|ch|sps|spaces|shells|clusters|v-sts)\b/y;
const PASS_ADVERB = /(?:once|twice)\b(?: +(?:more|again)\b)?/y;
const COUNT_PREFIX = /(?:for +)?(?:another|an additional|a further|the next)\b|for\b/y;
const MORE = /(?:more|additional)\b/y;
const TOTAL = /(?:for +)?a total of\b/y;
const TRAILING_TOTAL = /(?:in )?total\b|in all\b/y;
const UNTIL_ROW_COUNT = /(?:until|till|through|up to|to)\b[a-z' ]*?(?=\d|(?:row|round|rnd) *\d)/y;
const OPEN_EXTENT =
  /(?:until|till|to (?:the )?desired|for (?:the )?desired|as many|as (?:needed|desired)|for (?=\d))(?:[^.]|\.\d)*/y;
const LENGTH_CM = /\b(\d{1,4}(?:[.,]\d{1,2})?) *(?:\([^()]*\) *)?cm\b/;
const LENGTH_INCHES = /\b(\d{1,4}(?:\.\d{1,2})?) *(?:\([^()]*\) *)?(?:"|''|in\b|ins\b|inch)/;

/** In "Rep Row 2, 5 times" and in "Rep Row 2—15 sc" the second number is not a row number. */
export function isRowNumber(scanner: Scanner): boolean {
  return scanner.isAt(MULTIPLIER) || !(scanner.isAt(TIMES) || scanner.isAt(TOTAL_NOUN));
}

/** Reads "twice", "x 3", "3 more times", "a total of 4 times" or "for 10 rows". */
function readCountedExtent(scanner: Scanner): ReferenceExtent | null {
  const adverb = scanner.read(PASS_ADVERB);
  if (adverb !== null) {
    return { kind: 'passes', passCounts: [adverb.startsWith('once') ? 1 : 2] };
  }
  const hasLeadingTotal = scanner.accept(TOTAL);
  const hasMultiplier = scanner.accept(MULTIPLIER);
  scanner.accept(COUNT_PREFIX);
  const count = readNumber(scanner);
  if (count === null) {
    return null;
  }
  const sizeList = hasMultiplier ? null : scanner.read(SIZE_LIST);
  const counts = [count, ...(sizeList?.match(/\d+/g) ?? []).map(Number)];
  if (scanner.accept(TIMES) || hasMultiplier) {
    const includesFirstPass = scanner.accept(TRAILING_TOTAL) || hasLeadingTotal;
    return { kind: 'passes', passCounts: includesFirstPass ? counts.map((total) => Math.max(0, total - 1)) : counts };
  }
  scanner.accept(MORE);
  if (readUnitWord(scanner) === null) {
    return null;
  }
  const isTotal = scanner.accept(TRAILING_TOTAL) || hasLeadingTotal;
  return isTotal ? { kind: 'untilRow', rowNumber: count } : { kind: 'rows', rowCounts: counts };
}

/** Reads "until Row 40" or "until you have 40 rows". */
function readFinalRowExtent(scanner: Scanner): ReferenceExtent | null {
  if (!scanner.accept(UNTIL_ROW_COUNT)) {
    return null;
  }
  const hasLeadingUnit = readUnitWord(scanner) !== null;
  const rowNumber = readNumber(scanner);
  if (!hasLeadingUnit) {
    scanner.accept(SIZE_LIST);
    scanner.accept(TRAILING_TOTAL);
  }
  return rowNumber !== null && (hasLeadingUnit || readUnitWord(scanner)) ? { kind: 'untilRow', rowNumber } : null;
}

/** Returns the first length in `foldedText`, preferring one in centimeters. */
export function findLengthCm(foldedText: string): number | null {
  const centimeters = LENGTH_CM.exec(foldedText)?.[1];
  const inches = LENGTH_INCHES.exec(foldedText)?.[1];
  const lengthCm = centimeters === undefined ? Number(inches) * CM_PER_INCH : Number(centimeters.replace(',', '.'));
  return lengthCm > 0 ? lengthCm : null;
}

function readOpenExtent(scanner: Scanner): ReferenceExtent | null {
  const text = scanner.read(OPEN_EXTENT);
  return text === null ? null : { kind: 'open', lengthCm: findLengthCm(text) };
}

export function readExtent(scanner: Scanner): ReferenceExtent {
  const namesStitchPattern = scanner.accept(STITCH_PATTERN);
  const start = scanner.offset;
  for (const readAlternative of [readCountedExtent, readFinalRowExtent, readOpenExtent]) {
    scanner.accept(/,/y);
    const extent = readAlternative(scanner);
    if (extent !== null) {
      return extent;
    }
    scanner.offset = start;
  }
  return namesStitchPattern ? { kind: 'open', lengthCm: null } : { kind: 'passes', passCounts: [1] };
}
