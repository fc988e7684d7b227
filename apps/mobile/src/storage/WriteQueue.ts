import { type StorageErrorHandler, tryWrite } from './StorageError';

/** Runs writes in order. One that fails, as on a full disk, stays queued with those that follow it. */
export class WriteQueue {
  private readonly writesByKey = new Map<string, () => void>();

  constructor(private readonly onError: StorageErrorHandler) {}

  isEmpty(): boolean {
    return this.writesByKey.size === 0;
  }

  /** Replaces any queued write of `key`. */
  addWrite(key: string, write: () => void): void {
    // Deleting first moves the key to the end of the order.
    this.writesByKey.delete(key);
    this.writesByKey.set(key, write);
  }

  /** Returns whether every write has reached storage. */
  flushWrites(): boolean {
    for (const [key, write] of this.writesByKey) {
      if (!tryWrite(key, write, this.onError)) {
        return false;
      }
      this.writesByKey.delete(key);
    }
    return true;
  }
}
