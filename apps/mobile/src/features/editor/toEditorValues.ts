import { type FinishedSize, formatSection, type PatternContent, type Section } from '@crochet/pattern';

import { convertLength, convertSwatchSize, SWATCH_SIZES, type Units } from '../../formatting/formatMeasurements';
import { toCreditValues } from '../patterns/patternCredit';
import type { EditorValues, SectionValues } from './editorForm';

export function formatSectionBody(section: Section): string {
  return formatSection({ ...section, name: '', copyCount: 1 });
}

export function createSectionValues(sectionId: string): SectionValues {
  return { sectionId, name: '', copyCount: '1', constructionType: null, text: '' };
}

function toSectionValues(section: Section): SectionValues {
  const { id, name, copyCount, constructionType } = section;
  return { sectionId: id, name, copyCount: String(copyCount), constructionType, text: formatSectionBody(section) };
}

function toFinishedSizeValues(size: FinishedSize | undefined, units: Units): EditorValues['finishedSize'] {
  const formatValue = (lengthCm?: number): string => (lengthCm ? String(convertLength(lengthCm, units)) : '');
  return {
    heightCm: formatValue(size?.heightCm),
    widthCm: formatValue(size?.widthCm),
    lengthCm: formatValue(size?.lengthCm),
    circumferenceCm: formatValue(size?.circumferenceCm),
  };
}

export function toEditorValues(pattern: PatternContent, createId: () => string, units: Units = 'cm'): EditorValues {
  const { gauge, sections } = pattern;
  return {
    ...toCreditValues(pattern),
    description: pattern.description ?? '',
    notes: pattern.notes.join('\n'),
    termsStyle: pattern.termsStyle,
    sizeIndex: pattern.sizes?.selectedIndex ?? 0,
    category: pattern.category ?? null,
    difficulty: pattern.difficulty ?? null,
    yarnWeight: pattern.yarnWeight ?? null,
    hookMm: String(pattern.hookMm ?? ''),
    gaugeStitches: String(gauge?.stitches ?? ''),
    gaugeRows: String(gauge?.rows ?? ''),
    units,
    gaugeSize: String(convertSwatchSize(gauge?.sizeCm ?? SWATCH_SIZES.cm, units)),
    finishedSize: toFinishedSizeValues(pattern.finishedSize, units),
    colors: pattern.colors,
    materials: pattern.materials.map((material) => ({ ...material, qty: String(material.qty) })),
    specialStitches: pattern.specialStitches.map((stitch) => ({ ...stitch, abbreviation: stitch.abbreviation ?? '' })),
    sections: sections.length > 0 ? sections.map(toSectionValues) : [createSectionValues(createId())],
  };
}
