import type { Dimensions, ResizedPattern, ResizeErrorCode, ResizePlan, ResizeTarget } from '@crochet/calculators';

import { formatTapeReading, type Units } from '../../formatting/formatMeasurements';
import { formatPercentage, joinSentences, preventLineBreaks } from '../../formatting/formatText';
import type { ResultText } from '../tools/describeResults';

export const RESIZE_ERROR_MESSAGES: Record<ResizeErrorCode, string> = {
  shaped: 'It is shaped stitch by stitch, so new counts would change its shape.',
  fixedDesign: 'Some of its stitches have a fixed place in the design, so its rows cannot be rewritten safely.',
  dependentPiece: 'Its pieces are made to fit each other, so its rows cannot be rewritten safely.',
  unverified:
    'Some rows do not add up or could not be checked, so new counts could be wrong. “Check errors” shows which.',
  hasSizes: 'Or choose one of its own sizes, under “Edit pattern”.',
  sizeUnavailable: 'The rows do not work out at this size. Try one nearer the original.',
};

const DIMENSION_WORDS = { widthCm: 'wide', circumferenceCm: 'around', lengthCm: 'long', heightCm: 'tall' };
/** A smaller difference is within what blocking changes. */
const NOTABLE_DIFFERENCE = 0.03;
const HAT_EASE = { cm: '2 to 5 cm', in: '1 to 2 in' };

export function getSizeHint({ bodyPart, canSetWidth }: ResizePlan, units: Units): string | undefined {
  if (bodyPart === 'head') {
    return `A hat stays on when it is ${HAT_EASE[units]} smaller around than the head.`;
  }
  if (bodyPart === 'hand') {
    return 'Measure around the knuckles, leaving out the thumb.';
  }
  return canSetWidth ? undefined : 'The design sets the width, so only the length changes.';
}

/** Rounds as the pattern's own finished size is rounded. */
export function formatSize(sizeCm: number, units: Units): string {
  return `${formatTapeReading(sizeCm, units)} ${units}`;
}

function formatDimension(sizeCm: number, field: keyof typeof DIMENSION_WORDS, units: Units): string {
  return `${preventLineBreaks(formatSize(sizeCm, units))} ${DIMENSION_WORDS[field]}`;
}

export function describeDimensions(
  { widthCm, lengthCm }: Dimensions,
  { original: { fields } }: ResizePlan,
  units: Units,
): string {
  const width = formatDimension(widthCm, fields.width, units);
  return lengthCm === undefined ? width : `${width} and ${formatDimension(lengthCm, fields.length, units)}`;
}

function isNotablyDifferent(actual = 0, expected = actual): boolean {
  return Math.abs(actual - expected) > NOTABLE_DIFFERENCE * expected;
}

interface SizeChange {
  field: keyof typeof DIMENSION_WORDS;
  originalCm: number;
  resizedCm: number;
}

/** Returns the measurement that names the new size: the width, unless only the length has changed. */
export function getMainChange(
  { widthCm, lengthCm }: Dimensions,
  { original }: Pick<ResizePlan, 'original'>,
): SizeChange {
  const { fields } = original;
  const isLengthOnly =
    !isNotablyDifferent(widthCm, original.widthCm) && isNotablyDifferent(lengthCm, original.lengthCm);
  return isLengthOnly && lengthCm && original.lengthCm
    ? { field: fields.length, originalCm: original.lengthCm, resizedCm: lengthCm }
    : { field: fields.width, originalCm: original.widthCm, resizedCm: widthCm };
}

export function describeResized(
  resized: ResizedPattern,
  target: ResizeTarget,
  plan: ResizePlan,
  units: Units,
): ResultText {
  const { widthCm, lengthCm, yarnScale } = resized;
  const { resizedCm, field } = getMainChange(resized, plan);
  const isRounded = isNotablyDifferent(widthCm, target.widthCm) || isNotablyDifferent(lengthCm, target.lengthCm);
  const yarnChange = `${formatPercentage(yarnScale - 1)} ${yarnScale > 1 ? 'more' : 'less'}`;
  return {
    headline: formatDimension(resizedCm, field, units),
    sentence: joinSentences(
      `It will be about ${describeDimensions(resized, plan, units)}${isRounded ? ', so that its repeats stay whole' : ''}.`,
      `It takes about ${isNotablyDifferent(yarnScale, 1) ? yarnChange : 'the same amount of'} yarn.`,
    ),
  };
}
