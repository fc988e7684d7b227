import type { Loop } from './syntaxTree';
import { createWordSet, type TokenStream } from './TokenStream';

const LOOP_PREPOSITIONS = createWordSet('in through on under');
const BAR_ADJECTIVES = createWordSet('back horizontal front');

function parseLoopName(stream: TokenStream): Loop | null {
  const { kind, text } = stream.next();
  if (text === 'blo' || text === 'flo') {
    return text === 'blo' ? 'back' : 'front';
  }
  if (text === 'both' && stream.accept('lp')) {
    return 'both';
  }
  const isThirdLoop = kind === 'ordinal' && text === '3' && stream.accept('lp');
  return isThirdLoop || (BAR_ADJECTIVES.has(text) && stream.accept('bar')) ? 'third' : null;
}

/** Parses "BLO", "in front loops only" or "in the 3rd loop". */
export function parseLoop(stream: TokenStream): Loop | null {
  const startIndex = stream.index;
  stream.acceptAny(LOOP_PREPOSITIONS);
  stream.accept('only');
  const loop = parseLoopName(stream);
  if (!loop) {
    return stream.backtrack(startIndex);
  }
  stream.accept('only');
  if (stream.isAt('made')) {
    // "in horizontal bar created below st in previous row"
    stream.skipClause();
  }
  return loop;
}
