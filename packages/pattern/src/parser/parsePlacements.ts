import type { StitchDefinition } from '../stitches/stitchTable';
import { createPlacement } from './nodes';
import { parseExtent } from './parseExtent';
import { parseLoop } from './parseLoop';
import { parsePosition, parseSecondSide, skipDescription } from './parsePosition';
import type { Loop, Placement } from './syntaxTree';
import { createWordSet, type TokenStream } from './TokenStream';

const PREPOSITIONS = createWordSet('in over on at under through from');
/** These introduce a position only before a position word: "around next dc", but not "around". */
const WEAK_PREPOSITIONS = createWordSet('around across for along');
const POSITION_WORDS = createWordSet('each next first last same post all rem any');
const EDGE_PREPOSITIONS = createWordSet('along down up across around on');
const PIECE_MODIFIERS = createWordSet('next other right left');
const PIECE_NOUNS = createWordSet('leg arm foot body head ear piece finger thumb sleeve');
const CIRCLE_NOUNS = createWordSet('ring rnd');
const EVENLY_WORDS = createWordSet('evenly spaced');
const EDGE_END_WORDS = createWordSet('then turn working join');
const NON_EDGE_WORDS = createWordSet(`
  to until row rnd ch and then turn join in with entire whole ending end working rep change for blo flo fo x foundation st sp ring a at do not leave make place stuff but while you you'll there now total`);

export interface PlacementList {
  placements: Placement[];
  loop: Loop | null;
}

/** Parses "evenly along the edge" or "down side of ribbing", which name no stitch of the previous row. */
function parseEdgePlacement(stream: TokenStream): Placement | null {
  const { start } = stream.peek();
  const nounOffset = stream.isAtAny(PIECE_MODIFIERS, 1) || stream.peek(1).kind === 'ordinal' ? 2 : 1;
  const isPiece = stream.isAtAny(PIECE_NOUNS, nounOffset) && (stream.isAtAny(EDGE_PREPOSITIONS) || stream.isAt('in'));
  const isEdge =
    stream.isAtAny(EDGE_PREPOSITIONS) &&
    stream.peek(1).kind === 'word' &&
    !stream.isAtAny(NON_EDGE_WORDS, 1) &&
    !stream.isAtAny(POSITION_WORDS, 1);
  if (!stream.isAtAny(EVENLY_WORDS) && !isEdge && !isPiece) {
    return null;
  }
  let namesEdge = false;
  while (
    !stream.isAtClauseEnd() &&
    !stream.isAtAny(EDGE_END_WORDS) &&
    !(stream.isAt('and') && stream.peek(1).kind !== 'word')
  ) {
    const { text } = stream.next();
    namesEdge ||= !EVENLY_WORDS.has(text) && text !== 'around';
  }
  return createPlacement('evenly', namesEdge ? 'elsewhere' : 'stitch', { start, end: stream.getEnd() });
}

export function parseExtentPlacement(stream: TokenStream): Placement | null {
  const { start } = stream.peek();
  const extent = parseExtent(stream);
  return extent && { ...createPlacement('each', 'stitch', { start, end: stream.getEnd() }), extent };
}

/** Parses "between next 2 dc". */
function parseBetweenPlacement(stream: TokenStream): Placement | null {
  const startIndex = stream.index;
  const { start } = stream.peek();
  const sides = stream.accept('between') ? parsePosition(stream) : null;
  if (!sides) {
    return stream.backtrack(startIndex);
  }
  const isAtHook = parseSecondSide(stream, sides);

  const placement = createPlacement(isAtHook ? 'next' : sides.position, 'between', { start, end: stream.getEnd() });
  placement.target.stitch = sides.target.kind === 'stitch' ? sides.target.stitch : null;
  placement.target.isAtHook = isAtHook;

  return placement;
}

/** True at "across 8 sts," in the middle of a row. At the end of the text, that number is the total. */
function isAtCountedAcross(stream: TokenStream): boolean {
  if (!stream.isAt('across') || stream.peek(1).kind !== 'number' || !stream.isAtClauseEnd(3)) {
    return false;
  }
  return (stream.isAt('st', 2) || stream.peek(2).stitch?.group === 'basic') && !stream.isAt('', 4);
}

function acceptPreposition(stream: TokenStream, stitch: StitchDefinition | null): boolean {
  if (stream.acceptAny(PREPOSITIONS) || stream.acceptSequence('all', 'in')) {
    return true;
  }
  if (stream.isAt('to')) {
    return stitch?.id === 'slst' && !stream.isAt('last', 1) && !stream.isAt('end', 1) && stream.accept('to');
  }
  const isBeforeCount =
    (stream.peek(1).kind === 'number' && stream.isAt('st', 2) && (stream.isAt('for') || stitch?.id === 'custom')) ||
    isAtCountedAcross(stream);
  const isPost = Boolean(stitch?.post) && !stream.isAtClauseEnd(1);
  return (stream.isAtAny(POSITION_WORDS, 1) || isBeforeCount || isPost) && stream.acceptAny(WEAK_PREPOSITIONS);
}

/** Parses "in back loop of next st". The preposition is optional before a position word: "1 sc next st". */
function parsePositionPlacement(
  stream: TokenStream,
  stitch: StitchDefinition | null,
  list: PlacementList,
): Placement | null {
  const startIndex = stream.index;
  const { start } = stream.peek();
  if (stream.acceptSequence('per', 'st')) {
    return { ...createPlacement('each', 'stitch', { start, end: stream.getEnd() }), hasEach: true };
  }
  const hasLeadingEach = stream.isAt('in', 1) && stream.isAtAny(POSITION_WORDS, 2) && stream.accept('each');
  const hasPreposition = acceptPreposition(stream, stitch) || (list.loop !== null && stream.accept('of'));
  const isPosition = hasPreposition || stream.isAtAny(POSITION_WORDS) || stream.peek().kind === 'ordinal';
  const placement = isPosition ? parsePosition(stream) : null;
  if (!placement) {
    return stream.backtrack(startIndex);
  }
  if (placement.target.kind === 'elsewhere') {
    skipDescription(stream);
  }
  placement.start = start;
  placement.hasEach ||= hasLeadingEach;
  return placement;
}

