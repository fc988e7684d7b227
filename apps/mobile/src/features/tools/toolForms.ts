import {
  convertGramsToMeters,
  convertUnit,
  detectHookSystem,
  findHooksByDiameter,
  findHooksByName,
  type HookMatch,
  type StitchCountInput,
  type TensionInput,
  type YardageInput,
} from '@crochet/calculators';
import { MAX_STITCHES_PER_ROW } from '@crochet/pattern';
import { z } from 'zod';

import { SWATCH_SIZES, type Units } from '../../formatting/formatMeasurements';
import {
  createLengthSchema,
  createNumberSchema,
  createYarnLengthSchema,
  gramsSchema,
  hookMmSchema,
  makeOptional,
  swatchCountSchema,
} from './numberFields';

export type ToolValues<Field extends string = string> = Record<Field, string>;

export interface ToolForm<Values extends ToolValues, Input> {
  /** Identifies the remembered text; `null` for a form that starts with no stored data. */
  name: string | null;
  defaultValues: Values;
  schema: z.ZodType<Input, Values>;
}

const MAX_SWATCH_SIZE_CM = 100;
const MAX_SWATCH_METERS = 900;
const MAX_SWATCH_GRAMS = 900;

interface GaugeInput {
  stitchCount: number;
  swatchWidth: number;
  rowCount?: number;
  swatchHeight: number;
  targetWidth?: number;
  targetLength?: number;
}

export function createGaugeForm(units: Units): ToolForm<ToolValues<keyof GaugeInput>, GaugeInput> {
  const size = String(SWATCH_SIZES[units]);
  const swatchSizeSchema = createLengthSchema(units, 1, MAX_SWATCH_SIZE_CM);
  return {
    name: 'gauge',
    defaultValues: {
      stitchCount: '',
      swatchWidth: size,
      rowCount: '',
      swatchHeight: size,
      targetWidth: '',
      targetLength: '',
    },
    schema: z.object({
      stitchCount: swatchCountSchema,
      swatchWidth: swatchSizeSchema,
      rowCount: makeOptional(swatchCountSchema),
      swatchHeight: swatchSizeSchema,
      targetWidth: makeOptional(createLengthSchema(units)),
      targetLength: makeOptional(createLengthSchema(units)),
    }),
  };
}

export function createTensionForm(): ToolForm<ToolValues<keyof TensionInput>, TensionInput> {
  return {
    name: 'tension',
    defaultValues: { targetCount: '', measuredCount: '', hookMm: '' },
    schema: z.object({
      targetCount: swatchCountSchema,
      measuredCount: swatchCountSchema,
      hookMm: makeOptional(hookMmSchema),
    }),
  };
}

type ResizerField = 'stitchCount' | 'originalWidth' | 'targetWidth' | 'multiple' | 'offset' | 'ownGauge';

export function createResizerForm(units: Units): ToolForm<ToolValues<ResizerField>, StitchCountInput> {
  const fields = z.object({
    stitchCount: createNumberSchema({ min: 1, max: MAX_STITCHES_PER_ROW, isWhole: true }),
    originalWidth: createLengthSchema(units),
    targetWidth: createLengthSchema(units),
    multiple: makeOptional(createNumberSchema({ min: 1, max: 200, isWhole: true })),
    offset: makeOptional(createNumberSchema({ min: 0, max: 200, isWhole: true })),
    ownGauge: makeOptional(swatchCountSchema),
  });
  return {
    name: 'resizer',
    defaultValues: { stitchCount: '', originalWidth: '', targetWidth: '', multiple: '', offset: '', ownGauge: '' },
    schema: fields.transform(({ stitchCount, originalWidth, targetWidth, multiple = 1, offset = 0, ownGauge }) => ({
      stitchCount,
      originalWidthCm: originalWidth,
      targetWidthCm: targetWidth,
      stitchMultiple: { multiple, offset },
      stitchesPerCm: ownGauge && ownGauge / convertUnit(SWATCH_SIZES[units], units, 'cm'),
    })),
  };
}

type YardageField =
  | 'method'
  | 'swatchWidth'
  | 'swatchLength'
  | 'swatchYarn'
  | 'swatchGrams'
  | 'projectWidth'
  | 'projectLength'
  | 'skeinLength'
  | 'skeinGrams';

export function createYardageForm(
  units: Units,
): ToolForm<ToolValues<YardageField>, YardageInput & { skeinMeters?: number }> {
  const size = String(SWATCH_SIZES[units]);
  const yarnLengthSchema = createYarnLengthSchema(units);
  const sizes = z.object({
    swatchWidth: createLengthSchema(units, 1, MAX_SWATCH_SIZE_CM),
    swatchLength: createLengthSchema(units, 1, MAX_SWATCH_SIZE_CM),
    projectWidth: createLengthSchema(units),
    projectLength: createLengthSchema(units),
  });
  const fields = z.discriminatedUnion('method', [
    sizes.extend({
      method: z.literal('length'),
      swatchYarn: createYarnLengthSchema(units, MAX_SWATCH_METERS),
      skeinLength: makeOptional(yarnLengthSchema),
    }),
    sizes.extend({
      method: z.literal('weight'),
      swatchGrams: createNumberSchema({ unit: 'g', min: 0.1, max: MAX_SWATCH_GRAMS }),
      skeinLength: yarnLengthSchema,
      skeinGrams: gramsSchema,
    }),
  ]);
  return {
    name: 'yardage',
    defaultValues: {
      method: 'length',
      swatchWidth: size,
      swatchLength: size,
      swatchYarn: '',
      swatchGrams: '',
      projectWidth: '',
      projectLength: '',
      skeinLength: '',
      skeinGrams: '',
    },
    schema: z
      .preprocess((values: ToolValues<YardageField>) => values, fields)
      .transform((input) => ({
        swatch: { widthCm: input.swatchWidth, lengthCm: input.swatchLength },
        project: { widthCm: input.projectWidth, lengthCm: input.projectLength },
        skeinMeters: input.skeinLength,
        swatchMeters:
          input.method === 'length'
            ? input.swatchYarn
            : convertGramsToMeters(input.swatchGrams, { skeinGrams: input.skeinGrams, skeinMeters: input.skeinLength }),
      })),
  };
}

type HookField = 'type' | 'system' | 'diameter' | 'name';

export function createHookForm(): ToolForm<ToolValues<HookField>, HookMatch> {
  const fields = z.object({
    type: z.string().pipe(z.enum(['regular', 'steel'])),
    system: z.string().pipe(z.enum(['mm', 'us', 'uk'])),
    diameter: z.string(),
    name: z.string(),
  });
  return {
    name: 'hook',
    defaultValues: { type: 'regular', system: 'mm', diameter: '', name: '' },
    schema: fields.transform(({ type, ...values }, context): HookMatch => {
      const field = values.system === 'mm' ? 'diameter' : 'name';
      const { system, size } = detectHookSystem(values[field]) ?? { system: values.system, size: values[field] };
      if (system !== 'mm' && size.trim() !== '') {
        return { type, isExact: true, hooks: findHooksByName(size, system, type) };
      }
      const diameter = hookMmSchema.safeParse(size);
      if (diameter.success) {
        return findHooksByDiameter(diameter.data, type);
      }
      const message = system === 'mm' ? diameter.error.issues[0]?.message : 'Enter the size printed on the hook.';
      context.addIssue({ code: 'custom', path: [field], message });
      return { type, isExact: false, hooks: [] };
    }),
  };
}
