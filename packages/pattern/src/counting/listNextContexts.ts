import { MAX_STITCHES_PER_ROW } from '../document/limits';
import { isStitchGroup } from '../parser/parseTargetNoun';
import type { TotalNode } from '../parser/syntaxTree';
import { MAX_TURNING_CHAIN_LENGTH } from '../stitches/stitchTable';
import { type Assessment, isAcceptable } from './assessRow';
import { getTrailingChainLength, listStitchTotals, sumTotals } from './compareCounts';
import { createFabric, isRound, listCarriedNodes, type RowRequest } from './executeRow';
import { createAssumedFabric, type Fabric } from './fabric';
import type { RowContext } from './rowContext';
import { findStatedRule } from './workStartingChain';

const MAX_CONTEXT_COUNT = 4;

/** True for "5 sc and 4 shells", which omits the stitches of the shells. */
function isPartOfRow(totals: readonly TotalNode[]): boolean {
  const countsGroups = totals.some(({ unit, stitch, chainLength }) =>
    stitch ? isStitchGroup(stitch) : unit === 'other' && chainLength === null,
  );
  return countsGroups && listStitchTotals(totals).every(({ stitch }) => stitch);
}

export function createStatedFabric(totals: readonly TotalNode[], sizeIndex: number): Fabric | null {
  const stitchCount = sumTotals(listStitchTotals(totals), sizeIndex);
  const spaceTotals = totals.filter(({ unit }) => unit === 'space');
  if (stitchCount === null || !Number.isInteger(stitchCount) || isPartOfRow(totals)) {
    return null;
  }
  const fabric = createAssumedFabric(
    stitchCount,
    sumTotals(spaceTotals, sizeIndex) ?? 0,
    spaceTotals[0]?.chainLength ?? 1,
  );
  return fabric.slotCount <= MAX_STITCHES_PER_ROW ? fabric : null;
}

/** Keeps the first context for each size of fabric. */
export function deduplicateContexts(contexts: RowContext[]): RowContext[] {
  if (contexts.length === 1) {
    return contexts;
  }
  return contexts
    .filter(
      ({ fabric }, index) => contexts.findIndex((other) => other.fabric?.slotCount === fabric?.slotCount) === index,
    )
    .slice(0, MAX_CONTEXT_COUNT);
}

function advanceContext(
  request: RowRequest,
  context: RowContext,
  fabric: Fabric | null,
  isCertain: boolean,
): RowContext {
  const { plan } = request;
  const isRoundRow = isRound(request, context);
  return {
    fabric,
    isCertain,
    unworkedCount: context.unworkedCount,
    pendingNodes: listCarriedNodes(plan, isRoundRow),
    isFoundationPending: false,
    isTurnPending: plan.hasClosingTurn,
    isFastenedOff: plan.isFastenedOff,
    isRound: isRoundRow,
    colorKey: context.colorKey,
    baseStitch: plan.baseStitch ?? context.baseStitch,
    chainRules: context.chainRules,
    recipes: context.recipes,
    preferences: context.preferences,
  };
}

/** Records a statement such as "ch 3 (counts as dc)", which later rows do not repeat. */
function addChainRule(next: RowContext, length: number | undefined, isCounted: boolean | undefined): void {
  if (length && isCounted !== undefined && next.chainRules.get(length) !== isCounted) {
    next.chainRules = new Map(next.chainRules).set(length, isCounted);
  }
}

