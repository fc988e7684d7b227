import { type Bounds, getCenter } from '../../math/bounds';
import { getItem, getLastItem } from '../../math/lists';
import { clamp } from '../../math/numbers';
import { interpolatePoints, type Point } from '../../math/point';
import type { Chart, ChartPanel, ChartRow } from '../layoutChart';
import type { StitchRange } from './drawRow';
import { getChunks, getSymbols } from './symbolChunks';

/** The point of a chart at the center of a viewport, and the number of screen points per stitch width. */
export interface Camera extends Point {
  scale: number;
}

/** In screen points. */
export interface ViewportSize {
  width: number;
  height: number;
}

export interface ChartPosition extends StitchRange {
  /** Past the last row when the piece is finished. */
  workedRowIndex: number;
}

/** The scale at which symbols are comfortable to read, and the least at which they can be told apart. */
export const READING_SCALE = 22;
export const MIN_LEGIBLE_SCALE = 6;

const MIN_FOLLOWING_SCALE = 14;
const VISIBLE_ROW_COUNT = 4;
const CROPPED_PREVIEW_SCALE = 11;
/** The current stitch of a round stays within this fraction of the viewport from its center. */
const MAX_ROUND_OFFSET = 0.3;

export function getVisibleRegion({ x, y, scale }: Camera, { width, height }: ViewportSize): Bounds {
  const halfWidth = width / scale / 2;
  const halfHeight = height / scale / 2;
  return { left: x - halfWidth, top: y - halfHeight, right: x + halfWidth, bottom: y + halfHeight };
}

export function getFittingScale({ left, top, right, bottom }: Bounds, { width, height }: ViewportSize): number {
  return Math.min(READING_SCALE, width / (right - left), height / (bottom - top));
}

/** Moves `camera` so that it shows no more than it must beyond `bounds`. */
function constrainCamera({ x, y, scale }: Camera, bounds: Bounds, { width, height }: ViewportSize): Camera {
  const constrainAxis = (value: number, start: number, end: number, length: number): number => {
    const margin = Math.min(length / scale, end - start) / 2;
    return clamp(value, start + margin, end - margin);
  };
  return {
    x: constrainAxis(x, bounds.left, bounds.right, width),
    y: constrainAxis(y, bounds.top, bounds.bottom, height),
    scale,
  };
}

/** Shows the whole chart or, where that would be illegible, its start. */
export function getPreviewCamera(chart: Chart, size: ViewportSize): Camera {
  const scale = getFittingScale(chart.bounds, size);
  if (scale >= MIN_LEGIBLE_SCALE) return { ...getCenter(chart.bounds), scale };
  const { kind, bounds } = getItem(chart.panels, 0);
  if (kind === 'rounds')
    return constrainCamera({ ...getCenter(bounds), scale: CROPPED_PREVIEW_SCALE }, chart.bounds, size);
  const firstRow = getItem(chart.rows, 0);
  const start = { x: firstRow.bounds.right, y: firstRow.bounds.bottom + firstRow.offsetY };
  return constrainCamera({ ...start, scale: CROPPED_PREVIEW_SCALE }, bounds, size);
}

/** Returns the chart row that holds the stitch at `position`. A first row and its foundation share an index. */
export function findCurrentRow(
  { rows }: Chart,
  { workedRowIndex, stitchIndex, stitchEndIndex }: ChartPosition,
): ChartRow | undefined {
  // Each worked row has at least one chart row, so none before `workedRowIndex` can match.
  for (let index = workedRowIndex; index < rows.length; index++) {
    const row = getItem(rows, index);
    const isOnFoundation = stitchIndex < stitchEndIndex && stitchIndex < row.shape.structure.nodeIndexes.length;
    if (row.workedRowIndex === workedRowIndex && (row.rowNumber !== null || isOnFoundation)) return row;
  }
  return undefined;
}

function getFocus({ shape, offsetY }: ChartRow, stitchIndex: number): Point {
  const chunks = getChunks(shape);
  const isUnworked = (symbol: StitchRange): boolean => symbol.stitchEndIndex > stitchIndex;
  const nodeIndex = shape.structure.nodeIndexes[stitchIndex] ?? stitchIndex;
  const symbols = getSymbols(chunks.find(({ endIndex }) => nodeIndex < endIndex) ?? getLastItem(chunks));
  const { foot, top } = symbols.find(isUnworked) ?? getLastItem(symbols);
  const { x, y } = interpolatePoints(foot, top, 0.5);
  // Along a straight row the camera keeps its height, although the stitches may differ in theirs.
  const { points } = shape.band;
  return { x, y: offsetY + (points.length === 2 ? getItem(points, 0).y : y) };
}

function findPanel({ panels }: Chart, workedRowIndex: number): ChartPanel {
  return panels.findLast(({ rows }) => getItem(rows, 0).workedRowIndex <= workedRowIndex) ?? getItem(panels, 0);
}

/** While `position` is in the flat base of a tube, returns the chart with further rings in place of the opened tube. */
export function continueRounds(chart: Chart, { workedRowIndex }: ChartPosition): Chart {
  const { outerRounds } = findPanel(chart, workedRowIndex);
  const firstOuterRound = outerRounds[0];
  if (!firstOuterRound) return chart;
  const innerRows = chart.rows.filter((row) => row.workedRowIndex < firstOuterRound.workedRowIndex);
  return { ...chart, rows: [...innerRows, ...outerRounds] };
}

/** Follows the stitch at `position`, with as much of the fabric around it as possible. */
export function getFollowingCamera(chart: Chart, position: ChartPosition, size: ViewportSize): Camera {
  const row = findCurrentRow(chart, position);
  if (!row) return getPreviewCamera(chart, size);
  const scale = clamp(size.height / (VISIBLE_ROW_COUNT * chart.rowHeight), MIN_FOLLOWING_SCALE, READING_SCALE);
  const focus = getFocus(row, position.stitchIndex);
  const { kind, bounds } = findPanel(chart, row.workedRowIndex);
  if (kind !== 'rounds')
    return constrainCamera({ ...focus, scale }, { ...chart.bounds, left: bounds.left, right: bounds.right }, size);
  // Leaning towards a center that is far out of view would only hide the stitches that come next.
  if ((row.bounds.right - row.bounds.left) * scale > 2 * size.width) return { ...focus, scale };
  const center = getCenter(bounds);
  const maxOffsetX = (MAX_ROUND_OFFSET * size.width) / scale;
  const maxOffsetY = (MAX_ROUND_OFFSET * size.height) / scale;
  return {
    x: clamp(center.x, focus.x - maxOffsetX, focus.x + maxOffsetX),
    y: clamp(center.y, focus.y - maxOffsetY, focus.y + maxOffsetY),
    scale,
  };
}
