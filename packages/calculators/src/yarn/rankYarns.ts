import { getYarnWeight } from '@crochet/geometry';
import { getSum } from '@crochet/geometry/math';

import { compareYarns, type YarnComparison } from './compareYarns';
import { type FiberFamily, getFamilyShare } from './fibers';
import { type CatalogYarn, getMetersPer100g, getYarnName, type YarnProfile } from './yarn';

export interface YarnFilters {
  /** At least half of the yarn. */
  fiberFamily?: FiberFamily;
  /** Also excludes alpaca, mohair, cashmere and yarns of unknown fiber. */
  isWoolFree?: boolean;
  isMachineWashable?: boolean;
  /** The name of the original, when it is in the catalog. */
  excludedName?: string;
}

export interface YarnSuggestion {
  yarn: CatalogYarn & { skeinMeters: number };
  comparison: YarnComparison;
}

/** The cost of one unit of each difference. Ratios are measured as logarithms, so 10% in length costs about 1. */
const COSTS = { weight: 5, length: 10, typicalLength: 3, fiber: 4, drape: 3, gauge: 6, surface: 4, yearUnseen: 0.2 };
/** An unknown value costs as much as a moderate difference, so that missing data is no advantage. */
const ASSUMED = { ratio: 1.12, fiberSimilarity: 0.3, drapeDifference: 0.15, yearsUnseen: 5 };
const MAX_WEIGHT_DIFFERENCE = 1;
const MIN_FAMILY_SHARE = 0.5;

function matchesFilters(yarn: CatalogYarn, filters: YarnFilters): boolean {
  const { fibers } = yarn;
  const isWoolFree = (): boolean =>
    fibers.length > 0 && getFamilyShare(fibers, 'wool') + getFamilyShare(fibers, 'hair') === 0;
  return (
    (!filters.fiberFamily || getFamilyShare(fibers, filters.fiberFamily) >= MIN_FAMILY_SHARE) &&
    (!filters.isWoolFree || isWoolFree()) &&
    (!filters.isMachineWashable || yarn.isMachineWashable === true) &&
    getYarnName(yarn) !== filters.excludedName
  );
}

function getRatioDistance(ratio = ASSUMED.ratio): number {
  return Math.abs(Math.log(ratio));
}

/** Without the original's length per 100 g, the median of its weight is used, at a lower cost. */
function getLengthCost(original: YarnProfile, { yarn, comparison }: YarnSuggestion): number {
  if (getMetersPer100g(original) !== undefined) {
    return COSTS.length * getRatioDistance(comparison.lengthRatio);
  }
  const length = getMetersPer100g(yarn);
  return COSTS.typicalLength * getRatioDistance(length && length / getYarnWeight(original.weight).metersPer100g);
}

function getCost(original: YarnProfile, suggestion: YarnSuggestion, latestYear: number): number {
  const { yarn, comparison } = suggestion;
  const yearsUnseen = yarn.lastSeenYear === undefined ? ASSUMED.yearsUnseen : latestYear - yarn.lastSeenYear;
  return getSum([
    COSTS.weight * Math.abs(comparison.weightDifference),
    getLengthCost(original, suggestion),
    COSTS.fiber * (1 - (comparison.fiberSimilarity ?? ASSUMED.fiberSimilarity)),
    COSTS.drape * Math.abs(comparison.drapeDifference ?? ASSUMED.drapeDifference),
    COSTS.gauge * getRatioDistance(comparison.gauge?.ratio),
    comparison.hasSameSurface ? 0 : COSTS.surface,
    COSTS.yearUnseen * yearsUnseen,
  ]);
}

function hasSkeinLength(yarn: CatalogYarn): yarn is YarnSuggestion['yarn'] {
  return yarn.skeinMeters !== undefined;
}

/** Returns the yarns of `catalog` that can replace `original`, closest first. */
export function rankYarns(
  original: YarnProfile,
  catalog: readonly CatalogYarn[],
  filters: YarnFilters = {},
): YarnSuggestion[] {
  const latestYear = Math.max(...catalog.map(({ lastSeenYear = 0 }) => lastSeenYear));
  return catalog
    .filter(hasSkeinLength)
    .filter((yarn) => Math.abs(yarn.weight - original.weight) <= MAX_WEIGHT_DIFFERENCE && matchesFilters(yarn, filters))
    .map((yarn) => {
      const suggestion = { yarn, comparison: compareYarns(original, yarn) };
      return { suggestion, cost: getCost(original, suggestion, latestYear) };
    })
    .sort((first, second) => first.cost - second.cost)
    .map(({ suggestion }) => suggestion);
}
