import { expect, it } from 'vitest';

import { getPosition } from '../tracker/position/cursor';
import { createCursorAtRow } from '../tracker/testing/builders';
import { findOverwrittenCursor } from './findOverwrittenCursor';

/** The user stopped at row 120 on the phone, and `deviceId` then stored `rowNumber`. */
function findOnPhone({ deviceId, rowNumber }) {
  const cursor = createCursorAtRow(null, rowNumber);
  const lastPosition = getPosition(createCursorAtRow(null, 120));
  const recordsByKind = {
    workSession: [{ deviceId: 'phone', data: { startedAt: '2026-03-01T10:00:00.000Z', lastPosition } }],
    projectPosition: [{ deviceId, data: { ...getPosition(cursor), countedAt: '2026-03-02T10:00:00.000Z' } }],
  };
  const recordStore = { listRecords: (kind) => recordsByKind[kind] };
  return findOverwrittenCursor({ recordStore, deviceId: 'phone' }, 'project', cursor);
}

it('returns the row that another device moved back from', () => {
  expect(findOnPhone({ deviceId: 'tablet', rowNumber: 80 }).workedRowIndex).toBe(119);
});

it('ignores progress on another device', () => {
  expect(findOnPhone({ deviceId: 'tablet', rowNumber: 125 })).toBeNull();
});

it('ignores a move back on this device', () => {
  expect(findOnPhone({ deviceId: 'phone', rowNumber: 80 })).toBeNull();
});
