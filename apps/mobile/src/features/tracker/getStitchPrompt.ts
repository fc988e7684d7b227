import {
  capitalize,
  describeStitches,
  type ExpandedRow,
  type ExpandedStitch,
  formatCount,
  type PatternContent,
} from '@crochet/pattern';

import { joinLabelParts } from '../../formatting/formatText';
import { MAGIC_RING } from '../patterns/listUsedStitches';
import type { StitchFocus } from './position/focus';
import type { Prompt } from './Prompt';
import { getDirections } from './rowDirections';

/** "A", "MC" or "CC2". */
const COLOR_CODE = /^[A-Z]{1,2}\d?$/;
/** The first letter of "Stuff", but not of "FO". */
const INITIAL_CAPITAL = /^[A-Z](?=[a-z])/;
/** Longer directions do not fit the counting target. */
const MAX_DIRECTIONS_LENGTH = 48;

export function getStitchPrompt(focus: StitchFocus, workedRowIndex: number): Prompt {
  const { sequence, row, startIndex, endIndex } = focus;
  const { pattern } = sequence;
  const stitch = row.stitches[startIndex];
  const repeat = stitch?.repeats.at(-1);
  const colorName = getColorName(pattern, stitch);
  const previousRow = workedRowIndex > 0 ? sequence.expandRow(workedRowIndex - 1) : undefined;
  const previousStitch = row.stitches[startIndex - 1] ?? previousRow?.stitches.at(-1);
  const isColorChange = previousStitch?.colorKey !== stitch?.colorKey;
  const description = describeStitches(row, startIndex, endIndex, pattern.termsStyle);
  const { before, after } = getDirections(focus);
  const nextColorName = after.some(({ cutsYarn }) => cutsYarn) ? undefined : findNextColorName(focus, workedRowIndex);
  const instruction = [
    startIndex === 0 && describeRowPreparation(row, workedRowIndex),
    before.length > 0 && capitalize(joinDirections(before)),
    description.instruction,
    nextColorName && `Make the last yarn over with ${nextColorName}`,
    after.length > 0 && `Then: ${joinDirections(after)}`,
  ]
    .filter(Boolean)
    .join('. ');

  return {
    title: description.title,
    instruction,
    spokenText: colorName && isColorChange ? `With ${colorName}. ${instruction}` : undefined,
    status: joinLabelParts([
      colorName && previousStitch && isColorChange ? `change to ${colorName}` : colorName,
      repeat && `repeat ${repeat.index + 1} of ${repeat.count}`,
      formatStitchProgress(row, startIndex, { isShort: Boolean(colorName && repeat) }),
    ]),
    colorHex: pattern.colors.find(({ key }) => key === stitch?.colorKey)?.hex,
    actionLabel: 'Tap when done',
  };
}

function getColorName({ colors }: PatternContent, stitch: ExpandedStitch | undefined): string | undefined {
  const name = colors.find(({ key }) => key === stitch?.colorKey)?.name ?? '';
  return name === '' ? stitch?.colorKey?.replace(COLOR_CODE, 'Colour $&') : name;
}

/** Returns the color that the last stitch of `focus` is completed with, when the next stitch has another one. */
function findNextColorName({ sequence, row, endIndex }: StitchFocus, workedRowIndex: number): string | undefined {
  const nextRowIndex = workedRowIndex + 1;
  // A step between two rows can fasten off.
  const continuesInNextRow = nextRowIndex < sequence.workedRows.length && sequence.getSteps(nextRowIndex).length === 0;
  const next =
    row.stitches[endIndex] ?? (continuesInNextRow ? sequence.expandRow(nextRowIndex).stitches[0] : undefined);
  const attachesYarn = next?.role === 'join' && next.target.rowOffset === 1;
  const isColorChange = next?.colorKey !== row.stitches[endIndex - 1]?.colorKey;
  return isColorChange && !attachesYarn ? getColorName(sequence.pattern, next) : undefined;
}

function joinDirections(directions: readonly { text: string }[]): string {
  const joinedText = directions
    .map(({ text }) => text.replace(INITIAL_CAPITAL, (letter) => letter.toLowerCase()))
    .join(', ');
  return joinedText.length > MAX_DIRECTIONS_LENGTH ? 'read the instructions above' : joinedText;
}

/** Returns what the user does before the row's first stitch, which has no tap of its own. */
function describeRowPreparation(
  { isTurned, sourceText, stitches }: ExpandedRow,
  workedRowIndex: number,
): string | null {
  if (workedRowIndex > 0) {
    return isTurned ? 'Turn your work' : null;
  }
  const firstStitch = stitches.find(({ role }) => role === 'fabric' || role === 'foundation');
  return firstStitch?.target.kind === 'ring' && MAGIC_RING.test(sourceText) ? 'Make a magic ring' : null;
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
