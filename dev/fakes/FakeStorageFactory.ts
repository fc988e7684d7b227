import type { KeyValueStorage, KeyValueStorageFactory } from '@crochet/mobile/src/services/KeyValueStorage';

/** In-memory storage. Passing the same factory to a second `App` simulates a restart. */
export class FakeStorageFactory implements KeyValueStorageFactory {
  /** While true, every write throws. */
  isFull = false;
  private readonly instances = new Map<string, Map<string, string>>();

  openStorage = (instanceId: string): KeyValueStorage => {
    const values = this.instances.get(instanceId) ?? new Map<string, string>();
    this.instances.set(instanceId, values);
    return {
      getString: (key) => values.get(key),
      set: (key, value) => {
        if (this.isFull) {
          throw new Error(`Failed to set value for key ${key}`);
        }
        values.set(key, value);
      },
      remove: (key) => values.delete(key),
      getAllKeys: () => [...values.keys()],
      clearAll: () => values.clear(),
    };
  };
}
