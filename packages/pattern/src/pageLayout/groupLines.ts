/** A piece of text on a page, in points or pixels. `baseline` grows down the page. */
export interface TextFragment {
  text: string;
  left: number;
  right: number;
  baseline: number;
  fontSize: number;
}

/** The fragments on one baseline, from left to right. Consecutive fragments are separated by a wide gap. */
export type Line = [TextFragment, ...TextFragment[]];

// Distances as multiples of the font size.
const BASELINE_TOLERANCE_EM = 0.5;
const WORD_GAP_EM = 0.15;
const CELL_GAP_EM = 0.8;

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

/** Returns the lines from the top of the page down. */
export function groupLines(fragments: TextFragment[]): Line[] {
  const lines: Line[] = [];
  const visibleFragments = fragments.filter(({ text }) => text.trim() !== '');
  for (const fragment of visibleFragments.sort((a, b) => a.baseline - b.baseline)) {
    const line = lines.at(-1);
    if (line && fragment.baseline - line[0].baseline < fragment.fontSize * BASELINE_TOLERANCE_EM) {
      line.push(fragment);
    } else {
      lines.push([fragment]);
    }
  }
  return lines.map(mergeAdjacentFragments);
}

export function getLineText(line: Line): string {
  return line.map(({ text }) => text.trim()).join(' ');
}
