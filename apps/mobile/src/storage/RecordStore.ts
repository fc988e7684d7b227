import { getSchemaVersion, RECORD_DEFINITIONS, type RecordData, type RecordKind } from '@crochet/contracts';

import { type Clock, getTimestamp } from '../services/Clock';
import type { KeyValueStorage } from '../services/KeyValueStorage';
import { RecordIndex } from './RecordIndex';
import { StorageError, type StorageErrorHandler } from './StorageError';
import { getParentId, parseStoredRecord, type StoredRecord } from './storedRecord';

interface RecordStoreDependencies {
  storage: KeyValueStorage;
  clock: Clock;
  createId: () => string;
  deviceId: string;
  onError: StorageErrorHandler;
}

/**
 * The synced records of one account, one storage key a record.
 *
 * A write reaches storage before any listener runs. A value is read on first use, and a read returns the same object
 * until that record or list changes.
 */
export class RecordStore {
  private readonly initialKeys: readonly string[];
  private readonly indexesByKind = new Map<RecordKind, RecordIndex>();
  /** An entry is `undefined` for a value that failed validation. */
  private readonly recordsByKey = new Map<string, StoredRecord | undefined>();
  private readonly listsByQuery = new Map<string, readonly StoredRecord[]>();
  private readonly listeners = new Set<() => void>();

  constructor(private readonly dependencies: RecordStoreDependencies) {
    this.initialKeys = dependencies.storage.getAllKeys();
  }

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Returns `undefined` for a missing, deleted or invalid record. */
  getRecord<Kind extends RecordKind>(kind: Kind, id: string): StoredRecord<Kind> | undefined {
    const record = this.readRecord(kind, id);
    return record?.deletedAt === null ? record : undefined;
  }

  /** Returns the records of `kind`, or only the children of `parentId`, in no defined order. */
  listRecords<Kind extends RecordKind>(kind: Kind, parentId?: string): readonly StoredRecord<Kind>[] {
    const query = formatQuery(kind, parentId);
    let records = this.listsByQuery.get(query);
    if (!records) {
      const ids = this.getIndex(kind).listIds(parentId);
      records = ids.flatMap((id) => this.getRecord(kind, id) ?? []);
      this.listsByQuery.set(query, records);
    }
    return records as readonly StoredRecord<Kind>[];
  }

  createRecord<Kind extends RecordKind>(kind: Kind, data: RecordData<Kind>): StoredRecord<Kind> {
    return this.saveRecord(kind, this.dependencies.createId(), data);
  }

  /** Creates or replaces the record `id`. Throws, and writes nothing, if `data` fails the schema of `kind`. */
  saveRecord<Kind extends RecordKind>(kind: Kind, id: string, data: RecordData<Kind>): StoredRecord<Kind> {
    const validData = RECORD_DEFINITIONS[kind].schema.parse(data) as RecordData<Kind>;
    return this.writeLocalChange({ kind, id, data: validData, deletedAt: null });
  }

  /** Merges `changes` into the current data. Does nothing if the record was deleted, as sync can do at any time. */
  updateRecord<Kind extends RecordKind>(kind: Kind, id: string, changes: Partial<RecordData<Kind>>): void {
    const record = this.getRecord(kind, id);
    if (record) {
      this.saveRecord(kind, id, { ...record.data, ...changes });
    }
  }

  /** Replaces the record with a tombstone. Its children stay, so that restoring it restores them. */
  deleteRecord(kind: RecordKind, id: string): void {
    const record = this.getRecord(kind, id);
    if (record) {
      this.writeLocalChange({ ...record, deletedAt: getTimestamp(this.dependencies.clock) });
    }
  }

  restoreRecord(kind: RecordKind, id: string): void {
    const record = this.readRecord(kind, id);
    if (record?.deletedAt) {
      this.writeLocalChange({ ...record, deletedAt: null });
    }
  }

  private getIndex(kind: RecordKind): RecordIndex {
    let index = this.indexesByKind.get(kind);
    if (!index) {
      index = new RecordIndex(kind, this.initialKeys);
      this.indexesByKind.set(kind, index);
    }
    return index;
  }

  private readRecord<Kind extends RecordKind>(kind: Kind, id: string): StoredRecord<Kind> | undefined {
    const key = this.getIndex(kind).getKey(id);
    if (key === undefined) {
      return undefined;
    }
    if (!this.recordsByKey.has(key)) {
      this.recordsByKey.set(key, this.loadRecord(kind, key));
    }
    return this.recordsByKey.get(key) as StoredRecord<Kind> | undefined;
  }

  private loadRecord(kind: RecordKind, key: string): StoredRecord | undefined {
    const value = this.dependencies.storage.getString(key) ?? '';
    try {
      return parseStoredRecord(kind, value);
    } catch (error) {
      // The copy survives a later write to the same id.
      this.writeValue(`invalid/${key}`, value);
      this.dependencies.onError(new StorageError('invalid_value', key, error));
      return undefined;
    }
  }

  private writeLocalChange<Kind extends RecordKind>(
    change: Pick<StoredRecord<Kind>, 'kind' | 'id' | 'data' | 'deletedAt'>,
  ): StoredRecord<Kind> {
    const previous = this.readRecord(change.kind, change.id);
    const earliestTime = previous ? Date.parse(previous.updatedAt) + 1 : 0;
    const record: StoredRecord<Kind> = {
      ...change,
      schemaVersion: getSchemaVersion(RECORD_DEFINITIONS[change.kind]),
      updatedAt: new Date(Math.max(this.dependencies.clock.getTime(), earliestTime)).toISOString(),
      deviceId: this.dependencies.deviceId,
      localRevision: (previous?.localRevision ?? 0) + 1,
      acknowledgedRevision: previous?.acknowledgedRevision ?? 0,
    };
    this.writeRecord(record);
    this.listeners.forEach((listener) => listener());
    return record;
  }

  private writeRecord(record: StoredRecord): void {
    const index = this.getIndex(record.kind);
    const parentId = getParentId(record);
    const key = index.getKey(record.id) ?? index.addRecord(record.id, parentId);
    this.writeValue(key, JSON.stringify(record));
    this.recordsByKey.set(key, record);
    this.listsByQuery.delete(formatQuery(record.kind));
    this.listsByQuery.delete(formatQuery(record.kind, parentId));
  }

  /** After a failed write the record stays in memory, where sync or the next write can still save it. */
  private writeValue(key: string, value: string): void {
    try {
      this.dependencies.storage.set(key, value);
    } catch (error) {
      this.dependencies.onError(new StorageError('write_failed', key, error));
    }
  }
}

function formatQuery(kind: RecordKind, parentId = '*'): string {
  return `${kind}/${parentId}`;
}
