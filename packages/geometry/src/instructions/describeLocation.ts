import type { PieceLocation, PieceLocations } from '@crochet/pattern';

import { getRowRange, listLocations } from '../assembly/locations';
import type { ShapedPiece } from '../assembly/piece';
import { formatStitches, getPieceNoun, joinPhrases, joinWords } from './wording';

const TUBE_SIDES = { front: 'front', back: 'back', top: 'top', bottom: 'underside', left: 'left side', right: 'right side' };

/** Returns "the head", "each foot" or "the joined squares". */
export function referToPiece({ definition, shape }: ShapedPiece, copyCount: number): string {
  if (shape === 'pouch' || shape === 'folded') return 'the bag';
  if (definition.motifs || shape === 'pillow') return `the joined ${getPieceNoun(definition, 2)}`;
  return `${copyCount > 1 ? 'each' : 'the'} ${getPieceNoun(definition)}`;
}

function describeTubeEnd({ sheet, fabric, closeEnd, definition }: ShapedPiece, landmark: 'start' | 'end'): string {
  if (sheet && landmark === 'start') return 'the bottom';
  if (sheet) return closeEnd === 'gather' ? 'the top' : 'the top edge';
  if (landmark === 'end') return closeEnd ? 'the closed end' : 'the last round';
  if (fabric.start !== 'line') return 'the centre of Rnd 1';
  return definition.closeStart ? 'the closed starting edge' : 'the starting edge';
}

function describeLandmark(piece: ShapedPiece, { landmark = 'center', side, around }: PieceLocation): string {
  if (landmark === 'corners') return 'the corners';
  if (landmark === 'opening') return 'the opening';
  if (landmark === 'center') return piece.form.kind === 'flat' && (side ?? around) ? 'the edge' : 'the middle';
  if (piece.form.kind === 'tube') return describeTubeEnd(piece, landmark);
  if (piece.definition.motifs) return landmark === 'start' ? 'the bottom edge' : 'the top edge';
  if (piece.isInRounds) return landmark === 'start' ? 'the centre' : 'the edge';
  return landmark === 'start' ? 'the starting edge' : 'the last row';
}

function describeRows({ isInRounds }: ShapedPiece, [first, last]: readonly [number, number], isBetween: boolean): string {
  const unit = isInRounds ? 'Rnd' : 'Row';
  if (isBetween) return `between ${unit}s ${last} and ${last + 1}`;
  return first === last ? `on ${unit} ${first}` : `over ${unit}s ${first}–${last}`;
}

function describeSide({ form }: ShapedPiece, { side, stitch }: PieceLocation): string | undefined {
  if (stitch) return `at stitch ${Math.round(stitch)}`;
  if (side === 'sides') return 'on opposite sides';
  return side && (form.kind === 'flat' ? `at the ${side}` : `on the ${TUBE_SIDES[side]}`);
}

function describeOffset(offset: number, side: PieceLocation['side']): string {
  const isOnFlank = side === 'left' || side === 'right' || side === 'sides';
  const directions = isOnFlank ? ['towards the front', 'towards the back'] : ['right of centre', 'left of centre'];
  return joinWords(formatStitches(Math.abs(offset)), directions[offset > 0 ? 0 : 1]);
}

function describeOne(piece: ShapedPiece, location: PieceLocation, owner: string | undefined, isBetween: boolean): string {
  const { offset, rise, apart, around, scatter, side } = location;
  const range = getRowRange(location);
  const place = range ? describeRows(piece, range, isBetween) : `at ${describeLandmark(piece, location)}`;
  const risenPlace = rise ? place.replace(/^\w+/, `${formatStitches(Math.abs(rise))} ${rise > 0 ? 'above' : 'below'}`) : place;
  const sidePhrase = around ? undefined : describeSide(piece, location);
  const [firstPhrase, secondPhrase] = side && sidePhrase ? [sidePhrase, risenPlace] : [risenPlace, sidePhrase];
  return [ joinWords(firstPhrase, owner && `of ${owner}`), secondPhrase,
    offset && !around && describeOffset(offset, side),
    apart && `${formatStitches(apart)} apart`,
    around && 'evenly spaced',
    scatter && 'scattered evenly',
  ]
    .filter(Boolean)
    .join(', ');
}

/** Returns "over Rnds 6–10 of the head, on opposite sides". `owner` is the phrase that names `piece`. */
export function describeLocations(piece: ShapedPiece, locations: PieceLocations | undefined, owner?: string, isBetween = false): string {
  const phrases = listLocations(locations).map((location, index) => describeOne(piece, location, index === 0 ? owner : undefined, isBetween));
  return joinPhrases(phrases);
}
