/** A piece of text on a page, in points or pixels. `baseline` grows down the page. */
export interface TextFragment {
  text: string;
  left: number;
  right: number;
  baseline: number;
  fontSize: number;
}

/** The fragments on one baseline, from left to right. Consecutive fragments are separated by a wide gap. */
type Line = [TextFragment, ...TextFragment[]];

// Distances as multiples of the font size.
const BASELINE_TOLERANCE_EM = 0.5;
const WORD_GAP_EM = 0.15;
const CELL_GAP_EM = 1;
const PARAGRAPH_GAP_EM = 1.9;

/** The lines of a photographed column do not start at exactly the same position. */
const ALIGNMENT_TOLERANCE = 8;
const MIN_COLUMN_LINE_COUNT = 3;
/** A column of row labels or of totals has shorter lines than this. It belongs to a table, which is read across. */
const MIN_COLUMN_LINE_LENGTH = 14;
const TOTAL_CELL = /^[([]?\d+(?: ?st(?:s|itches))?[)\]]?$/i;

function mergeAdjacentFragments(fragments: Line): Line {
  const [first, ...others] = fragments.sort((a, b) => a.left - b.left);
  let cell = { ...first };
  const line: Line = [cell];
  for (const fragment of others) {
    const gapEm = (fragment.left - cell.right) / fragment.fontSize;
    if (gapEm > CELL_GAP_EM) {
      cell = { ...fragment };
      line.push(cell);
    } else {
      cell.text += gapEm > WORD_GAP_EM ? ` ${fragment.text}` : fragment.text;
      cell.right = Math.max(cell.right, fragment.right);
    }
  }
  return line;
}

function groupLines(fragments: TextFragment[]): Line[] {
  const lines: Line[] = [];
  for (const fragment of [...fragments].sort((a, b) => a.baseline - b.baseline)) {
    const line = lines.at(-1);
    if (line && fragment.baseline - line[0].baseline < fragment.fontSize * BASELINE_TOLERANCE_EM) {
      line.push(fragment);
    } else {
      lines.push([fragment]);
    }
  }
  return lines.map(mergeAdjacentFragments);
}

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

function listLinesInReadingOrder(fragments: TextFragment[]): Line[] {
  const lines = groupLines(fragments);
  for (const edge of listAlignedEdges(lines)) {
    const bands = splitBands(lines, edge).map((band) => ({ band, columns: splitColumns(band, edge) }));
    if (bands.some(({ columns }) => columns)) {
      return bands.flatMap(({ band, columns }) => columns?.flatMap(listLinesInReadingOrder) ?? band);
    }
  }
  return lines;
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

/** Returns the text of one page in reading order: down each column, and across each row of a table. */
export function arrangePageText(fragments: TextFragment[]): string {
  const lines = listLinesInReadingOrder(fragments.filter(({ text }) => text.trim() !== ''));
  moveWrappedTotals(lines);
  const lineTexts = lines.map((line, index) => {
    const { baseline, fontSize } = line[0];
    const gapEm = (baseline - (lines[index - 1]?.[0].baseline ?? baseline)) / fontSize;
    return (gapEm > PARAGRAPH_GAP_EM ? '\n' : '') + line.map(({ text }) => text.trim()).join(' ');
  });
  return lineTexts.join('\n');
}
