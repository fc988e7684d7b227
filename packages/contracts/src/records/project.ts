import { patternSchema } from '@crochet/pattern';
import { z } from 'zod';

export const MAX_PROJECT_NAME_LENGTH = 120;

export const projectSchema = z.object({
  name: z.string().min(1),
  status: z.enum(['active', 'paused', 'finished']),
  /** The pattern that the project started from; `null` for a blank project. */
  patternId: z.uuid().nullable(),
  createdAt: z.iso.datetime(),
  /** In the user's words, since both can differ from what the pattern asks for. */
  hookUsed: z.string().optional(),
  yarnUsed: z.string().optional(),
});
export type Project = z.infer<typeof projectSchema>;
export type ProjectStatus = Project['status'];

/** The project's own copy of its pattern, so that a catalog edit or an expired subscription never changes it. */
export const projectPatternSchema = z.object({ projectId: z.uuid(), pattern: patternSchema });

/** Identifies one worked row. `sectionId` and `rowId` are `null` in a blank project. */
export const rowAnchorSchema = z.object({
  sectionId: z.string().nullable(),
  copyIndex: z.int().nonnegative(),
  rowId: z.string().nullable(),
  /** 0 the first time that the row is worked; n in the nth pass of a row repeat. */
  repeatIndex: z.int().nonnegative(),
  /** The number on the row counter. It locates the row when `rowId` is `null` or was removed from the pattern. */
  rowNumber: z.int().nonnegative(),
});
export type RowAnchor = z.infer<typeof rowAnchorSchema>;

/** The exact state of one copy of a section. */
export const positionSchema = rowAnchorSchema.extend({
  /** The number of completed steps among those that precede the row or, when `isRowComplete`, follow it. */
  stepIndex: z.int().nonnegative(),
  /** The number of completed stitches in the row. */
  stitchIndex: z.int().nonnegative(),
  /** True after the last row of the section, where there is no next row to anchor to. */
  isRowComplete: z.boolean(),
  /** For each open-ended row repeat that the user has ended, its number of rows, by `stepId`. */
  repeatRowCounts: z.record(z.string(), z.int().nonnegative()),
});
export type Position = z.infer<typeof positionSchema>;

/** One record for each section and copy. Only the user's counting writes it. */
export const projectPositionSchema = positionSchema.extend({
  projectId: z.uuid(),
  /** The time of the last tap. Unlike `updatedAt`, it does not change when the record is restored. */
  countedAt: z.iso.datetime(),
});
export type ProjectPosition = z.infer<typeof projectPositionSchema>;
