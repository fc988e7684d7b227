import { deriveTogetherStitch, STITCHES } from '../stitches/stitchTable';
import type { Token } from '../tokenizer/token';
import { createStitchNode } from './nodes';
import { parsePlacements } from './parsePlacements';
import type { Placement, StitchNode } from './syntaxTree';
import { createWordSet, type TokenStream } from './TokenStream';

const MOVEMENT_VERBS = createWordSet('yo yoh yrh draw');
const MOVEMENT_OBJECTS = new Map([
  ['yarn', createWordSet('over')],
  ['insert', createWordSet('hook your')],
  ['pull', createWordSet('up through yarn a')],
]);
const MOVEMENT_CONNECTIVES = createWordSet('. , ; ( ) - and then');

export function isHookMovement(token: Token, following: Token | undefined): boolean {
  const objects = MOVEMENT_OBJECTS.get(token.text);
  return MOVEMENT_VERBS.has(token.text) || (objects?.has(following?.text ?? '') ?? false);
}

/** Counts the stitches that movements such as "(yo, pull up a loop in next st) twice" insert the hook into. */
export function countInsertions(tokens: readonly Token[]): number {
  let insertionCount = 0;
  let countBeforeBracket = 0;
  tokens.forEach(({ text }, index) => {
    const following = tokens[index + 1];
    const count = following?.kind === 'number' ? following.values[0] : undefined;
    const isLoop = following?.text === 'lp' || tokens[index + 2]?.text === 'lp';
    if (text === 'next' && !isLoop) {
      insertionCount += count ?? 1;
    } else if (text === '(') {
      countBeforeBracket = insertionCount;
    } else if (text === ')' && count !== undefined && tokens[index + 3]?.text !== 'in') {
      insertionCount += (insertionCount - countBeforeBracket) * (count - 1);
    }
  });
  return Math.max(1, insertionCount);
}

/** Consumes the separators and the multiplier before the next movement, if one follows. */
function acceptNextMovement(stream: TokenStream): boolean {
  const startIndex = stream.index;
  stream.skipAll(MOVEMENT_CONNECTIVES);
  if (stream.isAt('times', 1)) {
    stream.skipClause();
    stream.skipAll(MOVEMENT_CONNECTIVES);
  }
  if (isHookMovement(stream.peek(), stream.peek(1))) {
    return true;
  }
  stream.backtrack(startIndex);
  return false;
}

/** Parses a stitch that is spelled out: "draw up a loop in each of next 2 sts, yo and draw through all 3 loops". */
export function parseHookMovements(stream: TokenStream): StitchNode | null {
  const startIndex = stream.index;
  const { start } = stream.peek();
  let placement: Placement | undefined;
  let isFinished = false;
  while (acceptNextMovement(stream)) {
    isFinished = false;
    while (!stream.isAtClauseEnd()) {
      const { placements } = stream.isAt('in') ? parsePlacements(stream, null) : { placements: [] };
      placement ??= placements[0];
      isFinished = (placements.length === 0 && stream.next().text === 'through') || isFinished;
    }
  }
  const tokens = stream.listSince(startIndex);
  const countTokens = (text: string): number => tokens.filter((token) => token.text === text).length;
  if (!isFinished || !placement || countTokens('(') !== countTokens(')')) {
    return stream.backtrack(startIndex);
  }
  const namedStitch = stream.isAt('made', 2) ? stream.peek(1).stitch : null;
  const insertionCount = Math.max(countInsertions(tokens), placement.count?.values[0] ?? 1);
  const isDecrease = insertionCount > 1 && placement.target.kind === 'stitch' && namedStitch?.group !== 'special';
  const base = tokens[0]?.text === 'draw' || tokens[0]?.text === 'insert' ? STITCHES.sc : STITCHES.dc;
  const stitch = isDecrease ? deriveTogetherStitch(base, insertionCount) : STITCHES.cluster;
  const node = createStitchNode(namedStitch?.producedCount === 1 ? namedStitch : stitch, {
    start,
    end: stream.getEnd(),
  });
  node.placements = isDecrease ? [] : [placement];
  return node;
}
