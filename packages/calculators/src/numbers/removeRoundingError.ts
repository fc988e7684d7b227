const SIGNIFICANT_DIGIT_COUNT = 10;

/** Turns 110.00000000000001 into 110, so that a floating-point error does not decide a rounding or a comparison. */
export function removeRoundingError(value: number): number {
  return Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT));
}
