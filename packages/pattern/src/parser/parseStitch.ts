import {
  deriveShapingStitch,
  deriveTogetherStitch,
  type StitchDefinition,
  STITCHES,
  TRIPLE_INCREASE,
} from '../stitches/stitchTable';
import { createStitchNode } from './nodes';
import { parseLoop } from './parseLoop';
import { parsePlacements } from './parsePlacements';
import { isAtDescriptor } from './parseTargetNoun';
import type { Quantity, StitchNode } from './syntaxTree';
import { createWordSet, type TokenStream } from './TokenStream';

const ARTICLES = createWordSet('a an another');
const QUANTITY_SUFFIXES = createWordSet('more x');
const MULTIPLIER_WORDS = createWordSet('times x more rnd row');
const TOTAL_WORDS = createWordSet('total a');
const STITCH_SUFFIXES = createWordSet('st work');
const REPEAT_OPENERS = createWordSet('( *');
const START_WORDS = createWordSet('beg start chainless');

function isShaping(stitch: StitchDefinition | null): stitch is StitchDefinition {
  return stitch?.baseId === null && (stitch.group === 'increase' || stitch.group === 'decrease');
}

/** Parses a stitch's name, which can take several tokens: "hdc inc", "5-dc popcorn", "beg shell", "puff st". */
export function parseStitchName(stream: TokenStream): StitchDefinition | null {
  const startIndex = stream.index;
  stream.skipAll(START_WORDS);
  const size = isAtDescriptor(stream) ? stream.next().values[0] : undefined;
  let { stitch } = stream.next();
  if (!stitch || stitch.id === 'ch' || stitch.id === 'mr') {
    return stream.backtrack(startIndex);
  }
  const following = stream.peek().stitch;
  const isPlain = stitch.baseId !== null && stitch.group !== 'special' && stitch.group !== 'decrease';
  // "(2 sc inc) x 6" in a row without commas is two instructions.
  const isAfterRun =
    (stream.peek(-2).values[0] ?? 1) > 1 && stream.isAtAny(REPEAT_OPENERS, -3) && !stream.source.includes(',');
  if (isPlain && following?.group === 'special' && following.id !== 'picot') {
    stream.next();
    const producedCount = following.producedCount ?? size ?? null;
    stitch = { ...following, baseId: stitch.baseId, height: stitch.height, producedCount };
  } else if (stitch.baseId !== null && stitch.group !== 'decrease' && !isAfterRun && isShaping(following)) {
    const isTriple = stream.source.slice(stream.peek(-1).start, stream.getEnd()).toLowerCase() === 'triple';
    stream.next();
    stitch = isTriple && following.id === 'inc' ? TRIPLE_INCREASE : deriveShapingStitch(stitch, following);
  } else if (size !== undefined) {
    stream.next();
    stitch = { ...STITCHES.shell, baseId: stitch.baseId, height: stitch.height, producedCount: size };
  }
  stream.acceptAny(STITCH_SUFFIXES);
  return stitch;
}

/** Parses the 4 of "sc 4", unless it belongs to what follows, as in "inc 4 sc" and "dec 4 times". */
function parseTrailingQuantity(stream: TokenStream, stitch: StitchDefinition): Quantity | null {
  const offset = stream.isAt('more', 1) ? 2 : 1;
  if (stream.isAt('times', offset) && stream.isAt('in', offset + 1) && !stream.isAtAny(TOTAL_WORDS, offset + 2)) {
    // "hdc twice in each st"
    const quantity = stream.acceptNumber();
    stream.accept('more');
    stream.accept('times');
    return quantity;
  }
  if (stream.isAt('x') && stream.peek(1).kind === 'number' && stream.isAt('in', 2)) {
    stream.next();
  }
  // In "inc 1 x 6" the sign belongs to the second number.
  const precedesMultiplier = stream.isAt('x', 1) && stream.peek(2).kind === 'number' && !stream.peek(3).stitch;
  if (stream.peek().kind !== 'number' || (stream.isAtAny(MULTIPLIER_WORDS, 1) && !precedesMultiplier)) {
    return null;
  }
  const following = stream.peek(1).stitch;
  const isUnit = isShaping(stitch) && stream.isAt('1') && following?.group === 'basic' && !stream.isAtClauseEnd(2);
  const hasOwnQuantity = stream.peek(2).kind === 'number';
  if (following && !isUnit && !hasOwnQuantity && (isShaping(stitch) || !isShaping(following))) {
    return null;
  }
  const quantity = stream.nextQuantity();
  stream.index += isUnit || stream.isAt('st') ? 1 : 0;
  return quantity;
}

/** Consumes what stands for an omitted stitch name in "3 sts", "st in next st", "2 in next" and "MR 6". */
function acceptImpliedStitch(stream: TokenStream, hasQuantity: boolean): boolean {
  if (!hasQuantity) {
    return stream.isAt('in', 1) && stream.accept('st');
  }
  return (
    stream.accept('st') ||
    stream.isAt('mr', -2) ||
    stream.isAt('same') ||
    (stream.isAt('in') && !stream.isAtClauseEnd(1))
  );
}

/** Applies the "tog" of "sc next 2 sts tog". */
function parseTogether(stream: TokenStream, node: StitchNode): void {
  const consumedCount = node.placements[0]?.count?.values[0] ?? 2;
  if (node.stitch.baseId && !stream.isAt('with', 1) && stream.accept('tog')) {
    node.stitch = deriveTogetherStitch(node.stitch, consumedCount);
  }
}

/**
 * Parses a quantity, a stitch and its placements: "2 dc in next st", "sc 8", "42 BLO sc".
 * `impliedStitch` stands for an omitted stitch, as in "2 in next" and "3 sts".
 */
export function parseStitch(stream: TokenStream, impliedStitch: StitchDefinition): StitchNode | null {
  const startIndex = stream.index;
  const { start } = stream.peek();
  const leadingLoop = stream.peek().kind === 'word' ? parseLoop(stream) : null;
  if (stream.peek(1).kind !== 'number' || stream.isAt('another')) {
    stream.acceptAny(ARTICLES);
  }
  const quantity = isAtDescriptor(stream) ? null : stream.acceptNumber();
  if (quantity) {
    stream.acceptAny(QUANTITY_SUFFIXES);
  }
  const innerLoop = stream.peek().kind === 'word' ? parseLoop(stream) : null;
  const nameStart = stream.peek().start;
  const namedStitch = parseStitchName(stream);
  const isImplied = !namedStitch && acceptImpliedStitch(stream, quantity !== null);
  if (!namedStitch && !isImplied) {
    return stream.backtrack(startIndex);
  }
  const stitch = namedStitch ?? impliedStitch;
  const node = createStitchNode(stitch, { start: Math.min(nameStart, stream.getEnd()), end: stream.getEnd() });
  if (namedStitch && !leadingLoop && !innerLoop && stream.isAtClauseEnd()) {
    node.quantity = quantity;
    node.start = start;
    return node;
  }
  const isLoopBeforeQuantity = stream.peek(1).kind === 'number' && stream.peek().kind === 'word';
  const trailingLoop = isLoopBeforeQuantity ? parseLoop(stream) : null;
  node.quantity = quantity ?? parseTrailingQuantity(stream, stitch);
  const { placements, loop } = parsePlacements(stream, stitch);
  if (isImplied && placements.length === 0 && !stream.isAtClauseEnd()) {
    return stream.backtrack(startIndex);
  }
  node.placements = placements;
  node.loop = loop ?? trailingLoop ?? innerLoop ?? leadingLoop;
  parseTogether(stream, node);
  node.start = start;
  node.end = stream.getEnd();
  return node;
}
