import { createPlacement, createRepeatNode, createStitchNode, isStitchWork, TO_END } from '../parser/nodes';
import type { ChainNode, InstructionNode, JoinNode, Placement, StitchNode } from '../parser/syntaxTree';
import { STITCHES } from '../stitches/stitchTable';
import type { Execution } from './Execution';
import { findFirstMovement, findFirstPlacement, hasDirective, isMovement } from './planRow';
import { NO_TARGET } from './RowOutput';
import { ANY_STITCH, isLandmark, takeTarget } from './takeTarget';
import { Track } from './Track';
import { workJoin, workNodes } from './workNodes';
import { startChainRun, sumLengths, workStartingChain } from './workStartingChain';
import { moveToOrdinal } from './workStitch';

function isSlipStitch(node: InstructionNode | undefined): node is StitchNode & { stitch: { id: 'slst' } } {
  return node?.kind === 'stitch' && node.stitch.id === 'slst';
}

/** Returns the number of leading `nodes` that only prepare the row: chains, joins, and slip stitches that travel. */
function measureOpening(execution: Execution, nodes: readonly InstructionNode[]): number {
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
  const isLikely = (hasChainAfter && !isScallop) || findFirstPlacement(nodes.slice(bodyIndex))?.position === 'same';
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
  let start = cursor.position;
  if (placement?.position === 'nth') {
    moveToOrdinal(execution, placement);
  }
  execution.repeat(placement?.position === 'nth' ? 1 : count, () => {
    output.addUncounted(STITCHES.slst, 'join', takeTarget(execution, placement?.target ?? ANY_STITCH));
  });
  start = Math.max(start, cursor.position - (cursor.target?.indexes.length ?? 0));
  return start;
}

function attachYarn(execution: Execution, node: JoinNode): number {
  const { cursor, output } = execution;
  if (node.placement?.target.kind === 'marker') {
    cursor.leaveTrack();
  }
  execution.isRejoined = true;
  output.startRun(node, STITCHES.slst);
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
function workOpening(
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
  const isNextSpace = placement?.position === 'next' && isLandmark(placement.target);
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

/** Applies the interpretations in which more is repeated than the notation shows: "3 sc, inc x 5", "2 sc, inc (24)". */
function widenRepeat(execution: Execution, body: readonly InstructionNode[]): readonly InstructionNode[] {
  const last = body.at(-1);
  const leading = body.slice(0, -1);
  if (
    !last ||
    leading.length === 0 ||
    execution.isInRing ||
    execution.hasUsedChain ||
    leading.some((node) => node.kind === 'repeat')
  ) {
    return body;
  }
  if (last.kind === 'repeat' && last.notation === 'bare' && execution.choose('multiplierCoversRow', false)) {
    return [{ ...last, children: [...leading, ...last.children] }];
  }
  const isShaping = body.some(
    (node) => node.kind === 'stitch' && node.stitch.consumedCount !== node.stitch.producedCount,
  );
  if (last.kind !== 'stitch' || !execution.setup.isRound || !(isShaping || last.quantity)) {
    return body;
  }
  const multiplier = { count: { kind: 'open', extent: TO_END }, start: last.end, end: last.end } as const;
  const [placement] = last.placements;
  // "Sc 2, inc around"
  if (
    placement?.position === 'each' &&
    !placement.hasEach &&
    execution.choose('multiplierCoversRow', last.stitch.group !== 'basic' || last.quantity !== null)
  ) {
    const isPair = last.quantity?.values[0] === 2 && !isShaping;
    const single = { ...last, placements: isPair ? [{ ...placement, position: 'next' as const, extent: null }] : [] };
    return [createRepeatNode('bare', [...leading, single], multiplier, body[0]?.start ?? 0)];
  }
  const canRepeat = isShaping && execution.setup.plan.isTerse && execution.cursor.track !== null;
  return canRepeat && execution.choose('rowRepeats', false)
    ? [createRepeatNode('bare', [...body], multiplier, body[0]?.start ?? 0)]
    : body;
}

/** True for a single slip stitch after the last stitch of a round, which joins it without saying so. */
function isImplicitJoin(execution: Execution, body: readonly InstructionNode[]): boolean {
  const last = body.at(-1);
  const { plan, isRound } = execution.setup;
  if (!isSlipStitch(last) || plan.hasClosingJoin || body.filter(isStitchWork).length < 2) {
    return false;
  }
  const [placement] = last.placements;
  const isSingle = (last.quantity?.values[0] ?? 1) === 1 && !placement?.count && !placement?.extent;
  const isOnlySlipStitch = plan.stitchNodes.filter(isSlipStitch).length === 1;
  return (
    isSingle &&
    execution.choose('closingSlipStitchJoins', isRound && isOnlySlipStitch && placement?.position !== 'last')
  );
}

/** Works a row that is only a foundation chain. Its chains are its total. */
function workChainRow(execution: Execution, nodes: readonly InstructionNode[]): void {
  for (const node of nodes) {
    if (node.kind === 'chain') {
      execution.output.startRun(node, STITCHES.ch);
      execution.repeat(execution.getValue(node.quantity), () =>
        execution.output.addCounted(STITCHES.ch, 'foundation', NO_TARGET),
      );
    } else {
      workNodes(execution, [node]);
    }
  }
  execution.cursor.leaveTrack();
  execution.isCountable = execution.output.producedCount > 0;
}

/** Works the whole row, except for `carriedNodes`, the turning chain that it leaves to the next row. */
export function workRow(execution: Execution, carriedNodes: readonly InstructionNode[]): void {
  const { plan, context, baseStitch } = execution.setup;
  let { nodes } = plan;
  if (plan.stitchNodes.length === 0) {
    const evenNode = plan.evenShaping ?? nodes.find((node) => hasDirective([node], 'workEven'));
    if (!evenNode) {
      workChainRow(execution, nodes);
      return;
    }
    const run = {
      ...createStitchNode(baseStitch, evenNode),
      placements: [createPlacement('each', 'stitch', evenNode)],
    };
    nodes = nodes.map((node) => (node === evenNode ? run : node));
  }
  const openingLength = measureOpening(execution, nodes);
  const body = nodes.slice(openingLength);
  workOpening(execution, [...context.pendingNodes, ...nodes.slice(0, openingLength)], body);
  const join = isImplicitJoin(execution, body) ? body.pop() : undefined;
  workNodes(execution, [
    ...widenRepeat(execution, body),
    ...(join ? [] : plan.closingNodes.filter((node) => !carriedNodes.includes(node))),
  ]);
  if (isSlipStitch(join)) {
    workJoin(execution, join);
    workNodes(
      execution,
      plan.closingNodes.filter((node) => node.kind === 'color'),
    );
  }
}
