import type { RowUnit } from './patternDocument';
import { readNumber, readRowNumbers, readUnitWord } from './readRowNumbers';
import { Scanner } from './scanner';

export interface RowLabel {
  /** "Row 3" is `worded`, "3." is `bare`, and "Next row" is `unnumbered`. */
  form: 'worded' | 'bare' | 'unnumbered';
  /** Empty for an unnumbered label. */
  rowNumbers: number[];
  /** 3 for both "Rows 6-8" and "Next 3 rows". */
  rowCount: number;
  unit: RowUnit | null;
  isOpenEnded: boolean;
  isAlternating: boolean;
  terminator: Terminator;
  /** The offset after the label's last character. */
  end: number;
}

type Terminator = 'colon' | 'punctuation' | 'none';
type LabelHead = Pick<RowLabel, 'form' | 'rowNumbers' | 'rowCount' | 'unit'>;

const MAX_BARE_ROW_NUMBER = 999;

/** An asterisk before it refers to a footnote. */
const COLON = /(?:\.|\*+)? *:+(?:-(?= ))?/y;
const PUNCTUATION = /\.\)|\.? ?-+>?|[.)|=,;→]/y;
const OPEN_END =
  /(?:-|to\b) *(?:end|n|\?+)(?![a-z])|\+(?= *:)|(?<=\d)\+(?= [a-z])|(?:and )?onwards?\b|and (?:on|beyond|up)\b/y;
/** The "b" of "Rnd 3b:". */
const VARIANT_LETTER = /(?<=\d)[a-d](?= *[:(])/y;
/** Any bracketed text is a remark when a colon follows it. */
const REMARKS_BEFORE_COLON = /(?:(?:\([^()]{1,60}\)|\[[^[\]]{1,60}\]|\{[^{}]{1,60}\}|[rw]s\b) *)+(?=:)/y;
const SIDE_OR_ROW_COUNT_REMARK =
  /[([/] *(?:[rw]s|(?:right|wrong) side|=? ?\d+ *(?:rows|rounds|rnds|rds)(?: (?:in )?total)?) *[)\]/]/y;
const ROW_NAME =
  /(?:[a-z]+ (?=(?:edging|border|set[- ]?up|joining) ))?(?:(?:next|last|final|following|foundation|fdn|set[- ]?up|base|starting|prep|joining|inc|increase|dec|decrease|edging|border|finishing|eyelet|buttonhole|short|turning|bobble|picot|dividing)\b *)+/y;
/** The first word of "Handle round:". */
const OTHER_ROW_NAME = /(?!each|every|per|this|the|one)[a-z]+(?= +(?:row|round|rnd) *:)/y;
const NUMBERED_ROW_NAME = /(?:inc|increase|dec|decrease|short|foundation|set[- ]?up|for)\b/y;
const ROW_NAME_AFTER_NUMBER = new RegExp(`${NUMBERED_ROW_NAME.source}(?= +(?:row|round|rnd)s? *[:(])`, 'y');
const ALTERNATE_ROWS = /(?:and|&) +(?:(?:all|every|each|following|foll) +)*(?:alt|alternate|other|even|odd|[rw]s)\b/y;
const ALTERNATE_ROWS_AFTER_UNIT = new RegExp(`${ALTERNATE_ROWS.source}[a-z -]* (?:row|round|rnd)s?\\b`, 'y');
const ALTERNATE_WORD = / (?:alt|other|even|odd|[rw]s )/;
const BARE_NUMBER_PREFIX = /step\b|from(?= +\d+(?:st|nd|rd|th) +to )|#|\((?=\d+\) +[\w([*])/y;
const NUMBER_BEFORE_COLON = /\d[\d -]*(?:\([^()]*\) *)?:/y;
/** The numbers of "Set-up Rnd 1" and "2nd set-up row" are not those of the piece's rows. */
export const SETUP_WORD = /\bset[- ]?up\b/i;
const LIST_NUMBER = /(?:step *)?\d{1,3}[.):]/y;

/** What can follow the last number of a range but not a stitch count: punctuation, a unit or an instruction. */
const RANGE_FOLLOWER =
  /[-:.)|=,;&+/]|$|\d|(?:and|to|rows?|rounds?|rnds?|rep|repeat|work|with|using|in|for|of|should)\b|(?!x)[a-z]+ ?\d+(?!\d*tog)/y;
/** "R6-9 sc around" is a range, and "Row 1 - 2 sc in each st" is not. */
const PLAIN_ROW_AFTER_RANGE =
  /(?<=(?:\d-|to |s \d+ - )\d+ +)(?:blo |flo )?[a-z]+ (?:in (?:each|every|all)|a?round|across|all|even)\b/y;
const RANGE_FOLLOWERS = [RANGE_FOLLOWER, COLON, PLAIN_ROW_AFTER_RANGE, REMARKS_BEFORE_COLON, SIDE_OR_ROW_COUNT_REMARK];

