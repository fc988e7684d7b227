import type { ProjectStatus } from '@crochet/contracts';
import { capitalize, describeStitches, formatCount, type PatternContent } from '@crochet/pattern';

import { type Cursor, getRowCount, getSteps, isAfterLastRow } from './position/cursor';
import type { Focus, StitchFocus } from './position/focus';
import { formatRowName, getRowNoun, getSectionCopyName, joinLabelParts } from './position/positionLabels';

/** A longer step does not fit the counting target. */
const MAX_INLINE_STEP_LENGTH = 80;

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
}

export const INACTIVE_PROMPTS: Record<Exclude<ProjectStatus, 'active'>, Prompt> = {
  paused: { title: 'Paused', instruction: 'Your place is saved.', actionLabel: 'Tap to resume' },
  finished: { title: 'Finished', instruction: 'Well done. Enjoy what you made.', actionLabel: 'Tap to reopen' },
};

/** `nextCursor` is the unfinished piece to offer when this one is complete. */
export function getPrompt(cursor: Cursor, focus: Focus, nextCursor?: Cursor): Prompt {
  switch (focus.kind) {
    case 'step':
      return getStepPrompt(cursor, focus.step.text);
    case 'stitches':
      return getStitchPrompt(focus, cursor.sequence?.pattern);
    case 'manual':
      return getManualPrompt(cursor, focus.stitchCount);
    case 'complete':
      return getCompletionPrompt(cursor, nextCursor);
  }
}

function getStepPrompt(cursor: Cursor, text: string): Prompt {
  const stepCount = getSteps(cursor).length;
  const timing = isAfterLastRow(cursor) ? 'to finish' : `before ${formatRowName(cursor)}`;
  const status = joinLabelParts([
    getRowCount(cursor) > 0 ? timing : getSectionCopyName(cursor),
    stepCount > 1 ? `step ${cursor.stepIndex + 1} of ${stepCount}` : null,
  ]);
  const content =
    text.length > MAX_INLINE_STEP_LENGTH
      ? { instruction: 'Follow the step above.', longText: text }
      : { instruction: capitalize(text) };
  return { status, ...content, actionLabel: 'Tap when done' };
}

function getStitchPrompt({ row, startIndex, endIndex }: StitchFocus, pattern: PatternContent | undefined): Prompt {
  const stitch = row.stitches[startIndex];
  const repeat = stitch?.repeats.at(-1);
  const color = pattern?.colors.find(({ key }) => key === stitch?.colorKey);
  const madeCount = row.stitches.slice(0, startIndex).filter(({ isCounted }) => isCounted).length;
  return {
    ...describeStitches(row, startIndex, endIndex, pattern?.termsStyle ?? 'US'),
    status: joinLabelParts([
      color?.name ? color.name : stitch?.colorKey,
      repeat && `repeat ${repeat.index + 1} of ${repeat.count}`,
      row.producedCount
        ? `${madeCount} of ${formatCount(row.producedCount, 'stitch')} made`
        : `${startIndex} of ${row.stitches.length} made`,
    ]),
    colorHex: color?.hex,
    actionLabel: 'Tap when done',
  };
}

function getManualPrompt(cursor: Cursor, stitchCount: number | null): Prompt {
  const noun = getRowNoun(cursor);
  return {
    status: cursor.sequence ? `Count this ${noun} by hand` : 'Stitch counter',
    title: String(cursor.stitchIndex),
    instruction: stitchCount === null ? `made in this ${noun}` : `of ${formatCount(stitchCount, 'stitch')} made`,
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
