import type { DocumentRow, PatternDocument } from '../document/patternDocument';
import { isAllSizesTitle } from '../document/selectSize';
import type { RowParser } from '../parser/createRowParser';

/** What the first row of a passage such as "Size M only" or "All sizes" is worked into. */
export type BranchBase =
  | { kind: 'previous' }
  | { kind: 'row'; rowNumber: number }
  /** For the first size, the fabric before the passage that starts with `label`. */
  | { kind: 'beforeBranch'; label: DocumentRow['label'] }
  | { kind: 'unknown' };

interface Branch {
  title: string;
  firstRow: DocumentRow;
}

const NUMBER = /\d+/g;
const NUMBERED_SIZE_LIST = /\bsizes?:? (\d+)[\w/ ]{0,10}[([]\d/i;
const LARGER_SIZE = /\b(?:m|x?l|medium|large)\b/i;
const BRANCH_TITLE = /\b(?:sizes?|version|circumference)\b[^.]{0,60}\bonly\b|^(?:for )?sizes? [^.]{1,30}$/i;
const SMALLEST_SIZE = /(?<!['’(])\b(?:x?s|small)\b/i;

function findFirstSizeNumber({ sizeNames, notes }: PatternDocument): string | undefined {
  return sizeNames[0]?.match(NUMBER)?.[0] ?? NUMBERED_SIZE_LIST.exec(notes.join(' '))?.[1];
}

/** Returns whether the first size works `branch`, or `null` when the pattern does not show it. */
function includesFirstSize(
  { title, firstRow }: Branch,
  laterBranches: readonly Branch[],
  document: PatternDocument,
): boolean | null {
  if (SMALLEST_SIZE.test(title) || LARGER_SIZE.test(title)) {
    return SMALLEST_SIZE.test(title);
  }
  const sizeNumber = findFirstSizeNumber(document);
  if (sizeNumber !== undefined) {
    return title.match(NUMBER)?.includes(sizeNumber) ?? null;
  }
  return firstRow.isNumbered
    ? laterBranches.some((other) => other.firstRow.rowNumbers[0] === firstRow.rowNumbers[0])
    : null;
}

/** Finds the fabric of the first size at "All sizes": that before the first passage that this size omits. */
function findMergeBase([first, ...laterBranches]: readonly Branch[], document: PatternDocument): BranchBase {
  const isInSizeOrder = laterBranches.every(({ title }) => !SMALLEST_SIZE.test(title));
  const isIncluded = first && isInSizeOrder ? includesFirstSize(first, laterBranches, document) : null;
  const omittedBranch = isIncluded ? laterBranches[0] : first;
  return omittedBranch && isIncluded !== null
    ? { kind: 'beforeBranch', label: omittedBranch.firstRow.label }
    : { kind: 'unknown' };
}

function isTitle(text: string): boolean {
  return BRANCH_TITLE.test(text) || isAllSizesTitle(text);
}

/** Maps the first row of each passage to its title. A passage that starts with a row repeat has no entry. */
function findTitles({ sections }: PatternDocument, parser: RowParser): Map<DocumentRow, string> {
  const titles = new Map<DocumentRow, string>();
  let title: string | null = null;
  for (const { name, blocks } of sections) {
    title = title !== null && isAllSizesTitle(title) ? null : title;
    title = isTitle(name) ? name : title;
    for (const block of blocks) {
      if (block.kind === 'step') {
        title = isTitle(block.text) ? block.text : title;
        const hasTotal = !block.text.endsWith(':') && parser.parse(block.text).totals.length > 0;
        title = block.reference || hasTotal ? null : title;
      } else if (title !== null) {
        titles.set(block, title);
        title = null;
      }
    }
  }
  return titles;
}

/** Finds the rows that may not continue from the row above them, because one of the two is for other sizes. */
export function findBranchRows(document: PatternDocument, parser: RowParser): Map<DocumentRow['label'], BranchBase> {
  const bases = new Map<DocumentRow['label'], BranchBase>();
  const titles = findTitles(document, parser);
  const blocks = titles.size > 0 ? document.sections.flatMap((section) => section.blocks) : [];
  let branches: Branch[] = [];
  let lastRowNumber = 0;
  let variesBySize = false;
  for (const row of blocks.filter((block) => block.kind === 'row')) {
    const title = titles.get(row);
    const [rowNumber = 1] = row.rowNumbers;
    if (title !== undefined && isAllSizesTitle(title)) {
      bases.set(row.label, findMergeBase(branches, document));
      branches = [];
    } else if (title !== undefined) {
      const reusesNumber = row.isNumbered && rowNumber > 1 && rowNumber <= lastRowNumber;
      const base: BranchBase = reusesNumber ? { kind: 'row', rowNumber: rowNumber - 1 } : { kind: 'previous' };
      bases.set(row.label, variesBySize && !SMALLEST_SIZE.test(title) ? { kind: 'unknown' } : base);
      branches.push({ title, firstRow: row });
    }
    const { sizeCount, totals } = parser.parse(row.text);
    variesBySize = sizeCount > 1 || (variesBySize && (totals.length === 0 || rowNumber > 1));
    lastRowNumber = row.rowNumbers.at(-1) ?? rowNumber;
  }
  return bases;
}
