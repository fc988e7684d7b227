import { flattenNodes, getSizeValue } from '../parser/nodes';
import { isStitchGroup } from '../parser/parseTargetNoun';
import type { TotalNode } from '../parser/syntaxTree';
import { MAX_TURNING_CHAIN_LENGTH, type StitchDefinition, STITCHES } from '../stitches/stitchTable';
import type { Execution } from './Execution';
import { matchesStitch } from './Layout';
import { findFirstMovement, type RowPlan } from './planRow';
import { ANY_SPACE, ANY_STITCH } from './takeTarget';

/** Returns the totals that count stitches, as opposed to spaces, shells or petals. */
export function listStitchTotals(totals: readonly TotalNode[]): readonly TotalNode[] {
  if (totals.length === 0 || (totals.length === 1 && totals[0]?.unit === 'stitch' && !totals[0].stitch)) {
    return totals;
  }
  const stitchTotals = totals.filter(({ unit, stitch }) => unit === 'stitch' && !(stitch && isStitchGroup(stitch)));
  const overall = stitchTotals.findLast(({ stitch }) => !stitch);
  if (overall) {
    return [overall];
  }
  return stitchTotals.some(({ stitch }) => stitch?.group !== 'special') ? stitchTotals : [];
}

export function sumTotals(totals: readonly TotalNode[], sizeIndex: number): number | null {
  return totals.length > 0 ? totals.reduce((sum, total) => sum + getSizeValue(total.quantity, sizeIndex), 0) : null;
}

/** Lists what "18 dc" may count in a mixed row: the plain dc, those and the dc2tog, or every stitch made of dc. */
function listNamedCounts({ output }: Execution, named: StitchDefinition, isOnlyTotal: boolean): number[] {
  // An sc2tog looks like an sc, so a lone "18 sc" includes it.
  const includesDecreases = isOnlyTotal && named.height < STITCHES.dc.height;
  const predicates: ((stitch: StitchDefinition) => boolean)[] = [
    ({ id, group, baseId }) =>
      id === named.id || (includesDecreases && group === 'decrease' && baseId === named.baseId),
    (stitch) => matchesStitch(stitch, named),
    ({ baseId }) => baseId === named.baseId,
  ];
  return predicates.map((isNamed) =>
    [...output.stitchCounts].reduce((sum, [stitch, count]) => sum + (isNamed(stitch) ? count : 0), 0),
  );
}

/** True when the row makes the stated stitches. "18 dc" can count every stitch of the row, or only its dc. */
export function matchesStitchTotals(execution: Execution, totals: readonly TotalNode[]): boolean {
  const { sizeIndex } = execution.setup;
  return (
    sumTotals(totals, sizeIndex) === execution.output.producedCount ||
    totals.every(
      (total) =>
        total.stitch &&
        listNamedCounts(execution, total.stitch, totals.length === 1).includes(getSizeValue(total.quantity, sizeIndex)),
    )
  );
}

export function getTrailingChainLength({ trailingChainNodes: [chain] }: RowPlan, sizeIndex: number): number {
  return chain?.kind === 'chain' && chain.quantity ? getSizeValue(chain.quantity, sizeIndex) : 0;
}

/**
 * True for totals that treat a chain unusually: "25 dc + 3 ch", one that includes a chain at the row's end, or one that
 * includes the ch-1 spaces of mesh but not the longer chain of a corner.
 */
export function matchesByChain(
  { output, setup, turningChainLength }: Execution,
  totals: readonly TotalNode[],
): boolean {
  const difference = (sumTotals(listStitchTotals(totals), setup.sizeIndex) ?? 0) - output.producedCount;
  const trailingLength = getTrailingChainLength(setup.plan, setup.sizeIndex);
  if (trailingLength > MAX_TURNING_CHAIN_LENGTH) {
    return difference <= trailingLength && difference > trailingLength - MAX_TURNING_CHAIN_LENGTH;
  }
  const meshChainCount = output.uncountedSingleChainCount;
  if (meshChainCount > 1 && meshChainCount < output.spaceChainCount && difference === meshChainCount) {
    return true;
  }
  return (
    difference === -1 &&
    totals.some(({ unit, quantity }) => unit === 'chain' && quantity.values[0] === turningChainLength)
  );
}

