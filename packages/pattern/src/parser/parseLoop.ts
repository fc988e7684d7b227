import type { Token } from '../tokenizer/token';
import type { Loop } from './syntaxTree';
import { createWordSet, type TokenStream } from './TokenStream';

const LOOP_PREPOSITIONS = createWordSet('in through on under');
const LOOP_ADJECTIVES = createWordSet('only unworked free rem bottom');
const OWNER_PREPOSITIONS = createWordSet('of from on left only');

const ROW_NOUNS = createWordSet('row rnd r');
const POSITION_WORDS = createWordSet('each next first');
const BAR_ADJECTIVES = createWordSet('back horizontal front');

function parseLoopName(stream: TokenStream): Loop | null {
  const { kind, text } = stream.next();
  if (text === 'blo' || text === 'flo') {
    return text === 'blo' ? 'back' : 'front';
  }
  if (text === 'lp' && stream.isAtAny(LOOP_ADJECTIVES, -2)) {
    return 'front';
  }
  if (text === 'both' && stream.accept('lp')) {
    return 'both';
  }
  const isThirdLoop = kind === 'ordinal' && text === '3' && stream.accept('lp');
  return isThirdLoop || (BAR_ADJECTIVES.has(text) && stream.accept('bar')) ? 'third' : null;
}

/** Parses the "of Rnd 5" or "of 5th rnd" after the name of a loop. */
function parseLoopRowNumber(stream: TokenStream): number | null {
  const startIndex = stream.index;
  stream.skipAll(OWNER_PREPOSITIONS);
  const [first, second] = [stream.next(), stream.next()];
  if (ROW_NOUNS.has(first.text) && second.kind === 'number') {
    return second.values[0] ?? null;
  }
  return first.kind === 'ordinal' && ROW_NOUNS.has(second.text)
    ? (first.values[0] ?? null)
    : stream.backtrack(startIndex);
}

export function isLoopNoun({ text }: Token): boolean {
  return text === 'blo' || text === 'flo' || text === 'lp';
}

/** Finds the 5 of "in the front loops of Rnd 5" anywhere in the row. */
export function findLoopRowNumber(stream: TokenStream): number | null {
  let rowNumber: number | null = null;
  for (stream.index = 0; rowNumber === null && !stream.isAtEnd();) {
    rowNumber = isLoopNoun(stream.next()) ? parseLoopRowNumber(stream) : null;
  }
  return rowNumber;
}

/** Parses "BLO", "in front loops only" or "in the 3rd loop". */
export function parseLoop(stream: TokenStream): Loop | null {
  const startIndex = stream.index;
  stream.acceptAny(LOOP_PREPOSITIONS);
  stream.skipAll(LOOP_ADJECTIVES);
  const loop = parseLoopName(stream);
  if (!loop) {
    return stream.backtrack(startIndex);
  }
  parseLoopRowNumber(stream);
  stream.accept('only');
  if (stream.isAt('made') || (loop === 'third' && stream.isAt('at'))) {
    // "in horizontal bar created below st in previous row"
    while (!stream.isAtClauseEnd() && !(stream.isAt('in') && stream.isAtAny(POSITION_WORDS, 1))) {
      stream.next();
    }
  }
  return loop;
}
