import { isFrontMatterHeading, isHeading, measureInlineHeading } from './headings';
import {
  continuesProse,
  continuesRow,
  isPageFooter,
  isTotalOnly,
  isUnfinished,
  type RowContext,
} from './lineContinuation';
import { listRowContexts } from './listRowContexts';
import type { RowLabel } from './parseRowLabel';
import { startsWithRowReference } from './parseRowReference';
import type { Line } from './splitLines';
import { endsWithBracketedTotal, isFoundation, isInstruction, namesStitch } from './vocabulary';

/** The lines of one row, heading or piece of prose. */
export interface Paragraph {
  kind: 'row' | 'heading' | 'prose';
  /** `null` for prose, for headings and for rows without a label. */
  label: RowLabel | null;
  lines: [Line, ...Line[]];
}

interface GroupingState {
  paragraphs: Paragraph[];
  /** The forms of label that the text uses beyond doubt. */
  hasWordedLabels: boolean;
  acceptsUnlabeledRows: boolean;
  lastLabel: RowLabel | null;
  isInFrontMatter: boolean;
}

/** After a label without a colon, these words show that the line is a sentence about that row. */
const PROSE_AFTER_LABEL =
  /^ *(?:is|are|was|will|should|has|have|forms?|sets?|makes|until|of|and|or|for (?:pat|a total)|once|twice|again|(?:\d+|[a-z]+) (?:more )?times?)\b/;
