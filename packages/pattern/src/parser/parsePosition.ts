import { isUnfamiliarWord } from './familiarWords';
import { createPlacement, createTarget, TO_END } from './nodes';
import {
  inferTarget,
  MODIFIERS,
  parseDescribedNoun,
  parseModifiers,
  resolvePosition,
  resolveTargetKind,
} from './parseModifiers';
import { isPlural, parseTargetNoun } from './parseTargetNoun';
import type { Placement } from './syntaxTree';
import { createWordSet, type TokenStream } from './TokenStream';

const ROW_NOUNS = createWordSet('row rnd');
const NUMBERED_NOUNS = createWordSet('row rnd r');
const BELOW_WORDS = createWordSet('below down beneath');
const SIDE_PREPOSITIONS = createWordSet('before after');
const OWNER_PREPOSITIONS = createWordSet('of from on');
const START_WORDS = createWordSet('beg start');
const CURRENT_ROW_MODIFIERS = createWordSet('previous last this your beg start of');
/** Words that end a descriptive phrase because they begin the next instruction or an extent. */
const PHRASE_END_WORDS = createWordSet('and then around across to turn rep until with work join');

/** Parses "from hook" after "2nd ch". */
function parseFromHook(stream: TokenStream, placement: Placement): boolean {
  const hookOffset = stream.isAt('your', 1) ? 2 : 1;
  if (!stream.isAtAny(OWNER_PREPOSITIONS) || !stream.isAt('hook', hookOffset)) {
    return false;
  }
  stream.index += hookOffset + 1;
  placement.position = 'fromHook';
  return true;
}

/** Parses "2 rows below". */
function parseRowsBelow(stream: TokenStream, { target }: Placement): boolean {
  const startIndex = stream.index;
  if (!stream.acceptAny(OWNER_PREPOSITIONS)) {
    stream.accept('in');
  }
  stream.index += stream.peek().values.length > 0 ? 1 : 0;
  stream.acceptAny(ROW_NOUNS);
  if (!stream.acceptAny(BELOW_WORDS) || (stream.isAt('down', -1) && !stream.isAtAny(ROW_NOUNS, -2))) {
    stream.backtrack(startIndex);
    return false;
  }
  stream.skipClause(PHRASE_END_WORDS);
  target.kind = 'below';
  return true;
}

/** Parses "as join" or "as last sl st" after "same st". */
function parseComparison(stream: TokenStream, placement: Placement): boolean {
  if (placement.position !== 'same' || !(stream.accept('as') || stream.accept('where'))) {
    return false;
  }
  const texts = stream.skipClause(PHRASE_END_WORDS).map(({ text }) => text);
  const isJoin = stream.accept('join') || texts.includes('joining') || texts.includes('sl st');
  if (isJoin || texts.includes('first') || texts.includes('beg')) {
    placement.position = texts.includes('sl st') ? 'same' : 'start';
  }
  if (isJoin && placement.target.kind === 'space' && placement.target.chainLength === null) {
    placement.target.kind = 'stitch';
  }
  return true;
}

/** Parses the "and next dc" after `firstSide`, and returns whether the gap between the two is at the hook. */
export function parseSecondSide(stream: TokenStream, { position, count, target }: Placement): boolean {
  const isPosition = stream.isAtAny(MODIFIERS, 1) || stream.peek(1).kind === 'ordinal';
  const secondSide = isPosition && stream.accept('and') ? parsePosition(stream) : null;
  const isBehindHook = target.kind === 'skipped' || (position === 'last' && !count && target.kind === 'stitch');
  return isBehindHook && secondSide?.position === 'next' && secondSide.target.kind !== 'turningChain';
}

/** Parses "between next 2 dc" or "before next group" after "sp". */
function parseBetween(stream: TokenStream, placement: Placement): boolean {
  const { target } = placement;
  if (target.kind === 'space' && stream.acceptAny(SIDE_PREPOSITIONS)) {
    return parsePosition(stream) !== null;
  }
  if (target.kind !== 'space' || !stream.accept('between')) {
    return false;
  }
  const sides = parsePosition(stream);
  placement.position = sides?.position === 'each' ? 'each' : placement.position;
  if (target.chainLength === null) {
    target.kind = 'between';
    target.stitch = sides?.target.kind === 'stitch' ? sides.target.stitch : null;
    target.isAtHook = sides !== null && parseSecondSide(stream, sides);
  }
  return true;
}

function applyOwner(placement: Placement, owner: Placement): void {
  const { target } = placement;
  const ownerKind = owner.target.kind;
  if (ownerKind === 'group' || ownerKind === 'corner' || (ownerKind === 'stitch' && target.kind === 'space')) {
    // "centre dc of next shell", "ch-1 sp of each V-st"
    const isCenter = target.kind !== 'space';
    const isWholeGroup = placement.position === 'each' || (placement.count && placement.position !== 'nth');
    placement.target = { ...owner.target, kind: ownerKind === 'corner' ? 'corner' : 'group', isCenter };
    if (isWholeGroup && isCenter) {
      placement.target.kind = 'elsewhere';
    } else if (!isWholeGroup) {
      placement.position = owner.position;
      placement.count = owner.count;
      placement.hasEach = owner.hasEach;
    }
  } else if (placement.position === 'nth' && ownerKind === 'space' && owner.position === 'each') {
    // "3rd ch of each ch-5 sp"
    Object.assign(placement, owner);
  } else if (placement.position === 'nth' && (ownerKind === 'turningChain' || ownerKind === 'space')) {
    // "3rd ch of beginning ch-4"
    placement.target = createTarget('turningChain');
    placement.position = 'next';
    placement.count = null;
  } else if (ownerKind === 'space') {
    target.kind = target.isCenter ? 'space' : 'chain';
  } else if (ownerKind === 'elsewhere' || target.kind === 'elsewhere') {
    placement.count ??= owner.position === 'nth' ? null : owner.count;
    placement.position = owner.position === 'each' ? 'each' : placement.position;
    target.kind = 'elsewhere';
  } else if (
    placement.position === 'next' &&
    !placement.count &&
    target.kind === 'stitch' &&
    !target.stitch &&
    !target.isCenter
  ) {
    // "bottom loop of next 5 ch"
    Object.assign(placement, owner);
  }
}

