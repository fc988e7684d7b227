import { createSequence } from '../../math/lists';
import { getModulo } from '../../math/numbers';
import { getDirection, type Point, rotatePoint, UP } from '../../math/point';
import { FULL_TURN } from '../../math/vector';
import type { Frame, FramePosition } from './frame';

/** A circle or a regular polygon, cut in half and extended by a horizontal spine for an oval or a rectangle. */
export interface Outline {
  /** 0 for a circle or an oval. */
  cornerCount: number;
  spineLength: number;
}

export interface RoundFrame extends Frame {
  period: number;
  cornerAlongs: number[];
}

/** Half of the distance over which the tangent turns at a corner. */
const TANGENT_STEP = 0.45;

/** Returns the angle of `point` about the origin, anticlockwise from the top, in [0, 2π). */
export function getAngle({ x, y }: Point): number {
  return (Math.atan2(-x, -y) + FULL_TURN) % FULL_TURN;
}

/** Returns the perimeter at level 1, without the spine. */
function getUnitPerimeter(cornerCount: number): number {
  return cornerCount === 0 ? FULL_TURN : 2 * cornerCount * Math.tan(Math.PI / cornerCount);
}

/** Returns the point at level 1 that is `distance` along the outline from the middle of its top. */
function getUnitPoint(cornerCount: number, sideLength: number, distance: number): Point {
  if (cornerCount === 0) return rotatePoint(UP, distance);
  const sideIndex = Math.round(distance / sideLength);
  return rotatePoint({ x: sideIndex * sideLength - distance, y: -1 }, (sideIndex * FULL_TURN) / cornerCount);
}

/** The inverse of `getUnitPoint`, for a point at any level. */
function projectOnUnitOutline(cornerCount: number, point: Point): FramePosition {
  const angle = getAngle(point);
  if (cornerCount === 0) return { along: angle, level: Math.hypot(point.x, point.y) };
  const sideIndex = Math.round((angle / FULL_TURN) * cornerCount);
  const { x, y } = rotatePoint(point, (-sideIndex * FULL_TURN) / cornerCount);
  return { along: (sideIndex * getUnitPerimeter(cornerCount)) / cornerCount + (y === 0 ? 0 : x / y), level: -y };
}

export function getPerimeter({ cornerCount, spineLength }: Outline, level: number): number {
  return 2 * spineLength + getUnitPerimeter(cornerCount) * level;
}

export function getLevelOfPerimeter({ cornerCount, spineLength }: Outline, perimeter: number): number {
  return (perimeter - 2 * spineLength) / getUnitPerimeter(cornerCount);
}

/**
 * Creates a frame in which `along` is the arc length at `referenceLevel`. From 0 it passes the left end, the bottom
 * of the spine, the right end and the top of the spine.
 */
export function createRoundFrame(outline: Outline, referenceLevel: number): RoundFrame {
  const { cornerCount, spineLength } = outline;
  const period = getPerimeter(outline, referenceLevel);
  const endLength = period / 2 - spineLength;
  const endX = spineLength / 2;
  const sideLength = getUnitPerimeter(cornerCount) / cornerCount;

  const toPoint = (along: number, level: number): Point => {
    const distance = getModulo(along, period);
    const side = distance < period / 2 ? -1 : 1;
    const spineDistance = (distance % (period / 2)) - endLength;
    if (spineDistance > 0) return { x: side * (endX - spineDistance), y: -side * level };
    const endDistance = side === -1 ? distance : distance - spineLength;
    const unitPoint = getUnitPoint(cornerCount, sideLength, endDistance / referenceLevel);
    return { x: side * endX + unitPoint.x * level, y: unitPoint.y * level };
  };

  const project = ({ x, y }: Point): FramePosition => {
    if (Math.abs(x) < endX) return { along: y > 0 ? endLength + endX + x : period - endX - x, level: Math.abs(y) };
    const { along, level } = projectOnUnitOutline(cornerCount, { x: x - Math.sign(x) * endX, y });
    const endDistance = along * referenceLevel;
    // The top of the right end has the angle 0 as well as 2π.
    const rightAlong = (endDistance < endLength / 2 ? endDistance + 2 * endLength : endDistance) + spineLength;
    return { along: x > 0 ? rightAlong : endDistance, level };
  };

  const cornerAlongs = createSequence(cornerCount, (index) => {
    const endDistance = ((index + 0.5) * 2 * endLength) / cornerCount;
    return endDistance < endLength ? endDistance : endDistance + spineLength;
  });
  const getTangent = (along: number): Point =>
    getDirection(toPoint(along - TANGENT_STEP, referenceLevel), toPoint(along + TANGENT_STEP, referenceLevel));
  return { toPoint, getTangent, project, period, sampleSpacing: TANGENT_STEP, cornerAlongs };
}
