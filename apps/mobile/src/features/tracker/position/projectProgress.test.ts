import { describe, expect, it } from 'vitest';

import { createCursorAtRow, createPattern } from '../testing/builders';
import { BEAR, BLANKET } from '../testing/patternTexts';
import { getPosition } from './cursor';
import { moveToRow } from './moves';
import { formatPositionLabel } from './positionLabels';
import { collapseCopies, findNextIncompleteCursor, getCompletedFraction, getProjectProgress } from './projectProgress';

/** Takes the number of completed rows by section copy name, in the order that the section copies were counted. */
function getBearProgress(completedCounts) {
  const pattern = createPattern(BEAR);
  const { cursors } = getProjectProgress(pattern, []);
  const positions = Object.entries(completedCounts).map(([name, rowCount], index) => ({
    ...getPosition(
      moveToRow(
        cursors.find(({ sequence }) => sequence.name === name),
        rowCount,
      ),
    ),
    countedAt: new Date(index).toISOString(),
  }));
  return getProjectProgress(pattern, positions);
}

describe('getProjectProgress', () => {
  it('keeps a position for each copy of a section', () => {
    const { cursors } = getBearProgress({ 'Arm 2 of 2': 3 });

    expect(cursors.slice(1, 3).map(formatPositionLabel)).toEqual([
      'Arm 1 of 2 · round 1 of 6',
      'Arm 2 of 2 · round 4 of 6',
    ]);
  });

  it('selects the section copy that was counted last', () => {
    expect(getBearProgress({ 'Leg 1 of 2': 2, 'Arm 2 of 2': 3 }).latestCursor.sequence.name).toBe('Arm 2 of 2');
  });
});

describe('findNextIncompleteCursor', () => {
  it('skips the section copies that are complete', () => {
    const { cursors, latestCursor } = getBearProgress({ 'Arm 2 of 2': 6, 'Arm 1 of 2': 6 });

    expect(findNextIncompleteCursor(cursors, latestCursor).sequence.name).toBe('Leg 1 of 2');
  });
});

describe('getCompletedFraction', () => {
  it('counts the rows of every copy and the steps of a section without rows', () => {
    expect(getCompletedFraction(getBearProgress({ Head: 4, 'Arm 1 of 2': 3 }).cursors)).toBe(7 / 37);
  });

  it.each([BLANKET, null])('is null while the number of rows is unknown', (text) => {
    expect(getCompletedFraction([createCursorAtRow(text, 10)])).toBeNull();
  });
});

describe('collapseCopies', () => {
  it('keeps the started copies of a motif and the next one', () => {
    const pattern = createPattern('Blanket\n\nSquares (make 20)\nRnd 1: 6 sc in magic ring (6)\nRnd 2: inc × 6 (12)');
    const cursors = getProjectProgress(pattern, []).cursors.map((cursor, index) =>
      moveToRow(cursor, [2, 1, 1][index] ?? 0),
    );

    expect(collapseCopies(cursors, cursors[2]).map(({ sequence }) => sequence.name)).toEqual([
      'Square 2 of 20',
      'Square 3 of 20',
      'Square 4 of 20',
    ]);
  });
});
