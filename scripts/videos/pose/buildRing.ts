import { createSequence, getItem, getLastItem, getSmoothStep, interpolate } from '@crochet/geometry/math';

import { Frame, interpolatePoint, interpolateShape, type Point, setDepth, translatePoint } from '../point';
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

export interface Ring {
  /** From the end of the tail, clockwise around the ring, and across the tail. */
  shape: Point[];
  /** Where the working yarn runs to, which circles the fingers during the winding. */
  feed: Point;
  center: Point;
}

function buildTail(start: Frame, radius: number, closeProgress: number, isMagicRing: boolean): Point[] {
  const depth = isMagicRing
    ? interpolate(FABRIC_DEPTH + DEPTH_SWING, BACK_DEPTH - 20, getSmoothStep(0, 0.2, closeProgress))
    : FABRIC_DEPTH + DEPTH_SWING;
  const root = start.toScene([-24, -radius, depth]);
  const hanging: Point[] = [
    [-44, 190, 0],
    [-6, 130, 0],
    [0, 60, 0],
  ];
  const pulled: Point[] = isMagicRing
    ? [
        [-330, 130, 0],
        [-200, 80, 0],
        [-60, 26, 0],
      ]
    : [
        [-8, 210, 0],
        [16, 130, 0],
        [8, 50, 0],
      ];
  return [
    ...hanging.map((offset, index) =>
      translatePoint(root, ...interpolatePoint(offset, getItem(pulled, index), closeProgress)),
    ),
    root,
  ];
}

/** Returns the circle of yarn that becomes a slip knot or a magic ring. Angles run clockwise from its top. */
export function buildRing(projection: Projection, feed: Point): Ring {
  const { scene, values, seconds } = projection;
  const { ringRadius, ringWindProgress, ringCloseProgress } = values;
  const isMagicRing = scene.foundation === 'magicRing';
  const center: Point = isMagicRing
    ? [0, ringRadius, 0]
    : projection.projectPosition(0, Math.max(ringRadius, RING_HOLE_OFFSET));
  const radius = isMagicRing ? ringRadius - 18 * ringCloseProgress : ringRadius;
  const strandOffset = interpolate(11, 5, ringCloseProgress);
  const knotDegrees = isMagicRing ? (-values.scrollX * values.ringRadiansPerUnit * 180) / Math.PI : 0;
  const tuckProgress = getItem(getItem(scene.loops, 0).gates, 0).progress.getValue(seconds);
  const startDegrees = isMagicRing ? interpolate(-92, -20, ringCloseProgress) : -92;
  const crossingDegrees = interpolate(interpolate(50, 38, tuckProgress), isMagicRing ? 70 : 130, ringCloseProgress);
  const endDegrees = interpolate(-20, 360 + knotDegrees - crossingDegrees, ringWindProgress);

  const circle = createSequence(CIRCLE_POINT_COUNT, (index) => {
    const degrees = interpolate(startDegrees, endDegrees, index / (CIRCLE_POINT_COUNT - 1));
    const frame = Frame.fromDegrees(center, degrees);
    // The tail lies outside the second turn, so that both strands show.
    const offset = interpolate(strandOffset, -strandOffset, getSmoothStep(knotDegrees + 20, knotDegrees + 90, degrees));
    return frame.toScene([0, -radius - offset, FABRIC_DEPTH - DEPTH_SWING * Math.sin(frame.radians)]);
  });
  const end = Frame.fromDegrees(getLastItem(circle), endDegrees);
  const crossProgress = getSmoothStep(0.8, 1, ringWindProgress);
  const crossing = interpolateShape(
    interpolateShape(OPEN_CROSSING, TUCKED_CROSSING, tuckProgress),
    TIGHT_CROSSING,
    ringCloseProgress,
  );
  return {
    center,
    feed: interpolatePoint(end.toScene([WINDING_FEED_LENGTH, 0, 0]), feed, crossProgress),
    shape: [
      ...buildTail(Frame.fromDegrees(center, startDegrees), radius + strandOffset, ringCloseProgress, isMagicRing),
      ...circle,
      ...crossing.map((point, index) =>
        end.toScene(
          interpolatePoint(setDepth([8 * (index + 1), 0, 0], getWindingDepth(endDegrees)), point, crossProgress),
        ),
      ),
    ],
  };
}

/** The free end goes down behind the fingers, and comes up in front of them. */
function getWindingDepth(endDegrees: number): number {
  return FABRIC_DEPTH + (endDegrees > 0 && endDegrees < 170 ? -DEPTH_SWING : 2 * DEPTH_SWING);
}
