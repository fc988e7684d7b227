import type { RowStructure } from '../graph/stitchGraph';
import { getItem } from '../math/lists';
import { accumulateValues, clamp, getMean } from '../math/numbers';
import { listSkippedIndexes } from './listSkippedIndexes';

const MIN_PEAK_COUNT = 3;
const MAX_SLOPE = 0.75;

/** True for a chevron round: peaks of increases and valleys of decreases or skips, with plain stitches between them. */
export function isRippleRound(structure: RowStructure, below: RowStructure): boolean {
  const { nodes, groups } = structure;
  const peakCount = groups.filter(({ firstIndex, lastIndex }) => lastIndex > firstIndex).length;
  if (peakCount < MIN_PEAK_COUNT || groups.length < 3 * peakCount) return false;
  const stitches = nodes.filter(({ kind }) => kind === 'stitch').map(({ stitch }) => stitch);
  const skippedCount = listSkippedIndexes(structure, below).filter(
    (index) => below.nodes[index]?.kind !== 'chain',
  ).length;
  const valleyCount = skippedCount + stitches.filter((stitch) => stitch?.group === 'decrease').length;
  return valleyCount >= peakCount - 1 && stitches.every((stitch) => stitch?.height === stitches[0]?.height);
}

/**
 * Returns the height of each stitch of a chevron round above its mean level. Stitches stand perpendicular to the edge,
 * so its slope is the opposite of their `leans`, each a sideways offset divided by a height.
 */
export function measureRipple(leans: readonly number[]): number[] {
  const slopes = leans.map((lean) => -clamp(lean, -MAX_SLOPE, MAX_SLOPE));
  const meanSlope = getMean(slopes);
  const edges = accumulateValues(slopes.map((slope) => slope - meanSlope));
  const heights = slopes.map((_, index) => (getItem(edges, index) + getItem(edges, index + 1)) / 2);
  const meanHeight = getMean(heights);
  return heights.map((height) => height - meanHeight);
}
