import type { Settings } from '@crochet/contracts';
import type { FinishedSize, Pattern } from '@crochet/pattern';

import { formatLength, formatWorkingTime } from './formatMeasurements';
import { YARN_WEIGHT_LABELS } from './patternLabels';

export type PatternFactSource = Pick<Pattern, 'finishedSize' | 'hookMm' | 'yarnWeight' | 'sizes' | 'workingMinutes'>;

interface PatternFact {
  label: string;
  value: string;
}

const DIMENSIONS: [keyof FinishedSize, string][] = [
  ['heightCm', 'Height'],
  ['widthCm', 'Width'],
  ['lengthCm', 'Length'],
  ['circumferenceCm', 'Around'],
];

export function listPatternFacts(pattern: PatternFactSource, units: Settings['units']): PatternFact[] {
  const { finishedSize, hookMm, yarnWeight, sizes, workingMinutes } = pattern;
  const dimensions = DIMENSIONS.map(([field, label]) => {
    const lengthCm = finishedSize?.[field];
    return { label, value: lengthCm && formatLength(lengthCm, units) };
  });
  return [
    { label: 'Size', value: sizes?.names[sizes.selectedIndex] },
    ...dimensions,
    { label: 'Hook', value: hookMm && `${hookMm} mm` },
    { label: 'Yarn', value: yarnWeight !== undefined && YARN_WEIGHT_LABELS[yarnWeight] },
    { label: 'About', value: workingMinutes && formatWorkingTime(workingMinutes) },
  ].flatMap(({ label, value }) => (value ? { label, value } : []));
}
