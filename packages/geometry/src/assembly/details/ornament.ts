import { addVectors, getUnitVector, type Vector, type Warp } from '../../math/vector';

/** A length of yarn or thread that is not a stitch. */
export interface Strand {
  kind: 'strand';
  points: readonly Vector[];
  radius: number;
  hex: string;
}

export interface Ball {
  kind: 'eye' | 'blush' | 'button' | 'pompom';
  center: Vector;
  normal: Vector;
  radius: number;
  hex: string;
}

export type Ornament = Strand | Ball;

/** In stitch widths. */
export const YARN_RADIUS = 0.22;
/** The distance over which a warped normal is measured, in stitch widths. */
const NORMAL_STEP = 0.1;
/** Arbitrary values without a common period, so that consecutive seeds give unrelated results. */
const JITTER = { frequency: 12.9898, phaseFrequency: 78.233, phaseAmplitude: 43.7 };

export function createStrand(points: readonly Vector[], hex: string, radius = YARN_RADIUS): Strand {
  return { kind: 'strand', points, radius, hex };
}

/** Returns a value in [-1, 1] that looks random and depends only on `seed`. */
export function getJitter(seed: number): number {
  return Math.sin(seed * JITTER.frequency + Math.sin(seed * JITTER.phaseFrequency) * JITTER.phaseAmplitude);
}

export function warpOrnament(ornament: Ornament, warp: Warp): Ornament {
  if (ornament.kind === 'strand') return { ...ornament, points: ornament.points.map(warp) };
  const center = warp(ornament.center);
  return {
    ...ornament,
    center,
    normal: getUnitVector(center, warp(addVectors(ornament.center, ornament.normal, NORMAL_STEP))),
  };
}
