import type { Piece, PieceResizer } from '../piece';
import type { ResizeContext } from '../ResizeContext';
import { ResizeError } from '../ResizeError';
import { planLength } from '../rows/planLength';
import type { RowStretch } from '../rows/planStretch';
import { planWidth } from './planWidth';

interface StraightPieceOptions {
  isHat: boolean;
  statedMultiple: number;
}

/** The share of its rounds that a crown adds to the height of a hat. A flat base adds none. */
const CROWN_HEIGHT_SHARE = 0.6;

/** False for the rounds of an oval base or a flared brim. */
function addsHeight({ parts, shaping }: RowStretch): boolean {
  return shaping
    ? shaping.producedCount < shaping.previousCount
    : parts.every(({ edgeIndex }) => edgeIndex === undefined);
}

/** @throws {ResizeError} When `piece` is not a rectangle or a tube, or its rows cannot be widened. */
export function planStraightPiece(
  piece: Piece,
  { isHat, statedMultiple }: StraightPieceOptions,
  context: ResizeContext,
): PieceResizer {
  const width = planWidth(piece, { statedMultiple }, context);
  const { crown, stretch } = width;
  const length = planLength(
    piece,
    stretch.rows.filter(addsHeight).map(({ row }) => row),
  );
  if (isHat && crown && length.kind === 'fixed') {
    throw new ResizeError('fixedDesign', 'the depth of the hat cannot change with its circumference');
  }
  const crownShare = isHat ? CROWN_HEIGHT_SHARE : 0;
  const rowCount = length.rowCount + crownShare * (crown?.rounds.length ?? 0);
  return {
    stitchCount: width.stitchCount,
    rowCount,
    canScaleStitches: true,
    canScaleRows: length.kind === 'scalable',
    resize: (scales, lengthScale) => {
      const widened = width.resize(scales.stitches);
      const addedCrownHeight = crownShare * (widened.rows.length - piece.rows.length);
      const { draft, addedCount } = length.resize(
        widened,
        (scales.rows - 1) * rowCount - addedCrownHeight,
        lengthScale,
      );
      return { ...draft, scales: { ...draft.scales, rows: 1 + (addedCount + addedCrownHeight) / rowCount } };
    },
  };
}
