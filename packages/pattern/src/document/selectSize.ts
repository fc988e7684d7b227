import { foldText } from './foldText';
import { parseRowLabel } from './parseRowLabel';
import type { DocumentBlock, DocumentRow, DocumentSection } from './patternDocument';

const SIZE_LIST = /(\d+) *[([]([\d, -]+)[)\]]/g;
const NUMBER = /\d+/g;
const LABEL_END = /[\s:：.]*$/;
const SIZE_REMARK = /\(size ([^()]+)\)/;
const ALL_SIZES_TITLE = /^(?:for )?(?:all|both) sizes\b/i;
/** "Sizes L and XL only". A range such as "Sizes S to L only" omits names, and so does not match. */
const SOME_SIZES_TITLE = /^(?:for )?sizes? (?!.*(?:[-–]| to | through ))(.{1,40}) only\W*$/i;
const NAME_SEPARATOR = /\s*(?:[,&()]|\b(?:and|or)\b)\s*/i;

/** Returns the size whose row numbers the label of `row` has, when an import replaced the label's size list. */
export function findLabelSize({ label }: DocumentRow): string | undefined {
  return SIZE_REMARK.exec(label.text)?.[1];
}

export function isAllSizesTitle(text: string): boolean {
  return ALL_SIZES_TITLE.test(text);
}

/** Turns "Rows 4-11 (13, 15):" into "Rows 4-13 (size M):". */
function selectRowNumbers(row: DocumentRow, sizeNames: string[], sizeIndex: number): DocumentRow {
  const labelText = row.label.text.replace(SIZE_LIST, (list: string, first: string, others: string) => {
    const numbers = [first, ...(others.match(NUMBER) ?? [])];
    return numbers.length === sizeNames.length ? (numbers[sizeIndex] ?? list) : list;
  });
  const rowNumbers = labelText === row.label.text ? undefined : parseRowLabel(foldText(labelText))?.rowNumbers;
  const text = labelText.replace(LABEL_END, () => ` (size ${sizeNames[sizeIndex] ?? ''}):`);
  return rowNumbers?.length ? { ...row, rowNumbers, label: { ...row.label, text } } : row;
}

/** Returns whether `title` includes the size, or `null` when it is not a title of known sizes. */
function includesSize(title: string, sizeNames: string[], sizeIndex: number): boolean | null {
  const names = SOME_SIZES_TITLE.exec(title)?.[1]?.split(NAME_SEPARATOR).filter(Boolean).map(foldText);
  const knownNames = sizeNames.map(foldText);
  if (!names?.every((name) => knownNames.includes(name))) {
    return isAllSizesTitle(title) ? true : null;
  }
  return names.includes(knownNames[sizeIndex] ?? '');
}

/** Shifts each "Next row" of `blocks` by the rows that the blocks before it have gained over `originals`. */
function renumberRows(blocks: DocumentBlock[], originals: DocumentBlock[]): DocumentBlock[] {
  const countRows = (block: DocumentBlock | undefined): number => (block?.kind === 'row' ? block.rowNumbers.length : 0);
  let offset = 0;
  return blocks.map((block, index) => {
    offset += countRows(block) - countRows(originals[index]);
    return block.kind === 'row' && !block.isNumbered
      ? { ...block, rowNumbers: block.rowNumbers.map((rowNumber) => Math.max(0, rowNumber + offset)) }
      : block;
  });
}

function selectSectionSize(section: DocumentSection, sizeNames: string[], sizeIndex: number): DocumentSection {
  const inclusions = section.blocks.map(({ kind, text }) =>
    kind === 'step' ? includesSize(text, sizeNames, sizeIndex) : null,
  );
  const lastTitleIndex = inclusions.findLastIndex((inclusion) => inclusion !== null);
  let isIncluded = true;
  const blocks = section.blocks.map((block, index): DocumentBlock => {
    isIncluded = (inclusions[index] ?? isIncluded) || index >= lastTitleIndex;
    if (isIncluded) {
      return block.kind === 'row' ? selectRowNumbers(block, sizeNames, sizeIndex) : block;
    }
    const text = block.kind === 'row' ? `${block.label.text} ${block.text}` : block.text;
    return { kind: 'step', text, start: block.start, reference: null };
  });
  return { ...section, blocks: renumberRows(blocks, section.blocks) };
}

/**
 * Adapts `sections` to one size. A label gets the row numbers of that size, and the rows between a title for other sizes
 * and the next size title become steps, so that they are shown but not worked.
 */
export function selectSize(sections: DocumentSection[], sizeNames: string[], sizeIndex: number): DocumentSection[] {
  return sizeNames.length === 0
    ? sections
    : sections.map((section) => selectSectionSize(section, sizeNames, sizeIndex));
}
