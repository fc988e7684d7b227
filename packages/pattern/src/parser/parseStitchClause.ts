import { MAX_TURNING_CHAIN_LENGTH, STITCHES } from '../stitches/stitchTable';
import { defineCustomStitch } from '../tokenizer/lexicon';
import { createRemarkNode, createRepeatNode, createStitchNode, findLastInstruction, TO_END } from './nodes';
import { parseColor } from './parseColor';
import { parseMultiplier } from './parseMultiplier';
import { parseExtentPlacement, parsePlacements } from './parsePlacements';
import { parseStitch } from './parseStitch';
import { parseStitchJoin } from './parseStitchJoin';
import type { Sequence } from './Sequence';
import type { GroupNode, InstructionNode, Placement, StitchNode } from './syntaxTree';
import { createWordSet, type TokenStream } from './TokenStream';

const PATTERN_STITCH = defineCustomStitch('pattern stitch', { producedCount: 1 });
const RUN_END_TEXTS = createWordSet(', )');
const CONJUNCTION = /^\s*(?:and|&|\+)\s*$/i;
const MAX_MEMBER_COUNT = 2;
const PATTERN_PREFIXES = createWordSet('in established');
const PATTERN_SUFFIXES = createWordSet('as established set');

/** True for the two stitches of "sc and 2 dc in next st", and false for "sc 2 and dc in next st". */
function isConjoined({ quantity, start, end }: StitchNode, second: StitchNode, source: string): boolean {
  const isRun = quantity !== null && (quantity.start > start || (quantity.values[0] ?? 1) > MAX_MEMBER_COUNT);
  return !isRun && second.stitch.baseId !== null && CONJUNCTION.test(source.slice(end, second.start));
}

/** True for the last stitch of "sc, 3 dc, sc in next sp", whose stitches rise and fall within one space. */
function endsPetal({ stitch, placements: [placement] }: StitchNode, nodes: readonly InstructionNode[]): boolean {
  const [first, second] = nodes
    .slice(-2)
    .filter((node): node is StitchNode => node.kind === 'stitch' && node.placements.length === 0);
  const isFalling = first !== undefined && second !== undefined && second.stitch.height > stitch.height;
  return isFalling && (placement?.target.kind === 'space' || placement?.position === 'same');
}

/** Turns "3 dc, ch 2, 3 dc all in next sp", whose last stitch is `node`, into a group. */
function collectGroup(node: StitchNode, { nodes, markers }: Sequence, source: string): StitchNode | GroupNode {
  const { placements, end } = node;
  const [placement] = placements;
  if (
    !placement ||
    placement.count ||
    placement.target.kind === 'elsewhere' ||
    (placement.target.kind === 'stitch' && placement.position === 'each')
  ) {
    return node;
  }
  const isWholeGroup =
    source.slice(placement.start, placement.end).toLowerCase().startsWith('all in') || endsPetal(node, nodes);
  const minimumIndex = markers.at(-1)?.nodeIndex ?? 0;
  let firstIndex = nodes.length;
  for (let index = nodes.length - 1; index >= minimumIndex; index--) {
    const member = nodes[index];
    const isBeforeChain = nodes[index + 1]?.kind === 'chain';
    const isBare = member?.kind === 'stitch' && member.placements.length === 0 && member.stitch.group === 'basic';
    if (
      isBare &&
      (isWholeGroup || (member.stitch === node.stitch ? isBeforeChain : isConjoined(member, node, source)))
    ) {
      firstIndex = index;
    } else if (member?.kind !== 'chain') {
      break;
    }
  }
  const members = nodes.splice(firstIndex);
  const [first] = members;
  if (!first) {
    return node;
  }
  const children = [
    ...members,
    { ...node, placements: [], end: Math.max(node.stitchSpan.end, node.quantity?.end ?? 0) },
  ];
  return { kind: 'group', children, placements, start: first.start, end };
}

/** Turns "ch 3, sl st in 3rd ch from hook", whose slip stitch is `node`, into a picot. */
function collectPicot({ stitch, placements, end }: StitchNode, sequence: Sequence): StitchNode | null {
  const chain = sequence.nodes.at(-1);
  const [placement, other] = placements;
  if (stitch.id !== 'slst' || chain?.kind !== 'chain' || placement?.position !== 'fromHook' || other) {
    return null;
  }
  if (!sequence.hasStitches || placement.count?.values[0] !== chain.quantity?.values[0]) {
    return null;
  }
  sequence.nodes.pop();
  return createStitchNode(STITCHES.picot, { start: chain.start, end });
}

