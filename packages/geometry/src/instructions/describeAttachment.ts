import type { PatternContent } from '@crochet/pattern';

import { countCopiesPerParent, countInstances } from '../assembly/countCopies';
import { listLocations } from '../assembly/locations';
import type { ShapedPiece } from '../assembly/piece';
import { describeLocations, referToPiece } from './describeLocation';
import { describeDirection, formatCount, getPieceNoun } from './wording';

function describePose({ definition, join }: ShapedPiece, totalCount: number): string {
  const { direction, bend, attach } = definition;
  const isRadial = listLocations(attach?.at).some(({ around }) => around);
  const pairKind = totalCount > 1 ? 'mirrored' : 'single';
  const copyKind = isRadial ? 'radial' : pairKind;
  const subject = join === 'side' ? ', with Rnd 1 pointing' : ', pointing';
  return [
    direction && `${subject} ${describeDirection(direction, copyKind)}`,
    bend && `, curved ${describeDirection(bend.toward, copyKind)}`,
  ]
    .filter(Boolean)
    .join('');
}

function describeJoinedPart({ join, form, shape, closeEnd, fabric }: ShapedPiece): string {
  if (join === 'side') return shape === 'flat' ? 'the middle' : 'one side';
  if (join === 'edge') return 'one end';
  if (form.kind === 'flat') return join === 'start' ? 'the starting edge' : 'the last row';
  if (join === 'start') return fabric.start === 'line' ? 'the starting edge' : 'the starting end';
  return shape === 'flattened' || closeEnd ? 'the last round' : 'the open end';
}

/** Returns the instruction that sews `piece` to `parent`. */
export function describeAttachment(piece: ShapedPiece, parent: ShapedPiece, content: PatternContent): string {
  const { definition, join, shape } = piece;
  const at = definition.attach?.at;
  const [count, parentCount] = [countCopiesPerParent(piece), countInstances(parent, content)];
  const noun = getPieceNoun(definition, count);
  const pieces = parentCount > 1 ? `${formatCount(count)} ${noun}` : `the ${noun}`;
  const owner = referToPiece(parent, parentCount);
  const position = describeLocations(parent, at, { owner, isStrap: join === 'ends' });
  const pose = describePose(piece, count * parentCount);

  if (join === 'flap')
    return `Sew the starting edge of ${pieces} along the top of the back of ${owner}, and fold it over to the front.`;
  if (join === 'face')
    return `Lay ${pieces} ${position}${pose}, and sew in place around the ${shape === 'rolled' ? 'base' : 'edge'}.`;
  if (join === 'ends') {
    return `Pin ${count > 1 ? pieces : `the two ends of ${pieces}`} ${position}. Check that nothing is twisted, then sew the ends on firmly.`;
  }
  if ((at ?? 'end') === 'end' && piece.form.kind === 'tube' && parent.form.kind === 'tube' && !parent.closeEnd) {
    const stuffing = parent.shape === 'stuffed' ? ', and add more stuffing just before you close the seam' : '';
    return `Sew ${describeJoinedPart(piece)} of ${pieces} to the open end of ${owner}${join === 'side' || definition.bend ? pose : ''}${stuffing}.`;
  }
  return `Pin ${pieces} ${position}${pose}. Sew ${count * parentCount > 1 ? 'each' : 'it'} on by ${describeJoinedPart(piece)}.`;
}
