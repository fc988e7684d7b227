import { foldText } from './foldText';
import { parseRowLabel, type RowLabel } from './parseRowLabel';
import { createRange, readNumber } from './readRowNumbers';
import { Scanner } from './scanner';
import { isInstruction, usesInstructionWords } from './vocabulary';

/** A non-blank line, trimmed. A line that holds several labelled rows is split before each label. */
export interface Line {
  foldedText: string;
  start: number;
  end: number;
  followsBlankLine: boolean;
  /** The Markdown or list marker that preceded the text. */
  marker: 'heading' | 'bullet' | null;
  label: RowLabel | null;
}

const LINE_BREAK = /\r\n?|\n/g;
/** "#", bullets and emoji. A dash before a wrapped total is not a marker. */
const LINE_MARKER = /^ *(?:(?:#{1,6} |- (?!\d+ [a-z]+\.?$)|[^\p{L}\d\s([{<)\]}"'*#.,;:=&_©¼-¾-]) *)*/u;
const ASTERISK_BULLET = /^\*+ *(?=[a-z\d -]+(?:row|rnd)s?:|r[a-z]* ?\d)|^\* +(?=\d+[.)]|[a-z\d ()]+[:=]|[^*]+$)/;
/** Like an asterisk, these can open a repeat. */
const REPEAT_SYMBOL = /^ *(?=[★†])/;
const WORD_CHARACTER = /[\p{L}\d]/u;
const INLINE_LABEL_START =
  /[-*: .)\]](?:(?:rows?|rounds?|rnds?\.?|r) {0,12}\d|(?:(?<=\. )from )?\d+(?:st|nd|rd|th) |(?<=\. )\d+ r(?:ow|nd|ound):|(?:next|last|foundation) {1,12}(?:\d[\d, ()-]* )?(?:row|round|rnd))/g;
/** A label after one of these words is a reference to a row. */
const REFERRING_WORD_AT_END =
  /(?:\b(?:rep|repeat|as|of|in|into|on|onto|over|until|from|for|to|and|after|before|through|with|at|the|work|like|between)|&|(?:\d|\d[a-z]{2}) *-) *$/;
/** The start of "(R1: first round, R2: second round)". */
const OPEN_LABELLED_REMARK = /\(r[a-z]* ?\d[^()]*$/;
const TOTAL_AT_END = /\d(?: sts)?[)\]] +$/;
const SENTENCE_OR_TOTAL_AT_END = /(?:(?<!rep)\.|\d(?: sts)?[)\]]) +$/;
const REFERRING_WORD_MAX_LENGTH = 12;
const MAX_ROW_OPENING_LENGTH = 140;

/** Without a colon, a label must follow a sentence or a total and precede an instruction. */
function isInlineLabel(foldedText: string, offset: number): boolean {
  const precedingText = foldedText.slice(Math.max(0, offset - REFERRING_WORD_MAX_LENGTH), offset);
  const followingText = foldedText.slice(offset, offset + MAX_ROW_OPENING_LENGTH);
  const isInRemark = OPEN_LABELLED_REMARK.test(foldedText.slice(Math.max(0, offset - MAX_ROW_OPENING_LENGTH), offset));
  const label = isInRemark || REFERRING_WORD_AT_END.test(precedingText) ? null : parseRowLabel(followingText);
  if (label === null || label.terminator === 'colon') {
    return label !== null;
  }
  const instruction = followingText.slice(label.end);
  const isDelimited = label.terminator === 'none' ? TOTAL_AT_END : SENTENCE_OR_TOTAL_AT_END;
  return label.form === 'worded' && isDelimited.test(precedingText) && isInstruction(instruction);
}

/** Returns the offset of the first row label at or after `offset`, or -1. */
function findInlineLabel(foldedText: string, offset: number): number {
  INLINE_LABEL_START.lastIndex = offset;
  for (let match = INLINE_LABEL_START.exec(foldedText); match; match = INLINE_LABEL_START.exec(foldedText)) {
    if (isInlineLabel(foldedText, match.index + 1)) {
      return match.index + 1;
    }
  }
  return -1;
}

