import { estimateWorkingMinutes } from '@crochet/geometry';
import type { Pattern } from '@crochet/pattern';

/** Returns the computed size, yarn and working time on one line. */
export function formatSummary(pattern: Pattern): string {
  const dimensions = Object.entries(pattern.finishedSize ?? {}).map(
    ([name, sizeCm]) => `${name.replace('Cm', '')} ${sizeCm} cm`,
  );
  const yarns = pattern.materials.flatMap(({ colorKey, qty }) => (colorKey ? `${colorKey} ${qty} m` : []));
  return `${dimensions.join(', ')}; ${yarns.join(', ')}; ${(estimateWorkingMinutes(pattern) / 60).toFixed(1)} hours`;
}
