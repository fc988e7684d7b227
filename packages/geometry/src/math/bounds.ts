import type { Point } from './point';

export interface Bounds {
  readonly left: number;
  readonly top: number;
  readonly right: number;
  readonly bottom: number;
}

export function getBounds(points: readonly Point[], margin: number): Bounds {
  let left = Infinity;
  let top = Infinity;
  let right = -Infinity;
  let bottom = -Infinity;
  for (const { x, y } of points) {
    if (x < left) left = x;
    if (x > right) right = x;
    if (y < top) top = y;
    if (y > bottom) bottom = y;
  }
  return { left: left - margin, top: top - margin, right: right + margin, bottom: bottom + margin };
}

export function uniteBounds(boundsList: readonly Bounds[]): Bounds {
  const corners = boundsList.flatMap(({ left, top, right, bottom }) => [
    { x: left, y: top },
    { x: right, y: bottom },
  ]);
  return getBounds(corners, 0);
}

export function translateBounds({ left, top, right, bottom }: Bounds, offsetY: number): Bounds {
  return { left, top: top + offsetY, right, bottom: bottom + offsetY };
}

/** True when `bounds`, translated by `offsetY`, overlaps `other`. */
export function intersectsBounds(bounds: Bounds, offsetY: number, other: Bounds): boolean {
  return (
    bounds.top + offsetY < other.bottom &&
    bounds.bottom + offsetY > other.top &&
    bounds.left < other.right &&
    bounds.right > other.left
  );
}

export function getCenter({ left, top, right, bottom }: Bounds): Point {
  return { x: (left + right) / 2, y: (top + bottom) / 2 };
}
