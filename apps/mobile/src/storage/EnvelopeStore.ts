import { findDefinition, getParentId } from '@crochet/contracts';

import { Emitter } from '../services/Emitter';
import type { KeyValueStorage } from '../services/KeyValueStorage';
import { formatRecordKey, groupKeysByKind, lacksParentId, RecordIndex } from './RecordIndex';
import { StorageError, type StorageErrorHandler, tryWrite } from './StorageError';
import { hasLaterSchemaVersion, isUnsent, type StoredEnvelope, storedEnvelopeSchema } from './storedRecord';
import { WriteQueue } from './WriteQueue';

const MARKER_PREFIX = 'unsent/';

/**
 * Stores records without interpreting their data, so that it also keeps unknown kinds and later schema versions.
 *
 * Each unsent record has a marker key, `unsent/KIND/ID`, so that finding the queue reads no other record. The marker
 * is written before the record and removed after it: an interruption can leave an extra marker, never a missing one.
 */
export class EnvelopeStore {
  /** An envelope whose write failed can still be read and synced. */
  readonly writeQueue: WriteQueue;
  private readonly initialKeysByKind: ReadonlyMap<string, string[]>;
  private readonly markerKeys: Set<string>;
  private readonly indexesByKind = new Map<string, RecordIndex>();
  /** An entry is `undefined` for a value that is not an envelope. */
  private readonly envelopesByKey = new Map<string, StoredEnvelope | undefined>();
  private readonly writes = new Emitter<readonly StoredEnvelope[]>();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly onError: StorageErrorHandler,
  ) {
    const keys = storage.getAllKeys();
    this.writeQueue = new WriteQueue(onError);
    this.initialKeysByKind = groupKeysByKind(keys);
    this.markerKeys = new Set(keys.filter((key) => key.startsWith(MARKER_PREFIX)));
  }

  readonly subscribe = this.writes.subscribe;

  getEnvelope(kind: string, id: string): StoredEnvelope | undefined {
    const key = this.getIndex(kind).getKey(id);
    return key === undefined ? undefined : this.readEnvelope(key);
  }

  /** Includes tombstones. */
  listEnvelopes(kind: string, parentId?: string): StoredEnvelope[] {
    return this.getIndex(kind)
      .listKeys(parentId)
      .flatMap((key) => this.readEnvelope(key) ?? []);
  }

  listAllEnvelopes(): StoredEnvelope[] {
    return [...this.iterateEnvelopes()];
  }

  /** Reads each record of `kinds`, by default all, only when the iteration reaches it. */
  *iterateEnvelopes(
    kinds: Iterable<string> = new Set([...this.initialKeysByKind.keys(), ...this.indexesByKind.keys()]),
  ): Generator<StoredEnvelope> {
    for (const key of [...kinds].flatMap((kind) => this.getIndex(kind).listKeys())) {
      const envelope = this.readEnvelope(key);
      if (envelope) {
        yield envelope;
      }
    }
  }

  /** Reads no record. After an interruption it can be too high until the queue is next iterated. */
  countUnsent(): number {
    return this.markerKeys.size;
  }

  /** Reads each record only when the iteration reaches it. */
  *iterateUnsent(): Generator<StoredEnvelope> {
    for (const markerKey of [...this.markerKeys]) {
      const [, kind = '', id = ''] = markerKey.split('/');
      const envelope = this.getEnvelope(kind, id);
      if (envelope && isUnsent(envelope)) {
        yield envelope;
      } else {
        this.markerKeys.delete(markerKey);
        this.storage.remove(markerKey);
      }
    }
  }

  hasUnsavedWrites(): boolean {
    return !this.writeQueue.isEmpty();
  }

  /** Writes `envelopes` in order, then notifies the listeners once. */
  writeEnvelopes(envelopes: readonly StoredEnvelope[]): void {
    for (const envelope of envelopes) {
      const index = this.getIndex(envelope.kind);
      const key = index.getKey(envelope.id) ?? index.addRecord(envelope.id, getParentId(envelope));
      this.envelopesByKey.set(key, envelope);
      this.writeQueue.addWrite(key, () => this.saveEnvelope(key, envelope));
      if (isUnsent(envelope)) {
        this.markerKeys.add(formatMarkerKey(envelope));
      } else {
        this.markerKeys.delete(formatMarkerKey(envelope));
      }
    }
    if (envelopes.length > 0) {
      this.writeQueue.flushWrites();
      this.writes.emit(envelopes);
    }
  }

  /** Reports a record whose data failed validation, and keeps a copy that survives a later write to its id. */
  quarantineEnvelope(envelope: StoredEnvelope, cause: unknown): void {
    const key = formatRecordKey(envelope.kind, envelope.id, getParentId(envelope));
    const code = hasLaterSchemaVersion(envelope) ? 'unsupported_version' : 'invalid_value';
    this.quarantineValue(JSON.stringify(envelope), new StorageError(code, key, cause));
  }

  private getIndex(kind: string): RecordIndex {
    let index = this.indexesByKind.get(kind);
    if (!index) {
      const keys = this.initialKeysByKind.get(kind) ?? [];
      const lacksParentIds = findDefinition(kind)?.parentField !== undefined && keys.some(lacksParentId);
      // After an interrupted move, a record is stored under both keys.
      index = new RecordIndex(kind, lacksParentIds ? [...new Set(keys.map((key) => this.addParentId(key)))] : keys);
      this.indexesByKind.set(kind, index);
    }
    return index;
  }

  /**
   * Returns the current key of a record. An earlier release that did not know its kind has stored it without the
   * parent's id in the key, and such a record is moved.
   */
  private addParentId(previousKey: string): string {
    const envelope = lacksParentId(previousKey) ? this.loadEnvelope(previousKey) : undefined;
    if (!envelope || getParentId(envelope) === '') {
      return previousKey;
    }
    const key = formatRecordKey(envelope.kind, envelope.id, getParentId(envelope));
    const moveEnvelope = (): void => {
      this.storage.set(key, this.storage.getString(key) ?? JSON.stringify(envelope));
      this.storage.remove(previousKey);
    };
    tryWrite(key, moveEnvelope, this.onError);
    return key;
  }

  private readEnvelope(key: string): StoredEnvelope | undefined {
    if (!this.envelopesByKey.has(key)) {
      this.envelopesByKey.set(key, this.loadEnvelope(key));
    }
    return this.envelopesByKey.get(key);
  }

  private loadEnvelope(key: string): StoredEnvelope | undefined {
    const value = this.storage.getString(key);
    try {
      return value === undefined ? undefined : storedEnvelopeSchema.parse(JSON.parse(value));
    } catch (error) {
      this.quarantineValue(value ?? '', new StorageError('invalid_value', key, error));
      return undefined;
    }
  }

  private quarantineValue(value: string, error: StorageError): void {
    tryWrite(error.key, () => this.storage.set(`invalid/${error.key}`, value), this.onError);
    this.onError(error);
  }

  private saveEnvelope(key: string, envelope: StoredEnvelope): void {
    if (isUnsent(envelope)) {
      this.storage.set(formatMarkerKey(envelope), '1');
      this.storage.set(key, JSON.stringify(envelope));
    } else {
      this.storage.set(key, JSON.stringify(envelope));
      this.storage.remove(formatMarkerKey(envelope));
    }
  }
}

function formatMarkerKey({ kind, id }: StoredEnvelope): string {
  return `${MARKER_PREFIX}${kind}/${id}`;
}
