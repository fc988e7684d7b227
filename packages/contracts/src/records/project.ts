import { patternSchema } from '@crochet/pattern';
import { z } from 'zod';

export const MAX_PROJECT_NAME_LENGTH = 120;

export const projectSchema = z.object({
  name: z.string().min(1),
  status: z.enum(['active', 'paused', 'finished']),
  /** The pattern that the project started from; `null` for a blank project. */
  patternId: z.uuid().nullable(),
  createdAt: z.iso.datetime(),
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

/** One record for each section and copy. Only the user's counting writes it. */
export const projectPositionSchema = rowAnchorSchema.extend({
  projectId: z.uuid(),
  /** The number of completed stitches in the row. */
  stitchIndex: z.int().nonnegative(),
});
export type ProjectPosition = z.infer<typeof projectPositionSchema>;
