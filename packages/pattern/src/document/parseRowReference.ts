import { createRange, readNumber, readRowNumbers, readUnitWord } from './readRowNumbers';
import { isRowNumber, readExtent, type ReferenceExtent, STITCH_PATTERN } from './referenceExtent';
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

/** Clauses that can precede the verb and work no stitch. */
const PREAMBLE =
  /\([^()]{1,30}\)[.,:]?|(?:with|using|in|change to|switch to|join|continuing (?:with|in)|working in) (?:(?!rep|work|as\b)[\w-]+ ?){1,4}[.,;:]?|(?:ch ?\d|turn|then|now|and|continue(?: to)?|keep)\b[.,;]?/y;
const VERB =
  /(?:(?:work|rep|repeat|crochet|do) +)?(?:(?:the )?same +)?(?:as|like)(?: +(?:given )?(?:for|in))?\b|(?:rep|rpt|repeat|repeating|work|follow)\b\.?(?: +(?:the )?(?:instructions|pattern|steps))?(?: +(?:for|from))?/y;
const THEN = /[,;]? *(?:and +)?then(?: +(?:rep|repeat|work))?\b/y;
const UNNUMBERED_ROWS =
  /^(?:rep(?:eat)? (?:the )?(?:last|these|rows?|rnds?|rounds?|\d+(?:st|nd|rd|th))\b|cont(?:inue)? (?:even|as est|(?:to )?(?:inc|dec)|working (?:on|over) (?:rem )?\d|in (?:this|(?:the )?same) manner(?! (?:a?round|across|to (?:the )?end)\b)|in (?:[a-z]+ )?pat(?:tern)? (?:until|as|for))|work (?:even|in [a-z]+ (?:for|until)|\d+ (?:\([\d, -]+\) )?(?:more )?(?:rows|rnds|rounds)))/;
/** "Dec 1 st at each end of next 3 rows" and "Rep from ** to ** as for Back". */
const DESCRIBED_ROWS =
  /^(?:(?:inc|dec)(?:rease)? \d+ [a-z]+ at [^.]{1,40}\b(?:next|every)\b[^.]{0,30}\br(?:ow|nd|ound)|(?:rep(?:eat)?|work) from \*+ to \*+ as\b)/;
const THROUGH = /through|to (?:the )?end of|up to/y;
const PIECE_BEFORE_LAST_ROW = new RegExp(
  `(?!r(?:ow|ound|nd)|even)[a-z][\\w# ]{1,30}?(?= +(?:${THROUGH.source}) +r[a-z]* ?\\d)`,
  'y',
);
const ARTICLE = /the\b/y;
const LAST = /(?:last|previous|prev|preceding|these|this|above)\b/y;
const SECTION_PREPOSITION = /(?:of|from|(?:(?:the )?same +)?as(?: +(?:given +)?for)?)(?: +the)?\b/y;
const SECTION_NAME =
  /(?!est|before|above|desired|follows|needed|set\b|usual|pat|r(?:ow|ound|nd))(?:\d(?:st|nd|rd|th) +(?!r(?:ow|ound|nd)))?[a-z]+(?: +(?!until|once|twice|for\b|over\b)[a-z]+){0,2}(?: +#?\d\b)?(?= *(?:[-.,;:([]|over\b|$))/y;
/** "Work 1st row of Chart" names a row of a picture. */
const OF_CHART = /(?:of|from|in)(?: +\w+)?? +(?:chart|graph|diagram)\b/y;
const ORDINAL_SUFFIX = /st|nd|rd|th/;
const TURNING_CHAIN_OPENING = /^(?:turn|ch)/;
const SAME_AS_LAST_ROW = /^same as (?:above|before)[^a-z]*(?:sts\W*)?$/;
const ONE_PASS: ReferenceExtent = { kind: 'passes', passCounts: [1] };

function readReferencedRows(scanner: Scanner): ReferencedRows | null {
  scanner.accept(ARTICLE);
  if (scanner.accept(LAST)) {
    scanner.accept(LAST);
    const rowCount = readNumber(scanner) ?? 1;
    return readUnitWord(scanner) && { kind: 'last', rowCount };
  }
  const hasLeadingUnit = readUnitWord(scanner) !== null;
  const rowNumbers = readRowNumbers(scanner, isRowNumber, { allowsDescendingPair: true });
  // "Work 5 rows" is a number of rows; "Work 5th row" is a reference.
  const isOrdinal = ORDINAL_SUFFIX.test(scanner.text.slice(scanner.offset - 2, scanner.offset));
  const isReference = rowNumbers !== null && (hasLeadingUnit || (isOrdinal && readUnitWord(scanner) !== null));
  return isReference ? { kind: 'numbered', rowNumbers } : null;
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

/** Reads the "of Head" of "Rnds 1-4 of Head". */
function readSectionName(scanner: Scanner): string | null {
  const start = scanner.offset;
  const sectionName =
    !scanner.isAt(STITCH_PATTERN) && scanner.accept(SECTION_PREPOSITION) ? scanner.read(SECTION_NAME) : null;
  if (sectionName === null) {
    scanner.offset = start;
  }
  return sectionName;
}

/** Parses "Same as above", or the "Same as Head" which refers to the rows of that piece with the same numbers. */
export function parseSameRowsReference(foldedText: string, rowNumbers: number[]): ParsedRowReference | null {
  if (SAME_AS_LAST_ROW.test(foldedText) && rowNumbers[0] !== 1) {
    return {
      rows: { kind: 'last', rowCount: 1 },
      sectionName: null,
      extent: ONE_PASS,
      continuation: null,
      endOffset: foldedText.length,
    };
  }
  const scanner = new Scanner(foldedText);
  scanner.accept(/work\b/y);
  const sectionName = scanner.isAt(/(?:the )?same|as/y) ? readSectionName(scanner) : null;
  const rows: ReferencedRows = { kind: 'numbered', rowNumbers };
  return sectionName === null
    ? null
    : { rows, sectionName, extent: ONE_PASS, continuation: null, endOffset: scanner.offset };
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
    extent: ONE_PASS,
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
  if (rows === null || scanner.isAt(OF_CHART)) {
    return null;
  }
  const sectionName = readSectionName(scanner);
  const extent = readExtent(scanner);
  const continuation = readContinuation(scanner);
  return { rows, sectionName, extent, continuation, endOffset: scanner.offset };
}

export function startsWithRowReference(foldedText: string): boolean {
  return parseRowReference(foldedText) !== null;
}

/** Also matches rows that refer to no others: "Work 3 rows even", "Cont in pat until it measures 20 cm". */
export function startsRowRepeat(foldedText: string): boolean {
  return (
    UNNUMBERED_ROWS.test(foldedText) ||
    DESCRIBED_ROWS.test(foldedText) ||
    (!TURNING_CHAIN_OPENING.test(foldedText) && startsWithRowReference(foldedText))
  );
}
