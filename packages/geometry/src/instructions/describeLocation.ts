import type { PieceLocation, PieceLocations } from '@crochet/pattern';

import { getRowRange, listLocations } from '../assembly/locations';
import type { ShapedPiece } from '../assembly/piece';
import { getItem } from '../chart/numbers';
import { formatStitches, getPieceNoun, joinPhrases, joinWords } from './wording';

interface LocationWording {
  /** The phrase that names the piece, where the context does not. */
  owner?: string;
  isBetweenRows?: boolean;
  isStrap?: boolean;
}

const TUBE_SIDES = {
  front: 'front',
  back: 'back',
  top: 'top',
  bottom: 'underside',
  left: 'left side',
  right: 'right side',
};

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

function describeRows(
  { isInRounds }: ShapedPiece,
  [first, last]: readonly [number, number],
  isBetween: boolean,
): string {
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

/** Returns the phrases of one location. The first is the one that can be followed by "of the head". */
function listPhrases(
  piece: ShapedPiece,
  location: PieceLocation,
  { isBetweenRows = false, isStrap }: LocationWording,
): string[] {
  const { offset, rise, apart, around, scatter, side } = location;
  const range = getRowRange(location);
  const place = range ? describeRows(piece, range, isBetweenRows) : `at ${describeLandmark(piece, location)}`;
  const risenPlace = rise
    ? place.replace(/^\w+/, `${formatStitches(Math.abs(rise))} ${rise > 0 ? 'above' : 'below'}`)
    : place;
  const sidePhrase = around ? undefined : describeSide(piece, location);
  return [
    ...(side ? [sidePhrase, risenPlace] : [risenPlace, sidePhrase]),
    offset && !around && describeOffset(offset, side),
    apart && joinWords(isStrap && 'with the ends', formatStitches(apart), 'apart'),
    around && 'evenly spaced',
    scatter && 'scattered evenly',
  ].filter((phrase) => typeof phrase === 'string');
}

/** Returns "on opposite sides of the head, over Rnds 6–10". What all of several locations share is said once. */
export function describeLocations(
  piece: ShapedPiece,
  locations: PieceLocations | undefined,
  wording: LocationWording,
): string {
  const phraseLists = listLocations(locations).map((location) => listPhrases(piece, location, wording));
  const firstPhrases = getItem(phraseLists, 0);
  const leadingPhrase = getItem(firstPhrases, 0);
  const shared = firstPhrases.filter((phrase) => phraseLists.every((phrases) => phrases.includes(phrase)));
  const distinct = joinPhrases(
    phraseLists.map((phrases) => phrases.filter((phrase) => !shared.includes(phrase)).join(', ') || 'in the centre'),
  );
  const ordered = shared.includes(leadingPhrase) ? [...shared, distinct] : [distinct, ...shared];
  const text = (phraseLists.length === 1 ? firstPhrases : ordered).join(', ');
  return joinWords(leadingPhrase, wording.owner && `of ${wording.owner}`) + text.slice(leadingPhrase.length);
}
