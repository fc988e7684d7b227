import type { Gauge, MaterialItem, PatternContent, SpecialStitch } from '../schema/pattern';
import type { Section } from '../schema/section';
import { foldText } from './foldText';
import { findColors } from './frontMatter/findColors';
import { findMetadata } from './frontMatter/findMetadata';
import { findSizeNames } from './frontMatter/findSizeNames';
import { groupRows } from './groupRows';
import { parseHeading } from './headings';

function formatMaterial({ name, qty, unit }: MaterialItem): string {
  if (unit !== '') {
    return `${name}, ${qty} ${unit}`;
  }
  return qty === 1 ? name : `${qty} ${name}`;
}

function formatGauge({ stitches, rows, sizeCm, stitchName }: Gauge): string {
  return `Gauge: ${stitches} sts and ${rows} rows = ${sizeCm} cm${stitchName === undefined ? '' : ` in ${stitchName}`}`;
}

function formatSpecialStitch({ name, abbreviation, definition }: SpecialStitch): string {
  return `${name}${abbreviation === undefined ? '' : ` (${abbreviation})`}: ${definition}`;
}

function formatList(heading: string, items: string[]): string {
  return items.length === 0 ? '' : [heading, ...items.map((item) => `- ${item}`)].join('\n');
}

/** Omits each field that the notes or the materials already state. */
function formatMetadata(content: PatternContent): string {
  const { designerName, sourceUrl, difficulty, hookMm, gauge, sizes, colors } = content;
  const notes = [...content.notes, ...content.materials.map(({ name }) => name)];
  const stated = findMetadata(notes);
  const lines = [
    designerName && !stated.designerName && `Designer: ${designerName}`,
    sourceUrl && !stated.sourceUrl && `Source: ${sourceUrl}`,
    difficulty && !stated.difficulty && `Level: ${difficulty}`,
    sizes && findSizeNames(notes).length === 0 && `Sizes: ${sizes.names.join(', ')}`,
    hookMm && stated.hookMm !== hookMm && `Hook: ${hookMm} mm`,
    gauge && !(stated.gauge && formatGauge(stated.gauge) === formatGauge(gauge)) && formatGauge(gauge),
    ...(findColors(notes).length === 0 ? colors.map(({ key, name }) => `Colour ${key}: ${name}`) : []),
  ];
  return lines.filter(Boolean).join('\n');
}

/** Appends `copyCount` unless `name` states it, as "Ears (make 2 in pink)" does. */
export function formatSectionHeading(name: string, copyCount: number): string {
  const isImplied = copyCount === 1 || parseHeading(name, foldText(name)).copyCount === copyCount;
  return isImplied ? name : `${name} (make ${copyCount})`.trim();
}

/** Writes the heading, rows and steps of `section`, one a line. */
export function formatSection(section: Section): string {
  const heading = formatSectionHeading(section.name, section.copyCount);
  const lines = groupRows(section).map((entry) =>
    entry.kind === 'step' ? entry.step.text : `${entry.label}: ${entry.rows[0].text}`,
  );
  return [heading, ...lines].filter(Boolean).join('\n');
}

/** Writes a pattern as plain text that `importPattern` can read again. */
export function formatPattern(content: PatternContent): string {
  const paragraphs = [
    content.title,
    content.description,
    formatMetadata(content),
    ...content.notes,
    formatList('Materials', content.materials.map(formatMaterial)),
    formatList('Special stitches', content.specialStitches.map(formatSpecialStitch)),
    ...content.sections.map(formatSection),
  ];
  return `${paragraphs.filter(Boolean).join('\n\n')}\n`;
}
