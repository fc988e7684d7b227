// Strict structured output needs an object at the root and every property required, so absence is `null`.
// Google's provider omits ranges and patterns from the request, so a description repeats those that a model could miss.
import { tokenDefinitionSchema, yarnDescriptionSchema } from '@crochet/contracts';
import { COLOR_KEY } from '@crochet/geometry/content';
import {
  categorySchema,
  constructionTypeSchema,
  difficultySchema,
  MAX_ROW_COUNT,
  yarnWeightSchema,
} from '@crochet/pattern';
import { z } from 'zod';

const NOT_BLANK = /\S/;
const HEX_COLOR = /^#[0-9a-fA-F]{6}$/;

const textSchema = z.string().refine((text) => NOT_BLANK.test(text), 'must not be blank');

const attachmentSchema = z.object({
  to: textSchema.describe('The name of another piece'),
  by: z.enum(['end', 'start', 'side', 'face', 'ends', 'border']),
  positions: z
    .array(
      z.object({
        row: z.int().min(1).max(MAX_ROW_COUNT),
        side: z.enum(['front', 'back', 'left', 'right', 'top', 'bottom', 'sides']),
      }),
    )
    .max(40),
});

const gridCountSchema = z.int().min(1).max(30).describe('At most 30');

const pieceSchema = z.object({
  name: textSchema.describe('Singular and unique'),
  copyCount: z.int().min(1).max(400),
  lines: z.array(z.string()).min(1).max(300).describe('One row or unnumbered step each, without the heading'),
  shape: z.enum(['stuffed', 'soft', 'firm', 'flattened', 'flat', 'tube', 'folded', 'pouch', 'pillow']),
  direction: z.enum(['up', 'down', 'left', 'right', 'front', 'back']).nullable(),
  flapRowCount: z.int().min(0).max(MAX_ROW_COUNT).describe('0 without a flap'),
  grid: z.object({ columns: gridCountSchema, rows: gridCountSchema }).nullable(),
  attachment: attachmentSchema.nullable(),
});

const colorSchema = z.object({
  key: z.string().regex(COLOR_KEY).describe('One capital letter from A to H'),
  name: textSchema,
  hex: z.string().regex(HEX_COLOR).describe('Such as "#b5542b"'),
});

const proposalSchema = z.object({
  title: textSchema,
  description: textSchema.describe('Two sentences about how the finished item looks, with no measurements'),
  category: categorySchema,
  difficulty: difficultySchema,
  yarnWeight: yarnWeightSchema.describe('From 0 to 7'),
  fiber: textSchema.describe('In lower case, such as "cotton"'),
  hookMm: z.number().min(0.5).max(30),
  colors: z.array(colorSchema).min(1).max(8).describe('From 1 to 8 colours'),
  notions: z.array(textSchema).describe('Such as safety eyes. Not yarn, hook, stuffing, marker or needle'),
  notes: z.array(textSchema),
  specialStitches: z.array(z.object({ name: textSchema, definition: textSchema })),
  pieces: z.array(pieceSchema).min(1).max(20).describe('At most 20 pieces, in working order'),
  finishing: z.array(textSchema).describe('The steps that join the pieces and add the details'),
});
/** A pattern as a model writes it, before verification. */
export type PatternProposal = z.infer<typeof proposalSchema>;

export const patternOutputSchema = z.object({ pattern: proposalSchema.nullable() });

export const photoAnalysisOutputSchema = z.object({
  item: z
    .object({
      description: textSchema,
      category: categorySchema,
      constructionType: constructionTypeSchema,
      stitches: z
        .array(z.object({ name: textSchema, confidence: z.number().min(0).max(1) }))
        .min(1)
        .max(8)
        .describe('From 1 to 8 stitches'),
    })
    .nullable(),
});

export const tokenDefinitionsOutputSchema = z.object({ definitions: z.array(tokenDefinitionSchema).max(40) });

export const yarnOutputSchema = z.object({ yarn: yarnDescriptionSchema.nullable() });

export const chatAnswerOutputSchema = z.object({ answer: textSchema });
