import { isHeading } from './headings';
import { isTotalOnly, isUnfinished } from './lineContinuation';
import type { RowLabel } from './parseRowLabel';
import { startsWithRowReference } from './parseRowReference';
import type { Line } from './splitLines';
import { endsWithBracketedTotal, isFoundation, isInstruction, namesStitch, worksStitch } from './vocabulary';

export interface RecognitionState {
  /** In a text with labels such as "Row 3:", a bare "3." usually numbers something else. */
  hasWordedLabels: boolean;
  acceptsUnlabeledRows: boolean;
  /** The lines numbered "1." whose "2." is an instruction, which makes them rows however much prose they hold. */
  listOpenings: ReadonlySet<Line>;
  lastLabel: RowLabel | null;
  isInFrontMatter: boolean;
}

/** After a label without a colon, these words show that the line is a sentence about that row. */
const PROSE_AFTER_LABEL =
  /^ *(?:is|are|was|will|should|has|have|forms?|sets?|makes|until|of|and|or|for (?:pat|a total)|once|twice|again|times|(?:\d+|[a-z]+) (?:more )?times?)\b/;
const NOTE_WORDING = /\b(?:counts? as|is|are|will|should|can|may)\b/;
const TABLE_CELL_OPENING = /^ +(?:\d+ ?[a-z]|[([*]|[bf]lo\b|[a-z]+ +(?:x ?)?(?:\d|in |around))/;
const ABBREVIATION = /^[a-z ]+(?:[:=]| - ) *[a-z ]+$/;
/** Accepts a row of unknown stitches, such as "3 xyz, abc (5)". */
const COUNT_BEFORE_TOTAL = /^[^,\d]*[,\d].*\(/;
const COUNT_OPENING = /^ *(?:\d+ ?\S{0,4}$|[([][^)\]]*[)\]] *[x*] ?\d)/;
const RING_ROW = /^ *\d+ ?\S{1,4} in .{0,20}\b(?:ring|circle)\b/;
const GAUGE_ENDING = /= *[\d.]+ *(?:cm|ins?|inch(?:es)?)\W*$/;
const MEASUREMENT = /^\d+[.,]\d+ *(?:mm|cm|m|in|inch(?:es)?|oz|g|")(?![a-z])/;

function findListOpenings(lines: Line[]): Line[] {
  const items = lines.filter(({ label }) => label?.form === 'bare' && label.terminator !== 'none');
  return items.filter(({ label, foldedText }, index) => {
    const next = items[index + 1];
    const isFirstOfTwo = label?.rowNumbers[0] === 1 && next?.label?.rowNumbers[0] === 2;
    return isFirstOfTwo && worksStitch(foldedText) && worksStitch(next.foldedText) && isInstruction(next.foldedText);
  });
}

export function createRecognitionState(lines: Line[], acceptsUnlabeledRows: boolean): RecognitionState {
  const hasWordedLabels = lines.some(
    ({ label, foldedText }) =>
      label?.form === 'worded' &&
      (label.terminator === 'colon' || (label.terminator !== 'none' && isInstruction(foldedText))),
  );
  const listOpenings = new Set(hasWordedLabels ? [] : findListOpenings(lines));
  return { hasWordedLabels, acceptsUnlabeledRows, listOpenings, lastLabel: null, isInFrontMatter: false };
}

export function isNextInSequence(label: RowLabel, lastLabel: RowLabel | null): boolean {
  return label.rowNumbers[0] === (lastLabel?.rowNumbers.at(-1) ?? 0) + 1;
}

/** Notes, captions and assembly steps are numbered too, and a wrapped "ch 1." puts "1." at the start of a line. */
function isBareRowLabel(line: Line, label: RowLabel, state: RecognitionState, isWrapped: boolean): boolean {
  const instruction = line.foldedText.slice(label.end);
  const isInSequence = isNextInSequence(label, state.lastLabel);
  if (label.terminator === 'none') {
    // A table row, as in "3  (sc, inc) x 6  18".
    return isInSequence && !state.hasWordedLabels && TABLE_CELL_OPENING.test(instruction) && isInstruction(instruction);
  }
  if (MEASUREMENT.test(line.foldedText)) {
    return false;
  }
  const continuesBareRows = isInSequence && state.lastLabel?.form === 'bare';
  const isWrappedCount = isWrapped || line.foldedText[label.end - 1] === ',';
  if (!continuesBareRows && state.lastLabel !== null && state.hasWordedLabels && isWrappedCount) {
    return false;
  }
  if (endsWithBracketedTotal(instruction)) {
    return continuesBareRows || namesStitch(instruction) || COUNT_BEFORE_TOTAL.test(instruction) || !isHeading(line);
  }
  if (continuesBareRows) {
    return (
      instruction === '' ||
      COUNT_OPENING.test(instruction) ||
      namesStitch(instruction) ||
      startsWithRowReference(instruction)
    );
  }
  const isNote = state.isInFrontMatter && NOTE_WORDING.test(instruction);
  return (
    !state.hasWordedLabels &&
    !isNote &&
    (isInstruction(instruction) || RING_ROW.test(instruction) || state.listOpenings.has(line))
  );
}

/** `lineAbove` is the line from which `line` may have wrapped. */
export function isRowLabel(line: Line, label: RowLabel, state: RecognitionState, lineAbove: Line | null): boolean {
  if (label.form !== 'bare' && label.terminator === 'colon') {
    return true;
  }
  const isWrapped = lineAbove !== null && isUnfinished(lineAbove);
  if (label.form === 'bare') {
    return isBareRowLabel(line, label, state, isWrapped);
  }
  const instruction = line.foldedText.slice(label.end);
  const isInSequence = isNextInSequence(label, state.lastLabel) || label.rowNumbers[0] === 1;
  const isWrappedReference = isWrapped && !(isInSequence && isInstruction(instruction));
  if (isWrappedReference || PROSE_AFTER_LABEL.test(instruction)) {
    return false;
  }
  const isSelfEvident = isInSequence && (label.terminator === 'punctuation' || instruction === '');
  return isSelfEvident || namesStitch(instruction) || startsWithRowReference(instruction);
}

export function isUnlabeledRow(line: Line, state: RecognitionState): boolean {
  const text = line.foldedText;
  if (
    startsWithRowReference(text) ||
    isFoundation(text) ||
    GAUGE_ENDING.test(text) ||
    (/^[([{]/.test(text) && isTotalOnly(line))
  ) {
    return false;
  }
  if (state.acceptsUnlabeledRows) {
    const isDefinition = ABBREVIATION.test(text);
    return (
      (isInstruction(text) && !isDefinition) ||
      (endsWithBracketedTotal(text) && (namesStitch(text) || COUNT_BEFORE_TOTAL.test(text)))
    );
  }
  return !state.isInFrontMatter && endsWithBracketedTotal(text) && isInstruction(text) && !text.includes(':');
}
