import type { z } from 'zod';

import { Emitter } from '../services/Emitter';
import type { KeyValueStorage, SecureStorage } from '../services/KeyValueStorage';
import { StorageError, type StorageErrorHandler } from './StorageError';

/** A typed storage key. Declare it once, as a constant beside the code that uses it. */
export interface ValueKey<Value> {
  name: string;
  schema: z.ZodType<Value>;
  defaultValue: Value;
}

const DEFAULT_KEY_PREFIX = 'value/';
/** Stored in place of a value that equals its default, such as an emptied draft. It is not valid JSON. */
const UNSET_MARKER = 'unset';

/** Returns whether the JSON of any stored value, such as a draft, contains `text`. */
export function hasValueContaining(storage: KeyValueStorage, text: string): boolean {
  return storage
    .getAllKeys()
    .some((key) => key.startsWith(DEFAULT_KEY_PREFIX) && storage.getString(key)?.includes(text));
}

/** JSON values that stay on this device, such as drafts, caches and a form's last input. */
export class ValueStore {
  private readonly valuesByName = new Map<string, unknown>();
  private readonly changes = new Emitter();

  constructor(
    private readonly storage: KeyValueStorage | SecureStorage,
    private readonly onError: StorageErrorHandler,
    private readonly keyPrefix = DEFAULT_KEY_PREFIX,
  ) {}

  readonly subscribe = this.changes.subscribe;

  getValue<Value>(key: ValueKey<Value>): Value {
    if (!this.valuesByName.has(key.name)) {
      this.valuesByName.set(key.name, this.loadValue(key));
    }
    return this.valuesByName.get(key.name) as Value;
  }

  setValue<Value>({ name, defaultValue }: ValueKey<Value>, value: Value): void {
    const json = JSON.stringify(value);
    try {
      this.storage.set(this.keyPrefix + name, json === JSON.stringify(defaultValue) ? UNSET_MARKER : json);
    } catch (error) {
      this.onError(new StorageError('write_failed', this.keyPrefix + name, error));
    }
    this.valuesByName.set(name, value);
    this.changes.emit();
  }

  /** Copies the values of `source` that this store lacks. Throws if a write fails. */
  addMissingValues(source: KeyValueStorage): void {
    for (const key of source.getAllKeys().filter((candidate) => candidate.startsWith(this.keyPrefix))) {
      const json = source.getString(key);
      if (json !== undefined && this.readJson(key) === undefined) {
        this.storage.set(key, json);
        this.valuesByName.delete(key.slice(this.keyPrefix.length));
      }
    }
    this.changes.emit();
  }

  private readJson(key: string): string | undefined {
    const json = this.storage.getString(key);
    return json === UNSET_MARKER ? undefined : json;
  }

  private loadValue<Value>({ name, schema, defaultValue }: ValueKey<Value>): Value {
    try {
      const json = this.readJson(this.keyPrefix + name);
      return json === undefined ? defaultValue : schema.parse(JSON.parse(json));
    } catch (error) {
      this.onError(new StorageError('invalid_value', this.keyPrefix + name, error));
      return defaultValue;
    }
  }
}
