import { createRowParser, type RowParser } from '../parser/createRowParser';
import type { TermsStyle } from '../schema/pattern';
import type { Row, Section } from '../schema/section';
import { detectConstructionType } from './detectConstructionType';
import { collapseWhitespace } from './foldText';
import { getStatedCount } from './getStatedCount';
import type { DocumentBlock, DocumentRow, DocumentSection, DocumentStep, RowReference } from './patternDocument';

export interface SectionImportOptions {
  /** Creates the id of each section, row and step. */
  createId: () => string;
  termsStyle?: TermsStyle;
  /** The size that the user makes; 0 by default. */
  sizeIndex?: number;
}

interface ImportContext extends SectionImportOptions {
  parser: RowParser;
}

const LABEL_REMARK = /[([]([^()[\]]*[a-z]{2}[^()[\]]*)[)\]]/i;
const LABEL_TERMINATOR = /[\s:：.,–—-]+$/;
const OPEN_RANGE_STEP_TEXT = 'Repeat the last row as needed.';

function createRows(row: DocumentRow, { createId, termsStyle, sizeIndex, parser }: ImportContext): Row[] {
  const text = collapseWhitespace(row.text);
  const labelText = collapseWhitespace(row.label.text);
  const labelRemark = LABEL_REMARK.exec(labelText)?.[1];
  const label = row.isNumbered ? '' : labelText.replace(LABEL_REMARK, '').replace(LABEL_TERMINATOR, '');
  const expectedStitches = getStatedCount(text, { termsStyle, sizeIndex }, parser);
  return row.rowNumbers.map((index, position) => ({
    id: createId(),
    index,
    text,
    ...(expectedStitches !== undefined && { expectedStitches }),
    ...(position > 0 && { repeatOf: row.rowNumbers[0] }),
    ...(label !== '' && { label }),
    ...(labelRemark !== undefined && { labelRemark }),
  }));
}

/** Returns the stored rows that `reference` names, if they are consecutive rows of `section`. */
function findRepeatedRows(section: Section, { rowNumbers, targets }: RowReference): Row[] {
  if (rowNumbers === null) {
    return section.rows.length >= targets.length && targets.length > 0 ? section.rows.slice(-targets.length) : [];
  }
  const firstIndex = section.rows.findLastIndex((row) => row.index === rowNumbers[0]);
  const rows = firstIndex === -1 ? [] : section.rows.slice(firstIndex, firstIndex + rowNumbers.length);
  return rowNumbers.every((rowNumber, position) => rows[position]?.index === rowNumber) ? rows : [];
}

function addStep(section: Section, id: string, text: string): void {
  section.steps.push({ id, text, afterRowId: section.rows.at(-1)?.id ?? null });
}

function addRowRepeat(section: Section, stepId: string, rows: Row[], reference: RowReference | null): void {
  const [firstRow, lastRow] = [rows[0], rows.at(-1)];
  const { rowCount = null, untilLengthCm = null } = reference ?? {};
  if (firstRow !== undefined && lastRow !== undefined && rowCount !== 0) {
    const length = untilLengthCm !== null && { untilLengthCm };
    section.rowRepeats.push({ stepId, firstRowId: firstRow.id, lastRowId: lastRow.id, rowCount, ...length });
  }
}

function importStep(section: Section, step: DocumentStep, context: ImportContext): void {
  const stepId = context.createId();
  addStep(section, stepId, collapseWhitespace(step.text));
  if (step.reference !== null) {
    const rowCount = step.reference.rowCountsBySize?.[context.sizeIndex ?? 0] ?? step.reference.rowCount;
    addRowRepeat(section, stepId, findRepeatedRows(section, step.reference), { ...step.reference, rowCount });
  }
}

/** "Rows 3-end" becomes row 3 and an open repeat of it. */
function importRow(section: Section, row: DocumentRow, context: ImportContext): void {
  const { reference } = row;
  const isOpenEnded = row.isOpenEnded || reference?.rowCount === null;
  const referencedRows = isOpenEnded && reference !== null ? findRepeatedRows(section, reference) : [];
  if (referencedRows.length > 0) {
    importStep(section, { ...row, kind: 'step', text: `${row.label.text} ${row.text}` }, context);
    return;
  }
  const rows = createRows(row, context);
  section.rows.push(...rows);
  if (isOpenEnded) {
    const stepId = context.createId();
    addStep(section, stepId, OPEN_RANGE_STEP_TEXT);
    addRowRepeat(section, stepId, rows.slice(-1), reference);
  }
}

/** A step such as "Work Rnds 1-4 of Head" that opens a piece becomes rows 1 to 4, so that they can be counted. */
function toOpeningRows(step: DocumentStep): DocumentRow | null {
  const { rowNumbers, rowCount, targets } = step.reference ?? {};
  if (!rowNumbers || rowCount !== targets?.length) {
    return null;
  }
  const label = { text: '', start: step.start };
  return { ...step, kind: 'row', label, rowNumbers, isNumbered: true, isOpenEnded: false, unit: null };
}

/** Inserts the rows that a label such as "2nd and alt rows" implies. */
function insertAlternateRows(blocks: DocumentBlock[]): DocumentBlock[] {
  let alternateRow: DocumentRow | null = null;
  let lastRowNumber = 0;
  return blocks.flatMap((block): DocumentBlock[] => {
    if (block.kind === 'step') {
      return [block];
    }
    const isOneOmitted = block.rowNumbers[0] === lastRowNumber + 2;
    const omittedRows =
      alternateRow !== null && isOneOmitted ? [{ ...alternateRow, rowNumbers: [lastRowNumber + 1] }] : [];
    alternateRow = block.isAlternating ? block : alternateRow;
    lastRowNumber = block.rowNumbers.at(-1) ?? 0;
    return [...omittedRows, block];
  });
}

export function importSection(documentSection: DocumentSection, options: SectionImportOptions): Section {
  const section: Section = {
    id: options.createId(),
    name: documentSection.name,
    constructionType: detectConstructionType(documentSection),
    copyCount: documentSection.copyCount,
    rows: [],
    steps: [],
    rowRepeats: [],
  };
  const context = { ...options, parser: createRowParser(options) };
  for (const block of insertAlternateRows(documentSection.blocks)) {
    const rowOrStep = block.kind === 'step' && section.rows.length === 0 ? (toOpeningRows(block) ?? block) : block;
    if (rowOrStep.kind === 'row') {
      importRow(section, rowOrStep, context);
    } else {
      importStep(section, rowOrStep, context);
    }
  }
  return section;
}
