import type { PieceLocation } from '@crochet/pattern';

import { getWholeRound } from './locations';
import type { ShapedPiece } from './piece';
import { createTrack } from './tracks';

/** An open end encircles a round of its parent when it has at least this fraction of that round's perimeter. */
const MIN_ENCIRCLING_FRACTION = 0.75;

export function getJoinedPerimeter({ form, join }: ShapedPiece): number {
  return form.kind === 'tube' ? form.getPerimeterAt(join === 'start' ? 0 : form.length) : 0;
}

/** Returns true when `location` is a whole round of `parent` that the joined end of `piece` spans, as a hat or a lid does. */
export function encirclesRound(piece: ShapedPiece, parent: ShapedPiece, location: PieceLocation): boolean {
  if (parent.form.kind !== 'tube' || getWholeRound(location) === undefined) return false;
  const level = createTrack(parent, location, 0.5).getPoint(0).y;
  return getJoinedPerimeter(piece) >= MIN_ENCIRCLING_FRACTION * parent.form.getPerimeterAt(level);
}
