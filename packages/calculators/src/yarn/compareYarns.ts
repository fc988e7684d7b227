import { classifySurface, estimateDrapeScore } from './drape';
import { getFiberSimilarity } from './fibers';
import { getMetersPer100g, type YarnProfile } from './yarn';

/** How a candidate differs from the original. A field is `undefined` when either yarn lacks the data. */
export interface YarnComparison {
  weightDifference: number;
  /** The candidate's length per 100 g divided by the original's. */
  lengthRatio?: number;
  fiberSimilarity?: number;
  drapeDifference?: number;
  /** `ratio` is the candidate's stitches divided by the original's. */
  gauge?: { kind: 'crochet' | 'knit'; ratio: number };
  hasSameSurface: boolean;
}

/** Crochet gauges that were measured with hooks further apart than this say nothing about the yarns. */
const MAX_HOOK_DIFFERENCE_MM = 0.5;

function compareGauges(original: YarnProfile, candidate: YarnProfile): YarnComparison['gauge'] {
  const hookDifferenceMm = original.hookMm && candidate.hookMm ? Math.abs(original.hookMm - candidate.hookMm) : 0;
  if (original.crochetGauge && candidate.crochetGauge && hookDifferenceMm <= MAX_HOOK_DIFFERENCE_MM) {
    return { kind: 'crochet', ratio: candidate.crochetGauge / original.crochetGauge };
  }
  if (original.knitGauge && candidate.knitGauge) {
    return { kind: 'knit', ratio: candidate.knitGauge / original.knitGauge };
  }
  return undefined;
}

export function compareYarns(original: YarnProfile, candidate: YarnProfile): YarnComparison {
  const [originalLength, candidateLength] = [getMetersPer100g(original), getMetersPer100g(candidate)];
  const [originalDrape, candidateDrape] = [estimateDrapeScore(original), estimateDrapeScore(candidate)];
  const hasFibers = originalDrape !== undefined && candidateDrape !== undefined;
  return {
    weightDifference: candidate.weight - original.weight,
    lengthRatio: originalLength && candidateLength && candidateLength / originalLength,
    fiberSimilarity: hasFibers ? getFiberSimilarity(original.fibers, candidate.fibers) : undefined,
    drapeDifference: hasFibers ? candidateDrape - originalDrape : undefined,
    gauge: compareGauges(original, candidate),
    hasSameSurface: classifySurface(original) === classifySurface(candidate),
  };
}
