import type { Row, RowRepeat, Section } from '../schema/section';
import type { WorkedRow } from './expandedRow';

/** The number of additional rows of each open-ended row repeat, by its `stepId`. */
export type OpenRepeatRowCounts = Readonly<Record<string, number>>;

function listRepeatedRows({ rows }: Section, repeat: RowRepeat, openRepeatRowCounts: OpenRepeatRowCounts): Row[] {
  const firstIndex = rows.findIndex(({ id }) => id === repeat.firstRowId);
  const lastIndex = rows.findIndex(({ id }) => id === repeat.lastRowId);
  const range = firstIndex === -1 ? [] : rows.slice(firstIndex, lastIndex + 1);
  const length = repeat.rowCount ?? openRepeatRowCounts[repeat.stepId] ?? range.length;
  return Array.from({ length }, (_, index) => range[index % range.length]).filter((row) => row !== undefined);
}

/** Lists the rows of `section` in working order. An open-ended repeat without an entry in the counts has one pass. */
export function listWorkedRows(section: Section, openRepeatRowCounts: OpenRepeatRowCounts = {}): WorkedRow[] {
  const workedRows: WorkedRow[] = [];
  const workedCounts = new Map<Row, number>();
  const addRow = (row: Row, repeatStepId: string | null): void => {
    const repeatIndex = workedCounts.get(row) ?? 0;
    workedCounts.set(row, repeatIndex + 1);
    workedRows.push({ row, repeatIndex, repeatStepId });
  };
  const repeatSteps = section.steps.flatMap(({ id, afterRowId }) =>
    section.rowRepeats.filter(({ stepId }) => stepId === id).map((repeat) => ({ afterRowId, repeat })),
  );
  for (const row of section.rows) {
    addRow(row, null);
    for (const { repeat } of repeatSteps.filter(({ afterRowId }) => afterRowId === row.id)) {
      listRepeatedRows(section, repeat, openRepeatRowCounts).forEach((repeated) => addRow(repeated, repeat.stepId));
    }
  }
  return workedRows;
}
