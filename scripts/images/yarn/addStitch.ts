import {
  addVectors,
  clamp,
  getCrossProduct,
  getDotProduct,
  getUnitVector,
  interpolate,
  mixVectors,
  normalizeVector,
  scaleVector,
  subtractVectors,
  type Vector,
  ZERO,
} from '@crochet/geometry/math';
import { YARN_RADIUS } from '@crochet/geometry/model';
import type { StitchId } from '@crochet/pattern';

import type { Color } from '../color';
import type { Random } from '../random';
import type { SegmentList } from './SegmentList';
import * as curves from './stitchCurves';
import type { StitchFrame } from './stitchFrame';

/** Where strands go, and the color and irregularity that they get. */
export interface Brush {
  segments: SegmentList;
  color: Color;
  random: Random;
}

type CurveMap = (point: Vector) => Vector;

const BULGES: Partial<Record<StitchId, { strands: curves.Curve[]; coreRadius: number }>> = {
  bobble: { strands: curves.createBulge(8, 0.98, 1.6, 0.7), coreRadius: 0.76 },
  popcorn: { strands: curves.createBulge(8, 1, 1.85, 0.12), coreRadius: 0.8 },
  puff: { strands: curves.createBulge(6, 0.62, 0.85, 0.12), coreRadius: 0.4 },
  cluster: { strands: curves.createBulge(5, 0.55, 0.5, 0.05), coreRadius: 0.25 },
};
const POSTS_BY_HEIGHT = [[], curves.SC_FRONT, curves.HDC_POST, curves.DC_POST, ...[2, 3, 4].map(curves.createTallPost)];
/** How far the foot of a post stitch stands out from the fabric. */
const POST_OFFSETS = { raised: 0.68, recessed: -0.3 };
/** Rows in one loop fold like an accordion by this much. */
const RIB_DEPTH = 0.3;
/** The yarn inside dense fabric, which keeps the background from showing through. */
const FILLING = { radius: 0.28, outward: -0.22, brightness: 0.62 };
/** The largest random deviations of a stitch, of a strand's radius and of a control point. */
const JITTER = { across: 0.035, along: 0.025, outward: 0.05, shear: 0.07, radius: 0.07, point: 0.02 };

function addCurves(
  { segments, color, random }: Brush,
  stitchCurves: readonly curves.Curve[],
  mapPoint: CurveMap,
): void {
  for (const curve of stitchCurves) {
    segments.addStrand(curve.map(mapPoint), YARN_RADIUS * (1 + JITTER.radius * random()), color);
  }
}

function addChain(brush: Brush, center: Vector, span: Vector, normal: Vector): void {
  const side = normalizeVector(getCrossProduct(normal, span));
  addCurves(brush, curves.CHAIN, ([x, y, z]) =>
    addVectors(addVectors(addVectors(center, span, x), side, y), normal, z),
  );
}

/** Returns the outward offset of the stitch at its base and at its top. */
function getRelief({ stitch: { stitch, loop }, isReversed }: StitchFrame): [atBase: number, atTop: number] {
  if (stitch?.post) {
    const offset = (stitch.post === 'front') !== isReversed ? POST_OFFSETS.raised : POST_OFFSETS.recessed;
    return [offset, 0.65 * offset];
  }
  if (stitch?.id === 'spike') return [0.4, 0.2];
  if (loop === 'both') return [0, 0];
  const depth = (loop === 'front') === isReversed ? -RIB_DEPTH : RIB_DEPTH;
  return [depth, isReversed ? -depth : 0];
}

/** Returns how much lower than usual a stitch starts, as a fraction of its height. */
function getReach({ stitch: { stitch, loop } }: StitchFrame): number {
  if (stitch?.id === 'spike') return 0.9;
  if (stitch?.post) return 0.16;
  return loop === 'both' ? 0 : -0.16;
}

/** Maps curve coordinates onto `frame`, with the small irregularities of handwork. */
function createCurveMap(frame: StitchFrame, random: Random, legOffset = ZERO): CurveMap {
  const { base, middle, top, normal, width, isFanned, isReversed } = frame;
  const perpendicular = getCrossProduct(getUnitVector(base, top), normal);
  const alignedAcross = scaleVector(frame.across, getDotProduct(frame.across, perpendicular) < 0 ? -1 : 1);
  const across = scaleVector(
    normalizeVector(mixVectors(alignedAcross, perpendicular, isFanned ? 0.5 : 0.15)),
    isReversed ? -width : width,
  );
  const bow = subtractVectors(middle, mixVectors(base, top, 0.5));
  const foot = addVectors(base, legOffset, 0.85);
  const [shiftAcross, shiftAlong, shiftOutward, shear] = [
    JITTER.across * random(),
    JITTER.along * random(),
    JITTER.outward * random(),
    JITTER.shear * random(),
  ];

  return ([x, y, z]) => {
    const along = y + shiftAlong;
    const taper = isFanned ? clamp(0.6 + 0.6 * along, 0.6, 1) : 1;
    const center = addVectors(mixVectors(foot, top, along), bow, Math.max(-1, 4 * along * (1 - along)));
    const offset = x * taper + shiftAcross + shear * (along - 0.5) + JITTER.point * random();
    return addVectors(addVectors(center, across, offset), normal, z + shiftOutward + JITTER.point * random());
  };
}

