import type { CountedRow, RowCounts } from '../counting/countStitches';
import type { DocumentRow } from '../document/patternDocument';
import type { Span } from '../tokenizer/token';

export type IssueKind = 'unknownToken' | 'badRepeat' | 'countMismatch' | 'rowNumbering';

/** What a check rule reports about one row. */
export interface Finding {
  kind: IssueKind;
  /** Distinguishes the two rules that report `countMismatch`. */
  rule: 'knownTokens' | 'repeatFits' | 'totalMatches' | 'previousRowFits' | 'sequentialNumbers';
  expected: number | null;
  found: number | null;
}

export interface RowLocation {
  sectionIndex: number;
  /** The designer's row number. */
  rowIndex: number;
  /** The written instruction, which all rows of a range share. */
  source: DocumentRow;
}

/** The counts are those of the size `sizeIndex`, the first size that has the issue. */
export interface CheckIssue extends Finding, RowLocation, RowCounts {
  sizeIndex: number;
  /** Offsets into `source.text`. Empty unless `kind` is `unknownToken`. */
  unknownSpans: Span[];
}

/**
 * An `unchecked` row has an `unknownToken` issue when its text cannot be counted. It has no issue when only its context
 * is missing, as for "sc in each st" at the start of a snippet.
 */
export type RowStatus = 'verified' | 'issue' | 'unchecked';

/** The counts are those of the pattern's selected size. */
export interface CheckedRow extends RowLocation, RowCounts {
  /** The offsets in `source.text` of the stated number. */
  totalSpan: Span | null;
  /** 0 when the plain interpretation of the row fits; higher for each unusual interpretation or poor fit. */
  interpretationCost: number;
  status: RowStatus;
  issue: CheckIssue | null;
}

export interface CheckSummary {
  verifiedCount: number;
  issueCount: number;
  uncheckedCount: number;
}

export interface ReplacementResult {
  /** The replaced row, or every row of its range. */
  rows: CheckedRow[];
  /** Returns the first following row that has an issue or a total, or else the next row. */
  checkNextRow: () => CheckedRow | null;
}

export interface CheckResult {
  /** In text order, with ranges expanded. */
  rows: CheckedRow[];
  /** The interpretation of each of `rows`. */
  countedRows: CountedRow[];
  issues: CheckIssue[];
  summary: CheckSummary;
  /** Checks `text` in place of `source.text`, in every size, without checking the earlier rows again. */
  checkReplacement: (source: DocumentRow, text: string) => ReplacementResult;
}
