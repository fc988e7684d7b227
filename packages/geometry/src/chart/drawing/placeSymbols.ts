import { deriveStitch, STITCHES, type StitchDefinition } from '@crochet/pattern';

import type { Attachment, GraphNode, NodeGroup } from '../../graph/stitchGraph';
import { getArcLength, getHalfAngle, sampleArc } from '../layout/arc';
import { MAGIC_RING_RADIUS } from '../layout/placeFoundation';
import type { PlacedNode, RowShape } from '../layout/rowShape';
import { getItem } from '../numbers';
import {
  addScaled,
  getDirection,
  getDistance,
  getPerpendicular,
  interpolatePoints,
  ORIGIN,
  type Point,
} from '../point';
import type { SymbolPlacement } from '../symbols/symbolPlacement';

export interface ChartSymbol extends SymbolPlacement {
  colorKey: string | null;
  /** The symbol stands for the entries of `ExpandedRow.stitches` from `stitchIndex` up to `stitchEndIndex`. */
  stitchIndex: number;
  stitchEndIndex: number;
}

type SymbolSource = Pick<GraphNode, 'stitch' | 'loop' | 'colorKey' | 'stitchIndex'>;

const SHORT_SYMBOL_LENGTH = 0.86;
const MAX_CHAIN_LENGTH = 0.74;
const MIN_TURNING_CHAIN_LENGTH = 0.55;
/** The gap between consecutive chains, and between a stem and the row below. */
const SYMBOL_GAP = 0.13;
const FOOT_GAP = 0.2;
const JOIN_DISTANCE = 0.42;
const UP: Point = { x: 0, y: -1 };
const NO_LEGS: readonly Point[] = [];

/** The symbols for two and for three single crochets in one stitch. */
const SHORT_INCREASES: Readonly<Record<number, StitchDefinition>> = {
  2: STITCHES.inc,
  3: deriveStitch(STITCHES.sc, ['3 $ in one stitch', '3 $ in 1'], { id: 'inc', group: 'increase', producedCount: 3 }),
};

function createSymbol(source: SymbolSource, foot: Point, top: Point, tangent: Point): ChartSymbol {
  const { stitch, loop, colorKey, stitchIndex } = source;
  return {
    stitch,
    loop,
    colorKey,
    stitchIndex,
    stitchEndIndex: stitchIndex + 1,
    foot,
    top,
    tangent,
    legFeet: NO_LEGS,
    width: 1,
  };
}

function createCenteredSymbol(source: SymbolSource, center: Point, axis: Point, length: number): ChartSymbol {
  return createSymbol(
    source,
    addScaled(center, axis, -length / 2),
    addScaled(center, axis, length / 2),
    getPerpendicular(axis),
  );
}

function getChainLength(spacing: number): number {
  return Math.min(MAX_CHAIN_LENGTH, spacing - SYMBOL_GAP);
}

