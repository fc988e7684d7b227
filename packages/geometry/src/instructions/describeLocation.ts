import type { Category, PatternContent, PieceLocation, PieceLocations } from '@crochet/pattern';

import { countInstances, countPositionsOn } from '../assembly/countCopies';
import { getRowRange, listLocations } from '../assembly/locations';
import type { ShapedPiece } from '../assembly/piece';
import { getItem } from '../math/lists';
import { MM_PER_CM, roundSizeCm } from '../math/units';
import { isMirrored } from './describeDirection';
import { spellNumber, formatStitches, getPieceNoun, joinClauses, joinPhrases, joinWords } from './wording';

interface LocationWording {
  stitchWidthMm: number;
  /** The phrase that names the piece, where the context does not. */
  owner?: string;
  /** Clauses that apply at every location, such as "pointing down". */
  pose?: string;
  isBetweenRows?: boolean;
  isStrap?: boolean;
  /** True for a piece, which is wide enough that a distance could be taken from its edge. */
  namesCenter?: boolean;
}

const TUBE_SIDES = {
  front: 'front',
  back: 'back',
  top: 'top',
  bottom: 'underside',
  left: 'left-hand side',
  right: 'right-hand side',
};
const MIRRORED_TUBE_SIDES = { ...TUBE_SIDES, left: 'inner side', right: 'outer side' };
/** What the main piece is called once its flat fabric is seamed and closed at one end. */
const SEAMED_ITEM_NOUNS: Partial<Record<Category, string>> = { hats: 'hat', bags: 'bag' };
/** A greater `rise` is stated in centimeters, since stitches cannot be counted across rows. */
const MAX_RISE_IN_STITCHES = 3.5;
const FIRST_WORD = /^\w+/;
const LEADING_DIGIT = /^\d/;

/** Returns "the head", "each foot" or "the joined squares". */
export function referToPiece(piece: ShapedPiece, content: PatternContent): string {
  const { definition, shape, parent } = piece;
  const article = countInstances(piece, content) > 1 ? 'each' : 'the';
  const isClosedTube = shape === 'tube' && (definition.closeStart ?? definition.closeEnd) !== undefined;
  const itemNoun = content.category && SEAMED_ITEM_NOUNS[content.category];
  if (itemNoun && !parent && (isClosedTube || shape === 'pouch' || shape === 'folded')) return `${article} ${itemNoun}`;
  if (definition.motifs || shape === 'pillow' || shape === 'pouch') {
    return `${article === 'each' ? 'each set of' : 'the'} joined ${getPieceNoun(definition, 2)}`;
  }
  return `${article} ${getPieceNoun(definition)}`;
}

