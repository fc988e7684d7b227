import { type GraphNode, isUncountedTurningChain } from '../../graph/stitchGraph';
import { getItem, getLastItem } from '../../math/lists';
import { type Anchor, getGroupCenter } from './anchors';
import type { FramePosition } from './frame';
import type { RowMeasures } from './measureRow';
import { packWidths, spaceNodes, squeezeWidths } from './spaceNodes';

export interface FlatRowInput {
  nodes: readonly GraphNode[];
  measures: RowMeasures;
  anchors: readonly Anchor[];
  basePositions: readonly FramePosition[];
  /** True where the piece gets wider row after row, so that extra stitches are shaping and not fullness. */
  isWidening: boolean;
}

interface Extent {
  center: number;
  length: number;
}

/** The first and last groups yield to the others, so that shaping at an edge moves only that edge. */
const EDGE_WEIGHT = 1e-6;
/** The extra distance allowed between two groups that have skipped stitches between them. */
const SKIP_SLACK = 0.8;
const MAX_ADJACENT_DISTANCE = 1.5;
const TOLERANCE = 0.01;

function createExtent(first: number, last: number): Extent {
  return { center: (first + last) / 2, length: Math.abs(last - first) };
}

export function getBaseExtent(basePositions: readonly FramePosition[]): Extent {
  return createExtent(basePositions[0]?.along ?? 0, basePositions.at(-1)?.along ?? 0);
}

function getRowExtent(nodes: readonly GraphNode[], alongs: readonly number[]): Extent {
  const isFabric = (node: GraphNode): boolean => !isUncountedTurningChain(node);
  return createExtent(alongs[nodes.findIndex(isFabric)] ?? 0, alongs[nodes.findLastIndex(isFabric)] ?? 0);
}

/** Returns the length by which lace with more stitches than the row below must be narrowed to stay above its bases. */
function getFullness({ nodes, measures, anchors, basePositions, isWidening }: FlatRowInput): number {
  if (isWidening || anchors.length < 4) return 0;
  const centers = packWidths(measures.widths);
  const second = getItem(anchors, 1);
  const secondLast = getItem(anchors, anchors.length - 2);
  const innerLength = getGroupCenter(secondLast, centers) - getGroupCenter(second, centers);
  const innerExcessShare = 1 - (secondLast.along - second.along) / innerLength;
  const { length } = getRowExtent(nodes, centers);
  return Math.max(0, Math.min(length * innerExcessShare, length - getBaseExtent(basePositions).length));
}

function replaceWidthsBetweenGroups(
  widths: readonly number[],
  replacements: readonly number[],
  anchors: readonly Anchor[],
): number[] {
  const replaced = [...widths];
  anchors.forEach(({ lastIndex }, anchorIndex) => {
    const nextIndex = anchors[anchorIndex + 1]?.firstIndex ?? lastIndex;
    for (let index = lastIndex + 1; index < nextIndex; index++) replaced[index] = getItem(replacements, index);
  });
  return replaced;
}

function loosenAtSkips(widths: readonly number[], anchors: readonly Anchor[]): number[] {
  const loose = packWidths(widths);
  let slack = 0;
  anchors.forEach(({ firstIndex, bases }, anchorIndex) => {
    const previousBases = anchors[anchorIndex - 1]?.bases ?? bases;
    const distance = getItem(bases, 0).along - getLastItem(previousBases).along;
    if (distance > MAX_ADJACENT_DISTANCE) slack += SKIP_SLACK;
    const nextIndex = anchors[anchorIndex + 1]?.firstIndex ?? loose.length;
    for (let index = firstIndex; slack > 0 && index < nextIndex; index++) loose[index] = getItem(loose, index) + slack;
  });
  return loose;
}

/** Lets a fan at an edge open inwards, so that its outer stitch is upright, as in a half shell. */
function releaseEdges(anchors: readonly Anchor[], tight: readonly number[]): readonly Anchor[] {
  if (anchors.length < 2) return anchors;
  const release = (anchor: Anchor, inwardSign: number): Anchor => {
    const halfWidth = getGroupCenter(anchor, tight) - getItem(tight, anchor.firstIndex);
    const isInStitch = anchor.bases.length === 1;
    return { ...anchor, along: anchor.along + (isInStitch ? inwardSign * halfWidth : 0), weight: EDGE_WEIGHT };
  };
  return [release(getItem(anchors, 0), 1), ...anchors.slice(1, -1), release(getLastItem(anchors), -1)];
}

/** Returns the sideways error of a whole row. Least squares leaves one where a chevron has an odd number of slopes. */
function getRowDrift({ nodes, anchors, basePositions }: FlatRowInput, alongs: readonly number[]): number {
  const drifts = anchors.slice(1, -1).map((anchor) => getGroupCenter(anchor, alongs) - anchor.along);
  if (drifts.every((drift) => drift < TOLERANCE && drift > -TOLERANCE)) return 0;
  drifts.sort((first, second) => first - second);
  const quartileIndex = Math.floor(drifts.length / 4);
  const quartiles = createExtent(getItem(drifts, quartileIndex), getItem(drifts, drifts.length - 1 - quartileIndex));
  const row = getRowExtent(nodes, alongs);
  const base = getBaseExtent(basePositions);
  const keepsWidth = Math.abs(row.length - base.length) < TOLERANCE;
  return quartiles.length > TOLERANCE && keepsWidth ? row.center - base.center : quartiles.center;
}

/** Returns the `along` of each node of a row with two free ends. */
export function spaceFlatRow(input: FlatRowInput): number[] {
  const { nodes, measures, anchors, basePositions } = input;
  const fullness = getFullness(input);
  const widths = squeezeWidths(measures, measures.length - fullness);
  // In lace, the chains between groups arch as far as it takes for each group to stand on its base.
  const isLace = fullness > TOLERANCE;
  const tight = packWidths(isLace ? replaceWidthsBetweenGroups(widths, measures.minWidths, anchors) : widths);
  const loose = loosenAtSkips(isLace ? replaceWidthsBetweenGroups(widths, measures.widths, anchors) : widths, anchors);
  if (anchors.length === 0) {
    const shift = getBaseExtent(basePositions).center - getRowExtent(nodes, tight).center;
    return tight.slice(0, -1).map((along) => along + shift);
  }
  const alongs = spaceNodes(releaseEdges(anchors, tight), { tight, loose }, null);
  const drift = getRowDrift(input, alongs);
  return drift === 0 ? alongs : alongs.map((along) => along - drift);
}
