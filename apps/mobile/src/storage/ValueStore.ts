import { z } from 'zod';

import { Emitter } from '../services/Emitter';
import type { KeyValueStorage, SecureStorage } from '../services/KeyValueStorage';
import { StorageError, type StorageErrorHandler } from './StorageError';
import { WriteQueue } from './WriteQueue';

/** A typed storage key. Declare it once, as a constant beside the code that uses it. */
export interface ValueKey<Value> {
  name: string;
  schema: z.ZodType<Value>;
  defaultValue: Value;
}

const DEFAULT_KEY_PREFIX = 'value/';
/** Stored in place of a value that equals its default, such as an emptied draft. It is not valid JSON. */
const UNSET_MARKER = 'unset';
const ALTERNATES_SUFFIX = '/alternates';

/** Returns the key of the values that `mergeValues` could not store under `key`, because it had another value. */
export function getAlternatesKey<Value>({ name, schema }: ValueKey<Value>): ValueKey<Value[]> {
  return { name: name + ALTERNATES_SUFFIX, schema: z.array(schema), defaultValue: [] };
}

export function isDefaultValue<Value>({ defaultValue }: ValueKey<Value>, value: Value): boolean {
  return JSON.stringify(value) === JSON.stringify(defaultValue);
}

/** Returns whether the JSON of any stored value, such as a draft, contains `text`. */
export function hasValueContaining(storage: KeyValueStorage, text: string): boolean {
  return storage
    .getAllKeys()
    .some((key) => key.startsWith(DEFAULT_KEY_PREFIX) && storage.getString(key)?.includes(text));
}

/** JSON values that stay on this device, such as drafts, caches and a form's last input. */
export class ValueStore {
  readonly writeQueue: WriteQueue;
  private readonly valuesByName = new Map<string, unknown>();
  private readonly changes = new Emitter();

  constructor(
    private readonly storage: KeyValueStorage | SecureStorage,
    private readonly onError: StorageErrorHandler,
    private readonly keyPrefix = DEFAULT_KEY_PREFIX,
  ) {
    this.writeQueue = new WriteQueue(onError);
  }

  readonly subscribe = this.changes.subscribe;

  getValue<Value>(key: ValueKey<Value>): Value {
    if (!this.valuesByName.has(key.name)) {
      this.valuesByName.set(key.name, this.loadValue(key));
    }
    return this.valuesByName.get(key.name) as Value;
  }

  setValue<Value>(key: ValueKey<Value>, value: Value): void {
    const storageKey = this.keyPrefix + key.name;
    const json = isDefaultValue(key, value) ? UNSET_MARKER : JSON.stringify(value);
    this.writeQueue.addWrite(storageKey, () => this.storage.set(storageKey, json));
    this.writeQueue.flushWrites();
    this.valuesByName.set(key.name, value);
    this.changes.emit();
  }

  /**
   * Copies the values of `source`. One that conflicts with a value of this store becomes an alternate of its key.
   * It is idempotent, and throws if a write fails.
   */
  mergeValues(source: KeyValueStorage): void {
    for (const key of source.getAllKeys().filter((candidate) => candidate.startsWith(this.keyPrefix))) {
      const json = readJson(source, key);
      const existingJson = readJson(this.storage, key);
      if (json === undefined || json === existingJson) {
        continue;
      }
      if (existingJson === undefined) {
        this.writeJson(key, json);
      } else if (key.endsWith(ALTERNATES_SUFFIX)) {
        this.appendMissingItems(key, json);
      } else {
        this.appendMissingItems(key + ALTERNATES_SUFFIX, `[${json}]`);
      }
    }
    this.changes.emit();
  }

  private appendMissingItems(key: string, arrayJson: string): void {
    const items = [readJson(this.storage, key) ?? '[]', arrayJson].flatMap((json) => JSON.parse(json) as unknown[]);
    const itemsByJson = new Map(items.map((item) => [JSON.stringify(item), item]));
    this.writeJson(key, JSON.stringify([...itemsByJson.values()]));
  }

  private writeJson(key: string, json: string): void {
    this.storage.set(key, json);
    this.valuesByName.delete(key.slice(this.keyPrefix.length));
  }

  private loadValue<Value>({ name, schema, defaultValue }: ValueKey<Value>): Value {
    try {
      const json = readJson(this.storage, this.keyPrefix + name);
      return json === undefined ? defaultValue : schema.parse(JSON.parse(json));
    } catch (error) {
      this.onError(new StorageError('invalid_value', this.keyPrefix + name, error));
      return defaultValue;
    }
  }
}

function readJson(storage: KeyValueStorage | SecureStorage, key: string): string | undefined {
  const json = storage.getString(key);
  return json === UNSET_MARKER ? undefined : json;
}
