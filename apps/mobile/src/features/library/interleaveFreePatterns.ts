import { isStarterPattern, type PatternSummary } from '@crochet/contracts';

// The sum is a multiple of neither 2 nor 3, so no column of the grid holds only locked patterns.
const FREE_PATTERNS_PER_GROUP = 3;
const PRO_PATTERNS_PER_GROUP = 2;

/** Alternates free patterns, the starter patterns first, with Pro patterns. The order is otherwise preserved. */
export function interleaveFreePatterns(patterns: readonly PatternSummary[]): PatternSummary[] {
  const freePatterns = [
    ...patterns.filter(isStarterPattern),
    ...patterns.filter((pattern) => !pattern.isPro && !isStarterPattern(pattern)),
  ];
  const proPatterns = patterns.filter(({ isPro }) => isPro);
  const result: PatternSummary[] = [];
  for (let groupIndex = 0; result.length < patterns.length; groupIndex += 1) {
    result.push(
      ...sliceGroup(freePatterns, groupIndex, FREE_PATTERNS_PER_GROUP),
      ...sliceGroup(proPatterns, groupIndex, PRO_PATTERNS_PER_GROUP),
    );
  }
  return result;
}

function sliceGroup(patterns: PatternSummary[], groupIndex: number, groupSize: number): PatternSummary[] {
  return patterns.slice(groupIndex * groupSize, (groupIndex + 1) * groupSize);
}