/** Parses "5 white sc", or "5 in white" after another run, and adds its color to `sequence`. */
function parseColoredStitch(stream: TokenStream, sequence: Sequence): StitchNode | null {
  const startIndex = stream.index;
  const quantity = stream.acceptNumber();
  const color = quantity && parseColor(stream);
  const previous = findLastInstruction(sequence.nodes);
  const continuesRun = previous?.kind === 'stitch' && previous.stitch.group === 'basic' && stream.isAtClauseEnd();
  const node =
    color &&
    (continuesRun
      ? createStitchNode(previous.stitch, { start: quantity.start, end: quantity.end })
      : parseStitch(stream, sequence.impliedStitch));
  if (!node || node.quantity) {
    return stream.backtrack(startIndex);
  }
  sequence.push(color);
  return { ...node, quantity };
}

/** Parses "pat to last 2 sts" or "work in pattern across", which keep the count. */
export function parsePatternStitch(stream: TokenStream): InstructionNode | null {
  const startIndex = stream.index;
  const { start } = stream.peek();
  const leadingPlacement = parseExtentPlacement(stream);
  stream.skipAll(PATTERN_PREFIXES);
  if (!stream.isAt('pat')) {
    return stream.backtrack(startIndex);
  }
  const node = createStitchNode(PATTERN_STITCH, stream.next());
  stream.skipAll(PATTERN_SUFFIXES);
  const quantity = stream.acceptNumber();
  stream.accept('st');
  const { placements } = parsePlacements(stream, PATTERN_STITCH);
  if (leadingPlacement && !quantity && placements.length === 0) {
    placements.push(leadingPlacement);
  }
  if (!quantity && placements.length === 0) {
    return stream.backtrack(startIndex);
  }
  return { ...node, quantity, placements, start, end: stream.getEnd() };
}

/** True for the slip knot of "slst, ch 11". */
function isSlipKnot({ stitch, placements }: StitchNode, stream: TokenStream, sequence: Sequence): boolean {
  const isOpening =
    stitch.id === 'slst' && placements.length === 0 && sequence.nodes.length === 0 && sequence.depth === 0;
  return isOpening && stream.isAt('ch', 1) && (stream.peek(2).values[0] ?? 0) > MAX_TURNING_CHAIN_LENGTH;
}

/** After "working", as in "sc around, working 3 sc in corners", a corner or a space means each of them. */
export function generalizePlacement(placement: Placement): Placement {
  const { position, count, target } = placement;
  const isGeneral = position === 'next' && (target.kind === 'corner' || (target.kind === 'space' && !count));
  return isGeneral ? { ...placement, position: 'each', count: null, hasEach: true, extent: TO_END } : placement;
}

/** Wraps `node` in a repeat if a multiplier follows. In "inc in each st x 6" it restates the number of positions. */
function parseRepetition(stream: TokenStream, node: StitchNode | GroupNode): InstructionNode {
  const multiplier = parseMultiplier(stream);
  if (!multiplier) {
    return node;
  }
  const placements = node.placements.map((placement): Placement =>
    placement.position === 'each' ? { ...placement, position: 'next', extent: null } : placement,
  );
  return createRepeatNode('bare', [{ ...node, placements }], multiplier, node.start);
}

/** Parses a stitch, and what its context makes of it: a join, a picot, the end of a group, or a repeat. */
export function parseStitchClause(stream: TokenStream, sequence: Sequence): InstructionNode | null {
  const isParticiple = stream.isAt('working', -1) || (stream.isAt('with', -1) && stream.isAt(',', -2));
  const node = parseStitch(stream, sequence.impliedStitch) ?? parseColoredStitch(stream, sequence);
  if (!node || (node.placements.length === 0 && node.stitch.id !== 'slst' && stream.isAtAny(RUN_END_TEXTS))) {
    return node;
  }
  // The corners of "work 80 sc evenly, with 3 sc in each corner" are among the 80.
  const previous = isParticiple ? findLastInstruction(sequence.nodes) : undefined;
  const isIncluded =
    previous?.kind === 'stitch' && previous.placements[0]?.position === 'evenly' && previous.quantity !== null;
  if (isIncluded || isSlipKnot(node, stream, sequence)) {
    return createRemarkNode(node.start, node.end);
  }
  if (isParticiple) {
    node.placements = node.placements.map(generalizePlacement);
  }
  return (
    collectPicot(node, sequence) ??
    parseStitchJoin(stream, node, sequence) ??
    parseRepetition(stream, collectGroup(node, sequence, stream.source))
  );
}
