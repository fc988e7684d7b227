import { createFakeServices } from '@crochet/fakes/createFakeServices';
import { beforeEach, expect, it } from 'vitest';

import { openTestStores } from '../../../testing/openTestStores';
import { advanceTimes, createCursorAtRow, createPattern } from '../testing/builders';
import { BALL, BEAR } from '../testing/patternTexts';
import { moveToRow } from './moves';
import { PositionStore } from './PositionStore';
import { getProjectProgress } from './projectProgress';

const PROJECT_ID = '7c0d5a94-1f3e-4b62-8a57-90e4c6b2d1f8';
const cursorInRow5 = advanceTimes(createCursorAtRow(BALL, 5), 7);
let services;

beforeEach(() => {
  services = createFakeServices();
});

/** Each call stands for a new launch of the app. */
function openPositionStore(projectId = PROJECT_ID) {
  return new PositionStore(openTestStores(services), services.clock, projectId);
}

it('keeps the row and the stitch across a restart', () => {
  openPositionStore().saveCursor(cursorInRow5);

  expect(openPositionStore().reloadCursor(moveToRow(cursorInRow5, 0))).toEqual(cursorInRow5);
});

it('keeps the positions of two projects with the same pattern apart', () => {
  openPositionStore().saveCursor(cursorInRow5);

  expect(openPositionStore(services.createId()).reloadCursor(cursorInRow5).workedRowIndex).toBe(0);
});

it('restores the stitch count when a jump is undone after a restart', () => {
  openPositionStore().saveCursor(cursorInRow5);
  const destination = openPositionStore().saveJump(moveToRow(cursorInRow5, 11));

  expect(openPositionStore().undoMove(destination, 'stitch')).toEqual(cursorInRow5);
});

it('undoes the taps after a jump before the jump itself', () => {
  const store = openPositionStore();
  const cursor = store.saveCursor(advanceTimes(store.saveJump(moveToRow(cursorInRow5, 11)), 2));

  expect(store.undoMove(cursor, 'stitch')).toMatchObject({ workedRowIndex: 11, stitchIndex: 1 });
});

it('marks a section copy as counted last even when the clock has moved back', () => {
  const pattern = createPattern(BEAR);
  const [head, firstArm] = getProjectProgress(pattern, []).cursors;
  openPositionStore().saveCursor(head);
  services.clock.advanceTime(-60_000);

  openPositionStore().saveCursor(firstArm);

  const positions = openTestStores(services)
    .recordStore.listRecords('projectPosition')
    .map(({ data }) => data);
  expect(getProjectProgress(pattern, positions).latestCursor.sequence.name).toBe('Arm 1 of 2');
});
