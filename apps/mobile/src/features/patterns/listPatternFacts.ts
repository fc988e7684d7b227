import type { Settings } from '@crochet/contracts';
import type { FinishedSize, PatternContent } from '@crochet/pattern';

import { formatLength } from './formatMeasurements';
import { YARN_WEIGHT_LABELS } from './patternLabels';

export type PatternFactSource = Pick<PatternContent, 'finishedSize' | 'hookMm' | 'yarnWeight' | 'sizes'>;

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
  const { finishedSize, hookMm, yarnWeight, sizes } = pattern;
  const dimensions = DIMENSIONS.map(([field, label]) => {
    const lengthCm = finishedSize?.[field];
    return { label, value: lengthCm && formatLength(lengthCm, units) };
  });
  return [
    { label: 'Size', value: sizes?.names[sizes.selectedIndex] },
    ...dimensions,
    { label: 'Hook', value: hookMm && `${hookMm} mm` },
    { label: 'Yarn', value: yarnWeight !== undefined && YARN_WEIGHT_LABELS[yarnWeight] },
  ].flatMap(({ label, value }) => (value ? { label, value } : []));
}
