import { getItem, getLastItem, getSum } from '@crochet/geometry/math';

import { createUnchangedDraft, getProducedCount, type Piece, type PieceResizer } from '../piece';
import { listRepeatSteps } from '../rows/planLength';
import { listRowRuns, resizeRowRuns, type RowRun } from '../rows/rowRuns';
import { continuesAlongEdges } from './assertStraight';

/** True when the run is longer than its period, and has the same count after each period. */
function isRepeating({ rows, period }: RowRun): boolean {
  return rows.length > period && getProducedCount(getItem(rows, 0)) === getProducedCount(getItem(rows, period));
}

/**
 * Plans only the length of a flat piece that mostly repeats its rows, such as an argyle scarf or one with shaped ends.
 * Returns `null` for any other piece.
 */
export function planFixedWidthPiece(piece: Piece): PieceResizer | null {
  const { rows } = piece;
  const runs = listRowRuns(piece, rows).filter(isRepeating);
  const isMostlyRuns = getSum(runs.map((run) => run.rows.length)) > rows.length / 2;
  if (piece.isInRounds || !isMostlyRuns || listRepeatSteps(piece).length > 0 || continuesAlongEdges(piece)) {
    return null;
  }
  // Short runs belong to the ends, which keep their proportions.
  const longestRuns = runs
    .filter((run) => runs.every((other) => 2 * run.rows.length > other.rows.length))
    .map((run) => ({ ...run, keepsEnds: true }));
  return {
    stitchCount: getProducedCount(getLastItem(getItem(longestRuns, 0).rows)),
    rowCount: rows.length,
    canScaleStitches: false,
    canScaleRows: true,
    resize: (scales) => {
      const draft = createUnchangedDraft(piece);
      const resizedRows = resizeRowRuns(draft.rows, longestRuns, (scales.rows - 1) * rows.length);
      return { ...draft, rows: resizedRows, scales: { stitches: 1, rows: resizedRows.length / rows.length } };
    },
  };
}
