import { getSmoothStep, interpolate, sampleFractions } from '../../math/interpolation';
import { createSequence } from '../../math/lists';
import {
  addVectors,
  FULL_TURN,
  getCrossProduct,
  GOLDEN_ANGLE,
  orthogonalizeVector,
  type Vector,
  type Warp,
  Y_AXIS,
  Z_AXIS,
} from '../../math/vector';
import { createStrand, getJitter, type Strand, YARN_RADIUS } from './ornament';

/** A trim that starts at the origin of `frame` and runs along its y axis. */
export interface Trim {
  frame: Warp;
  length: number;
  hex: string;
  /** Varies the lie of the strands between copies. */
  seed: number;
}

/** Lengths and radii in this file are in stitch widths. */
export const CORD_RADIUS = 0.36;
/** A direction that is nearer to the z axis than this cannot use that axis as its reference. */
const MAX_REFERENCE_COSINE = 0.9;
const WRAPS = { intervalsPerTurn: 10, pitch: 1.9 * YARN_RADIUS };
const TASSEL = {
  strandCount: 44,
  strandRadius: 0.85 * YARN_RADIUS,
  maxHeadRadius: 1.4,
  headRadiusPerLength: 0.13,
  neckDepthInHeadRadii: 2.2,
  neckRadiusInHeadRadii: 0.62,
  neckTurnCount: 3,
  lengthJitterFraction: 0.04,
  maxTwistRadians: 0.3,
};
/** Radii are in head radii. `fraction` runs from the top to the neck in `head`, and from there to the tip in `skirt`. */
const TASSEL_PROFILE = {
  head: [
    { fraction: 0, radius: 0 },
    { fraction: 0.25, radius: 0.85 },
    { fraction: 0.6, radius: 1 },
    { fraction: 1, radius: TASSEL.neckRadiusInHeadRadii },
  ],
  skirt: [
    { fraction: 0.35, radius: 1.15 },
    { fraction: 1, radius: 1.7 },
  ],
};
const TUFT = {
  strandCount: 8,
  intervalCount: 3,
  rootRadius: 0.2,
  maxSpreadPerLength: 0.6,
  flareExponent: 1.6,
  droopPerSpread: 0.3,
  meanLengthFraction: 0.92,
  lengthJitterFraction: 0.1,
};
const FRINGE_BUNDLE = {
  strandCount: 6,
  strandRadius: 0.9 * YARN_RADIUS,
  intervalCount: 5,
  rootWidth: 0.5,
  flareWidth: 1.7,
  flareEndFraction: 0.7,
  bundleSwayPerLength: 0.05,
  strandSwayPerLength: 0.035,
  kinkAmplitude: 0.12,
  lengthJitterFraction: 0.04,
  layerSpacing: 0.3,
};
const FRINGE_KNOT = { distance: 0.4, radii: [0.45, 0.42], turnCount: 2 } as const;
const CORD = { intervalCount: 8, swayPerLength: 0.06 };
const LOOP = { intervalCount: 12, widthPerLength: 0.15, heightPerLength: 0.4, radius: 0.8 * CORD_RADIUS };

/** Returns the rigid motion that takes the origin to `position` and the y axis to `direction`. */
export function createFrame(position: Vector, direction: Vector): Warp {
  const zAxis = orthogonalizeVector(Math.abs(direction[2]) > MAX_REFERENCE_COSINE ? Y_AXIS : Z_AXIS, direction);
  const xAxis = getCrossProduct(direction, zAxis);
  return ([x, y, z]) => addVectors(addVectors(addVectors(position, xAxis, x), direction, y), zAxis, z);
}

/** Winds yarn around the y axis of `frame`, centered on its origin. */
export function createWraps(
  frame: Warp,
  [xRadius, zRadius]: readonly [number, number],
  turnCount: number,
  hex: string,
): Strand {
  const points = sampleFractions(WRAPS.intervalsPerTurn * turnCount, (fraction) => {
    const angle = FULL_TURN * turnCount * fraction;
    return frame([xRadius * Math.cos(angle), WRAPS.pitch * turnCount * (fraction - 0.5), zRadius * Math.sin(angle)]);
  });
  return createStrand(points, hex);
}

export function advanceFrame(frame: Warp, distance: number): Warp {
  return ([x, y, z]) => frame([x, y + distance, z]);
}

