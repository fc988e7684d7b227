import type { TextEdit } from './rowFix';

export interface CandidateEdit extends TextEdit {
  kind: 'instruction' | 'total';
  cost: number;
}

/** The lower the cost, the more often designers make the error that the edit undoes. A fix costs the sum of its edits. */
export const EDIT_COSTS = {
  misspelledCode: 0.9,
  runCount: 1,
  oppositeShaping: 1.1,
  total: 1.35,
  missingMultiplier: 1.4,
  extraClause: 1.45,
  otherCode: 1.5,
  perStitchCount: 1.5,
  missingClause: 1.6,
  /** Added for each unit by which a count changes, up to `MAX_COUNTED_DISTANCE`. */
  countDistance: 0.05,
  /** Added when a fix changes both the instruction and the total. */
  secondEditOfTotal: 0.6,
  /** Added when the corrected row is accepted without using every stitch of the previous row. */
  partialRow: 1,
  nextRowMismatch: 2.5,
} as const;

export const MAX_COUNTED_DISTANCE = 6;
