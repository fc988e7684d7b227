import { convertUnit } from '@crochet/calculators';
import {
  type FinishedSize,
  type Gauge,
  importSectionText,
  type Pattern,
  type Section,
  type SpecialStitch,
} from '@crochet/pattern';

import { convertLength, convertSwatchSize, type Units } from '../../formatting/formatMeasurements';
import { toPatternCredit } from '../patterns/patternCredit';
import { DIMENSIONS } from '../patterns/patternLabels';
import { type EditorValues, parsePositiveNumber, type SectionValues } from './editorForm';
import { preserveIds } from './preserveIds';
import { formatSectionBody } from './toEditorValues';

type SectionOptions = Parameters<typeof importSectionText>[1] & {
  /** Totals and row repeats are stored for one size, so another size needs the text parsed again. */
  hasSizeChanged: boolean;
};

function toSection(values: SectionValues, original: Section | undefined, options: SectionOptions): Section {
  const isUnchanged = original !== undefined && !options.hasSizeChanged && values.text === formatSectionBody(original);
  // A sewing step that names a stitch must not become a row.
  const hasOnlySteps = original?.rows.length === 0 && original.steps.length > 0;
  const body = isUnchanged
    ? original
    : importSectionText(values.text, { ...options, acceptsUnlabeledRows: !hasOnlySteps });
  const section = {
    ...original,
    ...body,
    id: values.sectionId,
    name: values.name.trim(),
    copyCount: Math.ceil(parsePositiveNumber(values.copyCount) ?? 1),
    constructionType: values.constructionType ?? body.constructionType,
  };
  return original && !isUnchanged ? preserveIds(original, section) : section;
}

/** Returns `originalCm` while `text` is the rounded value that the form showed for it, so that saving never drifts. */
function parseLengthCm(
  text: string,
  units: Units,
  originalCm: number | undefined,
  convertOriginal = convertLength,
): number | undefined {
  const length = parsePositiveNumber(text, units);
  if (originalCm !== undefined && length === convertOriginal(originalCm, units)) {
    return originalCm;
  }
  return length && convertUnit(length, units, 'cm');
}

function toFinishedSize(
  { finishedSize, units }: EditorValues,
  original: FinishedSize | undefined,
): FinishedSize | undefined {
  const entries = DIMENSIONS.flatMap((name) => {
    const lengthCm = parseLengthCm(finishedSize[name], units, original?.[name]);
    return lengthCm ? [[name, lengthCm] as const] : [];
  });
  return entries.length > 0 ? Object.fromEntries(entries) : undefined;
}

function toGauge(values: EditorValues, original: Gauge | undefined): Gauge | undefined {
  const stitches = parsePositiveNumber(values.gaugeStitches);
  const rows = parsePositiveNumber(values.gaugeRows);
  const sizeCm = parseLengthCm(values.gaugeSize, values.units, original?.sizeCm, convertSwatchSize);
  return stitches && rows && sizeCm ? { ...original, stitches, rows, sizeCm } : undefined;
}

/** `counts` describe one definition, so they are dropped when it changes. */
function toSpecialStitch(values: EditorValues['specialStitches'][number], originals: SpecialStitch[]): SpecialStitch {
  const counts = originals.find(({ definition }) => definition === values.definition)?.counts;
  return { ...values, abbreviation: values.abbreviation.trim() || undefined, counts };
}

/**
 * Returns `original` with the form's changes. Ids, and every field that the form does not show, are kept.
 *
 * @throws {PatternError} If the text of a section exceeds a limit.
 */
export function applyEditorValues(original: Pattern, values: EditorValues, createId: () => string): Pattern {
  const { termsStyle, sizeIndex } = values;
  const hasSizeChanged = sizeIndex !== (original.sizes?.selectedIndex ?? 0);
  const originalSections = new Map(original.sections.map((section) => [section.id, section]));
  return {
    ...original,
    ...toPatternCredit(values),
    description: values.description.trim() || undefined,
    notes: values.notes.split('\n').flatMap((note) => note.trim() || []),
    termsStyle,
    sizes: original.sizes && { ...original.sizes, selectedIndex: sizeIndex },
    category: values.category ?? undefined,
    difficulty: values.difficulty ?? undefined,
    yarnWeight: values.yarnWeight ?? undefined,
    hookMm: parsePositiveNumber(values.hookMm, 'mm'),
    gauge: toGauge(values, original.gauge),
    finishedSize: toFinishedSize(values, original.finishedSize),
    colors: values.colors.map((color) => ({ ...color, name: color.name.trim() })),
    materials: values.materials.map((material) => ({
      ...material,
      qty: parsePositiveNumber(material.qty) ?? 1,
      unit: material.unit.trim(),
    })),
    specialStitches: values.specialStitches
      .filter(({ name }) => name.trim() !== '')
      .map((stitch) => toSpecialStitch(stitch, original.specialStitches)),
    sections: values.sections.map((section) =>
      toSection(section, originalSections.get(section.sectionId), { createId, termsStyle, sizeIndex, hasSizeChanged }),
    ),
  };
}
