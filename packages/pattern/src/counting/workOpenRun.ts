import { isPlaceable, TO_END } from '../parser/nodes';
import type { EvenShapingNode, Extent, InstructionNode, Placement, StitchNode, TargetNoun } from '../parser/syntaxTree';
import { STITCHES } from '../stitches/stitchTable';
import type { Execution } from './Execution';
import { findLimit, type Tail } from './findLimit';
import { findFirstPlacement, isMovement } from './planRow';
import { ANY_STITCH, isLandmark, leaveFinishedChain, resolveSearch, takeTarget } from './takeTarget';
import { type PlaceableNode, workInTarget } from './workInTarget';

/** "2 dc in each ch-2 sp" */
export interface OpenRun {
  node: PlaceableNode;
  placement: Placement;
  countPerTarget: number;
  slotsPerTarget: number;
}

/**
 * Returns the second instruction of "sc in each dc and 2 sc in each sp" or "sc around, working 3 sc in each corner",
 * which is worked in the same pass as the first.
 */
export function findCompanion(node: InstructionNode, following: readonly InstructionNode[]): PlaceableNode | undefined {
  const first = isPlaceable(node) ? node.placements.at(-1) : undefined;
  const extent = first?.extent;
  const isWholeSide = extent?.kind === 'end' || (extent?.kind === 'toNext' && extent.target.kind === 'corner');
  const companion = isWholeSide ? following.find((other) => other.kind !== 'remark') : undefined;
  if (!first || !isPlaceable(companion)) {
    return undefined;
  }
  const [second] = companion.placements;
  const isOtherNoun =
    first.target.kind !== second?.target.kind || first.target.stitch !== second.target.stitch || second.target.isCorner;
  const isChainFirst = first.target.kind === 'chain' || second?.target.kind === 'chain';
  return second?.position === 'each' && second.hasEach && isOtherNoun && !isChainFirst ? companion : undefined;
}

/** "Dc in each st, 3 dc in next sp" stops at that space. */
function inferExtent({ extent, target }: Placement, tail: Tail): Extent {
  const next = extent?.kind === 'end' ? findFirstPlacement(tail.nodes) : undefined;
  const isOtherKind =
    next?.target.kind !== target.kind || next.target.isCorner || next.target.chainLength !== target.chainLength;
  const isStop = next?.position === 'next' && (isLandmark(next.target) || next.target.kind === 'marker') && isOtherKind;
  return isStop ? { kind: 'toNext', target: next.target } : (extent ?? TO_END);
}

/** Works `node` over `slotCount` slots with the row's "dec 8 sts evenly" spread over them. */
function workEvenShaping(execution: Execution, node: StitchNode, shaping: EvenShapingNode, slotCount: number): void {
  const stitch = shaping.direction === 'increase' ? STITCHES.inc : STITCHES.dec;
  const shapingCount = execution.getValue(shaping.quantity);
  const targetCount = slotCount - shapingCount * (stitch.consumedCount - 1);
  const countShapingsBefore = (index: number): number => Math.round((index * shapingCount) / targetCount);
  execution.isCountable &&= targetCount >= shapingCount;
  for (let index = 0; index < targetCount; index++) {
    const isShaping = shaping.isAtBothEnds
      ? Math.min(index, targetCount - 1 - index) < shapingCount / 2
      : countShapingsBefore(index + 1) > countShapingsBefore(index);
    const current = isShaping ? { ...node, stitch } : node;
    workInTarget(execution, current, execution.cursor.takeSlots(current.stitch.consumedCount), 1);
  }
}

function workEverySlot(execution: Execution, run: OpenRun, limit: number): void {
  const { cursor, setup } = execution;
  const { node, countPerTarget, slotsPerTarget } = run;
  const slotCount = Math.max(0, limit - cursor.position);
  if (setup.plan.evenShaping && node.kind === 'stitch') {
    workEvenShaping(execution, node, setup.plan.evenShaping, slotCount);
    return;
  }
  if (run.placement.isAlternate) {
    execution.isGuess = true;
    execution.repeat(Math.floor(slotCount / 2), () => {
      cursor.position += 1;
      workInTarget(execution, node, cursor.takeSlots(1), countPerTarget);
    });
    cursor.position += slotCount % 2;
    return;
  }
  const targetCount = Math.round(slotCount / slotsPerTarget);
  execution.repeatShortfall ||= targetCount * slotsPerTarget - slotCount;
  execution.repeat(targetCount, () => workInTarget(execution, node, cursor.takeSlots(slotsPerTarget), countPerTarget));
}

