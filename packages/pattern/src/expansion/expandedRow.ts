import type { Loop } from '../parser/syntaxTree';
import type { Row } from '../schema/section';
import type { StitchDefinition } from '../stitches/stitchTable';
import type { Span } from '../tokenizer/token';

export type StitchRole =
  | 'fabric'
  /** One chain of a turning or beginning chain. One that ends a row's text ("ch 1, turn") begins the next row. */
  | 'turningChain'
  | 'spaceChain'
  /** A slip stitch that closes a round or a ring, attaches yarn, or moves to the start of the row. */
  | 'join'
  /** A chain that the same row is worked into, or a chain of a starting ring. */
  | 'foundation';

export interface StitchTarget {
  /**
   * - `stitch`: into the stitch or chain at `indexes`; a decrease has several.
   * - `space`: around the chains at `indexes`.
   * - `between`: between the two stitches at `indexes`.
   * - `none`: a chain, a picot or a foundation stitch. `unknown`: a row end, or a position that cannot be determined.
   */
  kind: 'stitch' | 'space' | 'between' | 'ring' | 'none' | 'unknown';
  /** 1 when `indexes` refer to the `stitches` of the previous worked row, 0 when they refer to this row's. */
  rowOffset: 0 | 1;
  indexes: readonly number[];
}

/** One pass through one instruction: "sc 8" is a run of 8 stitches, "inc" of 2, "ch 3" of 3. */
export interface StitchRun {
  /** Offsets into `Row.text`; `null` for a chain that is written before the row, in a step or the previous row. */
  span: Span | null;
  /** The stitch as written, such as inc or shell. */
  stitch: StitchDefinition;
  firstStitchIndex: number;
  stitchCount: number;
}

export interface RepeatPass {
  span: Span;
  /** Zero-based. */
  index: number;
  count: number;
}

/** One chart symbol. An increase is two entries with one target; a decrease is one; each chain is one. */
export interface ExpandedStitch {
  /** Never inc, dec, shell or V-stitch: those are resolved to the stitches that they make (sc, sc2tog, dc, ch). */
  stitch: StitchDefinition;
  role: StitchRole;
  /** True when it adds to `producedCount`. Of a counting turning chain, only the top chain is counted and has a target. */
  isCounted: boolean;
  run: StitchRun;
  /** The enclosing repeats, outermost first. */
  repeats: readonly RepeatPass[];
  /** The `key` of a pattern color, or else the color as written. `null` in a pattern that names no color. */
  colorKey: string | null;
  loop: Loop;
  target: StitchTarget;
}

/** One entry of a section's working order, in which row repeats are unrolled. */
export interface WorkedRow {
  row: Row;
  /** The number of times that `row` was worked before: 0 at its written position. */
  repeatIndex: number;
  /** The `stepId` of the row repeat that this entry belongs to. */
  repeatStepId: string | null;
}

export interface ExpandedRow extends WorkedRow {
  /**
   * False when the row cannot be counted. `stitches` then holds one plain stitch for each stitch of the stated total
   * (none without a total), so that the targets of the next row remain valid.
   */
  isReadable: boolean;
  /** In working order. The first row of a piece starts with the foundation chain of the step before it. */
  stitches: ExpandedStitch[];
  runs: StitchRun[];
  producedCount: number | null;
  /** True when the row is worked in the direction opposite to the previous row. */
  isTurned: boolean;
  /** The text that the spans refer to: `row.text`, or for "Rep Row 2" the text of row 2. */
  sourceText: string;
  /** The number of the total in `sourceText`, when it describes another row: the last of a range, or a repeated row. */
  otherRowTotalSpan?: Span;
}

export interface SectionExpansion {
  workedRows: WorkedRow[];
  /** Expands `workedRows[workedRowIndex]` on demand. Throws a `RangeError` for an index outside `workedRows`. */
  expandRow: (workedRowIndex: number) => ExpandedRow;
}
