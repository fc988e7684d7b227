import { type StitchDefinition, STITCHES } from '@crochet/pattern';

import type { Attachment } from '../../graph/stitchGraph';
import { getItem, getLastItem } from '../../math/lists';
import { addScaled, getDirection, getDistance, getPerpendicular, type Point } from '../../math/point';
import type { RowShape } from '../layout/rowShape';
import { type ChartSymbol, createCenteredSymbol, FOOT_GAP, MAX_CHAIN_LENGTH, SYMBOL_GAP } from './chartSymbol';

const JOIN_DISTANCE = 0.42;
/** The distance along the first stitch at which a join clears a chain at its foot or its top. */
const JOIN_RISE = 0.65;

export const ATTACHMENT_STITCHES: Record<Attachment['kind'], StitchDefinition> = {
  picot: STITCHES.picot,
  extensionChain: STITCHES.ch,
  openingJoin: STITCHES.slst,
  closingJoin: STITCHES.slst,
};

/** Returns the point beside the first stitch of a row, on the side away from the row, at `distance` from its foot. */
function getPointBeforeRow({ nodes, direction }: RowShape, distance: number): Point {
  const { foot, top } = getItem(nodes, 0);
  const axis = getDirection(foot, top);
  return addScaled(addScaled(foot, axis, distance), getPerpendicular(axis), direction * JOIN_DISTANCE);
}

function getOpeningJoinCenter(shape: RowShape, baseIndex: number): Point {
  const basePoint = shape.basePoints[baseIndex];
  const isUnderFirstStitch = shape.structure.nodes[0]?.baseIndexes.includes(baseIndex);
  if (!basePoint || isUnderFirstStitch) return getPointBeforeRow(shape, JOIN_RISE);
  return addScaled(basePoint, getPerpendicular(getItem(shape.nodes, 0).tangent), FOOT_GAP);
}

function getClosingJoinCenter(shape: RowShape): Point {
  const { nodes, structure, band, direction } = shape;
  if (band.isClosed) {
    const { foot, top } = getItem(nodes, 0);
    const depth = structure.nodes.at(-1)?.kind === 'chain' ? JOIN_RISE : FOOT_GAP;
    return getPointBeforeRow(shape, getDistance(foot, top) - depth);
  }
  // A round that is cut open is joined at its far end.
  const { top, tangent } = getLastItem(nodes);
  return addScaled(addScaled(top, tangent, direction * MAX_CHAIN_LENGTH), getPerpendicular(tangent), -FOOT_GAP);
}

export function placeAttachment({ kind, nodeIndex, stitchIndex, colorKey }: Attachment, shape: RowShape): ChartSymbol {
  const stitch = ATTACHMENT_STITCHES[kind];
  const createAt = (center: Point, axis: Point, length = MAX_CHAIN_LENGTH): ChartSymbol =>
    createCenteredSymbol({ stitch, loop: 'both', colorKey, stitchIndex }, center, axis, length);
  const { top, foot, tangent } = getItem(shape.nodes, kind === 'openingJoin' ? 0 : nodeIndex);
  const up = getPerpendicular(tangent);
  switch (kind) {
    case 'picot':
      return createAt(addScaled(top, up, (MAX_CHAIN_LENGTH + SYMBOL_GAP) / 2), up);
    case 'extensionChain':
      return createAt(addScaled(foot, up, -FOOT_GAP), tangent);
    case 'openingJoin':
      return createAt(getOpeningJoinCenter(shape, nodeIndex), up, FOOT_GAP);
    case 'closingJoin':
      return createAt(getClosingJoinCenter(shape), up, FOOT_GAP);
  }
}
