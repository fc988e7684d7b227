import type { CheckedRow, CheckIssue, CheckSummary } from '../check/checkResult';
import type { DocumentRow, PatternDocument } from '../document/patternDocument';
import type { TermsStyle } from '../schema/pattern';
import type { Span } from '../tokenizer/token';

export interface TextEdit extends Span {
  replacement: string;
}

/** A correction of one issue. */
export interface RowFix {
  kind: 'instruction' | 'total' | 'rowNumber';
  /** The corrected row on one line. It starts with the label only when `kind` is `rowNumber`. */
  text: string;
  /** The part of `text` that changed. It is empty where text was only deleted. */
  editedSpan: Span;
  /** Offsets into the checked text, in ascending order. */
  edits: TextEdit[];
  /** The rows that change. Renumbering can change the rows after the one that has the issue. */
  changedRows: DocumentRow[];
}

export interface PatternIssue extends CheckIssue {
  /** The most likely correction first; at most three. Empty when no small edit makes the row add up. */
  fixes: RowFix[];
}

export interface PatternCheck {
  document: PatternDocument;
  /** The style in which the rows were read. */
  termsStyle: TermsStyle;
  /** In text order, with ranges expanded. */
  rows: CheckedRow[];
  issues: PatternIssue[];
  summary: CheckSummary;
}
