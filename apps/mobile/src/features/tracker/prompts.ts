import type { ProjectStatus } from '@crochet/contracts';
import { isColorwaySection } from '@crochet/geometry';
import { capitalize, describeStitches, type ExpandedRow, formatCount, type YarnColor } from '@crochet/pattern';

import { joinLabelParts } from '../../formatting/formatText';
import { annotateLengths, type Units } from '../patterns/formatMeasurements';
import { MAGIC_RING } from '../patterns/listUsedStitches';
import { type Cursor, getRowCount, getSteps, isAfterLastRow } from './position/cursor';
import type { Focus, StitchFocus } from './position/focus';
import { formatRowName, getRowNoun, getSectionCopyName } from './position/positionLabels';

/** A longer step does not fit the counting target. */
const MAX_INLINE_STEP_LENGTH = 80;
/** "A", "MC" or "CC2". */
const COLOR_CODE = /^[A-Z]{1,2}\d?$/;

/** The color code in "With A" or "Join colour MC". */
const COLOR_REFERENCE = /\b(?:[Ww]ith|[Uu]sing|[Jj]oin|[Cc]hange to)(?: colou?r| yarn)? ([A-Z]{1,2}\d?)\b(?! \()/g;

/** The text of the counting target. */
export interface Prompt {
  status?: string;
  title?: string;
  instruction: string;
  actionLabel: string;
  /** The yarn color of the current stitch. */
  colorHex?: string;
  /** A long step, which is shown above the target. */
  longText?: string;
  /** What hands-free mode says, where that is not `instruction`. */
  spokenText?: string;
}

export const INACTIVE_PROMPTS: Record<Exclude<ProjectStatus, 'active'>, Prompt> = {
  paused: { title: 'Paused', instruction: 'Your place is saved.', actionLabel: 'Tap to resume' },
  finished: { title: 'Finished', instruction: 'Well done. Enjoy what you made.', actionLabel: 'Tap to reopen' },
};

/** `nextCursor` is the unfinished section copy to offer when this one is complete. */
export function getPrompt(cursor: Cursor, focus: Focus, nextCursor?: Cursor, units: Units = 'cm'): Prompt {
  switch (focus.kind) {
    case 'step':
      return getStepPrompt(
        cursor,
        appendColorNames(annotateLengths(focus.step.text, units), cursor.sequence?.pattern.colors ?? []),
      );
    case 'stitches':
      return getStitchPrompt(cursor, focus);
    case 'manual':
      return getManualPrompt(cursor, focus.stitchCount);
    case 'complete':
      return getCompletionPrompt(cursor, nextCursor);
  }
}

function appendColorNames(text: string, colors: readonly YarnColor[]): string {
  return text.replace(COLOR_REFERENCE, (match, colorKey: string) => {
    const name = colors.find(({ key }) => key === colorKey)?.name;
    return name ? `${match} (${name})` : match;
  });
}

function getStepPrompt(cursor: Cursor, text: string): Prompt {
  const stepCount = getSteps(cursor).length;
  const timing = isAfterLastRow(cursor) ? 'to finish' : `before ${formatRowName(cursor)}`;
  const status = joinLabelParts([
    getRowCount(cursor) > 0 ? timing : getSectionCopyName(cursor),
    stepCount > 1 ? `step ${cursor.stepIndex + 1} of ${stepCount}` : null,
  ]);
  if (cursor.sequence && isColorwaySection(cursor.sequence.section)) {
    const instruction = 'Just read this for now. Each one will come up in its own colours.';
    return { status, instruction, longText: text, spokenText: text, actionLabel: 'Tap to continue' };
  }
  // A section without rows has no chart, so its steps take that space.
  const content =
    text.length > MAX_INLINE_STEP_LENGTH || getRowCount(cursor) === 0
      ? { instruction: 'Follow the step above.', longText: text, spokenText: text }
      : { instruction: capitalize(text) };
  return { status, ...content, actionLabel: 'Tap when done' };
}

function getStitchPrompt({ sequence, workedRowIndex }: Cursor, { row, startIndex, endIndex }: StitchFocus): Prompt {
  const stitch = row.stitches[startIndex];
  const repeat = stitch?.repeats.at(-1);
  const color = sequence?.pattern.colors.find(({ key }) => key === stitch?.colorKey);
  const colorName = color?.name ? color.name : stitch?.colorKey?.replace(COLOR_CODE, 'Colour $&');
  const previousRow = workedRowIndex > 0 ? sequence?.expandRow(workedRowIndex - 1) : undefined;
  const previousStitch = row.stitches[startIndex - 1] ?? previousRow?.stitches.at(-1);
  const isColorChange = previousStitch?.colorKey !== stitch?.colorKey;
  const description = describeStitches(row, startIndex, endIndex, sequence?.pattern.termsStyle ?? 'US');
  const preparation = startIndex === 0 ? describeRowPreparation(row, workedRowIndex) : null;
  const instruction = preparation ? `${preparation} ${description.instruction}` : description.instruction;

  return {
    title: description.title,
    instruction,
    spokenText: colorName && isColorChange ? `With ${colorName}. ${instruction}` : undefined,
    status: joinLabelParts([
      colorName && previousStitch && isColorChange ? `change to ${colorName}` : colorName,
      repeat && `repeat ${repeat.index + 1} of ${repeat.count}`,
      formatStitchProgress(row, startIndex, { isShort: Boolean(colorName && repeat) }),
    ]),
    colorHex: color?.hex,
    actionLabel: 'Tap when done',
  };
}

/** Returns what the user does before the row's first stitch, which has no tap of its own. */
function describeRowPreparation(
  { isTurned, sourceText, stitches }: ExpandedRow,
  workedRowIndex: number,
): string | null {
  if (workedRowIndex > 0) {
    return isTurned ? 'Turn your work.' : null;
  }
  return stitches[0]?.target.kind === 'ring' && MAGIC_RING.test(sourceText) ? 'Make a magic ring.' : null;
}

/** Counts the stitches that the row's total counts or, in a row of chains alone, the chains. */
function formatStitchProgress(
  { stitches, producedCount }: ExpandedRow,
  stitchIndex: number,
  { isShort }: { isShort: boolean },
): string {
  if (!producedCount) {
    return `${stitchIndex} of ${stitches.length} made`;
  }
  const completedCount = stitches.slice(0, stitchIndex).filter(({ isCounted }) => isCounted).length;
  return `${completedCount} of ${isShort ? producedCount : formatCount(producedCount, 'stitch')} made`;
}

function getManualPrompt(cursor: Cursor, stitchCount: number | null): Prompt {
  const noun = getRowNoun(cursor);
  const rowText = cursor.sequence?.expandRow(cursor.workedRowIndex).sourceText ?? '';
  return {
    status: cursor.sequence ? `Count this ${noun} by hand` : 'Stitch counter',
    title: String(cursor.stitchIndex),
    instruction: stitchCount === null ? `made in this ${noun}` : `of ${formatCount(stitchCount, 'stitch')} made`,
    spokenText: cursor.stitchIndex > 0 ? String(cursor.stitchIndex) : rowText,
    actionLabel: 'Tap for each stitch',
  };
}

function getCompletionPrompt(cursor: Cursor, nextCursor: Cursor | undefined): Prompt {
  if (!nextCursor) {
    return { title: 'All done', instruction: 'That was the end of the pattern.', actionLabel: 'Finish project' };
  }
  return {
    status: getSectionCopyName(cursor) ?? undefined,
    title: 'Done',
    instruction: `Next: ${getSectionCopyName(nextCursor) ?? ''}`,
    actionLabel: 'Tap to continue',
  };
}
