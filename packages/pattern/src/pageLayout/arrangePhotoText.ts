import { type DocumentText, isRowText, listLabelledTexts, removePageNumber } from './arrangeDocumentText';
import { arrangePageText } from './arrangePageText';
import { groupLines, type Line, type TextFragment } from './groupLines';

interface Point {
  x: number;
  y: number;
}

/** One line of text that was recognized in a photo. */
export interface RecognizedLine {
  text: string;
  /** In pixels, clockwise from the corner above the first letter. */
  corners: readonly [Point, Point, Point, Point];
}

function getMedianAngle(lines: RecognizedLine[]): number {
  const angles = lines.map(({ corners: [start, end] }) => Math.atan2(end.y - start.y, end.x - start.x));
  return angles.sort((first, second) => first - second)[Math.floor(angles.length / 2)] ?? 0;
}

function rotatePoint({ x, y }: Point, angle: number): Point {
  return { x: x * Math.cos(angle) - y * Math.sin(angle), y: x * Math.sin(angle) + y * Math.cos(angle) };
}

function toUprightFragments(lines: RecognizedLine[]): TextFragment[] {
  const angle = -getMedianAngle(lines);
  return lines.map(({ text, corners: [topLeft, topRight, , bottomLeft] }) => {
    const { x: left, y: baseline } = rotatePoint(bottomLeft, angle);
    const fontSize = Math.hypot(bottomLeft.x - topLeft.x, bottomLeft.y - topLeft.y);
    return { text, left, right: rotatePoint(topRight, angle).x, baseline, fontSize };
  });
}

function hasPageNumber(line: Line): boolean {
  return line.some((fragment) => removePageNumber(fragment) !== fragment.text.trim());
}

/** Each photo is framed differently, so lines are compared by their text alone. */
function selectRunningLines(edgeLines: Line[]): Line[] {
  const candidates = edgeLines.filter((line) => !isRowText(line));
  const keys = candidates.map((line) => line.map(removePageNumber).join(' ').trim().toLowerCase());
  return candidates.filter((_, index) => keys.filter((key) => key === keys[index]).length > 1);
}

/**
 * Returns the text of each photographed page in reading order, however the page is rotated in its photo.
 * A first or last line that several photos share is a running header or footer.
 */
export function arrangePhotoText(photos: RecognizedLine[][]): DocumentText {
  const pages = photos.map((lines) => groupLines(toUprightFragments(lines)));
  // The very first line can be the title, and interrupts nothing.
  const headers = selectRunningLines(pages.flatMap((lines) => lines.slice(0, 1))).filter(
    (line) => line !== pages[0]?.[0],
  );
  // Several pieces can end with the same step, so a footer also needs a page number.
  const footers = selectRunningLines(pages.flatMap((lines) => lines.slice(-1)).filter(hasPageNumber));
  const runningLines = new Set([...headers, ...footers]);
  return {
    pageTexts: pages.map((lines) => arrangePageText(lines.filter((line) => !runningLines.has(line)).flat())),
    runningTexts: [...listLabelledTexts('Page header', headers), ...listLabelledTexts('Page footer', footers)],
  };
}
