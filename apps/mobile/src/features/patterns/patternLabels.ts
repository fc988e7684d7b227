import type { FinishedSize, Pattern, Section, SpecialStitch, TermsStyle } from '@crochet/pattern';

export const SOURCE_LABELS: Record<Pattern['source'], string> = {
  curated: 'Saved from the library',
  generated: 'Written with AI',
  scanned: 'Scanned with AI',
  imported: 'Imported',
  manual: 'Written by you',
  resized: 'Resized',
};

export const GAUGE_LABELS: Record<TermsStyle, string> = { US: 'Gauge', UK: 'Tension' };

/** Returns "UK terms" or "UK terms, converted from US". */
export function formatTermsLabel(shownStyle: TermsStyle, writtenStyle = shownStyle): string {
  return `${shownStyle} terms${writtenStyle === shownStyle ? '' : `, converted from ${writtenStyle}`}`;
}

export function formatStitchName({ name, abbreviation }: Pick<SpecialStitch, 'name' | 'abbreviation'>): string {
  return abbreviation ? `${name} (${abbreviation})` : name;
}

/** Returns the designer's heading, or "Piece 2" where there is none. */
export function getSectionName({ name }: Pick<Section, 'name'>, sectionIndex: number): string {
  return name.trim() || (sectionIndex === 0 ? 'Main piece' : `Piece ${sectionIndex + 1}`);
}

export const DIMENSIONS = ['heightCm', 'widthCm', 'lengthCm', 'circumferenceCm'] as const;

export const DIMENSION_LABELS: Record<keyof FinishedSize, string> = {
  heightCm: 'Height',
  widthCm: 'Width',
  lengthCm: 'Length',
  circumferenceCm: 'Around',
};
