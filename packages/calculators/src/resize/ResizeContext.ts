import { getItem, getLastItem } from '@crochet/geometry/math';
import { memoizeByIdentity } from '@crochet/geometry/model';
import {
  checkDocument,
  type CheckResult,
  createRowParser,
  type ExpandedRow,
  expandSections,
  type PatternContent,
  type RowParser,
  toPatternDocument,
} from '@crochet/pattern';

import type { Piece, SourceRow } from './piece';

/** The parsed and checked rows of the original pattern. */
export interface ResizeContext {
  content: PatternContent;
  parser: RowParser;
  pieces: Piece[];
  expandRow: RowExpander;
}

/** Expands the row at `position` among all rows of a pattern, as it is worked in the pass `repeatIndex`. */
type RowExpander = (position: number, repeatIndex?: number) => ExpandedRow;

export function checkRows(content: PatternContent): CheckResult {
  return checkDocument(toPatternDocument(content), content);
}

const listRowExpansions = memoizeByIdentity((content: PatternContent) =>
  expandSections(content).flatMap((expansion, index) =>
    getItem(content.sections, index).rows.map((row) => ({ expansion, row })),
  ),
);

export function createRowExpander(content: PatternContent): RowExpander {
  return (position, repeatIndex = 0) => {
    const { expansion, row } = getItem(listRowExpansions(content), position);
    return expansion.expandRow(
      expansion.workedRows.findLastIndex((worked) => worked.row === row && worked.repeatIndex <= repeatIndex),
    );
  };
}

function continuesFabric({ checked, stored }: SourceRow, previous: SourceRow): boolean {
  const fitsPreviousRow = checked.consumedCount !== null && checked.previousCount === previous.checked.producedCount;
  return fitsPreviousRow || stored.index > previous.stored.index;
}

export function createResizeContext(content: PatternContent): ResizeContext {
  const parser = createRowParser(content, content.specialStitches);
  const checkedRows = checkRows(content).rows;
  const sourceRows = content.sections
    .flatMap((section) => section.rows.map((stored) => ({ section, stored })))
    .map((row, position) => ({
      ...row,
      position,
      checked: getItem(checkedRows, position),
      syntax: parser.parse(row.stored.text),
    }));

  const pieces: Piece[] = [];
  for (const section of content.sections.filter(({ rows }) => rows.length > 0)) {
    const rows = sourceRows.filter((row) => row.section === section);
    const isInRounds = section.constructionType !== 'flatRows';
    const piece = pieces.at(-1);
    if (piece?.isInRounds === isInRounds && continuesFabric(getItem(rows, 0), getLastItem(piece.rows))) {
      piece.sections.push(section);
      piece.rows.push(...rows);
    } else {
      pieces.push({ name: section.name, isInRounds, sections: [section], rows });
    }
  }
  return { content, parser, pieces, expandRow: createRowExpander(content) };
}
