import type { Paragraph } from './groupParagraphs';
import { isFrontMatterHeading, parseHeading } from './headings';
import { parseRowReference } from './parseRowReference';
import { isAllSizesTitle } from './selectSize';
import { isFoundation, isInstruction, startsPiece } from './vocabulary';

export interface SectionParagraphs {
  heading: Paragraph | null;
  body: Paragraph[];
}

export interface DocumentOutline {
  title: Paragraph | null;
  /** The paragraphs before the first section, and those under headings such as "About the designer". */
  notes: Paragraph[];
  sections: SectionParagraphs[];
}

/** The last two row numbers of the current section, most recent first. */
type RecentNumbers = [last: number | undefined, secondLast: number | undefined];

const MAX_TITLE_LENGTH = 80;
/** In paragraphs before the first row. */
const MAX_FOUNDATION_DISTANCE = 3;
const FASTENS_OFF = /(?<!not )fasten off/;
const WORK_VERB =
  /\b(?:attach|block|cut|embroider|fasten|fold|glue|insert|join|pin|repeat|sew|stuff|tie|weave|wind|work|wrap)\b/;
const COMMENTARY_HEADING =
  /\b(?:abbreviations|about|care|comments?|materials|modifications|notes?|special|terms|thanks?|tips?|usage|variations)\b/;
const FRONT_MATTER_LABEL = /^(?:special |pattern )?\S+(?: used| needed)?$|:/;
const SENTENCE_OR_FIELD = /[.,;]$|[:=]/;
const GENERIC_HEADING =
  /^(?:the |written |crochet )?(?:pattern|instructions|directions|method|execution)(?: instructions)?:?$/;

function getFoldedText(paragraph: Paragraph): string {
  return paragraph.lines.map((line) => line.foldedText).join(' ');
}

function isHeadingParagraph(paragraph: Paragraph): boolean {
  return paragraph.kind === 'heading';
}

function isFoundationParagraph(paragraph: Paragraph): boolean {
  return paragraph.kind === 'prose' && startsPiece(getFoldedText(paragraph));
}

function hasCopyCount(paragraph: Paragraph): boolean {
  const foldedText = getFoldedText(paragraph);
  return isHeadingParagraph(paragraph) && parseHeading(foldedText, foldedText).copyCount !== null;
}

/** Whether the text between two rows fastens off or starts a piece. */
function separatesPieces(gap: Paragraph[]): boolean {
  return gap.some((paragraph) => isFoundationParagraph(paragraph) || FASTENS_OFF.test(getFoldedText(paragraph)));
}

/** Matches "Work Rnds 1-4 of Head", after which the numbering can continue by coincidence. */
function copiesAnotherPiece(paragraph: Paragraph): boolean {
  return Boolean(parseRowReference(getFoldedText(paragraph))?.sectionName);
}

/** Whether `row` begins a section, given the paragraphs since the row before it. */
function beginsSection(row: Paragraph, gap: Paragraph[], [last, secondLast]: RecentNumbers): boolean {
  const rowNumber = row.label?.rowNumbers[0];
  if (gap.some(isHeadingParagraph)) {
    const continuesSection =
      rowNumber === undefined ? row.label !== null && !separatesPieces(gap) : rowNumber - 1 === last;
    return !continuesSection || gap.some(hasCopyCount) || gap.some(copiesAnotherPiece);
  }
  if (rowNumber === undefined || last === undefined || rowNumber > 1) {
    return false;
  }
  const isCountingDown = last === rowNumber + 1 && secondLast === last + 1;
  return !isCountingDown && (last > rowNumber || (last === rowNumber && gap.length > 0));
}

/** Whether the heading at `index` stands between a foundation chain and the row that follows `paragraphs`. */
function interruptsFoundation(paragraphs: Paragraph[], index: number): boolean {
  const [previous, heading] = [paragraphs[index - 1], paragraphs[index]];
  if (index !== paragraphs.length - 1 || previous === undefined || heading === undefined || hasCopyCount(heading)) {
    return false;
  }
  return isFoundationParagraph(previous) && !FASTENS_OFF.test(getFoldedText(previous));
}

/** Appends `paragraphs`, starting a section at each heading. A heading directly under another is a subheading. */
function appendByHeading(sections: SectionParagraphs[], paragraphs: Paragraph[]): void {
  for (const [index, paragraph] of paragraphs.entries()) {
    const section = sections.at(-1);
    if (section === undefined) {
      const isHeading = isHeadingParagraph(paragraph);
      sections.push({ heading: isHeading ? paragraph : null, body: isHeading ? [] : [paragraph] });
    } else if (isHeadingParagraph(paragraph) && section.body.length > 0 && !interruptsFoundation(paragraphs, index)) {
      sections.push({ heading: paragraph, body: [] });
    } else if (hasCopyCount(paragraph) && section.heading !== null) {
      // The subheading names the piece, so the heading above it becomes a step.
      section.body.push(section.heading);
      section.heading = paragraph;
    } else {
      section.body.push(paragraph);
    }
  }
}

function appendToLastSection(sections: SectionParagraphs[], paragraphs: Paragraph[]): void {
  paragraphs.forEach((paragraph) => sections.at(-1)?.body.push(paragraph));
}

