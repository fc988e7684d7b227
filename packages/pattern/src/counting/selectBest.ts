import { type Assessment, isAcceptable } from './assessRow';
import { getGreatestCommonDivisor } from './getGreatestCommonDivisor';

/** Returns the number of equal sectors that a round and the one before it share. A first round is usually even. */
function getSymmetry({ execution, context }: Assessment): number {
  const previousCount = execution.isInRing ? 2 : (context.fabric?.stitchCount ?? 1);
  return getGreatestCommonDivisor(execution.output.producedCount, previousCount);
}

/** True when `candidate` differs only in whether the round's chain counts, and gives 24 after 16 where `best` gives 23. */
function isMoreRegular(candidate: Assessment, best: Assessment): boolean {
  const { isRound, interpretation } = candidate.execution.setup;
  const [flip, otherFlip] = interpretation.flips;
  const isChainChoice = (flip === 'shortChainCounts' || flip === 'longChainCounts') && !otherFlip;
  const isUndecidedRing = candidate.execution.isInRing && flip === 'shortChainCounts';
  const isComparable = isRound && isChainChoice && (isUndecidedRing || !candidate.execution.isInRing);
  return isComparable && candidate.context === best.context && getSymmetry(best) === 1 && getSymmetry(candidate) > 1;
}

/** Returns the assessment that fits best. An unlikely interpretation is chosen only when it leaves nothing to report. */
export function selectBest(assessments: readonly Assessment[]): Assessment | undefined {
  let [best] = assessments;
  for (const candidate of assessments) {
    const isEligible = isAcceptable(candidate) || candidate.execution.setup.interpretation.flips.length === 0;
    if (
      best &&
      isEligible &&
      (candidate.cost < best.cost || (candidate.cost === best.cost && isMoreRegular(candidate, best)))
    ) {
      best = candidate;
    }
  }
  return best;
}
