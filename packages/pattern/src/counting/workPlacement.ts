import { createPlacement } from '../parser/nodes';
import type { Placement } from '../parser/syntaxTree';
import { MAX_TURNING_CHAIN_LENGTH } from '../stitches/stitchTable';
import { createUnknownTarget } from './Cursor';
import { type Execution, RING_TARGET } from './Execution';
import type { Tail } from './findLimit';
import { findFirstMovement, type RowPlan } from './planRow';
import { NO_TARGET } from './RowOutput';
import { ANY_SPACE, ANY_STITCH, findLastPosition, isLandmark, takeSameTarget, takeTarget } from './takeTarget';
import { type PlaceableNode, workInTarget } from './workInTarget';
import { workOpenRun } from './workOpenRun';

/** More stitches than this are rarely worked into each of several stitches. */
const MAX_LIKELY_COUNT_PER_STITCH = 4;

function getQuantity(execution: Execution, node: PlaceableNode): number {
  return node.kind === 'stitch' ? execution.getValue(node.quantity) : 1;
}

/** True for "2 sc inc in next st", where the 2 describes one increase. */
function isDescribedIncrease(node: PlaceableNode): boolean {
  return (
    node.kind === 'stitch' && node.stitch.id === 'inc' && node.stitch.baseId !== null && node.quantity?.values[0] === 2
  );
}

/** Returns the slots that one stitch of `node` consumes. "Dc3tog in next sp" is a cluster in one position. */
function getSlotsPerTarget(
  execution: Execution,
  node: PlaceableNode,
  { count, target, position, hasEach }: Placement,
): number {
  if (node.kind === 'group' || node.stitch.consumedCount <= 1) {
    return 1;
  }
  // "Sc2tog over 3 sts" passes over the middle stitch.
  const spannedCount = hasEach ? 0 : execution.getValue(count);
  if (spannedCount === node.stitch.consumedCount + 1 && getQuantity(execution, node) === 1) {
    return spannedCount;
  }
  const isOnePosition = !count && (position !== 'each' || hasEach) && node.placements.length === 1;
  const canBeCluster = node.stitch.baseId !== null && node.stitch.id !== 'dec' && (isOnePosition || hasEach);
  const isLikely = node.stitch.height > 1 && (isLandmark(target) || (position !== 'each' && !count));
  return canBeCluster && execution.choose('togetherIsCluster', isLikely) ? 1 : node.stitch.consumedCount;
}

function workTargets(execution: Execution, node: PlaceableNode, placement: Placement, positionCount: number): void {
  const quantity = getQuantity(execution, node);
  const slotsPerTarget = getSlotsPerTarget(execution, node, placement);
  const isShaping = slotsPerTarget > 1 || (node.kind === 'stitch' && node.stitch.group === 'increase');
  const maxLikelyCount = placement.hasEach || isLandmark(placement.target) ? MAX_LIKELY_COUNT_PER_STITCH : 2;
  const canBeSpread = quantity === positionCount && quantity > (placement.hasEach ? 2 : 1);
  const isSpread = isShaping || (canBeSpread && execution.choose('quantityIsSpread', quantity > maxLikelyCount));
  const targetCount =
    isShaping && !isDescribedIncrease(node)
      ? Math.max(quantity, Math.floor(positionCount / slotsPerTarget))
      : positionCount;
  execution.repeat(targetCount, () => {
    workInTarget(execution, node, takeTarget(execution, placement.target, slotsPerTarget), isSpread ? 1 : quantity);
  });
}

/** Works "sc 8" or "3 inc": one stitch in each of the next positions. */
export function workRun(execution: Execution, node: PlaceableNode): void {
  const slotCount = node.kind === 'stitch' ? node.stitch.consumedCount : 1;
  execution.repeat(getQuantity(execution, node), () => {
    workInTarget(execution, node, slotCount === 0 ? NO_TARGET : takeTarget(execution, ANY_STITCH, slotCount), 1);
  });
}

