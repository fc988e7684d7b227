import { getYarnWeight } from '@crochet/geometry';
import { getSum } from '@crochet/geometry/math';

import { compareYarns, type YarnComparison } from './compareYarns';
import { type FiberFamily, getAnimalShare, getFamilyShare } from './fibers';
import { type CatalogYarn, getMetersPer100g, getYarnName, type YarnProfile } from './yarn';

export interface YarnFilters {
  /** At least half of the yarn. */
  fiberFamily?: FiberFamily;
  /** Also excludes alpaca, mohair, cashmere and yarns of unknown fiber. */
  isWoolFree?: boolean;
  isMachineWashable?: boolean;
  /** The name of the original, which is excluded in all its colorways. */
  excludedName?: string;
}

export interface YarnSuggestion {
  yarn: CatalogYarn & { skeinMeters: number };
  comparison: YarnComparison;
}

/** The cost of one unit of each difference. Ratios are measured as logarithms, so 10% in length costs about 1. */
const COSTS = {
  weight: 5,
  labelledWeight: 2,
  length: 10,
  typicalLength: 3,
  fiber: 5,
  addedWool: 2,
  drape: 3,
  gauge: 6,
  surface: 6,
  yearUnseen: 0.2,
};
/** The values that are assumed where data is missing, so that missing data is no advantage. */
const ASSUMED = { ratio: 1.12, fiberSimilarity: 0, drapeDifference: 0.5, yearsUnseen: 5 };
const MAX_WEIGHT_DIFFERENCE = 1;
const MIN_FAMILY_SHARE = 0.5;
const COLORWAY_WORD =
  / (?:Batik(?: Design)?|Brights|Brites|Colors$|Gradient|Heathers$|Metallic|Ombres|Paints|Party|Prints?|Solids?|Sparkle|Stripes|Twists|Variegated|Wildflowers)\b/;

function matchesFilters(yarn: CatalogYarn, filters: YarnFilters): boolean {
  const { fibers } = yarn;
  return (
    (!filters.fiberFamily || getFamilyShare(fibers, filters.fiberFamily) >= MIN_FAMILY_SHARE) &&
    (!filters.isWoolFree || (fibers.length > 0 && getAnimalShare(fibers) === 0)) &&
    (!filters.isMachineWashable || yarn.isMachineWashable === true)
  );
}

function getRatioDistance(ratio = ASSUMED.ratio): number {
  return Math.abs(Math.log(ratio));
}

/**
 * Manufacturers label equal yarns with different weights, so the length per 100 g counts for more. Where the original's
 * is unknown, the weight decides, and its median length is used at a lower cost.
 */
function getThicknessCost(original: YarnProfile, { yarn, comparison }: YarnSuggestion): number {
  const weightDistance = Math.abs(comparison.weightDifference);
  if (getMetersPer100g(original) !== undefined) {
    const weightCost = comparison.lengthRatio === undefined ? COSTS.weight : COSTS.labelledWeight;
    return weightCost * weightDistance + COSTS.length * getRatioDistance(comparison.lengthRatio);
  }
  const length = getMetersPer100g(yarn);
  const typicalRatio = length && length / getYarnWeight(original.weight).metersPer100g;
  return COSTS.weight * weightDistance + COSTS.typicalLength * getRatioDistance(typicalRatio);
}

function getCost(original: YarnProfile, suggestion: YarnSuggestion, latestYear: number): number {
  const { yarn, comparison } = suggestion;
  const yearsUnseen = yarn.lastSeenYear === undefined ? ASSUMED.yearsUnseen : latestYear - yarn.lastSeenYear;
  const addsWool = original.fibers.length > 0 && getAnimalShare(original.fibers) === 0;
  return getSum([
    getThicknessCost(original, suggestion),
    COSTS.fiber * (1 - (comparison.fiberSimilarity ?? ASSUMED.fiberSimilarity)),
    addsWool ? COSTS.addedWool * getAnimalShare(yarn.fibers) : 0,
    COSTS.drape * Math.abs(comparison.drapeDifference ?? ASSUMED.drapeDifference),
    COSTS.gauge * getRatioDistance(comparison.gauge?.ratio),
    comparison.hasSameSurface ? 0 : COSTS.surface,
    COSTS.yearUnseen * yearsUnseen,
  ]);
}

function hasSkeinLength(yarn: CatalogYarn): yarn is YarnSuggestion['yarn'] {
  return yarn.skeinMeters !== undefined;
}

/** Keeps the first of the lines that are one yarn in several colorways, such as "Super Saver Prints". */
function removeColorways(suggestions: readonly YarnSuggestion[], excludedName = ''): YarnSuggestion[] {
  const seenNames = new Set([excludedName.replace(COLORWAY_WORD, '')]);
  return suggestions.filter(({ yarn }) => {
    const name = getYarnName(yarn).replace(COLORWAY_WORD, '');
    const isFirst = !seenNames.has(name);
    seenNames.add(name);
    return isFirst;
  });
}

/** Returns the yarns of `catalog` that can replace `original`, closest first. */
export function rankYarns(
  original: YarnProfile,
  catalog: readonly CatalogYarn[],
  filters: YarnFilters = {},
): YarnSuggestion[] {
  const latestYear = Math.max(...catalog.map(({ lastSeenYear = 0 }) => lastSeenYear));
  const suggestions = catalog
    .filter(hasSkeinLength)
    .filter((yarn) => Math.abs(yarn.weight - original.weight) <= MAX_WEIGHT_DIFFERENCE && matchesFilters(yarn, filters))
    .map((yarn) => {
      const suggestion = { yarn, comparison: compareYarns(original, yarn) };
      return { suggestion, cost: getCost(original, suggestion, latestYear) };
    })
    .sort((first, second) => first.cost - second.cost)
    .map(({ suggestion }) => suggestion);
  return removeColorways(suggestions, filters.excludedName);
}
