import { isStitchGroup } from '../parser/parseTargetNoun';
import type { ChainNode, ChainRule, InstructionNode, Placement } from '../parser/syntaxTree';
import { STITCHES } from '../stitches/stitchTable';
import type { Execution } from './Execution';
import { findFirstMovement } from './planRow';
import { NO_TARGET } from './RowOutput';
import { ANY_STITCH, takeSameTarget, takeTarget } from './takeTarget';
import { Track } from './Track';
import { addCountingChain, addSpace } from './workInTarget';

/** An unexplained chain of this length at the start of a piece is a foundation, and not a turning chain. */
const MIN_FOUNDATION_LENGTH = 6;
const MIN_RING_STITCH_COUNT = 4;
const DC_HEIGHT = STITCHES.dc.height;

export function startChainRun({ output, setup }: Execution, node: InstructionNode | undefined): void {
  output.startRun(node && !setup.context.pendingNodes.includes(node) ? node : null, STITCHES.ch);
}

export function sumLengths(execution: Execution, chains: readonly ChainNode[]): number {
  return chains.reduce((sum, chain) => sum + execution.getValue(chain.quantity), 0);
}

/** Returns what this row, or the end of the previous one, says about the turning chain. */
export function findStatedRule({ setup }: Execution): ChainRule | undefined {
  return (setup.plan.chainRule ?? setup.context.pendingNodes.find((node) => node.kind === 'chainRule'))?.rule;
}

/** Guesses from the rest of the row whether an unexplained turning chain of `length` is a stitch. */
function isLikelyCounted({ setup }: Execution, length: number, body: readonly InstructionNode[]): boolean {
  const { plan, baseStitch } = setup;
  const joinTarget = plan.closingNodes.find((node) => node.kind === 'join')?.placement?.target;
  if (joinTarget?.kind === 'turningChain' || joinTarget?.stitch) {
    return joinTarget.kind === 'turningChain' && baseStitch.height > 1;
  }
  const first = findFirstMovement(body);
  const skipsFirstStitch = first?.kind === 'skip' && first.placements[0]?.position === 'first';
  const endsInChain = plan.stitchNodes.at(-1)?.placements.at(-1)?.target.kind === 'turningChain';
  return baseStitch.height > 1 && (length >= DC_HEIGHT || skipsFirstStitch || endsInChain);
}

function isTurningChainCounted(execution: Execution, length: number, body: readonly InstructionNode[]): boolean {
  const { context, baseStitch } = execution.setup;
  const stated = findStatedRule(execution)?.isCounted;
  if (stated !== undefined || length < 2) {
    return stated ?? context.chainRules.get(length) ?? false;
  }
  const declared =
    baseStitch.height > 1 ? (context.chainRules.get(length) ?? context.chainRules.get('any')) : undefined;
  const choice = length === 2 ? 'shortChainCounts' : 'longChainCounts';
  return declared ?? execution.choose(choice, isLikelyCounted(execution, length, body));
}

function workTurningChain(execution: Execution, chain: ChainNode, body: readonly InstructionNode[]): void {
  const { cursor, output, setup } = execution;
  const length = execution.getValue(chain.quantity);
  const statedRule = findStatedRule(execution);
  // "Ch 4, dc in same st (counts as V-st)" describes more than the chain.
  const rule = statedRule?.stitch && isStitchGroup(statedRule.stitch) ? undefined : statedRule;
  const first = findFirstMovement(body);
  startChainRun(execution, chain);
  execution.turningChainLength = length;
  if (length === 0 || !isTurningChainCounted(execution, length, body)) {
    const isSpace =
      !rule &&
      length > setup.baseStitch.height &&
      length > 1 &&
      (first?.kind === 'skip' || first?.placements[0]?.target.kind === 'space');
    if (isSpace) {
      output.addSpace(length, false);
    } else {
      output.addChains(length, 'turningChain');
    }
    return;
  }
  const placement = first?.placements[0];
  const isSame = placement?.position === 'same' || placement?.position === 'start';
  const target = isSame ? takeSameTarget(execution, placement) : (cursor.target ?? takeTarget(execution, ANY_STITCH));
  const stitch = rule?.stitch ?? setup.baseStitch;
  const impliedSpaceLength = length > DC_HEIGHT ? length - Math.max(stitch.height, 2) : 0;
  const spaceLength = Math.max(0, Math.min(length - 1, rule?.spaceLength ?? impliedSpaceLength));
  // In "ch 2, dc in next st (counts as dc2tog)" the chain is one leg of the next stitch.
  if (
    stitch.group !== 'basic' &&
    stitch.producedCount === 1 &&
    first &&
    setup.plan.chainRule &&
    setup.plan.chainRule.start > first.start
  ) {
    output.addChains(length, 'turningChain');
  } else {
    addCountingChain(execution, length - spaceLength, target, stitch);
    output.addSpace(spaceLength, spaceLength > 0 && execution.choose('totalIncludesChains', setup.plan.isCountedMesh));
  }
  execution.phase = 'chainBase';
}

