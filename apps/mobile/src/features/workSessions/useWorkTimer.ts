import { useActorRef } from '@xstate/react';
import { useEffectEvent, useLayoutEffect } from 'react';

import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';
import { type Cursor, getPosition } from '../tracker/position/cursor';
import { workTimerMachine } from './workTimerMachine';

/** Runs the project's timer while `isRunning`, and returns the function that reports a move to it. */
export function useWorkTimer(
  projectId: string,
  cursor: Cursor,
  isRunning: boolean,
): (origin: Cursor, destination: Cursor) => void {
  const { clock, createId } = useServices();
  const { recordStore } = useStores();
  const timer = useActorRef(workTimerMachine, { clock, input: { projectId, recordStore, clock, createId } });
  const startTimer = useEffectEvent(() => timer.send({ type: 'ENTER_FOREGROUND', position: getPosition(cursor) }));

  // On unmount, a layout effect is cleaned up before `useActorRef` stops the actor, so the last seconds are saved.
  useLayoutEffect(() => {
    if (isRunning) {
      startTimer();
    }
    return () => timer.send({ type: 'LEAVE_FOREGROUND' });
  }, [timer, isRunning]);

  return (origin, destination) =>
    timer.send({ type: 'MOVE', origin: getPosition(origin), destination: getPosition(destination) });
}
