import type { RepeatPass } from '../expansion/expandedRow';
import { createPlacement, isAnnotation, isStitchWork, TO_END } from '../parser/nodes';
import type { ChainNode, DirectiveNode, InstructionNode, JoinNode, RepeatNode } from '../parser/syntaxTree';
import { STITCHES } from '../stitches/stitchTable';
import { countPasses, type Passes } from './countPasses';
import { createUnknownTarget } from './Cursor';
import type { Execution } from './Execution';
import type { Tail } from './findLimit';
import { findFirstPlacement, isMovement } from './planRow';
import { NO_TARGET } from './RowOutput';
import { turnToOppositeSide } from './takeTarget';
import { Track } from './Track';
import { addCountingChain, addSpace } from './workInTarget';
import { findCompanion } from './workOpenRun';
import { workSkip } from './workSkip';
import { workStitch } from './workStitch';

function isWholeRow({ setup }: Execution, node: InstructionNode): boolean {
  return setup.plan.nodes.every((other) => other === node || !isMovement(other));
}

function canBeGroupMember(node: InstructionNode): boolean {
  const isUnplaced = node.kind === 'stitch' && node.placements.length === 0;
  return node.kind === 'chain' || (isUnplaced && node.stitch.group !== 'increase' && node.stitch.group !== 'decrease');
}

function isImplicitGroup(execution: Execution, node: RepeatNode): boolean {
  return (
    node.count.kind === 'unstated' &&
    node.notation === 'bracket' &&
    node.children.every(canBeGroupMember) &&
    !isWholeRow(execution, node) &&
    execution.choose('bracketsAreGroup', true)
  );
}

function resolvePasses(execution: Execution, node: RepeatNode, tail: Tail): Passes | null {
  const { count, lastPassLength } = node;
  if (count.kind === 'open') {
    return countPasses(execution, node, count.extent, tail);
  }
  if (count.kind === 'unstated') {
    const canRepeat = !execution.isInRing && execution.setup.plan.nodes.includes(node);
    const repeats = canRepeat && execution.choose('bracketsRepeat', isWholeRow(execution, node));
    // An edging that is given without a count is fitted by eye.
    execution.isGuess ||= repeats && node.children.filter(({ kind }) => kind === 'skip').length > 1;
    return repeats ? countPasses(execution, node, TO_END, tail) : { fullCount: 1, partialLength: 0 };
  }
  const isMore =
    count.kind === 'ambiguous'
      ? execution.choose('timesMeansMore', count.likelyKind === 'more')
      : count.kind === 'more';
  const passCount = execution.getValue(count.quantity) + (isMore ? 1 : 0);
  if (node.hasEnding && lastPassLength === null && execution.choose('endingReplacesLastStep', false)) {
    return { fullCount: passCount - 1, partialLength: Math.max(0, node.children.findLastIndex(isStitchWork)) };
  }
  return { fullCount: passCount - (lastPassLength === null ? 0 : 1), partialLength: lastPassLength ?? 0 };
}

function workPass(execution: Execution, nodes: readonly InstructionNode[], pass: RepeatPass): void {
  const { output } = execution;
  const { repeats } = output;
  if (output.isRecording && !output.isRunLocked) {
    output.repeats = [...repeats, pass];
  }
  workNodes(execution, nodes);
  output.repeats = repeats;
}

function workRepeat(execution: Execution, node: RepeatNode, tail: Tail): void {
  if (isImplicitGroup(execution, node)) {
    workStitch(
      execution,
      {
        kind: 'group',
        children: node.children,
        placements: [createPlacement('next', 'stitch', node)],
        start: node.start,
        end: node.end,
      },
      tail,
    );
    return;
  }
  const passes = resolvePasses(execution, node, tail);
  if (!passes) {
    execution.isCountable = false;
    return;
  }
  const { fullCount, partialLength } = passes;
  const count = fullCount + (partialLength > 0 ? 1 : 0);
  const span = { start: node.start, end: node.end };
  execution.passCounts.push([node, count]);
  execution.repeat(fullCount, (index) => workPass(execution, node.children, { span, index, count }));
  if (partialLength > 0) {
    workPass(execution, node.children.slice(0, partialLength), { span, index: fullCount, count });
  }
}

