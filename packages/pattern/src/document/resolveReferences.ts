import { foldText } from './foldText';
import { SETUP_WORD } from './parseRowLabel';
import { type ParsedRowReference, parseRowReference, parseSameRowsReference } from './parseRowReference';
import type { DocumentBlock, DocumentRow, DocumentSection, DocumentStep, ReferenceTarget } from './patternDocument';
import { assertRowCount, createRange } from './readRowNumbers';
import type { ReferenceExtent } from './referenceExtent';

/** The rows that a section has worked so far. A row that is a reference is recorded as its target. */
interface SectionHistory {
  foldedName: string;
  targetsByNumber: Map<number, ReferenceTarget | undefined>;
}

interface History {
  sections: SectionHistory[];
  /** Every row of the document in working order; `undefined` for a reference that was not found. */
  workedRows: (ReferenceTarget | undefined)[];
  lastRowNumber: number;
}

/** Text without one of these words is not parsed. A non-ASCII character can fold to such a word. */
const REFERENCE_WORD = /\b(?:as|rows?|rounds?|rnds?|rds?|r ?\d+)(?![a-z])|[^ -~]/i;
/** Keeps the cost linear when each row refers to the one before it. */
const MAX_REFERRING_ROW_COUNT = 8;
const SENTENCE_START = /^|[.:;!] +|, +(?=rep)/g;

/** "Papa Bear head" names the section "Head", and "head" names the section "Head and body". */
function matchesSectionName(foldedName: string, sectionName: string): boolean {
  return foldedName.includes(sectionName) || sectionName.endsWith(` ${foldedName}`);
}

/** An unknown name can only mean a first section that has no heading. */
function findNamedSections(sections: SectionHistory[], sectionName: string | null): SectionHistory[] {
  const namedSections = sections.filter(({ foldedName }) => matchesSectionName(foldedName, sectionName ?? ''));
  return namedSections.length > 0 ? namedSections : sections.slice(0, 1).filter(({ foldedName }) => foldedName === '');
}

function findTargets({ rows, sectionName }: ParsedRowReference, history: History): ReferenceTarget[] {
  if (rows.kind === 'last') {
    const targets = history.workedRows.slice(-rows.rowCount).filter((target) => target !== undefined);
    return targets.length === rows.rowCount ? targets : [];
  }
  const section = findNamedSections(history.sections, sectionName).findLast(({ targetsByNumber }) =>
    rows.rowNumbers.every((rowNumber) => targetsByNumber.has(rowNumber)),
  );
  const targets = rows.rowNumbers.flatMap((rowNumber) => section?.targetsByNumber.get(rowNumber) ?? []);
  return targets.length === rows.rowNumbers.length ? targets : [];
}

function getWrittenNumbers({ rows }: ParsedRowReference): number[] | null {
  return rows.kind === 'numbered' ? rows.rowNumbers : null;
}

function recordRow(history: History, rowNumber: number, target: ReferenceTarget | undefined): void {
  history.sections.at(-1)?.targetsByNumber.set(rowNumber, target);
  history.workedRows.push(target);
  history.lastRowNumber = rowNumber;
  assertRowCount(history.workedRows.length);
}

function findReferenceInRow({ text, rowNumbers }: DocumentRow): ParsedRowReference | null {
  const foldedText = foldText(text);
  return parseRowReference(foldedText) ?? parseSameRowsReference(foldedText, rowNumbers);
}

function addReferringRow(target: ReferenceTarget | undefined, row: DocumentRow): ReferenceTarget | undefined {
  return target && { ...target, referringRows: [row, ...target.referringRows].slice(0, MAX_REFERRING_ROW_COUNT) };
}

function resolveRow(row: DocumentRow, history: History): void {
  const parsed = REFERENCE_WORD.test(row.text) ? findReferenceInRow(row) : null;
  const targets = parsed && findTargets(parsed, history);
  if (parsed !== null && targets !== null) {
    const { extent, endOffset } = parsed;
    const isOpen = row.isOpenEnded || (extent.kind === 'open' && row.rowNumbers.length === 1);
    const untilLengthCm = extent.kind === 'open' ? extent.lengthCm : null;
    row.reference = {
      rowNumbers: getWrittenNumbers(parsed),
      targets,
      rowCount: isOpen ? null : row.rowNumbers.length,
      untilLengthCm,
      endOffset,
    };
  }
  row.rowNumbers.forEach((rowNumber, index) => {
    const target =
      targets === null ? { row, rowNumber, referringRows: [] } : addReferringRow(targets[index % targets.length], row);
    recordRow(history, rowNumber, target);
  });
}

