// A row step stands for rows that the designer did not write out: "Work even until piece measures 30 cm".
// The tracker counts it as an open-ended repeat of one row, which has the id and the text of the step.

import type { RowRepeat, Section, SectionExpansion, Step, WorkedRow } from '@crochet/pattern';

import { createUnreadableRow } from '../../chart/createTolerantExpansion';
import { describesRows } from './describesRows';
import { groupStepsByRow } from './groupStepsByRow';

const rowStepsBySection = new WeakMap<Section, readonly Step[]>();

/** The result is cached, since every tap resolves the position of every section copy. */
export function listRowSteps(section: Section): readonly Step[] {
  const rowSteps =
    rowStepsBySection.get(section) ??
    section.steps.filter(
      ({ id, text }) => section.rowRepeats.every(({ stepId }) => stepId !== id) && describesRows(text),
    );
  rowStepsBySection.set(section, rowSteps);
  return rowSteps;
}

export function createStepRepeat({ id }: Step): RowRepeat {
  return { stepId: id, firstRowId: id, lastRowId: id, rowCount: null };
}

export function isStepRepeat({ stepId, firstRowId }: RowRepeat): boolean {
  return stepId === firstRowId;
}

export function isStepRow({ row, repeatStepId }: WorkedRow): boolean {
  return row.id === repeatStepId;
}

/** Returns `writtenRows` with `rowCounts[step.id]` rows, or else none, at each row step of `section`. */
export function insertStepRows(
  section: Section,
  writtenRows: WorkedRow[],
  rowCounts: Readonly<Record<string, number>>,
): WorkedRow[] {
  const rowSteps = listRowSteps(section);
  if (rowSteps.length === 0) {
    return writtenRows;
  }
  const stepsByRow = groupStepsByRow(section, writtenRows);
  const listStepRowsBefore = (index: number): WorkedRow[] =>
    (stepsByRow.get(index) ?? [])
      .filter((step) => rowSteps.includes(step))
      .flatMap((step) => createStepRows(step, rowCounts[step.id] ?? 0));
  return [
    ...writtenRows.flatMap((writtenRow, index) => [...listStepRowsBefore(index), writtenRow]),
    ...listStepRowsBefore(writtenRows.length),
  ];
}

function createStepRows({ id, text }: Step, length: number): WorkedRow[] {
  const row = { id, index: 0, text };
  return Array.from({ length }, (_, repeatIndex) => ({ row, repeatIndex, repeatStepId: id }));
}

/** Extends the expansion of the written rows to `workedRows`, whose step rows are counted by hand. */
export function expandWithStepRows(
  { constructionType }: Section,
  written: SectionExpansion,
  workedRows: WorkedRow[],
): SectionExpansion {
  return {
    workedRows,
    expandRow: (workedRowIndex) => {
      const workedRow = workedRows[workedRowIndex];
      if (!workedRow) {
        throw new RangeError(`workedRowIndex must be below ${workedRows.length}, received ${workedRowIndex}`);
      }
      return isStepRow(workedRow)
        ? { ...createUnreadableRow(workedRow), isTurned: constructionType === 'flatRows' }
        : written.expandRow(written.workedRows.lastIndexOf(workedRow, workedRowIndex));
    },
  };
}