function addPost(brush: Brush, frame: StitchFrame): void {
  const { stitch } = frame.stitch;
  const height = stitch?.height ?? 1;
  const post =
    height === 1 && frame.isReversed && stitch?.id !== 'spike' ? curves.SC_BACK : (POSTS_BY_HEIGHT[height] ?? []);
  const [baseRelief, topRelief] = getRelief(frame);
  const reach = getReach(frame);
  const legOffsets =
    frame.legOffsets.length > 0 && (height > 1 || frame.legOffsets.length > 2) ? frame.legOffsets : [ZERO];
  for (const legOffset of legOffsets) {
    const mapPoint = createCurveMap(frame, brush.random, legOffset);
    addCurves(brush, post, ([x, y, z]) =>
      mapPoint([x, y - reach * (1 - y), z + interpolate(baseRelief, topRelief, y)]),
    );
  }
}

function addFilling({ segments, color, random }: Brush, frame: StitchFrame): void {
  const outward = FILLING.outward + Math.min(0, getRelief(frame)[0]);
  for (const legOffset of frame.legOffsets.length > 0 ? frame.legOffsets : [ZERO]) {
    const mapPoint = createCurveMap(frame, random, legOffset);
    for (const x of [-0.25, 0.25]) {
      segments.addCapsule(mapPoint([x, 0.1, outward]), mapPoint([x, 0.8, outward]), FILLING.radius, color, 'thread');
    }
  }
}

function addPicot(brush: Brush, { base, top, across, normal }: StitchFrame): void {
  const up = getUnitVector(base, top);
  for (const side of [-1, 0, 1]) {
    const center = addVectors(addVectors(top, up, side === 0 ? 1.1 : 0.55), across, 0.3 * side);
    addChain(brush, center, side === 0 ? scaleVector(across, 0.6) : scaleVector(up, -0.75 * side), normal);
  }
}

/** Adds the part of a stitch between its base and its top loops. */
function addBody(brush: Brush, frame: StitchFrame, mapPoint: CurveMap): void {
  const { base, top, normal } = frame;
  const { kind, stitch, stitchCount } = frame.stitch;
  const bulge = stitch && BULGES[stitch.id];
  if (kind === 'turningChain') {
    const span = scaleVector(subtractVectors(top, base), 1 / stitchCount);
    for (let index = 0; index < stitchCount; index++) {
      addChain(brush, addVectors(base, span, index + 0.4), span, normal);
    }
  } else if (bulge) {
    const center = mapPoint([0, 0.5, bulge.coreRadius]);
    addCurves(brush, bulge.strands, mapPoint);
    brush.segments.addCapsule(center, center, bulge.coreRadius, scaleVector(brush.color, FILLING.brightness), 'matte');
  } else {
    addPost(brush, frame);
  }
}

/** Adds the strands of one stitch. `frame.normal` must point out of the side that is seen. */
export function addStitch(brush: Brush, frame: StitchFrame): void {
  const { base, top, normal, across, width, isDense, isReversed } = frame;
  const { kind, stitch, loop, hasPicot } = frame.stitch;
  const mapPoint = createCurveMap(frame, brush.random);
  if (hasPicot) addPicot(brush, frame);
  if (kind === 'chain') {
    addChain(brush, mixVectors(top, base, 0.3), scaleVector(across, Math.max(0.85, width)), normal);
    return;
  }
  if (isDense) addFilling({ ...brush, color: scaleVector(brush.color, FILLING.brightness) }, frame);
  addBody(brush, frame, mapPoint);
  addCurves(brush, curves.TOP_LOOPS, mapPoint);
  if (loop !== 'both' && (loop === 'front') === isReversed) addCurves(brush, [curves.FREE_LOOP], mapPoint);
  if (stitch?.id === 'loop') {
    const [swayAcross, swayAlong] = [0.35 * brush.random(), 0.35 * brush.random()];
    addCurves(brush, [curves.PILE_LOOP], ([x, y, z]) => mapPoint([x + swayAcross * z, y + swayAlong * z, z]));
  }
}
