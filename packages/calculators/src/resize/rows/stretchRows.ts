import { createSequence, getItem } from '@crochet/geometry/math';
import type { TextEdit, TotalNode } from '@crochet/pattern';

import { createDraftRow, type DraftRow } from '../piece';
import { ResizeError } from '../ResizeError';
import { MAX_EDGE_STITCH_COUNT, type RowStretch, type StretchedPart, type StretchPlan } from './planStretch';
import { createQuantityEdit, getValue, rewriteText } from './quantities';
import { rewriteShapingRound } from './shapingRound';

/** Stitches to add, or to remove when negative. */
interface Widening {
  addedCount: number;
  /** By edge index. */
  addedEdgeCounts: readonly number[];
  multiple: number;
}

const WHOLE_NUMBER_TOLERANCE = 0.1;

/** The period of a lace repeat follows from the share of the row that each of its passes takes. */
function countLacePassesPerMultiple(
  { passCount }: StretchedPart,
  { row, width }: RowStretch,
  multiple: number,
): number {
  const estimate = (passCount * multiple) / width;
  const divisors = createSequence(multiple, (index) => index + 1).filter((value) => multiple % value === 0);
  const isWhole = Math.round(estimate) > 0 && Math.abs(estimate - Math.round(estimate)) < WHOLE_NUMBER_TOLERANCE;
  const passesPerMultiple =
    (isWhole ? undefined : divisors.find((divisor) => divisor > estimate)) ?? Math.round(estimate);
  if (estimate <= passesPerMultiple / 2) {
    throw new ResizeError('fixedDesign', `the repeat of "${row.stored.text}" spans at most half of the row`);
  }
  return passesPerMultiple;
}

function countAddedStitches(
  { edgeIndex, halfIndex }: StretchedPart,
  { addedCount, addedEdgeCounts }: Widening,
): number {
  if (edgeIndex !== undefined) {
    return getItem(addedEdgeCounts, edgeIndex);
  }
  return halfIndex === undefined ? addedCount : Math.floor((addedCount + halfIndex) / 2);
}

function listPartEdits(stretch: RowStretch, widening: Widening): TextEdit[] {
  const { multiple } = widening;
  const { text } = stretch.row.stored;
  return stretch.parts.flatMap((part) => {
    const { quantity, period } = part;
    if (!quantity) {
      return [];
    }
    const stitchCount = countAddedStitches(part, widening);
    const addedPassCount = period
      ? stitchCount / period
      : (stitchCount / multiple) * countLacePassesPerMultiple(part, stretch, multiple);
    return createQuantityEdit(text, quantity, getValue(quantity) + addedPassCount);
  });
}

/** `verifyResized` corrects an estimate that the checker disagrees with. */
function estimateTotal(
  { quantity, unit }: TotalNode,
  { width, parts }: RowStretch,
  { addedCount, multiple }: Widening,
): number {
  const total = getValue(quantity);
  if (parts.some(({ halfIndex }) => halfIndex !== undefined)) {
    return unit === 'chain' ? total : total + addedCount;
  }
  const isEveryStitchCounted = Math.abs(total - width) <= MAX_EDGE_STITCH_COUNT;
  return total + (isEveryStitchCounted ? addedCount : (addedCount / multiple) * Math.round((total * multiple) / width));
}

function stretchRow(stretch: RowStretch, widening: Widening): string {
  const { row, shaping } = stretch;
  const { text } = row.stored;
  if (shaping) {
    const { addedCount } = widening;
    return rewriteShapingRound(shaping, {
      previousCount: shaping.previousCount + addedCount,
      producedCount: shaping.producedCount + addedCount,
    });
  }
  const totalEdits = row.syntax.totals.map((total) =>
    createQuantityEdit(text, total.quantity, estimateTotal(total, stretch, widening)),
  );
  return rewriteText(text, [...listPartEdits(stretch, widening), ...totalEdits]);
}

/** Rewrites the rows of `plan` with `addedCount` more stitches. Each added count must be a multiple of `plan.multiple`. */
export function stretchRows(
  { rows, multiple }: StretchPlan,
  addedCount: number,
  addedEdgeCounts: readonly number[] = [],
): DraftRow[] {
  return rows.map((stretch) =>
    createDraftRow(stretch.row, stretchRow(stretch, { addedCount, addedEdgeCounts, multiple })),
  );
}