const NOTE_WORDING = /\b(?:counts? as|is|are|will|should|can|may)\b/;
const MEASUREMENT = /^\d+[.,]\d+ *(?:mm|cm|m|in|inch(?:es)?|oz|g|")(?![a-z])/;

function getLastLine(paragraph: Paragraph): Line {
  return paragraph.lines.at(-1) ?? paragraph.lines[0];
}

function isNextInSequence(label: RowLabel, lastLabel: RowLabel | null): boolean {
  return label.rowNumbers[0] === (lastLabel?.rowNumbers.at(-1) ?? 0) + 1;
}

function followsUnfinishedLine(line: Line, state: GroupingState): boolean {
  const paragraph = state.paragraphs.at(-1);
  return (
    paragraph !== undefined &&
    paragraph.kind !== 'heading' &&
    !line.followsBlankLine &&
    isUnfinished(getLastLine(paragraph))
  );
}

/** Notes, captions and assembly steps are numbered too, and a wrapped "ch 1." puts "1." at the start of a line. */
function isBareRowLabel(line: Line, label: RowLabel, state: GroupingState): boolean {
  const instruction = line.foldedText.slice(label.end);
  const isInSequence = isNextInSequence(label, state.lastLabel);
  if (label.terminator === 'none') {
    // A table row, as in "3  (sc, inc) x 6  18".
    return (
      isInSequence &&
      !state.hasWordedLabels &&
      /^ +(?:\d+ ?[a-z]|[([*])/.test(instruction) &&
      isInstruction(instruction)
    );
  }
  if (MEASUREMENT.test(line.foldedText)) {
    return false;
  }
  const continuesBareRows = isInSequence && state.lastLabel?.form === 'bare';
  if (!continuesBareRows && state.lastLabel !== null && state.hasWordedLabels && followsUnfinishedLine(line, state)) {
    return false;
  }
  if (endsWithBracketedTotal(instruction)) {
    return continuesBareRows || namesStitch(instruction) || !isHeading(line);
  }
  if (continuesBareRows) {
    return instruction === '' || namesStitch(instruction) || startsWithRowReference(instruction);
  }
  const isNote = state.isInFrontMatter && NOTE_WORDING.test(instruction);
  return !state.hasWordedLabels && !isNote && isInstruction(instruction);
}

function isRowLabel(line: Line, label: RowLabel, state: GroupingState): boolean {
  if (label.form === 'bare') {
    return isBareRowLabel(line, label, state);
  }
  if (label.terminator === 'colon') {
    return true;
  }
  const instruction = line.foldedText.slice(label.end);
  const isInSequence = isNextInSequence(label, state.lastLabel) || label.rowNumbers[0] === 1;
  const isWrappedReference = followsUnfinishedLine(line, state) && !(isInSequence && isInstruction(instruction));
  if (isWrappedReference || PROSE_AFTER_LABEL.test(instruction)) {
    return false;
  }
  const isSelfEvident = isInSequence && (label.terminator === 'punctuation' || instruction === '');
  return isSelfEvident || namesStitch(instruction) || startsWithRowReference(instruction);
}

function isUnlabeledRow(line: Line, state: GroupingState): boolean {
  const text = line.foldedText;
  if (startsWithRowReference(text) || isFoundation(text) || (/^[([{]/.test(text) && isTotalOnly(line))) {
    return false;
  }
  if (state.acceptsUnlabeledRows) {
    const isDefinition = /^[a-z ]+(?:[:=]| - ) *[a-z ]+$/.test(text);
    return (
      (isInstruction(text) && !isDefinition) ||
      (endsWithBracketedTotal(text) && (namesStitch(text) || /[,\d].*\(/.test(text)))
    );
  }
  return !state.isInFrontMatter && endsWithBracketedTotal(text) && isInstruction(text) && !text.includes(':');
}

function isLabelOnly({ label, lines }: Paragraph): boolean {
  return label !== null && lines.length === 1 && label.end >= lines[0].foldedText.length;
}

/** A row can be a label followed by a list of bullets. */
function continuesBulletList({ lines }: Paragraph, line: Line): boolean {
  return (
    line.marker === 'bullet' &&
    lines[0].marker === null &&
    lines[0].foldedText.endsWith(':') &&
    lines[1]?.marker === 'bullet'
  );
}

function continuesParagraph(paragraph: Paragraph, line: Line, context: RowContext): boolean {
  const lastLine = getLastLine(paragraph);
  if (paragraph.kind !== 'row') {
    return paragraph.kind === 'prose' && continuesProse(lastLine, line);
  }
  if (paragraph.label === null) {
    // Without labels, each instruction on a line of its own is a row.
    return continuesRow(lastLine, line, context) && (isUnfinished(lastLine) || !isInstruction(line.foldedText));
  }
  return isLabelOnly(paragraph) || continuesBulletList(paragraph, line) || continuesRow(lastLine, line, context);
}

function addHeading(line: Line, state: GroupingState): void {
  state.paragraphs.push({ kind: 'heading', label: null, lines: [line] });
  state.isInFrontMatter = isFrontMatterHeading(line.foldedText);
}

function addUnlabeledLine(line: Line, state: GroupingState): void {
  const headingLength = measureInlineHeading(line.foldedText);
  if (headingLength > 0) {
    const boundary = line.start + headingLength;
    addHeading({ ...line, foldedText: line.foldedText.slice(0, headingLength), end: boundary }, state);
    const rest = { ...line, foldedText: line.foldedText.slice(headingLength), start: boundary };
    state.paragraphs.push({ kind: 'prose', label: null, lines: [rest] });
  } else if (isUnlabeledRow(line, state)) {
    state.paragraphs.push({ kind: 'row', label: null, lines: [line] });
  } else if (isHeading(line) && !(state.isInFrontMatter && line.marker === 'bullet')) {
    addHeading(line, state);
  } else {
    state.paragraphs.push({ kind: 'prose', label: null, lines: [line] });
  }
}

function groupLines(lines: Line[], acceptsUnlabeledRows: boolean): { paragraphs: Paragraph[]; footers: Line[] } {
  const state: GroupingState = {
    paragraphs: [],
    hasWordedLabels: lines.some(({ label }) => label?.form === 'worded' && label.terminator === 'colon'),
    acceptsUnlabeledRows,
    lastLabel: null,
    isInFrontMatter: false,
  };
  const footers: Line[] = [];
  const contexts = listRowContexts(lines, state.hasWordedLabels);
  lines.forEach((line, index) => {
    const paragraph = state.paragraphs.at(-1);
    const context = contexts[index];
    if (line.label !== null && isRowLabel(line, line.label, state)) {
      state.paragraphs.push({ kind: 'row', label: line.label, lines: [line] });
      state.lastLabel = line.label;
      state.isInFrontMatter = false;
    } else if (isPageFooter(line)) {
      footers.push(line);
    } else if (paragraph && context && continuesParagraph(paragraph, line, context)) {
      paragraph.lines.push(line);
    } else {
      addUnlabeledLine(line, state);
    }
  });
  // "Next 2 rows:" directly above "Row 1:" introduces rows and is not one.
  const paragraphs = state.paragraphs.map((paragraph): Paragraph =>
    isLabelOnly(paragraph) && paragraph.label?.form === 'unnumbered'
      ? { ...paragraph, kind: 'prose', label: null }
      : paragraph,
  );
  return { paragraphs, footers };
}

/** Joins hard-wrapped lines and classifies them. In text without any row label, every instruction is a row. */
export function groupParagraphs(lines: Line[]): { paragraphs: Paragraph[]; footers: Line[] } {
  const result = groupLines(lines, false);
  return result.paragraphs.some(({ label }) => label !== null) ? result : groupLines(lines, true);
}
