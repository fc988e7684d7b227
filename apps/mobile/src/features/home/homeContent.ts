import type { CatalogIndex, PatternSummary } from '@crochet/contracts';
import { difficultySchema } from '@crochet/pattern';

const MS_PER_WEEK = 7 * 24 * 60 * 60 * 1000;

export interface PatternList {
  title: string;
  patterns: PatternSummary[];
}

export function getGreeting(localHour: number): string {
  if (localHour >= 5 && localHour < 12) {
    return 'Good morning';
  }
  return localHour >= 12 && localHour < 18 ? 'Good afternoon' : 'Good evening';
}

function compareByAccessAndDifficulty(first: PatternSummary, second: PatternSummary): number {
  const difficulties = difficultySchema.options;
  return (
    Number(first.isPro) - Number(second.isPro) ||
    difficulties.indexOf(first.difficulty) - difficulties.indexOf(second.difficulty)
  );
}

/** Returns the patterns of the seven days up to `time` or, if there are none, the latest ones. */
function selectNewPatterns(newestPatterns: PatternSummary[], time: number): PatternList {
  const patterns = [...newestPatterns].sort(compareByAccessAndDifficulty);
  const weekPatterns = patterns.filter(({ publishedAt }) => time - Date.parse(publishedAt) < MS_PER_WEEK);
  return weekPatterns.length > 0
    ? { title: 'New this week', patterns: weekPatterns }
    : { title: 'Latest patterns', patterns };
}

/** Returns the new patterns and then the starter patterns, or the reverse if every new pattern is locked. */
export function selectPatternLists(
  { newestPatterns, starterPatterns }: CatalogIndex,
  time: number,
  hasPro: boolean,
): PatternList[] {
  const newList = selectNewPatterns(newestPatterns, time);
  const newIds = newList.patterns.map(({ id }) => id);
  const starterList = { title: 'Free and easy', patterns: starterPatterns.filter(({ id }) => !newIds.includes(id)) };
  const isNewListLocked = !hasPro && newList.patterns.every(({ isPro }) => isPro);
  const lists = isNewListLocked ? [starterList, newList] : [newList, starterList];
  return lists.filter(({ patterns }) => patterns.length > 0);
}

/**
 * Returns the pattern of `sequence` to suggest: the first without any project, and otherwise the one after the last
 * that has a project. `projectPatternIds` has the `patternId` of each of the user's projects.
 */
export function findSuggestedPattern(
  sequence: PatternSummary[],
  projectPatternIds: (string | null)[],
): PatternSummary | undefined {
  const lastStartedIndex = sequence.findLastIndex(({ id }) => projectPatternIds.includes(id));
  const hasOnlyOtherProjects = lastStartedIndex === -1 && projectPatternIds.length > 0;
  return hasOnlyOtherProjects ? undefined : sequence[lastStartedIndex + 1];
}
