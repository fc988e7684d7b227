import { createFakeServices } from '@crochet/fakes/createFakeServices';
import { beforeEach, expect, it } from 'vitest';

import { PROJECT_ID } from '../../storage/testing/builders';
import { openTestStores } from '../../testing/openTestStores';
import { getProjectProgress } from '../tracker/position/projectProgress';
import { advanceTimes, createCursorAtRow, createPattern } from '../tracker/testing/builders';
import { BALL, BEAR, BLANKET } from '../tracker/testing/patternTexts';
import { createAnnotation, locateAnnotation, updateAnnotationText } from './annotations';

let recordStore;

beforeEach(() => {
  recordStore = openTestStores(createFakeServices()).recordStore;
});

function annotateCursor(kind, cursor, text = 'Check the count') {
  const fields = { projectId: PROJECT_ID, createdAt: '2027-01-01T00:00:00.000Z' };
  return createAnnotation(recordStore, { kind, cursor, text, ...fields });
}

it('locates a checkpoint at its stitch', () => {
  const checkpoint = annotateCursor('checkpoint', advanceTimes(createCursorAtRow(BALL, 5), 7));

  expect(locateAnnotation([createCursorAtRow(BALL, 12)], checkpoint)).toMatchObject({
    workedRowIndex: 4,
    stitchIndex: 7,
  });
});

it.each([BLANKET, null])('locates a note at the start of the worked row that it was written in', (text) => {
  const note = annotateCursor('rowNote', advanceTimes(createCursorAtRow(text, 137), 7));

  expect(locateAnnotation([createCursorAtRow(text)], note)).toMatchObject({ workedRowIndex: 136, stitchIndex: 0 });
});

it('does not locate a note of the first arm in the second', () => {
  const [, firstArm, secondArm] = getProjectProgress(createPattern(BEAR), []).cursors;

  expect(locateAnnotation([secondArm], annotateCursor('rowNote', firstArm))).toBeUndefined();
});

it('saves the text of a note that was deleted during the edit', () => {
  const note = annotateCursor('rowNote', createCursorAtRow(null));
  recordStore.deleteRecord('rowNote', note.id);

  updateAnnotationText(recordStore, note, 'Edited');

  expect(recordStore.listRecords('rowNote')).toMatchObject([{ data: { text: 'Edited' } }]);
});
