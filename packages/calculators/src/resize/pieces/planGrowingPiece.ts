import { getItem, getLastItem, getSum } from '@crochet/geometry/math';

import { createUnchangedDraft, type DraftRow, getProducedCount, type Piece, type PieceResizer } from '../piece';
import { listRepeatSteps } from '../rows/planLength';
import { createQuantityEdit, getValue, rewriteText } from '../rows/quantities';
import { listRowRuns, resizeRowRuns } from '../rows/rowRuns';

/** Adds the growth of the added rows to each later total. The total of a range is that of its last row. */
function updateTotals(drafts: readonly DraftRow[], growthPerRow: number): DraftRow[] {
  const firstPosition = getItem(drafts, 0).source.position;
  return drafts.map((draft, index) => {
    const lastIndex = drafts.findIndex((_, other) => other >= index && !drafts[other + 1]?.continuesRange);
    const { source } = getItem(drafts, lastIndex);
    const originalLastPosition = source.position + getLastItem(source.checked.source.rowNumbers) - source.stored.index;
    const addedCount = Math.round(growthPerRow * (firstPosition + lastIndex - originalLastPosition));
    const edits = source.syntax.totals
      .slice(0, 1)
      .map(({ quantity }) => createQuantityEdit(draft.text, quantity, getValue(quantity) + addedCount));
    return { ...draft, text: rewriteText(draft.text, edits) };
  });
}

/**
 * Plans a shawl or a square that grows from a point by repeating its increase rows, so that the number of rows sets
 * both dimensions. Returns `null` for any other piece.
 */
export function planGrowingPiece(piece: Piece): PieceResizer | null {
  const { rows } = piece;
  const runs = listRowRuns(piece, rows.slice(1));
  const isGrowing = runs.every(
    (run) => getProducedCount(getLastItem(run.rows)) > getProducedCount(getItem(run.rows, 0)),
  );
  const stitchCount = getProducedCount(getLastItem(rows));
  const startsAtPoint = getProducedCount(getItem(rows, 0)) < stitchCount / 4;
  const runRowCount = getSum(runs.map((run) => run.rows.length));
  const isMostlyRuns = runRowCount > rows.length / 2;
  if (!isGrowing || !startsAtPoint || !isMostlyRuns || listRepeatSteps(piece).length > 0) {
    return null;
  }
  const growths = runs.map(
    (run) =>
      getProducedCount(getLastItem(run.rows)) - getProducedCount(getItem(rows, rows.indexOf(getItem(run.rows, 0)) - 1)),
  );
  const growthPerRow = getSum(growths) / runRowCount;
  return {
    stitchCount,
    rowCount: rows.length,
    canScaleStitches: true,
    canScaleRows: false,
    resize: (scales) => {
      const draft = createUnchangedDraft(piece);
      const resizedRows = resizeRowRuns(draft.rows, runs, (scales.stitches - 1) * rows.length);
      const scale = resizedRows.length / rows.length;
      return { ...draft, rows: updateTotals(resizedRows, growthPerRow), scales: { stitches: scale, rows: scale } };
    },
  };
}
