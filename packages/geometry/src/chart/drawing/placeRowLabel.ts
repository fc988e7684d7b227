import type { RowShape } from '../layout/rowShape';
import { memoizeByIdentity } from '../memoizeByIdentity';
import { clamp, getItem, getModulo } from '../numbers';
import {
  addScaled,
  getDirection,
  getDistance,
  getDistanceAlong,
  getPerpendicular,
  interpolatePoints,
  type Point,
} from '../point';
import type { ChartSymbol } from './chartSymbol';
import { getRowSymbols } from './symbolChunks';

export interface RowLabel {
  center: Point;
  fontSize: number;
  /** The position of the mark for a note or a flag. In a round there is no other room, so it covers the number. */
  markCenter: Point;
}

/** The distance from the middle of a digit to its baseline, as a fraction of the font size. */
export const BASELINE_OFFSET = 0.35;

const ROW_FONT_SIZE = 0.62;
const ROUND_FONT_SIZE = 0.5;
const NUMBER_DISTANCE = 1;
const MARK_DISTANCE = 2.15;
/** The number of a round is placed within this distance along the band, before or after its first stitch. */
const SEARCH_RANGE = { start: -1.5, end: 7, step: 0.125 };
const SEARCHED_SYMBOL_COUNT = 20;
const SUFFICIENT_CLEARANCE = 0.3;
/** The clearance that one stitch width of distance from the start of the round is worth. */
const DISTANCE_PENALTY = 0.02;

/** Returns the distance from `point` to the outline of `symbol`, which is taken to be a disc or a thick line. */
function getClearance(point: Point, { foot, top, stitch }: ChartSymbol): number {
  if (stitch?.height === 1) {
    return getDistance(point, interpolatePoints(foot, top, 0.5)) - (stitch.group === 'basic' ? 0.3 : 0.5);
  }
  const axis = getDirection(foot, top);
  const nearest = addScaled(foot, axis, clamp(getDistanceAlong(foot, point, axis), 0, getDistance(foot, top)));
  return getDistance(point, nearest) - 0.17;
}

/** Returns a point on the band of a round that is clear of its symbols and near to its start. */
function findRoundGap(shape: RowShape): Point {
  const { points } = shape.band;
  const rowSymbols = getRowSymbols(shape);
  const symbols = [...rowSymbols.slice(0, SEARCHED_SYMBOL_COUNT), ...rowSymbols.slice(-SEARCHED_SYMBOL_COUNT / 4)];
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

/** Places the number of a row before its first stitch, which also shows the direction of work. */
export const placeRowLabel = memoizeByIdentity((shape: RowShape): RowLabel => {
  const firstNode = shape.nodes[0];
  if (shape.band.isClosed || !firstNode) {
    const center = firstNode ? findRoundGap(shape) : getItem(shape.band.points, 0);
    return { center, fontSize: ROUND_FONT_SIZE, markCenter: center };
  }
  const { foot, top, tangent } = firstNode;
  const up = getPerpendicular(tangent);
  const middle = addScaled(top, up, -getDistanceAlong(foot, top, up) / 2);
  const getPoint = (distance: number): Point => addScaled(middle, tangent, -shape.direction * distance);
  return { center: getPoint(NUMBER_DISTANCE), fontSize: ROW_FONT_SIZE, markCenter: getPoint(MARK_DISTANCE) };
});
