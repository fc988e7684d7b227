import { createRepeatNode, createStitchNode, type Multiplier } from './nodes';
import { parsePlacements } from './parsePlacements';
import { parseStitchName } from './parseStitch';
import type { RepeatNode, StitchNode } from './syntaxTree';
import { createWordSet, TokenStream } from './TokenStream';

const PAIR_SEPARATORS = createWordSet('and with , /');

function parseMember(stream: TokenStream): StitchNode | null {
  const { start } = stream.peek();
  stream.index += stream.isAt('1') || stream.isAt('a') ? 1 : 0;
  const stitch = parseStitchName(stream);
  return stitch && createStitchNode(stitch, { start, end: stream.getEnd() });
}

/** Parses "alternate sc and dc across", a repeat that may end after either stitch. */
export function parseAlternation(stream: TokenStream): RepeatNode | null {
  const startIndex = stream.index;
  const { start } = stream.peek();
  if (!stream.accept('alternate')) {
    return null;
  }
  stream.accept('between');
  const first = parseMember(stream);
  const second = first && stream.acceptAny(PAIR_SEPARATORS) ? parseMember(stream) : null;
  const [placement] = second ? parsePlacements(stream, null).placements : [];
  if (!first || !second || !placement?.extent || placement.target.kind !== 'stitch') {
    return stream.backtrack(startIndex);
  }
  const multiplier: Multiplier = {
    count: { kind: 'open', extent: placement.extent },
    start: placement.start,
    end: placement.end,
  };
  return { ...createRepeatNode('bare', [first, second], multiplier, start), hasEnding: true };
}
