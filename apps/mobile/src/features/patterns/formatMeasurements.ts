import type { Settings } from '@crochet/contracts';
import { CM_PER_INCH, formatCount, type Gauge, type MaterialItem, METERS_PER_YARD } from '@crochet/pattern';

export type Units = Settings['units'];

export const YARN_UNITS = { cm: 'm', in: 'yd' } as const;
/** By convention, a 10 cm swatch and a 4 in swatch are the same. */
export const SWATCH_SIZES = { cm: 10, in: 4 } as const;

/** A whole or decimal number that is not the end of a fraction, a range or a pair such as "10 x 12". */
const NUMBER = String.raw`(?<![\w/.,–-]|[x×] |to )\d{1,4}(?:[.,]\d{1,2})?`;
const UNIT_NAMES: Record<Units, string> = { cm: String.raw`cm\b`, in: String.raw`(?:inch(?:es)?\b|ins\b|["”″])` };

export function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}

export function convertLength(lengthCm: number, units: Units): number {
  return roundToTenth(units === 'cm' ? lengthCm : lengthCm / CM_PER_INCH);
}

export function convertSwatchSize(sizeCm: number, units: Units): number {
  return sizeCm === SWATCH_SIZES.cm ? SWATCH_SIZES[units] : convertLength(sizeCm, units);
}

export function formatLength(lengthCm: number, units: Units): string {
  return `${convertLength(lengthCm, units)} ${units}`;
}

/** Appends the length in `units` to each length that `text` gives only in the other unit. */
export function annotateLengths(text: string, units: Units): string {
  if (new RegExp(String.raw`\d ?(?:${UNIT_NAMES[units]}|${units}\.?[)\]/])`).test(text)) {
    return text;
  }
  const otherLength = new RegExp(`(${NUMBER}) ?${UNIT_NAMES[units === 'cm' ? 'in' : 'cm']}`, 'g');
  return text.replace(otherLength, (match, digits: string) => {
    const value = Number(digits.replace(',', '.'));
    return `${match} (${formatLength(units === 'cm' ? value * CM_PER_INCH : value, units)})`;
  });
}

/** A converted length of yarn is rounded up, so that it is never too short. */
export function formatQuantity({ qty, unit }: MaterialItem, units: Units): string {
  if (unit === '') {
    return qty === 1 ? '' : `× ${qty}`;
  }
  return unit === 'm' && units === 'in' ? `${Math.ceil(qty / METERS_PER_YARD)} yd` : `${qty} ${unit}`;
}

export function formatGauge({ stitches, rows, sizeCm, stitchName }: Gauge, units: Units): string {
  const size = `${convertSwatchSize(sizeCm, units)} ${units}`;
  return `${stitches} stitches and ${rows} rows measure ${size}${stitchName ? `, worked in ${stitchName}` : ''}.`;
}

/** Rounds to 5 minutes below an hour, and otherwise to whole hours. */
export function formatWorkingTime(minutes: number): string {
  const roundedMinutes = Math.max(5, Math.round(minutes / 5) * 5);
  return roundedMinutes < 60 ? `${roundedMinutes} min` : formatCount(Math.round(minutes / 60), 'hour');
}
