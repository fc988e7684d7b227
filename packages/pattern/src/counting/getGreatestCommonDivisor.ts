export function getGreatestCommonDivisor(first: number, second: number): number {
  return second === 0 ? first : getGreatestCommonDivisor(second, first % second);
}
