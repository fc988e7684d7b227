import { createSearchMatcher, type PatternSummary } from '@crochet/contracts';
import type { Category, Difficulty } from '@crochet/pattern';

/** `null` admits any value. */
export interface PatternFilter {
  query: string;
  category: Category | null;
  difficulty: Difficulty | null;
  yarnWeight: number | null;
  isFreeOnly: boolean;
}

export const EMPTY_FILTER: PatternFilter = {
  query: '',
  category: null,
  difficulty: null,
  yarnWeight: null,
  isFreeOnly: false,
};

export function filterPatterns(patterns: readonly PatternSummary[], filter: PatternFilter): PatternSummary[] {
  const { query, category, difficulty, yarnWeight, isFreeOnly } = filter;
  const matchesQuery = createSearchMatcher(query);
  return patterns.filter(
    (pattern) =>
      (category === null || pattern.category === category) &&
      (difficulty === null || pattern.difficulty === difficulty) &&
      (yarnWeight === null || pattern.yarnWeight === yarnWeight) &&
      !(isFreeOnly && pattern.isPro) &&
      matchesQuery(pattern.searchText),
  );
}
