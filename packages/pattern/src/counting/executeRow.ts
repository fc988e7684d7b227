import type { RowUnit } from '../document/patternDocument';
import type { InstructionNode, StitchNode } from '../parser/syntaxTree';
import { MAX_TURNING_CHAIN_LENGTH } from '../stitches/stitchTable';
import { Execution, type RowSetup } from './Execution';
import { type Fabric, listSlots, memoize } from './fabric';
import { type Choice, Interpretation } from './Interpretation';
import { findFirstPlacement, type RowPlan } from './planRow';
import { NO_NODES, type RowContext } from './rowContext';
import { RowOutput } from './RowOutput';
import { Track } from './Track';
import { workRow } from './workRow';
import { findStatedRule } from './workStartingChain';

/** A row to count, with what its label adds. */
export interface RowRequest {
  plan: RowPlan;
  unit: RowUnit | null;
  /** True for the row numbered 1. */
  isFirstRow: boolean;
  sizeIndex: number;
  sizeCount: number;
}

/** True when stitches without a placement go into a ring, which "Rnd 1: 6 sc" implies. */
function startsInRing({ plan, isFirstRow, unit }: RowRequest, context: RowContext): boolean {
  const hasChain = context.pendingNodes.length > 0 || plan.nodes.some((node) => node.kind === 'chain');
  const isImplied =
    isFirstRow &&
    !context.fabric &&
    plan.isTerse &&
    plan.stitchNodes.length === 1 &&
    unit !== 'row' &&
    plan.stitchNodes[0]?.stitch.group === 'basic';
  return (
    plan.hasRing ||
    context.pendingNodes.some((node) => node.kind === 'ring') ||
    (isImplied && !hasChain && !plan.hasClosingTurn)
  );
}

export function isRound(request: RowRequest, context: RowContext): boolean {
  const { plan, unit } = request;
  if (unit === 'round' || (plan.hasClosingJoin && unit !== 'row')) {
    return true;
  }
  if (plan.hasOpeningTurn || plan.hasClosingTurn || context.isTurnPending) {
    return plan.hasClosingJoin && context.isRound !== false;
  }
  const hasChainRing = [...context.pendingNodes, ...plan.nodes].some(
    (node) => node.kind === 'join' && node.purpose === 'formRing',
  );
  if (hasChainRing || startsInRing(request, context)) {
    return true;
  }
  const isOnChain = plan.stitchNodes.length === 0 || findFirstPlacement(plan.nodes)?.position === 'fromHook';
  return (
    context.isRound ??
    (unit === null ? !isOnChain : plan.hasClosingJoin || (plan.isTerse && !isOnChain && !context.isFoundationPending))
  );
}

/** Returns the chain at the end of the row's text if it is the turning chain of the next row. */
export function listCarriedNodes(plan: RowPlan, isRoundRow: boolean): readonly InstructionNode[] {
  const [chain] = plan.trailingChainNodes;
  if (chain?.kind !== 'chain') {
    return NO_NODES;
  }
  const isAfterSlipStitch = plan.stitchNodes.at(-1)?.stitch.id === 'slst';
  const maxLength = isRoundRow && !isAfterSlipStitch ? 1 : MAX_TURNING_CHAIN_LENGTH;
  const isShort = (chain.quantity?.values[0] ?? 1) <= maxLength && !(isRoundRow && plan.hasSpaceTarget);
  return plan.hasClosingTurn || plan.hasClosingJoin || isShort ? plan.trailingChainNodes : NO_NODES;
}

function createSetup(request: RowRequest, context: RowContext, flips: readonly Choice[]): RowSetup {
  const { plan, sizeIndex, sizeCount } = request;
  const isRoundRow = isRound(request, context);
  const isInRing = startsInRing(request, context);
  const fabric = isInRing ? null : context.fabric;
  const isTurnImplied = !isRoundRow && !context.isFastenedOff && context.isRound !== null;
  const isTurned = context.isTurnPending || plan.hasOpeningTurn || isTurnImplied;
  return {
    plan,
    context,
    interpretation: new Interpretation(context.preferences, flips),
    sizeIndex,
    sizeCount,
    isRound: isRoundRow,
    isTurned,
    isInRing,
    track: fabric && new Track(fabric, fabric.isFoundation ? !context.isRound : isTurned),
    baseStitch: plan.baseStitch ?? context.baseStitch,
  };
}

/** True for "work 40 sc along the edge, 3 sc in corner", whose count is known although its targets are not. */
function isCountedEdging({ stitchNodes, hasInnerChain }: RowPlan): boolean {
  const hasStatedCount = ({ quantity, placements }: StitchNode): boolean =>
    placements.length > 0 &&
    (quantity !== null || placements.every(({ count, target }) => count !== null || target.kind === 'stitch'));
  const isEdging = stitchNodes.some(({ placements }) => placements[0]?.position === 'evenly');
  return isEdging && !hasInnerChain && stitchNodes.every((node) => node.stitch.baseId === 'sc' && hasStatedCount(node));
}

function runExecution(setup: RowSetup, output: RowOutput): Execution {
  const { plan, track } = setup;
  const execution = new Execution(setup, output);
  execution.cursor.enterTrack(track);
  execution.isInRing = setup.isInRing;
  execution.hasUsedChain = track?.fabric.isFoundation ?? false;
  workRow(execution, listCarriedNodes(plan, setup.isRound));
  execution.isGuess ||= (execution.cursor.hasLeftTrack && !isCountedEdging(plan)) || plan.hasInstructiveRemark;
  // An open run across a flattened round has fewer stitches than that round.
  const closesRound = plan.joinsLayers && execution.dependsOnPrevious && setup.context.isRound === true;
  execution.isCountable &&= !execution.hasUnmeasuredRun && !closesRound;
  return execution;
}

/**
 * Works a row under the interpretation that `flips` describes, keeping only its counts. The likely interpretation of a
 * lace row also lists its stitches, since it is worked one stitch at a time and the next row needs them.
 */
export function executeRow(request: RowRequest, context: RowContext, flips: readonly Choice[]): Execution {
  const isRecording = flips.length === 0 && request.plan.hasSpaceTarget && context.fabric?.hasChains === true;
  return runExecution(createSetup(request, context, flips), new RowOutput(isRecording));
}

/** Works the row of `execution` again, listing each stitch. The next row's layout and the expansion share the result. */
export function recordStitches(execution: Execution): RowOutput {
  return (execution.recording ??= runExecution(execution.setup, new RowOutput(true)).output);
}

export function createFabric(execution: Execution): Fabric {
  const { output, setup } = execution;
  const chainStitch = findStatedRule(execution)?.stitch ?? setup.baseStitch;
  return {
    stitchCount: output.producedCount,
    slotCount: output.slotCount,
    hasChains: output.spaceChainCount > 0 || output.slotCount > output.producedCount,
    stitches: [...output.stitchCounts.keys()].filter(({ id }) => id !== 'ch'),
    isRound: setup.isRound,
    isFoundation: setup.plan.stitchNodes.length === 0 && !execution.dependsOnPrevious,
    getSlots: memoize(() => listSlots(recordStitches(execution).stitches, chainStitch)),
  };
}