/** A chain within a row is a space, unless the row works back along it or says that it is a stitch. */
function workChain(execution: Execution, node: ChainNode, following: readonly InstructionNode[]): void {
  const { cursor, output, setup } = execution;
  const length = execution.getValue(node.quantity);
  const [next] = following;
  const isLastChain = following.find((other) => !isAnnotation(other))?.kind !== 'chain';
  const placement = isLastChain ? findFirstPlacement(following) : undefined;
  output.startRun(node, STITCHES.ch);
  if (placement?.position === 'fromHook') {
    const workedCount = Math.max(0, Math.min(length, length - execution.getValue(placement.count) + 1));
    cursor.enterChain(Track.createForChain(workedCount, output.stitches.length, true));
    output.addChains(length, 'foundation');
    execution.isGuess = true;
  } else if (next?.kind === 'chainRule' && next.rule.isCounted) {
    addCountingChain(execution, length, cursor.target ?? NO_TARGET, next.rule.stitch ?? setup.baseStitch);
    execution.isGuess = true;
  } else {
    addSpace(execution, node);
  }
}

/** Joins to the round's first stitch. A join with a taller stitch replaces chains of the last space. */
export function workJoin({ output }: Execution, node: Pick<JoinNode, 'stitch' | 'start' | 'end'>): void {
  const firstIndex = output.stitches.findIndex(({ isCounted }) => isCounted);
  output.startRun(node, node.stitch);
  output.slotCount += node.stitch.height > 0 ? output.weight : 0;
  const target =
    firstIndex === -1 ? createUnknownTarget() : ({ kind: 'stitch', rowOffset: 0, indexes: [firstIndex] } as const);
  output.addUncounted(node.stitch, 'join', target);
}

function workDirective(
  execution: Execution,
  { directive }: DirectiveNode,
  following: readonly InstructionNode[],
): void {
  const { cursor } = execution;
  const isInterruption = directive === 'turn' ? !cursor.isOnChain() : directive === 'fastenOff';
  if (directive === 'oppositeSide') {
    turnToOppositeSide(execution);
  } else if (
    following.some(isMovement) &&
    (directive === 'workElsewhere' || (isInterruption && execution.phase === 'body'))
  ) {
    cursor.leaveTrack();
  }
}

function workNode(execution: Execution, node: InstructionNode, tail: Tail): void {
  switch (node.kind) {
    case 'stitch':
    case 'group':
      workStitch(execution, node, tail);
      break;
    case 'repeat':
      workRepeat(execution, node, tail);
      break;
    case 'skip':
      workSkip(execution, node, tail);
      break;
    case 'chain':
      workChain(execution, node, tail.nodes);
      break;
    case 'join':
      workJoin(execution, node);
      execution.isGuess ||= tail.nodes.some(isMovement);
      break;
    case 'directive':
      workDirective(execution, node, tail.nodes);
      break;
    case 'color':
      execution.output.colorKey = node.colorKey;
      break;
    case 'loop':
      execution.output.loop = node.loop;
      break;
    default:
      break;
  }
}

export function workNodes(execution: Execution, nodes: readonly InstructionNode[]): void {
  const { cursor } = execution;
  let companion: InstructionNode | undefined;
  nodes.forEach((node, index) => {
    if (node !== companion) {
      const following = nodes.slice(index + 1);
      workNode(execution, node, { nodes: following, workNodes });
      companion = findCompanion(node, following) ?? companion;
    }
    if (cursor.suspended && cursor.position >= cursor.end) {
      cursor.leaveChain();
    }
  });
}
