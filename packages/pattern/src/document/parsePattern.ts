import { blankMarkup } from './blankMarkup';
import { collapseWhitespace, foldText } from './foldText';
import { findSizeNames } from './frontMatter/findSizeNames';
import { findSpecialStitches } from './frontMatter/findSpecialStitches';
import { groupParagraphs, type Paragraph } from './groupParagraphs';
import { parseHeading, type Heading } from './headings';
import { MAX_TEXT_LENGTH } from './limits';
import type { DocumentBlock, DocumentSection, PatternDocument } from './patternDocument';
import { PatternError } from './patternError';
import { createRange } from './readRowNumbers';
import { resolveReferences } from './resolveReferences';
import { splitLines } from './splitLines';
import { splitRunOnLines } from './splitRunOnLines';
import { splitSections, type SectionParagraphs } from './splitSections';

/** Joins the lines of `paragraph` with as many spaces as separate them in `source`. */
function unwrapParagraph({ lines }: Paragraph, source: string): string {
  const { start } = lines[0];
  return lines.reduce((text, line) => text.padEnd(line.start - start) + source.slice(line.start, line.end), '');
}

function createBlock(paragraph: Paragraph, source: string): DocumentBlock {
  const paragraphText = unwrapParagraph(paragraph, source);
  const { start } = paragraph.lines[0];
  if (paragraph.kind !== 'row') {
    return { kind: 'step', text: paragraphText, start, reference: null };
  }
  const { label } = paragraph;
  const isNumbered = label !== null && label.form !== 'unnumbered';
  const text = paragraphText.slice(label?.end).trimStart();
  return {
    kind: 'row',
    text,
    start: start + paragraphText.length - text.length,
    label: { text: paragraphText.slice(0, label?.end ?? 0), start },
    rowNumbers: isNumbered ? label.rowNumbers : createRange(1, label?.rowCount ?? 1),
    isNumbered,
    isOpenEnded: label?.isOpenEnded ?? false,
    unit: label?.unit ?? null,
    reference: null,
  };
}

function readHeading(paragraph: Paragraph | null | undefined, source: string): Heading {
  const text = paragraph ? collapseWhitespace(unwrapParagraph(paragraph, source)) : '';
  return parseHeading(text, foldText(text));
}

function createSection({ heading, body }: SectionParagraphs, source: string): DocumentSection {
  const { name, copyCount } = readHeading(heading, source);
  const copyCountStep = body
    .slice(0, 2)
    .find(
      ({ kind, lines }) => kind !== 'row' && /^\(?make \w+(?:[).,]| (?:in|with|using)\b|$)/.test(lines[0].foldedText),
    );
  return {
    name,
    copyCount: copyCount ?? readHeading(copyCountStep, source).copyCount ?? 1,
    blocks: body.map((paragraph) => createBlock(paragraph, source)),
  };
}

/**
 * Parses pasted text into sections, rows and prose.
 *
 * @throws {PatternError} `emptyText`, `textTooLong`, `noRows` or `tooManyRows`.
 */
export function parsePattern(text: string): PatternDocument {
  if (text.length > MAX_TEXT_LENGTH) {
    throw new PatternError('textTooLong', `text length must be <= ${MAX_TEXT_LENGTH}, received ${text.length}`);
  }
  if (text.trim() === '') {
    throw new PatternError('emptyText', 'text is empty');
  }
  const source = blankMarkup(text);
  const { paragraphs, footers } = groupParagraphs(splitRunOnLines(splitLines(source)));
  if (!paragraphs.some(({ kind }) => kind === 'row')) {
    throw new PatternError('noRows', 'text contains no rows');
  }

  const outline = splitSections(paragraphs);
  const sections = outline.sections.map((section) => createSection(section, source));
  resolveReferences(sections);

  const toPlainText = (paragraph: Paragraph): string => collapseWhitespace(unwrapParagraph(paragraph, source));
  const frontMatter = outline.frontMatter.map(toPlainText);
  const footerTexts = new Set(footers.map(({ start, end }) => collapseWhitespace(source.slice(start, end))));
  const prose = paragraphs.filter(({ kind }) => kind !== 'row').map(toPlainText);
  return {
    title: outline.title && toPlainText(outline.title),
    notes: [...frontMatter, ...footerTexts],
    specialStitches: findSpecialStitches(prose),
    sizeNames: findSizeNames(prose),
    sections,
  };
}
