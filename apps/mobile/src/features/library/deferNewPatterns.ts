import type { PatternSummary } from '@crochet/contracts';

export type PatternOrder = (patterns: PatternSummary[]) => PatternSummary[];

/** Orders the `patterns` that are in `knownIds`, and appends the others, so that a new pattern moves no known one. */
export function deferNewPatterns(
  patterns: readonly PatternSummary[],
  knownIds: ReadonlySet<string>,
  orderPatterns: PatternOrder = (knownPatterns) => knownPatterns,
): PatternSummary[] {
  return [
    ...orderPatterns(patterns.filter(({ id }) => knownIds.has(id))),
    ...patterns.filter(({ id }) => !knownIds.has(id)),
  ];
}
