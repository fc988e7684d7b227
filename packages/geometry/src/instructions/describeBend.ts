import type { PatternContent, PieceShape } from '@crochet/pattern';

import type { ShapedPiece } from '../assembly/piece';
import { describeDirection } from './describeDirection';
import { referToPiece } from './describeLocation';

/** Fabric keeps a smaller bend without a thread. */
const MIN_THREADED_BEND_DEGREES = 45;
/** On any other shape, a bend is only the drape in the image. */
const THREADED_SHAPES: readonly PieceShape[] = ['stuffed', 'firm', 'flattened'];
const WIRE_WORDS = /\b(?:wire|pipe cleaner)/i;
const BEND_WORDS = /\b(?:bend|curl|curve)/i;

/** Returns the step that holds the bend of `piece`, unless a wire or the note of its attachment does. */
export function describeBend(piece: ShapedPiece, content: PatternContent): string | undefined {
  const { bend, attach } = piece.definition;
  if (!bend || bend.degrees < MIN_THREADED_BEND_DEGREES || !THREADED_SHAPES.includes(piece.shape)) return undefined;
  if (BEND_WORDS.test(attach?.note ?? '') || content.notes.some((note) => WIRE_WORDS.test(note))) return undefined;
  return `To curve ${referToPiece(piece, content)} ${describeDirection(bend.toward, piece)}, weave matching yarn in and out along the inside of the curve, pull until it bends as in the picture, and knot it.`;
}