/** Returns the context after a row that could not be counted, which resumes from its stated total. */
export function createContextFromTotals(
  request: RowRequest,
  totals: readonly TotalNode[],
  context: RowContext,
): RowContext {
  const { plan, sizeIndex, sizeCount } = request;
  const [total] = totals;
  const isWholeRow =
    !total?.stitch ||
    plan.stitchNodes.every(({ stitch }) => (stitch.baseId ?? total.stitch?.baseId) === total.stitch?.baseId);
  const valueCount = total?.quantity.values.length;
  const statesThisSize = valueCount === sizeCount || (valueCount === 1 && sizeIndex === 0);
  const isCertain =
    totals.length === 1 &&
    isWholeRow &&
    statesThisSize &&
    !plan.hasInnerChain &&
    getTrailingChainLength(plan, sizeIndex) <= (plan.isReadable ? MAX_TURNING_CHAIN_LENGTH : 0);
  const fabric = createStatedFabric(totals, sizeIndex) ?? (plan.mayKeepCount ? context.fabric : null);
  const next = advanceContext(request, context, fabric && { ...fabric, isRound: isRound(request, context) }, isCertain);
  const colorNode = [...plan.nodes, ...plan.closingNodes].findLast((node) => node.kind === 'color');
  next.colorKey = colorNode?.colorKey ?? context.colorKey;
  addChainRule(
    next,
    plan.nodes.find((node) => node.kind === 'chain')?.quantity?.values[0],
    plan.chainRule?.rule.isCounted,
  );
  return next;
}

function createContextFromStitches(request: RowRequest, assessment: Assessment, isCertain: boolean): RowContext {
  const { execution, context } = assessment;
  const next = advanceContext(request, context, createFabric(execution), isCertain);
  const isClosed = execution.isInRing || execution.isOval;
  next.isRound = next.fabric?.isFoundation
    ? request.plan.nodes.some((node) => node.kind === 'join')
    : next.isRound === true || (isClosed && !next.isTurnPending);
  const { cursor } = execution;
  if (assessment.isPartial || execution.isInRing || execution.hasUsedChain) {
    // Later short rows shape the same side, so the largest remainder is the other side.
    next.unworkedCount = assessment.isPartial ? Math.max(context.unworkedCount, cursor.end - cursor.position) : 0;
  }
  next.colorKey = execution.output.colorKey ?? context.colorKey;
  next.preferences = execution.setup.interpretation.getNextPreferences(assessment.matchesTotal === true);
  addChainRule(next, execution.turningChainLength, findStatedRule(execution)?.isCounted);
  return next;
}

/** True when the count of `assessment` can be relied on without a total that confirms it. */
export function isReliable({ execution, context, isDoubtful }: Assessment): boolean {
  const isPreviousReliable = context.isCertain && !isDoubtful;
  return !execution.isGuess && !execution.cursor.hasFailed && (!execution.dependsOnPrevious || isPreviousReliable);
}

/**
 * Lists the contexts from which the next row may continue, the most likely first. After a wrong row these are its
 * stated and its computed count, so that one error gives one issue.
 */
export function listNextContexts(
  request: RowRequest,
  totals: readonly TotalNode[],
  best: Assessment,
  assessments: readonly Assessment[],
): RowContext[] {
  const { context, consumedCount, execution, matchesTotal } = best;
  if (isAcceptable(best)) {
    const alternatives = matchesTotal ? [] : assessments.filter((other) => other !== best && isAcceptable(other));
    const spaceCount = sumTotals(
      totals.filter(({ unit }) => unit === 'space'),
      request.sizeIndex,
    );
    const hasOtherSpaces = spaceCount !== null && spaceCount !== execution.output.spaceCount;
    // A total confirms the number of stitches, but not where the spaces are.
    const isLayoutGuess = execution.output.spaceCount > 0 && !isReliable(best);
    const isCertain = (matchesTotal ?? isReliable(best)) && !hasOtherSpaces && !isLayoutGuess;
    return deduplicateContexts(
      [best, ...alternatives].map((other) => createContextFromStitches(request, other, isCertain)),
    );
  }
  const stated = createContextFromTotals(request, totals, context);
  const computed = createContextFromStitches(request, best, matchesTotal !== null && isReliable(best));
  if (execution.repeatShortfall !== 0) {
    return stated.fabric ? deduplicateContexts([stated, computed]) : [stated];
  }
  const contexts = matchesTotal === false ? [stated, computed] : [computed];
  // The row may lack or exceed plain stitches only, which leaves its net change intact.
  const correctedCount =
    context.fabric && consumedCount !== null
      ? context.fabric.stitchCount + execution.output.producedCount - consumedCount
      : 0;
  if (correctedCount > 0 && correctedCount <= MAX_STITCHES_PER_ROW) {
    contexts.push({ ...computed, fabric: createAssumedFabric(correctedCount) });
  }
  return deduplicateContexts(contexts);
}
