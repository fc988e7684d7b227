import {
  getParentId,
  getSchemaVersion,
  RECORD_DEFINITIONS,
  type RecordData,
  type RecordEnvelope,
  type RecordKind,
} from '@crochet/contracts';

import { type Clock, getTimestamp } from '../services/Clock';
import { Emitter } from '../services/Emitter';
import type { EnvelopeStore } from './EnvelopeStore';
import { isPastRestorePeriod, parseStoredRecord, type StoredEnvelope, type StoredRecord } from './storedRecord';

interface RecordStoreDependencies {
  envelopeStore: EnvelopeStore;
  clock: Clock;
  createId: () => string;
  deviceId: string;
}

export type RecordContent = Omit<RecordEnvelope, 'updatedAt' | 'deviceId'>;

/**
 * The synced records of one account, validated and typed.
 *
 * A write reaches storage before any listener runs. A value is read on first use, and a read returns the same object
 * until that record or list changes.
 */
export class RecordStore {
  /** An entry is `undefined` for data that failed validation. */
  private readonly recordsByEnvelope = new WeakMap<StoredEnvelope, StoredRecord | undefined>();
  /** An acknowledgement replaces the envelope but not its data, so values that are derived from the data stay cached. */
  private readonly recordsByData = new WeakMap<object, StoredRecord>();
  private readonly listsByQuery = new Map<string, readonly StoredRecord[]>();
  private readonly changes = new Emitter();

  constructor(private readonly dependencies: RecordStoreDependencies) {
    dependencies.envelopeStore.subscribe((envelopes) => {
      for (const envelope of envelopes) {
        for (const filter of ['all', 'deleted', getParentId(envelope)]) {
          this.listsByQuery.delete(`${envelope.kind}/${filter}`);
        }
      }
      this.changes.emit();
    });
  }

  readonly subscribe = this.changes.subscribe;

  /** Returns `undefined` for a missing, deleted or invalid record. */
  getRecord<Kind extends RecordKind>(kind: Kind, id: string): StoredRecord<Kind> | undefined {
    const envelope = this.dependencies.envelopeStore.getEnvelope(kind, id);
    return envelope?.deletedAt === null ? this.readRecord(kind, envelope) : undefined;
  }

  /** Returns the records of `kind`, or only the children of `parentId`, in no defined order. */
  listRecords<Kind extends RecordKind>(kind: Kind, parentId?: string): readonly StoredRecord<Kind>[] {
    return this.readList(kind, parentId ?? 'all', () =>
      this.dependencies.envelopeStore.listEnvelopes(kind, parentId).filter(({ deletedAt }) => deletedAt === null),
    );
  }

  /** Returns the deleted records that can still be restored, in no defined order. */
  listDeletedRecords<Kind extends RecordKind>(kind: Kind): readonly StoredRecord<Kind>[] {
    const { envelopeStore, clock } = this.dependencies;
    return this.readList(kind, 'deleted', () =>
      envelopeStore
        .listEnvelopes(kind)
        .filter((envelope) => envelope.deletedAt !== null && !isPastRestorePeriod(envelope, clock.getTime())),
    );
  }

  createRecord<Kind extends RecordKind>(kind: Kind, data: RecordData<Kind>): StoredRecord<Kind> {
    return this.saveRecord(kind, this.dependencies.createId(), data);
  }

  /** Creates or replaces the record `id`. Throws, and writes nothing, if `data` fails the schema of `kind`. */
  saveRecord<Kind extends RecordKind>(kind: Kind, id: string, data: RecordData<Kind>): StoredRecord<Kind> {
    const definition = RECORD_DEFINITIONS[kind];
    const record = this.createLocalVersion({
      kind,
      id,
      schemaVersion: getSchemaVersion(definition),
      deletedAt: null,
      data: definition.schema.parse(data),
    }) as StoredRecord<Kind>;
    this.recordsByEnvelope.set(record, record);
    this.recordsByData.set(record.data, record);
    this.dependencies.envelopeStore.writeEnvelopes([record]);
    return record;
  }

  /** Merges `changes` into the current data. Does nothing if the record was deleted, as sync can do at any time. */
  updateRecord<Kind extends RecordKind>(kind: Kind, id: string, changes: Partial<RecordData<Kind>>): void {
    const record = this.getRecord(kind, id);
    if (record) {
      this.saveRecord(kind, id, { ...record.data, ...changes });
    }
  }

