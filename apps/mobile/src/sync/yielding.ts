import type { Clock } from '../services/Clock';

/** Half of a frame. */
const TIME_SLICE_MS = 8;

/** Storage and file operations are synchronous, so a long series of them lets the screen respond in between. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Like `Array.from`, but yields to the event loop after each TIME_SLICE_MS of iteration. */
export async function collectInTimeSlices<Item>(items: Iterable<Item>, clock: Clock): Promise<Item[]> {
  const collectedItems: Item[] = [];
  let sliceStartTime = clock.getTime();
  for (const item of items) {
    collectedItems.push(item);
    if (clock.getTime() - sliceStartTime >= TIME_SLICE_MS) {
      await yieldToEventLoop();
      sliceStartTime = clock.getTime();
    }
  }
  return collectedItems;
}
