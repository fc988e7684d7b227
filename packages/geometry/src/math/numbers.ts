export function clamp(value: number, minimum: number, maximum: number): number {
  if (value < minimum) return minimum;
  return value > maximum ? maximum : value;
}

export function clampFraction(value: number): number {
  return clamp(value, 0, 1);
}

export function roundToHalf(value: number): number {
  return Math.round(2 * value) / 2;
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

/** Returns 0 followed by the running totals of `values`. */
export function accumulateValues(values: readonly number[]): number[] {
  let total = 0;
  return [0, ...values.map((value) => (total += value))];
}
