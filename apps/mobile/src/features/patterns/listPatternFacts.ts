import { findHooksByDiameter } from '@crochet/calculators';
import { YARN_WEIGHT_LABELS } from '@crochet/contracts';
import type { FinishedSize, Pattern } from '@crochet/pattern';

import { formatTapeReading, type Units } from '../../formatting/formatMeasurements';
import { DIMENSION_LABELS, DIMENSIONS } from './patternLabels';

export type PatternFactSource = Pick<Pattern, 'finishedSize' | 'hookMm' | 'yarnWeight' | 'sizes'>;

export interface PatternFact {
  label: string;
  value: string;
}

const LEADING_DIGIT = /^\d/;

/** Where people measure in inches, hooks are also sold by their US size. */
function getHookLabel(hookMm: number | undefined, units: Units): string {
  const { type, isExact, hooks } = findHooksByDiameter(hookMm ?? 0, 'regular');
  const usSize = units === 'in' && type === 'regular' && isExact && hooks[0]?.us;
  return usSize ? `Hook ${usSize.replace(LEADING_DIGIT, '#$&')}` : 'Hook';
}

export function listPatternFacts(pattern: PatternFactSource, units: Units): PatternFact[] {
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

/** Returns lines such as "Height 18 cm". */
export function listSizeLines(finishedSize: FinishedSize | undefined, units: Units): string[] {
  return listPatternFacts({ finishedSize }, units).map(({ label, value }) => `${label} ${value}`);
}
