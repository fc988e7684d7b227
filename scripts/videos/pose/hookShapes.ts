import {
  clamp,
  clampFraction,
  createSequence,
  getItem,
  getLastItem,
  getSmoothStep,
  interpolate,
} from '@crochet/geometry/math';

import {
  type Frame,
  getDistance,
  interpolateCurve,
  interpolatePoint,
  interpolateShape,
  type Point,
  setDepth,
  translatePoint,
} from '../point';
import { WRAP_PHASES } from '../scene';
import {
  ARC_POINT_COUNT,
  buildLine,
  interpolateLeg,
  LEG_POINT_COUNT,
  LOOP_POINT_COUNT,
  type Sag,
  SAG_LENGTH,
} from './legShapes';

/** The depth of the working yarn, unless it comes from further back. */
export const FEED_DEPTH = -30;
/** The length of working yarn that a new yarn over starts from. */
const STRAIGHT_LENGTH = 195;
const TOP_INDEX = 3;
const RING_RADIUS_ALONG = 21;
const RING_RADIUS_ACROSS = 29.5;
const RING_DEPTH = 44;

// Each shape is relative to the loop's position on the shaft: the 7 points of the arc, then 4 of the exit.
// prettier-ignore
const RAISED: Point[] = [
  [60, 24, -14], [55, 2, -14], [49, -20, -14], [39, -42, 0], [26, -58, 40], [10, -70, 40], [-8, -79, 40],
  [-26, -86, 40], [-46, -92, 40], [-70, -98, 40], [-100, -104, 0],
];
// prettier-ignore
const DRAPED: Point[] = [
  [60, 24, -14], [58, 2, -14], [56, -18, -14], [43, -30, 0], [32, -18, 40], [30, 3, 40], [26, 27, 40],
  [8, 46, 40], [-20, 50, 40], [-54, 38, 40], [-90, 10, 0],
];
// prettier-ignore
const CAUGHT: Point[] = [
  [29, 24, -14], [28, 2, -14], [26, -18, -14], [14, -29, 0], [3, -18, 14], [0, 2, 14], [-7, 22, 14],
  [-20, 35, 4], [-40, 38, -14], [-64, 27, -14], [-92, 6, -14],
];
// prettier-ignore
const COILED: Point[] = [
  [21, 24, -30], [18, 2, -30], [15, -19, -24], [2, -30, 0], [-9, -18, 36], [-12, 2, 44], [-15, 20, 36],
  [-23, 29, 10], [-30, 30, -14], [-35, 28, -26], [-38, 25, -30],
];

interface WrapOptions {
  /** The origin is the loop's position on the shaft. */
  slot: Frame;
  /** The end of the previous loop. */
  source: Point;
  /** The point toward which the working yarn runs. */
  feed: Point;
  wrapPhase: number;
  /** From caught in the throat to coiled around the shaft. */
  coilProgress: number;
  sagProgress: number;
  /** Narrows a loop on a crowded hook. */
  widthScale: number;
}

function getWrapKeyShape({ wrapPhase, coilProgress, widthScale }: WrapOptions): Point[] {
  const catchProgress = clampFraction(wrapPhase - WRAP_PHASES.draped);
  // The strand must be below the barb's depth before it slides into the throat.
  const wrap =
    wrapPhase < WRAP_PHASES.draped
      ? interpolateShape(RAISED, DRAPED, clampFraction(wrapPhase - WRAP_PHASES.raised))
      : interpolateShape(DRAPED, CAUGHT, catchProgress, getSmoothStep(0, 0.15, catchProgress));
  const coil = COILED.map(([x, y, z]): Point => [x * widthScale, y, z]);
  return interpolateShape(wrap, coil, coilProgress, getSmoothStep(0.3, 0.7, coilProgress));
}

/** Returns a curve that stays at the depth of `source` until it nears the hook, and arrives in line with `arc`. */
function buildEntry({ source, slot, sagProgress }: WrapOptions, arc: Point[]): Point[] {
  const end = getItem(arc, 0);
  const inLine = interpolatePoint(getItem(arc, 1), end, 2.1);
  const control = interpolatePoint(
    interpolatePoint(source, end, 0.5),
    inLine,
    getSmoothStep(30, 90, getDistance(source, end)),
  );
  const below = slot.toScene(translatePoint(slot.toLocal(end), 0, SAG_LENGTH));
  const saggingControl = interpolatePoint(control, below, sagProgress);
  return createSequence(LEG_POINT_COUNT, (index) => {
    const fraction = (index + 1) / (LEG_POINT_COUNT + 1);
    const point = interpolateCurve(source, saggingControl, end, fraction);
    return setDepth(point, source[2]);
  });
}

