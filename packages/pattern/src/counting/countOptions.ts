import type { TermsStyle, YarnColor } from '../schema/pattern';

/** The counts of a stitch that neither the stitch table nor the pattern defines. */
export interface ExtraStitch {
  /** As written in the rows; one or more words, in any letter case. */
  token: string;
  consumedCount: number;
  producedCount: number;
}

export interface CountOptions {
  /** US by default. */
  termsStyle?: TermsStyle;
  /** The position in each size list; 0 by default. */
  sizeIndex?: number;
  colors?: readonly YarnColor[];
  extraStitches?: readonly ExtraStitch[];
}
