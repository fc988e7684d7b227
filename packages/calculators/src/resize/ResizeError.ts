export type ResizeErrorCode =
  /** A toy, a mitten or another piece whose shaping cannot be scaled. */
  | 'shaped'
  /** A row or a step places stitches at fixed positions, as for a motif. */
  | 'fixedDesign'
  /** Another piece has to fit the main one and cannot be resized with it. */
  | 'dependentPiece'
  /** The checker does not verify every row of the original. */
  | 'unverified'
  | 'hasSizes'
  /** The pattern is resizable, but not to the requested size. */
  | 'sizeUnavailable';

export class ResizeError extends Error {
  constructor(
    readonly code: ResizeErrorCode,
    message: string,
  ) {
    super(message);
    this.name = 'ResizeError';
  }
}
