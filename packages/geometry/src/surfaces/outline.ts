import type { Edge } from '@crochet/pattern';

import { getBounds, getCenter } from '../math/bounds';
import { findFractionalIndex, interpolateAt } from '../math/interpolation';
import { createSequence, findMaximum, getCyclicItem, getItem, getLastItem } from '../math/lists';
import { accumulateValues, getSum } from '../math/numbers';
import { addScaled, getDirection, getDistance, getDistanceAlong, ORIGIN, type Point } from '../math/point';

export interface Extent {
  width: number;
  height: number;
  center: Point;
}

/** A polyline, parameterized by the fraction of its length. */
export interface Path {
  length: number;
  getPoint: (fraction: number) => Point;
}

const EDGE_NORMALS = {
  top: { x: 0, y: 1 },
  bottom: { x: 0, y: -1 },
  left: { x: -1, y: 0 },
  right: { x: 1, y: 0 },
} as const;

/** A segment belongs to an edge when their normals are within 60 degrees, so both slopes of a triangle are its top. */
const MIN_EDGE_ALIGNMENT = 0.5;
/** In stitch widths. Smaller bumps, such as row ends, are not corners. */
const CORNER_TOLERANCE = 0.9;
const MAX_MITER_SCALE = 2;
/** In stitch widths. Vertices that are closer together belong to one corner. */
const CORNER_REACH = 6;
const MAX_CORNER_COSINE = 0.4;

export function getExtent(points: readonly Point[]): Extent {
  const bounds = getBounds(points, 0);
  return { width: bounds.right - bounds.left, height: bounds.bottom - bounds.top, center: getCenter(bounds) };
}

/** Returns twice the area of a triangle, positive when its vertices are anticlockwise. */
function getSignedArea(first: Point, second: Point, third: Point): number {
  return (second.x - first.x) * (third.y - first.y) - (second.y - first.y) * (third.x - first.x);
}

/** The result is negative when `polygon` is clockwise. */
export function getPolygonArea(polygon: readonly Point[]): number {
  return getSum(polygon.map((point, index) => getSignedArea(ORIGIN, point, getCyclicItem(polygon, index + 1)))) / 2;
}

export function orientAnticlockwise(polygon: readonly Point[]): readonly Point[] {
  return getPolygonArea(polygon) < 0 ? [...polygon].reverse() : polygon;
}

function getHalfHull(sortedPoints: readonly Point[]): Point[] {
  const hull: Point[] = [];
  for (const point of sortedPoints) {
    while (hull.length > 1 && getSignedArea(getCyclicItem(hull, -2), getCyclicItem(hull, -1), point) <= 0) hull.pop();
    hull.push(point);
  }
  return hull.slice(0, -1);
}

/** Returns the convex hull of `outline` without the vertices that barely change its shape. */
export function getCornerPolygon(outline: readonly Point[]): Point[] {
  const sorted = [...outline].sort((first, second) => first.x - second.x || first.y - second.y);
  const hull = [...getHalfHull(sorted), ...getHalfHull(sorted.reverse())];
  const getDeviation = (index: number): number => {
    const [previous, next] = [getCyclicItem(hull, index - 1), getCyclicItem(hull, index + 1)];
    return getSignedArea(previous, getItem(hull, index), next) / getDistance(previous, next);
  };
  while (hull.length > 3) {
    const flattestIndex = findMaximum([...hull.keys()], (index) => -getDeviation(index));
    if (getDeviation(flattestIndex) > CORNER_TOLERANCE) break;
    hull.splice(flattestIndex, 1);
  }
  return hull;
}

/** Returns the outward normal of a segment of an anticlockwise outline. */
export function getOutwardNormal(start: Point, end: Point): Point {
  const { x, y } = getDirection(start, end);
  return { x: y, y: -x };
}

function selectEdge(polygon: readonly Point[], normal: Point): Point[] {
  const isSelected = (index: number): boolean => {
    const segmentNormal = getOutwardNormal(getCyclicItem(polygon, index), getCyclicItem(polygon, index + 1));
    return getDistanceAlong(ORIGIN, segmentNormal, normal) > MIN_EDGE_ALIGNMENT;
  };
  const firstIndex = polygon.findIndex((_, index) => isSelected(index) && !isSelected(index - 1));
  const segmentCount = polygon.filter((_, index) => isSelected(index)).length;
  return createSequence(Math.max(1, segmentCount) + 1, (index) => getCyclicItem(polygon, firstIndex + index));
}

/** Returns one polyline for each edge that `edge` names. That of `all` ends at its first point. */
export function listEdges(polygon: readonly Point[], edge: Edge): Point[][] {
  if (edge === 'all') return [[...polygon, getItem(polygon, 0)]];
  if (edge === 'ends') return [...listEdges(polygon, 'bottom'), ...listEdges(polygon, 'top')];
  if (edge === 'sides') return [...listEdges(polygon, 'left'), ...listEdges(polygon, 'right')];
  return [selectEdge(getCornerPolygon(polygon), EDGE_NORMALS[edge])];
}

/** Moves an anticlockwise polyline outwards, with mitered corners. */
export function offsetPolyline(points: readonly Point[], distance: number): Point[] {
  const isClosed = points[0] === points.at(-1);
  const normals = points.slice(1).map((point, index) => getOutwardNormal(getItem(points, index), point));
  return points.map((point, index) => {
    const before = normals[index - 1] ?? getCyclicItem(normals, isClosed ? -1 : 0);
    const after = normals[index] ?? getCyclicItem(normals, isClosed ? 0 : -1);
    const bisector = getDirection(ORIGIN, addScaled(before, after, 1));
    const miterScale = 1 / Math.max(1 / MAX_MITER_SCALE, getDistanceAlong(ORIGIN, bisector, after));
    return addScaled(point, bisector, distance * miterScale);
  });
}

export function createPath(points: readonly Point[]): Path {
  const distances = accumulateValues(points.slice(1).map((point, index) => getDistance(getItem(points, index), point)));
  const length = getLastItem(distances);
  const xs = points.map(({ x }) => x);
  const ys = points.map(({ y }) => y);
  const getPoint = (fraction: number): Point => {
    const position = findFractionalIndex(distances, fraction * length);
    return { x: interpolateAt(xs, position), y: interpolateAt(ys, position) };
  };
  return { length, getPoint };
}

/** Returns the points at which `outline` turns sharply. A corner that is rounded over a few stitches counts once. */
export function listCorners(outline: readonly Point[]): Point[] {
  const polygon = getCornerPolygon(outline);
  const getCosine = (index: number): number => {
    const point = getItem(polygon, index);
    const distantPoints = polygon
      .map((_, offset) => getCyclicItem(polygon, index + offset))
      .filter((other) => getDistance(point, other) > CORNER_REACH);
    return getDistanceAlong(
      ORIGIN,
      getDirection(distantPoints.at(-1) ?? point, point),
      getDirection(point, distantPoints[0] ?? point),
    );
  };
  const sharpPoints = polygon.filter((_, index) => getCosine(index) < MAX_CORNER_COSINE);
  return sharpPoints.filter((point, index) =>
    sharpPoints.slice(0, index).every((other) => getDistance(point, other) > CORNER_REACH),
  );
}
