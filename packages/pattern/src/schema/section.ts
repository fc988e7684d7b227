import { z } from 'zod';

export const rowSchema = z.object({
  /** Stable across edits; positions and notes refer to it. */
  id: z.string().min(1),
  /** The designer's row number, which can restart, repeat or be edited. */
  index: z.int().nonnegative(),
  /** The instruction as written, with its stated total and without its label. */
  text: z.string(),
  /** The total that `text` states. */
  expectedStitches: z.int().nonnegative().optional(),
  /** For each row after the first of a range ("Rnds 6-8"), the `index` of the first. */
  repeatOf: z.int().nonnegative().optional(),
  /** The designer's label for a row without a number, such as "Next row". */
  label: z.string().optional(),
  /** The remark in the label: "RS" for "Row 3 (RS):". */
  labelRemark: z.string().optional(),
});
export type Row = z.infer<typeof rowSchema>;

/** An unnumbered instruction, such as a foundation chain, stuffing or sewing. */
export const stepSchema = z.object({
  id: z.string().min(1),
  text: z.string(),
  /** `null` for a step that precedes the first row. */
  afterRowId: z.string().nullable(),
});
export type Step = z.infer<typeof stepSchema>;

/** A range of rows that is worked again at the position of the step `stepId`, which holds the designer's wording. */
export const rowRepeatSchema = z.object({
  stepId: z.string(),
  firstRowId: z.string(),
  lastRowId: z.string(),
  /** The number of additional rows, which can end within the range; `null` when the user ends the repeat. */
  rowCount: z.int().positive().nullable(),
  untilLengthCm: z.number().positive().optional(),
});
export type RowRepeat = z.infer<typeof rowRepeatSchema>;

export const constructionTypeSchema = z.enum(['flatRows', 'rounds', 'spiral']);
export type ConstructionType = z.infer<typeof constructionTypeSchema>;

export const sectionSchema = z.object({
  id: z.string().min(1),
  /** Empty when the designer gave no heading. */
  name: z.string(),
  constructionType: constructionTypeSchema,
  /** 2 for "Arms (make 2)". */
  copyCount: z.int().positive(),
  rows: z.array(rowSchema),
  steps: z.array(stepSchema),
  rowRepeats: z.array(rowRepeatSchema),
});
export type Section = z.infer<typeof sectionSchema>;
