import type { Pattern, PatternContent } from '@crochet/pattern';

export function createUserPattern(
  content: PatternContent,
  id: string,
  source: Exclude<Pattern['source'], 'curated'>,
): Pattern {
  return { ...content, id, source, isPro: false, publishedAt: null };
}
