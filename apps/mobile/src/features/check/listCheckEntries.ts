import {
  type CheckedRow,
  collapseWhitespace,
  detectConstructionType,
  type DocumentRow,
  formatSectionHeading,
  type PatternCheck,
  type PatternIssue,
  type RowStatus,
  type RowUnit,
} from '@crochet/pattern';

/** The result for one written instruction. For a range, it is that of the row that most needs attention. */
export interface CheckEntry {
  row: CheckedRow;
  issue: PatternIssue | undefined;
  unit: RowUnit;
  /** "Rnd 4", "Rows 6–8" or the designer's "Next row". */
  label: string;
  text: string;
  sectionName: string;
  /** The size that has the issue, in a pattern with several. */
  sizeName: string | undefined;
}

const STATUS_PRIORITIES: Record<RowStatus, number> = { verified: 0, unchecked: 1, issue: 2 };

const LABEL_TERMINATOR = /[\s:.,–—-]+$/;

/** Returns "Next row" for a row whose label has no number, since the user cannot find an assigned number in the text. */
export function getUnnumberedLabel({ isNumbered, label }: DocumentRow): string | undefined {
  const text = collapseWhitespace(label.text).replace(LABEL_TERMINATOR, '');
  return isNumbered || text === '' ? undefined : text;
}

function formatLabel({ rowNumbers }: DocumentRow, unit: RowUnit): string {
  const unitName = unit === 'round' ? 'Rnd' : 'Row';
  if (rowNumbers.length === 1) {
    return `${unitName} ${rowNumbers.join()}`;
  }
  const isRange = rowNumbers.every((rowNumber, index) => rowNumber - index === rowNumbers[0]);
  return `${unitName}s ${isRange ? [rowNumbers[0], rowNumbers.at(-1)].join('–') : rowNumbers.join(', ')}`;
}

function getRowKey({ sectionIndex, rowIndex, source }: CheckedRow | PatternIssue): string {
  return [sectionIndex, rowIndex, source.start, source.rowIds?.[0]].join();
}

export function listCheckEntries(check: PatternCheck): CheckEntry[] {
  const rowsBySource = new Map<DocumentRow, CheckedRow>();
  for (const row of check.rows) {
    const earlierRow = rowsBySource.get(row.source);
    if (!earlierRow || STATUS_PRIORITIES[row.status] > STATUS_PRIORITIES[earlierRow.status]) {
      rowsBySource.set(row.source, row);
    }
  }
  const issuesByKey = new Map(check.issues.map((issue) => [getRowKey(issue), issue]));
  const sectionNames = check.document.sections.map(({ name, copyCount }) => formatSectionHeading(name, copyCount));
  const constructionTypes = check.document.sections.map(detectConstructionType);
  return [...rowsBySource.values()].map((row) => {
    const unit = row.source.unit ?? (constructionTypes[row.sectionIndex] === 'flatRows' ? 'row' : 'round');
    const issue = issuesByKey.get(getRowKey(row));
    return {
      row,
      issue,
      unit,
      label: getUnnumberedLabel(row.source) ?? formatLabel(row.source, unit),
      text: collapseWhitespace(row.source.text),
      sectionName: sectionNames[row.sectionIndex] ?? '',
      sizeName: issue && check.document.sizeNames[issue.sizeIndex],
    };
  });
}
