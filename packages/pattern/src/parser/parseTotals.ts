import { isUnfamiliarWord } from './familiarWords';
import { isAtDescriptor, parseTargetNoun } from './parseTargetNoun';
import type { TotalNode } from './syntaxTree';
import { createWordSet, type TokenStream } from './TokenStream';

const TOTAL_PREFIXES = createWordSet(`
  you you'll we there will should now still have be are is a for total of st count : = making make giving`);
const TOTAL_KEYWORDS = createWordSet('have be are total count =');
/** The words of "this gives you" and "at the end of this round you should have". */
const TOTAL_SENTENCE_WORDS = createWordSet("at by after end of this that which row rnd you you'll we will should now");
const TOTAL_VERBS = createWordSet('have gives leaves makes up');
const TOTAL_SUFFIXES = createWordSet(`
  rem total in all each per row rnd around across at end of on side altogether left last after this work`);
const DEFINITE_SUFFIXES = createWordSet('rem total all altogether end after');
const QUALIFIER_OPENERS = createWordSet('including not count excluding plus for');
const LIST_SEPARATORS = createWordSet(', and ; / plus with');
const UNIT_ADJECTIVES = createWordSet('corner total small large big half full complete');
/** A number before one of these is not a total of anything. */
const NON_UNITS = createWordSet('row rnd times x more in mm cm inch inches to from blo flo');
const WORDS_AFTER_TOTAL = createWordSet('turn fo join do');

const MAX_TOTAL_COUNT = 8;

export interface TotalList {
  totals: TotalNode[];
  /** False when the text can also be an instruction, as "34 sc" can. */
  isDefinite: boolean;
}

function parseTotal(stream: TokenStream): TotalNode | null {
  const startIndex = stream.index;
  const quantity = stream.acceptNumber();
  // "6 x V-st", "12 x 1-ch sp"
  stream.index += stream.isAt('x') && (stream.peek(1).stitch?.group === 'special' || stream.isAt('sp', 3)) ? 1 : 0;
  if (!quantity || (stream.isAtAny(NON_UNITS) && !stream.isAt('all', 1) && !stream.isAt('total', 1))) {
    return stream.backtrack(startIndex);
  }
  const isSubset = !stream.isAt('total') && stream.isAtAny(UNIT_ADJECTIVES);
  stream.index += stream.isAtAny(UNIT_ADJECTIVES) && !stream.isAtClauseEnd(1) ? 1 : 0;
  // "6 5-dc scallops"
  stream.index += stream.peek().kind === 'number' && stream.peek(1).stitch && isUnfamiliarWord(stream.peek(2)) ? 2 : 0;
  const isLoop = stream.isAt('lp');
  stream.index += stream.isAt('x', -1) && stream.isAt('ch', 1) ? 1 : 0;
  const noun = stream.peek().kind === 'number' && !isAtDescriptor(stream) ? null : parseTargetNoun(stream);
  let unit: TotalNode['unit'] = 'other';
  if (noun?.kind === 'space' || noun?.kind === 'chain') {
    unit = isSubset || noun.isCorner ? 'other' : noun.kind;
  } else if (noun) {
    unit = !isSubset && !isLoop && (noun.kind === 'stitch' || noun.stitch) ? 'stitch' : 'other';
  } else if (stream.peek().kind !== 'word' || stream.isAtAny(TOTAL_SUFFIXES) || stream.isAtAny(WORDS_AFTER_TOTAL)) {
    unit = 'stitch';
  } else if (stream.source.charAt(stream.peek().end - 1).toLowerCase() === 's') {
    stream.next();
  } else if (!stream.acceptSequence('pat', 'rep')) {
    return stream.backtrack(startIndex);
  }
  const { stitch = null, chainLength = null } = noun ?? {};
  return { quantity, unit, stitch, chainLength, start: quantity.start, end: stream.getEnd() };
}

/** Consumes words from `words`, and returns whether any of them is in `keywords`. */
function skipAffixes(stream: TokenStream, words: ReadonlySet<string>, keywords: ReadonlySet<string>): boolean {
  let hasKeyword = false;
  while (stream.isAtAny(words)) {
    hasKeyword = keywords.has(stream.next().text) || hasKeyword;
  }
  return hasKeyword;
}

