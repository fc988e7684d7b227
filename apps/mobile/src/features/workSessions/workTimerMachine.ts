import type { Position } from '@crochet/contracts';
import { assertEvent, setup } from 'xstate';

import { SAVE_INTERVAL_MS, type WorkSessionDependencies, WorkSessionRecorder } from './WorkSessionRecorder';

const IDLE_TIMEOUT_MS = 10 * 60_000;

type WorkTimerEvent =
  | { type: 'ENTER_FOREGROUND'; position: Position }
  | { type: 'LEAVE_FOREGROUND' }
  | { type: 'MOVE'; origin: Position; destination: Position };

/** Time accrues only in `running`: with the tracker in the foreground, for up to ten minutes after the last move. */
export const workTimerMachine = setup({
  types: {
    input: {} as WorkSessionDependencies,
    context: {} as { recorder: WorkSessionRecorder },
    events: {} as WorkTimerEvent,
  },
  actions: {
    startSession: ({ context, event }) => {
      assertEvent(event, 'ENTER_FOREGROUND');
      context.recorder.startSession(event.position);
    },
    recordMove: ({ context, event }) => {
      assertEvent(event, 'MOVE');
      context.recorder.recordMove(event.origin, event.destination);
    },
    saveSession: ({ context }) => context.recorder.saveSession(),
    endSession: ({ context }) => context.recorder.endSession(),
  },
  delays: { idleTimeout: IDLE_TIMEOUT_MS, saveInterval: SAVE_INTERVAL_MS },
}).createMachine({
  id: 'workTimer',
  context: ({ input }) => ({ recorder: new WorkSessionRecorder(input) }),
  initial: 'background',
  states: {
    background: {
      on: { ENTER_FOREGROUND: { target: 'running', actions: 'startSession' } },
    },
    running: {
      after: { idleTimeout: { target: 'idle', actions: 'endSession' } },
      on: {
        MOVE: { target: 'running', reenter: true, actions: 'recordMove' },
        LEAVE_FOREGROUND: { target: 'background', actions: 'endSession' },
      },
      // A child state, so that saving does not restart the idle timeout.
      initial: 'accruing',
      states: {
        accruing: { after: { saveInterval: { target: 'accruing', reenter: true, actions: 'saveSession' } } },
      },
    },
    idle: {
      on: { MOVE: { target: 'running', actions: 'recordMove' }, LEAVE_FOREGROUND: 'background' },
    },
  },
});
