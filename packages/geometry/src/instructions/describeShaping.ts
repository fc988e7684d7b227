import type { PatternContent } from '@crochet/pattern';

import { countInstances } from '../assembly/countCopies';
import { listColorKeys } from '../assembly/listWorkedPieces';
import type { ShapedPiece } from '../assembly/piece';
import { referToPiece } from './describeLocation';
import { addNote, statesSeam } from './notes';
import { getPieceNoun } from './wording';

function describeSeams(piece: ShapedPiece, content: PatternContent): string | undefined {
  const { definition, shape, form } = piece;
  const { motifs, seam, flapRows } = definition;
  const isSeveral = countInstances(piece, content) > 1;
  const fabric = `${isSeveral ? 'each' : 'the'} ${motifs ? 'panel' : getPieceNoun(definition)}`;
  const panels = `${isSeveral ? 'each pair of' : 'the two'} ${motifs ? 'panels' : getPieceNoun(definition, 2)}`;
  const seamPosition = content.category === 'gloves' ? '' : ', with the seam at the back';
  switch (shape) {
    case 'tube':
      return seam === 'sides' || motifs
        ? `Sew the two side edges of ${fabric} together to form a tube${seamPosition}.`
        : `Sew the last row of ${fabric} to its starting edge, stitch for stitch, to form a tube${seamPosition}.`;
    case 'folded':
      return flapRows
        ? `Keep the last ${flapRows} rows of ${fabric} free for the flap. Fold the rest in half, right side out, and sew up both sides. Fold the flap over the front.`
        : `Fold ${fabric} in half, right side out, so that its top and bottom edges meet, and sew up both sides.`;
    case 'pouch':
      return `Hold ${panels} together, right sides out, and whipstitch ${form.kind === 'tube' ? 'both sides and the bottom' : 'around the edge, leaving the top third open'}.`;
    case 'pillow':
      return `Hold ${panels} together, right sides out, and whipstitch three quarters of the way around. Stuff evenly, then close the seam.`;
    case 'coil':
      return `Twist ${fabric} into a corkscrew with your fingers.`;
    case 'rolled':
      return `Roll up ${fabric} along its starting edge, and stitch through the base as you go.`;
    default:
      return undefined;
  }
}

function describeClosure(closure: 'gather' | 'seam' | undefined, edge: string): string | undefined {
  if (closure === 'seam') return `Press the ${edge} flat and sew it closed.`;
  return (
    closure &&
    `Weave a length of yarn in and out of the ${edge}, pull it tight to close the hole and secure it on the inside.`
  );
}

/** Returns the steps that give `piece` its shape once it is crocheted. */
export function describeShaping(piece: ShapedPiece, content: PatternContent): string[] {
  const { definition, sheet, fabric } = piece;
  const { closeStart, closeEnd, lobes, pinch, cuffCm, note } = definition;
  const noun = getPieceNoun(definition);
  const yarn = listColorKeys(fabric)[0] ?? 'matching yarn';
  const pinchedPart =
    piece.shape === 'tube' ? `the front of the ${noun}, opposite the seam,` : `the middle of the ${noun}`;
  const [firstStep, ...otherSteps] = [
    describeSeams(piece, content),
    describeClosure(closeStart, sheet ? 'bottom edge' : `starting edge of the ${noun}`),
    sheet ? describeClosure(closeEnd, 'top edge') : undefined,
    lobes &&
      `Thread a long length of ${yarn} through the centre of the ${noun}. Take it around the outside and through the centre again ${lobes} times, pulling it tight to form even segments, and knot it underneath.`,
    pinch &&
      `Pinch ${pinchedPart} into pleats, wind ${yarn} firmly around them about ten times, and secure the ends at the back.`,
    cuffCm && `Fold ${cuffCm} cm at the open edge of ${referToPiece(piece, content)} to the outside.`,
  ].filter((step) => typeof step === 'string');
  return [addNote(statesSeam(note) ? undefined : firstStep, note), ...otherSteps].filter(Boolean);
}