export function createTassel({ frame, length, hex, seed }: Trim): Strand[] {
  const headRadius = Math.min(TASSEL.maxHeadRadius, TASSEL.headRadiusPerLength * length);
  const neckY = TASSEL.neckDepthInHeadRadii * headRadius;
  const strands = createSequence(TASSEL.strandCount, (index) => {
    const spread = Math.sqrt((index + 1) / TASSEL.strandCount);
    const tipY = length * (1 + TASSEL.lengthJitterFraction * getJitter(seed + index));
    const profile = [
      ...TASSEL_PROFILE.head.map(({ fraction, radius }) => ({ radius, y: fraction * neckY })),
      ...TASSEL_PROFILE.skirt.map(({ fraction, radius }) => ({ radius, y: interpolate(neckY, tipY, fraction) })),
    ];
    const points = profile.map(({ radius, y }) => {
      const angle = index * GOLDEN_ANGLE + TASSEL.maxTwistRadians * (y / length) * getJitter(seed - index);
      return frame([radius * spread * headRadius * Math.cos(angle), y, radius * spread * headRadius * Math.sin(angle)]);
    });
    return createStrand(points, hex, TASSEL.strandRadius);
  });
  const neckRadius = TASSEL.neckRadiusInHeadRadii * headRadius + YARN_RADIUS;
  return [...strands, createWraps(advanceFrame(frame, neckY), [neckRadius, neckRadius], TASSEL.neckTurnCount, hex)];
}

export function createTuft({ frame, length, hex, seed }: Trim): Strand[] {
  return createSequence(TUFT.strandCount, (index) => {
    const angle = seed + index * GOLDEN_ANGLE;
    const spread = TUFT.maxSpreadPerLength * Math.sqrt((index + 0.5) / TUFT.strandCount);
    const strandLength = length * (TUFT.meanLengthFraction + TUFT.lengthJitterFraction * getJitter(seed + index));
    const points = sampleFractions(TUFT.intervalCount, (fraction) => {
      const radius = TUFT.rootRadius + spread * strandLength * fraction ** TUFT.flareExponent;
      return frame([
        radius * Math.cos(angle),
        strandLength * fraction * (1 - TUFT.droopPerSpread * spread * fraction),
        radius * Math.sin(angle),
      ]);
    });
    return createStrand(points, hex);
  });
}

/** One knotted bundle of a fringe, which spreads along the x axis of its frame. */
export function createFringeBundle({ frame, length, hex, seed }: Trim): Strand[] {
  const strands = createSequence(FRINGE_BUNDLE.strandCount, (index) => {
    const position = index / (FRINGE_BUNDLE.strandCount - 1) - 0.5;
    const bundleSway = FRINGE_BUNDLE.bundleSwayPerLength * length * getJitter(seed);
    const sway = bundleSway + FRINGE_BUNDLE.strandSwayPerLength * length * getJitter(seed + index + 1);
    const lengthFactor = 1 + FRINGE_BUNDLE.lengthJitterFraction * getJitter(seed - index);
    const points = sampleFractions(FRINGE_BUNDLE.intervalCount, (fraction) => {
      const flare = FRINGE_BUNDLE.flareWidth * getSmoothStep(0, FRINGE_BUNDLE.flareEndFraction, fraction);
      const kink = FRINGE_BUNDLE.kinkAmplitude * getJitter(seed + index + fraction);
      return frame([
        position * (FRINGE_BUNDLE.rootWidth + flare) + sway * fraction ** 2 + kink,
        length * fraction * lengthFactor,
        FRINGE_BUNDLE.layerSpacing * (index % 2),
      ]);
    });
    return createStrand(points, hex, FRINGE_BUNDLE.strandRadius);
  });
  const knot = createWraps(advanceFrame(frame, FRINGE_KNOT.distance), FRINGE_KNOT.radii, FRINGE_KNOT.turnCount, hex);
  return [...strands, knot];
}

export function createCord({ frame, length, hex, seed }: Trim): Strand[] {
  const sway = CORD.swayPerLength * length * getJitter(seed);
  const points = sampleFractions(CORD.intervalCount, (fraction) =>
    frame([sway * Math.sin(FULL_TURN * fraction), length * fraction, 0]),
  );
  return [createStrand(points, hex, CORD_RADIUS)];
}

/** A cord of `length` whose ends meet at the origin. */
export function createLoop({ frame, length, hex }: Trim): Strand[] {
  const points = sampleFractions(LOOP.intervalCount, (fraction) => {
    const height = Math.sin(Math.PI * fraction);
    return frame([
      LOOP.widthPerLength * length * Math.sin(FULL_TURN * fraction) * height,
      LOOP.heightPerLength * length * height,
      0,
    ]);
  });
  return [createStrand(points, hex, LOOP.radius)];
}
