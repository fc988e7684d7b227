import type { TextEdit } from './rowFix';

export interface CandidateEdit extends TextEdit {
  kind: 'instruction' | 'total';
  cost: number;
}

/** The lower the cost, the more often designers make the error that the edit undoes. A fix costs the sum of its edits. */
export const EDIT_COSTS = {
  misspelledCode: 0.9,
  runCount: 1,
  /** A count that becomes the 2 of "2 sc in next st". */
  restoredIncrease: 1,
  /** The 2 of "2 sc in each of next 9 sts" that becomes 1. */
  extraIncreases: 1.06,
  /** The 1 of "1 sc in last st" that becomes an increase. */
  missingIncrease: 1.07,
  /** The total of a row that uses exactly the stitches of the previous row. */
  totalOfFittingRow: 1.08,
  oppositeShaping: 1.1,
  total: 1.35,
  missingMultiplier: 1.4,
  extraClause: 1.38,
  otherCode: 1.5,
  perStitchCount: 1.5,
  missingClause: 1.6,
  /** Added for each unit by which a count changes, up to `MAX_COUNTED_DISTANCE`. */
  countDistance: 0.05,
  /** Added when a total changes by more than `MAX_COUNTED_DISTANCE`. */
  distantTotal: 0.03,
  /** Added when the row has no number at that position. */
  unwrittenCount: 0.06,
  /** Added for each unit by which a run moves away from the most similar other run. */
  asymmetry: 0.004,
  /** Added when a run becomes 1, so that "1 sc, 1 inc" ranks before "2 sc, 2 inc". */
  countOfOne: -0.001,
  /** Added when a fix changes both the instruction and the total. */
  secondEditOfTotal: 0.6,
  /** Added when the corrected row is accepted without using every stitch of the previous row. */
  partialRow: 1,
  /** Added when the first row of a piece gets an odd count, which a ring seldom has. */
  oddFirstRow: 0.32,
  /** Multiplies the `interpretationCost` of the corrected row and of the next one. */
  unusualInterpretation: 0.5,
  nextRowUnverified: 0.8,
  nextRowMismatch: 2.5,
} as const;

export const MAX_COUNTED_DISTANCE = 6;