/** Returns a yarn over, from straight yarn to a coil around the shaft. */
export function buildWrap(options: WrapOptions): Point[] {
  const { slot, source, feed, wrapPhase, sagProgress } = options;
  const keyShape = getWrapKeyShape(options);
  // Yarn that comes from above the hook goes straight to the top of the shaft.
  const localSource = slot.toLocal(source);
  const top = getItem(keyShape, TOP_INDEX);
  const aboveWeight = getSmoothStep(20, -45, localSource[1]) * (1 - sagProgress);
  const directEntry = buildLine(interpolatePoint(localSource, top, 0.5), top, TOP_INDEX);
  const points = keyShape.map((point, index) =>
    slot.toScene(interpolatePoint(point, directEntry[index] ?? point, aboveWeight, 0)),
  );
  const arc = points.slice(0, ARC_POINT_COUNT);
  const exit = points
    .slice(ARC_POINT_COUNT)
    .flatMap((point, index) => [interpolatePoint(getItem(points, ARC_POINT_COUNT - 1 + index), point, 0.5), point]);
  const wrap = [...buildEntry(options, arc), ...arc, ...exit];
  if (wrapPhase >= WRAP_PHASES.raised) {
    return wrap;
  }
  const start = setDepth(source, Math.min(source[2], FEED_DEPTH));
  const end = interpolatePoint(start, feed, Math.min(1, STRAIGHT_LENGTH / getDistance(start, feed)), 0);
  return interpolateShape(buildLine(start, end, LOOP_POINT_COUNT), wrap, wrapPhase, getSmoothStep(0.8, 1, wrapPhase));
}

/** Leads the exit of `coil` to `edge`: behind the shaft if `edge` is above it, and straight down otherwise. */
export function routeCoilExit(coil: Point[], sag: Sag, edge: Point, weight: number): Point[] {
  const { slot } = sag;
  const start = coil.slice(0, -LEG_POINT_COUNT);
  const underShaft = COILED.slice(ARC_POINT_COUNT).map(slot.toScene);
  const around = [...underShaft, ...buildLine(getLastItem(underShaft), edge, 2)];
  const direct = around.map((_, index) =>
    interpolateLeg(edge, getLastItem(start), 1 - (index + 1) / (around.length + 1), sag),
  );
  const exit = interpolateShape(around, direct, Math.max(sag.progress, getSmoothStep(15, 60, slot.toLocal(edge)[1])));
  return interpolateShape(coil, [...start, ...exit, edge, translatePoint(edge, -20, -2)], weight);
}

/** Returns the arc of a loop that comes from `gate`, between caught in the throat and open around the shaft. */
export function buildHookArc(slot: Frame, gate: Point, openProgress: number, widthScale: number): Point[] {
  const [gateAlong, gateAcross] = slot.toLocal(gate);
  const across = gateAcross / RING_RADIUS_ACROSS;
  // A gate that is level with the shaft counts as being on the handle's side, where the loop is behind the shaft.
  const along = interpolate(
    Math.max(gateAlong / RING_RADIUS_ALONG, 1.5),
    gateAlong / RING_RADIUS_ALONG,
    getSmoothStep(0.8, 2.2, Math.abs(across)),
  );
  const heading = Math.atan2(-across, -along);
  const halfSpan = Math.PI - Math.acos(1 / Math.max(1.6, Math.hypot(along, across))) + 0.15;
  const ring = createSequence(ARC_POINT_COUNT, (index): Point => {
    const radians = heading + halfSpan * (1 - index / TOP_INDEX);
    const depth = -RING_DEPTH * clamp(1.6 * Math.cos(radians), -1, 1);
    return [RING_RADIUS_ALONG * widthScale * Math.cos(radians), RING_RADIUS_ACROSS * Math.sin(radians), depth];
  });
  const caught = CAUGHT.slice(0, ARC_POINT_COUNT);
  const trailing = caught.with(0, [16, 26, -14]).with(1, [29, 4, -14]).with(-1, [-12, 16, 14]);
  const pulled = interpolateShape(caught, trailing, getSmoothStep(20, -50, gateAlong));
  return interpolateShape(pulled, ring, openProgress, getSmoothStep(0.4, 0.8, openProgress)).map(slot.toScene);
}
