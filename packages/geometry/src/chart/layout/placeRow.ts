import { type GraphRow, isUncountedTurningChain } from '../../graph/stitchGraph';
import { interpolate, sampleFractions } from '../../math/interpolation';
import { getItem, getLastItem } from '../../math/lists';
import { clamp } from '../../math/numbers';
import {
  addScaled,
  getDirection,
  getDistance,
  getPerpendicular,
  interpolatePoints,
  ORIGIN,
  type Point,
} from '../../math/point';
import type { Anchor } from './anchors';
import { getArcLength, getHalfAngle, sampleArc } from './arc';
import type { Frame, FramePosition } from './frame';
import { type LeveledNode, levelNodes } from './levelNodes';
import { CHAIN_THICKNESS, forEachChainRun, type StitchMetrics } from './measureRow';
import { NO_LEGS, type PlacedNode, type RowShape } from './rowShape';
import { createSkyline, type Skyline } from './skyline';

interface PlacementInput {
  row: GraphRow;
  /** Oriented in the working direction of `row`. */
  frame: Frame;
  metrics: StitchMetrics;
  basePoints: readonly Point[];
  basePositions: readonly FramePosition[];
  anchors: readonly Anchor[];
  alongs: readonly number[];
  heights: readonly number[];
  elasticity?: number;
  lift?: number;
}

const DEFAULT_ELASTICITY = 0.14;
/** Chains follow the frame only as far as a rounded corner; their own length can arch them further. */
const MAX_FOLLOWING_HALF_ANGLE = 0.95;

export function placeChain(top: Point, tangent: Point, width: number): PlacedNode {
  return { top, foot: addScaled(top, getPerpendicular(tangent), -CHAIN_THICKNESS), legFeet: NO_LEGS, tangent, width };
}

function placeNodes({ row, frame, alongs, anchors }: PlacementInput, leveled: readonly LeveledNode[]): PlacedNode[] {
  const firstFabricIndex = isUncountedTurningChain(getItem(row.structure.nodes, 0)) ? 1 : 0;
  const placed = leveled.map(({ foot: footPosition, topLevel, isInScallop }, index): PlacedNode => {
    const along = getItem(alongs, index);
    const top = frame.toPoint(along, topLevel);
    const foot = frame.toPoint(footPosition.along, footPosition.level);
    const tangent = isInScallop ? getPerpendicular(getDirection(top, foot)) : frame.getTangent(along);
    const previousAlong = index > firstFabricIndex ? getItem(alongs, index - 1) : along - 1;
    const width = Math.min(along - previousAlong, (alongs[index + 1] ?? along + 1) - along);
    return { top, foot, legFeet: NO_LEGS, tangent, width };
  });
  for (const { firstIndex, bases, along } of anchors) {
    if (bases.length < 2 || row.structure.nodes[firstIndex]?.targetKind !== 'stitch') continue;
    const shift = getItem(leveled, firstIndex).foot.along - along;
    getItem(placed, firstIndex).legFeet = bases.map((base) => frame.toPoint(base.along + shift, base.level));
  }
  return placed;
}

/** Moves each run of chains onto an arc between its neighbors, clear of the row below. */
function archChains(
  input: PlacementInput,
  leveled: readonly LeveledNode[],
  skyline: Skyline,
  placed: PlacedNode[],
): void {
  const { row, frame, alongs, metrics } = input;
  const { nodes } = row.structure;
  forEachChainRun(nodes, (firstIndex, lastIndex) => {
    const isWrapping = frame.period !== null && lastIndex === nodes.length - 1;
    const endIndex = isWrapping ? 0 : lastIndex + 1;
    const start = placed[firstIndex - 1]?.top;
    const end = placed[endIndex]?.top;
    if (!start || !end || start === end) return;

    const endAlong = getItem(alongs, endIndex) + (isWrapping ? (frame.period ?? 0) : 0);
    const middleAlong = (getItem(alongs, firstIndex - 1) + endAlong) / 2;
    const meanLevel = (getItem(leveled, firstIndex - 1).topLevel + getItem(leveled, endIndex).topLevel) / 2;
    const apex = frame.toPoint(middleAlong, Math.max(meanLevel, skyline(middleAlong) + CHAIN_THICKNESS));
    const chordLength = getDistance(start, end);
    const followingAngle = 2 * Math.atan2(getDistance(interpolatePoints(start, end, 0.5), apex), chordLength / 2);
    const stepCount = lastIndex - firstIndex + 2;
    const archAngle = getHalfAngle(chordLength, stepCount * metrics.chainLength);
    const halfAngle = Math.max(archAngle, Math.min(followingAngle, MAX_FOLLOWING_HALF_ANGLE));

    const arc = { start, end, halfAngle: halfAngle * row.direction };
    const width = getArcLength(arc) / stepCount;
    for (let index = firstIndex; index <= lastIndex; index++) {
      const { point, direction } = sampleArc(arc, (index - firstIndex + 1) / stepCount);
      placed[index] = placeChain(point, addScaled(ORIGIN, direction, row.direction), width);
    }
  });
}

function placeBand({ row, frame, alongs, heights }: PlacementInput, leveled: readonly LeveledNode[]): RowShape['band'] {
  const { nodes } = row.structure;
  const hasStitches = nodes.some(({ kind }) => kind === 'stitch');
  let bottom = Infinity;
  let top = -Infinity;
  leveled.forEach(({ foot, topLevel }, index) => {
    if (hasStitches && nodes[index]?.kind !== 'stitch') return;
    const footLevel = clamp(topLevel - getItem(heights, index), foot.level, topLevel);
    if (footLevel < bottom) bottom = footLevel;
    if (topLevel > top) top = topLevel;
  });
  const start = getItem(alongs, 0);
  const end = frame.period === null ? getLastItem(alongs) : start + frame.period;
  const stepCount = Math.max(1, Math.ceil((end - start) / frame.sampleSpacing));
  const points = sampleFractions(stepCount, (fraction) =>
    frame.toPoint(interpolate(start, end, fraction), (bottom + top) / 2),
  );
  return { points, height: top - bottom, isClosed: frame.period !== null };
}

/** Completes the geometry of a row whose nodes are already spaced along it. */
export function placeRow(input: PlacementInput): RowShape {
  const { row, frame, basePoints, basePositions, anchors, alongs, heights } = input;
  const { elasticity = DEFAULT_ELASTICITY, lift = 0 } = input;
  const { structure, direction } = row;
  const skyline = createSkyline(basePositions, frame.period);
  const defaultLevel =
    anchors.length > 0 ? 0 : basePositions.reduce((highest, { level }) => Math.max(highest, level), 0);
  const leveled = levelNodes({
    nodes: structure.nodes,
    heights,
    anchors,
    alongs,
    skyline,
    defaultLevel,
    elasticity,
    lift,
    maxSag: input.metrics.maxSag,
  });
  const nodes = placeNodes(input, leveled);
  archChains(input, leveled, skyline, nodes);
  return { structure, direction, nodes, basePoints, band: placeBand(input, leveled) };
}

/** Returns the points that the next row is worked into. An uncounted turning chain is outside the fabric. */
export function getTopEdge({ structure, nodes }: RowShape): Point[] {
  return structure.nodes.map((node, index) => {
    const neighbor = isUncountedTurningChain(node) ? (nodes[index - 1] ?? nodes[index + 1]) : undefined;
    return (neighbor ?? getItem(nodes, index)).top;
  });
}
