import { listStitchTotals } from '../counting/compareCounts';
import type { CountedRow } from '../counting/countStitches';
import type { PatternCounter } from '../counting/PatternCounter';
import type { Contexts } from '../counting/rowContext';
import type { DocumentRow } from '../document/patternDocument';
import type { CheckedRow, CheckIssue, Finding, RowStatus } from './checkResult';
import { findCountIssue } from './findCountIssue';

/** The progress of the check in one size. */
export interface SizeState {
  counter: PatternCounter;
  contexts: Contexts;
}

export interface BlockLocation {
  source: DocumentRow;
  sectionIndex: number;
  numberingFinding: Finding | undefined;
}

interface SizeCounts {
  counter: PatternCounter;
  /** One for each of the block's `rowNumbers`. */
  rows: CountedRow[];
}

/** A round of lace can pass over this many slots before its join. */
const MAX_JOIN_GAP = 4;

function countRows({ counter, contexts }: SizeState, source: DocumentRow): SizeCounts {
  const rows: CountedRow[] = [];
  source.rowNumbers.forEach((_, position) => {
    rows.push(counter.countRow(rows.at(-1)?.nextContexts ?? contexts, source, position));
  });
  return { counter, rows };
}

function createIssue(
  finding: Finding,
  { source, sectionIndex }: BlockLocation,
  row: CountedRow,
  position: number,
  sizeIndex: number,
): CheckIssue {
  const { previousCount, producedCount, consumedCount, statedCount } = row;
  const rowIndex = source.rowNumbers[position] ?? 0;
  return {
    ...finding,
    sectionIndex,
    rowIndex,
    source,
    previousCount,
    producedCount,
    consumedCount,
    statedCount,
    sizeIndex,
    unknownSpans: [],
  };
}

/** Returns the first issue of a written instruction. A range has one issue, however many rows it spans. */
function findIssue(sizes: readonly SizeCounts[], location: BlockLocation): CheckIssue | null {
  const { source, numberingFinding } = location;
  for (const { counter, rows } of sizes) {
    for (const [position, row] of rows.entries()) {
      const ownSpans = row.producedCount === null ? counter.parser.parse(source.text).unknownSpans : [];
      const unknownSpans = source.reference ? ownSpans : [...ownSpans, ...row.undefinedSpans];
      const finding = findCountIssue(row, unknownSpans);
      if (finding) {
        return { ...createIssue(finding, location, row, position, counter.size.sizeIndex), unknownSpans };
      }
    }
  }
  const [size] = sizes;
  return numberingFinding && size?.rows[0]
    ? createIssue(numberingFinding, location, size.rows[0], 0, size.counter.size.sizeIndex)
    : null;
}

function getInterpretationCost({ assessment }: CountedRow): number {
  if (!assessment) {
    return 0;
  }
  const { cursor, setup } = assessment.execution;
  const isUnfinishedRound =
    setup.isRound && cursor.hasJumped && cursor.track !== null && cursor.end - cursor.position > MAX_JOIN_GAP;
  return assessment.cost + setup.interpretation.flips.length + (isUnfinishedRound ? 1 : 0);
}

function getStatus(row: CountedRow, issue: CheckIssue | null): RowStatus {
  if (issue) {
    return issue.kind === 'unknownToken' ? 'unchecked' : 'issue';
  }
  return row.isVerified && !row.hasWrongConsumedCount ? 'verified' : 'unchecked';
}

/** Checks one written instruction in every size. `states` starts with the selected size, whose counts are returned. */
export function checkBlock(
  states: readonly SizeState[],
  location: BlockLocation,
): { rows: CheckedRow[]; countedRows: CountedRow[]; nextStates: SizeState[] } {
  const { source, sectionIndex } = location;
  const sizes = states.map((state) => countRows(state, source));
  const blockIssue = findIssue(sizes, location);
  const countedRows = sizes[0]?.rows ?? [];
  const [total] = listStitchTotals(sizes[0]?.counter.parser.parse(source.text).totals ?? []);
  const totalSpan = total ? { start: total.quantity.start, end: total.quantity.end } : null;
  const lastRow = countedRows.at(-1);
  const isConstant = countedRows.every(({ producedCount }) => producedCount === lastRow?.producedCount);
  const rows = countedRows.map((row, position): CheckedRow => {
    const rowIndex = source.rowNumbers[position] ?? 0;
    const issue = blockIssue?.rowIndex === rowIndex ? blockIssue : null;
    const { previousCount, producedCount, consumedCount } = row;
    const { statedCount } = isConstant && lastRow ? lastRow : row;
    return {
      sectionIndex,
      rowIndex,
      source,
      previousCount,
      producedCount,
      consumedCount,
      statedCount,
      totalSpan,
      interpretationCost: getInterpretationCost(row),
      status: getStatus(row, issue),
      issue,
    };
  });
  return {
    rows,
    countedRows,
    nextStates: sizes.map(({ counter, rows: sizeRows }) => ({
      counter,
      contexts: sizeRows.at(-1)?.nextContexts ?? [],
    })),
  };
}
