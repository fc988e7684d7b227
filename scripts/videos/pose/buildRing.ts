import { createSequence, getItem, getLastItem, getSmoothStep, interpolate } from '@crochet/geometry/math';

import { Frame, interpolatePoint, interpolateShape, type Point, translatePoint } from '../point';
import type { Projection } from '../Projection';
import { BACK_DEPTH, FABRIC_DEPTH, RING_HOLE_OFFSET } from '../scene';

const CIRCLE_POINT_COUNT = 44;
/** The ring passes in front of the fingers on its left and behind them on its right. */
const DEPTH_SWING = 16;
const WINDING_FEED_LENGTH = 1200;

const OVER_TAIL = FABRIC_DEPTH + 40;

// The path across the tail and down behind it, where x runs along the ring and y toward its center.
// prettier-ignore
const OPEN_CROSSING: Point[] = [[16, -3, OVER_TAIL], [32, -18, OVER_TAIL], [38, -42, OVER_TAIL], [34, -62, BACK_DEPTH]];
// prettier-ignore
const TUCKED_CROSSING: Point[] = [[16, -3, OVER_TAIL], [32, -18, OVER_TAIL], [50, -34, OVER_TAIL], [68, -16, BACK_DEPTH]];
// prettier-ignore
const TIGHT_CROSSING: Point[] = [[8, -6, OVER_TAIL], [18, -20, OVER_TAIL], [36, -22, OVER_TAIL], [40, -2, BACK_DEPTH]];

/** The end, the middle and the start of the tail, relative to where it leaves the ring. */
// prettier-ignore
const HANGING_TAIL: Point[] = [[-44, 190, 0], [-6, 130, 0], [0, 60, 0]];
const OPEN_START_DEGREES = -92;
const OPEN_TAIL_DEPTH = FABRIC_DEPTH + DEPTH_SWING;

/** The shape of a ring after its tail has been pulled. */
interface ClosedRing {
  tail: Point[];
  tailDepth: number;
  /** Where the tail leaves the ring. */
  startDegrees: number;
  /** From where the working yarn crosses the tail to the first loop. */
  crossingDegrees: number;
  radiusInset: number;
}

// prettier-ignore
const CLOSED_MAGIC_RING: ClosedRing = {
  tail: [[-620, 300, 0], [-220, 100, 0], [-60, 26, 0]],
  tailDepth: BACK_DEPTH - 20,
  startDegrees: -20,
  crossingDegrees: 70,
  radiusInset: 18,
};
// prettier-ignore
const CLOSED_SLIP_KNOT: ClosedRing = {
  tail: [[-8, 210, 0], [16, 130, 0], [8, 50, 0]],
  tailDepth: OPEN_TAIL_DEPTH,
  startDegrees: OPEN_START_DEGREES,
  crossingDegrees: 130,
  radiusInset: 0,
};

interface Ring {
  /** From the end of the tail, clockwise around the ring, and across the tail. */
  shape: Point[];
  /** Where the working yarn runs to, which circles the fingers during the winding. */
  feed: Point;
}

function buildTail(start: Frame, radius: number, closed: ClosedRing, closeProgress: number): Point[] {
  const depth = interpolate(OPEN_TAIL_DEPTH, closed.tailDepth, getSmoothStep(0, 0.2, closeProgress));
  const root = start.toScene([-24, -radius, depth]);
  const offsets = interpolateShape(HANGING_TAIL, closed.tail, closeProgress);
  return [...offsets.map((offset) => translatePoint(root, ...offset)), root];
}

/** The free end goes down behind the fingers, and comes up in front of them. */
function buildWindingEnd(endDegrees: number): Point[] {
  const depth = FABRIC_DEPTH + (endDegrees > 0 && endDegrees < 170 ? -DEPTH_SWING : 2 * DEPTH_SWING);
  return createSequence(OPEN_CROSSING.length, (index) => [8 * (index + 1), 0, depth]);
}

/** Returns the middle of the ring, and the angle by which its first loop has turned away from the top. */
function locateRing(projection: Projection): { center: Point; knotDegrees: number } {
  const { ringRadius, scrollX, ringRadiansPerUnit } = projection.values;
  return projection.scene.foundation === 'magicRing'
    ? { center: [0, ringRadius, 0], knotDegrees: (-scrollX * ringRadiansPerUnit * 180) / Math.PI }
    : { center: projection.projectPosition(0, Math.max(ringRadius, RING_HOLE_OFFSET)), knotDegrees: 0 };
}

/** Returns the circle of yarn that becomes a slip knot or a magic ring. Angles run clockwise from its top. */
export function buildRing(projection: Projection, feed: Point): Ring {
  const { scene, values, seconds } = projection;
  const { ringRadius, ringWindProgress, ringCloseProgress } = values;
  const closed = scene.foundation === 'magicRing' ? CLOSED_MAGIC_RING : CLOSED_SLIP_KNOT;
  const { center, knotDegrees } = locateRing(projection);
  const radius = ringRadius - closed.radiusInset * ringCloseProgress;
  const strandOffset = interpolate(11, 5, ringCloseProgress);
  const tuckProgress = getItem(getItem(scene.loops, 0).gates, 0).progress.getValue(seconds);
  const startDegrees = interpolate(OPEN_START_DEGREES, closed.startDegrees, ringCloseProgress);
  const crossingDegrees = interpolate(interpolate(50, 38, tuckProgress), closed.crossingDegrees, ringCloseProgress);
  const endDegrees = interpolate(-20, 360 + knotDegrees - crossingDegrees, ringWindProgress);

  const tail = buildTail(Frame.fromDegrees(center, startDegrees), radius + strandOffset, closed, ringCloseProgress);
  const circle = createSequence(CIRCLE_POINT_COUNT, (index) => {
    const degrees = interpolate(startDegrees, endDegrees, index / (CIRCLE_POINT_COUNT - 1));
    const frame = Frame.fromDegrees(center, degrees);
    // The tail lies outside the second turn, so that both strands show.
    const offset = interpolate(strandOffset, -strandOffset, getSmoothStep(knotDegrees + 20, knotDegrees + 90, degrees));
    return frame.toScene([0, -radius - offset, FABRIC_DEPTH - DEPTH_SWING * Math.sin(frame.radians)]);
  });

  const end = Frame.fromDegrees(getLastItem(circle), endDegrees);
  const crossProgress = getSmoothStep(0.8, 1, ringWindProgress);
  const looseCrossing = interpolateShape(OPEN_CROSSING, TUCKED_CROSSING, tuckProgress);
  const crossing = interpolateShape(looseCrossing, TIGHT_CROSSING, ringCloseProgress);
  return {
    feed: interpolatePoint(end.toScene([WINDING_FEED_LENGTH, 0, 0]), feed, crossProgress),
    shape: [
      ...tail,
      ...circle,
      ...interpolateShape(buildWindingEnd(endDegrees), crossing, crossProgress).map(end.toScene),
    ],
  };
}
