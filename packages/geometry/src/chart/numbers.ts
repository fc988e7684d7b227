export function clamp(value: number, minimum: number, maximum: number): number {
  if (value < minimum) return minimum;
  return value > maximum ? maximum : value;
}

export function interpolate(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

/** Returns the remainder in [0, divisor), also for a negative `value`. */
export function getModulo(value: number, divisor: number): number {
  return ((value % divisor) + divisor) % divisor;
}

export function getSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns 0 for an empty list. */
export function getMean(values: readonly number[]): number {
  return getSum(values) / Math.max(1, values.length);
}

/** Returns `items[index]` for an index that the caller knows to be in range. */
export function getItem<Item>(items: ArrayLike<Item>, index: number): Item {
  const item = items[index];
  if (item === undefined) throw new RangeError(`index must be in [0, ${items.length}), received ${index}`);
  return item;
}
