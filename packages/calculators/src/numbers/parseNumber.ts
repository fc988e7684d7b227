import { convertUnit, findUnit, type Unit } from './units';

const MAX_NUMBER_LENGTH = 40;
const UNIT_SUFFIX = / ?([a-z]+|["”″]|['’]{1,2})\.?$/;
const VULGAR_FRACTION = /[¼-¾⅐-⅞]/;
const MINUS_SIGN = /^[-−–] ?/;
/** Captures the whole part, its separator, and the decimals that follow another mark. */
const GROUPED_THOUSANDS = /^([1-9]\d{0,2}([.,'’ ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;
const DECIMAL = /^(?:\d+[.,]?\d*|[.,]\d+)$/;
const FRACTION = /^(?:(\d+)[ -]+)?(\d+) ?[/⁄] ?([1-9]\d*)$/;
const NON_DIGIT = /\D/g;
/** Only these are measured in eighths, so in any other unit "1.125" and "1,125" are thousands. */
const UNITS_WITH_THREE_DECIMALS: readonly Unit[] = ['mm', 'in', 'oz'];

function parseMagnitude(text: string, unit: Unit): number | undefined {
  const thousands = GROUPED_THOUSANDS.exec(text);
  if (DECIMAL.test(text) && (!thousands || UNITS_WITH_THREE_DECIMALS.includes(unit))) {
    return Number(text.replace(',', '.'));
  }
  if (thousands) {
    const [, wholePart = '', , decimals = ''] = thousands;
    return Number(`${wholePart.replace(NON_DIGIT, '')}.${decimals}`);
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
  const spelling = UNIT_SUFFIX.exec(trimmed)?.[1];
  const typedUnit = spelling === undefined ? unit : findUnit(spelling, unit);
  if (typedUnit === undefined) {
    return undefined;
  }
  // NFKC turns "½" into "1⁄2", and full-width digits and no-break spaces into ASCII.
  const digits = trimmed.replace(UNIT_SUFFIX, '').replace(VULGAR_FRACTION, ' $&').normalize('NFKC').trim();
  const magnitude = parseMagnitude(digits.replace(MINUS_SIGN, ''), typedUnit);
  return magnitude && convertUnit(MINUS_SIGN.test(digits) ? -magnitude : magnitude, typedUnit, unit);
}
