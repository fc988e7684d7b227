import { findDefinition, getParentId } from '@crochet/contracts';

import { Emitter } from '../services/Emitter';
import type { KeyValueStorage } from '../services/KeyValueStorage';
import { listStoredKinds, RecordIndex } from './RecordIndex';
import { StorageError, type StorageErrorHandler } from './StorageError';
import { hasLaterSchemaVersion, isUnsent, type StoredEnvelope, storedEnvelopeSchema } from './storedRecord';

const MARKER_PREFIX = 'unsent/';

/**
 * Stores records without interpreting their data, so that it also keeps unknown kinds and later schema versions.
 *
 * Each unsent record has a marker key, `unsent/KIND/ID`, so that finding the queue reads no other record. The marker
 * is written before the record and removed after it: an interruption can leave an extra marker, never a missing one.
 */
export class EnvelopeStore {
  private readonly initialKeys: readonly string[];
  private readonly markerKeys: Set<string>;
  private readonly indexesByKind = new Map<string, RecordIndex>();
  /** An entry is `undefined` for a value that is not an envelope. */
  private readonly envelopesByKey = new Map<string, StoredEnvelope | undefined>();
  /** Envelopes whose write failed. They can still be synced, and each later write retries them. */
  private readonly unsavedEnvelopesByKey = new Map<string, StoredEnvelope>();
  private readonly writes = new Emitter<readonly StoredEnvelope[]>();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly onError: StorageErrorHandler,
  ) {
    this.initialKeys = storage.getAllKeys();
    this.markerKeys = new Set(this.initialKeys.filter((key) => key.startsWith(MARKER_PREFIX)));
  }

  readonly subscribe = this.writes.subscribe;

  getEnvelope(kind: string, id: string): StoredEnvelope | undefined {
    const key = this.getIndex(kind).getKey(id);
    if (key === undefined) {
      return undefined;
    }
    if (!this.envelopesByKey.has(key)) {
      this.envelopesByKey.set(key, this.loadEnvelope(key));
    }
    return this.envelopesByKey.get(key);
  }

  /** Includes tombstones. */
  listEnvelopes(kind: string, parentId?: string): StoredEnvelope[] {
    return this.getIndex(kind)
      .listIds(parentId)
      .flatMap((id) => this.getEnvelope(kind, id) ?? []);
  }

  listAllEnvelopes(): StoredEnvelope[] {
    const kinds = new Set([...listStoredKinds(this.initialKeys), ...this.indexesByKind.keys()]);
    return [...kinds].flatMap((kind) => this.listEnvelopes(kind));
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
    return this.unsavedEnvelopesByKey.size > 0;
  }

  /** Writes `envelopes` in order, then notifies the listeners once. */
  writeEnvelopes(envelopes: readonly StoredEnvelope[]): void {
    for (const envelope of envelopes) {
      const index = this.getIndex(envelope.kind);
      const key = index.getKey(envelope.id) ?? index.addRecord(envelope.id, getParentId(envelope));
      this.envelopesByKey.set(key, envelope);
      // Deleting first moves the key to the end of the write order.
      this.unsavedEnvelopesByKey.delete(key);
      this.unsavedEnvelopesByKey.set(key, envelope);
      if (isUnsent(envelope)) {
        this.markerKeys.add(formatMarkerKey(envelope));
      } else {
        this.markerKeys.delete(formatMarkerKey(envelope));
      }
    }
    if (envelopes.length > 0) {
      this.saveEnvelopes();
      this.writes.emit(envelopes);
    }
  }

  /** Reports a record whose data failed validation, and keeps a copy that survives a later write to its id. */
  quarantineEnvelope(envelope: StoredEnvelope, cause: unknown): void {
    const key = this.getIndex(envelope.kind).formatKey(envelope.id, getParentId(envelope));
    const code = hasLaterSchemaVersion(envelope) ? 'unsupported_version' : 'invalid_value';
    this.quarantineValue(JSON.stringify(envelope), new StorageError(code, key, cause));
  }

  private getIndex(kind: string): RecordIndex {
    let index = this.indexesByKind.get(kind);
    if (!index) {
      index = new RecordIndex(kind, this.initialKeys);
      this.indexesByKind.set(kind, index);
      if (findDefinition(kind)?.parentField !== undefined) {
        this.addMissingParentIds(index);
      }
    }
    return index;
  }

  /** An earlier release that did not know the kind has stored its records without the parent's id in their key. */
  private addMissingParentIds(index: RecordIndex): void {
    for (const id of index.listIds('')) {
      const previousKey = index.formatKey(id, '');
      const envelope = this.loadEnvelope(previousKey);
      if (envelope && getParentId(envelope) !== '') {
        const key = index.addRecord(id, getParentId(envelope));
        this.tryWrite(key, () => {
          this.storage.set(key, this.storage.getString(key) ?? JSON.stringify(envelope));
          this.storage.remove(previousKey);
        });
      }
    }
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
    this.tryWrite(error.key, () => this.storage.set(`invalid/${error.key}`, value));
    this.onError(error);
  }

  private saveEnvelopes(): void {
    for (const [key, envelope] of this.unsavedEnvelopesByKey) {
      if (!this.tryWrite(key, () => this.saveEnvelope(key, envelope))) {
        return;
      }
      this.unsavedEnvelopesByKey.delete(key);
    }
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

  private tryWrite(key: string, write: () => void): boolean {
    try {
      write();
      return true;
    } catch (error) {
      this.onError(new StorageError('write_failed', key, error));
      return false;
    }
  }
}

function formatMarkerKey({ kind, id }: StoredEnvelope): string {
  return `${MARKER_PREFIX}${kind}/${id}`;
}
