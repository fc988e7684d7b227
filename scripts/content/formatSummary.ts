import { formatDimensions } from '@crochet/geometry';
import type { Pattern } from '@crochet/pattern';

/** Returns the computed size, yarn and working time on one line. */
export function formatSummary(pattern: Pattern): string {
  const yarns = pattern.materials.flatMap(({ colorKey, qty }) => (colorKey ? `${colorKey} ${qty} m` : []));
  const hours = (pattern.workingMinutes ?? 0) / 60;
  return `${formatDimensions(pattern.finishedSize)}; ${yarns.join(', ')}; ${hours.toFixed(1)} hours`;
}
