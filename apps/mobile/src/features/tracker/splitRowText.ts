import type { ExpandedRow, Span, StitchRun } from '@crochet/pattern';

export interface RowSegment extends Span {
  text: string;
  /** The first run that the text produces; `null` for one word between instructions, such as a bracket or the total. */
  run: StitchRun | null;
}

const WORD = /\S+/g;
const SEPARATOR = /^[,;.]$/;

/** Splits the text of `row` into one segment for each instruction and one for each word between instructions. */
export function splitRowText({ sourceText, runs, isReadable }: ExpandedRow): RowSegment[] {
  const instructions = isReadable ? runs.flatMap((run) => (run.span ? { ...run.span, run } : [])) : [];
  instructions.sort((first, second) => first.start - second.start);

  const segments: RowSegment[] = [];
  let offset = 0;
  for (const { start, end, run } of instructions) {
    // Every pass of a repeat has the same span.
    if (start >= offset) {
      segments.push(...splitWords(sourceText, offset, start), { start, end, run, text: sourceText.slice(start, end) });
      offset = end;
    }
  }
  return [...segments, ...splitWords(sourceText, offset, sourceText.length)];
}

function splitWords(sourceText: string, start: number, end: number): RowSegment[] {
  return [...sourceText.slice(start, end).matchAll(WORD)]
    .filter(([text]) => !SEPARATOR.test(text))
    .map(({ 0: text, index }) => ({ text, start: start + index, end: start + index + text.length, run: null }));
}
