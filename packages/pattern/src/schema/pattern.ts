import { z } from 'zod';

import { assemblySchema } from '../assembly/assembly';
import { sectionSchema } from './section';

export const termsStyleSchema = z.enum(['US', 'UK']);
export type TermsStyle = z.infer<typeof termsStyleSchema>;

export const categorySchema = z.enum(['amigurumi', 'scarves', 'blankets', 'hats', 'gloves', 'bags', 'baby', 'home']);
export type Category = z.infer<typeof categorySchema>;

export const difficultySchema = z.enum(['beginner', 'easy', 'intermediate', 'advanced']);
export type Difficulty = z.infer<typeof difficultySchema>;

/** The Craft Yarn Council's categories: 0 is lace and 7 is jumbo. */
export const yarnWeightSchema = z.int().min(0).max(7);

export const gaugeSchema = z.object({
  stitches: z.number().positive(),
  rows: z.number().positive(),
  sizeCm: z.number().positive(),
  /** The stitch or stitch pattern of the swatch, such as "sc" or "moss stitch". */
  stitchName: z.string().optional(),
});
export type Gauge = z.infer<typeof gaugeSchema>;

export const yarnColorSchema = z.object({
  /** The key that row text uses, such as "A" or "MC". */
  key: z.string().min(1),
  name: z.string(),
  hex: z.string().regex(/^#[0-9a-f]{6}$/i),
});
export type YarnColor = z.infer<typeof yarnColorSchema>;

export const materialItemSchema = z.object({
  name: z.string(),
  qty: z.number().positive(),
  /** "m" for yarn with a known length; empty for items that are counted. */
  unit: z.string(),
  /** For yarn, the `key` of its color. */
  colorKey: z.string().optional(),
});
export type MaterialItem = z.infer<typeof materialItemSchema>;

export const specialStitchSchema = z.object({
  name: z.string().min(1),
  abbreviation: z.string().optional(),
  definition: z.string(),
  /** Set for a stitch that a model defined. `definition` is then prose, which is not counted. */
  counts: z.object({ consumedCount: z.int().nonnegative(), producedCount: z.int().nonnegative() }).optional(),
});
export type SpecialStitch = z.infer<typeof specialStitchSchema>;

/** Valid stitch counts have the form `multiple * n + offset`. */
export const stitchMultipleSchema = z.object({ multiple: z.int().positive(), offset: z.int().nonnegative() });
export type StitchMultiple = z.infer<typeof stitchMultipleSchema>;

export const finishedSizeSchema = z.object({
  widthCm: z.number().positive().optional(),
  heightCm: z.number().positive().optional(),
  lengthCm: z.number().positive().optional(),
  circumferenceCm: z.number().positive().optional(),
});
export type FinishedSize = z.infer<typeof finishedSizeSchema>;

/** Everything that a designer writes. The engine needs nothing else. */
export const patternContentSchema = z.object({
  title: z.string().min(1),
  description: z.string().optional(),
  /** The designer's text that belongs to no section, one paragraph an entry. */
  notes: z.array(z.string()),
  termsStyle: termsStyleSchema,
  category: categorySchema.optional(),
  difficulty: difficultySchema.optional(),
  yarnWeight: yarnWeightSchema.optional(),
  hookMm: z.number().positive().optional(),
  gauge: gaugeSchema.optional(),
  finishedSize: finishedSizeSchema.optional(),
  stitchMultiple: stitchMultipleSchema.optional(),
  /** For text that lists several sizes, as in "40 (44, 48)": their names and the size that the user makes. */
  sizes: z.object({ names: z.array(z.string()).min(2), selectedIndex: z.int().nonnegative() }).optional(),
  colors: z.array(yarnColorSchema),
  materials: z.array(materialItemSchema),
  specialStitches: z.array(specialStitchSchema),
  sections: z.array(sectionSchema).min(1),
  assembly: assemblySchema.optional(),
  designerName: z.string().optional(),
  sourceUrl: z.url({ protocol: /^https?$/ }).optional(),
});
export type PatternContent = z.infer<typeof patternContentSchema>;

export const patternSchema = patternContentSchema.extend({
  id: z.uuid(),
  source: z.enum(['curated', 'generated', 'scanned', 'imported', 'manual', 'resized']),
  imageKey: z.string().optional(),
  imageSource: z.enum(['rendered', 'photo', 'ai']).optional(),
  /** The estimated time to make a library pattern. */
  workingMinutes: z.int().positive().optional(),
  isPro: z.boolean(),
  /** `null` for a user's own pattern and for a library pattern that is not published yet. */
  publishedAt: z.iso.datetime().nullable(),
});
export type Pattern = z.infer<typeof patternSchema>;
