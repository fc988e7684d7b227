import type { DocumentBlock, DocumentRow, PatternDocument } from '../document/patternDocument';
import type { RowParser } from '../parser/createRowParser';

/** What the first row of a passage such as "Size M only" is worked into. */
export type BranchBase = { kind: 'row'; rowNumber: number } | { kind: 'unknown' };

const BRANCH_TITLE = /\b(?:sizes?|version|circumference)\b[^.]{0,60}\bonly\b|^(?:for )?sizes? [^.]{1,30}$/i;
const SMALLEST_SIZE = /(?<!['’(])\b(?:x?s|small)\b/i;

/** Finds the rows that do not continue from the row above them, because one of the two is for other sizes. */
export function findBranchRows(
  { sections }: PatternDocument,
  parser: RowParser,
): Map<DocumentRow['label'], BranchBase> {
  const bases = new Map<DocumentRow['label'], BranchBase>();
  const isTitle = ({ kind, text }: DocumentBlock): boolean => kind === 'step' && BRANCH_TITLE.test(text);
  if (!sections.some(({ name, blocks }) => BRANCH_TITLE.test(name) || blocks.some(isTitle))) {
    return bases;
  }
  let title: string | null = null;
  let lastRowNumber = 0;
  let variesBySize = false;
  for (const { name, blocks } of sections) {
    title = BRANCH_TITLE.test(name) ? name : title;
    for (const block of blocks) {
      if (block.kind === 'step') {
        title = isTitle(block) ? block.text : title;
        title = block.reference || parser.parse(block.text).totals.length > 0 ? null : title;
        continue;
      }
      const [rowNumber = 1] = block.rowNumbers;
      if (title !== null && variesBySize && !SMALLEST_SIZE.test(title)) {
        bases.set(block.label, { kind: 'unknown' });
      } else if (title !== null && block.isNumbered && rowNumber > 1 && rowNumber <= lastRowNumber) {
        bases.set(block.label, { kind: 'row', rowNumber: rowNumber - 1 });
      }
      const { sizeCount, totals } = parser.parse(block.text);
      variesBySize = sizeCount > 1 || (variesBySize && (totals.length === 0 || rowNumber > 1));
      lastRowNumber = block.rowNumbers.at(-1) ?? rowNumber;
      title = null;
    }
  }
  return bases;
}
