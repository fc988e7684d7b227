export const PATTERN_LIMITS = {
  textTooLong: 200_000,
  tooManyRows: 5_000,
  tooManyStitches: 10_000,
  nestingTooDeep: 8,
} as const;

export type PatternLimitCode = keyof typeof PATTERN_LIMITS;

/** Thrown for input that exceeds one of `PATTERN_LIMITS`. The engine throws nothing else for any text. */
export class PatternLimitError extends Error {
  readonly code: PatternLimitCode;
  readonly limit: number;

  constructor(code: PatternLimitCode) {
    super(`Pattern exceeds the ${code} limit of ${PATTERN_LIMITS[code]}`);
    this.name = 'PatternLimitError';
    this.code = code;
    this.limit = PATTERN_LIMITS[code];
  }
}
