import { removeRoundingError } from '../numbers/removeRoundingError';

/** The gauge along one direction of a swatch: stitches across it, or rows up it. */
export interface GaugeResult {
  countPerCm: number;
  /** The count that comes nearest to the target length, and the length that it gives. */
  target?: { count: number; lengthCm: number };
}

export function calculateGauge(count: number, swatchLengthCm: number, targetLengthCm?: number): GaugeResult {
  const countPerCm = count / swatchLengthCm;
  if (targetLengthCm === undefined) {
    return { countPerCm };
  }
  const targetCount = Math.max(1, Math.round(removeRoundingError(countPerCm * targetLengthCm)));
  return { countPerCm, target: { count: targetCount, lengthCm: targetCount / countPerCm } };
}
