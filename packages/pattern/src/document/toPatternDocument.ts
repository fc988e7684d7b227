import type { PatternContent } from '../schema/pattern';
import type { Section } from '../schema/section';
import { groupRows, type SectionEntry } from './groupRows';
import type { DocumentBlock, DocumentSection, PatternDocument, RowUnit } from './patternDocument';
import { resolveReferences } from './resolveReferences';

function toBlock(entry: SectionEntry, unit: RowUnit): DocumentBlock {
  if (entry.kind === 'step') {
    return { kind: 'step', text: entry.step.text, start: 0, reference: null, id: entry.step.id };
  }
  const { rows, label } = entry;
  return {
    kind: 'row',
    text: rows[0].text,
    start: 0,
    label: { text: `${label}:`, start: 0 },
    rowNumbers: rows.map((row) => row.index),
    isNumbered: rows[0].label === undefined,
    isOpenEnded: false,
    unit,
    reference: null,
    rowIds: rows.map((row) => row.id),
  };
}

function toDocumentSection(section: Section): DocumentSection {
  const unit = section.constructionType === 'flatRows' ? 'row' : 'round';
  const blocks = groupRows(section).map((entry) => toBlock(entry, unit));
  return { name: section.name, copyCount: section.copyCount, blocks };
}

/**
 * Builds the document of a stored pattern. The `start` of every block is 0, so offsets refer to the stored text.
 *
 * @throws {PatternError} `tooManyRows`.
 */
export function toPatternDocument(content: PatternContent): PatternDocument {
  const sections = content.sections.map(toDocumentSection);
  resolveReferences(sections);
  const { title, notes, specialStitches } = content;
  return { title, notes, specialStitches, sizeNames: content.sizes?.names ?? [], sections };
}
