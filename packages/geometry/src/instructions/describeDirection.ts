import type { Direction, PieceLocation } from '@crochet/pattern';

import { IDENTITY_SYMMETRY, resolveDirection } from '../assembly/instance';
import { listLocations } from '../assembly/locations';
import type { ShapedPiece } from '../assembly/piece';
import { findMaximum } from '../math/lists';
import { getDotProduct } from '../math/vector';
import { joinPhrases } from './wording';

type Axis = Parameters<typeof resolveDirection>[0];
type AxisWording = readonly [axis: Axis, positive: string, negative: string];

/** A component of a direction is mentioned when it is at least this fraction of the largest. */
const MIN_MENTIONED_COMPONENT = 0.5;
const VERTICAL: AxisWording = ['up', 'up', 'down'];
const LENGTHWISE: AxisWording = ['front', 'forwards', 'backwards'];
/** The earlier entry wins a tie, so the ears of a head that is turned by 45 degrees face forwards. */
const FACING_WORDING = [
  ['front', 'forwards'],
  ['right', 'sideways'],
  ['up', 'up'],
] as const;

function getComponent(direction: Direction, axis: Axis): number {
  return getDotProduct(resolveDirection(direction, IDENTITY_SYMMETRY), resolveDirection(axis, IDENTITY_SYMMETRY));
}

/** Returns true when `piece` or an ancestor is a mirrored pair, whose directions are stated for the right-hand copy. */
export function isMirrored({ definition, parent }: ShapedPiece): boolean {
  const isPair = listLocations(definition.attach?.at).some(
    ({ side, apart }) => side === 'sides' || apart !== undefined,
  );
  return isPair || (parent !== null && isMirrored(parent));
}

/** The directions of a radial set are stated for the copy on `firstSide`, so that side is "outwards". */
function listRadialAxes(firstSide: PieceLocation['side'] = 'front'): AxisWording[] {
  const outward: AxisWording = [firstSide === 'sides' ? 'right' : firstSide, 'outwards', 'inwards'];
  if (firstSide === 'top' || firstSide === 'bottom') return [LENGTHWISE, outward, ['right', 'sideways', 'sideways']];
  const tangent = firstSide === 'front' || firstSide === 'back' ? 'right' : 'front';
  return [VERTICAL, outward, [tangent, 'sideways', 'sideways']];
}

function listAxes(piece: ShapedPiece): AxisWording[] {
  const radialLocation = listLocations(piece.definition.attach?.at).find(({ around }) => around);
  if (radialLocation) return listRadialAxes(radialLocation.side);
  return [
    VERTICAL,
    LENGTHWISE,
    isMirrored(piece) ? ['right', 'outwards', 'inwards'] : ['right', 'to the right', 'to the left'],
  ];
}

/** Returns a phrase such as "down and forwards" that is true of every copy of `piece`. */
export function describeDirection(direction: Direction, piece: ShapedPiece): string {
  const components = listAxes(piece).map(([axis, positive, negative]) => {
    const value = getComponent(direction, axis);
    return { magnitude: Math.abs(value), word: value > 0 ? positive : negative };
  });
  const threshold = MIN_MENTIONED_COMPONENT * Math.max(...components.map(({ magnitude }) => magnitude));
  return joinPhrases(components.filter(({ magnitude }) => magnitude >= threshold).map(({ word }) => word));
}

/** Names the axis nearest to `facing`. The sign is omitted, since a flat piece has two faces. */
export function describeFacing(facing: Direction): string {
  const [, word] = findMaximum(FACING_WORDING, ([axis]) => Math.abs(getComponent(facing, axis)));
  return word;
}
