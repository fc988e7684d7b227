/** Synchronous, durable storage. */
export interface KeyValueStorage {
  getString: (key: string) => string | undefined;
  /** Throws if the value cannot be written. */
  set: (key: string, value: string) => void;
  remove: (key: string) => void;
  getAllKeys: () => string[];
  clearAll: () => void;
}

export interface KeyValueStorageFactory {
  openStorage: (instanceId: string) => KeyValueStorage;
}

/** The platform's keychain, for a few short values. Both functions can throw. */
export type SecureStorage = Pick<KeyValueStorage, 'getString' | 'set'>;
