import type { ExpandedRow, PatternContent, Span, StitchRun } from '@crochet/pattern';

import { selectSize } from './selectSize';

export interface RowSegment extends Span {
  text: string;
  /** The first run that the text produces; `null` for one word between instructions, such as a bracket or the total. */
  run: StitchRun | null;
}

const WORD = /\S+/g;
const SEPARATOR = /^[,;.]$/;

/** Splits the text of `row` into one segment for each instruction and one for each word between instructions. */
export function splitRowText(
  { sourceText, runs, isReadable, otherRowTotalSpan, producedCount }: ExpandedRow,
  sizes?: PatternContent['sizes'],
): RowSegment[] {
  const instructions = isReadable ? runs.flatMap((run) => (run.span ? { ...run.span, run } : [])) : [];
  instructions.sort((first, second) => first.start - second.start);

  const getText = (start: number, end = sourceText.length): string => {
    const total = otherRowTotalSpan;
    const text =
      total && producedCount !== null && start <= total.start && total.end <= end
        ? `${sourceText.slice(start, total.start)}${producedCount}${sourceText.slice(total.end, end)}`
        : sourceText.slice(start, end);
    return selectSize(text, sizes);
  };
  const segments: RowSegment[] = [];
  let offset = 0;
  for (const { start, end, run } of instructions) {
    // Every pass of a repeat has the same span.
    if (start >= offset) {
      segments.push(...splitWords(getText(offset, start), offset), { start, end, run, text: getText(start, end) });
      offset = end;
    }
  }
  return [...segments, ...splitWords(getText(offset), offset)];
}

function splitWords(phrase: string, start: number): RowSegment[] {
  return [...phrase.matchAll(WORD)]
    .filter(([text]) => !SEPARATOR.test(text))
    .map(({ 0: text, index }) => ({ text, start: start + index, end: start + index + text.length, run: null }));
}
