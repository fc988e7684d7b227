import { foldText } from '../document/foldText';
import { isInstruction } from '../document/vocabulary';
import { getLineText, groupLines, type Line, type TextFragment } from './groupLines';

/** As a multiple of the font size. */
const PARAGRAPH_GAP_EM = 1.9;

/** The lines of a photographed column do not start at exactly the same position. */
const ALIGNMENT_TOLERANCE = 8;
const MIN_COLUMN_LINE_COUNT = 3;
/** A column of row labels or of totals has shorter lines than this. It belongs to a table, which is read across. */
const MIN_COLUMN_LINE_LENGTH = 14;
const TOTAL_CELL = /^[([]?\d+(?: ?st(?:s|itches))?[)\]]?$/i;
/** Three words or more, and no punctuation that could end a sentence or a row. */
const UNFINISHED_LINE = /\S \S+ \S*[\p{L}\d,]$/u;
/** Starts in lower case, and is not a definition such as "sc = single crochet". */
const CONTINUATION_LINE = /^\p{Ll}(?!.{0,24}(?:[:=]| [-–] ))/u;

/** A table row also crosses `edge` when only its total lies beyond it. */
function crossesEdge(line: Line, edge: number): boolean {
  const fragment = line.find(({ right }) => right > edge);
  if (!fragment) {
    return false;
  }
  const isTotal =
    fragment === line.at(-1) && fragment.left > edge + ALIGNMENT_TOLERANCE && TOTAL_CELL.test(fragment.text);
  return fragment.left < edge || isTotal;
}

/** True for a line that crosses `edge`, and for a heading that is nearer to such a line than to the line above. */
function spansColumns(lines: Line[], index: number, edge: number): boolean {
  const [previous, line, next] = [lines[index - 1], lines[index], lines[index + 1]];
  if (line && crossesEdge(line, edge)) {
    return true;
  }
  if (!previous || line?.length !== 1 || !next || !crossesEdge(next, edge)) {
    return false;
  }
  return next[0].baseline - line[0].baseline < line[0].baseline - previous[0].baseline;
}

function isTextColumn(fragments: TextFragment[]): boolean {
  const lineCount = new Set(fragments.map(({ baseline }) => Math.round(baseline))).size;
  const length = fragments.reduce((sum, { text }) => sum + text.length, 0);
  return lineCount >= MIN_COLUMN_LINE_COUNT && length / lineCount >= MIN_COLUMN_LINE_LENGTH;
}

/** Splits `lines` before and after each line that spans the columns on either side of `edge`, as a title does. */
function splitBands(lines: Line[], edge: number): Line[][] {
  const bands: Line[][] = [[]];
  for (const [index, line] of lines.entries()) {
    if (spansColumns(lines, index, edge)) {
      bands.push([line], []);
    } else {
      bands.at(-1)?.push(line);
    }
  }
  return bands;
}

function splitColumns(band: Line[], edge: number): TextFragment[][] | undefined {
  const fragments = band.flat();
  const columns = [fragments.filter(({ left }) => left < edge), fragments.filter(({ left }) => left >= edge)];
  return columns.every(isTextColumn) ? columns : undefined;
}

/** Returns the positions at which several fragments start, the most frequent first. */
function listAlignedEdges(lines: Line[]): number[] {
  const countsByEdge = new Map<number, number>();
  for (const { left } of lines.flat()) {
    const edge = Math.round(left) - 1;
    countsByEdge.set(edge, (countsByEdge.get(edge) ?? 0) + 1);
  }
  const countAligned = (edge: number): number =>
    Array.from({ length: ALIGNMENT_TOLERANCE }, (_, offset) => countsByEdge.get(edge + offset) ?? 0).reduce(
      (sum, count) => sum + count,
    );
  return Array.from(countsByEdge.keys(), (edge) => [edge, countAligned(edge)] as const)
    .filter(([, count]) => count >= MIN_COLUMN_LINE_COUNT)
    .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
    .map(([edge]) => edge);
}

/** A block is one column, or consecutive lines that are not in columns. */
function listBlocksInReadingOrder(fragments: TextFragment[]): Line[][] {
  const lines = groupLines(fragments);
  for (const edge of listAlignedEdges(lines)) {
    const bands = splitBands(lines, edge).map((band) => ({ band, columns: splitColumns(band, edge) }));
    if (bands.some(({ columns }) => columns)) {
      return bands.flatMap(({ band, columns }) => columns?.flatMap(listBlocksInReadingOrder) ?? [band]);
    }
  }
  return [lines];
}

/** In a table, the total stands beside the first line of a wrapped instruction. This moves it after the last line. */
function moveWrappedTotals(lines: Line[]): void {
  lines.forEach((line, index) => {
    const [instruction, total] = line.slice(-2);
    const nextLine = lines[index + 1];
    if (instruction && total && nextLine?.length === 1 && TOTAL_CELL.test(total.text)) {
      const isContinuation = Math.abs(nextLine[0].left - instruction.left) < 1 && /^[a-z\d([]/.test(nextLine[0].text);
      if (isContinuation) {
        nextLine.push(...line.splice(-1));
      }
    }
  });
}

/** Whether `line` continues a sentence of `previous`, where its first word did not fit before `blockRight`. */
function isWrapped(previous: Line, line: Line, blockRight: number): boolean {
  const { text, left, right, fontSize } = line[0];
  const firstWordWidth = ((right - left) * `${text} `.indexOf(' ')) / text.length;
  return (
    Math.abs(left - previous[0].left) < ALIGNMENT_TOLERANCE &&
    getRightEdge(previous) + fontSize + firstWordWidth > blockRight &&
    UNFINISHED_LINE.test(getLineText(previous)) &&
    CONTINUATION_LINE.test(getLineText(line)) &&
    !isInstruction(foldText(getLineText(line)))
  );
}

function getRightEdge(fragments: TextFragment[]): number {
  return fragments.reduce((edge, { right }) => Math.max(edge, right), -Infinity);
}

function getSeparator(previous: Line | undefined, line: Line, blockRight: number): string {
  if (!previous) {
    return '';
  }
  if (line[0].baseline - previous[0].baseline > line[0].fontSize * PARAGRAPH_GAP_EM) {
    return '\n\n';
  }
  return isWrapped(previous, line, blockRight) ? ' ' : '\n';
}

/**
 * Returns the text of one page in reading order: down each column, and across each row of a table. Wrapped prose is
 * joined, since a line of a narrow column is as short as a heading.
 */
export function arrangePageText(fragments: TextFragment[]): string {
  const blocks = listBlocksInReadingOrder(fragments);
  moveWrappedTotals(blocks.flat());
  const entries = blocks.flatMap((block) => {
    const blockRight = getRightEdge(block.flat());
    return block.map((line) => ({ line, blockRight }));
  });
  return entries
    .map(({ line, blockRight }, index) => getSeparator(entries[index - 1]?.line, line, blockRight) + getLineText(line))
    .join('');
}
