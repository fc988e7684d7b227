import {
  assemblyPieceSchema,
  assemblySchema,
  BASE_STITCH_IDS,
  difficultySchema,
  stitchMultipleSchema,
  yarnColorSchema,
  yarnWeightSchema,
} from '@crochet/pattern';
import { z } from 'zod';

import { YARN_SHADES } from './yarnShades';

const SHADE_HEXES = new Map<string, string>(Object.entries(YARN_SHADES));
export const COLOR_KEY = /^[A-H]$/;

const colorSchema = z.preprocess(
  (color) => (typeof color === 'string' ? { name: color, hex: SHADE_HEXES.get(color) } : color),
  z.strictObject({
    name: yarnColorSchema.shape.name,
    hex: z.string('must be a named shade, or { name, hex }').pipe(yarnColorSchema.shape.hex),
  }),
);

/** A library pattern as its designer writes it, in US terms. docs/content.md describes each field. */
export const patternSourceSchema = z
  .strictObject({
    title: z.string().min(1),
    description: z.string().min(1),
    difficulty: difficultySchema,
    access: z.enum(['free', 'pro']),
    published: z.iso.date().optional(),
    /** For a scheduled pattern, the number of weeks after a server is first seeded. */
    week: z.int().positive().optional(),
    yarn: z.strictObject({ weight: yarnWeightSchema, fiber: z.string().min(1) }),
    hookMm: z.number().positive(),
    /** Stitches and rows in 10 cm. */
    gauge: z
      .strictObject({ stitch: z.enum(BASE_STITCH_IDS), stitches: z.number().positive(), rows: z.number().positive() })
      .optional(),
    colors: z.record(z.string().regex(COLOR_KEY), colorSchema),
    stitchMultiple: stitchMultipleSchema.optional(),
    notions: z.array(z.string()).default([]),
    notes: z.array(z.string()).default([]),
    /** Definitions by the name that the rows use. */
    specialStitches: z.record(z.string(), z.string()).default({}),
    pieces: z.array(assemblyPieceSchema.extend({ rows: z.string().min(1) })).min(1),
    finishing: z.array(z.string()).default([]),
    image: z.enum(['rendered', 'photo']).default('rendered'),
    ...assemblySchema.omit({ pieces: true }).shape,
  })
  .refine(
    ({ published, week }) => (published === undefined) !== (week === undefined),
    'state either published or week',
  );

export type PatternSource = z.infer<typeof patternSourceSchema>;
