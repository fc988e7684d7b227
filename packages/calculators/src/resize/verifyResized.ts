import type { Task } from '@crochet/geometry';
import { getItem } from '@crochet/geometry/math';
import {
  applyEdits,
  type CheckedRow,
  type DocumentRow,
  type ExpandedRow,
  getStatedCount,
  type PatternContent,
} from '@crochet/pattern';

import type { DraftRow, Piece } from './piece';
import { checkRows, createRowExpander, type ResizeContext } from './ResizeContext';
import { ResizeError } from './ResizeError';

/** A wrong total can hide the next one, so each range of a growing piece may need its own pass. */
const MAX_CORRECTION_PASS_COUNT = 24;

export function assertVerified({ rows }: Piece): void {
  const row = rows.find(({ checked }) => checked.status !== 'verified');
  if (row) {
    throw new ResizeError('unverified', `the checker does not verify "${row.stored.text}"`);
  }
}

function listTotalCorrections(
  rows: readonly CheckedRow[],
  drafts: readonly DraftRow[],
): [rowId: string, text: string][] {
  return rows.flatMap(({ issue, totalSpan, source }, position) => {
    if (issue?.rule !== 'totalMatches' || !totalSpan || getItem(drafts, position).source.checked.issue) {
      return [];
    }
    const isSingleNumber = source.text.slice(totalSpan.start, totalSpan.end) === String(issue.found);
    const text = applyEdits(source.text, [{ ...totalSpan, replacement: String(issue.expected) }]);
    return isSingleNumber ? (source.rowIds ?? []).map((id): [string, string] => [id, text]) : [];
  });
}

function replaceRowTexts(
  content: PatternContent,
  textsById: ReadonlyMap<string, string>,
  { parser }: ResizeContext,
): PatternContent {
  const sections = content.sections.map((section) => ({
    ...section,
    rows: section.rows.map((row) => {
      const text = textsById.get(row.id);
      return text === undefined ? row : { ...row, text, expectedStitches: getStatedCount(text, content, parser) };
    }),
  }));
  return { ...content, sections };
}

function countFoundationChains(stitches: ExpandedRow['stitches']): number {
  return stitches.filter(({ role }) => role === 'foundation').length;
}

/** Returns the longest stretch of the row below, or of the foundation, that `row` works nothing into. */
function getLongestGap({ stitches }: ExpandedRow, previousRow: ExpandedRow | null): number {
  const previousStitches = previousRow?.stitches ?? [];
  const bounds =
    countFoundationChains(stitches) > 0
      ? [0, countFoundationChains(stitches)]
      : [countFoundationChains(previousStitches), previousStitches.length];
  const indexes = stitches.flatMap(({ target, role }) => (role === 'join' ? [] : target.indexes));
  const sorted = indexes.length === 0 ? [] : [...indexes, ...bounds].sort((first, second) => first - second);
  return sorted.reduce((longest, index, position) => Math.max(longest, index - (sorted[position - 1] ?? index)), 0);
}

/** The checker does not compare a first row with its chain, or a lace row with the spaces below it. */
function* assertNoNewGaps(content: PatternContent, drafts: readonly DraftRow[], context: ResizeContext): Task<void> {
  const expandRow = createRowExpander(content);
  const measureGap = (expand: typeof expandRow, position: number): number =>
    getLongestGap(expand(position), position > 0 ? expand(position - 1) : null);
  for (const [position, { source, text, continuesRange }] of drafts.entries()) {
    const isFitUnchecked = source.checked.consumedCount === null && !source.checked.source.reference && !continuesRange;
    if (isFitUnchecked && measureGap(expandRow, position) > measureGap(context.expandRow, source.position)) {
      throw new ResizeError('sizeUnavailable', `"${text}" leaves part of the previous row unworked`);
    }
    yield;
  }
}

/** Returns the highest interpretation cost among the rows of each original instruction. */
function getMaxCosts({ pieces }: ResizeContext): Map<DocumentRow, number> {
  const costs = new Map<DocumentRow, number>();
  for (const { checked } of pieces.flatMap(({ rows }) => rows)) {
    costs.set(checked.source, Math.max(costs.get(checked.source) ?? 0, checked.interpretationCost));
  }
  return costs;
}

/**
 * Returns `draftContent` with the totals that the checker computes. `drafts` has one entry for each of its rows.
 *
 * @throws {ResizeError} Unless the checker reads and accepts every row as it does the original.
 */
export function* verifyResized(
  draftContent: PatternContent,
  drafts: readonly DraftRow[],
  context: ResizeContext,
): Task<PatternContent> {
  let content = draftContent;
  let { rows } = checkRows(content);
  for (let passIndex = 0; passIndex < MAX_CORRECTION_PASS_COUNT; passIndex += 1) {
    yield;
    const corrections = listTotalCorrections(rows, drafts);
    if (corrections.length === 0) {
      break;
    }
    content = replaceRowTexts(content, new Map(corrections), context);
    rows = checkRows(content).rows;
  }
  const maxCosts = getMaxCosts(context);
  const invalidRow = rows.find(({ status, interpretationCost }, position) => {
    const original = getItem(drafts, position).source.checked;
    return status !== original.status || interpretationCost > (maxCosts.get(original.source) ?? 0);
  });
  if (invalidRow) {
    throw new ResizeError(
      'sizeUnavailable',
      `the checker does not verify row ${invalidRow.rowIndex}: "${invalidRow.source.text}"`,
    );
  }
  yield* assertNoNewGaps(content, drafts, context);
  return content;
}
