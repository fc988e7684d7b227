import { getItem, interpolate } from '@crochet/geometry/math';
import { glMatrix, vec2, vec3 } from 'gl-matrix';

/** Scene units: x points right, y down and z toward the viewer. The yarn is 19 units thick. */
export type Point = [x: number, y: number, z: number];

/** `depthFraction` lets a strand change its layer earlier or later than its position. */
export function interpolatePoint(from: Point, to: Point, fraction: number, depthFraction = fraction): Point {
  return [
    interpolate(from[0], to[0], fraction),
    interpolate(from[1], to[1], fraction),
    interpolate(from[2], to[2], depthFraction),
  ];
}

/** Returns the point at `fraction` of a quadratic Bezier curve. */
export function interpolateCurve(start: Point, control: Point, end: Point, fraction: number): Point {
  return interpolatePoint(
    interpolatePoint(start, control, fraction),
    interpolatePoint(control, end, fraction),
    fraction,
  );
}

export function interpolateShape(from: Point[], to: Point[], fraction: number, depthFraction = fraction): Point[] {
  return from.map((point, index) => interpolatePoint(point, getItem(to, index), fraction, depthFraction));
}

export function setDepth([x, y]: Point, z: number): Point {
  return [x, y, z];
}

export function translatePoint(point: Point, x: number, y: number, z = 0): Point {
  return vec3.add([0, 0, 0], point, [x, y, z]) as Point;
}

/** Ignores depth. */
export function getDistance(from: Point, to: Point): number {
  return vec2.distance([from[0], from[1]], [to[0], to[1]]);
}

/** A coordinate system in the image plane. Its angle turns clockwise on the screen, and depth is unchanged. */
export class Frame {
  constructor(
    readonly origin: Point,
    readonly radians: number,
  ) {}

  static fromDegrees(origin: Point, degrees: number): Frame {
    return new Frame(origin, glMatrix.toRadian(degrees));
  }

  /** Returns the frame at `origin` whose upward axis, -y, points along the line from `from` to `to`. */
  static fromUpAxis(origin: Point, from: Point, to: Point): Frame {
    return new Frame(origin, Math.atan2(to[0] - from[0], from[1] - to[1]));
  }

  readonly toScene = (point: Point): Point =>
    translatePoint(rotatePoint(point, this.radians), this.origin[0], this.origin[1]);

  readonly toLocal = (point: Point): Point =>
    rotatePoint(translatePoint(point, -this.origin[0], -this.origin[1]), -this.radians);
}

function rotatePoint(point: Point, radians: number): Point {
  return vec3.rotateZ([0, 0, 0], point, [0, 0, 0], radians) as Point;
}
