import { getItem } from '@crochet/geometry/math';

import { getDistance, interpolateCurve, interpolatePoint, type Point } from '../point';
import { mixColors } from './colors';
import type { Strand, YarnPoint } from './pose';

/** A segment has one depth, so it must be short wherever the yarn bends or changes its layer. */
const CURVED_SEGMENT_LENGTH = 5;
const STRAIGHT_SEGMENT_LENGTH = 16;
const MAX_DEPTH_STEP = 14;
const MIN_SEGMENT_LENGTH = 1.5;

export interface YarnSample extends YarnPoint {
  /** The length of yarn from the start of the strand. */
  strandDistance: number;
  /** The length of yarn from the start of the section, so that one loop's texture ignores the others' lengths. */
  sectionDistance: number;
  followsTip: boolean;
  layer: number;
}

function countSegments(start: Point, control: Point, end: Point): number {
  const length = getDistance(start, control) + getDistance(control, end);
  const isCurved = length - getDistance(start, end) > 0.12;
  const depthChange = Math.abs(control[2] - start[2]) + Math.abs(end[2] - control[2]);
  const depthCount = Math.min(depthChange / MAX_DEPTH_STEP, length / 3);
  return Math.ceil(Math.max(1, depthCount, length / (isCurved ? CURVED_SEGMENT_LENGTH : STRAIGHT_SEGMENT_LENGTH)));
}

/** Returns a polyline along the quadratic B-spline of the strand's control points. */
export function sampleStrand(strand: Strand): YarnSample[] {
  const points = strand.flatMap((section) => section.points);
  let previous: YarnSample = {
    ...getItem(points, 0),
    strandDistance: 0,
    sectionDistance: 0,
    followsTip: false,
    layer: 0,
  };
  const samples = [previous];
  let index = 0;
  for (const { points: sectionPoints, followsTip = false, layer = 0 } of strand) {
    const sectionStart = previous.strandDistance;
    for (const { position: control, color, followsGate = false } of sectionPoints) {
      previous.followsGate ||= followsGate;
      const before = getItem(points, Math.max(0, index - 1));
      const after = getItem(points, Math.min(points.length - 1, index + 1));
      const start = interpolatePoint(before.position, control, 0.5);
      const end = interpolatePoint(control, after.position, 0.5);
      const segmentCount = countSegments(start, control, end);
      for (let step = 1; step <= segmentCount; step++) {
        const fraction = step / segmentCount;
        const position = interpolateCurve(start, control, end, fraction);
        const length = getDistance(previous.position, position);
        if (length >= MIN_SEGMENT_LENGTH) {
          const strandDistance = previous.strandDistance + length;
          const mixed = mixColors(color, (fraction < 0.5 ? before : after).color, Math.abs(fraction - 0.5));
          previous = {
            position,
            color: mixed,
            strandDistance,
            sectionDistance: strandDistance - sectionStart,
            followsTip,
            layer,
          };
          samples.push(previous);
        }
      }
      index += 1;
    }
  }
  return samples;
}
