import { clamp, getItem, interpolate } from '../chart/numbers';

export function createSequence<Item>(length: number, createItem: (index: number) => Item): Item[] {
  return Array.from({ length }, (_, index) => createItem(index));
}

/** Calls `getSample` with `intervalCount + 1` evenly spaced fractions from 0 to 1. */
export function sampleFractions<Item>(intervalCount: number, getSample: (fraction: number) => Item): Item[] {
  return createSequence(intervalCount + 1, (index) => getSample(index / intervalCount));
}

/** Returns the first item with the highest score. `items` must not be empty. */
export function findMaximum<Item>(items: readonly Item[], getScore: (item: Item) => number): Item {
  const scores = items.map(getScore);
  const bestIndex = scores.reduce((best, score, index) => (score > getItem(scores, best) ? index : best), 0);
  return getItem(items, bestIndex);
}

export function getLastItem<Item>(items: readonly Item[]): Item {
  return getItem(items, items.length - 1);
}

/** Returns `items[index]`, where an index outside the list wraps around. */
export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  return getItem(items, ((index % items.length) + items.length) % items.length);
}

/** Returns `items[index]`, where an index outside the list selects the nearer end. */
export function getClampedItem<Item>(items: readonly Item[], index: number): Item {
  return getItem(items, clamp(index, 0, items.length - 1));
}

/** Returns 0 followed by the running totals of `values`. */
export function accumulateValues(values: readonly number[]): number[] {
  let total = 0;
  return [0, ...values.map((value) => (total += value))];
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
  const fraction = clamp((value - start) / (end - start), 0, 1);
  return fraction * fraction * (3 - 2 * fraction);
}

/** A bell curve that is 1 at `distance` 0 and 1/e at `width`. */
export function getGaussian(distance: number, width: number): number {
  return Math.exp(-((distance / width) ** 2));
}