/** True when the row leaves the rest of the previous row unworked, and its wording shows that this is intended. */
function isIntentionallyPartial({ setup, output, isRejoined }: Execution): boolean {
  const { plan, context } = setup;
  const endsAtLastStitch = plan.stitchNodes.some(({ placements }) =>
    placements.some(({ position, target }) => position === 'last' || target.kind === 'turningChain'),
  );
  const isTurned = plan.hasClosingTurn || plan.hasOpeningTurn || context.isTurnPending;
  const hasCountedRepeat = plan.nodes.some((node) => node.kind === 'repeat');
  const stopsEarly =
    (isTurned && !plan.hasClosingJoin) ||
    (plan.isFastenedOff && !hasCountedRepeat && plan.stitchNodes.every(({ stitch }) => stitch.group !== 'decrease'));
  const isOnlyJoin =
    plan.stitchNodes.length === 1 && plan.stitchNodes[0]?.stitch.id === 'slst' && output.producedCount === 1;
  // "Hdc to last 2 sts, ch 2, join" names no work for those stitches.
  const stopsAtLimit = plan.stitchNodes.at(-1)?.placements.at(-1)?.extent?.kind === 'toLast';
  return (
    plan.leavesStitchesUnworked ||
    isOnlyJoin ||
    stopsAtLimit ||
    (!endsAtLastStitch && (stopsEarly || (isRejoined && !setup.isRound)))
  );
}

/**
 * Returns the stitches that a round of lace may pass over unnamed: those under the chain before its join, or the joined
 * stitch when it opens with "ch 5, skip next 2 sts".
 */
function countImpliedSkips(execution: Execution): number {
  const { plan, isRound } = execution.setup;
  const skip =
    isRound && plan.hasInnerChain ? flattenNodes(plan.nodes).findLast((node) => node.kind === 'skip') : undefined;
  if (skip && plan.closingNodes[0]?.kind === 'chain' && plan.hasClosingJoin) {
    return execution.getValue(skip.placements[0]?.count ?? null);
  }
  return skip && findFirstMovement(plan.nodes)?.kind === 'skip' ? 1 : 0;
}

/** Returns the stitches of the previous row that the row consumes, or `null` when that number says nothing. */
export function getConsumedCount(execution: Execution): number | null {
  const { cursor } = execution;
  if (cursor.hasJumped || execution.isInRing || execution.hasUsedChain || cursor.position === 0) {
    return null;
  }
  if (!cursor.track) {
    return cursor.position;
  }
  const { fabric } = cursor.track;
  const hasUncountedChains = fabric.slotCount > fabric.stitchCount && cursor.position < cursor.end;
  const unworkedCount = hasUncountedChains ? cursor.listFeatures(ANY_STITCH).length : cursor.end - cursor.position;
  const isIntended =
    unworkedCount > 0 && (isIntentionallyPartial(execution) || unworkedCount <= countImpliedSkips(execution));
  return isIntended ? null : fabric.stitchCount - unworkedCount;
}

/** The chains that a first row can be worked into, and those that it consumes. */
export interface ChainUse {
  availableCount: number;
  consumedCount: number;
}

/** Returns `null` unless the row is worked straight along a foundation chain of known length. */
export function getChainUse(execution: Execution): ChainUse | null {
  const { cursor, setup } = execution;
  const isStraight = cursor.isOnChain() && !cursor.suspended && !execution.isOval && !execution.isInRing;
  if (!isStraight || cursor.hasJumped || cursor.hasFailed || execution.isGuess || setup.plan.leavesStitchesUnworked) {
    return null;
  }
  return { availableCount: cursor.workableCount, consumedCount: cursor.workableCount + cursor.position - cursor.end };
}

/** True when a row without a consumed count does not end where its chain or the spaces of the previous row end. */
export function isMisaligned({ cursor, isInRing, setup }: Execution): boolean {
  if (!cursor.track || isInRing) {
    return false;
  }
  if (!cursor.isWithinTrack()) {
    return true;
  }
  if (setup.plan.leavesStitchesUnworked || cursor.position === cursor.end) {
    return false;
  }
  return cursor.isOnChain() || (cursor.hasJumped && cursor.listFeatures(ANY_SPACE).length > 1);
}
