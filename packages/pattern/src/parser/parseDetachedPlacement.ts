import type { StitchDefinition } from '../stitches/stitchTable';
import { createRemarkNode, findLastInstruction, isPlaceable } from './nodes';
import { parseChain } from './parseChain';
import { appendPlacement, parsePlacements } from './parsePlacements';
import { parseStitch } from './parseStitch';
import type { Sequence } from './Sequence';
import type { InstructionNode, Placement } from './syntaxTree';
import { createWordSet, isMarker, type TokenStream } from './TokenStream';

const START_WORDS = createWordSet('start beg working');
const PLACEMENT_OPENERS = createWordSet('in from at on with each all around across to until');
const INSTRUCTION_OPENERS = createWordSet(', : work make a');

const MEMBER_SEPARATORS = createWordSet(', and');

export type ParseClause = (stream: TokenStream, sequence: Sequence) => void;

/** Records "starting in 2nd ch from hook" as a skip, before the run that it follows in "9 sc starting in…". */
function addStartingPoint({ nodes }: Sequence, placement: Placement, start: number): void {
  const skip: InstructionNode = {
    kind: 'skip',
    placements: [{ ...placement, position: 'fromHook' }],
    start,
    end: placement.end,
  };
  const chainIndex = nodes.findLastIndex((node) => node.kind === 'chain');
  const stitchIndex = nodes.findIndex((node, index) => index > chainIndex && node.kind === 'stitch');
  nodes.splice(stitchIndex === -1 ? nodes.length : stitchIndex, 0, skip);
}

/** Turns the end of "2 dc, ch 1 in each sp" into a group. */
function groupStitchWithChain(nodes: InstructionNode[], placements: Placement[]): boolean {
  const [stitch, chain] = nodes.slice(-2);
  const [placement] = placements;
  const isUnplaced = stitch?.kind === 'stitch' && stitch.placements.length === 0 && stitch.stitch.baseId !== null;
  if (!isUnplaced || chain?.kind !== 'chain' || !placement || (placement.position === 'each' && !placement.hasEach)) {
    return false;
  }
  nodes.splice(-2, 2, {
    kind: 'group',
    children: [stitch, chain],
    placements,
    start: stitch.start,
    end: placement.end,
  });
  return true;
}

/** Adds `placements` to the last stitch, from which a remark or a comma separates them. */
function continueLastStitch({ nodes }: Sequence, placements: Placement[], hasPreposition: boolean): boolean {
  const previous = findLastInstruction(nodes);
  const [first] = placements;
  if (!isPlaceable(previous) || !first) {
    return groupStitchWithChain(nodes, placements);
  }
  const isBareExtent = first.position === 'each' && !first.hasEach && !hasPreposition;
  const lastPosition = previous.placements.at(-1)?.position;
  const isOnlyStitch = nodes.filter(isPlaceable).length === 1 && lastPosition !== 'next';
  if (isBareExtent && lastPosition !== 'each' && !isOnlyStitch) {
    return false;
  }
  for (const placement of placements) {
    appendPlacement(previous.placements, placement);
    previous.end = placement.end;
  }
  return true;
}

/** Parses the ", ch 2, 3 dc" of "in corner work 3 dc, ch 2, 3 dc", or the "and 2 dc" of "in next st work sc and 2 dc". */
function parseFurtherMembers(stream: TokenStream, firstStitch: StitchDefinition): InstructionNode[] {
  const members: InstructionNode[] = [];
  for (;;) {
    const startIndex = stream.index;
    const isConjoined = stream.isAt('and');
    const chain = stream.acceptAny(MEMBER_SEPARATORS) ? parseChain(stream) : null;
    stream.acceptAny(MEMBER_SEPARATORS);
    const member = chain || isConjoined ? parseStitch(stream, firstStitch) : null;
    if (member?.stitch.group !== 'basic' || member.placements.length > 0 || member.stitch.id === 'slst') {
      stream.backtrack(startIndex);
      return members;
    }
    members.push(...(chain ? [chain, member] : [member]));
  }
}

/** Parses the instruction of "in next st work (2 dc, ch 1, 2 dc)" and gives it `placements`. */
function placeNextInstruction(
  stream: TokenStream,
  sequence: Sequence,
  placements: Placement[],
  parseClause: ParseClause,
): boolean {
  if (placements[0]?.position === 'each' && !placements[0].hasEach) {
    return false;
  }
  const nodeCount = sequence.nodes.length;
  stream.skipAll(INSTRUCTION_OPENERS);
  if (stream.isAt('(') || stream.peek().kind === 'number' || stream.peek().kind === 'stitch') {
    parseClause(stream, sequence);
  }
  const [node] = sequence.nodes.splice(nodeCount);
  const start = placements[0]?.start ?? 0;
  if (node?.kind === 'stitch' && node.placements.length === 0) {
    const children = [node, ...parseFurtherMembers(stream, node.stitch)];
    sequence.push(
      children.length > 1
        ? { kind: 'group', children, placements, start, end: stream.getEnd() }
        : { ...node, placements, start },
    );
  } else if (node?.kind === 'repeat' && node.count.kind === 'unstated') {
    sequence.push({ kind: 'group', children: node.children, placements, start, end: node.end });
  } else if (node?.kind === 'repeat' && node.notation === 'bare' && node.count.kind === 'total') {
    // "in first ch, sc 8 times"
    sequence.push({ kind: 'group', children: [node], placements, start, end: node.end });
  }
  return sequence.nodes.length > nodeCount;
}

/** Parses a placement that does not directly follow its stitch. */
export function parseDetachedPlacement(stream: TokenStream, sequence: Sequence, parseClause: ParseClause): boolean {
  const startIndex = stream.index;
  const { start } = stream.peek();
  if (
    stream.isAt(')', -1) &&
    sequence.nodes.at(-1)?.kind === 'remark' &&
    sequence.nodes.at(-2)?.kind === 'remark' &&
    sequence.hasStitches
  ) {
    // The position in "Place marker (PM) on last st" belongs to the remark.
    return false;
  }
  const isStart = stream.acceptAny(START_WORDS);
  const isPlacement = stream.isAtAny(PLACEMENT_OPENERS) && (isStart || !stream.isAt('with'));
  stream.accept('with');
  const hasPreposition = stream.isAt('in');

  const { placements } = isPlacement ? parsePlacements(stream, null) : { placements: [] };
  const [first] = placements;
  if (first?.position === 'fromHook' || (first?.position === 'nth' && first.target.kind === 'chain')) {
    addStartingPoint(sequence, first, start);
    return true;
  }
  if (
    (isStart || isMarker(stream.peek())) &&
    (first?.position === 'start' || first?.position === 'same' || first?.position === 'first')
  ) {
    sequence.push(createRemarkNode(start, first.end));
    return true;
  }
  if (first && first.target.kind !== 'elsewhere' && !isStart) {
    const isBeforeTotal = stream.isAt(')', 2) || stream.isAt('st', 2);
    const isContinuation =
      stream.isAtClauseEnd() && (!stream.isAt('(') || isBeforeTotal) && !stream.isAt(':') && !isMarker(stream.peek());
    const endIndex = stream.index;
    if (
      (isContinuation && continueLastStitch(sequence, placements, hasPreposition)) ||
      placeNextInstruction(stream, sequence, placements, parseClause)
    ) {
      return true;
    }
    stream.backtrack(endIndex);
    if (continueLastStitch(sequence, placements, hasPreposition)) {
      return true;
    }
  }
  stream.backtrack(startIndex);
  return false;
}
