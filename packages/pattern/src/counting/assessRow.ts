import type { TotalNode } from '../parser/syntaxTree';
import {
  getConsumedCount,
  isMisaligned,
  listStitchTotals,
  matchesByChain,
  matchesStitchTotals,
  sumTotals,
} from './compareCounts';
import type { RowRequest } from './executeRow';
import type { Execution } from './Execution';
import { getExecution } from './getExecution';
import type { Choice } from './Interpretation';
import type { RowContext } from './rowContext';

/** How well one interpretation fits the previous row and the stated totals. */
export interface Assessment {
  execution: Execution;
  context: RowContext;
  consumedCount: number | null;
  /** `null` when the row states no stitch total. */
  matchesTotal: boolean | null;
  fitsPrevious: boolean;
  /** True for a poor fit that is not evidence of an error, such as spaces that are left over. */
  isDoubtful: boolean;
  /** True when the row leaves stitches of the previous row unworked, apparently on purpose. */
  isPartial: boolean;
  /** 0 for a perfect fit. */
  cost: number;
}

const COSTS = { partial: 0.5, doubtful: 1, misfit: 2, wrongTotal: 4, uncountable: 8 };
/** Choices whose unlikely answer is common enough to keep even when the likely one fits. */
const CLOSE_CHOICES: ReadonlySet<Choice> = new Set([
  'shortChainCounts',
  'longChainCounts',
  'skippedChainsCount',
  'skipsChainsAtHook',
  'timesMeansMore',
  'chainsAreStitches',
  'firstIsChainBase',
  'openingSlipStitchesTravel',
  'totalIncludesSlipStitches',
  'pairIsIncrease',
  'reusesEndChain',
  'multiplierCoversRow',
]);
const MAX_FLIP_COUNT = 2;
const MAX_INTERPRETATION_COUNT = 24;

/** True when nothing in `assessment` would be reported as an issue. */
export function isAcceptable({ cost }: Assessment): boolean {
  return cost < COSTS.misfit;
}

function assessInterpretation(
  request: RowRequest,
  totals: readonly TotalNode[],
  context: RowContext,
  flips: readonly Choice[],
): Assessment {
  const execution = getExecution(request, context, flips);
  const { cursor, output } = execution;
  const stitchTotals = listStitchTotals(totals);
  const spaceCount = sumTotals(
    totals.filter(({ unit }) => unit === 'space'),
    request.sizeIndex,
  );
  const consumedCount = getConsumedCount(execution);
  const matchesTotal =
    stitchTotals.length > 0 ? matchesStitchTotals(execution, stitchTotals) || matchesByChain(execution, totals) : null;
  const consumesPrevious = consumedCount === null || !cursor.track || consumedCount === cursor.track.fabric.stitchCount;
  const fitsPrevious = consumesPrevious && execution.repeatShortfall === 0;
  const isDoubtful = isMisaligned(execution) || (spaceCount !== null && spaceCount > output.spaceCount);
  const isPartial =
    consumedCount === null &&
    !cursor.hasJumped &&
    cursor.position < cursor.end &&
    !execution.isInRing &&
    !execution.hasUsedChain;
  const cost = execution.isCountable
    ? (matchesTotal === false ? COSTS.wrongTotal : 0) +
      (fitsPrevious ? 0 : COSTS.misfit) +
      (isDoubtful ? COSTS.doubtful : 0) +
      (isPartial && !request.plan.leavesStitchesUnworked ? COSTS.partial : 0)
    : COSTS.uncountable;
  return {
    execution,
    context,
    consumedCount,
    matchesTotal,
    fitsPrevious,
    isDoubtful,
    isPartial,
    cost,
  };
}

/** Lists the interpretations that differ from that of `assessment` in one more choice. */
function listVariations({ execution, cost }: Assessment): Choice[][] {
  const { flips, answers } = execution.setup.interpretation;
  // Lace is slow to simulate, and two flips can make almost any lace row fit.
  const maxFlipCount = execution.cursor.hasJumped ? 1 : MAX_FLIP_COUNT;
  const choices = flips.length < maxFlipCount ? [...answers.keys()] : [];
  return choices
    .filter((choice) => !flips.includes(choice) && (cost > 0 || CLOSE_CHOICES.has(choice)))
    .map((choice) => [...flips, choice]);
}

/**
 * Assesses the likely interpretation of a row and then others, the least unusual first, until one fits. Without a
 * total to decide, the close alternatives are returned too, since the next row may need one of them.
 */
export function assessRow(request: RowRequest, totals: readonly TotalNode[], context: RowContext): Assessment[] {
  const likely = assessInterpretation(request, totals, context, []);
  const assessments = [likely];
  const queue = likely.cost === 0 && likely.matchesTotal ? [] : listVariations(likely);
  for (const flips of queue) {
    if (
      assessments.length === MAX_INTERPRETATION_COUNT ||
      (flips.length > 1 && assessments.some(({ cost }) => cost === 0))
    ) {
      break;
    }
    const assessment = assessInterpretation(request, totals, context, flips);
    assessments.push(assessment);
    if (assessment.cost === 0 && assessment.matchesTotal) {
      break;
    }
    const variations = listVariations(assessment);
    queue.push(
      ...variations.filter((variation) => !queue.some((queued) => variation.every((flip) => queued.includes(flip)))),
    );
  }
  return assessments;
}
