import { createRepeatNode } from './nodes';
import type { ParseClause } from './parseDetachedPlacement';
import { parseMultiplier } from './parseMultiplier';
import { parseRowTotals } from './parseRowTotals';
import { Sequence } from './Sequence';
import { createWordSet, TokenStream } from './TokenStream';

const INTRODUCTION_WORDS = createWordSet('rep work do next this these sequence steps pat');
const SCOPE_END_TEXTS = createWordSet('. ; ) - / = join turn fo');
const STEP_SEPARATORS = createWordSet(', and then');

function isAtScopeEnd(stream: TokenStream, { nodes }: Sequence): boolean {
  const startIndex = stream.index;
  const isAtTotal = nodes.length > 0 && parseRowTotals(stream, nodes) !== null;
  stream.backtrack(startIndex);
  return isAtTotal || stream.isAtEnd() || stream.isAtAny(SCOPE_END_TEXTS);
}

/** Parses "Repeat the following 5 times: sc, inc", whose multiplier applies to the rest of the sentence. */
export function parseLeadingRepeat(stream: TokenStream, sequence: Sequence, parseClause: ParseClause): boolean {
  const startIndex = stream.index;
  const { start } = stream.peek();
  stream.skipAll(INTRODUCTION_WORDS);
  const pointsForward = !sequence.hasStitches || stream.listSince(startIndex).some(({ text }) => text === 'next');
  const multiplier = pointsForward ? parseMultiplier(stream) : null;
  const isPlacement = multiplier?.count.kind === 'open' && multiplier.start === start;
  if (!multiplier || isPlacement || !stream.accept(':')) {
    stream.backtrack(startIndex);
    return false;
  }
  const scope = new Sequence(sequence);
  while (!isAtScopeEnd(stream, scope)) {
    parseClause(stream, scope);
    stream.skipAll(STEP_SEPARATORS);
  }
  const joinIndex = scope.nodes.findIndex(({ kind }) => kind === 'join');
  const closingNodes = joinIndex === -1 ? [] : scope.nodes.splice(joinIndex);
  const end = scope.nodes.at(-1)?.end ?? multiplier.end;
  sequence.push({ ...createRepeatNode('bracket', scope.nodes, multiplier, start), end });
  closingNodes.forEach((node) => sequence.push(node));
  return true;
}
