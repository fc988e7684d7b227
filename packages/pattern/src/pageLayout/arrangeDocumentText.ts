import { foldText } from '../document/foldText';
import { parseRowLabel } from '../document/parseRowLabel';
import { isInstruction } from '../document/vocabulary';
import { arrangePageText } from './arrangePageText';
import { getLineText, groupLines, type Line, type TextFragment } from './groupLines';

export interface PageFragments {
  height: number;
  fragments: TextFragment[];
}

export interface DocumentText {
  /** Without the running headers and footers. */
  pageTexts: string[];
  /** Each running header or footer once, labelled so that `parsePattern` keeps it as a note. */
  runningTexts: string[];
}

/** The height of the top and of the bottom margin, as a fraction of the page's. */
const MARGIN_FRACTION = 0.09;
/** Headers can differ between odd and even pages, and a cover has none. */
const MIN_PAGE_FRACTION = 1 / 3;
/** "Page 2 of 3" anywhere in a text, or "2", "- 2 -", "2/3" or "2 | Page" as all of it. */
const PAGE_NUMBER =
  /[\s|·•–-]*\bpage \d+(?: ?(?:of|\/) ?\d+)?|^[\s–-]*\d+(?: ?(?:of|\/) ?\d+| \| p ?a ?g ?e)?[\s–-]*$/i;
const DIGITS = /\d+/g;

function getMedianFontSize(fragments: TextFragment[]): number {
  const fontSizes = fragments.map(({ fontSize }) => Math.round(fontSize)).sort((first, second) => first - second);
  return fontSizes[Math.floor(fontSizes.length / 2)] ?? 0;
}

/** Where the margins are narrow, rows and their totals also repeat at the same position of each page. */
export function isRowText(line: Line): boolean {
  const text = foldText(getLineText(line).replace(PAGE_NUMBER, ''));
  return text !== '' && (parseRowLabel(text)?.form === 'worded' || isInstruction(text) || !/\p{L}{4}/u.test(text));
}

export function removePageNumber({ text }: TextFragment): string {
  return text.replace(PAGE_NUMBER, '').trim();
}

function getRepetitionKey(line: Line): string {
  return `${Math.round(line[0].baseline)} ${getLineText(line).replace(DIGITS, '0')}`;
}

function selectRepeatedLines(lines: Line[], minCount: number): Line[] {
  const countsByKey = new Map<string, number>();
  for (const key of lines.map(getRepetitionKey)) {
    countsByKey.set(key, (countsByKey.get(key) ?? 0) + 1);
  }
  return lines.filter((line) => (countsByKey.get(getRepetitionKey(line)) ?? 0) >= minCount);
}

export function listLabelledTexts(label: string, lines: Line[]): string[] {
  const texts = lines.flat().map(removePageNumber);
  return [...new Set(texts)].filter(Boolean).map((text) => `${label}: ${text}`);
}

/** Arranges each page, and separates the lines that repeat in the margins, which would interrupt the instructions. */
export function arrangeDocumentText(pages: PageFragments[]): DocumentText {
  const pageLines = pages.map(({ height, fragments }) => ({ height, lines: groupLines(fragments) }));
  const bodyFontSize = getMedianFontSize(pageLines.flatMap(({ lines }) => lines.flat()));
  const findRunningLines = (isInMargin: (heightFraction: number) => boolean): Line[] => {
    const candidates = pageLines
      .flatMap(({ height, lines }) => lines.filter((line) => isInMargin(line[0].baseline / height)))
      .filter((line) => Math.round(line[0].fontSize) <= bodyFontSize && !isRowText(line));
    // On a single page, only a smaller font distinguishes them.
    return pages.length === 1
      ? candidates.filter((line) => Math.round(line[0].fontSize) < bodyFontSize)
      : selectRepeatedLines(candidates, Math.max(2, pages.length * MIN_PAGE_FRACTION));
  };
  const headers = findRunningLines((heightFraction) => heightFraction < MARGIN_FRACTION);
  const footers = findRunningLines((heightFraction) => heightFraction > 1 - MARGIN_FRACTION);
  const runningLines = new Set([...headers, ...footers]);
  return {
    pageTexts: pageLines.map(({ lines }) => arrangePageText(lines.filter((line) => !runningLines.has(line)).flat())),
    runningTexts: [...listLabelledTexts('Page header', headers), ...listLabelledTexts('Page footer', footers)],
  };
}
