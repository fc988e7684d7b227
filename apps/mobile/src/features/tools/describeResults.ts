import {
  convertUnit,
  countSkeins,
  findHooksByName,
  type GaugeResult,
  type HookSize,
  type HookType,
  type ResizedStitchCount,
  type StitchCountInput,
  TENSION_TOLERANCE,
  type TensionResult,
  type Yardage,
  YARDAGE_MARGIN,
} from '@crochet/calculators';
import { formatCount } from '@crochet/pattern';

import { formatLength, formatYarnLength, type Units } from '../../formatting/formatMeasurements';
import { formatPercentage, joinLabelParts, joinSentences } from '../../formatting/formatText';

export interface ResultText {
  headline: string;
  sentence: string;
}

/** One hook size changes the gauge by about this much. */
const DIFFERENCE_PER_HOOK_SIZE = 0.08;
const HOOK_LETTER = /[A-Z]/g;

export function describeYardage({ totalMeters }: Yardage, skeinMeters: number | undefined, units: Units): ResultText {
  const length = formatYarnLength(totalMeters, units);
  const amount = `You need about ${length} of yarn, with ${formatPercentage(YARDAGE_MARGIN)} to spare.`;
  if (skeinMeters === undefined) {
    return { headline: length, sentence: `${amount} Add the length of one ball to see how many to buy.` };
  }
  const skeinsLabel = formatCount(countSkeins(totalMeters, skeinMeters), 'ball');
  return { headline: `${length} · ${skeinsLabel}`, sentence: `${amount} Buy ${skeinsLabel}.` };
}

export function describeGauge(stitches: GaugeResult, rows: GaugeResult | undefined, units: Units): ResultText {
  const unitName = units === 'cm' ? 'cm' : 'inch';
  const formatRate = ({ countPerCm }: GaugeResult, noun: string): string =>
    formatCount(Number((countPerCm * convertUnit(1, units, 'cm')).toFixed(2)), noun);
  const rates = [formatRate(stitches, 'stitch'), rows && formatRate(rows, 'row')].filter(Boolean);
  const stitchCount = stitches.target ? formatCount(stitches.target.count, 'stitch') : '';
  const rowCount = rows?.target ? formatCount(rows.target.count, 'row') : '';
  return {
    headline: joinLabelParts([stitchCount, rowCount]) || `${formatRate(stitches, 'stitch')} per ${unitName}`,
    sentence: joinSentences(
      `You work ${rates.join(' and ')} per ${unitName}.`,
      stitches.target && `For a width of ${formatLength(stitches.target.lengthCm, units)}, start with ${stitchCount}.`,
      rows?.target && `For a length of ${formatLength(rows.target.lengthCm, units)}, work ${rowCount}.`,
      !stitches.target && 'Add a width to get the number of stitches.',
      !rows && 'Add the rows of your swatch to get rows too.',
    ),
  };
}

export function describeResizedCount(
  { stitchMultiple, stitchCount: originalCount }: StitchCountInput,
  result: ResizedStitchCount,
  units: Units,
): ResultText {
  const { multiple, offset } = stitchMultiple;
  const stitches = formatCount(result.stitchCount, 'stitch');
  const plus = offset > 0 ? ` plus ${offset}` : '';
  return {
    headline: stitches,
    sentence: joinSentences(
      `Start with ${stitches}. It will be about ${formatLength(result.widthCm, units)} wide.`,
      multiple > 1 && `That is ${formatCount(result.repeatCount, 'repeat')} of ${multiple}${plus && `,${plus} more`}.`,
      (originalCount - offset) % multiple !== 0 &&
        `Check the repeat: the pattern’s ${originalCount} is not a multiple of ${multiple}${plus}.`,
    ),
  };
}

export function describeTension({ advice, relativeDifference, suggestedHook }: TensionResult): ResultText {
  if (advice === 'keep') {
    return {
      headline: 'Keep your hook',
      sentence: `Your swatch is within ${formatPercentage(TENSION_TOLERANCE)} of the pattern.`,
    };
  }
  const [amount, tension, size] =
    advice === 'up' ? (['more', 'tighter', 'larger'] as const) : (['fewer', 'looser', 'smaller'] as const);
  const usName = suggestedHook?.us === undefined ? '' : ` (US ${suggestedHook.us})`;
  return {
    headline: `Go ${advice} a hook size`,
    sentence: joinSentences(
      `You have ${formatPercentage(relativeDifference)} ${amount} stitches than the pattern, so you crochet ${tension}.`,
      suggestedHook
        ? `Swatch again with the ${suggestedHook.mm} mm hook${usName}.`
        : `Swatch again with a ${size} hook.`,
      Math.abs(relativeDifference) > 2 * DIFFERENCE_PER_HOOK_SIZE && 'You may need more than one size.',
    ),
  };
}

function describeSharedLetters(hook: HookSize, type: HookType): string[] {
  return (hook.us?.match(HOOK_LETTER) ?? []).flatMap((letter) => {
    const otherDiameters = findHooksByName(letter, 'us', type).flatMap(({ mm }) => (mm === hook.mm ? [] : mm));
    return otherDiameters.length > 0 ? `Makers differ: ${letter} can also be ${otherDiameters.join(' or ')} mm.` : [];
  });
}

export function describeHook(hook: HookSize, type: HookType): ResultText {
  const { mm, us, uk, otherMm, disputedName } = hook;
  const names = [us && `US ${us}`, uk && `UK ${uk}`].filter(Boolean);
  const missingSystems = [!us && 'US', !uk && 'old UK'].filter(Boolean);
  return {
    headline: [`${mm} mm`, ...names].join(' · '),
    sentence: joinSentences(
      names.length > 0 && `The ${mm} mm ${type === 'steel' ? 'steel ' : ''}hook is ${names.join(' and ')}.`,
      missingSystems.length > 0 && `It has no standard ${missingSystems.join(' or ')} size.`,
      disputedName && `Some charts call it ${disputedName}.`,
      otherMm && `Makers differ: this US size can also be ${otherMm.join(' or ')} mm.`,
      ...describeSharedLetters(hook, type),
    ),
  };
}
