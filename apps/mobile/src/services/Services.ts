import type { Clipboard } from './Clipboard';
import type { Clock } from './Clock';
import type { Haptics } from './Haptics';
import type { KeyValueStorageFactory } from './KeyValueStorage';
import type { Toasts } from './Toasts';

/** Everything outside the app's own code. An entry point passes an implementation of each to `App`. */
export interface Services {
  clipboard: Clipboard;
  clock: Clock;
  /** Returns a random UUID. */
  createId: () => string;
  haptics: Haptics;
  storage: KeyValueStorageFactory;
  toasts: Toasts;
}
