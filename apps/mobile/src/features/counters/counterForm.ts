import { z } from 'zod';

import { formatInteger } from '../../formatting/formatText';

export const MAX_COUNTER_LABEL_LENGTH = 60;
const MAX_COUNTER_INPUT = 999_999;
const DIGITS = /^\d+$/;

function createIntegerField(minimum: number): z.ZodType<number, string> {
  const message = `Enter a whole number from ${minimum} to ${formatInteger(MAX_COUNTER_INPUT)}.`;
  return z
    .string()
    .trim()
    .regex(DIGITS, message)
    .transform(Number)
    .pipe(z.number().min(minimum, message).max(MAX_COUNTER_INPUT, message));
}

export const counterFormSchema = z.object({
  label: z.string().trim().min(1, 'Give the counter a name.'),
  value: createIntegerField(0),
  step: createIntegerField(1),
});
