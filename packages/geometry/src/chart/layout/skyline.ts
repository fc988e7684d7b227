import { getModulo } from '../../math/numbers';
import type { FramePosition } from './frame';

/** Returns the highest level of the row below near `along`, or -Infinity beyond its ends. */
export type Skyline = (along: number) => number;

export function createSkyline(basePositions: readonly FramePosition[], period: number | null): Skyline {
  // The bases of a round are further apart than a stitch width, since `along` is measured further out.
  const binCount = period === null ? null : Math.max(1, Math.min(basePositions.length, Math.floor(period)));
  const getBinIndex = (along: number): number => {
    if (period === null || binCount === null) return Math.round(along + 0.25);
    return getModulo(Math.round((along / period) * binCount), binCount);
  };
  const levels = new Map<number, number>();
  for (const { along, level } of basePositions) {
    const binIndex = getBinIndex(along);
    if (level > (levels.get(binIndex) ?? -Infinity)) levels.set(binIndex, level);
  }
  return (along) => levels.get(getBinIndex(along)) ?? -Infinity;
}
