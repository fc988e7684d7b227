import { deriveStitch, type StitchDefinition, STITCHES } from '@crochet/pattern';

import { type GraphNode, isTallStitch, type NodeGroup } from '../../graph/stitchGraph';
import { createSequence, getItem } from '../../math/lists';
import {
  addScaled,
  getDirection,
  getDistance,
  getDistanceAlong,
  getPerpendicular,
  interpolatePoints,
  ORIGIN,
  type Point,
  UP,
} from '../../math/point';
import { getArcLength, getHalfAngle, sampleArc } from '../layout/arc';
import { CHAIN_THICKNESS } from '../layout/measureRow';
import { MAGIC_RING_RADIUS } from '../layout/placeFoundation';
import type { PlacedNode, RowShape } from '../layout/rowShape';
import {
  type ChartSymbol,
  createCenteredSymbol,
  createSymbol,
  FOOT_GAP,
  MAX_CHAIN_LENGTH,
  SYMBOL_GAP,
  type SymbolSource,
} from './chartSymbol';

const SHORT_SYMBOL_LENGTH = 0.86;
const MIN_TURNING_CHAIN_LENGTH = 0.5;
/** A turning chain that shares its base starts this far up, where the stems of the fan have parted. */
const FAN_FOOT_GAP = 0.3;

/** The symbols for two and for three single crochets in one stitch. */
const SHORT_INCREASES: Readonly<Record<number, StitchDefinition>> = {
  2: STITCHES.inc,
  3: deriveStitch(STITCHES.sc, ['3 $ in one stitch', '3 $ in 1'], { id: 'inc', group: 'increase', producedCount: 3 }),
};

function getChainLength(spacing: number): number {
  return Math.min(MAX_CHAIN_LENGTH, spacing - SYMBOL_GAP);
}

function getTurningChainStart(node: GraphNode, index: number, { nodes, structure, direction }: RowShape): Point {
  const { foot, top, tangent } = getItem(nodes, index);
  if (node.baseIndexes.length > 0) {
    const firstGroup = structure.groups[0];
    const isInFan = firstGroup?.firstIndex === index && firstGroup.lastIndex > index;
    const start = addScaled(foot, getDirection(foot, top), isInFan ? FAN_FOOT_GAP : SYMBOL_GAP);
    return isInFan ? addScaled(start, tangent, -direction * SYMBOL_GAP) : start;
  }
  // A chain that is worked into nothing is square to its row, or parallel to the outer leg of a tall decrease.
  const next = nodes[index + 1];
  const outerLegFoot = isTallStitch(structure.nodes[index + 1]?.stitch) ? next?.legFeet[0] : undefined;
  const up = next && outerLegFoot ? getDirection(outerLegFoot, next.top) : getPerpendicular(tangent);
  return addScaled(top, up, SYMBOL_GAP - getDistanceAlong(foot, top, getPerpendicular(tangent)));
}

/** Stacks the chains of a turning chain. Too many for the height of the row curve outwards. */
function placeTurningChain(node: GraphNode, nodeIndex: number, shape: RowShape): ChartSymbol[] {
  const { stitchCount, stitchIndex } = node;
  const start = getTurningChainStart(node, nodeIndex, shape);
  const { top } = getItem(shape.nodes, nodeIndex);
  const outwardSign = nodeIndex === 0 ? shape.direction : -shape.direction;
  const halfAngle = outwardSign * getHalfAngle(getDistance(start, top), stitchCount * MIN_TURNING_CHAIN_LENGTH);
  const arc = { start, end: top, halfAngle };
  const length = getChainLength(getArcLength(arc) / stitchCount);
  return createSequence(stitchCount, (index) => {
    const { point, direction } = sampleArc(arc, (index + 0.5) / stitchCount);
    return createCenteredSymbol({ ...node, loop: 'both', stitchIndex: stitchIndex + index }, point, direction, length);
  });
}

/** A short symbol stays square to its row, directly below its top. */
function placeShortStitch(source: SymbolSource, { top, foot, tangent }: PlacedNode): ChartSymbol {
  const up = getPerpendicular(tangent);
  const length = Math.min(SHORT_SYMBOL_LENGTH, getDistance(foot, top) - SYMBOL_GAP);
  return createCenteredSymbol(source, addScaled(top, up, -(length + SYMBOL_GAP) / 2), up, length);
}

function placeTallStitch(node: GraphNode, { top, foot, legFeet, tangent, width }: PlacedNode): ChartSymbol {
  const raiseFoot = (point: Point): Point => addScaled(point, getDirection(point, top), FOOT_GAP);
  return { ...createSymbol(node, raiseFoot(foot), top, tangent), legFeet: legFeet.map(raiseFoot), width };
}

