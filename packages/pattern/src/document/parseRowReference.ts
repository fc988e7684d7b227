import { createRange, readNumber, readRowNumbers, readUnitWord } from './readRowNumbers';
import { Scanner } from './scanner';

/** A reference as written, before its rows are looked up. */
export interface ParsedRowReference {
  rows: ReferencedRows;
  /** "head" for "Rnds 1-4 of Head". */
  sectionName: string | null;
  extent: ReferenceExtent;
  /** The "then Row 2 once" of "Rep Rows 2-3 twice, then Row 2 once". */
  continuation: { rows: ReferencedRows; extent: ReferenceExtent } | null;
  endOffset: number;
}

type ReferencedRows = { kind: 'numbered'; rowNumbers: number[] } | { kind: 'last'; rowCount: number };

export type ReferenceExtent =
  /** Each list has one count a size. */
  | { kind: 'passes'; passCounts: number[] }
  | { kind: 'rows'; rowCounts: number[] }
  | { kind: 'untilRow'; rowNumber: number }
  | { kind: 'open'; lengthCm: number | null };

const CM_PER_INCH = 2.54;

/** Clauses that can precede the verb and work no stitch. */
const PREAMBLE =
  /\([^()]{1,30}\)[.,:]?|(?:with|using|in|change to|switch to|join|continuing (?:with|in)|working in) (?:(?!rep|work|as\b)[\w-]+ ?){1,4}[.,;:]?|(?:ch ?\d|turn|then|now|and|continue(?: to)?|keep)\b[.,;]?/y;
const VERB =
  /(?:(?:work|rep|repeat|crochet|do) +)?(?:(?:the )?same +)?(?:as|like)(?: +(?:given )?(?:for|in))?\b|(?:rep|rpt|repeat|repeating|work|follow)\b\.?(?: +(?:instructions|pattern|steps))?(?: +(?:for|from))?/y;
const THEN = /[,;]? *(?:and +)?then(?: +(?:rep|repeat|work))?\b/y;
const UNNUMBERED_ROWS =
  /^(?:rep(?:eat)? (?:the )?(?:last|these|rows?|rnds?|rounds?|\d+(?:st|nd|rd|th))\b|cont(?:inue)? (?:even|as est|in (?:this|(?:the )?same) manner|in (?:[a-z]+ )?pat(?:tern)? (?:until|as|for))|work (?:even|\d+ (?:\([\d, -]+\) )?(?:more )?(?:rows|rnds|rounds)))/;
