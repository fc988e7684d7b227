import { expect, it } from 'vitest';

import { createPosition } from '../../testing/builders';
import { listHistorySessions } from './listHistorySessions';

function createSession(id, day, rowNumber) {
  return { id, data: { startedAt: `2027-01-0${day}T20:00:00.000Z`, lastPosition: createPosition({ rowNumber }) } };
}

it('lists the latest session first', () => {
  const sessions = [createSession('tablet', 2, 81), createSession('phone', 1, 120), createSession('restored', 3, 120)];

  expect(listHistorySessions(sessions).map(({ id }) => id)).toEqual(['restored', 'tablet', 'phone']);
});

it('omits a session that left the position unchanged', () => {
  const sessions = [createSession('counted', 1, 120), createSession('looked', 2, 120)];

  expect(listHistorySessions(sessions).map(({ id }) => id)).toEqual(['counted']);
});
