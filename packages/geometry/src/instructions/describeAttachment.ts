import type { PatternContent } from '@crochet/pattern';

import { countCopiesPerParent, countInstances } from '../assembly/countCopies';
import { encirclesRound } from '../assembly/encirclesRound';
import { listLocations } from '../assembly/locations';
import type { ShapedPiece } from '../assembly/piece';
import { getStitchSize } from '../measurement/stitchSize';
import { describeBend } from './describeBend';
import { describeDirection, describeFacing } from './describeDirection';
import { describeLocations, referToPiece } from './describeLocation';
import { statesSeam } from './notes';
import { spellNumber, getPieceNoun, joinClauses, joinWords } from './wording';

/** A smaller `cup` needs no shaping by hand. */
const MIN_MENTIONED_CUP = 0.4;
const POCKET_NAME = /\bpocket$/i;

function describeHeading(piece: ShapedPiece): string | undefined {
  const { direction } = piece.definition;
  if (piece.join !== 'side') return direction && `pointing ${describeDirection(direction, piece)}`;
  if (piece.form.kind === 'flat') return undefined;
  const heading = describeDirection(direction ?? 'up', piece);
  return heading === 'up' ? 'with Rnd 1 at the top' : `with Rnd 1 pointing ${heading}`;
}

/** Describes a bend that has no step of its own. */
function describeCurve(piece: ShapedPiece, content: PatternContent): string | undefined {
  const { bend } = piece.definition;
  return bend && !describeBend(piece, content) ? `curving ${describeDirection(bend.toward, piece)}` : undefined;
}

function describeJoinedPart({ join, form, shape, closeEnd, fabric }: ShapedPiece): string {
  if (join === 'edge') return fabric.start === 'ring' ? 'the edge' : 'one end';
  if (form.kind === 'flat') return join === 'start' ? 'the starting edge' : 'the last row';
  if (join === 'start') return fabric.start === 'line' ? 'the starting edge' : 'the starting end';
  return shape === 'flattened' || closeEnd ? 'the last round' : 'the open end';
}

function describeSeam(piece: ShapedPiece): string {
  if (piece.join === 'side') return 'firmly where the two pieces touch';
  return `${piece.shape === 'flattened' ? 'through both layers of' : 'by'} ${describeJoinedPart(piece)}`;
}

function describeAppliqueSeam({ definition, shape }: ShapedPiece): string {
  if (POCKET_NAME.test(definition.name)) return 'along its sides and bottom, leaving the top open';
  return `around the ${shape === 'rolled' ? 'base' : 'edge'}`;
}

function describeSewing(piece: ShapedPiece, pronoun: string): string {
  const { facing, cup = 0 } = piece.definition;
  const isFlat = piece.shape === 'flat' || piece.shape === 'flattened';
  const orientation = isFlat && facing && `with a flat side facing ${describeFacing(facing)}`;
  return joinWords(
    `${joinClauses(`Sew ${pronoun} on ${describeSeam(piece)}`, orientation)}.`,
    Math.abs(cup) >= MIN_MENTIONED_CUP && 'Curve the seam a little, so that the piece cups.',
  );
}

function encirclesParent(piece: ShapedPiece, parent: ShapedPiece): boolean {
  const locations = listLocations(piece.definition.attach?.at);
  return piece.join === 'end' && locations.every((location) => encirclesRound(piece, parent, location));
}

/** Returns true when the piece covers the open end of `parent`, as a head covers a neck. */
export function closesParent({ definition, form }: ShapedPiece, parent: ShapedPiece): boolean {
  return (
    (definition.attach?.at ?? 'end') === 'end' &&
    form.kind === 'tube' &&
    parent.form.kind === 'tube' &&
    !parent.closeEnd
  );
}

/** Returns the instruction that sews `piece` to `parent`. */
export function describeAttachment(piece: ShapedPiece, parent: ShapedPiece, content: PatternContent): string {
  const { definition, join } = piece;
  const [count, parentCount] = [countCopiesPerParent(piece), countInstances(parent, content)];
  const pieces = `${parentCount > 1 ? spellNumber(count) : 'the'} ${getPieceNoun(definition, count)}`;
  const pronoun = count * parentCount > 1 ? 'each' : 'it';
  const owner = referToPiece(parent, content);
  const curve = describeCurve(piece, content);
  const pose = joinClauses(describeHeading(piece), curve);
  const stitchWidthMm = getStitchSize(content).widthMm;
  const describePosition = (wording: { pose?: string; isStrap?: boolean }): string =>
    describeLocations(parent, definition.attach?.at, {
      owner,
      stitchWidthMm,
      namesCenter: !wording.isStrap,
      ...wording,
    });

  if (join === 'flap') {
    return `Sew the starting edge of ${pieces} along the top of the back of ${owner}, and fold it over to the front.`;
  }
  if (statesSeam(definition.attach?.note)) {
    return `${join === 'face' ? 'Lay' : 'Pin'} ${pieces} ${describePosition({ pose, isStrap: join === 'ends' })}.`;
  }
  if (join === 'face') {
    return `Lay ${pieces} ${describePosition({ pose })}. Sew ${pronoun} in place ${describeAppliqueSeam(piece)}.`;
  }
  if (join === 'ends') {
    const positionNamesEnds = listLocations(definition.attach?.at).some(({ apart }) => apart);
    return `Pin ${count > 1 || positionNamesEnds ? pieces : `the two ends of ${pieces}`} ${describePosition({ isStrap: true })}. Check that nothing is twisted, then sew the ends on firmly.`;
  }
  if (encirclesParent(piece, parent)) {
    return `Centre ${pieces} ${describePosition({})}, and sew ${pronoun} on all the way round.`;
  }
  if (closesParent(piece, parent)) {
    const seam =
      join === 'side'
        ? `Rest ${pieces} on the open end of ${owner}, ${pose}. Sew all the way round`
        : joinClauses(`Sew ${describeJoinedPart(piece)} of ${pieces} to the open end of ${owner}`, curve);
    return `${joinClauses(seam, parent.shape === 'stuffed' && 'and add more stuffing just before you close the seam')}.`;
  }
  return `Pin ${pieces} ${describePosition({ pose })}. ${describeSewing(piece, pronoun)}`;
}
