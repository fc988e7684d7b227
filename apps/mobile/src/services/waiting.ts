import type { Clock } from './Clock';
import type { Subscribe } from './Emitter';

/** Resolves at the next event of `subscribe`, or when `signal` aborts. */
export function waitForEvent(subscribe: Subscribe<unknown>, signal?: AbortSignal): Promise<void> {
  if (signal?.aborted) {
    return Promise.resolve();
  }
  return new Promise((resolve) => {
    const finishWaiting = (): void => {
      unsubscribe();
      signal?.removeEventListener('abort', finishWaiting);
      resolve();
    };
    const unsubscribe = subscribe(finishWaiting);
    signal?.addEventListener('abort', finishWaiting);
  });
}

/** Resolves after `delayMs`, or when `signal` aborts. */
export function waitForDelay(clock: Clock, delayMs: number, signal: AbortSignal): Promise<void> {
  return waitForEvent((listener) => {
    const timerId = clock.setTimeout(() => listener(undefined), delayMs);
    return () => clock.clearTimeout(timerId);
  }, signal);
}
