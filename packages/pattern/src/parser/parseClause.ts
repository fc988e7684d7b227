import { createRemarkNode, findLastInstruction, isPlaceable } from './nodes';
import { parseAlternation } from './parseAlternation';
import { parseBrackets } from './parseBrackets';
import { parseChain, parseChainRule } from './parseChain';
import { parseColor } from './parseColor';
import { parseDetachedPlacement } from './parseDetachedPlacement';
import { parseDefinition, parseDirective, parseRing, parseRowLoop, parseSkip } from './parseDirective';
import { isHookMovement, parseHookMovements } from './parseHookMovements';
import { parseJoin } from './parseJoin';
import { parseLeadingRepeat } from './parseLeadingRepeat';
import { parseMultiplier } from './parseMultiplier';
import { parseCountChange, parseProse, parseProseSentence, parseRowCount } from './parseProse';
import { parseReference } from './parseReference';
import {
  applyBareMultiplier,
  closeMarkerPair,
  parseContinuation,
  parseMarker,
  parseRepeatClause,
  parseRepeatEnding,
} from './parseRepeat';
import { absorbOpenRun, parseShaping } from './parseShaping';
import { parseStitch } from './parseStitch';
import { parsePatternStitch, parseStitchClause } from './parseStitchClause';
import { Sequence } from './Sequence';
import type { InstructionNode } from './syntaxTree';
import { createWordSet, isMarker, type TokenStream } from './TokenStream';

export const CLAUSE_SEPARATORS = createWordSet('. , ; : - = / and then');
/** Words that can precede an instruction without changing it: "now work 3 dc". */
const FILLERS = createWordSet(`
  work working make do place put now next finally first last continue start by with to also just simply only
  approximately add again rep followed alternate`);
const MAX_FILLER_COUNT = 4;

/** Parses the clauses up to the closing bracket. */
function parseChildren(stream: TokenStream, parent: Sequence): InstructionNode[] {
  const sequence = new Sequence(parent);
  stream.skipAll(CLAUSE_SEPARATORS);
  while (!stream.isAtEnd() && !stream.isAt(')')) {
    parseClause(stream, sequence);
    stream.skipAll(CLAUSE_SEPARATORS);
  }
  closeMarkerPair(sequence);
  return sequence.nodes;
}

/** Parses a clause that starts with a stitch or a quantity. In "(ch 3 counts as dc)" the chain is only a subject. */
function parseWork(stream: TokenStream, sequence: Sequence): InstructionNode | null {
  const isPlainStitch = (stream.peek().stitch ?? stream.peek(1).stitch)?.baseId && !stream.isAt('=', -1);
  const chain = isPlainStitch ? null : ((sequence.depth > 0 ? parseChainRule(stream) : null) ?? parseChain(stream));
  return (
    chain ??
    parseCountChange(stream) ??
    absorbOpenRun(parseShaping(stream), sequence) ??
    parseDefinition(stream) ??
    parseStitchClause(stream, sequence) ??
    parseRing(stream) ??
    parseRowCount(stream)
  );
}

function parseWordClause(stream: TokenStream, sequence: Sequence): InstructionNode | null {
  // Before the first stitch, "BLO sc 3, inc" applies to the row; later it applies to one stitch.
  const isStitchLoop = sequence.hasStitches && stream.peek(1).kind === 'stitch';
  const isRowStart =
    !sequence.hasStitches &&
    sequence.depth === 0 &&
    sequence.markers.length === 0 &&
    sequence.nodes.at(-1)?.kind !== 'chainRule';
  return (
    parseDirective(stream) ??
    parseSkip(stream, isRowStart) ??
    parseReference(stream) ??
    parseAlternation(stream) ??
    parseChainRule(stream) ??
    (isStitchLoop ? null : parseRowLoop(stream)) ??
    parseWork(stream, sequence) ??
    parseColor(stream) ??
    parsePatternStitch(stream)
  );
}

/** Parses the "Decrease:" that titles a row. Before "yo, insert hook…" it is a stitch, which those words spell out. */
function parseShapingTitle(stream: TokenStream, sequence: Sequence): InstructionNode | null {
  const isIntroduction = stream.isAt(':', 1) || (stream.isAt('by', 1) && stream.isAt('working', 2));
  const isTitle = !sequence.hasStitches && isIntroduction && (stream.isAt('inc') || stream.isAt('dec'));
  if (!isTitle || isHookMovement(stream.peek(2), stream.peek(3))) {
    return null;
  }
  const { start, end } = stream.next();
  return createRemarkNode(start, end);
}