/** Consumes "in all", "rem" or "at end of Row 9", and returns whether the words mark a total. */
function skipSuffixes(stream: TokenStream): boolean {
  const startIndex = stream.index;
  const isDefinite = skipAffixes(stream, TOTAL_SUFFIXES, DEFINITE_SUFFIXES);
  const isPlacement = stream.peek(startIndex - stream.index).text === 'in' && stream.index - startIndex !== 2;
  if (isPlacement || stream.isAt('last', -1) || (stream.isAt('each', -1) && stream.isAt('in', -2))) {
    stream.backtrack(startIndex);
    return false;
  }
  if (stream.isAtAny(QUALIFIER_OPENERS) || (isDefinite && stream.peek().values.length > 0)) {
    stream.skipClause();
  }
  return isDefinite || stream.accept('made');
}

/** Consumes the opening of a sentence that states the total: "this gives", "you will end up with". */
function acceptTotalSentence(stream: TokenStream): boolean {
  const startIndex = stream.index;
  stream.skipAll(TOTAL_SENTENCE_WORDS);
  if (stream.index === startIndex || !stream.acceptAny(TOTAL_VERBS)) {
    stream.backtrack(startIndex);
    return false;
  }
  stream.accept('you');
  stream.accept('with');
  return true;
}

/** Parses "34", "34 sts", "you will have 18 dc and 6 ch-2 sps" or "3 rnds of 34", up to the end of a clause. */
export function parseTotalList(stream: TokenStream): TotalList | null {
  const startIndex = stream.index;
  const isRowCount =
    stream.isAt('(', -1) && stream.peek().kind === 'number' && (stream.isAt('rnd', 1) || stream.isAt('row', 1));
  stream.index += isRowCount && (stream.isAt('of', 2) || stream.isAt(',', 2)) ? 3 : 0;
  const isSentence = acceptTotalSentence(stream);
  let isDefinite = skipAffixes(stream, TOTAL_PREFIXES, TOTAL_KEYWORDS) || isSentence;
  const totals: TotalNode[] = [];
  let endIndex = stream.index;
  for (let total = parseTotal(stream); total && totals.length < MAX_TOTAL_COUNT; total = parseTotal(stream)) {
    const hasDefiniteSuffix = skipSuffixes(stream);
    if (!stream.isAtClauseEnd() && !stream.isAtAny(LIST_SEPARATORS) && !stream.isAtAny(WORDS_AFTER_TOTAL)) {
      break;
    }
    totals.push(stream.isAt('side', -1) ? { ...total, unit: 'other' } : total);
    isDefinite ||= hasDefiniteSuffix || (total.unit !== 'chain' && !total.stitch);
    endIndex = stream.index;
    stream.skipAll(LIST_SEPARATORS);
  }
  stream.index = endIndex;
  return totals.length > 0 ? { totals, isDefinite } : stream.backtrack(startIndex);
}

/** Parses a number that its position marks as a total: "(18)", "= 18". */
export function parseBareTotal(stream: TokenStream): TotalList | null {
  const quantity = stream.acceptNumber();
  if (!quantity) {
    return null;
  }
  const { start, end } = quantity;
  return { totals: [{ quantity, unit: 'stitch', stitch: null, chainLength: null, start, end }], isDefinite: true };
}

/** Parses a list of totals that fills a pair of brackets. */
export function parseBracketedTotals(stream: TokenStream): TotalList | null {
  const startIndex = stream.index;
  const { start } = stream.peek();
  // No total is followed by the name of a stitch, as the run of "(2 sc, inc)" is.
  if (stream.peek(2).kind === 'stitch' && stream.isAt(',', 3) && stream.peek(4).kind === 'stitch') {
    return null;
  }
  const parseList = stream.isAt(')', 2) ? parseBareTotal : parseTotalList;
  const list = stream.accept('(') ? parseList(stream) : null;
  if (list?.isDefinite && stream.isAtClauseEnd() && !stream.isAt(')') && stream.peek(1).kind === 'word') {
    // "(24 sts, not counting the chain)"
    stream.next();
    stream.skipClause();
  }
  if (!list || !(stream.accept(')') || stream.acceptSequence('.', ')') || stream.isAtEnd())) {
    return stream.backtrack(startIndex);
  }
  const [total] = list.totals;
  if (total && list.totals.length === 1) {
    total.start = start;
    total.end = stream.getEnd();
  }
  return list;
}
