import type { RowCounts } from '../check/checkResult';
import type { TotalNode } from '../parser/syntaxTree';
import type { Span } from '../tokenizer/token';
import { type Assessment, assessRow, isAcceptable } from './assessRow';
import { listStitchTotals, sumTotals } from './compareCounts';
import type { RowRequest } from './executeRow';
import { createContextFromTotals, isReliable, listNextContexts } from './listNextContexts';
import { prepareContext } from './prepareContext';
import { INITIAL_CONTEXT, type RowContext } from './rowContext';

/** The counts of one row, and the evidence that the check rules report. */
export interface CountedRow extends RowCounts {
  /** The chosen interpretation; `null` when the row cannot be counted. */
  assessment: Assessment | null;
  /** The stitches whose count the pattern does not define. */
  undefinedSpans: Span[];
  /** For an open repeat that does not fit, the stitches that the nearest whole number of passes needs. */
  requiredCount: number | null;
  hasWrongTotal: boolean;
  hasWrongConsumedCount: boolean;
  isVerified: boolean;
  /** The contexts from which the next row may continue. Never empty. */
  nextContexts: readonly RowContext[];
}

/** An interpretation other than the likely one is chosen only when it leaves nothing to report. */
function selectBest(assessments: readonly Assessment[]): Assessment | undefined {
  let best: Assessment | undefined;
  for (const assessment of assessments) {
    const isEligible = isAcceptable(assessment) || assessment.execution.setup.interpretation.flips.length === 0;
    if (isEligible && assessment.cost < (best?.cost ?? Infinity)) {
      best = assessment;
    }
  }
  return best;
}

/** Counts a row under each of `contexts`, the possible states after the previous row, and keeps the best fit. */
export function countStitches(
  request: RowRequest,
  totals: readonly TotalNode[],
  previousContexts: readonly RowContext[],
): CountedRow {
  const { plan, sizeIndex, sizeCount } = request;
  const contexts = previousContexts.map((context) => prepareContext(context, plan));
  const [likelyContext = INITIAL_CONTEXT] = contexts;
  const stitchTotals =
    plan.stitchNodes.length === 0 && totals[0]?.unit === 'chain'
      ? [{ ...totals[0], unit: 'stitch' as const }]
      : listStitchTotals(totals);
  const statedCount = sumTotals(stitchTotals, sizeIndex);
  const undefinedSpans = plan.stitchNodes
    .filter(({ stitch }) => stitch.producedCount === null && !likelyContext.recipes.has(stitch.terms.US.name))
    .map(({ stitchSpan }) => stitchSpan);
  const assessments: Assessment[] = [];
  for (const context of plan.isReadable && undefinedSpans.length === 0 ? contexts : []) {
    assessments.push(...assessRow(request, totals, context));
  }
  const best = selectBest(assessments);
  if (!best?.execution.isCountable) {
    return {
      previousCount: likelyContext.fabric?.stitchCount ?? null,
      producedCount: null,
      consumedCount: null,
      statedCount,
      assessment: null,
      undefinedSpans,
      requiredCount: null,
      hasWrongTotal: false,
      hasWrongConsumedCount: false,
      isVerified: false,
      nextContexts: [createContextFromTotals(request, totals, likelyContext)],
    };
  }

  const { context, execution, matchesTotal, fitsPrevious } = best;
  const previousCount = execution.isInRing ? null : (context.fabric?.stitchCount ?? null);
  const isFitCheckable = context.isCertain && !execution.isGuess;
  const hasEverySize = stitchTotals.every(
    ({ quantity }) => quantity.values.length === sizeCount || (sizeIndex === 0 && !execution.dependsOnPrevious),
  );
  const hasWrongTotal = matchesTotal === false && isReliable(best) && hasEverySize && !execution.cursor.hasFailed;
  const isBadRepeat = execution.repeatShortfall !== 0;
  const isContradicted = isBadRepeat || (matchesTotal === false && !hasWrongTotal);
  return {
    previousCount,
    producedCount: isContradicted ? null : execution.output.producedCount,
    consumedCount: isContradicted ? null : best.consumedCount,
    statedCount,
    assessment: isContradicted ? null : best,
    undefinedSpans,
    requiredCount:
      isBadRepeat && isFitCheckable && !execution.hasUsedChain && previousCount !== null
        ? previousCount + execution.repeatShortfall
        : null,
    hasWrongTotal: hasWrongTotal && !isBadRepeat,
    hasWrongConsumedCount: !fitsPrevious && isFitCheckable && !isContradicted,
    isVerified: !isContradicted && (matchesTotal ?? fitsPrevious),
    nextContexts: listNextContexts(request, totals, best, assessments),
  };
}
