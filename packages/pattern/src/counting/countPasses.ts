import type { Extent, InstructionNode, RepeatNode } from '../parser/syntaxTree';
import type { Execution } from './Execution';
import { findLimit, listFixedNodes, type Tail } from './findLimit';
import { isMovement } from './planRow';

export interface Passes {
  fullCount: number;
  /** The number of children that one further pass works. */
  partialLength: number;
}

function tryNodes(execution: Execution, nodes: readonly InstructionNode[], { workNodes }: Tail): Execution {
  const trial = execution.createTrial();
  workNodes(trial, nodes);
  return trial;
}

/** Returns the length of the longest proper prefix of `children` that `isAccepted`, or 0. */
function findPrefixLength(
  { children }: RepeatNode,
  tail: Tail,
  isAccepted: (prefix: InstructionNode[]) => boolean,
): number {
  const isChainNext = tail.nodes[0]?.kind === 'chain';
  for (let length = children.length - 1; length > 0; length--) {
    const prefix = children.slice(0, length);
    if (prefix.some(isMovement) && !(isChainNext && prefix.at(-1)?.kind === 'chain') && isAccepted(prefix)) {
      return length;
    }
  }
  return 0;
}

/** True when the last pass may stop early: the round began with the rest of it, or the row's ending replaces that. */
function allowsShortLastPass(execution: Execution, node: RepeatNode, missingCount: number, tail: Tail): boolean {
  if (node.hasEnding || !execution.setup.isRound || tail.nodes.some(isMovement)) {
    return node.hasEnding;
  }
  const isLace = node.children.some((child) => child.kind === 'skip') && node.children.length > 2;
  return (
    (isLace && missingCount === 1) ||
    (missingCount === execution.cursor.position && execution.choose('roundStartsWithinPass', false))
  );
}

/** Divides the available slots by the slots that one pass consumes. */
function dividePasses(
  execution: Execution,
  node: RepeatNode,
  limit: number,
  firstPass: Execution,
  tail: Tail,
): Passes | null {
  const measureNodes = (nodes: InstructionNode[]): number =>
    tryNodes(firstPass, nodes, tail).cursor.position - firstPass.cursor.position;
  const slotsPerPass = measureNodes(node.children);
  if (slotsPerPass <= 0) {
    // The first pass of "*2 sc in each st* repeat" already reaches the limit.
    return firstPass.cursor.position === limit ? { fullCount: 1, partialLength: 0 } : null;
  }
  const partialLength = node.lastPassLength ?? 0;
  const partialSlotCount = partialLength > 0 ? measureNodes(node.children.slice(0, partialLength)) : 0;
  const slotCount = limit - partialSlotCount - firstPass.cursor.position + slotsPerPass;
  const remainder = slotCount % slotsPerPass;
  if (remainder > 0 && partialLength === 0 && allowsShortLastPass(execution, node, slotsPerPass - remainder, tail)) {
    const prefixLength = findPrefixLength(node, tail, (prefix) => measureNodes(prefix) === remainder);
    if (prefixLength > 0) {
      return { fullCount: Math.floor(slotCount / slotsPerPass), partialLength: prefixLength };
    }
    execution.isGuess = true;
  }
  const fullCount = Math.max(slotCount === 0 ? 0 : 1, Math.round(slotCount / slotsPerPass));
  execution.repeatShortfall ||= fullCount * slotsPerPass - slotCount;
  return { fullCount, partialLength };
}

/** Tries one pass after another, for a repeat whose length depends on where the spaces of the previous row are. */
function simulatePasses(execution: Execution, node: RepeatNode, limit: number, tail: Tail): Passes | null {
  const statedLength = node.lastPassLength ?? 0;
  const ending = [...node.children.slice(0, statedLength), ...listFixedNodes(tail)];
  const fits = (from: Execution, nodes: InstructionNode[]): boolean =>
    tryNodes(from, nodes, tail).cursor.isWithinTrack();
  const states = [execution];
  for (let state = execution; ;) {
    const next = tryNodes(state, node.children, tail);
    if (next.cursor.hasFailed || next.cursor.position > limit || next.cursor.position <= state.cursor.position) {
      break;
    }
    states.push(next);
    state = next;
  }
  const [beforeLast, last] = [states.at(-2), states.at(-1)];
  if (!beforeLast || !last) {
    return null;
  }
  const isLastDropped = !fits(last, ending) && fits(beforeLast, ending);
  const final = isLastDropped ? beforeLast : last;
  const fullCount = states.length - (isLastDropped ? 2 : 1);
  if (node.lastPassLength !== null || limit < execution.cursor.end) {
    return { fullCount, partialLength: statedLength };
  }
  const makesStitch = (prefix: InstructionNode[]): boolean =>
    prefix.some((child) => child.kind !== 'skip' && child.kind !== 'remark');
  const advances = (prefix: InstructionNode[]): boolean =>
    tryNodes(final, prefix, tail).cursor.position > final.cursor.position;
  return {
    fullCount,
    partialLength: findPrefixLength(
      node,
      tail,
      (prefix) => makesStitch(prefix) && advances(prefix) && fits(final, [...prefix, ...ending]),
    ),
  };
}

/** Returns the passes of an open repeat, or `null` when they cannot be determined. */
export function countPasses(execution: Execution, node: RepeatNode, extent: Extent, tail: Tail): Passes | null {
  const { cursor } = execution;
  const limit = findLimit(execution, extent, tail);
  const firstPass = limit === null ? null : tryNodes(execution, node.children, tail);
  if (
    limit === null ||
    !firstPass?.isCountable ||
    firstPass.hasUnmeasuredRun ||
    firstPass.cursor.track !== cursor.track
  ) {
    return null;
  }
  if (firstPass.cursor.layoutReadCount === cursor.layoutReadCount) {
    return dividePasses(execution, node, limit, firstPass, tail);
  }
  cursor.hasJumped = true;
  return simulatePasses(execution, node, extent.kind === 'end' ? cursor.end : limit, tail);
}
