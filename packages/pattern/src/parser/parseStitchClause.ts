import { MAX_TURNING_CHAIN_LENGTH, STITCHES } from '../stitches/stitchTable';
import { defineCustomStitch } from '../tokenizer/lexicon';
import { createRemarkNode, createRepeatNode, createStitchNode, TO_END } from './nodes';
import { parseColor } from './parseColor';
import { parseJoinPurpose } from './parseJoin';
import { parseMultiplier } from './parseMultiplier';
import { parsePlacements } from './parsePlacements';
import { parseStitch } from './parseStitch';
import type { Sequence } from './Sequence';
import type { InstructionNode, JoinNode, StitchNode } from './syntaxTree';
import { createWordSet, type TokenStream } from './TokenStream';

const PATTERN_STITCH = defineCustomStitch('pattern stitch', { producedCount: 1 });
const PATTERN_PREFIXES = createWordSet('in established');
const PATTERN_SUFFIXES = createWordSet('as established set');

/** Returns the purpose of a stitch that joins without saying so: "sl st in first sc", "ch 2, hdc in first sc". */
function inferJoinPurpose(
  { stitch, placements, quantity }: StitchNode,
  sequence: Sequence,
): JoinNode['purpose'] | null {
  const [placement] = placements;
  if (!placement || placements.length > 1 || placement.count || (quantity?.values[0] ?? 1) > 1) {
    return null;
  }
  const { position, target } = placement;
  const isAfterChain = sequence.nodes.at(-1)?.kind === 'chain';
  if (!sequence.hasStitches) {
    return stitch.id === 'slst' && isAfterChain && position === 'first' && target.kind === 'chain' ? 'formRing' : null;
  }
  if (
    sequence.nodes.some(
      (node) =>
        node.kind === 'directive' &&
        node.start > (sequence.nodes.find((other) => other.kind === 'stitch')?.start ?? 0) &&
        node.directive === 'turn',
    )
  ) {
    return null;
  }
  if (stitch.id === 'slst') {
    return position === 'first' || position === 'start' || target.kind === 'turningChain' ? 'closeRound' : null;
  }
  const hasRepeat = sequence.nodes.some((node) => node.kind === 'repeat');
  return isAfterChain && hasRepeat && position === 'first' && target.kind === 'stitch' ? 'closeRound' : null;
}

/** Turns "3 dc, ch 2, 3 dc all in next sp", whose last stitch is `node`, into a group. */
function collectGroup(node: StitchNode, { nodes, markers }: Sequence, source: string): InstructionNode {
  const { placements, end } = node;
  const [placement] = placements;
  if (!placement || placement.count || (placement.target.kind === 'stitch' && placement.position === 'each')) {
    return node;
  }
  const hasAll = source.slice(placement.start, placement.end).toLowerCase().startsWith('all in');
  const minimumIndex = markers.at(-1)?.nodeIndex ?? 0;
  let firstIndex = nodes.length;
  for (let index = nodes.length - 1; index >= minimumIndex; index--) {
    const member = nodes[index];
    const isBeforeChain = nodes[index + 1]?.kind === 'chain';
    const isBare = member?.kind === 'stitch' && member.placements.length === 0 && member.stitch.group === 'basic';
    if (isBare && (hasAll || (isBeforeChain && member.stitch === node.stitch))) {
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

/** Parses "5 white sc", and adds its color to `sequence`. */
function parseColoredStitch(stream: TokenStream, sequence: Sequence): StitchNode | null {
  const startIndex = stream.index;
  const quantity = stream.acceptNumber();
  const color = quantity && parseColor(stream);
  const node = color && parseStitch(stream, sequence.impliedStitch);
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
  stream.skipAll(PATTERN_PREFIXES);
  if (!stream.isAt('pat')) {
    return stream.backtrack(startIndex);
  }
  const node = createStitchNode(PATTERN_STITCH, stream.next());
  stream.skipAll(PATTERN_SUFFIXES);
  const quantity = stream.acceptNumber();
  stream.accept('st');
  const { placements } = parsePlacements(stream, PATTERN_STITCH);
  if (!quantity && placements.length === 0) {
    return stream.backtrack(startIndex);
  }
  return { ...node, quantity, placements, start, end: stream.getEnd() };
}

/** Parses a stitch, and what its context makes of it: a join, the end of a group, or a repeat ("dec 3 times"). */
export function parseStitchClause(stream: TokenStream, sequence: Sequence): InstructionNode | null {
  const isParticiple = stream.isAt('working', -1);
  const node = parseStitch(stream, sequence.impliedStitch) ?? parseColoredStitch(stream, sequence);
  if (!node) {
    return null;
  }
  const { stitch, placements, quantity, start } = node;
  // "Slst, ch 11" starts with a slip knot.
  const isBeforeFoundation = stream.isAt('ch', 1) && (stream.peek(2).values[0] ?? 0) > MAX_TURNING_CHAIN_LENGTH;
  if (
    stitch.id === 'slst' &&
    sequence.nodes.length === 0 &&
    sequence.depth === 0 &&
    placements.length === 0 &&
    isBeforeFoundation
  ) {
    return createRemarkNode(start, node.end);
  }
  const [firstPlacement] = placements;
  if (
    isParticiple &&
    firstPlacement?.position === 'next' &&
    !firstPlacement.count &&
    (firstPlacement.target.kind === 'corner' || firstPlacement.target.kind === 'space')
  ) {
    // "Sc around, working 3 sc in corners"
    node.placements = [{ ...firstPlacement, position: 'each', hasEach: true, extent: TO_END }];
  }
  const picot = collectPicot(node, sequence);
  if (picot) {
    return picot;
  }
  const isSlipStitchJoin = stitch.id === 'slst' && placements.length === 0 && stream.isAt('join');
  const canJoin =
    (quantity?.values[0] ?? 1) === 1 && !placements[0]?.extent && (stitch.id === 'slst' || !placements[0]?.count);
  const statedPurpose = canJoin ? parseJoinPurpose(stream) : null;
  const purpose = statedPurpose ?? (isSlipStitchJoin ? 'closeRound' : inferJoinPurpose(node, sequence));
  if (purpose) {
    const placement =
      (isSlipStitchJoin && stream.accept('join') ? parsePlacements(stream, stitch).placements : placements)[0] ?? null;
    return {
      kind: 'join',
      purpose: sequence.hasStitches ? 'closeRound' : 'formRing',
      stitch,
      placement,
      start,
      end: stream.getEnd(),
    };
  }
  const instruction = collectGroup(node, sequence, stream.source);
  const multiplier = parseMultiplier(stream);
  if (!multiplier) {
    return instruction;
  }
  // In "inc in each st x 6" the multiplier restates the number of positions.
  const isRestated = placements[0]?.position === 'each';
  const child = isRestated
    ? {
        ...node,
        placements: placements.map((placement) => ({ ...placement, position: 'next' as const, extent: null })),
      }
    : instruction;
  return createRepeatNode('bare', [child], multiplier, instruction.start);
}