/** Adds the chains between the hook and the first stitch of a foundation row. */
function workSkippedChains(execution: Execution, skippedCount: number): void {
  const { output, setup } = execution;
  const { baseStitch, context } = setup;
  const rule = findStatedRule(execution);
  const isLikely = context.chainRules.get(skippedCount) ?? context.chainRules.get('any') ?? skippedCount >= DC_HEIGHT;
  const canCount = skippedCount > 1 && baseStitch.height > 1;
  if (skippedCount > 0 && (rule?.isCounted ?? (canCount && execution.choose('skippedChainsCount', isLikely)))) {
    const impliedSpaceLength = Math.ceil(
      (skippedCount - Math.max(baseStitch.height, DC_HEIGHT) - (execution.isInRing ? 0 : 1)) / 2,
    );
    const spaceLength = Math.max(0, Math.min(skippedCount - 1, rule?.spaceLength ?? impliedSpaceLength));
    addCountingChain(
      execution,
      skippedCount - spaceLength,
      execution.isInRing ? takeTarget(execution, ANY_STITCH) : NO_TARGET,
      baseStitch,
    );
    output.addSpace(spaceLength, false);
  } else if (skippedCount > 1 && baseStitch.height === 1) {
    output.addSpace(skippedCount, false);
  } else {
    output.addChains(skippedCount, 'turningChain');
  }
}

/** Works back along `chains`, or along a previous row of chains, after skipping `skippedCount` of them. */
function workFoundation(execution: Execution, chains: readonly ChainNode[], skippedCount: number): void {
  const { cursor, output, setup } = execution;
  const length = sumLengths(execution, chains);
  startChainRun(execution, chains[0]);
  if (cursor.track && cursor.isOnChain()) {
    cursor.enterTrack(
      cursor.track.isReversed ? cursor.track : cursor.track.reverse(),
      Math.max(0, skippedCount - length),
    );
  } else if (length > skippedCount) {
    cursor.enterChain(Track.createForChain(length - skippedCount, output.stitches.length, true));
    output.addChains(length - skippedCount, 'foundation');
    // A chain at the start of a section begins a new piece, unless the row goes on into named stitches.
    const namesStitches = setup.plan.stitchNodes.some(({ placements }) => placements[0]?.target.stitch);
    cursor.suspended = setup.context.isRound === null && !namesStitches ? null : cursor.suspended;
  } else {
    cursor.leaveTrack();
  }
  execution.hasUsedChain = true;
  const [first] = setup.plan.stitchNodes;
  const isOneChain = cursor.track !== null && cursor.end - cursor.position === 1 && !cursor.suspended;
  execution.isInRing =
    isOneChain &&
    !setup.plan.hasClosingTurn &&
    (setup.plan.stitchNodes.length > 1 || execution.getValue(first?.quantity ?? null) > 2);
  workSkippedChains(execution, skippedCount);
}

function isFoundation(execution: Execution, chain: ChainNode, placement: Placement | undefined): boolean {
  const { context } = execution.setup;
  if (execution.hasUsedChain || execution.isInRing) {
    return false;
  }
  const isLong = execution.getValue(chain.quantity) >= MIN_FOUNDATION_LENGTH && !findStatedRule(execution)?.spaceLength;
  const isWorkedInto = placement
    ? placement.target.kind === 'chain' || (placement.position === 'each' && !context.fabric)
    : context.isRound === null;
  return context.isFoundationPending || (isLong && isWorkedInto);
}

/** True for "ch 4, 11 dc in first ch", where the first chain is the one furthest from the hook. */
function isRingInFirstChain(
  execution: Execution,
  chains: readonly ChainNode[],
  node: InstructionNode | undefined,
): boolean {
  if (node?.kind !== 'stitch' || chains.length !== 1 || execution.getValue(node.quantity) < MIN_RING_STITCH_COUNT) {
    return false;
  }
  const [placement] = node.placements;
  const isInFirstChain = placement?.position === 'first' && placement.target.kind === 'chain' && !placement.count;
  return isInFirstChain && sumLengths(execution, chains) < MIN_FOUNDATION_LENGTH;
}

/** Works the `chains` that precede the row's first stitch: a foundation, a turning chain, and then spaces. */
export function workStartingChain(
  execution: Execution,
  chains: readonly ChainNode[],
  body: readonly InstructionNode[],
): void {
  const { cursor, setup } = execution;
  const first = findFirstMovement(body);
  const placement = first?.placements[0];
  if (isRingInFirstChain(execution, chains, first)) {
    workFoundation(execution, chains, sumLengths(execution, chains) - 1);
    return;
  }
  const isAtChain =
    placement?.position === 'fromHook' || (placement?.position === 'nth' && placement.target.kind === 'chain');
  const skippedCount = isAtChain ? Math.max(0, execution.getValue(placement.count) - 1) : 0;
  const isOnStitches =
    cursor.track !== null && !cursor.isOnChain() && (placement?.target.kind !== 'chain' || first?.kind === 'skip');
  if (isAtChain && !(isOnStitches && sumLengths(execution, chains) <= skippedCount)) {
    workFoundation(execution, chains, skippedCount);
    return;
  }
  const foundation = chains[0] && isFoundation(execution, chains[0], placement) ? chains.slice(0, 1) : [];
  const ownChains = chains.slice(foundation.length);
  // After "ch 1, turn" a row can open with a turning chain of its own.
  const isRestated =
    ownChains.length > 1 &&
    first?.kind !== 'skip' &&
    sumLengths(execution, ownChains.slice(0, 1)) === 1 &&
    !setup.plan.hasSpaceTarget;
  const [turningChain, ...spaces] = ownChains.slice(isRestated ? 1 : 0);
  if (foundation.length > 0 || (cursor.isOnChain() && cursor.track?.isReversed)) {
    const skipsChains = !turningChain && first?.kind !== 'skip' && execution.choose('skipsChainsAtHook', true);
    workFoundation(execution, foundation, skipsChains ? setup.baseStitch.height : 0);
  }
  if (turningChain) {
    workTurningChain(execution, turningChain, body);
  }
  for (const space of spaces) {
    startChainRun(execution, space);
    addSpace(execution, space);
  }
}
