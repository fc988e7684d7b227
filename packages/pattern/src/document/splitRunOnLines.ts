import { isHeadingText, measureInlineHeading } from './headings';
import { startsRowRepeat } from './parseRowReference';
import type { Line } from './splitLines';
import { endsWithBracketedTotal, isFoundation, usesInstructionWords, worksStitch } from './vocabulary';

const SENTENCE_BOUNDARY = /\.\** +(?=[a-z])/g;
/** The start of "With B, rep⏎last 2 rows". A bare "Repeat" ends a row instead. */
const WRAPPED_REPEAT = /^(?:with [a-z]+, )?(?:rep|cont|work)\b[^.*]*$/;
const END_OF_PIECE = /(?:fasten off|weave in)[^.]*\. +$/;
/** Bounds the text that is examined after each sentence boundary. */
const MAX_OPENING_LENGTH = 100;

function sliceLine(line: Line, start: number, end: number): Line {
  const foldedText = line.foldedText.slice(start, end).trimEnd();
  const span = { start: line.start + start, end: line.start + start + foldedText.length };
  return start === 0
    ? { ...line, ...span, foldedText }
    : { ...span, foldedText, followsBlankLine: true, marker: null, label: null };
}

/** Whether the sentence at `offset` is a row repeat or a heading rather than a part of the text before it. */
function startsParagraph(line: Line, offset: number, nextLine: Line | undefined): boolean {
  const precedesFirstRow = nextLine?.label?.rowNumbers[0] === 1 || line.foldedText.endsWith(':');
  const opening = line.foldedText.slice(offset, offset + MAX_OPENING_LENGTH);
  const isWrapped =
    nextLine !== undefined &&
    !nextLine.followsBlankLine &&
    nextLine.label?.terminator !== 'colon' &&
    WRAPPED_REPEAT.test(opening);
  if (startsRowRepeat(isWrapped ? `${opening} ${nextLine.foldedText.slice(0, MAX_OPENING_LENGTH)}` : opening)) {
    // In "Row 5: Change to B. Rep Row 2." the reference is the row's instruction.
    return line.label === null || worksStitch(line.foldedText.slice(line.label.end, offset));
  }
  if (endsWithBracketedTotal(opening)) {
    return false;
  }
  const firstSentence = opening.split('. ', 1)[0] ?? '';
  const isTrailingHeading = precedesFirstRow && isHeadingText(opening) && !usesInstructionWords(opening);
  const followsEndOfPiece = END_OF_PIECE.test(line.foldedText.slice(Math.max(0, offset - MAX_OPENING_LENGTH), offset));
  const isFoundationAfterNotes =
    precedesFirstRow &&
    line.label === null &&
    isFoundation(firstSentence) &&
    isFoundation(opening) &&
    !isFoundation(line.foldedText.slice(0, offset + firstSentence.length)) &&
    line.foldedText.length - offset <= 2 * MAX_OPENING_LENGTH;
  return (
    isTrailingHeading ||
    isFoundationAfterNotes ||
    (precedesFirstRow && followsEndOfPiece && !worksStitch(line.foldedText.slice(offset))) ||
    measureInlineHeading(firstSentence) > 0
  );
}

function splitLine(line: Line, nextLine: Line | undefined): Line[] {
  const offsets = [...line.foldedText.matchAll(SENTENCE_BOUNDARY)]
    .map((match) => match.index + match[0].length)
    .filter((offset) => offset > (line.label?.end ?? 0) + 1 && startsParagraph(line, offset, nextLine));
  return [0, ...offsets].map((start, index) => sliceLine(line, start, offsets[index] ?? line.foldedText.length));
}

/** Moves a row repeat or a heading that follows other text on the same line to a line of its own. */
export function splitRunOnLines(lines: Line[]): Line[] {
  if (!lines.some(({ foldedText }) => foldedText.includes('.'))) {
    return lines;
  }
  return lines.flatMap((line, index) =>
    line.foldedText.search(SENTENCE_BOUNDARY) === -1 ? line : splitLine(line, lines[index + 1]),
  );
}
