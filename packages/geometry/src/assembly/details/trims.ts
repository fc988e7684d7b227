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

export const CORD_RADIUS = 0.36;
const TASSEL_STRAND_COUNT = 44;
const TUFT_STRAND_COUNT = 8;
const FRINGE_STRAND_COUNT = 6;

/** Returns the rigid motion that takes the origin to `position` and the y axis to `direction`. */
export function createFrame(position: Vector, direction: Vector): Warp {
  const zAxis = orthogonalizeVector(Math.abs(direction[2]) > 0.9 ? Y_AXIS : Z_AXIS, direction);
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
  const points = sampleFractions(10 * turnCount, (fraction) => {
    const angle = FULL_TURN * turnCount * fraction;
    return frame([
      xRadius * Math.cos(angle),
      1.9 * YARN_RADIUS * turnCount * (fraction - 0.5),
      zRadius * Math.sin(angle),
    ]);
  });
  return createStrand(points, hex);
}

export function advanceFrame(frame: Warp, distance: number): Warp {
  return ([x, y, z]) => frame([x, y + distance, z]);
}

export function createTassel({ frame, length, hex, seed }: Trim): Strand[] {
  const headRadius = Math.min(1.4, 0.13 * length);
  const neckY = 2.2 * headRadius;
  const strands = createSequence(TASSEL_STRAND_COUNT, (index) => {
    const spread = Math.sqrt((index + 1) / TASSEL_STRAND_COUNT);
    const tipY = length * (1 + 0.04 * getJitter(seed + index));
    const profile = [
      [0, 0],
      [0.85, 0.25 * neckY],
      [1, 0.6 * neckY],
      [0.62, neckY],
      [1.15, interpolate(neckY, tipY, 0.35)],
      [1.7, tipY],
    ] as const;
    const points = profile.map(([radius, y]) => {
      const angle = index * GOLDEN_ANGLE + 0.3 * (y / length) * getJitter(seed - index);
      return frame([radius * spread * headRadius * Math.cos(angle), y, radius * spread * headRadius * Math.sin(angle)]);
    });
    return createStrand(points, hex, 0.85 * YARN_RADIUS);
  });
  const neckRadius = 0.62 * headRadius + YARN_RADIUS;
  return [...strands, createWraps(advanceFrame(frame, neckY), [neckRadius, neckRadius], 3, hex)];
}

export function createTuft({ frame, length, hex, seed }: Trim): Strand[] {
  return createSequence(TUFT_STRAND_COUNT, (index) => {
    const angle = seed + index * GOLDEN_ANGLE;
    const spread = 0.6 * Math.sqrt((index + 0.5) / TUFT_STRAND_COUNT);
    const strandLength = length * (0.92 + 0.1 * getJitter(seed + index));
    const points = sampleFractions(3, (fraction) => {
      const radius = 0.2 + spread * strandLength * fraction ** 1.6;
      return frame([
        radius * Math.cos(angle),
        strandLength * fraction * (1 - 0.3 * spread * fraction),
        radius * Math.sin(angle),
      ]);
    });
    return createStrand(points, hex);
  });
}

/** One knotted bundle of a fringe, which spreads along the x axis of its frame. */
export function createFringeBundle({ frame, length, hex, seed }: Trim): Strand[] {
  const strands = createSequence(FRINGE_STRAND_COUNT, (index) => {
    const position = index / (FRINGE_STRAND_COUNT - 1) - 0.5;
    const sway = 0.05 * length * getJitter(seed) + 0.035 * length * getJitter(seed + index + 1);
    const points = sampleFractions(5, (fraction) =>
      frame([
        position * (0.5 + 1.7 * getSmoothStep(0, 0.7, fraction)) +
          sway * fraction ** 2 +
          0.12 * getJitter(seed + index + fraction),
        length * fraction * (1 + 0.04 * getJitter(seed - index)),
        0.3 * (index % 2),
      ]),
    );
    return createStrand(points, hex, 0.9 * YARN_RADIUS);
  });
  return [...strands, createWraps(advanceFrame(frame, 0.4), [0.45, 0.42], 2, hex)];
}

export function createCord({ frame, length, hex, seed }: Trim): Strand[] {
  const sway = 0.06 * length * getJitter(seed);
  const points = sampleFractions(8, (fraction) => frame([sway * Math.sin(FULL_TURN * fraction), length * fraction, 0]));
  return [createStrand(points, hex, CORD_RADIUS)];
}

/** A cord of `length` whose ends meet at the origin. */
export function createLoop({ frame, length, hex }: Trim): Strand[] {
  const points = sampleFractions(12, (fraction) => {
    const height = Math.sin(Math.PI * fraction);
    return frame([0.15 * length * Math.sin(FULL_TURN * fraction) * height, 0.4 * length * height, 0]);
  });
  return [createStrand(points, hex, 0.8 * CORD_RADIUS)];
}
