import { z } from 'zod';

import { directionSchema, edgeSchema, locationsSchema } from './location';

const embroideryShapeSchema = z.enum([
  'eye',
  'sleepingEye',
  'happyEye',
  'nose',
  'noseAndMouth',
  'smile',
  'whiskers',
  'eyebrow',
  'oval',
  'dash',
  'bar',
  'toes',
  'cross',
  'star',
  'vee',
  'knot',
]);
export type EmbroideryShape = z.infer<typeof embroideryShapeSchema>;

const lengthCmSchema = z.number().positive().max(200);

const commonFields = {
  at: locationsSchema,
  /** What it represents in the instructions, such as "tail" or "seeds". */
  name: z.string().optional(),
  /** A sentence that follows the derived instruction. */
  note: z.string().optional(),
};
/** `color` is the key of a pattern color. */
const coloredFields = { ...commonFields, color: z.string() };
const hangingFields = { ...coloredFields, lengthCm: lengthCmSchema, direction: directionSchema.optional() };

/** Something that is added to a piece and has no rows of its own. */
export const detailSchema = z.discriminatedUnion('kind', [
  z.strictObject({ kind: z.literal('safetyEyes'), ...commonFields, sizeMm: z.number().min(3).max(30) }),
  z.strictObject({ kind: z.literal('blush'), ...commonFields }),
  z.strictObject({
    kind: z.literal('embroidery'),
    ...commonFields,
    /** Dark brown embroidery thread when omitted. */
    color: z.string().optional(),
    /** A named shape, or lines through `[right, up]` points, in stitches from the location. */
    shape: z.union([embroideryShapeSchema, z.array(z.array(z.tuple([z.number(), z.number()])).min(2)).min(1)]),
    /** The width of a named shape, in stitches. */
    size: z.number().positive().max(30).optional(),
  }),
  z.strictObject({
    kind: z.literal('button'),
    ...commonFields,
    /** Wooden when omitted. */
    color: z.string().optional(),
    sizeMm: z.number().min(5).max(60),
  }),
  z.strictObject({ kind: z.literal('pompom'), ...coloredFields, sizeCm: z.number().min(1).max(15) }),
  z.strictObject({ kind: z.literal('tassel'), ...hangingFields }),
  z.strictObject({ kind: z.literal('tuft'), ...hangingFields }),
  z.strictObject({ kind: z.literal('cord'), ...hangingFields, tip: z.enum(['knot', 'tassel', 'pompom']).optional() }),
  z.strictObject({ kind: z.literal('loop'), ...hangingFields }),
  z.strictObject({
    kind: z.literal('fringe'),
    color: z.string(),
    along: edgeSchema,
    lengthCm: lengthCmSchema,
    note: commonFields.note,
  }),
  z.strictObject({
    kind: z.literal('drawstring'),
    color: z.string(),
    round: z.int().positive(),
    note: commonFields.note,
  }),
]);
export type Detail = z.infer<typeof detailSchema>;
