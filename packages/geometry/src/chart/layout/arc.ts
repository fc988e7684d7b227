import { addScaled, getDirection, getDistance, type Point, rotatePoint } from '../../math/point';

/** A circular arc. A positive `halfAngle`, in radians, bulges upwards when `start` is to the right of `end`. */
export interface Arc {
  start: Point;
  end: Point;
  halfAngle: number;
}

const MAX_HALF_ANGLE = 2.6;
const BISECTION_COUNT = 12;

/** Returns the ratio of chord to arc length. */
function getChordRatio(halfAngle: number): number {
  return halfAngle === 0 ? 1 : Math.sin(halfAngle) / halfAngle;
}

/** Returns the half angle of the arc of `arcLength` over `chordLength`; 0 when the arc is no longer than the chord. */
export function getHalfAngle(chordLength: number, arcLength: number): number {
  if (arcLength <= chordLength) return 0;
  let low = 0;
  let high = MAX_HALF_ANGLE;
  for (let count = 0; count < BISECTION_COUNT; count++) {
    const middle = (low + high) / 2;
    if (getChordRatio(middle) * arcLength > chordLength) low = middle;
    else high = middle;
  }
  return low;
}

export function getArcLength({ start, end, halfAngle }: Arc): number {
  return getDistance(start, end) / getChordRatio(halfAngle);
}

/** Returns the point at `fraction` of the length of `arc`, and the unit direction of travel there. */
export function sampleArc(arc: Arc, fraction: number): { point: Point; direction: Point } {
  const { start, end, halfAngle } = arc;
  const chordDirection = getDirection(start, end);
  const distance = getArcLength(arc) * fraction * getChordRatio(halfAngle * fraction);
  return {
    point: addScaled(start, rotatePoint(chordDirection, halfAngle * (fraction - 1)), distance),
    direction: rotatePoint(chordDirection, halfAngle * (2 * fraction - 1)),
  };
}