/** Parses the position after "and", whose preposition and position word are optional: "and ch-1 sp". */
function parseConjoinedPlacement(stream: TokenStream, previous: Placement, list: PlacementList): Placement | null {
  const startIndex = stream.index;
  if (!stream.accept('and') && !stream.accept('or') && !stream.accept('/')) {
    return null;
  }
  list.loop = parseLoop(stream) ?? list.loop;
  const placement = parsePositionPlacement(stream, null, list) ?? parseExtentPlacement(stream);
  if (placement) {
    return placement;
  }
  const noun = stream.peek().kind === 'number' ? null : parsePosition(stream);
  const isChainNoun = stream.isAt('ch', -1) && previous.position === 'each';
  const isStitchNoun = noun?.target.kind === 'stitch' && previous.position === 'each' && !stream.isAt('in');
  if (!noun || !(stream.isAt('sp', -1) || isChainNoun || (isStitchNoun && noun.target.stitch?.id !== 'slst'))) {
    return stream.backtrack(startIndex);
  }
  return previous.position === 'each' ? { ...noun, position: 'each', hasEach: true, extent: previous.extent } : noun;
}

/** Adds `placement` to `placements`. "In each st and in each sp" and "around in each st" become one placement. */
export function appendPlacement(placements: Placement[], placement: Placement): void {
  const previous = placements.at(-1);
  if (previous?.position !== 'each' || placement.position !== 'each' || previous.extent?.kind !== 'end') {
    placements.push(placement);
    return;
  }
  const kinds = [previous.target.kind, placement.target.kind];
  if (!previous.hasEach) {
    previous.target = placement.target;
  } else if (placement.hasEach || placement.target.kind !== 'stitch' || placement.target.stitch) {
    if (kinds.includes('elsewhere')) {
      previous.target.kind = 'elsewhere';
    } else if (kinds[0] !== kinds[1]) {
      previous.target.kind = kinds.includes('chain') ? 'stitchOrChain' : 'stitchOrSpace';
    }
    previous.target.stitch = null;
    previous.target.chainLength = null;
  }
  previous.extent = placement.extent;
  previous.end = placement.end;
}

/** Parses the "in a circle" or "in the round" that translated patterns write for "around". */
function parseCircularExtent(stream: TokenStream): Placement | null {
  const { start } = stream.peek();
  const nounOffset = stream.isAt('a', 1) ? 2 : 1;
  if (!stream.isAt('in') || !stream.isAtAny(CIRCLE_NOUNS, nounOffset) || !stream.isAtClauseEnd(nounOffset + 1)) {
    return null;
  }
  stream.index += nounOffset + 1;
  return createPlacement('each', 'stitch', { start, end: stream.getEnd() });
}

/** Parses the extent after a position. "In next st around" and "in 1 st around" then mean every stitch. */
function parseTrailingExtent(stream: TokenStream, placement: Placement, placements: Placement[]): void {
  const following = parseExtentPlacement(stream) ?? parseCircularExtent(stream);
  if (!following) {
    return;
  }
  if (placement.position === 'fromHook') {
    placements.push(following);
    return;
  }
  placement.isNextToEnd = placement.position === 'next' && following.extent?.kind === 'end';
  if (placement.position === 'each' || (placement.position === 'next' && (placement.count?.values[0] ?? 1) === 1)) {
    placement.count = null;
    placement.position = placement.target.kind === 'ring' ? 'next' : 'each';
    placement.extent = following.extent;
  }
  placement.end = following.end;
}

/** Consumes the ", ch-1" of "each dc, ch-1 and ch-3 sp". The last item of the list then selects every space. */
function skipListedSpaces(stream: TokenStream): void {
  const startIndex = stream.index;
  while (stream.acceptSequence(',', 'ch')) {
    stream.acceptNumber();
    stream.accept('sp');
  }
  stream.accept(',');
  if (!(stream.isAt('and') && stream.isAt('ch', 1) && stream.isAt('sp', 3))) {
    stream.backtrack(startIndex);
  }
}

/** Parses every placement after `stitch`, which is `null` for a group: "in 2nd ch from hook and in each ch across". */
export function parsePlacements(stream: TokenStream, stitch: StitchDefinition | null): PlacementList {
  const list: PlacementList = { placements: [], loop: null };
  while (!stream.isAtClauseEnd()) {
    list.loop = parseLoop(stream) ?? list.loop;
    const previous = list.placements.at(-1);
    const isAfterBareExtent = previous?.position === 'each' && !previous.hasEach && stream.isAt('in');
    const placement =
      previous && !isAfterBareExtent
        ? parseConjoinedPlacement(stream, previous, list)
        : (parseEdgePlacement(stream) ??
          parsePositionPlacement(stream, stitch, list) ??
          parseBetweenPlacement(stream) ??
          parseExtentPlacement(stream));
    if (!placement) {
      break;
    }
    appendPlacement(list.placements, placement);
    if (placement.position === 'each') {
      skipListedSpaces(stream);
    }
    list.loop = parseLoop(stream) ?? list.loop;
    parseTrailingExtent(stream, list.placements.at(-1) ?? placement, list.placements);
  }
  return list;
}
