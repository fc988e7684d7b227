import { blankMarkup } from './blankMarkup';
import { createSection, toPlainText } from './createSection';
import { collapseWhitespace } from './foldText';
import { findSizeNames } from './frontMatter/findSizeNames';
import { findSpecialStitches } from './frontMatter/findSpecialStitches';
import { groupParagraphs } from './groupParagraphs';
import { joinTableCells } from './joinTableCells';
import { MAX_TEXT_LENGTH } from './limits';
import type { PatternDocument } from './patternDocument';
import { PatternError } from './patternError';
import { resolveReferences } from './resolveReferences';
import { splitLines } from './splitLines';
import { splitRunOnLines } from './splitRunOnLines';
import { splitSections } from './splitSections';

export function assertTextLength(text: string): void {
  if (text.length > MAX_TEXT_LENGTH) {
    throw new PatternError('textTooLong', `text length must be <= ${MAX_TEXT_LENGTH}, received ${text.length}`);
  }
}

/**
 * Parses pasted text into sections, rows and prose.
 *
 * @throws {PatternError} `emptyText`, `textTooLong`, `noRows` or `tooManyRows`.
 */
export function parsePattern(text: string): PatternDocument {
  assertTextLength(text);
  if (text.trim() === '') {
    throw new PatternError('emptyText', 'text is empty');
  }
  const source = joinTableCells(blankMarkup(text));
  const { paragraphs, footers } = groupParagraphs(splitRunOnLines(splitLines(source)));
  if (!paragraphs.some(({ kind }) => kind === 'row')) {
    throw new PatternError('noRows', 'text contains no rows');
  }

  const outline = splitSections(paragraphs);
  const sections = outline.sections.map((section) => createSection(section, source));
  resolveReferences(sections);

  const notes = outline.notes.map((paragraph) => toPlainText(paragraph, source));
  const footerTexts = new Set(footers.map(({ start, end }) => collapseWhitespace(source.slice(start, end))));
  const prose = paragraphs.filter(({ kind }) => kind !== 'row').map((paragraph) => toPlainText(paragraph, source));
  return {
    title: outline.title && toPlainText(outline.title, source),
    notes: [...notes, ...footerTexts],
    specialStitches: findSpecialStitches(prose),
    sizeNames: findSizeNames(prose),
    sections,
  };
}
