import { collapseWhitespace, foldText } from './foldText';
import type { Paragraph } from './groupParagraphs';
import { type Heading, parseHeading } from './headings';
import type { DocumentBlock, DocumentSection } from './patternDocument';
import { createRange } from './readRowNumbers';
import { sortListedRows } from './sortListedRows';
import type { SectionParagraphs } from './splitSections';

/** "Make 2" on a line of its own under the heading. */
const COPY_COUNT_STEP = /^\(?make +\w+(?:[).,]| +(?:in|with|using|pieces|alike|or)\b|$)/;

/** Joins the lines of `paragraph` with as many spaces as separate them in `source`. */
function unwrapParagraph({ lines }: Paragraph, source: string): string {
  const { start } = lines[0];
  return lines.reduce((text, line) => text.padEnd(line.start - start) + source.slice(line.start, line.end), '');
}

export function toPlainText(paragraph: Paragraph, source: string): string {
  return collapseWhitespace(unwrapParagraph(paragraph, source));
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
    isAlternating: label?.isAlternating ?? false,
    unit: label?.unit ?? null,
    reference: null,
  };
}

function readHeading(paragraph: Paragraph | null | undefined, source: string): Heading {
  const text = paragraph ? toPlainText(paragraph, source) : '';
  return parseHeading(text, foldText(text));
}

export function createSection({ heading, body }: SectionParagraphs, source: string): DocumentSection {
  const { name, copyCount } = readHeading(heading, source);
  const copyCountStep = body
    .slice(0, 2)
    .find(({ kind, lines }) => kind !== 'row' && COPY_COUNT_STEP.test(lines[0].foldedText));
  return {
    name,
    copyCount: copyCount ?? readHeading(copyCountStep, source).copyCount ?? 1,
    blocks: sortListedRows(body.map((paragraph) => createBlock(paragraph, source))),
  };
}
