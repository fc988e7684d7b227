import type { Task } from '@crochet/geometry';

import type { Clock } from './Clock';

/** A slice ends with the step that exceeds this, and the longest steps take about as long again. */
const TIME_SLICE_MS = 8;

interface TaskHandlers<Result> {
  onResult: (result: Result) => void;
  onError: (error: unknown) => void;
}

/** Runs the first slice of `task` at once, and lets taps be handled before each further one. Returns a function that cancels it. */
export function runInTimeSlices<Result>(
  task: Task<Result>,
  clock: Clock,
  { onResult, onError }: TaskHandlers<Result>,
): () => void {
  let timerId: number | undefined;

  function runSlice(): void {
    const endTime = clock.getTime() + TIME_SLICE_MS;
    try {
      let step = task.next();
      while (!step.done && clock.getTime() < endTime) step = task.next();
      if (step.done) onResult(step.value);
      else timerId = clock.setTimeout(runSlice, 0);
    } catch (error) {
      onError(error);
    }
  }

  runSlice();
  return () => {
    if (timerId !== undefined) clock.clearTimeout(timerId);
  };
}

/** Like `Array.from`, in time slices. */
export function collectInTimeSlices<Item>(items: Iterable<Item>, clock: Clock): Promise<Item[]> {
  function* collectItems(): Task<Item[]> {
    const collectedItems: Item[] = [];
    for (const item of items) {
      collectedItems.push(item);
      yield;
    }
    return collectedItems;
  }
  return new Promise((onResult, onError) => runInTimeSlices(collectItems(), clock, { onResult, onError }));
}

/** File operations are synchronous, so a long series of them lets the screen respond in between. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