/** Parses what the noun belongs to: "of previous row", "of next shell", "of the first leg". */
function parseOwner(stream: TokenStream, placement: Placement): boolean {
  const isDistance = !stream.isAt('on') && stream.isAt('end', 1) && placement.position === 'next';
  if (!stream.isAtAny(OWNER_PREPOSITIONS) || stream.isAtClauseEnd(1) || isDistance) {
    return false;
  }
  stream.next();
  const ownerIndex = stream.index;
  stream.skipAll(CURRENT_ROW_MODIFIERS);
  const isRow = stream.acceptAny(ROW_NOUNS);
  const rowNumber = isRow ? stream.acceptNumber()?.values[0] : undefined;
  if (isRow && (rowNumber === undefined || (placement.position === 'each' && !stream.isAt('of')))) {
    placement.rowNumber = rowNumber ?? null;
    return true;
  }
  if (placement.target.kind === 'chain' && stream.isAtAny(START_WORDS, -1) && stream.isAtClauseEnd()) {
    // "3rd ch from the beginning"
    applyOwner(placement, createPlacement('next', 'turningChain', placement));
    return true;
  }
  stream.backtrack(ownerIndex);

  const owner = parsePosition(stream);
  const isNamedPiece = !owner || (stream.peek().kind === 'word' && stream.isAtAny(MODIFIERS, -1));
  if (owner) {
    applyOwner(placement, owner);
  }
  if (isNamedPiece || (owner.position === 'nth' && owner.target.kind === 'stitch')) {
    placement.target.kind = 'elsewhere';
  }
  if (placement.target.kind === 'elsewhere') {
    skipDescription(stream);
  }
  return true;
}

/** True at the 2 of "of leg 2,". */
function isPieceNumber(stream: TokenStream): boolean {
  return isUnfamiliarWord(stream.peek(-1)) && (stream.isAt('1') || stream.isAt('2')) && stream.isAtClauseEnd(1);
}

/** Consumes words that describe a position, up to the next instruction. */
export function skipDescription(stream: TokenStream): void {
  for (;;) {
    const isName = stream.peek().kind === 'number' && (stream.isAtAny(NUMBERED_NOUNS, -1) || isPieceNumber(stream));
    const isWord = stream.peek().kind === 'word' && !stream.isAtAny(PHRASE_END_WORDS);
    if (!isWord && !isName && stream.peek().kind !== 'ordinal') {
      return;
    }
    stream.next();
  }
}

const QUALIFIER_PARSERS = [parseFromHook, parseRowsBelow, parseComparison, parseBetween, parseOwner];

/** Parses a position without its preposition: "each of next 6 sts", "2nd ch from hook", "top of turning ch". */
export function parsePosition(stream: TokenStream): Placement | null {
  const startIndex = stream.index;
  const firstToken = stream.peek();
  const modifiers = parseModifiers(stream);
  const target = parseTargetNoun(stream) ?? parseDescribedNoun(stream, modifiers) ?? inferTarget(modifiers);
  if (!target) {
    return stream.backtrack(startIndex);
  }
  const { words, count, ordinal } = modifiers;
  if (
    words.length === 0 &&
    !count &&
    !ordinal &&
    target.stitch &&
    stream.isAt('in', -2) &&
    isPlural(stream, -1) &&
    target.stitch.id !== 'slst'
  ) {
    // "dc in dcs"
    words.push('each');
  }
  const isChainOfTurningChain = ordinal !== null && target.kind === 'chain' && words.includes('of');
  target.kind = isChainOfTurningChain ? 'turningChain' : resolveTargetKind(modifiers, target);
  target.isCorner ||= words.includes('corner');
  target.isCenter ||= words.includes('center');

  const isTurningChain = target.kind === 'turningChain' && !words.includes('base');
  const position = isTurningChain ? 'next' : resolvePosition(modifiers, target);
  const placement = createPlacement(position, 'stitch', firstToken);
  placement.target = words.includes('base') ? placement.target : target;
  placement.count = isTurningChain ? null : (ordinal ?? count);
  placement.hasEach = words.includes('each') || (words.includes('all') && target.kind === 'space');
  placement.isAlternate = position === 'each' && words.includes('other');
  if (!stream.isAtClauseEnd()) {
    QUALIFIER_PARSERS.forEach((parseQualifier) => parseQualifier(stream, placement));
  }
  placement.extent = placement.position === 'each' ? TO_END : null;
  placement.end = stream.getEnd();
  return placement;
}
