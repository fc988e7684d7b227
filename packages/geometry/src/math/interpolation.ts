import { createSequence, getClampedItem, getItem } from './lists';
import { clamp, clampFraction } from './numbers';

export function interpolate(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

/** Calls `getSample` with `intervalCount + 1` evenly spaced fractions from 0 to 1. */
export function sampleFractions<Item>(intervalCount: number, getSample: (fraction: number) => Item): Item[] {
  return createSequence(intervalCount + 1, (index) => getSample(index / intervalCount));
}

/** Interpolates at a fractional index, and extrapolates beyond the ends. */
export function interpolateAt(values: readonly number[], position: number): number {
  const index = clamp(Math.floor(position), 0, Math.max(0, values.length - 2));
  return interpolate(getItem(values, index), getClampedItem(values, index + 1), position - index);
}

/** The inverse of `interpolateAt` for two or more ascending values. */
export function findFractionalIndex(values: readonly number[], value: number): number {
  let low = 0;
  let high = values.length - 1;
  while (high - low > 1) {
    const middle = (low + high) >> 1;
    if (getItem(values, middle) <= value) low = middle;
    else high = middle;
  }
  const step = getItem(values, high) - getItem(values, low);
  return step > 0 ? low + (value - getItem(values, low)) / step : low;
}

/** Rises smoothly from 0 at `start` to 1 at `end`. */
export function getSmoothStep(start: number, end: number, value: number): number {
  const fraction = clampFraction((value - start) / (end - start));
  return fraction * fraction * (3 - 2 * fraction);
}

/** A bell curve that is 1 at `distance` 0 and 1/e at `width`. */
export function getGaussian(distance: number, width: number): number {
  return Math.exp(-((distance / width) ** 2));
}