function isRangeEnd(scanner: Scanner): boolean {
  return RANGE_FOLLOWERS.some((token) => scanner.isAt(token));
}

/** Reads "Row 3", "Rnds 6-9" or "Dec Row 1". */
function readUnitFirstHead(scanner: Scanner): LabelHead | null {
  scanner.accept(NUMBERED_ROW_NAME);
  const unitWord = readUnitWord(scanner);
  const rowNumbers = unitWord && readRowNumbers(scanner, isRangeEnd);
  return rowNumbers && { form: 'worded', rowNumbers, rowCount: rowNumbers.length, unit: unitWord.unit };
}

/** Reads "3rd rnd", "1st set-up rnd", "6 to 9 rows" or a bare "6-9", "(6)" or "Step 6". */
function readNumberFirstHead(scanner: Scanner): LabelHead | null {
  scanner.accept(BARE_NUMBER_PREFIX);
  const startsWithDigit = scanner.isAt(/\d/y);
  // Larger bare numbers are years, phone numbers and product codes.
  const rowNumbers = readRowNumbers(
    scanner,
    (_, value) => (value <= MAX_BARE_ROW_NUMBER || scanner.isAt(/r/y)) && isRangeEnd(scanner),
  );
  if (rowNumbers === null) {
    return null;
  }
  const numbersEnd = scanner.offset;
  scanner.accept(/\./y);
  scanner.accept(ALTERNATE_ROWS);
  scanner.accept(ROW_NAME_AFTER_NUMBER);
  const unitWord = readUnitWord(scanner);
  if (unitWord !== null) {
    return { form: 'worded', rowNumbers, rowCount: rowNumbers.length, unit: unitWord.unit };
  }
  scanner.offset = numbersEnd;
  return startsWithDigit ? { form: 'bare', rowNumbers, rowCount: rowNumbers.length, unit: null } : null;
}

/** Reads "Next row", "Next 3 rnds" or "Foundation row". */
function readUnnumberedHead(scanner: Scanner): LabelHead | null {
  if (!scanner.accept(ROW_NAME) && !scanner.accept(OTHER_ROW_NAME)) {
    return null;
  }
  const rowCount = Math.max(1, readNumber(scanner) ?? 1);
  scanner.accept(/\([\d, -]+\)/y);
  const unitWord = readUnitWord(scanner);
  // In "Edging Row 1:" the name is a heading.
  return !unitWord || scanner.isAt(NUMBER_BEFORE_COLON)
    ? null
    : { form: 'unnumbered', rowNumbers: [], rowCount, unit: unitWord.unit };
}

function readTerminator(scanner: Scanner): Terminator {
  if (scanner.accept(COLON)) {
    return 'colon';
  }
  // The unit word consumes a full stop, as in "3rd row.".
  const followsFullStop = scanner.text[scanner.offset - 1] === '.';
  scanner.accept(VARIANT_LETTER);
  if (!scanner.accept(REMARKS_BEFORE_COLON)) {
    scanner.accept(SIDE_OR_ROW_COUNT_REMARK);
  }
  if (scanner.accept(COLON)) {
    return 'colon';
  }
  return scanner.accept(PUNCTUATION) || followsFullStop ? 'punctuation' : 'none';
}

const HEAD_READERS = [readUnitFirstHead, readNumberFirstHead, readUnnumberedHead];

function parseLabelAt(foldedText: string, offset: number): RowLabel | null {
  for (const readHead of HEAD_READERS) {
    const scanner = new Scanner(foldedText, offset);
    const head = readHead(scanner);
    if (head !== null) {
      const { rowCount, unit } = head;
      const headText = foldedText.slice(offset, scanner.offset);
      const isSetup = headText.includes('set') && SETUP_WORD.test(headText);
      const form = isSetup ? 'unnumbered' : head.form;
      const rowNumbers = isSetup ? [] : head.rowNumbers;
      const isAlternating = scanner.accept(ALTERNATE_ROWS_AFTER_UNIT) || ALTERNATE_WORD.test(headText);
      const isOpenEnded = scanner.accept(OPEN_END);
      const terminator = readTerminator(scanner);
      return { form, rowNumbers, rowCount, unit, isOpenEnded, isAlternating, terminator, end: scanner.offset };
    }
  }
  return null;
}

/** Parses text that has the form of a row label at the start of a line. The context decides whether it is one. */
export function parseRowLabel(foldedText: string): RowLabel | null {
  const scanner = new Scanner(foldedText);
  if (scanner.accept(LIST_NUMBER)) {
    const label = parseLabelAt(foldedText, scanner.offset);
    if (label !== null && label.form !== 'bare' && label.terminator !== 'none') {
      return label;
    }
  }
  return parseLabelAt(foldedText, 0);
}
