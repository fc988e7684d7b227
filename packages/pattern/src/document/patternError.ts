export type PatternErrorCode =
  'emptyText' | 'noRows' | 'textTooLong' | 'tooManyRows' | 'tooManyStitches' | 'nestingTooDeep';

/** Rejects input that is not a pattern or that exceeds a limit. An error within a row is an issue, never thrown. */
export class PatternError extends Error {
  readonly code: PatternErrorCode;

  constructor(code: PatternErrorCode, message: string) {
    super(message);
    this.name = 'PatternError';
    this.code = code;
  }
}