function getMarker(markerText: string): Line['marker'] {
  if (markerText.includes('#')) {
    return 'heading';
  }
  return markerText.trim() === '' ? null : 'bullet';
}

/** An asterisk before an instruction opens a repeat; before anything else it is a bullet. */
function readMarkerText(foldedLine: string): string {
  const markerText = LINE_MARKER.exec(foldedLine)?.[0] ?? '';
  const indent = REPEAT_SYMBOL.exec(markerText)?.[0];
  if (
    indent !== undefined &&
    isInstruction(foldedLine) &&
    parseRowLabel(foldedLine.slice(markerText.length)) === null
  ) {
    return indent;
  }
  const bullet = ASTERISK_BULLET.exec(foldedLine.slice(markerText.length))?.[0];
  if (bullet === undefined) {
    return markerText;
  }
  const text = foldedLine.slice(markerText.length + bullet.length);
  return usesInstructionWords(text) && !/[:=]|^r[a-z]* ?\d|^\d+[.)]/.test(text) ? markerText : markerText + bullet;
}

function splitAtLabels(foldedLine: string, lineStart: number, followsBlankLine: boolean): Line[] {
  const markerText = readMarkerText(foldedLine);
  const lines: Line[] = [];
  let offset = markerText.length;
  while (offset < foldedLine.length) {
    const remainingText = foldedLine.slice(offset);
    const label = parseRowLabel(remainingText);
    const nextLabelOffset = findInlineLabel(remainingText, label?.end ?? 1);
    const length = nextLabelOffset === -1 ? remainingText.length : nextLabelOffset;
    const foldedText = remainingText.slice(0, length).trimEnd();
    const isFirst = lines.length === 0;
    lines.push({
      foldedText,
      start: lineStart + offset,
      end: lineStart + offset + foldedText.length,
      followsBlankLine: isFirst && followsBlankLine,
      marker: isFirst ? getMarker(markerText) : null,
      label,
    });
    offset += length;
  }
  return lines;
}

/** Returns the end of the label if it can be read as a range up to `lastNumber`. */
function findRangeEnd(foldedText: string, { rowNumbers, end }: RowLabel, lastNumber: number): number | null {
  if (rowNumbers.length === 2) {
    return rowNumbers[1] === lastNumber && foldedText.slice(0, end).includes('/') ? end : null;
  }
  const scanner = new Scanner(foldedText, end);
  const isRange = rowNumbers.length === 1 && foldedText[end - 1] === '-' && readNumber(scanner) === lastNumber;
  return isRange ? scanner.offset : null;
}

/** "Row 26 - 30 sc across" and "Row 26/30:" are ranges when the next label is row 31. */
function extendRange(line: Line, nextLine: Line | undefined): Line {
  const { label, foldedText } = line;
  const firstNumber = label?.rowNumbers[0];
  const lastNumber = (nextLine?.label?.rowNumbers[0] ?? 0) - 1;
  if (label === null || firstNumber === undefined || lastNumber <= firstNumber) {
    return line;
  }
  const end = findRangeEnd(foldedText, label, lastNumber);
  if (end === null) {
    return line;
  }
  const rowNumbers = createRange(firstNumber, lastNumber - firstNumber + 1);
  return { ...line, label: { ...label, rowNumbers, rowCount: rowNumbers.length, end } };
}

/** A line without a letter or a digit, such as a rule of dashes, counts as blank. */
export function splitLines(text: string): Line[] {
  const foldedText = `${foldText(text)}\n`;
  const lines: Line[] = [];
  let lineStart = 0;
  let followsBlankLine = false;
  for (const lineBreak of foldedText.matchAll(LINE_BREAK)) {
    const foldedLine = foldedText.slice(lineStart, lineBreak.index);
    const isBlank = !WORD_CHARACTER.test(foldedLine);
    if (!isBlank) {
      splitAtLabels(foldedLine, lineStart, followsBlankLine).forEach((line) => lines.push(line));
    }
    followsBlankLine = isBlank;
    lineStart = lineBreak.index + lineBreak[0].length;
  }
  return lines.map((line, index) => extendRange(line, lines[index + 1]));
}
