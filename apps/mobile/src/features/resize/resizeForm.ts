import { MAX_RESIZE_SCALE, MIN_RESIZE_SCALE, type ResizePlan, type ResizeTarget } from '@crochet/calculators';
import { z } from 'zod';

import { convertLength, roundToTenth, type Units } from '../../formatting/formatMeasurements';
import {
  createLengthSchema,
  createNumberSchema,
  makeOptional,
  type NumberSchema,
  type OptionalNumberSchema,
} from '../tools/numberFields';
import type { ToolForm, ToolValues } from '../tools/toolForms';

/** A gauge that differs by more than this factor belongs to another yarn weight. */
const MAX_GAUGE_RATIO = 2;

export type ResizeValues = ToolValues<'width' | 'length' | 'stitches' | 'rows'>;

export function createResizeForm(
  { original, gauge, bodyPart, canSetWidth, canSetLength }: ResizePlan,
  units: Units,
): ToolForm<ResizeValues, ResizeTarget> {
  const { widthCm, lengthCm = widthCm } = original;
  const createSizeSchema = (sizeCm: number): NumberSchema =>
    createLengthSchema(units, MIN_RESIZE_SCALE * sizeCm, MAX_RESIZE_SCALE * sizeCm);
  const createGaugeSchema = (count: number): OptionalNumberSchema =>
    makeOptional(createNumberSchema({ min: count / MAX_GAUGE_RATIO, max: count * MAX_GAUGE_RATIO }));
  const fields = z.object({
    width: canSetWidth ? createSizeSchema(widthCm) : z.string().transform(() => widthCm),
    length: canSetWidth ? makeOptional(createSizeSchema(lengthCm)) : createSizeSchema(lengthCm),
    stitches: createGaugeSchema(gauge.stitches),
    rows: createGaugeSchema(gauge.rows),
  });
  // A wider scarf is rarely meant to be longer, but a larger hat must be deeper.
  const areIndependent = canSetWidth && canSetLength && !bodyPart;
  const formatDefault = (sizeCm: number): string => (areIndependent ? String(convertLength(sizeCm, units)) : '');
  return {
    name: null,
    defaultValues: { width: formatDefault(widthCm), length: formatDefault(lengthCm), stitches: '', rows: '' },
    schema: fields.transform((input) => {
      const { stitches = gauge.stitches, rows = roundToTenth((gauge.rows * stitches) / gauge.stitches) } = input;
      const hasOwnGauge = input.stitches !== undefined || input.rows !== undefined;
      return { widthCm: input.width, lengthCm: input.length, gauge: hasOwnGauge ? { stitches, rows } : undefined };
    }),
  };
}