/** Returns the distance from the top edge to the middle of a chain, which is level with the symbols beside it. */
function getChainDepth({ structure: { nodes }, basePoints }: RowShape, index: number): number {
  if (basePoints.length === 0) return CHAIN_THICKNESS / 2;
  const isBetweenShortStitches = nodes[index - 1]?.stitch?.height === 1 && nodes[index + 1]?.stitch?.height === 1;
  return isBetweenShortStitches ? SHORT_SYMBOL_LENGTH / 2 : SYMBOL_GAP / 2;
}

function getChainCenter(shape: RowShape, index: number): Point {
  const { top, tangent } = getItem(shape.nodes, index);
  return addScaled(top, getPerpendicular(tangent), -getChainDepth(shape, index));
}

function placeChain(node: GraphNode, index: number, shape: RowShape): ChartSymbol {
  const { tangent, width } = getItem(shape.nodes, index);
  const center = getChainCenter(shape, index);
  // Chains on either side of a sharp corner are closer together than their distance along the edge.
  const getSpacing = (otherIndex: number): number =>
    shape.structure.nodes[otherIndex]?.kind === 'chain'
      ? getDistance(center, getChainCenter(shape, otherIndex))
      : width;
  const length = getChainLength(Math.min(getSpacing(index - 1), getSpacing(index + 1)));
  return createCenteredSymbol({ ...node, loop: 'both' }, center, tangent, length);
}

function placeNode(node: GraphNode, index: number, shape: RowShape): ChartSymbol | ChartSymbol[] {
  if (node.kind === 'turningChain') return placeTurningChain(node, index, shape);
  if (node.kind === 'chain') return placeChain(node, index, shape);
  const placed = getItem(shape.nodes, index);
  return isTallStitch(node.stitch) ? placeTallStitch(node, placed) : placeShortStitch(node, placed);
}

/** Returns the stitch whose one symbol stands for single crochets that share a stitch; none for any other group. */
export function findShortIncrease(
  { firstIndex, lastIndex }: NodeGroup,
  nodes: readonly GraphNode[],
): StitchDefinition | undefined {
  const stitch = SHORT_INCREASES[lastIndex - firstIndex + 1];
  const isMergeable = (node: GraphNode): boolean =>
    node.stitch?.id === 'sc' && node.targetKind === 'stitch' && node.colorKey === nodes[firstIndex]?.colorKey;
  return stitch && nodes.slice(firstIndex, lastIndex + 1).every(isMergeable) ? stitch : undefined;
}

function placeShortIncrease(
  stitch: StitchDefinition,
  { firstIndex, lastIndex }: NodeGroup,
  shape: RowShape,
): ChartSymbol {
  const nodeCount = lastIndex - firstIndex + 1;
  const first = getItem(shape.nodes, Math.floor((firstIndex + lastIndex) / 2));
  const last = getItem(shape.nodes, Math.ceil((firstIndex + lastIndex) / 2));
  const top = interpolatePoints(first.top, last.top, 0.5);
  const tangent = getDirection(ORIGIN, interpolatePoints(first.tangent, last.tangent, 0.5));
  const symbol = placeShortStitch(
    { ...getItem(shape.structure.nodes, firstIndex), stitch },
    { ...first, top, tangent },
  );
  return { ...symbol, stitchEndIndex: symbol.stitchIndex + nodeCount, width: nodeCount };
}

function placeMagicRing(center: Point): ChartSymbol {
  const source = { stitch: STITCHES.mr, loop: 'both', colorKey: null, stitchIndex: -1 } as const;
  return createCenteredSymbol(source, center, UP, 2 * MAGIC_RING_RADIUS - SYMBOL_GAP);
}

/** Returns the symbols of the nodes from `startIndex` up to `endIndex`, which must not divide an increase. */
export function placeSymbols(shape: RowShape, startIndex: number, endIndex: number): ChartSymbol[] {
  const { nodes, groups } = shape.structure;
  if (nodes.length === 0) return [placeMagicRing(getItem(shape.band.points, 0))];
  const symbolsByNode = nodes
    .slice(startIndex, endIndex)
    .map((node, offset) => placeNode(node, startIndex + offset, shape));
  for (const group of groups.filter(({ firstIndex }) => firstIndex >= startIndex && firstIndex < endIndex)) {
    const increase = findShortIncrease(group, nodes);
    if (!increase) continue;
    symbolsByNode.fill([], group.firstIndex - startIndex, group.lastIndex + 1 - startIndex);
    symbolsByNode[group.firstIndex - startIndex] = placeShortIncrease(increase, group, shape);
  }
  return symbolsByNode.flat();
}