const THROUGH = /through|to (?:the )?end of|up to/y;
const PIECE_BEFORE_LAST_ROW = new RegExp(
  `(?!r(?:ow|ound|nd)|even)[a-z][\\w# ]{1,30}?(?= +(?:${THROUGH.source}) +r[a-z]* ?\\d)`,
  'y',
);
const ARTICLE = /the\b/y;
const LAST = /(?:last|previous|prev|preceding|these|this|above)\b/y;
const SECTION_NAME =
  /(?:of|from|as for|for) +(?:the +)?(?!a total|pat|\d)[a-z]+(?: (?!until|once|twice|for\b)[a-z]+){0,2}(?= *(?:[-.,;:([]|$))/y;
const STITCH_PATTERN = /(?:of|for|in) +(?:[a-z]+ )?pat(?:t|tern)?\b/y;
const SIZE_LIST = /(?:[([][\d, -]+[)\]] *)+/y;
const TIMES = /(?:more +)?(?:time\(s\)|times?\b|x\b)(?: +more\b)?/y;
const MULTIPLIER = /x(?= *\d)/y;
const TOTAL_NOUN = /(?:\([\d, -]+\) *)?(?:sts?|stitches|sc|hdc|dc|htr|tr|ch|sps|spaces|shells|clusters|v-sts)\b/y;
const MORE = /(?:more|additional)\b/y;
const TOTAL = /(?:for +)?a total of\b/y;
const TRAILING_TOTAL = /(?:in )?total\b|in all\b/y;
const UNTIL_ROW_COUNT = /(?:until|till|through|up to|to)\b[a-z' ]*?(?=\d|(?:row|round|rnd) *\d)/y;
const OPEN_EXTENT =
  /(?:until|till|to (?:the )?desired|for (?:the )?desired|as many|as (?:needed|desired)|for (?=\d))(?:[^.]|\.\d)*/y;
const LENGTH_CM = /\b(\d{1,4}(?:[.,]\d{1,2})?) *(?:\([^()]*\) *)?cm\b/;
const LENGTH_INCHES = /\b(\d{1,4}(?:\.\d{1,2})?) *(?:\([^()]*\) *)?(?:"|''|in\b|ins\b|inch)/;

/** In "Rep Row 2, 5 times" and in "Rep Row 2—15 sc" the second number is not a row number. */
function isRowNumber(scanner: Scanner): boolean {
  return scanner.isAt(MULTIPLIER) || !(scanner.isAt(TIMES) || scanner.isAt(TOTAL_NOUN));
}

function readReferencedRows(scanner: Scanner): ReferencedRows | null {
  scanner.accept(ARTICLE);
  if (scanner.accept(LAST)) {
    scanner.accept(LAST);
    const rowCount = readNumber(scanner) ?? 1;
    return readUnitWord(scanner) && { kind: 'last', rowCount };
  }
  const hasLeadingUnit = readUnitWord(scanner) !== null;
  const rowNumbers = readRowNumbers(scanner, isRowNumber);
  // "Work 5 rows" is a number of rows; "Work 5th row" is a reference.
  const isOrdinal = /st|nd|rd|th/.test(scanner.text.slice(scanner.offset - 2, scanner.offset));
  const isReference = rowNumbers !== null && (hasLeadingUnit || (isOrdinal && readUnitWord(scanner) !== null));
  return isReference ? { kind: 'numbered', rowNumbers } : null;
}

/** Reads "twice", "x 3", "3 more times", "a total of 4 times" or "for 10 rows". */
function readCountedExtent(scanner: Scanner): ReferenceExtent | null {
  const adverb = scanner.read(/(?:once|twice)\b(?: +(?:more|again)\b)?/y);
  if (adverb !== null) {
    return { kind: 'passes', passCounts: [adverb.startsWith('once') ? 1 : 2] };
  }
  const hasLeadingTotal = scanner.accept(TOTAL);
  const hasMultiplier = scanner.accept(MULTIPLIER);
  scanner.accept(/(?:for +)?(?:another|an additional|a further|the next)\b|for\b/y);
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

function readExtent(scanner: Scanner): ReferenceExtent {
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

function readContinuation(scanner: Scanner): ParsedRowReference['continuation'] {
  const start = scanner.offset;
  const rows = scanner.accept(THEN) ? readReferencedRows(scanner) : null;
  if (rows === null) {
    scanner.offset = start;
    return null;
  }
  return { rows, extent: readExtent(scanner) };
}

/** Reads the "Head through Round 4" of "Work same as Head through Round 4". */
function readPieceReference(scanner: Scanner): ParsedRowReference {
  scanner.accept(ARTICLE);
  const sectionName = scanner.read(PIECE_BEFORE_LAST_ROW);
  scanner.accept(THROUGH);
  readUnitWord(scanner);
  const rows: ReferencedRows = { kind: 'numbered', rowNumbers: createRange(1, readNumber(scanner) ?? 1) };
  return {
    rows,
    sectionName,
    extent: { kind: 'passes', passCounts: [1] },
    continuation: null,
    endOffset: scanner.offset,
  };
}

/** Parses a reference such as "With B, rep Rows 4-5 twice" that starts at `offset`. */
export function parseRowReference(foldedText: string, offset = 0): ParsedRowReference | null {
  const scanner = new Scanner(foldedText, offset);
  while (!scanner.accept(VERB)) {
    if (!scanner.accept(PREAMBLE)) {
      return null;
    }
  }
  if (scanner.isAt(PIECE_BEFORE_LAST_ROW)) {
    return readPieceReference(scanner);
  }
  const rows = readReferencedRows(scanner);
  if (rows === null) {
    return null;
  }
  const sectionPhrase = scanner.isAt(STITCH_PATTERN) ? null : scanner.read(SECTION_NAME);
  const sectionName = sectionPhrase?.replace(/^(?:as )?\w+ +(?:the +)?/, '') ?? null;
  const extent = readExtent(scanner);
  const continuation = readContinuation(scanner);
  return { rows, sectionName, extent, continuation, endOffset: scanner.offset };
}

export function startsWithRowReference(foldedText: string): boolean {
  return parseRowReference(foldedText) !== null;
}

/** Also matches rows that refer to no others: "Work 3 rows even", "Cont in pat until it measures 20 cm". */
export function startsRowRepeat(foldedText: string): boolean {
  return UNNUMBERED_ROWS.test(foldedText) || (!/^(?:turn|ch)/.test(foldedText) && startsWithRowReference(foldedText));
}
