import { removeRoundingError } from '../numbers/removeRoundingError';

interface Rectangle {
  widthCm: number;
  lengthCm: number;
}

export interface YardageInput {
  swatch: Rectangle;
  swatchMeters: number;
  project: Rectangle;
}

export interface Yardage {
  fabricMeters: number;
  /** Includes the margin. */
  totalMeters: number;
}

export const YARDAGE_MARGIN = 0.1;

export function calculateYardage({ swatch, swatchMeters, project }: YardageInput): Yardage {
  const fabricMeters = (swatchMeters / (swatch.widthCm * swatch.lengthCm)) * project.widthCm * project.lengthCm;
  return { fabricMeters, totalMeters: fabricMeters * (1 + YARDAGE_MARGIN) };
}

export function convertGramsToMeters(grams: number, skein: { skeinGrams: number; skeinMeters: number }): number {
  return (grams / skein.skeinGrams) * skein.skeinMeters;
}

export function countSkeins(meters: number, skeinMeters: number): number {
  return Math.max(1, Math.ceil(removeRoundingError(meters / skeinMeters)));
}
