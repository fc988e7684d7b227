import { convertUnit } from '@crochet/calculators';
import type { Settings } from '@crochet/contracts';
import { capitalize, CM_PER_INCH, formatCount, type Gauge, type MaterialItem } from '@crochet/pattern';

import { formatInteger, preventLineBreaks } from '../../formatting/formatText';

export type Units = Settings['units'];

export const YARN_UNITS = { cm: 'm', in: 'yd' } as const;
/** By convention, a 10 cm swatch and a 4 in swatch are the same. */
export const SWATCH_SIZES = { cm: 10, in: 4 } as const;

const COLOR_KEY_SUFFIX = / \(\w{1,3}\)$/;
const QUARTER_SYMBOLS = ['', '¼', '½', '¾'];
const MAX_QUARTER_PRECISION_INCHES = 10;

const NUMBER = /\d{1,4}(?:[.,]\d{1,2})?/g;
/** One number, a range such as "10-12" or a pair such as "10 x 12". It is not the end of a fraction. */
const NUMBERS = String.raw`(?<![\w/.,–-])${NUMBER.source}(?: ?(?:[-–x×]|to|by) ?${NUMBER.source}){0,2}`;
/** A quotation mark means inches unless it closes a quotation, as in `"ch 3"`. */
const INCH_MARK = String.raw`(?<!(?:^|[\s(])["“][^"”]{0,200})["”]`;
const UNIT_NAMES: Record<Units, string> = {
  cm: String.raw`cm\b`,
  in: String.raw`(?:inch(?:es)?\b|ins\b|″|(?=["”])${INCH_MARK})`,
};

export function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}

export function convertLength(lengthCm: number, units: Units): number {
  return roundToTenth(units === 'cm' ? lengthCm : lengthCm / CM_PER_INCH);
}

export function convertSwatchSize(sizeCm: number, units: Units): number {
  return sizeCm === SWATCH_SIZES.cm ? SWATCH_SIZES[units] : convertLength(sizeCm, units);
}

export function formatSwatchSize(units: Units, sizeCm: number = SWATCH_SIZES.cm): string {
  return `${convertSwatchSize(sizeCm, units)} ${units}`;
}

/** Rounds up, so that the yarn is never too short. */
export function formatYarnLength(meters: number, units: Units): string {
  const length = Math.ceil(Number(convertUnit(meters, 'm', YARN_UNITS[units]).toFixed(3)));
  return `${formatInteger(Math.max(1, length))} ${YARN_UNITS[units]}`;
}

export function formatLength(lengthCm: number, units: Units): string {
  return `${convertLength(lengthCm, units)} ${units}`;
}

/** Returns the number as a tape measure shows it: inches in quarters, or in halves for a long length. */
export function formatTapeReading(lengthCm: number, units: Units): string {
  const inches = lengthCm / CM_PER_INCH;
  const quarterCount = inches > MAX_QUARTER_PRECISION_INCHES ? 2 * Math.round(inches * 2) : Math.round(inches * 4);
  if (units === 'cm' || quarterCount === 0) {
    return String(convertLength(lengthCm, units));
  }
  return [Math.floor(quarterCount / 4) || '', QUARTER_SYMBOLS[quarterCount % 4]].join('');
}

function createLengthPatterns(units: Units, otherUnits: Units): { statedLength: RegExp; otherLength: RegExp } {
  return {
    statedLength: new RegExp(String.raw`[\d¼-¾] ?(?:${UNIT_NAMES[units]}|${units}\.?[)\]/])`),
    otherLength: new RegExp(`(${NUMBERS}) ?${UNIT_NAMES[otherUnits]}`, 'g'),
  };
}

const LENGTH_PATTERNS = { cm: createLengthPatterns('cm', 'in'), in: createLengthPatterns('in', 'cm') };

/** Appends the length in `units` to each length that `text` gives only in the other unit. */
export function annotateLengths(text: string, units: Units): string {
  const { statedLength, otherLength } = LENGTH_PATTERNS[units];
  if (statedLength.test(text)) {
    return text;
  }
  const convertNumber = (digits: string): string =>
    formatTapeReading(Number(digits.replace(',', '.')) * (units === 'cm' ? CM_PER_INCH : 1), units);
  return text.replace(
    otherLength,
    (match, numbers: string) => `${match} (${numbers.replace(NUMBER, convertNumber)} ${units})`,
  );
}

export function formatMaterialName({ name }: MaterialItem, units: Units): string {
  return capitalize(annotateLengths(name, units)).replace(COLOR_KEY_SUFFIX, preventLineBreaks);
}

export function formatQuantity({ qty, unit }: MaterialItem, units: Units): string {
  if (unit === '') {
    return qty === 1 ? '' : `× ${qty}`;
  }
  return unit === 'm' && units === 'in' ? formatYarnLength(qty, units) : `${qty} ${unit}`;
}

export function formatGauge({ stitches, rows, sizeCm, stitchName }: Gauge, units: Units): string {
  const size = formatSwatchSize(units, sizeCm);
  return `${stitches} stitches and ${rows} rows measure ${size}${stitchName ? `, worked in ${stitchName}` : ''}.`;
}

/** Rounds to 5 minutes below an hour, and otherwise to whole hours. */
export function formatWorkingTime(minutes: number): string {
  const roundedMinutes = Math.max(5, Math.round(minutes / 5) * 5);
  return roundedMinutes < 60 ? `${roundedMinutes} min` : formatCount(Math.round(minutes / 60), 'hour');
}
