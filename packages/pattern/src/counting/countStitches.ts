import type { TotalNode } from '../parser/syntaxTree';
import type { Span } from '../tokenizer/token';
import { type Assessment, assessRow, isAcceptable } from './assessRow';
import { getChainUse, listStitchTotals, sumTotals } from './compareCounts';
import type { RowRequest } from './executeRow';
import { createContextFromTotals, isReliable, listNextContexts } from './listNextContexts';
import { prepareContext } from './prepareContext';
import { INITIAL_CONTEXT, type RowContext } from './rowContext';
import { selectBest } from './selectBest';

export interface RowCounts {
  /** The stitches of the row below. Each count is `null` when it cannot be computed or is not stated. */
  previousCount: number | null;
  producedCount: number | null;
  /** `null` also for a row that is worked into a ring, a foundation chain or chain spaces, or is partial on purpose. */
  consumedCount: number | null;
  statedCount: number | null;
}

type Alternative = Pick<CountedRow, 'previousCount' | 'producedCount' | 'consumedCount' | 'assessment'>;

/** The counts of one row, and the evidence that the check rules report. */
export interface CountedRow extends RowCounts {
  /** The chosen interpretation; `null` when the row cannot be counted. */
  assessment: Assessment | null;
  /** The stitches whose count the pattern does not define. */
  undefinedSpans: Span[];
  /** For an open repeat that does not fit, the stitches that the nearest whole number of passes needs. */
  requiredCount: number | null;
  /** The stitches that the row seems to make, when they differ from its total but rest on a guess. */
  unconfirmedCount: number | null;
  hasWrongTotal: boolean;
  hasWrongConsumedCount: boolean;
  isVerified: boolean;
  /** The counts of the other interpretations that fit, when no total decides between them. */
  alternatives: readonly Alternative[];
  /** The contexts from which the next row may continue. Never empty. */
  nextContexts: readonly RowContext[];
}

type Verdict = Omit<CountedRow, 'statedCount' | 'undefinedSpans' | 'alternatives' | 'nextContexts'>;

function createUncountedVerdict(previousCount: number | null, requiredCount: number | null = null): Verdict {
  return {
    previousCount,
    producedCount: null,
    consumedCount: null,
    assessment: null,
    requiredCount,
    unconfirmedCount: null,
    hasWrongTotal: false,
    hasWrongConsumedCount: false,
    isVerified: false,
  };
}

/** Decides which misfits of `best` are evidence of an error. One that rests on a guess only leaves the row unchecked. */
function judgeAssessment(best: Assessment, stitchTotals: readonly TotalNode[]): Verdict {
  const { context, execution, matchesTotal, fitsPrevious } = best;
  const { sizeIndex, sizeCount, interpretation } = execution.setup;
  const chainUse = getChainUse(execution);
  const previousCount = execution.isInRing ? null : (context.fabric?.stitchCount ?? null);
  const isFitCheckable = context.isCertain && !execution.isGuess && !execution.hasUsedChain;
  if (execution.repeatShortfall !== 0) {
    const availableCount = chainUse?.availableCount ?? (isFitCheckable ? previousCount : null);
    return createUncountedVerdict(
      availableCount ?? previousCount,
      availableCount === null ? null : availableCount + execution.repeatShortfall,
    );
  }
  const hasEverySize = stitchTotals.every(({ quantity }) => quantity.values.length === sizeCount);
  const isTotalComparable = hasEverySize || sizeIndex === 0;
  if (matchesTotal === false && !(isReliable(best) && isTotalComparable)) {
    const unconfirmedCount = isTotalComparable && fitsPrevious ? execution.output.producedCount : null;
    return { ...createUncountedVerdict(previousCount), unconfirmedCount };
  }
  // A guess that runs past the previous row is a misinterpretation, unless a total confirms it.
  const exceedsPrevious = (best.consumedCount ?? 0) > (previousCount ?? Infinity) && !execution.isRejoined;
  // So is an unlikely interpretation that only an uncertain row supports.
  const isUnsupported = interpretation.flips.length > 0 && execution.dependsOnPrevious && !context.isCertain;
  if (matchesTotal === null && (isUnsupported || (execution.isGuess && exceedsPrevious))) {
    return createUncountedVerdict(previousCount);
  }
  const isChainTooShort =
    matchesTotal !== false && chainUse !== null && chainUse.consumedCount > chainUse.availableCount;
  return {
    previousCount: isChainTooShort ? chainUse.availableCount : previousCount,
    producedCount: execution.output.producedCount,
    consumedCount: isChainTooShort ? chainUse.consumedCount : best.consumedCount,
    assessment: best,
    requiredCount: null,
    unconfirmedCount: null,
    hasWrongTotal: matchesTotal === false,
    hasWrongConsumedCount: isChainTooShort || (!fitsPrevious && isFitCheckable),
    isVerified: matchesTotal ?? fitsPrevious,
  };
}

function listAlternatives(best: Assessment, assessments: readonly Assessment[]): Alternative[] {
  return assessments
    .filter((other) => other !== best && isAcceptable(other))
    .map((assessment) => ({
      previousCount: assessment.execution.isInRing ? null : (assessment.context.fabric?.stitchCount ?? null),
      producedCount: assessment.execution.output.producedCount,
      consumedCount: assessment.consumedCount,
      assessment,
    }));
}

/** Returns `row` under the interpretation that makes `producedCount` stitches, or `row` itself when it has none. */
export function selectAlternative(row: CountedRow, producedCount: number | null): CountedRow {
  const alternative = row.alternatives.find((other) => other.producedCount === producedCount);
  if (!alternative || row.producedCount === producedCount) {
    return row;
  }
  const nextContexts = row.nextContexts.filter(({ fabric }) => fabric?.stitchCount === producedCount);
  return { ...row, ...alternative, nextContexts: nextContexts.length > 0 ? nextContexts : row.nextContexts };
}

/** Counts a row under each of `previousContexts`, the possible states after the previous row, and keeps the best fit. */
export function countStitches(
  request: RowRequest,
  totals: readonly TotalNode[],
  previousContexts: readonly RowContext[],
): CountedRow {
  const { plan, sizeIndex } = request;
  const contexts = previousContexts.map((context) => prepareContext(context, plan));
  const [likelyContext = INITIAL_CONTEXT] = contexts;
  const stitchTotals = listStitchTotals(totals);
  const undefinedSpans = plan.stitchNodes
    .filter(({ stitch }) => stitch.producedCount === null && !likelyContext.recipes.has(stitch.terms.US.name))
    .map(({ stitchSpan }) => stitchSpan);
  const assessments: Assessment[] = [];
  for (const context of plan.isReadable && undefinedSpans.length === 0 ? contexts : []) {
    assessments.push(...assessRow(request, totals, context));
  }
  const best = selectBest(assessments);
  const isCounted = best?.execution.isCountable;
  return Object.assign(
    isCounted ? judgeAssessment(best, stitchTotals) : createUncountedVerdict(likelyContext.fabric?.stitchCount ?? null),
    {
      statedCount: sumTotals(stitchTotals, sizeIndex),
      undefinedSpans,
      alternatives: isCounted && stitchTotals.length === 0 ? listAlternatives(best, assessments) : [],
      nextContexts: isCounted
        ? listNextContexts(request, totals, best, assessments)
        : [createContextFromTotals(request, totals, likelyContext)],
    },
  );
}
