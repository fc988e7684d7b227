import { createPlacement, createRepeatNode, createStitchNode, isStitchWork, TO_END } from '../parser/nodes';
import type { InstructionNode, Placement, RepeatNode, StitchNode } from '../parser/syntaxTree';
import { STITCHES } from '../stitches/stitchTable';
import type { Execution } from './Execution';
import { findFirstPlacement, hasDirective } from './planRow';
import { NO_TARGET } from './RowOutput';
import { workJoin, workNodes } from './workNodes';
import { isSlipStitch, measureOpening, workOpening } from './workOpening';

function changesCount(node: InstructionNode): boolean {
  if (node.kind !== 'stitch') {
    return false;
  }
  const isSeveralInOne = node.placements.length > 0 && (node.quantity?.values[0] ?? 1) > 1;
  return isSeveralInOne || node.stitch.consumedCount !== node.stitch.producedCount;
}

/** True for "sc x 3", which is another way to write "3 sc". */
function isPlainRun({ notation, count, children }: RepeatNode): boolean {
  return notation === 'bare' && count.kind === 'total' && children.length === 1 && !children.some(changesCount);
}

function repeatToEnd(nodes: InstructionNode[], { end }: InstructionNode): InstructionNode[] {
  return [
    createRepeatNode('bare', nodes, { count: { kind: 'open', extent: TO_END }, start: end, end }, nodes[0]?.start ?? 0),
  ];
}

function startsAtJoin(nodes: readonly InstructionNode[]): boolean {
  const position = findFirstPlacement(nodes)?.position;
  return position === 'same' || position === 'start';
}

/** Repeats both steps of "2 dc in next st, dc in next 2 sts around". A first pass "in same st" is worked once. */
function repeatSteps(leading: InstructionNode[], last: StitchNode, placement: Placement): InstructionNode[] {
  const startIndex = startsAtJoin(leading)
    ? leading.findLastIndex((node, index) => index > 0 && changesCount(node))
    : 0;
  if (startIndex === -1) {
    return [...leading, last];
  }
  const step: StitchNode = { ...last, placements: [{ ...placement, position: 'next', extent: null }] };
  return [...leading.slice(0, startIndex), ...repeatToEnd([...leading.slice(startIndex), step], last)];
}

/** Applies the interpretations in which more is repeated than the notation shows: "3 sc, inc x 5", "2 sc, inc (24)". */
function widenRepeat(execution: Execution, body: InstructionNode[]): InstructionNode[] {
  const { cursor, setup } = execution;
  const last = body.at(-1);
  const leading = body.slice(0, -1);
  if (
    !last ||
    leading.length === 0 ||
    execution.isInRing ||
    execution.hasUsedChain ||
    leading.some((node) => node.kind === 'repeat' && !isPlainRun(node))
  ) {
    return body;
  }
  const canWiden =
    last.kind === 'repeat' && (last.notation === 'bare' || (last.children.length === 1 && last.count.kind === 'total'));
  if (canWiden && execution.choose('multiplierCoversRow', false)) {
    return [{ ...last, children: [...leading, ...last.children] }];
  }
  if (last.kind !== 'stitch' || !setup.isRound || !body.some(changesCount)) {
    return body;
  }
  const [placement] = last.placements;
  if (placement?.isNextToEnd && leading.some(changesCount)) {
    return execution.choose('multiplierCoversRow', true) ? repeatSteps(leading, last, placement) : body;
  }
  if (placement?.position === 'each') {
    const completesChain = execution.phase === 'chainBase' && startsAtJoin(leading);
    // "Sc 2, inc around" and "sc 2, 2 sc around"
    const isLikely = (last.stitch.group !== 'basic' || last.quantity !== null) && !completesChain;
    const isPair = last.quantity?.values[0] === 2 && !leading.some(changesCount);
    const single = { ...last, placements: isPair ? [createPlacement('next', 'stitch', placement)] : [] };
    return !placement.hasEach && execution.choose('multiplierCoversRow', isLikely)
      ? repeatToEnd([...leading, single], last)
      : body;
  }
  const endsAtLastStitch = placement?.position === 'last';
  return cursor.track && !endsAtLastStitch && execution.choose('rowRepeats', false) ? repeatToEnd(body, last) : body;
}

/** Applies the interpretation in which the count of "sc, dec, 5 times" repeats only the stitch before it. */
function narrowRepeat(execution: Execution, body: InstructionNode[]): InstructionNode[] {
  const [first] = body;
  if (first?.kind !== 'repeat' || first.notation !== 'bare' || first.count.kind !== 'total') {
    return body;
  }
  const { children } = first;
  const last = children.at(-1);
  const isWritten = execution.setup.plan.nodes.includes(first);
  if (
    !isWritten ||
    children.length < 2 ||
    last?.kind !== 'stitch' ||
    !execution.choose('multiplierCoversLastStitch', false)
  ) {
    return body;
  }
  return [...children.slice(0, -1), { ...first, children: [last], start: last.start }, ...body.slice(1)];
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
  execution.isCountable = execution.output.producedCount > 0 && !execution.setup.plan.hasInstructiveRemark;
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
  if (openingLength > 0 || context.pendingNodes.length > 0 || execution.hasUsedChain || !plan.isTerse) {
    workOpening(execution, context.pendingNodes.concat(nodes.slice(0, openingLength)), body);
  }
  const join = isImplicitJoin(execution, body) ? body.pop() : undefined;
  const closingNodes = join ? [] : plan.closingNodes.filter((node) => !carriedNodes.includes(node));
  workNodes(execution, narrowRepeat(execution, widenRepeat(execution, body)).concat(closingNodes));
  if (isSlipStitch(join)) {
    workJoin(execution, join);
    workNodes(
      execution,
      plan.closingNodes.filter((node) => node.kind === 'color'),
    );
  }
}