/** Stacks the chains of a turning chain. Too many for the height of the row curve outwards. */
function placeTurningChain(node: GraphNode, { foot, top }: PlacedNode, outwardSign: number): ChartSymbol[] {
  const { stitchCount, stitchIndex } = node;
  const start = addScaled(foot, getDirection(foot, top), SYMBOL_GAP);
  const halfAngle = outwardSign * getHalfAngle(getDistance(start, top), stitchCount * MIN_TURNING_CHAIN_LENGTH);
  const arc = { start, end: top, halfAngle };
  const length = getChainLength(getArcLength(arc) / stitchCount);
  return Array.from({ length: stitchCount }, (_, index) => {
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

function placeNode(node: GraphNode, index: number, shape: RowShape): ChartSymbol | ChartSymbol[] {
  const placed = getItem(shape.nodes, index);
  if (node.kind === 'turningChain')
    return placeTurningChain(node, placed, index === 0 ? shape.direction : -shape.direction);
  if (node.kind === 'stitch')
    return (node.stitch?.height ?? 1) > 1 ? placeTallStitch(node, placed) : placeShortStitch(node, placed);
  const center = interpolatePoints(placed.top, placed.foot, shape.basePoints.length > 0 ? 0.2 : 0.5);
  return createCenteredSymbol({ ...node, loop: 'both' }, center, placed.tangent, getChainLength(placed.width));
}

/** Returns the one symbol for single crochets that share a stitch, or `null` for any other group. */
function placeShortIncrease({ firstIndex, lastIndex }: NodeGroup, shape: RowShape): ChartSymbol | null {
  const stitch = SHORT_INCREASES[lastIndex - firstIndex + 1];
  if (!stitch) return null;
  const members = shape.structure.nodes.slice(firstIndex, lastIndex + 1);
  const firstMember = getItem(members, 0);
  const isMergeable = (node: GraphNode): boolean =>
    node.stitch?.id === 'sc' && node.targetKind === 'stitch' && node.colorKey === firstMember.colorKey;
  if (!members.every(isMergeable)) return null;
  const first = getItem(shape.nodes, Math.floor((firstIndex + lastIndex) / 2));
  const last = getItem(shape.nodes, Math.ceil((firstIndex + lastIndex) / 2));
  const top = interpolatePoints(first.top, last.top, 0.5);
  const tangent = getDirection(ORIGIN, interpolatePoints(first.tangent, last.tangent, 0.5));
  const symbol = placeShortStitch({ ...firstMember, stitch }, { ...first, top, tangent });
  return { ...symbol, stitchEndIndex: symbol.stitchIndex + members.length, width: members.length };
}

function placeAttachment({ kind, nodeIndex, stitchIndex, colorKey }: Attachment, shape: RowShape): ChartSymbol {
  const createAt = (stitch: StitchDefinition, center: Point, axis: Point, length = MAX_CHAIN_LENGTH): ChartSymbol =>
    createCenteredSymbol({ stitch, loop: 'both', colorKey, stitchIndex }, center, axis, length);
  const { top, foot, tangent } = getItem(shape.nodes, kind === 'openingJoin' ? 0 : nodeIndex);
  const up = getPerpendicular(tangent);
  switch (kind) {
    case 'picot':
      return createAt(STITCHES.picot, addScaled(top, up, (MAX_CHAIN_LENGTH + SYMBOL_GAP) / 2), up);
    case 'extensionChain':
      return createAt(STITCHES.ch, addScaled(foot, up, -FOOT_GAP), tangent);
    case 'openingJoin':
      return createAt(STITCHES.slst, addScaled(shape.basePoints[nodeIndex] ?? foot, up, FOOT_GAP), up, FOOT_GAP);
    case 'closingJoin': {
      // A round that is cut open is joined at its far end.
      const center = shape.band.isClosed
        ? addScaled(top, tangent, -shape.direction * JOIN_DISTANCE)
        : addScaled(getItem(shape.nodes, shape.nodes.length - 1).top, tangent, shape.direction * MAX_CHAIN_LENGTH);
      return createAt(STITCHES.slst, addScaled(center, up, -FOOT_GAP), up, FOOT_GAP);
    }
  }
}

function placeMagicRing(): ChartSymbol {
  const source = { stitch: STITCHES.mr, loop: 'both', colorKey: null, stitchIndex: -1 } as const;
  return createCenteredSymbol(source, ORIGIN, UP, 2 * MAGIC_RING_RADIUS - SYMBOL_GAP);
}

/** Returns the symbols of a row in working order. */
export function placeSymbols(shape: RowShape): ChartSymbol[] {
  const { nodes, groups, attachments } = shape.structure;
  if (nodes.length === 0) return [placeMagicRing()];
  const symbolsByNode = nodes.map((node, index) => placeNode(node, index, shape));
  for (const group of groups) {
    const increase = placeShortIncrease(group, shape);
    if (!increase) continue;
    symbolsByNode.fill([], group.firstIndex, group.lastIndex + 1);
    symbolsByNode[group.firstIndex] = increase;
  }
  const symbols = symbolsByNode.flat();
  if (attachments.length === 0) return symbols;
  const attachedSymbols = attachments.map((attachment) => placeAttachment(attachment, shape));
  return [...symbols, ...attachedSymbols].sort((first, second) => first.stitchIndex - second.stitchIndex);
}
