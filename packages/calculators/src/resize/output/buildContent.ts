import { getItem } from '@crochet/geometry/math';
import { buildPieces } from '@crochet/geometry/model';
import { getStatedCount, type PatternContent, type Row, type Section, type Step } from '@crochet/pattern';

import { isResized, type PieceDraft } from '../piece';
import type { ResizeContext } from '../ResizeContext';
import { markAsOriginal, markOriginalFigures, markOriginalLengths } from './prose';
import { type ItemScales, resizeAssembly } from './resizeAssembly';
import {
  createRowNumberMap,
  findNumberedRow,
  type NumberedRow,
  numberRows,
  renumberMentions,
  type RowNumberMap,
} from './rowNumbers';

interface NumberedDraft extends PieceDraft {
  rows: NumberedRow[];
}

export interface BuiltContent {
  content: PatternContent;
  /** Updates a paragraph that belongs to no piece. */
  updateParagraph: (text: string) => string;
}

function toStoredRows(
  rows: readonly NumberedRow[],
  getId: (row: NumberedRow) => string,
  { content, parser }: ResizeContext,
): Row[] {
  const storedRows: Row[] = [];
  for (const row of rows) {
    const { text, index, continuesRange, source } = row;
    const { label, labelRemark } = source.stored;
    const previous = storedRows.at(-1);
    const repeatOf = continuesRange && previous?.text === text ? (previous.repeatOf ?? previous.index) : undefined;
    storedRows.push({
      id: getId(row),
      index,
      text,
      expectedStitches: getStatedCount(text, content, parser),
      repeatOf,
      label,
      labelRemark,
    });
  }
  return storedRows;
}

function buildSection(
  section: Section,
  draft: NumberedDraft,
  mapMainRowNumber: RowNumberMap,
  context: ResizeContext,
): Section {
  const { piece, stepTexts, rowRepeat } = draft;
  /** A row number that the piece has not reached at `position` is one of the main piece. */
  function renumberText(text: string, position: number): string {
    return renumberMentions(text, (rowNumber) => {
      const earlierRows = piece.rows.filter((row) => row.position <= position);
      return earlierRows.some(({ stored }) => stored.index >= rowNumber)
        ? createRowNumberMap(draft.rows, earlierRows)(rowNumber)
        : mapMainRowNumber(rowNumber);
    });
  }
  const draftRows = draft.rows.filter(({ source }) => source.section === section);
  const rows: NumberedRow[] = [];
  draftRows.forEach((row, index) => {
    // The rows of a range share one text, which is renumbered once.
    const rangeText = row.continuesRange && row.text === draftRows[index - 1]?.text ? rows.at(-1)?.text : undefined;
    rows.push({ ...row, text: rangeText ?? renumberText(row.text, row.source.position - 1) });
  });
  const ids = new Map(rows.map((row, index) => [row, `${section.id}-row-${index}`]));
  const getId = (row: NumberedRow): string => ids.get(row) ?? '';
  const sourcesById = new Map(piece.rows.map((source) => [source.stored.id, source]));
  const mapRowId = (id: string): string => {
    const source = sourcesById.get(id);
    return source ? getId(findNumberedRow(rows, source)) : id;
  };
  function getStepText(step: Step): string {
    const text = stepTexts.get(step) ?? step.text;
    return isResized(draft) && step.id !== rowRepeat?.stepId ? markOriginalLengths(text) : text;
  }
  return {
    ...section,
    rows: toStoredRows(rows, getId, context),
    steps: section.steps.map((step) => ({
      id: step.id,
      text: renumberText(getStepText(step), sourcesById.get(step.afterRowId ?? '')?.position ?? -1),
      afterRowId: step.afterRowId && mapRowId(step.afterRowId),
    })),
    rowRepeats: section.rowRepeats.map((repeat) => ({
      ...(rowRepeat ?? repeat),
      firstRowId: mapRowId(repeat.firstRowId),
      lastRowId: mapRowId(repeat.lastRowId),
    })),
  };
}

/** Builds the sections and the assembly data from `drafts`, of which the first is the main piece. */
export function buildContent(drafts: readonly PieceDraft[], scales: ItemScales, context: ResizeContext): BuiltContent {
  const { content } = context;
  const numberedDrafts = drafts.map((draft) => ({ ...draft, rows: numberRows(draft) }));
  const main = getItem(numberedDrafts, 0);
  const mapMainRowNumber = createRowNumberMap(main.rows, main.piece.rows);
  const findDraft = (section: Section): NumberedDraft | undefined =>
    numberedDrafts.find(({ piece }) => piece.sections.includes(section));

  function updateParagraph(text: string): string {
    const renumbered = renumberMentions(text, mapMainRowNumber);
    // With several sections, it is not known whose rows the paragraph names.
    const isAmbiguous = renumbered !== text && drafts.flatMap(({ piece }) => piece.sections).length > 1;
    return isAmbiguous ? markAsOriginal(text) : markOriginalFigures(renumbered);
  }

  const sections = content.sections.map((section) => {
    const draft = findDraft(section);
    return draft
      ? buildSection(section, draft, mapMainRowNumber, context)
      : { ...section, steps: section.steps.map((step) => ({ ...step, text: updateParagraph(step.text) })) };
  });
  const changes = numberedDrafts.flatMap((draft) =>
    draft.piece.sections.map((section) => {
      const mapRowNumber = createRowNumberMap(
        draft.rows,
        draft.piece.rows.filter((row) => row.section === section),
      );
      const shape = buildPieces(content).shapedPieces.find((shaped) => shaped.section === section)?.shape;
      return { name: section.name, shape, draft, mapRowNumber };
    }),
  );
  return {
    content: { ...content, sections, assembly: content.assembly && resizeAssembly(content.assembly, changes, scales) },
    updateParagraph,
  };
}
