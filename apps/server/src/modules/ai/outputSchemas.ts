// Strict structured output needs an object at the root and every property required, so absence is `null`.
import { tokenDefinitionSchema, yarnDescriptionSchema } from '@crochet/contracts';
import { COLOR_KEY } from '@crochet/geometry/content';
import { categorySchema, constructionTypeSchema, difficultySchema, yarnWeightSchema } from '@crochet/pattern';
import { z } from 'zod';

const NOT_BLANK = /\S/;
const HEX_COLOR = /^#[0-9a-fA-F]{6}$/;

const textSchema = z.string().refine((text) => NOT_BLANK.test(text), 'must not be blank');

const proposalSchema = z.object({
  title: textSchema,
  description: textSchema.describe('Two sentences about how the finished item looks, with no measurements'),
  category: categorySchema,
  difficulty: difficultySchema,
  yarnWeight: yarnWeightSchema,
  fiber: textSchema.describe('In lower case, such as "cotton"'),
  hookMm: z.number().min(0.5).max(30),
  colors: z
    .array(z.object({ key: z.string().regex(COLOR_KEY), name: textSchema, hex: z.string().regex(HEX_COLOR) }))
    .min(1)
    .max(8),
  notions: z.array(textSchema).describe('Such as safety eyes. Not yarn, hook, stuffing, marker or needle'),
  notes: z.array(textSchema),
  specialStitches: z.array(z.object({ name: textSchema, definition: textSchema })),
  pieces: z
    .array(
      z.object({
        name: textSchema,
        copyCount: z.int().min(1).max(400),
        lines: z.array(z.string()).min(1).max(300).describe('One row or unnumbered step each, without the heading'),
      }),
    )
    .min(1)
    .max(20),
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
        .max(8),
    })
    .nullable(),
});

export const tokenDefinitionsOutputSchema = z.object({ definitions: z.array(tokenDefinitionSchema).max(40) });

export const yarnOutputSchema = z.object({ yarn: yarnDescriptionSchema.nullable() });

export const chatAnswerOutputSchema = z.object({ answer: textSchema });
