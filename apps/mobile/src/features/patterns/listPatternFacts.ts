import { type Settings, YARN_WEIGHT_LABELS } from '@crochet/contracts';
import type { Pattern } from '@crochet/pattern';

import { formatLength } from './formatMeasurements';
import { DIMENSION_LABELS, DIMENSIONS } from './patternLabels';

export type PatternFactSource = Pick<Pattern, 'finishedSize' | 'hookMm' | 'yarnWeight' | 'sizes'>;

interface PatternFact {
  label: string;
  value: string;
}

export function listPatternFacts(pattern: PatternFactSource, units: Settings['units']): PatternFact[] {
  const { finishedSize, hookMm, yarnWeight, sizes } = pattern;
  const dimensions = DIMENSIONS.map((field) => {
    const lengthCm = finishedSize?.[field];
    return { label: DIMENSION_LABELS[field], value: lengthCm && formatLength(lengthCm, units) };
  });
  return [
    { label: 'Size', value: sizes?.names[sizes.selectedIndex] },
    ...dimensions,
    { label: 'Hook', value: hookMm && `${hookMm} mm` },
    { label: 'Yarn', value: yarnWeight !== undefined && YARN_WEIGHT_LABELS[yarnWeight] },
  ].flatMap(({ label, value }) => (value ? { label, value } : []));
}
