/** A computation that yields wherever it can be interrupted. */
export type Task<Result> = Generator<void, Result, void>;

/** Runs `task` without interruption. */
export function completeTask<Result>(task: Task<Result>): Result {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}

/** Like `items.map(mapItem)`, and can be interrupted after each item. */
export function* mapInSteps<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item, index: number) => Result,
): Task<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    results.push(mapItem(item, results.length));
    yield;
  }
  return results;
}
