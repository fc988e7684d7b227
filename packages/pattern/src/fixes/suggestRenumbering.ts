import type { CheckIssue } from '../check/checkResult';
import { collapseWhitespace, foldText } from '../document/foldText';
import type { DocumentBlock, DocumentRow, PatternDocument } from '../document/patternDocument';
import { formatOrdinal } from '../explanation/wording';
import { applyEdits } from './applyFix';
import type { RowFix, TextEdit } from './rowFix';

/** A number outside the brackets of a remark, with its ordinal suffix. */
const LABEL_NUMBER = /(?<![([]\d{0,5})(\d+)(st|nd|rd|th)?/g;

/** Returns edits, relative to the label, that add `offset` to each of its row numbers. */
function listLabelEdits({ label, rowNumbers }: DocumentRow, offset: number): TextEdit[] {
  return [...foldText(label.text).matchAll(LABEL_NUMBER)]
    .filter((match) => rowNumbers.includes(Number(match[1])))
    .map(({ 0: written, 1: digits, 2: suffix, index: start }) => {
      const value = Number(digits) + offset;
      return { start, end: start + written.length, replacement: suffix ? formatOrdinal(value) : String(value) };
    });
}

/** Returns `row` and the rows after it that continue its numbering. */
function listConsecutiveRows(row: DocumentRow, laterBlocks: DocumentBlock[]): DocumentRow[] {
  const rows = [row];
  for (const laterRow of laterBlocks.filter((block) => block.kind === 'row')) {
    if (laterRow.rowNumbers[0] !== (rows.at(-1)?.rowNumbers.at(-1) ?? 0) + 1) {
      break;
    }
    rows.push(laterRow);
  }
  return rows;
}

/** Gives the row its expected number, and shifts the rows that continue from the written one. */
export function suggestRenumbering(issue: CheckIssue, document: PatternDocument): RowFix[] {
  const { source, expected, found, sectionIndex } = issue;
  const offset = (expected ?? 0) - (found ?? 0);
  const blocks = document.sections[sectionIndex]?.blocks ?? [];
  const laterBlocks = blocks.slice(blocks.indexOf(source) + 1);

  // In pasted text, "Rnds 8-12" after round 6 becomes "Rnds 7-12". A stored range cannot change its length.
  const resizesRange =
    source.rowIds === undefined && source.rowNumbers.length > 1 && (expected ?? 0) < (source.rowNumbers.at(-1) ?? 0);
  const changedRows = resizesRange ? [source] : listConsecutiveRows(source, laterBlocks);
  const listEdits = (row: DocumentRow): TextEdit[] =>
    listLabelEdits(row, offset).slice(0, resizesRange ? 1 : undefined);

  const [firstEdit] = listEdits(source);
  const breaksReference = changedRows.length > 1 && laterBlocks.some(({ reference }) => reference?.rowNumbers);
  if (firstEdit === undefined || breaksReference) {
    return [];
  }
  return [
    {
      kind: 'rowNumber',
      text: `${applyEdits(source.label.text, listEdits(source))} ${collapseWhitespace(source.text)}`,
      editedSpan: { start: firstEdit.start, end: firstEdit.start + firstEdit.replacement.length },
      edits: changedRows.flatMap((row) =>
        listEdits(row).map((edit) => ({
          ...edit,
          start: row.label.start + edit.start,
          end: row.label.start + edit.end,
        })),
      ),
      changedRows,
    },
  ];
}