function parseNodes(stream: TokenStream, sequence: Sequence): InstructionNode[] | null {
  // "Shell of (3 dc, ch 1, 3 dc)" is the group itself.
  stream.index += stream.isAt('of', 1) && stream.isAt('(', 2) && stream.peek().stitch?.group === 'special' ? 2 : 0;
  const offset = stream.isAt('(') ? 1 : 0;
  // "Dec as follows: draw up a loop…" spells out the stitch before it.
  const isExplanation = stream.isAt(':', -1) && findLastInstruction(sequence.nodes)?.kind === 'stitch';
  const spelledStitch = isHookMovement(stream.peek(offset), stream.peek(offset + 1)) && parseHookMovements(stream);
  if (spelledStitch) {
    return [isExplanation ? createRemarkNode(spelledStitch.start, spelledStitch.end) : spelledStitch];
  }
  const isWord = stream.peek().kind === 'word' || stream.peek().kind === 'ordinal';
  const nodes = isWord ? parseJoin(stream, sequence.hasStitches) : parseBrackets(stream, sequence, parseChildren);
  if (nodes) {
    return nodes;
  }
  const node = isWord
    ? parseWordClause(stream, sequence)
    : (parseShapingTitle(stream, sequence) ?? parseWork(stream, sequence));
  return node && [node];
}

/** Adds `node`. A color or a loop that directly follows a stitch, as in "6 sc (tan)", applies to that stitch. */
function addNode(sequence: Sequence, node: InstructionNode, isSuffix: boolean): void {
  const previous = sequence.nodes.at(-1);
  if (isSuffix && node.kind === 'color' && isPlaceable(previous)) {
    sequence.nodes.splice(-1, 0, node);
  } else if (isSuffix && node.kind === 'loop' && previous?.kind === 'stitch') {
    previous.loop = node.loop;
    previous.end = node.end;
  } else {
    sequence.push(node);
  }
}

function parseBareMultiplier(stream: TokenStream, sequence: Sequence): boolean {
  const startIndex = stream.index;
  const multiplier = parseMultiplier(stream);
  if (multiplier && stream.isAtClauseEnd() && applyBareMultiplier(sequence, multiplier)) {
    return true;
  }
  stream.backtrack(startIndex);
  return false;
}

/** True for "4 sc" or "inc" before a comma or a closing bracket, the most frequent clause, which only one rule matches. */
function isAtPlainRun(stream: TokenStream): boolean {
  const offset = stream.peek().kind === 'number' ? 1 : 0;
  const following = stream.peek(offset + 1).text;
  return (
    (following === ',' || following === ')') && (stream.peek(offset).stitch?.height ?? 0) > 0 && !stream.isAt('=', -1)
  );
}

function parseInstruction(stream: TokenStream, sequence: Sequence): boolean {
  const run = isAtPlainRun(stream) ? parseStitch(stream, sequence.impliedStitch) : null;
  if (run) {
    sequence.push(run);
    return true;
  }
  if (isMarker(stream.peek())) {
    parseMarker(stream, sequence);
    return true;
  }
  if (stream.isAt('(') && (parseRepeatClause(stream, sequence) || parseBareMultiplier(stream, sequence))) {
    return true;
  }
  const isAttached =
    sequence.nodes.at(-1)?.end === stream.getEnd() && !stream.isAt('change') && !stream.isAt('change', 1);
  const nodes = parseNodes(stream, sequence);
  if (nodes) {
    const isSuffix = isAttached && stream.peek().kind !== 'number' && stream.peek().kind !== 'stitch';
    nodes.forEach((node) => addNode(sequence, node, isSuffix));
    return true;
  }
  return (
    parseLeadingRepeat(stream, sequence, parseClause) ||
    parseRepeatClause(stream, sequence) ||
    parseContinuation(stream, sequence) ||
    parseRepeatEnding(stream, sequence) ||
    parseDetachedPlacement(stream, sequence, parseClause) ||
    parseBareMultiplier(stream, sequence)
  );
}

/** Parses one clause into `sequence`. It always consumes a token: text that no rule matches is prose. */
export function parseClause(stream: TokenStream, sequence: Sequence): void {
  const startIndex = stream.index;
  const sentence = sequence.depth === 0 ? parseProseSentence(stream) : null;
  if (sentence) {
    sequence.push(sentence);
    return;
  }
  do {
    if (parseInstruction(stream, sequence)) {
      return;
    }
  } while (stream.index - startIndex < MAX_FILLER_COUNT && stream.acceptAny(FILLERS));
  stream.backtrack(startIndex);
  sequence.push(parseProse(stream, sequence));
}
