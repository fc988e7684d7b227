import type { PatternContent } from '../schema/pattern';

/** The fields of a pattern that affect its counts. */
export type CountablePattern = Pick<
  PatternContent,
  'termsStyle' | 'notes' | 'specialStitches' | 'colors' | 'sizes' | 'sections'
>;

/** The counts of a stitch that neither the stitch table nor the pattern defines. */
export interface ExtraStitch {
  /** As written in the rows; one or more words, in any letter case. */
  token: string;
  consumedCount: number;
  producedCount: number;
}

export interface CountOptions {
  extraStitches?: readonly ExtraStitch[];
}
