import { type StitchDefinition, STITCHES } from '../stitches/stitchTable';
import { createRemarkNode, createRepeatNode, createStitchNode, TO_END } from './nodes';
import { Sequence } from './Sequence';
import type { InstructionNode } from './syntaxTree';
import { createWordSet, type TokenStream } from './TokenStream';

const SHAPING_END_WORDS = createWordSet('then turn');
const BOTH_ENDS_WORDS = createWordSet('each both beg start');
const TITLE_SUFFIXES = createWordSet('row rnd : -');
const INTERVAL_SEPARATORS = createWordSet('. and');

/** Parses the rest of "dec 8 sts evenly across" or "inc 1 st at each end". */
function parseEvenShaping(stream: TokenStream, { group }: StitchDefinition, start: number): InstructionNode | null {
  const written = stream.acceptNumber() ?? (stream.isAt('at') ? { values: [1], start, end: start } : null);
  if (!written) {
    return null;
  }
  const texts = stream.skipClause(SHAPING_END_WORDS).map(({ text }) => text);
  const isAtBothEnds = texts.includes('end') && texts.some((text) => BOTH_ENDS_WORDS.has(text));
  if (!isAtBothEnds && !texts.includes('evenly')) {
    return null;
  }
  const direction = group === 'increase' ? 'increase' : 'decrease';
  const quantity = isAtBothEnds ? { ...written, values: written.values.map((value) => 2 * value) } : written;
  return { kind: 'evenShaping', direction, quantity, isAtBothEnds, start, end: stream.getEnd() };
}

/** Parses the rest of "increase every 5th stitch", which is "(4 sc, inc) around". */
function parseIntervalShaping(stream: TokenStream, stitch: StitchDefinition, start: number): InstructionNode | null {
  const shaping = createStitchNode(stitch, {
    start,
    end: stream.index === 0 ? start : Math.max(start, stream.getEnd()),
  });
  stream.accept('in');
  if (!stream.accept('each')) {
    return null;
  }
  let interval = stream.isAt('other') ? { ...stream.nextQuantity(), values: [2] as readonly number[] } : null;
  while (stream.peek().kind === 'ordinal' || (stream.peek().kind === 'number' && stream.isAt('.', 1))) {
    interval = stream.nextQuantity();
    stream.skipAll(INTERVAL_SEPARATORS);
  }
  if (!interval || !(stream.accept('st') || stream.accept('sc'))) {
    return null;
  }
  stream.skipClause(SHAPING_END_WORDS);
  const values = interval.values.map((value) => Math.max(0, value - stitch.consumedCount));
  const run = { ...createStitchNode(STITCHES.sc, interval), quantity: { ...interval, values } };
  const multiplier = { count: { kind: 'open', extent: TO_END }, start: shaping.end, end: stream.getEnd() } as const;
  return createRepeatNode('bare', [run, shaping], multiplier, start);
}

/** Merges "hdc around, increasing in every 5th st" into one repeat, by removing the run from `sequence`. */
export function absorbOpenRun(node: InstructionNode | null, { nodes }: Sequence): InstructionNode | null {
  const run = nodes.at(-1);
  const [first] = node?.kind === 'repeat' ? node.children : [];
  if (first?.kind === 'stitch' && run?.kind === 'stitch' && run.placements[0]?.extent?.kind === 'end') {
    first.stitch = run.stitch;
    nodes.pop();
  }
  return node;
}

/** Parses shaping that is spread over the row without naming each position. */
export function parseShaping(stream: TokenStream): InstructionNode | null {
  const startIndex = stream.index;
  const { stitch, start } = stream.peek();
  if (stream.isAt('each') && stream.isAt('and', 2) && (stream.isAt('tog', 5) || stream.isAt('tog', 4))) {
    return parseIntervalShaping(stream, STITCHES.dec, start) ?? stream.backtrack(startIndex);
  }
  if (
    stream.isAt('2') &&
    stream.peek(1).stitch?.id === 'sc' &&
    stream.isAt('each', 3) &&
    stream.peek(4).kind === 'ordinal' &&
    !stream.isAt('with', -1)
  ) {
    stream.index += 2;
    return parseIntervalShaping(stream, STITCHES.inc, start) ?? stream.backtrack(startIndex);
  }
  if ((stitch?.id !== 'inc' && stitch?.id !== 'dec') || (startIndex > 0 && stream.isAtClauseEnd(1))) {
    return null;
  }
  const isTitlePosition = startIndex === 0 || (stream.isAt('(', -1) && stream.isAt(')', 2));
  if (isTitlePosition && stream.isAtAny(TITLE_SUFFIXES, 1) && (!stream.isAt('-', 1) || stream.isAtClauseEnd(2))) {
    // "Decrease round: …" titles the row.
    stream.index += 2;
    return createRemarkNode(start, stream.getEnd());
  }
  for (const parseRest of [parseEvenShaping, parseIntervalShaping]) {
    stream.index = startIndex + 1;
    const node = parseRest(stream, stitch, start);
    if (node) {
      return node;
    }
  }
  return stream.backtrack(startIndex);
}