export function workEach(execution: Execution, node: PlaceableNode, placement: Placement, tail: Tail): void {
  const quantity = getQuantity(execution, node);
  const slotsPerTarget = getSlotsPerTarget(execution, node, placement);
  const isShaping = slotsPerTarget > 1 || (node.kind === 'stitch' && node.stitch.group === 'increase');
  const isLikelySpread = placement.hasEach
    ? quantity > MAX_LIKELY_COUNT_PER_STITCH && node.kind === 'stitch' && node.stitch.height < 3
    : quantity > 2;
  const canBeSpread = quantity > (placement.hasEach ? MAX_LIKELY_COUNT_PER_STITCH : 1) && !isLandmark(placement.target);
  // "24 sc around" and "6 inc in each st" give the number of positions.
  if (
    (quantity > 1 && isShaping && !isDescribedIncrease(node)) ||
    (canBeSpread && !placement.hasEach && quantity > MAX_LIKELY_COUNT_PER_STITCH) ||
    (!isShaping && canBeSpread && execution.choose('quantityIsSpread', isLikelySpread))
  ) {
    workRun(execution, node);
  } else {
    workOpenRun(execution, { node, placement, countPerTarget: isShaping ? 1 : quantity, slotsPerTarget }, tail);
  }
}

/** True for the increase of "sc in next 3 sts, 2 sc in same st", in a row that has no other kind of stitch. */
function followsPlainRun({ stitchNodes, hasInnerChain }: RowPlan, node: PlaceableNode): boolean {
  if (node.kind !== 'stitch' || node.quantity?.values[0] !== 2 || hasInnerChain) {
    return false;
  }
  return stitchNodes.indexOf(node) > 0 && stitchNodes.every(({ stitch }) => stitch === node.stitch);
}

function workSame(execution: Execution, node: PlaceableNode, placement: Placement): void {
  const { cursor, setup } = execution;
  const quantity = getQuantity(execution, node);
  const isSeveral = quantity > 1 || node.kind === 'group';
  const canMeanNext = execution.phase === 'body' && placement.position === 'same' && placement.target.kind !== 'space';
  const isLikelyNext =
    followsPlainRun(setup.plan, node) ||
    setup.plan.stitchNodes.some((other) => other.placements.length === 0 && setup.plan.nodes.includes(other));
  // A repeat that opens the row with "sc in same st" starts each later pass in the next stitch.
  const startsLaterPass = setup.plan.stitchNodes[0] === node;
  if (
    canMeanNext &&
    (isSeveral || startsLaterPass) &&
    execution.choose('sameMeansNext', isLikelyNext || startsLaterPass)
  ) {
    workTargets(execution, node, placement, 1);
  } else if (node.kind === 'stitch' && node.stitch.consumedCount > 1 && !cursor.target) {
    workRun(execution, node);
  } else {
    workInTarget(execution, node, takeSameTarget(execution, placement), quantity);
  }
}

/** True when the last stitches of a round that began in a space may complete that corner. */
function closesInStartingSpace(
  { cursor, setup }: Execution,
  node: PlaceableNode,
  { position, target }: Placement,
): boolean {
  return (
    position === 'next' &&
    target.kind === 'space' &&
    cursor.firstTarget?.kind === 'space' &&
    setup.plan.nodes.at(-1) === node
  );
}

function workFirst(execution: Execution, node: PlaceableNode, placement: Placement): void {
  const { cursor, phase, setup } = execution;
  const isSingleStitch = !placement.count && (node.kind === 'group' || node.stitch.consumedCount === 1);
  const isChainBase = phase === 'chainBase' && isSingleStitch && !isLandmark(placement.target);
  const isBackAtStart =
    phase === 'body' && setup.isRound && isLandmark(placement.target) && !cursor.findFeature(placement.target);
  if (isBackAtStart || (isChainBase && execution.choose('firstIsChainBase', true))) {
    workInTarget(execution, node, takeSameTarget(execution, placement), getQuantity(execution, node));
  } else {
    workTargets(execution, node, placement, execution.getValue(placement.count));
  }
}

/** In a plain row "last st" is simply the next one, so that a gap before it shows in the consumed count. */
function workLast(execution: Execution, node: PlaceableNode, placement: Placement): void {
  const { cursor } = execution;
  const count = execution.getValue(placement.count);
  const lastSpace =
    placement.target.kind === 'turningChain' && cursor.track?.fabric.hasChains
      ? cursor.listFeatures(ANY_SPACE).at(-1)
      : undefined;
  if (lastSpace && lastSpace.start + lastSpace.length === cursor.end) {
    cursor.hasJumped = true;
    workInTarget(execution, node, cursor.takeFeature(lastSpace), getQuantity(execution, node));
    return;
  }
  // A long chain, as for a handle, spans the stitches before "last st" without a skip.
  cursor.hasJumped ||=
    execution.output.spaceChainCount > MAX_TURNING_CHAIN_LENGTH &&
    execution.output.spaceCount === 1 &&
    !cursor.skippedTarget;
  if (cursor.track && !cursor.isOnChain() && (cursor.hasJumped || isLandmark(placement.target))) {
    cursor.position = Math.max(cursor.position, findLastPosition(execution, placement.target, count));
    cursor.layoutReadCount += 1;
  }
  workTargets(execution, node, placement, count);
}

