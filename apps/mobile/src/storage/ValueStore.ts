import type { z } from 'zod';

import type { KeyValueStorage } from '../services/KeyValueStorage';
import { StorageError, type StorageErrorHandler } from './StorageError';

/** A typed storage key. Declare it once, as a constant beside the code that uses it. */
export interface ValueKey<Value> {
  name: string;
  schema: z.ZodType<Value>;
  defaultValue: Value;
}

/** JSON values that stay on this device, such as drafts, caches and a form's last input. */
export class ValueStore {
  private readonly valuesByName = new Map<string, unknown>();
  private readonly listeners = new Set<() => void>();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly onError: StorageErrorHandler,
  ) {}

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  getValue<Value>(key: ValueKey<Value>): Value {
    if (!this.valuesByName.has(key.name)) {
      this.valuesByName.set(key.name, this.loadValue(key));
    }
    return this.valuesByName.get(key.name) as Value;
  }

  setValue<Value>({ name }: ValueKey<Value>, value: Value): void {
    try {
      this.storage.set(`value/${name}`, JSON.stringify(value));
    } catch (error) {
      this.onError(new StorageError('write_failed', `value/${name}`, error));
    }
    this.valuesByName.set(name, value);
    this.listeners.forEach((listener) => listener());
  }

  private loadValue<Value>({ name, schema, defaultValue }: ValueKey<Value>): Value {
    const json = this.storage.getString(`value/${name}`);
    try {
      return json === undefined ? defaultValue : schema.parse(JSON.parse(json));
    } catch (error) {
      this.onError(new StorageError('invalid_value', `value/${name}`, error));
      return defaultValue;
    }
  }
}
