import type { ProjectStatus } from '@crochet/contracts';
import { isColorwaySection } from '@crochet/geometry';
import { capitalize, formatCount, type Step } from '@crochet/pattern';

import type { Units } from '../../formatting/formatMeasurements';
import { joinLabelParts } from '../../formatting/formatText';
import { formatInstructionText } from './formatInstructionText';
import { getStitchPrompt } from './getStitchPrompt';
import { type Cursor, getRowCount, getSteps, isAfterLastRow, isLastRow } from './position/cursor';
import type { Focus } from './position/focus';
import { formatRowName, getRowNoun, getSectionCopyName } from './position/positionLabels';
import type { Prompt } from './Prompt';

/** A longer step does not fit the counting target. */
const MAX_INLINE_STEP_LENGTH = 80;

export const INACTIVE_PROMPTS: Record<Exclude<ProjectStatus, 'active'>, Prompt> = {
  paused: { title: 'Paused', instruction: 'Your place is saved.', actionLabel: 'Tap to resume' },
  finished: { title: 'Finished', instruction: 'Well done. Enjoy what you made.', actionLabel: 'Tap to reopen' },
};

/** `nextCursor` is the unfinished section copy to offer when this one is complete. */
export function getPrompt(cursor: Cursor, focus: Focus, nextCursor?: Cursor, units: Units = 'cm'): Prompt {
  switch (focus.kind) {
    case 'step':
      return getStepPrompt(cursor, focus.step, units);
    case 'stitches':
      return getStitchPrompt(focus, cursor.workedRowIndex);
    case 'manual':
      return getManualPrompt(cursor, focus.stitchCount, units);
    case 'complete':
      return getCompletionPrompt(cursor, nextCursor);
  }
}

function getStepPrompt(cursor: Cursor, step: Step, units: Units): Prompt {
  const text = formatInstructionText(step.text, cursor.sequence?.pattern, units);
  const stepCount = getSteps(cursor).length;
  const startsRepeat = cursor.sequence?.workedRows[cursor.workedRowIndex]?.repeatStepId === step.id;
  const preposition = startsRepeat ? 'from' : 'before';
  const timing = isAfterLastRow(cursor) ? 'to finish' : `${preposition} ${formatRowName(cursor)}`;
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
  return { status, ...content, actionLabel: startsRepeat ? 'Tap to start' : 'Tap when done' };
}

function getManualPrompt(cursor: Cursor, stitchCount: number | null, units: Units): Prompt {
  const noun = getRowNoun(cursor);
  // Without a total, the row does not roll over.
  const rowButtonName = isLastRow(cursor) ? 'the tick' : '+';
  const ending = stitchCount === null ? `, then tap ${rowButtonName}` : '';
  const rowText = cursor.sequence?.expandRow(cursor.workedRowIndex).sourceText ?? '';
  return {
    status: cursor.sequence ? `Count this ${noun} by hand${ending}` : 'Stitch counter',
    title: String(cursor.stitchIndex),
    instruction: stitchCount === null ? `made in this ${noun}` : `of ${formatCount(stitchCount, 'stitch')} made`,
    spokenText:
      cursor.stitchIndex > 0
        ? String(cursor.stitchIndex)
        : formatInstructionText(rowText, cursor.sequence?.pattern, units),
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
