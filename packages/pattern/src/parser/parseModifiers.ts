import { isUnfamiliarWord } from './familiarWords';
import { createTarget } from './nodes';
import { parseColorName } from './parseColor';
import { isAtDescriptor, isPlural, parseTargetNoun } from './parseTargetNoun';
import type { Placement, Quantity, TargetNoun } from './syntaxTree';
import { createWordSet, type TokenStream } from './TokenStream';

export const MODIFIERS = createWordSet(`
  each all both of next first last same that this these those any rem center corner marked beg start turning skipped
  unworked free empty top base foundation previous your other joining available open corresponding indicated just`);
const DESCRIBED_NOUNS = createWordSet('st ch sp ring');
const PART_NOUNS = createWordSet('post back front bottom underside');
const ARTICLES = createWordSet('a an');

/** The words before a noun: "each of next 3", "2nd", "top of beginning". */
interface Modifiers {
  words: string[];
  count: Quantity | null;
  ordinal: Quantity | null;
}

export function parseModifiers(stream: TokenStream): Modifiers {
  const modifiers: Modifiers = { words: [], count: null, ordinal: null };
  for (;;) {
    const { kind, text } = stream.peek();
    const isAfterCorner = modifiers.words.at(-1) === 'corner';
    if (isAfterCorner && (text === 'of' || (kind === 'number' && !isAtDescriptor(stream)))) {
      return modifiers;
    } else if (MODIFIERS.has(text) || (PART_NOUNS.has(text) && stream.isAt('of', 1))) {
      modifiers.words.push(stream.next().text);
    } else if (kind === 'ordinal') {
      modifiers.ordinal = stream.nextQuantity();
    } else if (kind === 'number' && !modifiers.count && !isAtDescriptor(stream) && !stream.isAt('times', 1)) {
      modifiers.count = stream.nextQuantity();
    } else if (ARTICLES.has(text) && !stream.isAtClauseEnd(1)) {
      stream.next();
    } else if (kind !== 'word' || text === 'st' || modifiers.words.length === 0 || parseColorName(stream) === null) {
      return modifiers;
    }
  }
}

/** Parses a noun after an adjective that the grammar does not know: "connecting ch", "lower st". */
export function parseDescribedNoun(stream: TokenStream, { words, count }: Modifiers): TargetNoun | null {
  // In "next few sts" the unknown word is the count.
  const isCounted = count !== null || !words.includes('next');
  const startIndex = stream.index;
  const isAdjective =
    isUnfamiliarWord(stream.next()) && DESCRIBED_NOUNS.has(stream.peek().text) && (isCounted || !isPlural(stream, 0));
  return (isAdjective ? parseTargetNoun(stream) : null) ?? stream.backtrack(startIndex);
}

/** Returns the target of a phrase that omits its noun, such as "in next 3" or "in corner". */
export function inferTarget({ words, count, ordinal }: Modifiers): TargetNoun | null {
  if (words.includes('corner')) {
    return createTarget('corner');
  }
  const hasPosition = ['next', 'each', 'last', 'first', 'same', 'all', 'rem'].some((word) => words.includes(word));
  return hasPosition || count || ordinal ? createTarget('stitch') : null;
}

export function resolveTargetKind({ words }: Modifiers, { kind, chainLength }: TargetNoun): TargetNoun['kind'] {
  const isStart = words.includes('beg') || words.includes('start') || words.includes('turning');
  if (kind === 'chain' && (isStart || words.includes('top')) && !words.includes('each')) {
    return 'turningChain';
  }
  if (kind === 'space' && words.includes('turning')) {
    return 'turningChain';
  }
  if (kind === 'chain' && chainLength !== null) {
    return 'space';
  }
  if (words.includes('skipped')) {
    return 'skipped';
  }
  if (words.includes('marked')) {
    return 'marker';
  }
  return kind === 'stitch' && words.includes('corner') ? 'corner' : kind;
}

export function resolvePosition({ words, count, ordinal }: Modifiers, target: TargetNoun): Placement['position'] {
  if (words.includes('same') || words.includes('that') || words.includes('this') || words.includes('base')) {
    return 'same';
  }
  if (ordinal) {
    return 'nth';
  }
  if (words.includes('last') || (words.includes('rem') && count)) {
    return 'last';
  }
  if (words.includes('first')) {
    return 'first';
  }
  if (!count && !words.includes('next') && (words.includes('each') || words.includes('all') || words.includes('rem'))) {
    return 'each';
  }
  if (
    (words.includes('beg') || words.includes('start') || words.includes('joining')) &&
    target.kind !== 'turningChain' &&
    !count
  ) {
    return 'start';
  }
  return words.includes('any') ? 'any' : 'next';
}