/** Divides the paragraphs between the last row of one section and the first row of the next. */
function startSection(sections: SectionParagraphs[], gap: Paragraph[]): void {
  if (gap.some(isHeadingParagraph)) {
    appendByHeading(sections, gap);
    return;
  }
  const foundationIndex = gap.findIndex(isFoundationParagraph);
  const boundary = foundationIndex === -1 ? gap.length : foundationIndex;
  appendToLastSection(sections, gap.slice(0, boundary));
  sections.push({ heading: null, body: gap.slice(boundary) });
}

function groupIntoSections(opening: Paragraph[], paragraphs: Paragraph[]): SectionParagraphs[] {
  const sections: SectionParagraphs[] = opening.length === 0 ? [{ heading: null, body: [] }] : [];
  appendByHeading(sections, opening);
  let gap: Paragraph[] = [];
  let recentNumbers: RecentNumbers = [undefined, undefined];
  for (const paragraph of paragraphs) {
    if (paragraph.kind !== 'row') {
      gap.push(paragraph);
      continue;
    }
    if (beginsSection(paragraph, gap, recentNumbers)) {
      startSection(sections, gap);
      recentNumbers = [undefined, undefined];
    } else {
      appendToLastSection(sections, gap);
    }
    sections.at(-1)?.body.push(paragraph);
    recentNumbers = [paragraph.label?.rowNumbers.at(-1) ?? recentNumbers[0], recentNumbers[0]];
    gap = [];
  }
  appendByHeading(sections, gap);
  return sections;
}

/** An "All sizes" heading with only prose under it ends the piece before it, and is not a piece. */
function mergeSizePassages(sections: SectionParagraphs[]): SectionParagraphs[] {
  const merged: SectionParagraphs[] = [];
  for (const { heading, body } of sections) {
    if (
      heading &&
      merged.length > 0 &&
      isAllSizesTitle(getFoldedText(heading)) &&
      body.every(({ kind }) => kind !== 'row')
    ) {
      appendToLastSection(merged, [heading, ...body]);
    } else {
      merged.push({ heading, body });
    }
  }
  return merged;
}

/** Returns the index in `preamble` at which the first section starts: its heading, or else its foundation. */
function findFirstSectionStart(preamble: Paragraph[]): number {
  const headingIndex = preamble.findLastIndex(isHeadingParagraph);
  const heading = preamble[headingIndex];
  const headingText = heading === undefined ? null : getFoldedText(heading);
  if (headingText !== null && !isFrontMatterHeading(headingText) && !GENERIC_HEADING.test(headingText)) {
    const pieceHeading = preamble[headingIndex - 2];
    if (pieceHeading !== undefined && hasCopyCount(pieceHeading) && interruptsFoundation(preamble, headingIndex)) {
      return headingIndex - 2;
    }
    const previous = preamble[headingIndex - 1];
    return previous !== undefined && hasCopyCount(previous) ? headingIndex - 1 : headingIndex;
  }
  const searchStart = Math.max(headingIndex + 1, preamble.length - MAX_FOUNDATION_DISTANCE);
  const foundationIndex = preamble.slice(searchStart).findIndex(isFoundationParagraph);
  return foundationIndex === -1 ? preamble.length : searchStart + foundationIndex;
}

function isTitle(paragraph: Paragraph, preamble: Paragraph[], body: Paragraph[]): boolean {
  const text = getFoldedText(paragraph);
  if (!isHeadingParagraph(paragraph)) {
    return (
      preamble.length > 1 && text.length <= MAX_TITLE_LENGTH && !SENTENCE_OR_FIELD.test(text) && !isFoundation(text)
    );
  }
  if (
    hasCopyCount(paragraph) ||
    GENERIC_HEADING.test(text) ||
    (isFrontMatterHeading(text) && FRONT_MATTER_LABEL.test(text))
  ) {
    return false;
  }
  // The only heading before the first row names a piece when later pieces have headings too.
  const lastRowIndex = body.findLastIndex(({ kind }) => kind === 'row');
  return preamble.slice(1).some(isHeadingParagraph) || !body.slice(0, lastRowIndex).some(isHeadingParagraph);
}

function describesWork({ heading, body }: SectionParagraphs): boolean {
  if (heading === null || hasCopyCount(heading) || body.some(({ kind }) => kind === 'row')) {
    return true;
  }
  const isWork = (text: string): boolean => WORK_VERB.test(text) || isInstruction(text) || isFoundation(text);
  return !COMMENTARY_HEADING.test(getFoldedText(heading)) && body.map(getFoldedText).some(isWork);
}

/** Divides `paragraphs`, which hold at least one row, into the title, the notes and the sections. */
export function splitSections(paragraphs: Paragraph[]): DocumentOutline {
  const firstRowIndex = paragraphs.findIndex(({ kind }) => kind === 'row');
  const preamble = paragraphs.slice(0, firstRowIndex);
  const body = paragraphs.slice(firstRowIndex);
  const title = preamble[0] !== undefined && isTitle(preamble[0], preamble, body) ? preamble[0] : null;
  const untitledPreamble = preamble.slice(title === null ? 0 : 1);
  const sectionStart = findFirstSectionStart(untitledPreamble);
  const sections = mergeSizePassages(groupIntoSections(untitledPreamble.slice(sectionStart), body));
  const otherParagraphs = sections
    .filter((section) => !describesWork(section))
    .flatMap(({ heading, body }) => (heading ? [heading, ...body] : body));
  return {
    title,
    notes: [...untitledPreamble.slice(0, sectionStart), ...otherParagraphs],
    sections: sections.filter(describesWork),
  };
}
