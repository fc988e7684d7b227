import { convertUnit, parseFibers } from '@crochet/calculators';
import type { YarnDescription } from '@crochet/contracts';
import { z } from 'zod';

import { type Units, YARN_UNITS } from '../../formatting/formatMeasurements';
import { createYarnLengthSchema, gramsSchema, makeOptional, swatchCountSchema } from '../tools/numberFields';
import type { ToolForm, ToolValues } from '../tools/toolForms';
import type { OriginalYarn } from './originalYarn';

type LabelValues = ToolValues<
  'name' | 'weight' | 'fibers' | 'skeinGrams' | 'skeinLength' | 'knitGauge' | 'crochetGauge'
>;

export function createLabelForm(units: Units): ToolForm<LabelValues, OriginalYarn> {
  const fields = z.object({
    name: z.string().trim(),
    weight: z.string().min(1, 'Choose the weight on the label.').transform(Number),
    fibers: z
      .string()
      .refine(
        (text) => text.trim() === '' || parseFibers(text).length > 0,
        'Name a fibre, such as 80% acrylic, 20% wool.',
      ),
    skeinGrams: makeOptional(gramsSchema),
    skeinLength: makeOptional(createYarnLengthSchema(units)),
    knitGauge: makeOptional(swatchCountSchema),
    crochetGauge: makeOptional(swatchCountSchema),
  });
  return {
    name: 'yarnLabel',
    defaultValues: {
      name: '',
      weight: '',
      fibers: '',
      skeinGrams: '',
      skeinLength: '',
      knitGauge: '',
      crochetGauge: '',
    },
    schema: fields.transform(({ name, fibers, skeinLength, ...figures }) => ({
      name: name || 'Your yarn',
      profile: {
        ...figures,
        fibers: parseFibers(fibers),
        hasAssumedShares: !fibers.includes('%'),
        texture: fibers,
        skeinMeters: skeinLength,
      },
    })),
  };
}

export function toLabelValues(
  name: string,
  { weight, fibers, texture, skeinGrams, skeinMeters, gauge }: YarnDescription,
  units: Units,
): LabelValues {
  const fiberTexts = fibers.map((fiber) => `${fiber.percentage}% ${fiber.name}`);
  return {
    name,
    weight: String(weight),
    fibers: fiberTexts.length > 0 ? [...fiberTexts, texture].filter(Boolean).join(', ') : '',
    skeinGrams: String(skeinGrams ?? ''),
    skeinLength: skeinMeters === null ? '' : String(Math.round(convertUnit(skeinMeters, 'm', YARN_UNITS[units]))),
    knitGauge: gauge?.kind === 'knit' ? String(gauge.stitches) : '',
    crochetGauge: gauge?.kind === 'crochet' ? String(gauge.stitches) : '',
  };
}

/** `isRemembered` is false for a pattern, whose amount has nothing to do with the last one. */
export function createAmountForm(
  units: Units,
  isRemembered: boolean,
): ToolForm<ToolValues<'amount'>, { amount?: number }> {
  return {
    name: isRemembered ? 'yarnAmount' : null,
    defaultValues: { amount: '' },
    schema: z.object({ amount: makeOptional(createYarnLengthSchema(units)) }),
  };
}
