import { createSequence, getItem, getLastItem } from '@crochet/geometry/math';

import { Frame, type Point, setDepth } from '../point';
import { BACK_DEPTH, FABRIC_DEPTH, type LoopRest } from '../scene';
import { ARC_POINT_COUNT, attachLegs, buildLine, type GatePosition, LEG_POINT_COUNT } from './legShapes';

const ARC_DEGREES = 210;

/** A closed yarn over, relative to its node: behind the top, around the left, across the front and away behind. */
const COIL_SHAPE: Point[] = [
  [24, -22, -20],
  [6, -22, 0],
  [-13, -19, 0],
  [-26, -6, 0],
  [-25, 10, 16],
  [-12, 22, 44],
  [4, 26, 60],
  [19, 29, 60],
  [30, 31, 44],
  [34, 34, 0],
  [33, 38, -60],
  [29, 44, -60],
  [24, 50, -60],
  [20, 54, -60],
  [16, 58, -60],
];

interface RestLoopOptions {
  gates: GatePosition[];
  center: Point;
  depthOffset?: number;
  bulge?: number;
}

/** Returns a loop that has left the hook and lies around `center`. */
export function buildRestLoop({ gates, center, depthOffset = 0, bulge }: RestLoopOptions): Point[] {
  const { position, kind } = getLastItem(gates);
  const frame = Frame.fromUpAxis(center, position, center);
  const [radius, setback] = depthOffset < 0 ? [21, 5] : [25.5, 3];
  const arc = createSequence(ARC_POINT_COUNT, (index) => {
    const degrees = ARC_DEGREES * (0.5 - index / (ARC_POINT_COUNT - 1));
    return frame.toScene(Frame.fromDegrees([0, setback, 0], degrees).toScene([0, -radius, FABRIC_DEPTH + depthOffset]));
  });
  const frontDepth = FABRIC_DEPTH + (kind === 'loops' ? 32 : 62);
  return attachLegs(arc, { gates, center, frontDepth, bulge, backLength: 56 });
}

/** Returns a yarn over that has left the hook and winds around the post at the origin of `frame`. */
export function buildRestCoil(source: Point, frame: Frame, { depthOffset, isInFan }: LoopRest): Point[] {
  const coil = COIL_SHAPE.map(([x, y, z]) =>
    frame.toScene([x, y, Math.max(BACK_DEPTH, FABRIC_DEPTH + depthOffset + z)]),
  );
  const start = setDepth(getItem(coil, 0), BACK_DEPTH);
  if (!isInFan) {
    return [...buildLine(source, start, LEG_POINT_COUNT), ...coil];
  }
  // The yarn runs behind the stitch top, and then down behind the post.
  const [, sourceY] = frame.toLocal(source);
  const corner = frame.toScene([10, sourceY - 16, BACK_DEPTH]);
  return [...buildLine(source, corner, LEG_POINT_COUNT / 2), ...buildLine(corner, start, LEG_POINT_COUNT / 2), ...coil];
}