/** Works each of `runs` into the features that it names. Where two name the same slot, the later one applies. */
function workEveryFeature(execution: Execution, runs: OpenRun[], limit: number): void {
  const { cursor, output } = execution;
  const searches = runs.map((run) => ({ run, noun: resolveSearch(execution, run.placement.target) ?? ANY_STITCH }));
  execution.isCountable &&= searches.every(({ noun }) => noun === ANY_STITCH || cursor.findFeature(noun) !== null);
  let previousRun = runs[0];
  for (;;) {
    let nearest: { run: OpenRun; noun: TargetNoun } | undefined;
    let nearestStart = limit;
    for (const search of searches) {
      const start = cursor.findFeature(search.noun, limit)?.start;
      if (start !== undefined && start <= nearestStart) {
        nearest = search;
        nearestStart = start;
      }
    }
    if (!nearest) {
      return;
    }
    const { run, noun } = nearest;
    if (run !== previousRun && run.node.kind === 'stitch') {
      output.startRun(run.node, run.node.stitch);
    }
    previousRun = run;
    cursor.position = nearestStart;
    workInTarget(execution, run.node, takeTarget(execution, noun, run.slotsPerTarget), run.countPerTarget);
  }
}

function keepsCount({ node, placement, countPerTarget, slotsPerTarget }: OpenRun): boolean {
  const isPlain = node.kind === 'stitch' && node.stitch.producedCount === 1 && placement.target.kind === 'stitch';
  return isPlain && countPerTarget === 1 && slotsPerTarget === 1;
}

/** Works an instruction that has no count of its own: "sc in each st to last 2 sts", "3 dc in each sp around". */
export function workOpenRun(execution: Execution, run: OpenRun, tail: Tail): void {
  const { cursor } = execution;
  const { target } = run.placement;
  if (target.kind === 'elsewhere' || target.kind === 'skipped' || target.kind === 'marker') {
    cursor.leaveTrack();
  }
  leaveFinishedChain(execution, target);
  // "In each ch and sc" continues from the chain into a row that is unknown.
  execution.isCountable &&= !(target.kind === 'stitchOrChain' && cursor.isOnChain() && !cursor.suspended);
  const companion = findCompanion(run.node, tail.nodes);
  const runs = [run];
  if (companion?.placements[0]) {
    const countPerTarget = execution.getValue(companion.kind === 'stitch' ? companion.quantity : null);
    runs.push({ node: companion, placement: companion.placements[0], countPerTarget, slotsPerTarget: 1 });
  }
  const rest = companion ? { ...tail, nodes: tail.nodes.filter((node) => node !== companion) } : tail;
  const extent = inferExtent((runs.at(-1) ?? run).placement, rest);
  const continuesAfterChain = cursor.suspended && target.kind !== 'chain';
  const limit = continuesAfterChain ? cursor.end : findLimit(execution, extent, rest);
  if (limit === null) {
    execution.hasUnmeasuredRun = true;
    execution.isCountable &&= keepsCount(run) && rest.nodes.some(isMovement) && !cursor.track?.fabric.hasChains;
    return;
  }
  if (execution.hasUnmeasuredRun && extent.kind !== 'toNext' && keepsCount(run)) {
    execution.hasUnmeasuredRun = false;
  }
  if (runs.length > 1 || resolveSearch(execution, target)) {
    workEveryFeature(execution, runs, limit);
  } else {
    workEverySlot(execution, run, limit);
  }
  if (continuesAfterChain) {
    cursor.leaveChain();
    workOpenRun(execution, run, tail);
  }
}
