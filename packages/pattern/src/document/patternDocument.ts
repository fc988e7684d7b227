import type { SpecialStitch } from '../schema/pattern';

/**
 * A slice of the source on one line. Line breaks, Markdown markers and page footers inside the slice are replaced by
 * the same number of spaces, so `text[offset]` is at `start + offset` in the source.
 */
export interface SourceText {
  text: string;
  start: number;
}

export type RowUnit = 'row' | 'round';

/** An instruction to work earlier rows again, such as "Rep Rows 4-5" or "Rep last 2 rows 3 times more". */
export interface RowReference {
  /** The row numbers as written; `null` for "last 2 rows". */
  rowNumbers: number[] | null;
  /** The rows of one pass, in order. None of them is a reference itself. Empty when they are not in the document. */
  targets: ReferenceTarget[];
  /** The number of rows to work, which can end within a pass; `null` when a length or the user ends the repeat. */
  rowCount: number | null;
  /** For a step such as "Rep last row 2 (3, 4) times", the `rowCount` of each size. */
  rowCountsBySize?: number[];
  untilLengthCm: number | null;
  /** The offset in `text` at which the reference ends. A stated total or a remark can follow. */
  endOffset: number;
}

export interface ReferenceTarget {
  row: DocumentRow;
  rowNumber: number;
  /** The references that lead to `row`, outermost first. One such as "With B, rep Row 2" changes how it is worked. */
  referringRows: DocumentRow[];
}

/** One written instruction. `text` excludes the label and includes the stated total. */
export interface DocumentRow extends SourceText {
  kind: 'row';
  /** The label as written, such as "Rnds 6-8 (RS):". Its text is empty for a row without a label. */
  label: SourceText;
  /** One entry for each time that the instruction is worked: `[6, 7, 8]` for "Rnds 6-8". Never empty. */
  rowNumbers: number[];
  /** `false` for "Next row:" and for rows without a label, whose `rowNumbers` continue from the row before. */
  isNumbered: boolean;
  /** `true` for a range without a last number, such as "Rows 3-end". */
  isOpenEnded: boolean;
  /** `true` for "2nd and alt rows", after which every other row number is omitted. */
  isAlternating?: boolean;
  /** `null` when the label names neither, as in "3)" or "R3". */
  unit: RowUnit | null;
  /** When set, the row `rowNumbers[n]` works `reference.targets[n % reference.targets.length]`. */
  reference: RowReference | null;
  /** In a document that was built from a `PatternContent`, the `id` of the stored row for each of `rowNumbers`. */
  rowIds?: string[];
}

/** A paragraph between rows: a foundation chain, a remark, or a repeat of earlier rows. */
export interface DocumentStep extends SourceText {
  kind: 'step';
  reference: RowReference | null;
  /** The `id` of the stored step, in a document that was built from a `PatternContent`. */
  id?: string;
}

export type DocumentBlock = DocumentRow | DocumentStep;

/**
 * A heading or a restart of the row numbers begins a section. A section can continue the fabric of the one before it
 * ("Shape crown") or begin a new piece.
 */
export interface DocumentSection {
  /** Empty when the designer gave no heading. */
  name: string;
  /** 2 for "Arms (make 2)". */
  copyCount: number;
  /** In text order, except that the rows of a list such as "Rnds 3, 5 and 7" are in working order. */
  blocks: DocumentBlock[];
}

/** The structure of a pattern. Row instructions are not parsed at this stage. */
export interface PatternDocument {
  title: string | null;
  /** The paragraphs before the first section. */
  notes: string[];
  specialStitches: SpecialStitch[];
  /** Empty unless the pattern declares two or more sizes. */
  sizeNames: string[];
  sections: DocumentSection[];
}
