import { vec3 } from 'gl-matrix';

/** A position or a direction in stitch widths: x is to the right, y is up and z is towards the viewer. */
export type Vector = readonly [number, number, number];
type Output = [number, number, number];
export type Warp = (position: Vector) => Vector;

export const ZERO: Vector = [0, 0, 0];
export const X_AXIS: Vector = [1, 0, 0];
export const Y_AXIS: Vector = [0, 1, 0];
export const Z_AXIS: Vector = [0, 0, 1];
export const FULL_TURN = 2 * Math.PI;
export const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

// gl-matrix writes to an output argument. These wrappers return a new vector, so that expressions can be nested.

export function addVectors(first: Vector, second: Vector, secondScale = 1): Vector {
  const result: Output = [0, 0, 0];
  vec3.scaleAndAdd(result, first, second, secondScale);
  return result;
}

export function subtractVectors(first: Vector, second: Vector): Vector {
  return addVectors(first, second, -1);
}

export function scaleVector(vector: Vector, scale: number): Vector {
  return addVectors(ZERO, vector, scale);
}

export function mixVectors(start: Vector, end: Vector, fraction: number): Vector {
  const result: Output = [0, 0, 0];
  vec3.lerp(result, start, end, fraction);
  return result;
}

export function normalizeVector(vector: Vector): Vector {
  const result: Output = [0, 0, 0];
  vec3.normalize(result, vector);
  return result;
}

export function getCrossProduct(first: Vector, second: Vector): Vector {
  const result: Output = [0, 0, 0];
  vec3.cross(result, first, second);
  return result;
}

export const getDotProduct: (first: Vector, second: Vector) => number = vec3.dot;
export const getSeparation: (first: Vector, second: Vector) => number = vec3.distance;
export const getLength: (vector: Vector) => number = vec3.length;

export function getUnitVector(start: Vector, end: Vector): Vector {
  return normalizeVector(subtractVectors(end, start));
}

/** Returns the unit vector nearest to `vector` that is perpendicular to the unit vector `axis`. */
export function orthogonalizeVector(vector: Vector, axis: Vector): Vector {
  return normalizeVector(addVectors(vector, axis, -getDotProduct(vector, axis)));
}

export function reflectVector(vector: Vector, planeNormal: Vector): Vector {
  return addVectors(vector, planeNormal, -2 * getDotProduct(vector, planeNormal));
}

/** Rotates about the unit vector `axis` (Rodrigues' formula). */
export function rotateVector(vector: Vector, axis: Vector, angleRadians: number): Vector {
  const cosine = Math.cos(angleRadians);
  const inPlane = addVectors(scaleVector(vector, cosine), getCrossProduct(axis, vector), Math.sin(angleRadians));
  return addVectors(inPlane, axis, getDotProduct(axis, vector) * (1 - cosine));
}

export function getCentroid(positions: readonly Vector[]): Vector {
  return positions.reduce((sum, position) => addVectors(sum, position, 1 / positions.length), ZERO);
}

export interface Box {
  minimum: Vector;
  maximum: Vector;
  center: Vector;
  size: Vector;
}

export function getBox(positions: readonly Vector[]): Box {
  const minimum: Output = [Infinity, Infinity, Infinity];
  const maximum: Output = [-Infinity, -Infinity, -Infinity];
  for (const position of positions) {
    vec3.min(minimum, minimum, position);
    vec3.max(maximum, maximum, position);
  }
  return { minimum, maximum, center: mixVectors(minimum, maximum, 0.5), size: subtractVectors(maximum, minimum) };
}

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Returns the warp that applies `warps` from first to last. */
export function chainWarps(...warps: Warp[]): Warp {
  return (position) => warps.reduce((current, warp) => warp(current), position);
}
