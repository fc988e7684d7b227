import type { ReferenceNode } from './syntaxTree';
import { createWordSet, type TokenStream } from './TokenStream';

const REFERENCE_WORDS = createWordSet('rep work same as for given');
const ROW_NOUNS = createWordSet('row rnd r');
const RANGE_SEPARATORS = createWordSet('- to and through ,');

/** Parses "4", "4-5" or "2nd and 3rd". A number before a noun is a total, as in "Row 4 - 20 sts". */
function parseRange(stream: TokenStream): ReferenceNode['rows'] | null {
  const [firstIndex] = stream.peek().values;
  if (firstIndex === undefined) {
    return null;
  }
  let lastIndex = firstIndex;
  stream.next();
  while (stream.isAtAny(RANGE_SEPARATORS) && stream.peek(2).kind !== 'stitch' && !stream.isAt('st', 2)) {
    const [rowIndex] = stream.peek(1).values;
    if (rowIndex === undefined || stream.isAt('times', 2)) {
      break;
    }
    lastIndex = rowIndex;
    stream.index += 2;
  }
  return { kind: 'numbered', firstIndex, lastIndex };
}

function parseRows(stream: TokenStream): ReferenceNode['rows'] | null {
  if (stream.acceptAny(ROW_NOUNS)) {
    return parseRange(stream);
  }
  const isRelative = stream.accept('last') || stream.accept('previous') || stream.accept('these');
  const rows: ReferenceNode['rows'] | null = isRelative
    ? { kind: 'last', rowCount: stream.acceptNumber()?.values[0] ?? 1 }
    : parseRange(stream);
  return stream.acceptAny(ROW_NOUNS) ? rows : null;
}

/** Parses "Rep Rows 2-3 three times", "as 3rd row" or "work as Rnds 1-4 of Head". */
export function parseReference(stream: TokenStream): ReferenceNode | null {
  const startIndex = stream.index;
  const { start } = stream.peek();
  stream.skipAll(REFERENCE_WORDS);
  const rows = stream.index > startIndex && !stream.isAt('work', -1) ? parseRows(stream) : null;
  if (!rows || stream.peek(startIndex - stream.index).text === 'for') {
    return stream.backtrack(startIndex);
  }
  const nameStart = stream.accept('of') && !stream.isAtClauseEnd() ? stream.peek().start : null;
  stream.skipClause();
  const end = stream.getEnd();
  const sectionName = nameStart === null ? null : stream.source.slice(nameStart, end);
  if (stream.isAt(',') && (stream.isAt('times', 2) || stream.isAt('more', 2))) {
    stream.next();
    stream.skipClause();
  }
  return { kind: 'reference', rows, sectionName, start, end: stream.getEnd() };
}
