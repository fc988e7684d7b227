import type { Pattern } from '@crochet/pattern';

/** Returns the computed size, yarn and working time on one line. */
export function formatSummary(pattern: Pattern): string {
  const dimensions = Object.entries(pattern.finishedSize ?? {}).map(
    ([name, sizeCm]) => `${name.replace('Cm', '')} ${sizeCm} cm`,
  );
  const yarns = pattern.materials.flatMap(({ colorKey, qty }) => (colorKey ? `${colorKey} ${qty} m` : []));
  return `${dimensions.join(', ')}; ${yarns.join(', ')}; ${((pattern.workingMinutes ?? 0) / 60).toFixed(1)} hours`;
}
