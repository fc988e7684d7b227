import { roundToHalf } from './numbers';

export const MM_PER_CM = 10;
export const CM_PER_METER = 100;
export const MM_PER_METER = 1000;

/** Rounds to half a centimeter, and never to 0. */
export function roundSizeCm(sizeCm: number): number {
  return Math.max(0.5, roundToHalf(sizeCm));
}
