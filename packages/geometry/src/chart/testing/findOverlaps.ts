import { getBounds, intersectsBounds } from '../../math/bounds';
import { interpolatePoints } from '../../math/point';
import { drawSymbol } from '../symbols/drawSymbol';
import { getRowSymbols } from './createChart';

const CURVE_FRACTIONS = [0.2, 0.4, 0.6, 0.8, 1];

function evaluateBezier(points, fraction) {
  if (points.length === 1) return points[0];
  const reduced = points.slice(1).map((point, index) => interpolatePoints(points[index], point, fraction));
  return evaluateBezier(reduced, fraction);
}

function flattenStroke({ points, isCurved }) {
  if (!isCurved) return points;
  const vertices = [points[0]];
  for (let index = 0; index + 3 < points.length; index += 3) {
    vertices.push(...CURVE_FRACTIONS.map((fraction) => evaluateBezier(points.slice(index, index + 4), fraction)));
  }
  return vertices;
}

function getSide([start, end], point) {
  return (end.x - start.x) * (point.y - start.y) - (end.y - start.y) * (point.x - start.x);
}

function areCrossing(first, second) {
  const isStraddling = (line, [start, end]) => getSide(line, start) * getSide(line, end) < -1e-12;
  return isStraddling(first, second) && isStraddling(second, first);
}

function outlineSymbol(symbol, { offsetY, rowNumber }) {
  const polylines = drawSymbol(symbol).map((stroke) =>
    flattenStroke(stroke).map(({ x, y }) => ({ x, y: y + offsetY })),
  );
  if (!polylines.flat().every(({ x, y }) => Number.isFinite(x + y)))
    throw new RangeError(`row ${rowNumber} has a coordinate that is not finite`);
  return {
    name: `row ${rowNumber} ${symbol.stitch?.id} #${symbol.stitchIndex}`,
    bounds: getBounds(polylines.flat(), 0.01),
    segments: polylines.flatMap((points) => points.slice(1).map((point, index) => [points[index], point])),
  };
}

/** Returns a description of each pair of symbols whose lines cross. */
export function findOverlaps(chart) {
  const outlines = chart.rows.flatMap((row) => getRowSymbols(row.shape).map((symbol) => outlineSymbol(symbol, row)));
  return outlines.flatMap((first, index) =>
    outlines
      .slice(index + 1)
      .filter((second) => intersectsBounds(first.bounds, 0, second.bounds))
      .filter((second) =>
        first.segments.some((segment) => second.segments.some((other) => areCrossing(segment, other))),
      )
      .map((second) => `${first.name} and ${second.name}`),
  );
}
