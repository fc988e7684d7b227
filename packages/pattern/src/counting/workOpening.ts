import { isStitchWork } from '../parser/nodes';
import type { ChainNode, InstructionNode, JoinNode, Placement, StitchNode } from '../parser/syntaxTree';
import { STITCHES } from '../stitches/stitchTable';
import type { Execution } from './Execution';
import { findFirstMovement, findFirstPlacement, isMovement } from './planRow';
import { ANY_STITCH, isLandmark, takeTarget } from './takeTarget';
import { Track } from './Track';
import { workNodes } from './workNodes';
import { moveToOrdinal } from './workPlacement';
import { startChainRun, sumLengths, workStartingChain } from './workStartingChain';

export function isSlipStitch(node: InstructionNode | undefined): node is StitchNode & { stitch: { id: 'slst' } } {
  return node?.kind === 'stitch' && node.stitch.id === 'slst';
}

/** True for the "sl st in first 4 sts" of an armhole, and false in ribbing or before stitches that grow taller. */
function isInset({ setup }: Execution, slipPlacement: Placement | undefined): boolean {
  const { stitchNodes } = setup.plan;
  const heights = new Set(stitchNodes.map(({ stitch }) => stitch.height));
  const isRibbing = Boolean(stitchNodes[0]?.loop) || isSlipStitch(stitchNodes.at(-1));
  return (
    !setup.isRound &&
    !isRibbing &&
    slipPlacement?.position === 'first' &&
    slipPlacement.count !== null &&
    heights.size <= 2
  );
}

/** Returns the number of leading `nodes` that only prepare the row: chains, joins, and slip stitches that travel. */
export function measureOpening(execution: Execution, nodes: readonly InstructionNode[]): number {
  const movementIndex = nodes.findIndex(isMovement);
  const stitchIndex = nodes.findIndex((node) => isStitchWork(node) && !isSlipStitch(node));
  if (stitchIndex <= movementIndex) {
    return movementIndex === -1 ? nodes.length : movementIndex;
  }
  const prefix = nodes.slice(0, stitchIndex);
  const slipIndex = prefix.findLastIndex(isSlipStitch);
  const startIndex = Math.max(
    slipIndex,
    prefix.findLastIndex((node) => node.kind === 'join'),
  );
  const bodyIndex = nodes.findIndex((node, index) => index > startIndex && isMovement(node));
  const slipPlacement = findFirstPlacement(prefix.filter(isSlipStitch));
  if (slipIndex === -1 || slipPlacement?.target.kind === 'chain') {
    return slipIndex === -1 ? bodyIndex : movementIndex;
  }
  const isScallop = nodes.slice(stitchIndex, -1).some(isSlipStitch);
  const hasChainAfter = nodes.slice(slipIndex, bodyIndex).some((node) => node.kind === 'chain');

  const isLikely =
    ((hasChainAfter || isInset(execution, slipPlacement)) && !isScallop) ||
    findFirstPlacement(nodes.slice(bodyIndex))?.position === 'same';
  return execution.choose('openingSlipStitchesTravel', isLikely || slipPlacement?.target.kind === 'space')
    ? bodyIndex
    : movementIndex;
}

function closeChainRing(execution: Execution, chains: readonly ChainNode[], join: JoinNode): void {
  const { cursor, output, setup } = execution;
  const length = sumLengths(execution, chains);
  const firstIndex = output.stitches.length;
  startChainRun(execution, chains[0]);
  output.addChains(length, 'foundation');
  output.startRun(setup.context.pendingNodes.includes(join) ? null : join, STITCHES.slst);
  output.addUncounted(STITCHES.slst, 'join', { kind: 'stitch', rowOffset: 0, indexes: [firstIndex] });
  cursor.enterTrack(Track.createForChain(length, firstIndex, false));
  execution.hasUsedChain = true;
}

/** Slips into each position of `placement`, and returns the position at which the last of them starts. */
function slipTo(execution: Execution, placement: Placement | null, count: number): number {
  const { cursor, output } = execution;
  const { position } = cursor;
  if (placement?.position === 'nth') {
    moveToOrdinal(execution, placement);
  }
  execution.repeat(placement?.position === 'nth' ? 1 : count, () => {
    output.addUncounted(STITCHES.slst, 'join', takeTarget(execution, placement?.target ?? ANY_STITCH));
  });
  return Math.max(position, cursor.position - (cursor.target?.indexes.length ?? 0));
}

function attachYarn(execution: Execution, node: JoinNode): number {
  const { cursor, output } = execution;
  if (node.placement?.target.kind === 'marker') {
    cursor.leaveTrack();
  }
  execution.isRejoined = true;
  output.startRun(execution.setup.context.pendingNodes.includes(node) ? null : node, STITCHES.slst);
  return slipTo(execution, node.placement, 1);
}

function travel(execution: Execution, node: StitchNode): number {
  const { cursor, output, setup } = execution;
  output.startRun(node, node.stitch);
  // After a join the hook is at the round's first stitch, so "next" is the second.
  if (setup.isRound && cursor.position === 0 && node.placements[0]?.position === 'next') {
    cursor.position = 1;
  }
  const starts = node.placements.map((placement) =>
    placement.extent?.kind === 'toNext'
      ? slipTo(execution, { ...placement, target: placement.extent.target }, 1)
      : slipTo(execution, placement, execution.getValue(placement.count)),
  );
  return starts.at(-1) ?? slipTo(execution, null, execution.getValue(node.quantity));
}

/** Works the nodes before the row's first stitch. */
export function workOpening(
  execution: Execution,
  opening: readonly InstructionNode[],
  body: readonly InstructionNode[],
): void {
  const { cursor, output, setup } = execution;
  let chains: ChainNode[] = [];
  let start: number | null = null;
  for (const node of opening) {
    if (node.kind === 'chain') {
      chains.push(node);
    } else if (node.kind === 'join' && chains.length > 0 && sumLengths(execution, chains) > 1) {
      closeChainRing(execution, chains, node);
      chains = [];
    } else if (node.kind === 'join' && !execution.isInRing) {
      start = attachYarn(execution, node);
    } else if (node.kind === 'stitch') {
      startChainRun(execution, chains[0]);
      output.addChains(sumLengths(execution, chains), 'turningChain');
      chains = [];
      start = travel(execution, node);
    } else if (node.kind === 'directive' && node.directive === 'workElsewhere') {
      cursor.leaveTrack();
    } else if (node.kind !== 'join') {
      workNodes(execution, [node]);
    }
  }
  if (start !== null && setup.isRound) {
    // The round now starts, and so ends, further along.
    cursor.end += start;
  }
  workStartingChain(execution, chains, body);
  const placement = findFirstPlacement(body);
  const first = findFirstMovement(body);
  const isDecrease = first?.kind === 'stitch' && first.placements.length > 1 && first.stitch.consumedCount > 1;
  const isStartUsed =
    execution.phase !== 'start' || (!isDecrease && (placement?.position === 'same' || placement?.position === 'start'));
  const isCorner = placement?.target.kind === 'corner' || placement?.target.isCorner;
  const isNextSpace = placement?.position === 'next' && isLandmark(placement.target) && !isCorner;
  if (
    start !== null &&
    !execution.hasUsedChain &&
    !isStartUsed &&
    !isNextSpace &&
    (setup.isRound || execution.isRejoined)
  ) {
    cursor.position = start;
  }
}
