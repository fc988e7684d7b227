import { parseNumber, type Unit } from '@crochet/calculators';
import {
  categorySchema,
  constructionTypeSchema,
  difficultySchema,
  termsStyleSchema,
  yarnColorSchema,
  yarnWeightSchema,
} from '@crochet/pattern';
import { z } from 'zod';

import { creditFormSchema, creditValuesSchema } from '../patterns/patternCredit';
import { DIMENSIONS } from '../patterns/patternLabels';

const MAX_NUMBER = 999_999;
const COPY_COUNT = /^\s*[1-9]\d{0,2}\s*$/;
const GAUGE_FIELDS = ['gaugeStitches', 'gaugeRows', 'gaugeSize'] as const;
const NUMBER_MESSAGE = 'Enter a number above 0.';

/** Returns `undefined` unless `text` is a number above 0 and at most `MAX_NUMBER`. */
export function parsePositiveNumber(text: string, unit?: Unit): number | undefined {
  const value = parseNumber(text, unit) ?? 0;
  return value > 0 && value <= MAX_NUMBER ? value : undefined;
}

const materialValuesSchema = z.object({
  name: z.string(),
  qty: z.string(),
  unit: z.string(),
  colorKey: z.string().optional(),
});

const colorValuesSchema = yarnColorSchema.extend({ key: z.string() });

const specialStitchValuesSchema = z.object({ name: z.string(), abbreviation: z.string(), definition: z.string() });

const sectionValuesSchema = z.object({
  sectionId: z.string(),
  name: z.string(),
  copyCount: z.string(),
  /** `null` to detect it from `text`. */
  constructionType: constructionTypeSchema.nullable(),
  /** One row or step a line. */
  text: z.string(),
});
export type SectionValues = z.infer<typeof sectionValuesSchema>;

/** The shape of the form. It accepts unfinished input, so that a draft can always be stored. */
export const editorValuesSchema = creditValuesSchema.extend({
  /** The `updatedAt` of the stored pattern from which editing started. */
  baseUpdatedAt: z.string().optional(),
  description: z.string(),
  /** One note a line. */
  notes: z.string(),
  termsStyle: termsStyleSchema,
  sizeIndex: z.int(),
  category: categorySchema.nullable(),
  difficulty: difficultySchema.nullable(),
  yarnWeight: yarnWeightSchema.nullable(),
  hookMm: z.string(),
  gaugeStitches: z.string(),
  gaugeRows: z.string(),
  /** The unit of `gaugeSize` and `finishedSize`. A draft keeps it when the setting changes. */
  units: z.enum(['cm', 'in']),
  gaugeSize: z.string(),
  finishedSize: z.record(z.enum(DIMENSIONS), z.string()),
  colors: z.array(colorValuesSchema),
  materials: z.array(materialValuesSchema),
  specialStitches: z.array(specialStitchValuesSchema),
  sections: z.array(sectionValuesSchema),
});
export type EditorValues = z.infer<typeof editorValuesSchema>;

function createOptionalNumberSchema(unit?: Unit): z.ZodString {
  return z
    .string()
    .trim()
    .refine((text) => text === '' || parsePositiveNumber(text, unit), NUMBER_MESSAGE);
}

const optionalNumberSchema = createOptionalNumberSchema();
const nameSchema = z.string().trim().min(1, 'Enter a name, or remove this.');

/** The rules that the values must meet to be saved. */
export const editorFormSchema = editorValuesSchema
  .extend({
    ...creditFormSchema.shape,
    hookMm: createOptionalNumberSchema('mm'),
    gaugeStitches: optionalNumberSchema,
    gaugeRows: optionalNumberSchema,
    gaugeSize: z.string().trim(),
    colors: z.array(colorValuesSchema.extend({ key: z.string().trim().min(1, 'Enter a letter.') })),
    materials: z.array(materialValuesSchema.extend({ name: nameSchema, qty: optionalNumberSchema })),
    specialStitches: z.array(specialStitchValuesSchema.extend({ name: nameSchema })),
    sections: z.array(sectionValuesSchema.extend({ copyCount: z.string().regex(COPY_COUNT, 'Enter 1 to 999.') })),
  })
  .superRefine((values, context) => {
    const hasGauge = values.gaugeStitches !== '' || values.gaugeRows !== '';
    for (const field of GAUGE_FIELDS.filter((name) => hasGauge && values[name] === '')) {
      context.addIssue({ code: 'custom', path: [field], message: 'A gauge needs this too.' });
    }
  })
  .superRefine(({ units, gaugeSize, finishedSize }, context) => {
    const lengthSchema = createOptionalNumberSchema(units);
    const fields = [
      { path: ['gaugeSize'], text: gaugeSize },
      ...DIMENSIONS.map((name) => ({ path: ['finishedSize', name], text: finishedSize[name] })),
    ];
    for (const { path } of fields.filter(({ text }) => !lengthSchema.safeParse(text).success)) {
      context.addIssue({ code: 'custom', path, message: NUMBER_MESSAGE });
    }
  })
  .superRefine(({ colors }, context) => {
    const keys = colors.map(({ key }) => key.toUpperCase());
    for (const [index, key] of keys.entries()) {
      if (keys.indexOf(key) < index) {
        context.addIssue({ code: 'custom', path: ['colors', index, 'key'], message: 'Already used.' });
      }
    }
  });
