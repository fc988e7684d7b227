import { type GraphNode, isUncountedTurningChain, type RowStructure } from '../../graph/stitchGraph';
import { getItem } from '../../math/lists';
import { getMean, getSum } from '../../math/numbers';

/** The proportions of stitches, in stitch widths. */
export interface StitchMetrics {
  /** By `StitchDefinition.height`: slip stitch, sc, hdc, dc, tr, dtr, trtr. */
  heights: readonly number[];
  /** The length of one chain of an arch. */
  chainLength: number;
  /** The width of a turning chain that does not count as a stitch. */
  turningChainWidth: number;
  /** The furthest that the top of a stitch can be below the mean of its row, where short stitches are stacked. */
  maxSag: number;
  /** The fraction of its height that a tall post stitch adds. The rest overlaps the post below. */
  postRise: number;
}

/** The size of each node of a row. A node is narrowed as far as its minimum width where the row is crowded. */
export interface RowMeasures {
  heights: number[];
  widths: number[];
  minWidths: number[];
  length: number;
  minLength: number;
}

export const CHAIN_THICKNESS = 0.5;

const EXTENDED_HEIGHT_FACTOR = 1.2;
const MIN_STITCH_WIDTH = 0.85;
const MIN_FAN_STITCH_WIDTH = 0.62;
/** A run of chains arches over a span as short as this base plus a part for each chain. */
const MIN_ARCH_SPAN = { base: 0.55, perChain: 0.22 };

function getOwnHeight({ kind, stitch, stitchCount }: GraphNode, { heights }: StitchMetrics): number {
  if (kind === 'chain') return CHAIN_THICKNESS;
  const chainCount = kind === 'turningChain' ? stitchCount : (stitch?.height ?? 1);
  const height = getItem(heights, Math.min(chainCount, heights.length - 1));
  return stitch?.group === 'extended' || stitch?.group === 'foundation' ? height * EXTENDED_HEIGHT_FACTOR : height;
}

function isRaised({ stitch }: GraphNode): boolean {
  return stitch !== null && stitch.height > 1 && (stitch.group === 'special' || stitch.group === 'post');
}

/** Returns the factor by which the post stitches among `nodes` draw their whole row down. */
function getPostScale(nodes: readonly GraphNode[], heights: readonly number[], metrics: StitchMetrics): number {
  const rises = nodes.map((node, index) => {
    const height = getItem(heights, index);
    return isRaised(node) && node.stitch?.post
      ? Math.min(height, getOwnHeight(node, metrics) * metrics.postRise)
      : height;
  });
  return getSum(rises) / getSum(heights);
}

function measureHeights(nodes: readonly GraphNode[], metrics: StitchMetrics): number[] {
  const heights = nodes.map((node) => getOwnHeight(node, metrics));
  // In solid fabric a bobble or a post stitch stands out from the surface, and does not make the row taller.
  if (nodes.some(isRaised) && !nodes.some(({ kind }) => kind === 'chain')) {
    const plainHeights = heights.filter((_, index) => nodes[index]?.kind === 'stitch' && !isRaised(nodes[index]));
    const maxHeight = plainHeights.length > 0 ? Math.max(...new Set(plainHeights)) : Infinity;
    heights.forEach((height, index) => {
      if (isRaised(getItem(nodes, index))) heights[index] = Math.min(height, maxHeight);
    });
    const postScale = getPostScale(nodes, heights, metrics);
    heights.forEach((height, index) => {
      heights[index] = height * postScale;
    });
  }
  if (nodes[0]?.kind === 'turningChain' && nodes[1]?.kind === 'stitch') heights[0] = getItem(heights, 1);
  return heights;
}

/** Calls `visitRun` with the inclusive bounds of each run of chains that lie along the edge. */
export function forEachChainRun(
  nodes: readonly GraphNode[],
  visitRun: (firstIndex: number, lastIndex: number) => void,
): void {
  for (let firstIndex = 0; firstIndex < nodes.length; firstIndex++) {
    if (nodes[firstIndex]?.kind !== 'chain') continue;
    let lastIndex = firstIndex;
    while (nodes[lastIndex + 1]?.kind === 'chain') lastIndex++;
    visitRun(firstIndex, lastIndex);
    firstIndex = lastIndex;
  }
}

export function measureRow({ nodes, groups }: RowStructure, metrics: StitchMetrics): RowMeasures {
  const widths = nodes.map((node) => (isUncountedTurningChain(node) ? metrics.turningChainWidth : 1));
  const minWidths = widths.map((width, index) =>
    nodes[index]?.stitch?.group === 'decrease' ? width : width * MIN_STITCH_WIDTH,
  );
  for (const { firstIndex, lastIndex } of groups) {
    for (let index = firstIndex; lastIndex > firstIndex && index <= lastIndex; index++) {
      const stitch = nodes[index]?.stitch;
      if (stitch?.group === 'basic' && stitch.height > 1) minWidths[index] = MIN_FAN_STITCH_WIDTH;
    }
  }
  forEachChainRun(nodes, (firstIndex, lastIndex) => {
    const chainCount = lastIndex - firstIndex + 1;
    minWidths.fill(MIN_ARCH_SPAN.base / chainCount + MIN_ARCH_SPAN.perChain, firstIndex, lastIndex + 1);
  });
  return {
    heights: measureHeights(nodes, metrics),
    widths,
    minWidths,
    length: getSum(widths),
    minLength: getSum(minWidths),
  };
}

/** Ignores chains and turning chains. */
export function getMeanStitchHeight({ nodes }: RowStructure, metrics: StitchMetrics): number {
  return getMean(measureHeights(nodes, metrics).filter((_, index) => nodes[index]?.kind === 'stitch'));
}
