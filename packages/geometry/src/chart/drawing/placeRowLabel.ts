import type { RowShape } from '../layout/rowShape';
import { memoizeByIdentity } from '../memoizeByIdentity';
import { getItem } from '../numbers';
import { addScaled, getDistance, interpolatePoints, type Point } from '../point';
import type { ChartSymbol } from './placeSymbols';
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
const NUMBER_DISTANCE = 1.15;
const MARK_DISTANCE = 2.3;
const CANDIDATE_GAP_COUNT = 8;
/** A gap between two symbols that is wide enough for a number. */
const SUFFICIENT_GAP = 1.25;

function getUpperMiddle({ foot, top, stitch }: ChartSymbol): Point {
  return interpolatePoints(foot, top, (stitch?.height ?? 1) > 1 ? 0.4 : 0.5);
}

/** Returns the middle of the first sufficient gap from the start of a round, or else of the widest. */
function findRoundGap(shape: RowShape): Point | undefined {
  const { nodes } = shape.structure;
  const stitchPoints = getRowSymbols(shape)
    .filter(({ stitch }) => stitch?.height !== 0 && stitch?.id !== 'picot')
    .map(getUpperMiddle);
  const start = shape.nodes[0];
  const points =
    start && nodes[0]?.kind === 'turningChain'
      ? [interpolatePoints(start.foot, start.top, 0.5), ...stitchPoints]
      : [...stitchPoints.slice(-1), ...stitchPoints];
  const gaps = points.slice(1, CANDIDATE_GAP_COUNT + 1).map((end, index) => {
    const gapStart = getItem(points, index);
    return {
      center: interpolatePoints(gapStart, end, 0.5),
      width: Math.min(SUFFICIENT_GAP, getDistance(gapStart, end)),
    };
  });
  const maxWidth = Math.max(...gaps.map(({ width }) => width));
  return gaps.find(({ width }) => width > 0.95 * maxWidth)?.center;
}

/** Places the number of a row before its first stitch, which also shows the direction of work. */
export const placeRowLabel = memoizeByIdentity((shape: RowShape): RowLabel => {
  const start = getItem(shape.band.points, 0);
  const firstNode = shape.nodes[0];
  if (shape.band.isClosed || !firstNode) {
    const center = findRoundGap(shape) ?? start;
    return { center, fontSize: ROUND_FONT_SIZE, markCenter: center };
  }
  const getPoint = (distance: number): Point => addScaled(start, firstNode.tangent, -shape.direction * distance);
  return { center: getPoint(NUMBER_DISTANCE), fontSize: ROW_FONT_SIZE, markCenter: getPoint(MARK_DISTANCE) };
});
