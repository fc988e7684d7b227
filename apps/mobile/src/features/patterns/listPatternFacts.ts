import { findHooksByDiameter } from '@crochet/calculators';
import { type Settings, YARN_WEIGHT_LABELS } from '@crochet/contracts';
import type { Pattern } from '@crochet/pattern';

import { formatTapeReading } from './formatMeasurements';
import { DIMENSION_LABELS, DIMENSIONS } from './patternLabels';

export type PatternFactSource = Pick<Pattern, 'finishedSize' | 'hookMm' | 'yarnWeight' | 'sizes'>;

export interface PatternFact {
  label: string;
  value: string;
}

const LEADING_DIGIT = /^\d/;

/** Where people measure in inches, hooks are also sold by their US size. */
function getHookLabel(hookMm: number | undefined, units: Settings['units']): string {
  const { type, isExact, hooks } = findHooksByDiameter(hookMm ?? 0, 'regular');
  const usSize = units === 'in' && type === 'regular' && isExact && hooks[0]?.us;
  return usSize ? `Hook ${usSize.replace(LEADING_DIGIT, '#$&')}` : 'Hook';
}

export function listPatternFacts(pattern: PatternFactSource, units: Settings['units']): PatternFact[] {
  const { finishedSize, hookMm, yarnWeight, sizes } = pattern;
  const dimensions = DIMENSIONS.map((field) => {
    const lengthCm = finishedSize?.[field];
    return { label: DIMENSION_LABELS[field], value: lengthCm && `${formatTapeReading(lengthCm, units)} ${units}` };
  });
  return [
    { label: 'Size', value: sizes?.names[sizes.selectedIndex] },
    ...dimensions,
    { label: getHookLabel(hookMm, units), value: hookMm && `${hookMm} mm` },
    { label: 'Yarn', value: yarnWeight !== undefined && YARN_WEIGHT_LABELS[yarnWeight] },
  ].flatMap(({ label, value }) => (value ? { label, value } : []));
}
