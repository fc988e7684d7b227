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

export function createStrand(points: readonly Vector[], hex: string, radius = YARN_RADIUS): Strand {
  return { kind: 'strand', points, radius, hex };
}

/** Returns a value in [-1, 1] that looks random and depends only on `seed`. */
export function getJitter(seed: number): number {
  return Math.sin(seed * 12.9898 + Math.sin(seed * 78.233) * 43.7);
}

export function warpOrnament(ornament: Ornament, warp: Warp): Ornament {
  if (ornament.kind === 'strand') return { ...ornament, points: ornament.points.map(warp) };
  const center = warp(ornament.center);
  return {
    ...ornament,
    center,
    normal: getUnitVector(center, warp(addVectors(ornament.center, ornament.normal, 0.1))),
  };
}
