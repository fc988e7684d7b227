import { applyEdits, getGreatestCommonDivisor, getSizeValue, type Quantity, type TextEdit } from '@crochet/pattern';

import { ResizeError } from '../ResizeError';

export type QuantityChange = [quantity: Quantity, addedCount: number];

const ADVERB = /^(?:once|twice|thrice)$/i;
const POSITION_COUNT_OF_ONE = /(?:each of )?((?:the )?(?:next|first|last)) 1 (?:(st)s|(stitch)es|(\w+))\b/gi;
const REPEAT_COUNT_OF_ONE = /\b(1 (?:more )?time)s\b/gi;

export function getValue(quantity: Quantity): number {
  return getSizeValue(quantity, 0);
}

/** @throws {ResizeError} When `value` is a new count below 1. */
export function createQuantityEdit(text: string, quantity: Quantity, value: number): TextEdit {
  const { start, end } = quantity;
  const written = text.slice(start, end);
  if (value === getValue(quantity)) {
    return { start, end, replacement: written };
  }
  if (value < 1) {
    throw new ResizeError('sizeUnavailable', `a count in "${text}" would be ${value}`);
  }
  return { start, end, replacement: ADVERB.test(written) ? `${value} times` : String(value) };
}

/** Applies `edits` in any order, and puts a resulting "next 1 sts" or "1 more times" in the singular. */
export function rewriteText(text: string, edits: readonly TextEdit[]): string {
  const edited = applyEdits(
    text,
    [...edits].sort((first, second) => first.start - second.start),
  );
  return edited === text ? text : edited.replace(POSITION_COUNT_OF_ONE, '$1 $2$3$4').replace(REPEAT_COUNT_OF_ONE, '$1');
}

export function addToQuantities(text: string, changes: readonly QuantityChange[]): string {
  const edits = changes.map(([quantity, addedCount]) =>
    createQuantityEdit(text, quantity, getValue(quantity) + addedCount),
  );
  return rewriteText(text, edits);
}

export function getLeastCommonMultiple(values: readonly number[]): number {
  return values.reduce((multiple, value) => (multiple * value) / getGreatestCommonDivisor(multiple, value), 1);
}