/** The chain was entered at the named chain. "9 sc in 2nd ch from hook" can still mean a run that starts there. */
function workFromHook(execution: Execution, node: PlaceableNode, tail: Tail): void {
  const { cursor } = execution;
  const quantity = getQuantity(execution, node);
  const chainCount = cursor.end - cursor.position;
  const next = findFirstMovement(tail.nodes);
  const isBeforeRun =
    quantity === 1 && next?.kind === 'stitch' && next.placements.length === 0 && node.placements.length === 1;
  if (isBeforeRun && execution.choose('hookStitchStartsRun', false)) {
    return;
  }
  const continuesInEach = node.placements.length > 1 && quantity < chainCount - 1;
  const canBeRun = quantity > 1 && chainCount >= quantity && cursor.isOnChain() && !continuesInEach;
  if (
    quantity === 1 ||
    (canBeRun && execution.choose('quantityIsSpread', quantity > 3 && quantity >= chainCount - 1))
  ) {
    workRun(execution, node);
  } else {
    workInTarget(execution, node, takeTarget(execution, ANY_STITCH), quantity);
  }
}

function workBelow(execution: Execution, node: PlaceableNode, placement: Placement, tail: Tail): void {
  const isSkipNext = findFirstMovement(tail.nodes)?.kind === 'skip';
  const replacesStitch = execution.choose('replacesStitchBehind', !isSkipNext);
  execution.isGuess = true;
  const positionCount = placement.position === 'nth' ? 1 : execution.getValue(placement.count);
  const slotCount =
    node.kind === 'stitch' && node.stitch.consumedCount === positionCount ? Math.max(1, positionCount) : 1;
  execution.repeat(positionCount / slotCount, () => {
    const target = replacesStitch ? execution.cursor.takeSlots(slotCount) : createUnknownTarget();
    workInTarget(execution, node, target, getQuantity(execution, node));
  });
}

/** Moves to just before "the 9th sc". Once that is passed, the ordinal counts from the hook or names the next stitch. */
export function moveToOrdinal(execution: Execution, placement: Placement): void {
  const { cursor, setup } = execution;
  const { position } = cursor;
  const skippedCount = Math.max(0, execution.getValue(placement.count) - 1);
  if (skippedCount >= position) {
    cursor.position = skippedCount;
  } else if (execution.choose('ordinalSkips', setup.plan.hasInnerChain)) {
    cursor.position += skippedCount;
  }
  cursor.layoutReadCount += cursor.position === position ? 0 : 1;
  execution.isGuess ||= execution.phase === 'body' && cursor.position !== position;
}

export function workPlacement(execution: Execution, node: PlaceableNode, placement: Placement, tail: Tail): void {
  const { position, target } = placement;
  if (target.kind === 'ring' || (execution.isInRing && position !== 'each')) {
    workInTarget(execution, node, execution.cursor.setTarget(RING_TARGET), getQuantity(execution, node));
  } else if (position === 'each') {
    workEach(execution, node, placement, tail);
  } else if (position === 'same' || position === 'start') {
    workSame(execution, node, placement);
  } else if (target.kind === 'below') {
    workBelow(execution, node, placement, tail);
  } else if (
    position === 'evenly' &&
    target.kind === 'stitch' &&
    execution.setup.context.isRound &&
    getQuantity(execution, node) === 1
  ) {
    execution.isGuess = true;
    workEach(execution, node, createPlacement('each', 'stitch', placement), tail);
  } else if (position === 'evenly') {
    execution.cursor.leaveTrack();
    execution.isCountable &&= node.kind === 'stitch' && node.quantity !== null;
    workRun(execution, node);
  } else if (position === 'fromHook' || (position === 'nth' && target.kind === 'chain')) {
    workFromHook(execution, node, tail);
  } else if (position === 'nth') {
    execution.isCountable &&= !placement.hasEach;
    moveToOrdinal(execution, placement);
    workTargets(execution, node, placement, 1);
  } else if (position === 'first' || closesInStartingSpace(execution, node, placement)) {
    workFirst(execution, node, placement);
  } else if (position === 'last' || (target.kind === 'turningChain' && execution.phase === 'body')) {
    workLast(execution, node, placement);
  } else {
    workTargets(execution, node, placement, execution.getValue(placement.count));
  }
}
