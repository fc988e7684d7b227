import { collapseWhitespace } from '../document/foldText';
import type { DocumentRow } from '../document/patternDocument';
import type { RowFix, TextEdit } from './rowFix';

/** Compares whole numbers and words, so that a change from 18 to 19 spans both digits. */
const PIECE = /\p{N}+|\p{L}+|[^\p{N}\p{L}]/gu;

/** Returns the shortest edit of whole words and numbers that turns `text` into `newText`. */
function findEdit(text: string, newText: string): TextEdit {
  const pieces = text.match(PIECE) ?? [];
  const newPieces = newText.match(PIECE) ?? [];
  const maxSharedCount = Math.min(pieces.length, newPieces.length);
  let prefixCount = 0;
  while (prefixCount < maxSharedCount && pieces[prefixCount] === newPieces[prefixCount]) {
    prefixCount += 1;
  }
  let suffixCount = 0;
  while (prefixCount + suffixCount < maxSharedCount && pieces.at(-1 - suffixCount) === newPieces.at(-1 - suffixCount)) {
    suffixCount += 1;
  }
  const start = pieces.slice(0, prefixCount).join('').length;
  const suffixLength = pieces.slice(pieces.length - suffixCount).join('').length;
  return { start, end: text.length - suffixLength, replacement: newText.slice(start, newText.length - suffixLength) };
}

/** Describes the replacement of `row.text` by `newText`. */
export function createRowFix(kind: RowFix['kind'], row: DocumentRow, newText: string): RowFix {
  const { start, end, replacement } = findEdit(row.text, newText);
  const text = collapseWhitespace(newText);
  const visibleEdit = findEdit(collapseWhitespace(row.text), text);
  return {
    kind,
    text,
    editedSpan: { start: visibleEdit.start, end: visibleEdit.start + visibleEdit.replacement.length },
    edits: [{ start: row.start + start, end: row.start + end, replacement }],
    changedRows: [row],
  };
}
