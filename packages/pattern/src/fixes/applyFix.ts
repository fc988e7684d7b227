import { getStatedCount } from '../document/getStatedCount';
import type { PatternContent } from '../schema/pattern';
import type { Row } from '../schema/section';
import type { PatternIssue, RowFix, TextEdit } from './rowFix';

/** Applies `edits`, which are in ascending order. An edit that overlaps an earlier one is skipped. */
export function applyEdits(text: string, edits: readonly TextEdit[]): string {
  let editedText = '';
  let copiedLength = 0;
  for (const { start, end, replacement } of edits) {
    if (start >= copiedLength) {
      editedText += text.slice(copiedLength, start) + replacement;
      copiedLength = end;
    }
  }
  return editedText + text.slice(copiedLength);
}

/** Applies a fix from `checkPatternText(text)`. Check the result again before applying another, since offsets move. */
export function applyFix(text: string, fix: RowFix): string {
  return applyEdits(text, fix.edits);
}

/** Applies the first fix of every issue from `checkPatternText(text)`. */
export function applyFirstFixes(text: string, issues: readonly PatternIssue[]): string {
  const edits = issues.flatMap((issue) => issue.fixes[0]?.edits ?? []);
  // The rows of a list share their text, and so can have the same edit.
  const editsByStart = new Map(edits.map((edit) => [edit.start, edit]));
  return applyEdits(
    text,
    [...editsByStart.values()].sort((first, second) => first.start - second.start),
  );
}

/** Applies a fix of an issue from `checkPattern(pattern)`. Every id is kept. */
export function applyFixToPattern<T extends PatternContent>(pattern: T, issue: PatternIssue, fix: RowFix): T {
  const changedRowIds = new Set(fix.changedRows.flatMap((row) => row.rowIds ?? []));
  const indexOffset = (issue.expected ?? 0) - (issue.found ?? 0);
  const countOptions = { termsStyle: pattern.termsStyle, sizeIndex: pattern.sizes?.selectedIndex };
  const changeRow = (row: Row): Row =>
    fix.kind === 'rowNumber'
      ? { ...row, index: row.index + indexOffset, repeatOf: row.repeatOf && row.repeatOf + indexOffset }
      : { ...row, text: fix.text, expectedStitches: getStatedCount(fix.text, countOptions) };
  return {
    ...pattern,
    sections: pattern.sections.map((section) => ({
      ...section,
      rows: section.rows.map((row) => (changedRowIds.has(row.id) ? changeRow(row) : row)),
    })),
  };
}
