import type { PatternContent } from '@crochet/pattern';

export interface DuplicateReport<Entry> {
  /** Patterns whose rows are the same once colors are ignored. */
  duplicateGroups: Entry[][];
  /** Patterns whose rows are the same once all numbers are ignored too. */
  similarGroups: Entry[][];
  /** The number of patterns that differ without their numbers. */
  distinctCount: number;
  /** The least `distinctCount` for a library of this size: 300 of 360. */
  minDistinctCount: number;
}

const MIN_DISTINCT_FRACTION = 300 / 360;
const COLOR_PHRASE = /\b(?:(?:[Ww]ith|in|[Cc]hange to|[Jj]oin) )?(?:[A-H]|MC|CC)\b/g;
const DIGIT = /\d/;
const NON_LETTER = /[^a-z]/g;
const NON_ALPHANUMERIC = /[^a-z0-9]/g;

function getSignature({ sections }: PatternContent, ignoredCharacters: RegExp): string {
  const sectionSignatures = sections.map(({ rows }) =>
    rows
      .map(({ text }) => text.replace(COLOR_PHRASE, '').toLowerCase().replace(ignoredCharacters, ''))
      .filter((text, index, texts) => DIGIT.test(text) || text !== texts[index - 1])
      .join('|'),
  );
  return sectionSignatures.filter(Boolean).sort().join('\n');
}

function groupEntries<Entry extends { pattern: PatternContent }>(
  entries: readonly Entry[],
  ignoredCharacters: RegExp,
): Entry[][] {
  const groups = new Map<string, Entry[]>();
  for (const entry of entries) {
    const signature = getSignature(entry.pattern, ignoredCharacters);
    groups.set(signature, [...(groups.get(signature) ?? []), entry]);
  }
  return [...groups.values()];
}

/** Finds the patterns of a library that are colorways or sizes of each other. */
export function findDuplicates<Entry extends { pattern: PatternContent }>(
  entries: readonly Entry[],
): DuplicateReport<Entry> {
  const groupsWithoutNumbers = groupEntries(entries, NON_LETTER);
  return {
    duplicateGroups: groupEntries(entries, NON_ALPHANUMERIC).filter((group) => group.length > 1),
    similarGroups: groupsWithoutNumbers.filter((group) => group.length > 1),
    distinctCount: groupsWithoutNumbers.length,
    minDistinctCount: Math.floor(entries.length * MIN_DISTINCT_FRACTION),
  };
}
