import { parseStitchName } from './parseStitch';
import type { ChainNode, ChainRule, ChainRuleNode } from './syntaxTree';
import { createWordSet, type TokenStream } from './TokenStream';

const CHAIN_ADJECTIVES = createWordSet('a more loose foundation turning start beg base');
const CHAIN_SUFFIXES = createWordSet('st more');
const LENGTH_PREFIXES = createWordSet('of another :');
const SPACE_NOUNS = createWordSet('sp lp');
/** The words of a subject such as "the 3 skipped ch at beg of row do not". */
const RULE_SUBJECT_WORDS = createWordSet(`
  ch tch st this these that which it beg start turning first skipped at of each all row rnd does do will not is are be
  always now here and throughout in on`);
const COUNTED_NOUN_PREFIXES = createWordSet('a an first your');
const SPACE_CONNECTIVES = createWordSet('and , plus a first corner');
const MAX_SUBJECT_LENGTH = 14;

/** Parses "ch 3", "3ch", "ch 20 + 1", "2 more ch" or "a foundation chain of 25". */
export function parseChain(stream: TokenStream): ChainNode | null {
  const startIndex = stream.index;
  const { start } = stream.peek();
  let quantity = stream.acceptNumber();
  stream.skipAll(CHAIN_ADJECTIVES);
  if (!stream.accept('ch')) {
    return stream.backtrack(startIndex);
  }
  if (!quantity) {
    stream.index += stream.isAtAny(LENGTH_PREFIXES) && stream.peek(1).kind === 'number' ? 1 : 0;
    quantity = stream.acceptNumber();
  }
  const isSum =
    (stream.source.charAt(stream.peek().start) === '+' || stream.isAt('plus')) &&
    stream.peek(1).kind === 'number' &&
    (stream.peek(2).kind !== 'stitch' || stream.isAt('ch', 2));
  if (quantity && isSum) {
    stream.next();
    const {
      values: [addend = 0],
      end,
    } = stream.nextQuantity();
    quantity = { values: quantity.values.map((value) => value + addend), start: quantity.start, end };
    stream.accept('turning');
    stream.accept('ch');
  }
  if (stream.isAtAny(SPACE_NOUNS)) {
    return stream.backtrack(startIndex);
  }
  stream.skipAll(CHAIN_SUFFIXES);
  return { kind: 'chain', quantity, start, end: stream.getEnd() };
}

/** Parses the "and ch 2" of "counts as dc and ch 2". */
function parseSpaceLength(stream: TokenStream): number {
  const startIndex = stream.index;
  stream.skipAll(SPACE_CONNECTIVES);
  const leadingLength = stream.acceptNumber();
  if (!stream.accept('ch')) {
    stream.backtrack(startIndex);
    return 0;
  }
  return (stream.acceptNumber() ?? leadingLength)?.values[0] ?? 1;
}

function parseCountedStitch(stream: TokenStream): ChainRule | null {
  stream.skipAll(COUNTED_NOUN_PREFIXES);
  stream.acceptNumber();
  const stitch = parseStitchName(stream);
  return stitch || stream.accept('st') ? { isCounted: true, stitch, spaceLength: parseSpaceLength(stream) } : null;
}

/** Parses "counts as dc and ch 1" or "turning ch does not count as a st here and throughout". */
export function parseChainRule(stream: TokenStream): ChainRuleNode | null {
  const startIndex = stream.index;
  const { start } = stream.peek();
  let isNegated = false;
  while (
    (stream.isAtAny(RULE_SUBJECT_WORDS) || stream.peek().kind === 'number') &&
    !stream.isAt('=', -1) &&
    stream.index - startIndex < MAX_SUBJECT_LENGTH
  ) {
    isNegated = stream.next().text === 'not' || isNegated;
  }
  const isElliptical = stream.index === startIndex && stream.isAt('(', -1) && stream.isAt('as');
  const isEquation = stream.index === startIndex && stream.isAt('=', -1) && stream.isAt('(', -2);
  const hasVerb = stream.accept('count') || stream.accept('acts') || stream.accept('serves');
  let rule: ChainRule | null = null;
  if (isNegated && (hasVerb || stream.acceptSequence('a', 'st'))) {
    rule = { isCounted: false, stitch: null, spaceLength: 0 };
  } else if (isEquation || ((hasVerb || isElliptical) && (stream.accept('as') || stream.isAt('a')))) {
    rule = parseCountedStitch(stream);
  }
  if (!rule) {
    return stream.backtrack(startIndex);
  }
  stream.skipClause();
  return { kind: 'chainRule', rule, start, end: stream.getEnd() };
}
