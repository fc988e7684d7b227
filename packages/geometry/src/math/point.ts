/** A position or a direction in stitch widths. As in SVG, y increases downwards. */
export interface Point {
  readonly x: number;
  readonly y: number;
}

export const ORIGIN: Point = { x: 0, y: 0 };
export const UP: Point = { x: 0, y: -1 };
export const LEFT: Point = { x: -1, y: 0 };

export function addScaled(point: Point, direction: Point, distance: number): Point {
  return { x: point.x + direction.x * distance, y: point.y + direction.y * distance };
}

export function interpolatePoints(start: Point, end: Point, fraction: number): Point {
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

export function getDistance(start: Point, end: Point): number {
  return Math.hypot(end.x - start.x, end.y - start.y);
}

/** Returns the component along the unit vector `direction` of the vector from `start` to `end`. */
export function getDistanceAlong(start: Point, end: Point, direction: Point): number {
  return (end.x - start.x) * direction.x + (end.y - start.y) * direction.y;
}

/** Returns the unit vector from `start` to `end`, or the upward unit vector when they coincide. */
export function getDirection(start: Point, end: Point): Point {
  const distance = getDistance(start, end);
  return distance === 0 ? UP : { x: (end.x - start.x) / distance, y: (end.y - start.y) / distance };
}

/** Rotates by a quarter turn, clockwise on screen: left becomes up, and up becomes right. */
export function getPerpendicular({ x, y }: Point): Point {
  return { x: -y, y: x };
}

/** Rotates about the origin, anticlockwise on screen. */
export function rotatePoint({ x, y }: Point, angleRadians: number): Point {
  const cosine = Math.cos(angleRadians);
  const sine = Math.sin(angleRadians);
  return { x: x * cosine + y * sine, y: y * cosine - x * sine };
}
