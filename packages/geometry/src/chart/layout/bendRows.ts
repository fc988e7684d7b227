import { sampleFractions } from '../../math/interpolation';
import { createSequence, getItem, getLastItem } from '../../math/lists';
import { clamp, getMean, getSum } from '../../math/numbers';
import { getDistance, interpolatePoints, ORIGIN, type Point, rotatePoint } from '../../math/point';
import { type PlacedRow, type RowShape, type ShapeTransform, transformShape } from './rowShape';

/** The sideways displacement of a group for each unit of its height, at `x`. */
interface Lean {
  x: number;
  slope: number;
}

interface SlopeBin {
  slopeSum: number;
  magnitudeSum: number;
  rowCount: number;
}

const BIN_WIDTH = 0.5;
const MAX_SLOPE = 1;
/** A row leans from this mean slope. Fabric bends when enough of its rows lean, and they agree on the direction. */
const MIN_MEAN_SLOPE = 0.18;
const MIN_LEANING_SHARE = 0.3;
const MIN_AGREEMENT = 0.75;

function getLeans({ structure, nodes }: RowShape): Lean[] {
  const leans = structure.groups.slice(1, -1).map(({ firstIndex, lastIndex }) => {
    const first = getItem(nodes, firstIndex);
    const last = getItem(nodes, lastIndex);
    const topX = (first.top.x + last.top.x) / 2;
    const footX = (first.foot.x + last.foot.x) / 2;
    return { x: (topX + footX) / 2, slope: (topX - footX) / (first.foot.y - first.top.y) };
  });
  // The upright group at a peak or in a valley is left out, so that the slopes meet at a sharp angle.
  return leans.filter(({ slope }, index) => {
    const neighborProduct = (leans[index - 1]?.slope ?? 0) * (leans[index + 1]?.slope ?? 0);
    return neighborProduct >= 0 || 4 * slope ** 2 > -neighborProduct;
  });
}

/** Adds the slope of the nearest lean to each bin that the row covers. */
function addLeans(bins: Map<number, SlopeBin>, leans: Lean[], rowCount: number): void {
  leans.sort((first, second) => first.x - second.x);
  leans.forEach(({ x, slope }, index) => {
    const start = (x + (leans[index - 1]?.x ?? x - 1)) / 2;
    const end = (x + (leans[index + 1]?.x ?? x + 1)) / 2;
    for (let binIndex = Math.round(start / BIN_WIDTH); binIndex < Math.round(end / BIN_WIDTH); binIndex++) {
      const bin = bins.get(binIndex) ?? { slopeSum: 0, magnitudeSum: 0, rowCount: 0 };
      bin.slopeSum += slope * rowCount;
      bin.magnitudeSum += Math.abs(slope) * rowCount;
      bin.rowCount += rowCount;
      bins.set(binIndex, bin);
    }
  });
}

/** Returns the slopes of the fabric by bin index, or `null` when it is straight. */
function measureSlopes(rowCounts: ReadonlyMap<RowShape, number>): Map<number, SlopeBin> | null {
  const rows = [...rowCounts].map(([shape, rowCount]) => ({ leans: getLeans(shape), rowCount }));
  const leaningRows = rows.filter(({ leans }) => getMean(leans.map(({ slope }) => Math.abs(slope))) > MIN_MEAN_SLOPE);
  const leaningRowCount = getSum(leaningRows.map(({ rowCount }) => rowCount));
  if (leaningRowCount < Math.max(2, MIN_LEANING_SHARE * getSum([...rowCounts.values()]))) return null;

  const bins = new Map<number, SlopeBin>();
  for (const { leans, rowCount } of leaningRows) addLeans(bins, leans, rowCount);
  const agreedSum = getSum([...bins.values()].map(({ slopeSum }) => Math.abs(slopeSum)));
  return agreedSum > MIN_AGREEMENT * getSum([...bins.values()].map(({ magnitudeSum }) => magnitudeSum)) ? bins : null;
}

/** Creates the transform that turns each bin by its slope. Rows move apart by `stretch` to keep their height. */
function createBend(bins: ReadonlyMap<number, SlopeBin>, pivot: Point): ShapeTransform & { stretch: number } {
  const binIndexes = [...bins.keys()].sort((first, second) => first - second);
  const firstBinIndex = getItem(binIndexes, 0);
  const binCount = getLastItem(binIndexes) - firstBinIndex + 1;
  let start: Point = { x: firstBinIndex * BIN_WIDTH, y: 0 };
  const segments = createSequence(binCount, (index) => {
    const bin = bins.get(firstBinIndex + index);
    const angle = Math.atan(clamp(bin ? bin.slopeSum / bin.rowCount : 0, -MAX_SLOPE, MAX_SLOPE));
    const end = { x: start.x + BIN_WIDTH * Math.cos(angle), y: start.y + BIN_WIDTH * Math.sin(angle) };
    const segment = { start, end, angle };
    start = end;
    return segment;
  });
  const stretch = segments.reduce((maximum, { angle }) => Math.max(maximum, 1 / Math.cos(angle)), 1);
  const getSegmentIndex = (x: number): number => clamp(Math.floor(x / BIN_WIDTH) - firstBinIndex, 0, binCount - 1);
  const getAngleAt = (x: number): number => getItem(segments, getSegmentIndex(x)).angle;
  const getBaselinePoint = (x: number): Point => {
    const index = getSegmentIndex(x);
    const segment = getItem(segments, index);
    return interpolatePoints(segment.start, segment.end, x / BIN_WIDTH - firstBinIndex - index);
  };
  const bentPivot = getBaselinePoint(pivot.x);
  return {
    stretch,
    mapPoint: ({ x, y }) => {
      const point = getBaselinePoint(x);
      return { x: pivot.x + point.x - bentPivot.x, y: pivot.y + point.y - bentPivot.y + (y - pivot.y) * stretch };
    },
    mapTangent: (tangent, { x }) =>
      rotatePoint(tangent, -(getAngleAt(x - BIN_WIDTH / 2) + getAngleAt(x + BIN_WIDTH / 2)) / 2),
  };
}

function subdivideBand(shape: RowShape): RowShape {
  const start = getItem(shape.band.points, 0);
  const end = getLastItem(shape.band.points);
  const stepCount = Math.max(1, Math.ceil(getDistance(start, end) / BIN_WIDTH));
  const points = sampleFractions(stepCount, (fraction) => interpolatePoints(start, end, fraction));
  return { ...shape, band: { ...shape.band, points } };
}

/**
 * Bends straight rows whose stitches lean the same way row after row, until the stitches are square to their row as
 * they are in fabric. This turns stacked increases and decreases into chevrons, mitered squares and triangles.
 * `pivot` stays where it is.
 */
export function bendRows(placedRows: PlacedRow[], pivot = ORIGIN): PlacedRow[] {
  const rowCounts = new Map<RowShape, number>();
  for (const { shape } of placedRows) rowCounts.set(shape, (rowCounts.get(shape) ?? 0) + 1);
  const bins = measureSlopes(rowCounts);
  if (!bins) return placedRows;
  const bend = createBend(bins, pivot);
  const bentShapes = new Map([...rowCounts.keys()].map((shape) => [shape, transformShape(subdivideBand(shape), bend)]));
  return placedRows.map(({ row, shape, offsetY }) => ({
    row,
    shape: bentShapes.get(shape) ?? shape,
    offsetY: offsetY * bend.stretch,
  }));
}
