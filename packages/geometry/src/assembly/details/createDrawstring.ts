import { sampleFractions } from '../../math/interpolation';
import { getCyclicItem, getItem, getLastItem } from '../../math/lists';
import type { Point } from '../../math/point';
import { addVectors, FULL_TURN, getUnitVector, normalizeVector, type Vector } from '../../math/vector';
import { type Anchor, getOutwardDirection, type Instance } from '../instance';
import { resolveLocation } from '../resolveLocation';
import { createStrand, type Strand } from './ornament';
import { CORD_RADIUS, createFrame, createLoop, createWraps } from './trims';

/** Lengths, radii and heights above the middle of the fabric are in stitch widths. */
const WEAVE = { waveCount: 8, intervalCount: 64, meanHeight: 0.5, amplitude: 0.6 };
const BOW = { knotHeight: 1.8, loopLength: 14, loopRise: -0.15, loopAdvance: 0.35 };
const TAIL = { length: 12, height: 1.4, spreadTurns: 0.04, intervalCount: 5, knotRadius: 0.5, knotTurnCount: 3 };
/** The difference in level over which the downward direction of the rounds is measured. */
const LEVEL_STEP = 2;

function getCordPosition(instance: Instance, point: Point, height: number): Vector {
  return addVectors(instance.surface(point), getOutwardDirection(instance, point), height);
}

/** Returns one loop of the bow at `anchor`, and its knotted tail. `side` is -1 or 1. */
function createBowHalf(instance: Instance, { point, position }: Anchor, side: number, hex: string): Strand[] {
  const knot = getCordPosition(instance, point, BOW.knotHeight);
  const downwardSign = instance.surface({ x: 0, y: point.y - LEVEL_STEP })[1] < position[1] ? -1 : 1;
  const tail = sampleFractions(TAIL.intervalCount, (fraction) => {
    const x = side * TAIL.spreadTurns * Math.sqrt(fraction);
    return getCordPosition(instance, { x, y: point.y + downwardSign * (TAIL.length + side) * fraction }, TAIL.height);
  });
  const tipFrame = createFrame(getLastItem(tail), getUnitVector(getCyclicItem(tail, -2), getLastItem(tail)));
  const loopFrame = createFrame(knot, normalizeVector([side, BOW.loopRise, BOW.loopAdvance]));
  return [
    createStrand([knot, ...tail.slice(1)], hex, CORD_RADIUS),
    createWraps(tipFrame, [TAIL.knotRadius, TAIL.knotRadius], TAIL.knotTurnCount, hex),
    ...createLoop({ frame: loopFrame, length: BOW.loopLength, hex, seed: side }),
  ];
}

/** Returns a cord that weaves in and out of `round` and is tied in a bow at the front. */
export function createDrawstring(instance: Instance, round: number, hex: string): Strand[] {
  const anchor = getItem(resolveLocation(instance, { round }), 0);
  const wovenPoints = sampleFractions(WEAVE.intervalCount, (turn) => {
    const height = WEAVE.meanHeight + WEAVE.amplitude * Math.cos(WEAVE.waveCount * FULL_TURN * turn);
    return getCordPosition(instance, { x: turn, y: anchor.point.y }, height);
  });
  const bow = [-1, 1].flatMap((side) => createBowHalf(instance, anchor, side, hex));
  return [createStrand(wovenPoints, hex, CORD_RADIUS), ...bow];
}
