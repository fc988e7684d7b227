import { createTarget, TO_END } from './nodes';
import { parsePosition, skipDescription } from './parsePosition';
import type { Extent } from './syntaxTree';
import { createWordSet, type TokenStream } from './TokenStream';

const DIRECTIONS = createWordSet('around across along down throughout rnd');
const LIMIT_PREPOSITIONS = createWordSet('to until for');
const EXCEPTION_WORDS = createWordSet('but except');
const LIMIT_FILLERS = createWordSet("you you've there are is have reach reached get come back to only within just");
const WHOLE_ROW_MODIFIERS = createWordSet('end of this that your entire whole rem foundation');
const WHOLE_ROW_NOUNS = createWordSet('row rnd ch work piece');
const ROUND_PIECE_NOUNS = createWordSet('ring hat square');
const SIDE_MODIFIERS = createWordSet('this that last first next side edge top leg arm foot body head');
const DISTANCE_PREPOSITIONS = createWordSet('from of');
const REMAINING_WORDS = createWordSet('rem left');

/** Consumes "end of row", "the entire round" or "rest of the chain". */
function acceptWholeRow(stream: TokenStream): boolean {
  const startIndex = stream.index;
  const isEnd = stream.isAt('end');
  stream.skipAll(WHOLE_ROW_MODIFIERS);
  const isChainInstruction = stream.isAt('ch') && stream.peek(1).kind === 'number' && !stream.isAt('of', -1);
  if ((!isChainInstruction && stream.acceptAny(WHOLE_ROW_NOUNS)) || isEnd) {
    return true;
  }
  stream.backtrack(startIndex);
  return false;
}

/** Parses "to end", "to last 2 sts", "until 2 sts remain" or "to next corner". */
function parseLimit(stream: TokenStream): Extent | null {
  const startIndex = stream.index;
  stream.accept('up');
  const isDuration = stream.isAt('for');
  if (!stream.acceptAny(LIMIT_PREPOSITIONS) && !(stream.isAt('last', 1) && stream.acceptAny(EXCEPTION_WORDS))) {
    return stream.backtrack(startIndex);
  }
  stream.skipAll(LIMIT_FILLERS);
  if (acceptWholeRow(stream)) {
    return TO_END;
  }
  if (
    stream.peek().kind === 'ordinal' &&
    (stream.isAt('last', 1) || (stream.isAt('to', 1) && stream.isAt('last', 2)))
  ) {
    // "to the second to last st"
    const count = stream.nextQuantity();
    stream.accept('to');
    return { kind: 'toLast', count, target: parsePosition(stream)?.target ?? createTarget('stitch') };
  }
  // In "continue to sc in each ch" the stitch is a verb.
  const isInfinitive = stream.isAt('continue', -2) && stream.peek().kind === 'stitch';
  const limit = isDuration || isInfinitive ? null : parsePosition(stream);
  if (!limit) {
    return stream.backtrack(startIndex);
  }
  const { position, count, target } = limit;
  // "to last ch-1 sp and sc"
  stream.index +=
    target.kind === 'space' && stream.isAt('and') && stream.peek(1).stitch?.baseId && stream.isAtClauseEnd(2) ? 2 : 0;
  stream.index += stream.isAtAny(LIMIT_FILLERS) && stream.isAtAny(REMAINING_WORDS, 1) ? 1 : 0;
  if (stream.acceptAny(REMAINING_WORDS) || position === 'last' || target.kind === 'turningChain') {
    return { kind: 'toLast', count, target };
  }
  if (stream.accept('before') || (stream.isAt('end', 1) && stream.acceptAny(DISTANCE_PREPOSITIONS))) {
    const isBeforeEnd = acceptWholeRow(stream);
    parsePosition(stream);
    return isBeforeEnd ? { kind: 'toLast', count, target } : { kind: 'toNext', target: createTarget('marker') };
  }
  if (count) {
    return target.isCenter ? { kind: 'toNext', target: createTarget('marker') } : stream.backtrack(startIndex);
  }
  const isRoundStart = position === 'start' || (position === 'first' && target.kind === 'stitch');
  return isRoundStart ? TO_END : { kind: 'toNext', target };
}

/** Parses how far an instruction goes: "around", "across to last st", "until end of round". */
export function parseExtent(stream: TokenStream): Extent | null {
  if (stream.peek().kind !== 'word') {
    return null;
  }
  const isRoundLabel = stream.isAt('rnd') && stream.peek(1).kind === 'number';
  if (isRoundLabel || !stream.acceptAny(DIRECTIONS)) {
    return parseLimit(stream);
  }
  const isWhole = stream.acceptSequence('all', 'st') || acceptWholeRow(stream) || stream.acceptAny(ROUND_PIECE_NOUNS);
  if (!isWhole && stream.isAtAny(SIDE_MODIFIERS)) {
    const descriptionIndex = stream.index;
    skipDescription(stream);
    if (stream.listSince(descriptionIndex).some(({ text }) => text === 'side')) {
      return parseLimit(stream) ?? { kind: 'toNext', target: createTarget('corner') };
    }
    // "around legs 1 and 2"
    while (stream.peek().kind === 'number' && (stream.isAtClauseEnd(1) || stream.isAt('and', 1))) {
      stream.index += stream.isAt('and', 1) ? 2 : 1;
    }
  }
  return parseLimit(stream) ?? TO_END;
}
