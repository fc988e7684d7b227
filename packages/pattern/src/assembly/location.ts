import { z } from 'zod';

/** A name, or the vector `[right, up, front]`, as seen by someone who faces the finished item. */
export const directionSchema = z.union([
  z.enum(['up', 'down', 'left', 'right', 'front', 'back']),
  z.tuple([z.number(), z.number(), z.number()]).refine((vector) => vector.some(Boolean), 'must not be [0, 0, 0]'),
]);
export type Direction = z.infer<typeof directionSchema>;

/** Edges of flat fabric, with its first row at the bottom. `ends` is top and bottom; `sides` is left and right. */
export const edgeSchema = z.enum(['all', 'top', 'bottom', 'left', 'right', 'ends', 'sides']);
export type Edge = z.infer<typeof edgeSchema>;

const MAX_COPY_COUNT = 60;

const rowNumberSchema = z.int().positive();
const rowRangeSchema = z.union([rowNumberSchema, z.tuple([rowNumberSchema, rowNumberSchema])]);

/** `opening` is the gap that skipped stitches leave, as for a thumb. */
const landmarkSchema = z.enum(['start', 'end', 'center', 'opening', 'corners']);

/** One or more positions on a piece. Distances are in stitches. */
const locationSchema = z.strictObject({
  round: rowRangeSchema.optional(),
  row: rowRangeSchema.optional(),
  landmark: landmarkSchema.optional(),
  /** A side of the finished item. `sides` is a mirrored pair, right and left. */
  side: z.enum(['front', 'back', 'left', 'right', 'top', 'bottom', 'sides']).optional(),
  /** The stitch number within the row, in place of `side`. */
  stitch: z.number().positive().optional(),
  /** Moves along the row, towards the right or else the front. */
  offset: z.number().optional(),
  /** Moves upwards over the surface. */
  rise: z.number().optional(),
  /** A mirrored pair, with this distance between the centers. */
  apart: z.number().positive().optional(),
  /** This many copies, spaced evenly along the row. */
  around: z.int().min(2).max(MAX_COPY_COUNT).optional(),
  /** This many copies, spread over the range of rows. */
  scatter: z.int().min(2).max(MAX_COPY_COUNT).optional(),
});
export type PieceLocation = z.infer<typeof locationSchema>;

export const locationsSchema = z.union([landmarkSchema, locationSchema, z.array(locationSchema).min(1).max(40)]);
export type PieceLocations = z.infer<typeof locationsSchema>;
