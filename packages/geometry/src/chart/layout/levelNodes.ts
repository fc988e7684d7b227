import { type GraphNode, isTallStitch } from '../../graph/stitchGraph';
import { interpolate } from '../../math/interpolation';
import { getItem, getLastItem } from '../../math/lists';
import { clamp } from '../../math/numbers';
import { type Anchor, getGroupCenter } from './anchors';
import type { FramePosition } from './frame';
import type { Skyline } from './skyline';

export interface LevelInput {
  nodes: readonly GraphNode[];
  heights: readonly number[];
  anchors: readonly Anchor[];
  alongs: readonly number[];
  skyline: Skyline;
  /** The level of the feet in a row without anchors. */
  defaultLevel: number;
  /** The fraction of its height by which a stitch stretches or shrinks to make the top of the row even. */
  elasticity: number;
  /** Added to every top, in a round that has too many stitches to lie flat. */
  lift: number;
  maxSag: number;
}

/** A node in frame coordinates. */
export interface LeveledNode {
  foot: FramePosition;
  topLevel: number;
  /** True in a fan whose outer stitches lean down to a shorter neighbor. */
  isInScallop: boolean;
}

/** The sideways distance that a group can lean, as a multiple of its height. Beyond it the foot leaves its base. */
const MAX_LEAN = 1.2;
/** The distance between the feet of a fan, as a fraction of the distance between its tops. */
const FAN_FOOT_SPREAD = 0.07;
/** 1 would make every stitch of a scallop equally long, and 0 equally high. */
const SCALLOP_ROUNDNESS = 0.6;
const MIN_SCALLOP_RISE = 0.5;
const SKYLINE_CLEARANCE = 0.75;

/** Returns the position at `along` on the polyline through `bases`. */
function interpolateBases(bases: readonly FramePosition[], along: number): number {
  const nextIndex = bases.findIndex((base) => base.along > along);
  const previous = bases[nextIndex - 1];
  const next = bases[nextIndex] ?? getLastItem(bases);
  if (!previous) return next.level;
  return interpolate(previous.level, next.level, (along - previous.along) / (next.along - previous.along));
}

/** Returns the foot of node `index`. The stitches of a group are spread along a chain space, and meet in a stitch. */
function getFoot(anchor: Anchor, index: number, { nodes, alongs, heights }: LevelInput): FramePosition {
  const { bases, firstIndex, lastIndex } = anchor;
  const center = getGroupCenter(anchor, alongs);
  const maxLean = MAX_LEAN * getItem(heights, firstIndex);
  const footCenter = clamp(anchor.along, center - maxLean, center + maxLean);
  const distance = getItem(alongs, index) - center;
  const firstBase = getItem(bases, 0);
  if (bases.length === 1) return { along: footCenter + distance * FAN_FOOT_SPREAD, level: firstBase.level };
  const spaceWidth = nodes[index]?.targetKind === 'space' ? 2 * (anchor.along - firstBase.along) : 0;
  const groupWidth = getItem(alongs, lastIndex) - getItem(alongs, firstIndex);
  const offset = distance * clamp(spaceWidth / Math.max(1, groupWidth), FAN_FOOT_SPREAD, 1);
  return { along: footCenter + offset, level: interpolateBases(bases, anchor.along + offset) };
}

function isScallop({ firstIndex, lastIndex }: Anchor, { nodes }: LevelInput): boolean {
  if (lastIndex - firstIndex < 2) return false;
  const isShortStitch = (node?: GraphNode): boolean => node?.kind === 'stitch' && !isTallStitch(node.stitch);
  const hasShortNeighbor = isShortStitch(nodes[firstIndex - 1]) || isShortStitch(nodes[lastIndex + 1]);
  return hasShortNeighbor && nodes.slice(firstIndex, lastIndex + 1).some((node) => isTallStitch(node.stitch));
}

/** Returns the nodes that are worked into the row below; the other entries are `undefined`. */
function levelAnchoredNodes(input: LevelInput): (LeveledNode | undefined)[] {
  const { nodes, heights, anchors, alongs, skyline, elasticity, lift, maxSag } = input;
  const leveled = nodes.map((): LeveledNode | undefined => undefined);
  let levelSum = 0;
  let anchoredCount = 0;
  for (const anchor of anchors) {
    const isInScallop = isScallop(anchor, input);
    for (let index = anchor.firstIndex; index <= anchor.lastIndex; index++) {
      if (nodes[index]?.kind === 'chain') continue;
      const foot = getFoot(anchor, index, input);
      const topLevel = foot.level + getItem(heights, index);
      leveled[index] = { foot, topLevel, isInScallop };
      levelSum += topLevel;
      anchoredCount++;
    }
  }
  const meanLevel = levelSum / anchoredCount;
  leveled.forEach((node, index) => {
    if (!node) return;
    const { foot } = node;
    const along = getItem(alongs, index);
    const height = node.topLevel - foot.level;
    const evenRise = meanLevel - foot.level;
    let rise = Math.max(clamp(evenRise, height * (1 - elasticity), height * (1 + elasticity)), evenRise - maxSag);
    if (node.isInScallop) {
      rise = Math.sqrt(
        Math.max(rise ** 2 - SCALLOP_ROUNDNESS * (along - foot.along) ** 2, (rise * MIN_SCALLOP_RISE) ** 2),
      );
    }
    node.topLevel = Math.max(foot.level + rise + lift, skyline(along) + Math.min(rise, SKYLINE_CLEARANCE));
  });
  return leveled;
}

/** Returns the foot and the top level of each node. A node without a base is level with the nearest that has one. */
export function levelNodes(input: LevelInput): LeveledNode[] {
  const { nodes, heights, alongs, defaultLevel, lift } = input;
  const anchoredNodes = levelAnchoredNodes(input);
  let neighbor = anchoredNodes.find((node) => node !== undefined);
  return nodes.map((_, index) => {
    const anchoredNode = anchoredNodes[index];
    neighbor = anchoredNode ?? neighbor;
    if (anchoredNode) return anchoredNode;
    const height = getItem(heights, index);
    const topLevel = neighbor?.topLevel ?? defaultLevel + height + lift;
    return { foot: { along: getItem(alongs, index), level: topLevel - height }, topLevel, isInScallop: false };
  });
}
