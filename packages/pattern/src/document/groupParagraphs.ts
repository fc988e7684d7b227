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
import {
  createRecognitionState,
  isNextInSequence,
  isRowLabel,
  isUnlabeledRow,
  type RecognitionState,
} from './recognizeRows';
import type { Line } from './splitLines';
import { isInstruction, worksStitch } from './vocabulary';

/** The lines of one row, heading or piece of prose. */
export interface Paragraph {
  kind: 'row' | 'heading' | 'prose';
  /** `null` for prose, for headings and for rows without a label. */
  label: RowLabel | null;
  lines: [Line, ...Line[]];
}

interface GroupingState extends RecognitionState {
  paragraphs: Paragraph[];
}

const COMMENTS_HEADING = /^\d+ (?:comments?:?$|(?:comments|responses?|thoughts?) (?:on|to) )/;
const PREPARATION_ENDING = /\b(?:hook|(?:ch|chain) ?\d+|magic (?:ring|circle))\W*$/;

function getLastLine(paragraph: Paragraph): Line {
  return paragraph.lines.at(-1) ?? paragraph.lines[0];
}

/** Returns the line from which `line` may have wrapped. */
function findLineAbove(line: Line, state: GroupingState): Line | null {
  const paragraph = state.paragraphs.at(-1);
  return paragraph === undefined || paragraph.kind === 'heading' || line.followsBlankLine
    ? null
    : getLastLine(paragraph);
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

/** True when the row so far only prepares, as "Row 1: Start in 2nd ch from hook." does, and `line` has its stitches. */
function suppliesFirstStitch({ label, lines }: Paragraph, line: Line): boolean {
  const text = lines[0].foldedText.slice(label?.end);
  const isPreparation = lines.length === 1 && PREPARATION_ENDING.test(text) && !worksStitch(text);
  return (
    isPreparation && worksStitch(line.foldedText) && isInstruction(line.foldedText) && !startsWithRowReference(text)
  );
}

/** "8. Finish off" after row "7." is not a row, but neither is it a part of row 7. */
function isNextListItem({ label }: Line, previousLabel: RowLabel): boolean {
  const isListNumber = label?.form === 'bare' && label.terminator !== 'none';
  return isListNumber && previousLabel.form === 'bare' && isNextInSequence(label, previousLabel);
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
  if (isNextListItem(line, paragraph.label) && !isUnfinished(lastLine) && !isTotalOnly(line)) {
    return false;
  }
  return (
    isLabelOnly(paragraph) ||
    suppliesFirstStitch(paragraph, line) ||
    continuesBulletList(paragraph, line) ||
    continuesRow(lastLine, line, context)
  );
}

function addHeading(line: Line, state: GroupingState): void {
  state.paragraphs.push({ kind: 'heading', label: null, lines: [line] });
  state.isInFrontMatter = isFrontMatterHeading(line.foldedText);
}

/** An instruction without a total is a row when it stands in a list of unlabelled rows. */
function isBetweenUnlabeledRows(state: GroupingState, context: RowContext | undefined): boolean {
  const paragraph = state.paragraphs.at(-1);
  return paragraph?.kind === 'row' && paragraph.label === null && context?.leadsToTotal === true;
}

function addUnlabeledLine(line: Line, state: GroupingState, context: RowContext | undefined): void {
  const acceptsUnlabeledRows =
    state.acceptsUnlabeledRows || (isBetweenUnlabeledRows(state, context) && worksStitch(line.foldedText));
  const headingLength = measureInlineHeading(line.foldedText);
  if (headingLength > 0) {
    const boundary = line.start + headingLength;
    addHeading({ ...line, foldedText: line.foldedText.slice(0, headingLength), end: boundary }, state);
    const rest = { ...line, foldedText: line.foldedText.slice(headingLength), start: boundary };
    state.paragraphs.push({ kind: 'prose', label: null, lines: [rest] });
  } else if (isUnlabeledRow(line, { ...state, acceptsUnlabeledRows })) {
    state.paragraphs.push({ kind: 'row', label: null, lines: [line] });
  } else if (isHeading(line) && !(state.isInFrontMatter && line.marker === 'bullet')) {
    addHeading(line, state);
  } else {
    state.paragraphs.push({ kind: 'prose', label: null, lines: [line] });
  }
}

function groupLines(lines: Line[], acceptsUnlabeledRows: boolean): { paragraphs: Paragraph[]; footers: Line[] } {
  const state: GroupingState = { paragraphs: [], ...createRecognitionState(lines, acceptsUnlabeledRows) };
  const footers: Line[] = [];
  const contexts = listRowContexts(lines, state.hasWordedLabels);
  let isInComments = false;
  lines.forEach((line, index) => {
    const paragraph = state.paragraphs.at(-1);
    const context = contexts[index];
    // Readers quote rows in their comments. A first row starts another pattern.
    isInComments = isInComments
      ? line.label?.rowNumbers[0] !== 1 || line.label.form === 'bare'
      : state.lastLabel !== null && COMMENTS_HEADING.test(line.foldedText);
    if (isInComments) {
      state.paragraphs.push({
        kind: COMMENTS_HEADING.test(line.foldedText) ? 'heading' : 'prose',
        label: null,
        lines: [line],
      });
    } else if (line.label !== null && isRowLabel(line, line.label, state, findLineAbove(line, state))) {
      state.paragraphs.push({ kind: 'row', label: line.label, lines: [line] });
      state.lastLabel = line.label;
      state.isInFrontMatter = false;
    } else if (isPageFooter(line)) {
      footers.push(line);
    } else if (paragraph && context && continuesParagraph(paragraph, line, context)) {
      paragraph.lines.push(line);
    } else {
      addUnlabeledLine(line, state, context);
    }
  });
  // "Next 2 rows:" directly above "Row 1:" introduces rows, and "Round 3" alone is a caption.
  const paragraphs = state.paragraphs.map((paragraph): Paragraph =>
    isLabelOnly(paragraph) && (paragraph.label?.form === 'unnumbered' || paragraph.label?.terminator === 'none')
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

function classifyEachLine(lines: Line[], acceptsUnlabeledRows: boolean): Paragraph[] {
  const state = createRecognitionState(lines, acceptsUnlabeledRows);
  return lines.map((line) => {
    const label = line.label !== null && isRowLabel(line, line.label, state, null) ? line.label : null;
    state.lastLabel = label ?? state.lastLabel;
    return { kind: label !== null || isUnlabeledRow(line, state) ? 'row' : 'prose', label, lines: [line] };
  });
}

/** Like `groupParagraphs`, for text in which each line is a row or a step. */
export function classifyLines(lines: Line[], acceptsUnlabeledRows: boolean): Paragraph[] {
  const paragraphs = classifyEachLine(lines, false);
  return paragraphs.some(({ label }) => label !== null) ? paragraphs : classifyEachLine(lines, acceptsUnlabeledRows);
}
