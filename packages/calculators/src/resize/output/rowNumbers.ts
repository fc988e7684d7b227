import { getItem } from '@crochet/geometry/math';

import type { DraftRow, PieceDraft, SourceRow } from '../piece';
import { ResizeError } from '../ResizeError';

export interface NumberedRow extends DraftRow {
  index: number;
}

/** Returns the new number of an original row. */
export type RowNumberMap = (rowNumber: number) => number;

const ROW_MENTION =
  /\b(?:(?:rows|rnds|rounds) \d+(?:(?:, ?\d+)* ?(?:-|–|to|through|and|&) ?\d+\b(?! ?(?:st|times|sc|hdc|dc|tr)))*|(?:row |rnd |round |r)\d+(?:[-–]\d+\b(?! ?(?:st|sc|hdc|dc|tr)))?)/gi;
const ORDINAL_ROW_NUMBER = /\d+(?=(?:st|nd|rd|th)(?: (?:and|to) \w+)? (?:row|rnd|round))/gi;
const NUMBER = /\d+/g;

/** Numbers the rows in order, keeping the gaps and restarts of the original. */
export function numberRows({ rows }: PieceDraft): NumberedRow[] {
  const numbered: NumberedRow[] = [];
  for (const row of rows) {
    const { stored, position } = row.source;
    const previous = numbered.at(-1);
    const gap = previous ? stored.index - previous.source.stored.index - (position - previous.source.position) : 0;
    numbered.push({ ...row, index: previous && gap >= 0 ? previous.index + 1 + gap : stored.index });
  }
  return numbered;
}

/** Returns the last row that derives from `source`, or the row before it if it was removed. */
export function findNumberedRow(rows: readonly NumberedRow[], source: SourceRow): NumberedRow {
  return rows.findLast((row) => row.source.position <= source.position) ?? getItem(rows, 0);
}

/** Maps the numbers of `sources`. Where the numbering restarts, the latest row with a number is meant. */
export function createRowNumberMap(rows: readonly NumberedRow[], sources: readonly SourceRow[]): RowNumberMap {
  return (rowNumber) => {
    const source =
      sources.findLast(({ stored }) => stored.index === rowNumber) ??
      sources.findLast(({ stored }) => stored.index < rowNumber);
    if (!source) {
      return rowNumber;
    }
    // The first row of a lengthened range is still its first row.
    const firstOfRange = rows.find(
      (row, index) => row.source === source && !row.continuesRange && rows[index + 1]?.text === row.text,
    );
    return (firstOfRange ?? findNumberedRow(rows, source)).index + rowNumber - source.stored.index;
  };
}

/** Updates "Rnd 12" and "Rows 4-11" in `text`. */
export function renumberMentions(text: string, mapRowNumber: RowNumberMap): string {
  if (text.match(ORDINAL_ROW_NUMBER)?.some((digits) => mapRowNumber(Number(digits)) !== Number(digits))) {
    throw new ResizeError('sizeUnavailable', `"${text}" names a renumbered row by its ordinal`);
  }
  return text.replace(ROW_MENTION, (mention) =>
    mention.replace(NUMBER, (digits) => String(mapRowNumber(Number(digits)))),
  );
}
