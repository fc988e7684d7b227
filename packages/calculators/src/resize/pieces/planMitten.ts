import { isStitchWork } from '@crochet/pattern';

import { assertNoStitchPositions } from '../output/prose';
import {
  type DraftRow,
  getProducedCount,
  type Piece,
  type PieceDraft,
  type PieceResizer,
  type Scales,
  type SourceRow,
} from '../piece';
import type { ResizeContext } from '../ResizeContext';
import { ResizeError } from '../ResizeError';
import { listRepeatSteps } from '../rows/planLength';
import { getValue } from '../rows/quantities';
import { listRowRuns, resizeRowRuns } from '../rows/rowRuns';
import { parseThumbOpening, widenThumbOpening } from '../rows/thumbOpening';
import { assertVerified } from '../verifyResized';
import type { DependentResizer } from './planBorder';
import { planThumb } from './planThumb';
import { planWidth } from './planWidth';

interface MittenPlan {
  hand: PieceResizer;
  thumb: Piece;
  resizeThumb: DependentResizer;
}

export const THUMB_NAME = /^thumbs?\b/i;
/** A closed mitten whose repeats miss the length of the fingers by more than this does not fit. */
const MAX_FINGER_SCALE_ERROR = 0.1;

/** Each run keeps at least half of its rounds, so that a cuff is still a cuff. */
function scaleRounds(
  drafts: readonly DraftRow[],
  rounds: readonly SourceRow[],
  piece: Piece,
  scale: number,
): DraftRow[] {
  const runs = listRowRuns(piece, rounds).map((run) => ({
    ...run,
    minLength: run.period === 1 ? Math.ceil(run.rows.length / 2) : run.minLength,
  }));
  return resizeRowRuns(drafts, runs, (scale - 1) * rounds.length);
}

/** Plans a mitten or a fingerless mitt in rounds, with its thumb. Returns `null` for any other piece. */
export function planMitten(piece: Piece, statedMultiple: number, context: ResizeContext): MittenPlan | null {
  const thumb = context.pieces.find(({ name }) => THUMB_NAME.test(name));
  if (!thumb || !piece.isInRounds || listRepeatSteps(piece).length > 0) {
    return null;
  }
  const openings = piece.rows.map(({ stored, syntax }) => parseThumbOpening(stored.text, syntax, context.content));
  const openingIndex = openings.findIndex((candidate) => candidate !== null);
  const opening = openings[openingIndex];
  const [openingRow, palmRow] = piece.rows.slice(openingIndex);
  // A round that works into the chain with an instruction of its own depends on the length of that chain.
  if (!opening || !openingRow || palmRow?.syntax.nodes.filter(isStitchWork).length !== 1) {
    return null;
  }
  assertVerified(thumb);
  assertNoStitchPositions(thumb, context);
  const resizeThumb = planThumb(thumb, getValue(opening.chain), context);
  const width = planWidth(piece, { statedMultiple, palmCount: getProducedCount(palmRow) }, context);
  const bodyRows = width.stretch.rows.map(({ row }) => row);
  // The rounds on each side of the opening are scaled separately, so that it stays at the base of the thumb.
  const firstRows = bodyRows.filter(({ position }) => position <= openingRow.position);
  const lastRows = bodyRows.filter(({ position }) => position > openingRow.position);
  const [cuffRows, fingerRows] = width.crown?.isFirst ? [lastRows, firstRows] : [firstRows, lastRows];

  function resizeHand(scales: Scales): PieceDraft {
    const widened = width.resize(scales.stitches);
    const { addedOpeningCount } = resizeThumb(widened.scales);
    const withOpening = widened.rows.map((row) =>
      row.source === openingRow ? { ...row, text: widenThumbOpening(row.text, addedOpeningCount, context) } : row,
    );
    const withFingers = scaleRounds(withOpening, fingerRows, piece, scales.rows);
    const fingerScale = 1 + (withFingers.length - withOpening.length) / fingerRows.length;
    if (width.crown && Math.abs(fingerScale - scales.rows) > MAX_FINGER_SCALE_ERROR) {
      throw new ResizeError('sizeUnavailable', `the fingers grow by ${fingerScale} for a scale of ${scales.rows}`);
    }
    const rows = scaleRounds(withFingers, cuffRows, piece, scales.rows);
    return { ...widened, rows, scales: { ...widened.scales, rows: rows.length / piece.rows.length } };
  }

  return {
    hand: {
      stitchCount: width.stitchCount,
      rowCount: piece.rows.length,
      canScaleStitches: true,
      canScaleRows: true,
      resize: resizeHand,
    },
    thumb,
    resizeThumb: (scales) => resizeThumb(scales).draft,
  };
}
