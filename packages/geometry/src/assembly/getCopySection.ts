import { groupRows, type MotifVariant, type PatternContent, type Section } from '@crochet/pattern';

import { listMotifCells, listVariants } from '../surfaces/joinMotifs';

/** A color key such as "B" or "CC2", but not the article that starts a sentence. */
const COLOR_KEY = /\b(?!(?<=^|[.!?] )A [a-z])[A-Z]{1,2}\d?\b/g;

const copySectionsBySection = new WeakMap<Section, Section[]>();

/** Reads the text rather than the stitches, so that a list of projects parses no row. */
function listWrittenColorKeys(section: Section, { colors }: PatternContent): string[] {
  const texts = groupRows(section).map((entry) => (entry.kind === 'step' ? entry.step : entry.rows[0]).text);
  const keys = new Set(texts.flatMap((text) => text.match(COLOR_KEY) ?? []));
  return [...keys].filter((key) => colors.some((color) => color.key === key));
}

/** The steps after the last row keep their colors, since they are not part of the motif. */
function applyVariant(section: Section, { colors }: MotifVariant, content: PatternContent): Section {
  const motifSteps = section.steps.filter(({ afterRowId }) => afterRowId !== section.rows.at(-1)?.id);
  const writtenKeys = listWrittenColorKeys({ ...section, steps: motifSteps }, content);
  if (colors?.length !== writtenKeys.length) return section;
  const replaceKeys = <Item extends { text: string }>(item: Item): Item => ({
    ...item,
    text: item.text.replace(COLOR_KEY, (key) => colors[writtenKeys.indexOf(key)] ?? key),
  });
  return {
    ...section,
    rows: section.rows.map(replaceKeys),
    steps: section.steps.map((step) => (motifSteps.includes(step) ? replaceKeys(step) : step)),
  };
}

/** Returns one entry for each use of `section` in a motif layout, in the order of the variants. */
function listCopySections(content: PatternContent, section: Section): Section[] {
  return (content.assembly?.pieces ?? []).flatMap(({ name, motifs }) => {
    if (!motifs) return [];
    const cells = listMotifCells(motifs);
    return listVariants(motifs).flatMap((variant, index) => {
      if ((variant.piece ?? name) !== section.name) return [];
      const variantSection = applyVariant(section, variant, content);
      return cells.filter(({ variantIndex }) => variantIndex === index).map(() => variantSection);
    });
  });
}

/** Returns `section` with the colors that its copy `copyIndex` is worked in. Only the copies of a motif differ. */
export function getCopySection(content: PatternContent, section: Section, copyIndex: number): Section {
  const copySections = copySectionsBySection.get(section) ?? listCopySections(content, section);
  copySectionsBySection.set(section, copySections);
  return copySections[copyIndex % copySections.length] ?? section;
}
