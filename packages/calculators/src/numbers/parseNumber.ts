import { findConversionFactor, type Unit } from './units';

const MAX_NUMBER_LENGTH = 40;
const UNIT_SUFFIX = / ?([a-z]+|["”″])\.?$/;
const VULGAR_FRACTION = /[¼-¾⅐-⅞]/;
const MINUS_SIGN = /^[-−–] ?/;
const GROUPED_THOUSANDS = /^[1-9]\d{0,2}(?:[, ]\d{3})+(?:\.\d+)?$/;
const DECIMAL = /^(?:\d+[.,]?\d*|[.,]\d+)$/;
const FRACTION = /^(?:(\d+)[ -]+)?(\d+) ?[/⁄] ?([1-9]\d*)$/;
const THOUSANDS_SEPARATOR = /[, ]/g;

function parseMagnitude(text: string): number | undefined {
  if (GROUPED_THOUSANDS.test(text)) {
    return Number(text.replace(THOUSANDS_SEPARATOR, ''));
  }
  if (DECIMAL.test(text)) {
    return Number(text.replace(',', '.'));
  }
  const fraction = FRACTION.exec(text);
  return fraction ? Number(fraction[1] ?? 0) + Number(fraction[2]) / Number(fraction[3]) : undefined;
}

/**
 * Parses a typed number, such as "5.5", "5,5", "5 1/2", "5½", "1,200" or "5mm". A typed unit is converted to
 * `unit`. Returns `undefined` for anything else, and never NaN or Infinity.
 */
export function parseNumber(text: string, unit: Unit = 'count'): number | undefined {
  const trimmed = text.trim().toLowerCase();
  if (trimmed.length > MAX_NUMBER_LENGTH) {
    return undefined;
  }
  const typedUnit = UNIT_SUFFIX.exec(trimmed)?.[1];
  const factor = typedUnit === undefined ? 1 : findConversionFactor(typedUnit, unit);
  // NFKC turns "½" into "1⁄2", and full-width digits and no-break spaces into ASCII.
  const digits = trimmed.replace(UNIT_SUFFIX, '').replace(VULGAR_FRACTION, ' $&').normalize('NFKC').trim();
  const magnitude = parseMagnitude(digits.replace(MINUS_SIGN, ''));
  if (magnitude === undefined || factor === undefined) {
    return undefined;
  }
  return (MINUS_SIGN.test(digits) ? -magnitude : magnitude) * factor;
}
