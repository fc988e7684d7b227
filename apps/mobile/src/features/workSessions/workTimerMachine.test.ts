import { createFakeServices } from '@crochet/fakes/createFakeServices';
import { beforeEach, expect, it } from 'vitest';
import { createActor } from 'xstate';

import { createPosition } from '../../testing/builders';
import { openTestStores } from '../../testing/openTestStores';
import { getTimeSpentSec } from './timeSpent';
import { workTimerMachine } from './workTimerMachine';

const MINUTE_MS = 60_000;
let services, clock, timer;

beforeEach(() => {
  services = createFakeServices();
  clock = services.clock;
  const { recordStore } = openTestStores(services);
  const input = { projectId: services.createId(), recordStore, clock, createId: services.createId };
  timer = createActor(workTimerMachine, { clock, input }).start();
  timer.send({ type: 'ENTER_FOREGROUND', position: createPosition({ rowNumber: 119 }) });
});

function countRow(rowNumber) {
  timer.send({
    type: 'MOVE',
    origin: createPosition({ rowNumber }),
    destination: createPosition({ rowNumber: rowNumber + 1 }),
  });
}

/** Reads storage as the next launch would. */
function readSessions() {
  return openTestStores(services).recordStore.listRecords('workSession');
}

it('accrues no time outside the foreground', () => {
  clock.advanceTime(100_000);

  timer.send({ type: 'LEAVE_FOREGROUND' });
  clock.advanceTime(5 * MINUTE_MS);

  expect(getTimeSpentSec(readSessions())).toBe(100);
});

it('pauses after 10 idle minutes', () => {
  clock.advanceTime(60 * MINUTE_MS);

  expect(getTimeSpentSec(readSessions())).toBe(600);
});

it('restarts the idle timeout on a move', () => {
  clock.advanceTime(9 * MINUTE_MS);

  countRow(119);
  clock.advanceTime(9 * MINUTE_MS);

  expect(getTimeSpentSec(readSessions())).toBe(1_080);
});

it('resumes on the first move after an idle pause', () => {
  clock.advanceTime(60 * MINUTE_MS);

  countRow(119);
  clock.advanceTime(MINUTE_MS);

  expect(getTimeSpentSec(readSessions())).toBe(660);
});

it('loses less than 30 seconds when the process is killed', () => {
  clock.advanceTime(209_000);

  timer.stop();

  expect(getTimeSpentSec(readSessions())).toBe(180);
});

it('loses no time when the clock moves back', () => {
  clock.advanceTime(2 * MINUTE_MS);

  clock.advanceTime(-60 * MINUTE_MS);
  countRow(119);

  expect(getTimeSpentSec(readSessions())).toBe(120);
});

it('keeps a position that another device has overwritten', () => {
  countRow(119);

  countRow(80);

  expect(readSessions().map(({ data }) => data.lastPosition.rowNumber)).toEqual([120, 81]);
});
