import type { CheckedRow, ParseResult, Row, RowRepeat, Section, Step } from '@crochet/pattern';

/** A row of the original pattern. */
export interface SourceRow {
  stored: Row;
  section: Section;
  /** The index among all rows of the pattern. */
  position: number;
  checked: CheckedRow;
  syntax: ParseResult;
}

/** One fabric. It has several sections when a heading such as "Brim" interrupts its rows. */
export interface Piece {
  name: string;
  isInRounds: boolean;
  sections: Section[];
  rows: SourceRow[];
}

/** A row of the resized pattern. A source row can have several drafts, or none. */
export interface DraftRow {
  source: SourceRow;
  text: string;
  /** True when it shares one label with the row before it, provided that their texts are equal. */
  continuesRange: boolean;
}

/** Factors by which a piece grows. */
export interface Scales {
  stitches: number;
  rows: number;
}

export interface PieceDraft {
  piece: Piece;
  rows: DraftRow[];
  /** The steps whose text changes. */
  stepTexts: ReadonlyMap<Step, string>;
  /** Replaces the piece's only row repeat. */
  rowRepeat?: RowRepeat;
  motifGrid?: { columns: number; rows: number };
  /** What results after rounding to whole repeats. */
  scales: Scales;
}

export interface PieceResizer {
  /** The stitches across or around the piece. */
  stitchCount: number;
  /** The length of the piece in rows. */
  rowCount: number;
  canScaleStitches: boolean;
  /** False when the number of rows is fixed, or follows from the width. */
  canScaleRows: boolean;
  /** `lengthScale` applies to a length that the text states, and differs from `scales.rows` at another gauge. */
  resize: (scales: Scales, lengthScale: number) => PieceDraft;
}

export function createDraftRow(source: SourceRow, text = source.stored.text): DraftRow {
  return { source, text, continuesRange: source.stored.repeatOf !== undefined };
}

export function createUnchangedDraft(piece: Piece): PieceDraft {
  return {
    piece,
    rows: piece.rows.map((row) => createDraftRow(row)),
    stepTexts: new Map(),
    scales: { stitches: 1, rows: 1 },
  };
}

export function getProducedCount({ checked }: SourceRow): number {
  return checked.producedCount ?? 0;
}

export function isResized({ scales }: PieceDraft): boolean {
  return scales.stitches !== 1 || scales.rows !== 1;
}