function describeTubeEnd({ sheet, fabric, closeEnd, definition }: ShapedPiece, landmark: 'start' | 'end'): string {
  if (sheet && landmark === 'start') return 'the bottom';
  if (sheet) return closeEnd === 'gather' ? 'the top' : 'the top edge';
  if (landmark === 'end') return closeEnd ? 'the closed end' : 'the last round';
  if (fabric.start === 'oval') return 'the middle of the starting chain';
  if (fabric.start === 'ring') return 'the centre of Rnd 1';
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

function getRowUnit({ isInRounds }: ShapedPiece): string {
  return isInRounds ? 'Rnd' : 'Row';
}

function describeRows(piece: ShapedPiece, [first, last]: readonly [number, number], isBetween: boolean): string {
  const unit = getRowUnit(piece);
  if (isBetween) return `between ${unit}s ${last} and ${last + 1}`;
  return first === last ? `on ${unit} ${first}` : `over ${unit}s ${first}–${last}`;
}

function describeRise(rise: number, { stitchWidthMm, namesCenter }: LocationWording): string {
  const [distance, direction] = [Math.abs(rise), rise > 0 ? 'above' : 'below'];
  if (distance <= MAX_RISE_IN_STITCHES) return `${formatStitches(distance)} ${direction}`;
  return joinWords(namesCenter && 'centred', `${roundSizeCm((distance * stitchWidthMm) / MM_PER_CM)} cm`, direction);
}

function describeLevel(piece: ShapedPiece, location: PieceLocation, wording: LocationWording): string {
  const { isBetweenRows = false, isStrap } = wording;
  const { rise } = location;
  const range = getRowRange(location);
  if (range && isStrap && countPositionsOn(piece, location) === 1) {
    return `on ${getRowUnit(piece)}s ${range.join(' and ')}`;
  }
  const level = range ? describeRows(piece, range, isBetweenRows) : `at ${describeLandmark(piece, location)}`;
  return rise ? level.replace(FIRST_WORD, describeRise(rise, wording)) : level;
}

function describeSide(piece: ShapedPiece, { side, stitch, apart }: PieceLocation, isStrap = false): string | undefined {
  if (stitch) return `at stitch ${Math.round(stitch)}`;
  if (side === 'sides') return apart && !isStrap ? 'in pairs on opposite sides' : 'on opposite sides';
  const tubeSides = isMirrored(piece) ? MIRRORED_TUBE_SIDES : TUBE_SIDES;
  return side && (piece.form.kind === 'flat' ? `at the ${side}` : `on the ${tubeSides[side]}`);
}

function describeOffset(offset: number, side: PieceLocation['side']): string {
  const isOnFlank = side === 'left' || side === 'right' || side === 'sides';
  const directions = isOnFlank ? ['towards the front', 'towards the back'] : ['right of centre', 'left of centre'];
  return joinWords(formatStitches(Math.abs(offset)), directions[offset > 0 ? 0 : 1]);
}

function describeSpacing(apart: number, { isStrap, namesCenter }: LocationWording): string {
  return joinWords(isStrap ? 'with the ends' : namesCenter && 'with centres', formatStitches(apart), 'apart');
}

/** Returns the phrases of one location. The first is the one that can be followed by "of the head". */
function listPhrases(piece: ShapedPiece, location: PieceLocation, wording: LocationWording): string[] {
  const { offset, apart, around, scatter, side } = location;
  // Such a pair is only measured over the top: eyes and cheeks end up on the flanks.
  const straddlesTop = piece.form.kind === 'tube' && side === 'top' && apart !== undefined;
  const levelPhrase = describeLevel(piece, location, wording);
  const sidePhrase = around || straddlesTop ? undefined : describeSide(piece, location, wording.isStrap);
  return [
    ...(side ? [sidePhrase, levelPhrase] : [levelPhrase, sidePhrase]),
    offset && !around && describeOffset(offset, side),
    apart && joinWords(describeSpacing(apart, wording), straddlesTop && 'across the top'),
    around && 'evenly spaced',
    scatter && 'scattered evenly',
  ].filter((phrase) => typeof phrase === 'string');
}

function formatPhrases([leadingPhrase, ...otherPhrases]: readonly string[], { owner, pose }: LocationWording): string {
  return joinClauses(joinWords(leadingPhrase, owner && `of ${owner}`), ...otherPhrases, pose);
}

/** Returns "on Rnds 5, 7 and 9" when `locations` are single rows and equal in every other field. */
function describeRowSeries(piece: ShapedPiece, locations: readonly PieceLocation[]): string | undefined {
  const rowNumbers = locations.map(({ round, row }) => round ?? row);
  const variants = new Set(locations.map(({ round, row, ...otherFields }) => JSON.stringify(otherFields)));
  const isSeries = variants.size === 1 && rowNumbers.every((rowNumber) => typeof rowNumber === 'number');
  return isSeries && !getItem(locations, 0).rise
    ? `on ${getRowUnit(piece)}s ${joinPhrases(rowNumbers.map(String))}`
    : undefined;
}

function describeCopyCount(piece: ShapedPiece, location: PieceLocation, { isStrap }: LocationWording): string {
  const positionCount = countPositionsOn(piece, location);
  if (isStrap) return spellNumber(Math.ceil(positionCount / 2));
  return positionCount === 2 ? 'a pair' : spellNumber(positionCount);
}

/** States what all of `locations` share, then after a colon the number of copies at each. */
function describeLocationList(
  piece: ShapedPiece,
  locations: readonly PieceLocation[],
  wording: LocationWording,
): string {
  const phraseLists = locations.map((location) => listPhrases(piece, location, wording));
  const firstPhrases = getItem(phraseLists, 0);
  const shared = firstPhrases.filter((phrase) => phraseLists.every((phrases) => phrases.includes(phrase)));
  const items = locations.map((location, index) => {
    const distinct = getItem(phraseLists, index).filter((phrase) => !shared.includes(phrase));
    const text = joinClauses(...distinct) || 'in the centre';
    return joinWords(describeCopyCount(piece, location, wording), LEADING_DIGIT.test(text) && 'placed', text);
  });
  const opening = shared.includes(getItem(firstPhrases, 0))
    ? formatPhrases(shared, wording)
    : joinClauses(wording.owner && `on ${wording.owner}`, ...shared, wording.pose);
  return `${opening || 'as follows'}: ${joinPhrases(items)}`;
}

/** Returns "on opposite sides of the head, over Rnds 6–10". The result can end in a list, so it must end its sentence. */
export function describeLocations(
  piece: ShapedPiece,
  pieceLocations: PieceLocations | undefined,
  wording: LocationWording,
): string {
  const locations = listLocations(pieceLocations);
  const firstLocation = getItem(locations, 0);
  const phrases = listPhrases(piece, firstLocation, wording);
  if (locations.length === 1) return formatPhrases(phrases, wording);
  const rowSeries = !wording.isBetweenRows && describeRowSeries(piece, locations);
  if (!rowSeries) return describeLocationList(piece, locations, wording);
  const firstLevel = describeLevel(piece, firstLocation, wording);
  return formatPhrases(
    phrases.map((phrase) => (phrase === firstLevel ? rowSeries : phrase)),
    wording,
  );
}
