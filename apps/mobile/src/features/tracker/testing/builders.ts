import { importPattern } from '@crochet/pattern';

import { openTestStores } from '../../../testing/openTestStores';
import { createProjectRecords } from '../../projects/createProjectRecords';
import { advanceCursor, moveToRow } from '../position/moves';
import { PositionStore } from '../position/PositionStore';
import { getProjectProgress } from '../position/projectProgress';

export function createPattern(text, options = {}) {
  let idCount = 0;
  const content = importPattern(text, { createId: () => `id-${++idCount}`, ...options });
  return {
    ...content,
    id: '3b1f7c52-6d0e-4a8b-9c47-2e5d81f0a6c3',
    source: 'imported',
    isPro: false,
    publishedAt: null,
  };
}

/** Returns the cursor at the start of the nth worked row of the first section. `text` is `null` for a blank project. */
export function createCursorAtRow(text, rowNumber = 1) {
  return moveToRow(getProjectProgress(text && createPattern(text), []).latestCursor, rowNumber - 1);
}

export function advanceTimes(cursor, tapCount, tapUnit = 'stitch') {
  return tapCount === 0 ? cursor : advanceTimes(advanceCursor(cursor, tapUnit), tapCount - 1, tapUnit);
}

/** Stores one of the user's own patterns on the device before a launch. */
export function storePattern(services, text) {
  const pattern = createPattern(text);
  openTestStores(services).recordStore.saveRecord('pattern', pattern.id, pattern);
}

/** Stores a project on the device before a launch, and returns its id. Without `text` the project is blank. */
export function storeProject(services, { name, text = null, rowNumber = 1 }) {
  const stores = openTestStores(services);
  const projectId = services.createId();
  const createdAt = new Date(services.clock.getTime()).toISOString();
  createProjectRecords(stores.recordStore, { projectId, createdAt, name, pattern: text && createPattern(text) });
  if (rowNumber > 1) {
    new PositionStore(stores, services.clock, projectId).saveCursor(createCursorAtRow(text, rowNumber));
  }
  return projectId;
}
