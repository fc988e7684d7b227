import type { FinishedSize, Pattern, SpecialStitch } from '@crochet/pattern';

export { CATEGORY_LABELS, DIFFICULTY_LABELS, YARN_WEIGHT_LABELS } from '@crochet/contracts';

export const SOURCE_LABELS: Record<Pattern['source'], string> = {
  curated: 'Saved from the library',
  generated: 'Written with AI',
  scanned: 'Scanned with AI',
  imported: 'Imported',
  manual: 'Written by you',
  resized: 'Resized',
};

export function formatSpecialStitchName({ name, abbreviation }: SpecialStitch): string {
  return abbreviation ? `${name} (${abbreviation})` : name;
}

export function formatSectionHeading(name: string, copyCount: number): string {
  return copyCount > 1 ? `${name} (make ${copyCount})`.trimStart() : name;
}

export const DIMENSIONS = ['heightCm', 'widthCm', 'lengthCm', 'circumferenceCm'] as const;

export const DIMENSION_LABELS: Record<keyof FinishedSize, string> = {
  heightCm: 'Height',
  widthCm: 'Width',
  lengthCm: 'Length',
  circumferenceCm: 'Around',
};
