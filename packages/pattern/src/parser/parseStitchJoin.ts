import { flattenNodes, isPlaceable, isStitchWork } from './nodes';
import { parseJoinPurpose } from './parseJoin';
import { parsePlacements } from './parsePlacements';
import type { Sequence } from './Sequence';
import type { JoinNode, Placement, StitchNode } from './syntaxTree';
import type { TokenStream } from './TokenStream';

/** After a turn within the row, "first st" is no longer the start of the round. */
function hasTurnedWithinRow({ nodes }: Sequence): boolean {
  const turnIndex = nodes.findLastIndex((node) => node.kind === 'directive' && node.directive === 'turn');
  return nodes.slice(0, turnIndex + 1).some(isStitchWork);
}

/** True for "in 3rd ch" when the row's only chain is the one that opens it, and no stitch is worked into a chain. */
function isInOpeningChain({ position, target }: Placement, sequence: Sequence): boolean {
  if (position !== 'nth' || target.kind !== 'chain') {
    return false;
  }
  const nodes = flattenNodes(sequence.nodes);
  const lastChainIndex = nodes.findLastIndex((node) => node.kind === 'chain');
  const placements = nodes.filter(isPlaceable).flatMap((node) => node.placements);
  return (
    lastChainIndex !== -1 &&
    lastChainIndex < nodes.findIndex(isStitchWork) &&
    placements.every((placement) => placement.target.kind !== 'chain' && placement.position !== 'fromHook')
  );
}

/** True for a stitch that joins without saying so: "sl st in first sc", "ch 2, hdc in first sc". */
function isImplicitJoin({ stitch, placements }: StitchNode, sequence: Sequence): boolean {
  const [placement] = placements;
  if (!placement || placements.length > 1 || hasTurnedWithinRow(sequence)) {
    return false;
  }
  if (placement.count) {
    return stitch.id === 'slst' && isInOpeningChain(placement, sequence);
  }
  const { position, target } = placement;
  const isAfterChain = sequence.nodes.at(-1)?.kind === 'chain';
  if (!sequence.hasStitches) {
    return (
      stitch.id === 'slst' &&
      isAfterChain &&
      (target.kind === 'turningChain' || (position === 'first' && target.kind === 'chain'))
    );
  }
  if (stitch.id === 'slst') {
    return position === 'first' || position === 'start' || target.kind === 'turningChain';
  }
  return (
    isAfterChain &&
    position === 'first' &&
    target.kind === 'stitch' &&
    sequence.nodes.some((node) => node.kind === 'repeat')
  );
}

/** Consumes the "at start of round" of "ss in 3rd ch at start of round". */
function acceptRoundStart(stream: TokenStream): boolean {
  const isMatch = stream.acceptSequence('at', 'start') || stream.acceptSequence('at', 'beg');
  if (isMatch) {
    stream.acceptSequence('of', 'rnd');
  }
  return isMatch;
}

/** Turns `node` into a join if its placement or the words after it say so: "sl st to join", "sl st join". */
export function parseStitchJoin(stream: TokenStream, node: StitchNode, sequence: Sequence): JoinNode | null {
  const { stitch, quantity, start } = node;
  let [placement = null] = node.placements;
  if ((quantity?.values[0] ?? 1) !== 1 || placement?.extent || (stitch.id !== 'slst' && placement?.count)) {
    return null;
  }
  if (stitch.id === 'slst' && !placement && (stream.accept('join') || stream.accept('closed'))) {
    [placement = null] = parsePlacements(stream, stitch).placements;
  } else if (stitch.id === 'slst' && sequence.hasStitches && acceptRoundStart(stream)) {
    parseJoinPurpose(stream);
  } else if (!parseJoinPurpose(stream) && !isImplicitJoin(node, sequence)) {
    return null;
  }
  return {
    kind: 'join',
    purpose: sequence.hasStitches ? 'closeRound' : 'formRing',
    stitch,
    placement,
    start,
    end: stream.getEnd(),
  };
}
