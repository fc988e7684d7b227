import { convertUnit } from '@crochet/calculators';
import type { Settings } from '@crochet/contracts';
import { CM_PER_INCH, formatCount, type Gauge, type MaterialItem } from '@crochet/pattern';

import { formatInteger } from './formatText';

export type Units = Settings['units'];

export const YARN_UNITS = { cm: 'm', in: 'yd' } as const;
/** By convention, a 10 cm swatch and a 4 in swatch are the same. */
export const SWATCH_SIZES = { cm: 10, in: 4 } as const;

const QUARTER_SYMBOLS = ['', '¼', '½', '¾'];
const MAX_QUARTER_PRECISION_INCHES = 10;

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
