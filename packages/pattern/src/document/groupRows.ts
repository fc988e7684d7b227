import type { ConstructionType, Row, Section, Step } from '../schema/section';

/** One written instruction: a row, the rows of a range, or a step. */
export type SectionEntry = { kind: 'rows'; label: string; rows: [Row, ...Row[]] } | { kind: 'step'; step: Step };

function formatRowNumbers(rows: Row[]): string {
  const indexes = rows.map((row) => row.index);
  const isRange = rows.length > 1 && indexes.every((index, position) => index - position === indexes[0]);
  return isRange ? [indexes[0], indexes.at(-1)].join('-') : indexes.join(', ');
}

/** Returns "Rnd 3", "Rows 6-8 (RS)" or the designer's "Next row". */
function formatLabel(rows: [Row, ...Row[]], constructionType: ConstructionType): string {
  const { label, labelRemark } = rows[0];
  const unitName = `${constructionType === 'flatRows' ? 'Row' : 'Rnd'}${rows.length > 1 ? 's' : ''}`;
  const name = label ?? `${unitName} ${formatRowNumbers(rows)}`;
  return labelRemark === undefined ? name : `${name} (${labelRemark})`;
}

function continuesRange(firstRow: Row, row: Row): boolean {
  return row.repeatOf === (firstRow.repeatOf ?? firstRow.index) && row.text === firstRow.text;
}

/** Lists the rows and steps of `section` in written order. Rows of a range that have the same text form one entry. */
export function groupRows(section: Section): SectionEntry[] {
  const rowIds = new Set(section.rows.map((row) => row.id));
  const stepsByRowId = new Map<string | null, SectionEntry[]>();
  for (const step of section.steps) {
    // A step whose row was deleted moves to the end.
    const rowId =
      step.afterRowId === null || rowIds.has(step.afterRowId) ? step.afterRowId : (section.rows.at(-1)?.id ?? null);
    const steps = stepsByRowId.get(rowId) ?? [];
    steps.push({ kind: 'step', step });
    stepsByRowId.set(rowId, steps);
  }

  const entries = stepsByRowId.get(null) ?? [];
  for (const row of section.rows) {
    const lastEntry = entries.at(-1);
    if (lastEntry?.kind === 'rows' && continuesRange(lastEntry.rows[0], row)) {
      lastEntry.rows.push(row);
    } else {
      entries.push({ kind: 'rows', label: '', rows: [row] });
    }
    stepsByRowId.get(row.id)?.forEach((entry) => entries.push(entry));
  }
  return entries.map((entry) =>
    entry.kind === 'rows' ? { ...entry, label: formatLabel(entry.rows, section.constructionType) } : entry,
  );
}
