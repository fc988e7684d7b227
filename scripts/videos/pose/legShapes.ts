import { createSequence, getItem, getLastItem, interpolate } from '@crochet/geometry/math';

import { Frame, interpolateCurve, interpolatePoint, type Point, setDepth, translatePoint } from '../point';
import { BACK_DEPTH, type Gate, isPostPart } from '../scene';

/**
 * Every loop has the same control points, so that its shapes interpolate: an entry leg, an arc and an exit leg.
 * A leg has 4 points that lead to its gate and 4 from the gate to the arc.
 */
export const LEG_POINT_COUNT = 8;
export const APPROACH_POINT_COUNT = 4;
export const ARC_POINT_COUNT = 7;
export const LOOP_POINT_COUNT = 2 * LEG_POINT_COUNT + ARC_POINT_COUNT;

/** In front of the stitch that a slip stitch is worked into, and behind the loop that it goes on through. */
const SLIP_STITCH_DEPTH = -111;
const LEG_SPACING = 8;
export const SAG_LENGTH = 76;

export interface GatePosition {
  position: Point;
  kind: Gate['kind'];
}

interface LegOptions {
  /** In the order in which the loop passed them. */
  gates: GatePosition[];
  /** The middle of the arc. */
  center: Point;
  frontDepth: number;
  /** How far the strands rise behind the stitch that the loop was pulled under. */
  backLength?: number;
  bulge?: number;
  sag?: Sag;
}

export interface Sag {
  /** The origin is the loop's position on the shaft. */
  slot: Frame;
  progress: number;
}

/** Returns the point at `fraction` of the yarn from `start` to `arcEnd`, which `sag` makes hang down from the shaft. */
export function interpolateLeg(start: Point, arcEnd: Point, fraction: number, sag?: Sag): Point {
  const straight = interpolatePoint(start, arcEnd, fraction);
  if (!sag) {
    return straight;
  }
  const control = sag.slot.toScene(translatePoint(sag.slot.toLocal(arcEnd), 0, SAG_LENGTH));
  return interpolatePoint(straight, interpolateCurve(start, control, arcEnd, fraction), sag.progress, 0);
}

function buildPostApproach({ position, kind }: GatePosition, side: number): Point[] {
  const wrapDepth = kind === 'frontPost' ? -260 : 290;
  const offsets: Point[] = [
    [-14 - side * 8, -66, -100],
    [-42 - side * 9, -8 + side * 10, -90],
    [-32, side * 10, wrapDepth],
    [32, side * 10, wrapDepth],
  ];
  return offsets.map(([x, y, z]) => translatePoint(position, x, y, z));
}

/** Returns the 4 points that bring one strand to the back of the last gate. */
function buildApproach({ gates, center, backLength = 0 }: LegOptions, side: number): Point[] {
  const first = getItem(gates, 0);
  if (isPostPart(first.kind)) {
    return buildPostApproach(first, side);
  }
  const x = side * LEG_SPACING;
  const next = gates[1]?.position;
  const frame = Frame.fromUpAxis(first.position, first.position, next ?? center);
  if (next) {
    const nextFrame = new Frame(next, frame.radians);
    const crossingDepth = first.kind === 'loops' ? BACK_DEPTH : SLIP_STITCH_DEPTH;
    return [
      frame.toScene([x, -64, 2 * BACK_DEPTH]),
      frame.toScene([x, 16, -20]),
      nextFrame.toScene([x, 52, crossingDepth]),
      nextFrame.toScene([x, 10, crossingDepth]),
    ];
  }
  const offsets = first.kind === 'loops' ? [6, 6, 5, 3] : [-backLength, -backLength / 2, 0, 2];
  return offsets.map((y) => frame.toScene([x, y, BACK_DEPTH]));
}

function buildLeg(options: LegOptions, side: number, arcEnd: Point): Point[] {
  const { gates, center, bulge = 0, sag } = options;
  // Two legs at one depth would flicker where they overlap.
  const frontDepth = options.frontDepth - side * 4;
  const { position, kind } = getLastItem(gates);
  const frame = Frame.fromUpAxis(position, position, center);
  const start = isPostPart(kind)
    ? translatePoint(position, 40 + side * 10, side * 8 - 4)
    : frame.toScene([side * LEG_SPACING, 0, 0]);
  const buildPoint = (fraction: number, spread: number, z: number): Point =>
    new Frame(interpolateLeg(start, arcEnd, fraction, sag), frame.radians).toScene([(side * 4 + bulge) * spread, 0, z]);
  // A loop that comes out of a hole stays in front until it has cleared the stitch above that hole.
  const [middleBlend, endBlend] = kind === 'loops' ? [arcEnd[2] < frontDepth ? 1 : 0.5, 1] : [0, 0.85];
  return [
    ...buildApproach(options, side),
    setDepth(start, frontDepth - 4),
    buildPoint(0.22, 0.7, frontDepth),
    buildPoint(0.5, 1.1, interpolate(frontDepth, arcEnd[2], middleBlend)),
    buildPoint(0.76, 0.8, interpolate(frontDepth, arcEnd[2], arcEnd[2] > frontDepth ? 0.9 : endBlend)),
  ];
}

/** Returns all the points of a loop whose `arc` runs counterclockwise. */
export function attachLegs(arc: Point[], options: LegOptions): Point[] {
  return [...buildLeg(options, 1, getItem(arc, 0)), ...arc, ...buildLeg(options, -1, getLastItem(arc)).reverse()];
}

/** Returns `count` evenly spaced points strictly between `from` and `to`. */
export function buildLine(from: Point, to: Point, count: number): Point[] {
  return createSequence(count, (index) => interpolatePoint(from, to, (index + 1) / (count + 1)));
}
