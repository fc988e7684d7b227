import { clamp } from '../math/numbers';
import { addScaled, getDirection, type Point } from '../math/point';
import { FULL_TURN } from '../math/vector';
import type { Tube } from '../surfaces/createTube';
import { createCrossSection, getPerimeterPoint } from '../surfaces/crossSection';

/** Maps an offset over the fabric, in stitch widths, to a turn and a level. */
type OffsetMap = (offset: Point) => Point;

/** Keeps a point off the pole of a closed end, where the normal is undefined. */
export const POLE_MARGIN = 0.03;
const MIN_CONE_SLOPE = 0.08;
const MIN_PERIMETER = 0.01;
const MAX_POLE_PERIMETER = 2;
/** An oval is flat up to the level at which the radius of its ends falls below this fraction of the level. */
const MIN_FLAT_OVAL_SLOPE = 0.75;

/** Returns the turn of the middle of a long side of an oval, or 0 for a round tube. */
export function getLongSideTurn({ startSpine }: Tube): number {
  return startSpine < 0 ? 0.25 : 0;
}

function getOvalEndRadius({ getPerimeterAt, startSpine }: Tube, level: number): number {
  return Math.max(MIN_PERIMETER, getPerimeterAt(level) - 2 * Math.abs(startSpine)) / FULL_TURN;
}

/** Lays the base of an oval in a plane whose x axis is its foundation chain. */
function unrollOval(tube: Tube, origin: Point): OffsetMap {
  const spineLength = Math.abs(tube.startSpine);
  const sideTurn = getLongSideTurn(tube);
  const clampToSpine = (x: number): number => clamp(x, -spineLength / 2, spineLength / 2);

  const originSection = createCrossSection(getOvalEndRadius(tube, origin.y), spineLength, 0);
  const perimeterPoint = getPerimeterPoint(originSection, sideTurn - origin.x);
  const spinePoint = { x: clampToSpine(perimeterPoint.x), y: 0 };
  const planarOrigin = addScaled(spinePoint, getDirection(spinePoint, perimeterPoint), origin.y);

  return (offset) => {
    const { x, y } = addScaled(planarOrigin, offset, 1);
    const spineX = clampToSpine(x);
    const level = Math.max(POLE_MARGIN, Math.hypot(x - spineX, y));
    const arcLength = Math.atan2(x - spineX, Math.abs(y)) * getOvalEndRadius(tube, level);
    const turnFromSide = (spineX + arcLength) / tube.getPerimeterAt(level);
    return { x: sideTurn + (y >= 0 ? turnFromSide : 0.5 - turnFromSide), y: level };
  };
}

function unrollCylinder({ getPerimeterAt }: Tube, origin: Point): OffsetMap {
  const perimeter = Math.max(MIN_PERIMETER, getPerimeterAt(origin.y));
  return ({ x, y }) => ({ x: origin.x + x / perimeter, y: origin.y + y });
}

/** `slope` is the change in radius for each unit of level. */
function unrollCone({ getPerimeterAt }: Tube, origin: Point, slope: number): OffsetMap {
  const perimeter = Math.max(MIN_PERIMETER, getPerimeterAt(origin.y));
  // At a pole the fabric surrounds the origin, whatever its slope.
  const coneSlope = perimeter < MAX_POLE_PERIMETER ? Math.sign(slope) : slope;
  const apexDistance = perimeter / FULL_TURN / coneSlope;
  return ({ x, y }) => ({
    x: origin.x + Math.atan2(x, Math.sign(slope) * (apexDistance + y)) / Math.abs(coneSlope) / FULL_TURN,
    y: origin.y + Math.sign(slope) * Math.max(POLE_MARGIN, Math.hypot(x, apexDistance + y)) - apexDistance,
  });
}

/** Treats the fabric of `tube` around `origin` as flat. With `followsRound`, x follows the round of `origin`. */
export function unrollTube(tube: Tube, origin: Point, followsRound: boolean): OffsetMap {
  const { getPerimeterAt, length, startSpine } = tube;
  const isOnOvalBase =
    startSpine !== 0 && getOvalEndRadius(tube, origin.y) >= MIN_FLAT_OVAL_SLOPE * (origin.y - POLE_MARGIN);
  if (isOnOvalBase) return unrollOval(tube, origin);
  const [below, above] = [clamp(origin.y - 1, 0, length), clamp(origin.y + 1, 0, length)];
  const slope = clamp((getPerimeterAt(above) - getPerimeterAt(below)) / FULL_TURN / (above - below), -1, 1);
  const isCone = !followsRound && Math.abs(slope) > MIN_CONE_SLOPE;
  return isCone ? unrollCone(tube, origin, slope) : unrollCylinder(tube, origin);
}
