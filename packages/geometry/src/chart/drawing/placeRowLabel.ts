import { memoizeByIdentity } from '../../caching/memoizeByIdentity';
import { type Bounds, getCenter } from '../../math/bounds';
import { getItem } from '../../math/lists';
import { clamp, getModulo } from '../../math/numbers';
import {
  addScaled,
  getDirection,
  getDistance,
  getDistanceAlong,
  interpolatePoints,
  type Point,
} from '../../math/point';
import type { RowShape } from '../layout/rowShape';
import { roundCoordinate } from '../symbols/stroke';
import type { ChartSymbol } from './chartSymbol';
import { getChunks, getSymbols, type SymbolChunk } from './symbolChunks';

export interface RowLabel {
  x: number;
  y: number;
  /** The position of the mark for a note or a flag. In a round there is no other room, so it covers the number. */
  markX: number;
  markY: number;
  fontSize: number;
  /** True for a label at the edge of the viewport, over the stitches. `x` and `markX` are then relative to its center. */
  isPinned: boolean;
}

/** The radius of the backdrop of a pinned label. */
export const PINNED_LABEL_RADIUS = 0.55;

/** The distance from the middle of a digit to its baseline, as a fraction of the font size. */
export const BASELINE_OFFSET = 0.35;

const ROW_FONT_SIZE = 0.62;
const ROUND_FONT_SIZE = 0.5;
const NUMBER_DISTANCE = 1;
const MARK_DISTANCE = 1.15;
const PINNED_INSET = 0.7;
/** The number of a round is placed within this distance along the band, before or after its first stitch. */
const SEARCH_RANGE = { start: -1.5, end: 7, step: 0.125 };
const SEARCHED_SYMBOL_COUNT = 20;
const END_CHUNK_COUNT = 2;
const SUFFICIENT_CLEARANCE = 0.3;
/** The clearance that one stitch width of distance from the start of the round is worth. */
const DISTANCE_PENALTY = 0.02;
const SYMBOL_RADII = { cross: 0.3, shaping: 0.5, stem: 0.17 };

/** Returns the distance from `point` to the outline of `symbol`, which is taken to be a disc or a thick line. */
export function getClearance(point: Point, { foot, top, stitch }: ChartSymbol): number {
  if (stitch?.height === 1) {
    return (
      getDistance(point, interpolatePoints(foot, top, 0.5)) -
      (stitch.group === 'basic' ? SYMBOL_RADII.cross : SYMBOL_RADII.shaping)
    );
  }
  const axis = getDirection(foot, top);
  const nearest = addScaled(foot, axis, clamp(getDistanceAlong(foot, point, axis), 0, getDistance(foot, top)));
  return getDistance(point, nearest) - SYMBOL_RADII.stem;
}

/** Returns the chunks on either side of the start of a round, among which its number is placed. */
export function listEndChunks(shape: RowShape): SymbolChunk[] {
  const chunks = getChunks(shape);
  return chunks.toSpliced(END_CHUNK_COUNT, Math.max(0, chunks.length - 2 * END_CHUNK_COUNT));
}

/** Returns a point on the band of a round that is clear of its symbols and near to its start. */
function findRoundGap(shape: RowShape): Point {
  const { points } = shape.band;
  const endSymbols = listEndChunks(shape).flatMap(getSymbols);
  const symbols = [...endSymbols.slice(0, SEARCHED_SYMBOL_COUNT), ...endSymbols.slice(-SEARCHED_SYMBOL_COUNT / 4)];
  const segmentCount = points.length - 1;
  const segmentLength = getDistance(getItem(points, 0), getItem(points, 1));
  let best = { point: getItem(points, 0), score: -Infinity };
  for (let distance = SEARCH_RANGE.start; distance <= SEARCH_RANGE.end; distance += SEARCH_RANGE.step) {
    const penalty = DISTANCE_PENALTY * Math.abs(distance + 0.5);
    if (SUFFICIENT_CLEARANCE - penalty <= best.score) break;
    const position = getModulo(distance / segmentLength, segmentCount);
    const point = interpolatePoints(
      getItem(points, Math.floor(position)),
      getItem(points, Math.ceil(position)),
      position % 1,
    );
    const score = Math.min(SUFFICIENT_CLEARANCE, ...symbols.map((symbol) => getClearance(point, symbol))) - penalty;
    if (score > best.score) best = { point, score };
  }
  return best.point;
}

/** Returns the middle of the symbols of the first node: one stitch, or a whole turning chain. */
function getRowStart(shape: RowShape): Point {
  const { stitchIndex, stitchCount } = getItem(shape.structure.nodes, 0);
  const symbols = getSymbols(getItem(getChunks(shape), 0));
  const firstIndex = symbols.findIndex((symbol) => symbol.stitchIndex === stitchIndex);
  const first = getItem(symbols, firstIndex);
  const last = symbols[firstIndex + stitchCount - 1] ?? first;
  return interpolatePoints(first.foot, last.top, 0.5);
}

/** Places the number of a row before its first stitch, which also shows the direction of work. */
const placeLabelAtStart = memoizeByIdentity((shape: RowShape): RowLabel => {
  const firstNode = shape.nodes[0];
  if (shape.band.isClosed || !firstNode) {
    const { x, y } = firstNode ? findRoundGap(shape) : getItem(shape.band.points, 0);
    return { x, y, markX: x, markY: y, fontSize: ROUND_FONT_SIZE, isPinned: false };
  }
  const start = getRowStart(shape);
  const { x, y } = addScaled(start, firstNode.tangent, -shape.direction * NUMBER_DISTANCE);
  const mark = addScaled({ x, y }, firstNode.tangent, -shape.direction * MARK_DISTANCE);
  return { x, y, markX: mark.x, markY: mark.y, fontSize: ROW_FONT_SIZE, isPinned: false };
});

/** Returns the y of the band at `x` by bisection, or `null` when `x` is not between its ends. */
function findBandY({ points }: RowShape['band'], x: number): number | null {
  let low = 0;
  let high = points.length - 1;
  const getSide = (index: number): number => Math.sign(getItem(points, index).x - x);
  if (getSide(low) === getSide(high)) return null;
  while (high - low > 1) {
    const middle = Math.floor((low + high) / 2);
    if (getSide(middle) === getSide(low)) low = middle;
    else high = middle;
  }
  return getItem(points, low).y;
}

/** Places the number of a row at its start or, when `region` would cut it off there, at that edge of `region`. */
export function placeRowLabel(shape: RowShape, region: Bounds): RowLabel {
  const label = placeLabelAtStart(shape);
  const edgeDistance = Math.min(label.x - region.left, region.right - label.x);
  if (shape.band.isClosed || edgeDistance > PINNED_LABEL_RADIUS) return label;
  const centerX = getCenter(region).x;
  const side = Math.sign(label.x - centerX);
  const x = roundCoordinate(side * ((region.right - region.left) / 2 - PINNED_INSET));
  const isBeforeFirstStitch = Math.abs(label.x - centerX - x) < NUMBER_DISTANCE;
  const y = isBeforeFirstStitch ? label.y : findBandY(shape.band, centerX + x);
  return y === null
    ? label
    : { x, y, markX: x - side * MARK_DISTANCE, markY: y, fontSize: ROUND_FONT_SIZE, isPinned: true };
}
