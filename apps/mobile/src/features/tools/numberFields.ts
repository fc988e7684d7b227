import { convertUnit, parseNumber, type Unit } from '@crochet/calculators';
import { z } from 'zod';

import { type Units, YARN_UNITS } from '../../formatting/formatMeasurements';

interface NumberRule {
  /** The unit in which the user types. */
  unit?: Unit;
  /** The unit of `min`, `max` and the parsed value; `unit` by default. */
  baseUnit?: Unit;
  min: number;
  max: number;
  isWhole?: boolean;
}

export type NumberSchema = z.ZodType<number, string>;
export type OptionalNumberSchema = z.ZodType<number | undefined, string>;

function getNumberError(
  text: string,
  { unit = 'count', baseUnit = unit, min, max, isWhole }: NumberRule,
): string | undefined {
  const value = parseNumber(text, unit);
  if (value === undefined) {
    return text.trim() === '' ? 'Enter a number.' : `Enter a number, such as ${isWhole ? '12' : '5.5 or 5 1/2'}.`;
  }
  if (value <= 0 && min > 0) {
    return 'Enter a number above 0.';
  }
  const roundLimit = (limit: number): number => Number(convertUnit(limit, baseUnit, unit).toPrecision(2));
  if (value < roundLimit(min) || value > roundLimit(max)) {
    return `Enter ${roundLimit(min)} to ${roundLimit(max)}${unit === 'count' ? '' : ` ${unit}`}.`;
  }
  return isWhole && !Number.isInteger(value) ? 'Enter a whole number.' : undefined;
}

export function createNumberSchema(rule: NumberRule): NumberSchema {
  const { unit = 'count', baseUnit = unit } = rule;
  return z.string().transform((text, context) => {
    const message = getNumberError(text, rule);
    if (message !== undefined) {
      context.addIssue({ code: 'custom', message });
    }
    return convertUnit(parseNumber(text, unit) ?? 0, unit, baseUnit);
  });
}

/** Lets the field stay empty. */
export function makeOptional(schema: NumberSchema): OptionalNumberSchema {
  return z
    .string()
    .transform((text) => text.trim() || undefined)
    .pipe(schema.optional());
}

/** A length in the user's units, parsed to centimeters. */
export function createLengthSchema(units: Units, min = 1, max = 1000): NumberSchema {
  return createNumberSchema({ unit: units, baseUnit: 'cm', min, max });
}

/** A length of yarn in the user's units, parsed to meters. */
export function createYarnLengthSchema(units: Units, max = 20_000): NumberSchema {
  return createNumberSchema({ unit: YARN_UNITS[units], baseUnit: 'm', min: 0.1, max });
}

export const swatchCountSchema = createNumberSchema({ min: 1, max: 200 });
export const gramsSchema = createNumberSchema({ unit: 'g', min: 0.1, max: 5000 });
export const hookMmSchema = createNumberSchema({ unit: 'mm', min: 0.4, max: 50 });