/** Returns one count a size; none for an open repeat. */
function countRepeatedRows(extent: ReferenceExtent, passLength: number, lastRowNumber: number): number[] {
  switch (extent.kind) {
    case 'passes':
      return extent.passCounts.map((passCount) => passCount * passLength);
    case 'rows':
      return extent.rowCounts;
    case 'untilRow':
      return extent.rowNumber > lastRowNumber ? [extent.rowNumber - lastRowNumber] : [];
    case 'open':
      return [];
  }
}

/** A continuation that is the start of another pass adds its rows. Any other leaves the number of rows open. */
function countStepRows(parsed: ParsedRowReference, targets: ReferenceTarget[], history: History): number[] {
  const { rows, extent, continuation } = parsed;
  const passLength = rows.kind === 'last' ? rows.rowCount : rows.rowNumbers.length;
  const rowCounts = countRepeatedRows(extent, passLength, history.lastRowNumber);
  if (continuation === null) {
    return rowCounts;
  }
  const extraTargets = findTargets({ ...parsed, rows: continuation.rows }, history);
  const [extraRowCount] = countRepeatedRows(continuation.extent, extraTargets.length, history.lastRowNumber);
  const startsPass = extraTargets.length > 0 && extraTargets.every((target, index) => target === targets[index]);
  return startsPass && extraRowCount === extraTargets.length ? rowCounts.map((count) => count + extraRowCount) : [];
}

function findReferenceInProse(text: string): ParsedRowReference | null {
  const foldedText = foldText(text);
  for (const match of foldedText.matchAll(SENTENCE_START)) {
    const parsed = parseRowReference(foldedText, match.index + match[0].length);
    if (parsed !== null) {
      return parsed;
    }
  }
  return null;
}

function resolveStep(step: DocumentStep, history: History): void {
  const parsed = REFERENCE_WORD.test(step.text) ? findReferenceInProse(step.text) : null;
  if (parsed === null) {
    return;
  }
  const { extent, endOffset } = parsed;
  const targets = findTargets(parsed, history);
  const rowCounts = countStepRows(parsed, targets, history);
  const rowCount = rowCounts[0] ?? null;
  rowCounts.forEach(assertRowCount);
  step.reference = {
    rowNumbers: getWrittenNumbers(parsed),
    targets,
    rowCount,
    ...(rowCounts.length > 1 && { rowCountsBySize: rowCounts }),
    untilLengthCm: extent.kind === 'open' ? extent.lengthCm : null,
    endOffset,
  };
  for (let index = 0; index < (rowCount ?? 0); index += 1) {
    recordRow(history, history.lastRowNumber + 1, targets[index % targets.length]);
  }
}

/** Continues from the rows worked so far, including those of row repeats. A "Foundation row" before row 1 is row 0. */
function numberRow(row: DocumentRow, blocks: DocumentBlock[], lastRowNumber: number): void {
  const rows = lastRowNumber === 0 ? blocks.filter((block) => block.kind === 'row') : [];
  const nextRow = rows.slice(rows.indexOf(row) + 1).find(({ label }) => !SETUP_WORD.test(label.text));
  const precedesFirstRow = nextRow?.isNumbered === true && nextRow.rowNumbers[0] === 1;
  row.rowNumbers = createRange(precedesFirstRow ? 0 : lastRowNumber + 1, row.rowNumbers.length);
}

/**
 * Sets `reference` on every block of `sections` that refers to earlier rows, numbers the pasted rows that have no
 * number, and enforces the row limit.
 */
export function resolveReferences(sections: DocumentSection[]): void {
  const history: History = { sections: [], workedRows: [], lastRowNumber: 0 };
  for (const { name, blocks } of sections) {
    history.sections.push({ foldedName: foldText(name), targetsByNumber: new Map() });
    history.lastRowNumber = 0;
    for (const block of blocks) {
      if (block.kind === 'step') {
        resolveStep(block, history);
        continue;
      }
      if (!block.isNumbered && block.rowIds === undefined) {
        numberRow(block, blocks, history.lastRowNumber);
      }
      resolveRow(block, history);
    }
  }
}
