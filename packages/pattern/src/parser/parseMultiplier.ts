import type { Multiplier } from './nodes';
import { parseExtent } from './parseExtent';
import type { RepeatCount } from './syntaxTree';
import { createWordSet, type TokenStream } from './TokenStream';

const TOTAL_PREFIXES = createWordSet('for a an total of another more');
const TOTAL_SUFFIXES = createWordSet('total altogether');

function acceptTotalSuffix(stream: TokenStream): boolean {
  return stream.acceptAny(TOTAL_SUFFIXES) || stream.acceptSequence('in', 'total') || stream.acceptSequence('in', 'all');
}

/** True when the number at `offset` is the quantity of a stitch or of a total, and so cannot be a multiplier. */
function isQuantityAt(stream: TokenStream, offset: number): boolean {
  const following = stream.peek(offset + 1);
  const isNextInstruction = following.text === 'sl st' || stream.peek(offset + 2).kind === 'number';
  return following.text === 'st' || (following.kind === 'stitch' && !isNextInstruction);
}

/** Parses "x 6", "6 times", "5 more times" or "a total of 6 times". A plain "6 times" has the kind `ambiguous`. */
function parseCount(stream: TokenStream): RepeatCount | null {
  const startIndex = stream.index;
  const prefixes: string[] = [];
  while (stream.isAtAny(TOTAL_PREFIXES)) {
    prefixes.push(stream.next().text);
  }
  const hasSign = stream.accept('x');
  const quantity = stream.acceptNumber();
  const isMoreTimes = stream.accept('more');
  const hasTimes = stream.accept('times') || (!hasSign && stream.accept('x'));
  const isRowCount = (stream.isAt('rnd') || stream.isAt('row')) && stream.isAtClauseEnd(1) && !hasTimes;
  if (!quantity || isRowCount || !(hasSign || hasTimes || (isMoreTimes && stream.isAtClauseEnd()))) {
    return stream.backtrack(startIndex);
  }
  if (isMoreTimes || stream.accept('more') || prefixes.includes('more') || prefixes.includes('another')) {
    return { kind: 'more', quantity };
  }
  const isTotal = acceptTotalSuffix(stream) || prefixes.includes('total');
  return isTotal ? { kind: 'total', quantity } : { kind: 'ambiguous', quantity, likelyKind: 'total' };
}

/** Parses the count or the extent of a repeat. With both, as in "6 times around", the count applies. */
export function parseRepeatCount(stream: TokenStream): RepeatCount | null {
  const leadingExtent = parseExtent(stream);
  const count = parseCount(stream);
  const extent = leadingExtent ?? parseExtent(stream);
  return count ?? (extent && { kind: 'open', extent });
}

/** Parses the multiplier directly after a bracket, a closing asterisk or a stitch, where "6 times" is 6 passes. */
export function parseMultiplier(stream: TokenStream): Multiplier | null {
  const startIndex = stream.index;
  const { start } = stream.peek();
  const isBracketed = stream.accept('(');
  const count =
    stream.peek().kind === 'punctuation' || (stream.peek().kind === 'number' && stream.isAtClauseEnd(1))
      ? null
      : parseRepeatCount(stream);
  if (!count || (isBracketed && !stream.accept(')'))) {
    return stream.backtrack(startIndex);
  }
  const end = stream.getEnd();
  return { count: count.kind === 'ambiguous' ? { kind: 'total', quantity: count.quantity } : count, start, end };
}

/** Parses the multiplier of "(sc, inc) * 6" or "(sc, inc) 6". */
export function parseNumericMultiplier(stream: TokenStream): Multiplier | null {
  const startIndex = stream.index;
  const { start } = stream.peek();
  stream.accept('*');
  const quantity = isQuantityAt(stream, 0) ? null : stream.acceptNumber();
  if (!quantity) {
    return stream.backtrack(startIndex);
  }
  if (!stream.accept('times') && stream.isAtClauseEnd(1)) {
    stream.accept('rep');
  }
  return { count: { kind: 'total', quantity }, start, end: stream.getEnd() };
}
