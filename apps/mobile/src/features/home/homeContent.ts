import type { PatternSummary } from '@crochet/contracts';

const MS_PER_WEEK = 7 * 24 * 60 * 60 * 1000;

export function getGreeting(localHour: number): string {
  if (localHour >= 5 && localHour < 12) {
    return 'Good morning';
  }
  return localHour >= 12 && localHour < 18 ? 'Good afternoon' : 'Good evening';
}

/** Returns the patterns of the seven days up to `time` or, if there are none, the latest ones. */
export function selectNewPatterns(
  newestPatterns: PatternSummary[],
  time: number,
): { title: string; patterns: PatternSummary[] } {
  const patterns = newestPatterns.filter(({ publishedAt }) => time - Date.parse(publishedAt) < MS_PER_WEEK);
  return patterns.length > 0
    ? { title: 'New this week', patterns }
    : { title: 'Latest patterns', patterns: newestPatterns };
}