  /**
   * Like `updateRecord`, for a change that the user did not ask for. The new version directly follows the current one,
   * so it loses to any edit on another device.
   */
  applyAutomaticUpdate<Kind extends RecordKind>(kind: Kind, id: string, changes: Partial<RecordData<Kind>>): void {
    const record = this.getRecord(kind, id);
    if (record) {
      const content = { ...record, data: RECORD_DEFINITIONS[kind].schema.parse({ ...record.data, ...changes }) };
      this.dependencies.envelopeStore.writeEnvelopes([this.createLocalVersion(content, Date.parse(record.updatedAt))]);
    }
  }

  /** Replaces the record with a tombstone. Its children stay, so that restoring it restores them. */
  deleteRecord(kind: RecordKind, id: string): void {
    this.deleteRecords(kind, [id]);
  }

  /** Like `deleteRecord`, and notifies the listeners once. */
  deleteRecords(kind: RecordKind, ids: readonly string[]): void {
    const { envelopeStore, clock } = this.dependencies;
    const tombstones = ids.flatMap((id) => {
      const envelope = envelopeStore.getEnvelope(kind, id);
      return envelope?.deletedAt === null ? { ...envelope, deletedAt: getTimestamp(clock) } : [];
    });
    this.writeContents(tombstones);
  }

  restoreRecord(kind: RecordKind, id: string): void {
    const envelope = this.dependencies.envelopeStore.getEnvelope(kind, id);
    if (envelope?.deletedAt) {
      this.writeContents([{ ...envelope, deletedAt: null }]);
    }
  }

  /** Writes records of any kind and schema version as local changes, without validating their data. */
  writeContents(contents: readonly RecordContent[]): void {
    this.dependencies.envelopeStore.writeEnvelopes(contents.map((content) => this.createLocalVersion(content)));
  }

  /** Like `writeContents`, but leaves an existing record or tombstone as it is. */
  addMissingContents(contents: readonly RecordContent[]): void {
    this.writeContents(contents.filter(({ kind, id }) => !this.dependencies.envelopeStore.getEnvelope(kind, id)));
  }

  private createLocalVersion(content: RecordContent, time = this.dependencies.clock.getTime()): StoredEnvelope {
    const { envelopeStore, deviceId } = this.dependencies;
    const previous = envelopeStore.getEnvelope(content.kind, content.id);
    const earliestTime = previous ? Date.parse(previous.updatedAt) + 1 : 0;
    return {
      ...content,
      updatedAt: new Date(Math.max(time, earliestTime)).toISOString(),
      deviceId,
      localRevision: (previous?.localRevision ?? 0) + 1,
      acknowledgedRevision: previous?.acknowledgedRevision ?? 0,
      serverVersion: previous?.serverVersion ?? null,
    };
  }

  private readList<Kind extends RecordKind>(
    kind: Kind,
    filter: string,
    listEnvelopes: () => StoredEnvelope[],
  ): readonly StoredRecord<Kind>[] {
    const query = `${kind}/${filter}`;
    let records = this.listsByQuery.get(query);
    if (!records) {
      records = listEnvelopes().flatMap((envelope) => this.readRecord(kind, envelope) ?? []);
      this.listsByQuery.set(query, records);
    }
    return records as readonly StoredRecord<Kind>[];
  }

  private readRecord<Kind extends RecordKind>(kind: Kind, envelope: StoredEnvelope): StoredRecord<Kind> | undefined {
    if (!this.recordsByEnvelope.has(envelope)) {
      this.recordsByEnvelope.set(envelope, this.parseRecord(kind, envelope));
    }
    return this.recordsByEnvelope.get(envelope) as StoredRecord<Kind> | undefined;
  }

  private parseRecord(kind: RecordKind, envelope: StoredEnvelope): StoredRecord | undefined {
    const previous = this.recordsByData.get(envelope.data as object);
    if (previous) {
      return { ...envelope, kind, schemaVersion: previous.schemaVersion, data: previous.data };
    }
    try {
      const record = parseStoredRecord(kind, envelope);
      this.recordsByData.set(envelope.data as object, record);
      return record;
    } catch (error) {
      this.dependencies.envelopeStore.quarantineEnvelope(envelope, error);
      return undefined;
    }
  }
}
