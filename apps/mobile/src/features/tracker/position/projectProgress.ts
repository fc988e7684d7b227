import type { ProjectPosition } from '@crochet/contracts';
import type { PatternContent } from '@crochet/pattern';

import {
  createCursor,
  type Cursor,
  getRowCount,
  getSectionCopyKey,
  getSteps,
  isAtStart,
  isComplete,
  resolvePosition,
} from './cursor';
import { getRowSequence } from './getRowSequence';
import { isSameSectionCopy, listSectionCopies, type SectionCopyKey } from './sectionCopies';

const MAX_LISTED_COPY_COUNT = 4;

export interface ProjectProgress {
  /** One for each copy of each section, in written order. */
  cursors: Cursor[];
  /** The one of `cursors` that was counted last, or the first in a new project. */
  latestCursor: Cursor;
  /** The time of the last tap; `null` in a new project. */
  countedAt: string | null;
}

export function getProjectProgress(
  pattern: PatternContent | null,
  positions: readonly ProjectPosition[],
): ProjectProgress {
  const entries = listSectionCopies(pattern).map((key) => {
    const position = positions.find((candidate) => isSameSectionCopy(candidate, key));
    return position
      ? { cursor: resolvePosition(pattern, position), countedAt: position.countedAt }
      : { cursor: createCursor(pattern && getRowSequence(pattern, key, {})), countedAt: null };
  });
  const latest = entries.reduce((best, entry) => ((entry.countedAt ?? '') > (best.countedAt ?? '') ? entry : best));
  return { cursors: entries.map(({ cursor }) => cursor), latestCursor: latest.cursor, countedAt: latest.countedAt };
}

export function findCursor(cursors: readonly Cursor[], key: SectionCopyKey): Cursor | undefined {
  return cursors.find((cursor) => isSameSectionCopy(getSectionCopyKey(cursor), key));
}

/** Returns the first unfinished section copy after `cursor`, continuing from the start of the pattern. */
export function findNextIncompleteCursor(cursors: readonly Cursor[], cursor: Cursor): Cursor | undefined {
  const laterCursors = cursors.slice(cursors.indexOf(cursor) + 1);
  return [...laterCursors, ...cursors].find((candidate) => !isComplete(candidate));
}

/** Of a section with many copies, keeps `currentCursor`, the copies in progress and the next one to start. */
export function collapseCopies(cursors: readonly Cursor[], currentCursor: Cursor): Cursor[] {
  const sections = [...new Set(cursors.map(({ sequence }) => sequence?.section))];
  return sections.flatMap((section) => {
    const copies = cursors.filter(({ sequence }) => sequence?.section === section);
    if (copies.length <= MAX_LISTED_COPY_COUNT) {
      return copies;
    }
    const nextCopy = copies.find(isAtStart) ?? copies.at(-1);
    return copies.filter(
      (copy) => copy === currentCursor || copy === nextCopy || !(isAtStart(copy) || isComplete(copy)),
    );
  });
}

/** Returns the completed share of all rows, from 0 to 1, or `null` while the number of rows is unknown. */
export function getCompletedFraction(cursors: readonly Cursor[]): number | null {
  if (cursors.some(({ sequence }) => !sequence || sequence.openRepeat)) {
    return null;
  }
  let completedCount = 0;
  let totalCount = 0;
  for (const cursor of cursors) {
    // In a section without rows, such as "Assembly", each step weighs as much as a row.
    const hasRows = getRowCount(cursor) > 0;
    completedCount += hasRows ? cursor.workedRowIndex : cursor.stepIndex;
    totalCount += hasRows ? getRowCount(cursor) : getSteps(cursor).length;
  }
  return totalCount === 0 ? null : Math.min(1, completedCount / totalCount);
}
