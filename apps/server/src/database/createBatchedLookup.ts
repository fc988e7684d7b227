import { setImmediate as waitForImmediate } from 'node:timers/promises';

/** Combines the lookups of one event loop iteration into one call of `findValues`, which returns one value per key. */
export function createBatchedLookup<Key, Value>(
  findValues: (keys: Key[]) => Promise<Value[]>,
): (key: Key) => Promise<Value | undefined> {
  let keys: Key[] = [];
  let values: Promise<Value[]> | undefined;

  function runBatch(): Promise<Value[]> {
    const batchKeys = keys;
    keys = [];
    values = undefined;
    return findValues(batchKeys);
  }

  return async (key) => {
    const index = keys.push(key) - 1;
    values ??= waitForImmediate().then(runBatch);
    return (await values)[index];
  };
}
