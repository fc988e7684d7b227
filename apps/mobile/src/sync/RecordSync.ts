import {
  getParentId,
  MAX_PUSH_RECORD_COUNT,
  MAX_RECORD_BYTES,
  pullRecordsEndpoint,
  pushRecordsEndpoint,
  type PushResult,
  type RecordEnvelope,
  SERVER_DEVICE_ID,
} from '@crochet/contracts';
import { z } from 'zod';

import type { ApiClient } from '../api/ApiClient';
import type { Stores } from '../storage/openStores';
import { type StoredEnvelope, toEnvelope } from '../storage/storedRecord';
import type { ValueKey } from '../storage/ValueStore';
import { mergePushResult, mergeRecord, type MergeResult } from './mergeRecord';

/** A batch ends once it has reached this size, which keeps it well below MAX_PUSH_BYTES and quick on a slow network. */
const BATCH_BYTES = 512 * 1024;
/** Allows for a full page on a slow network. */
const TRANSFER_TIMEOUT_MS = 90_000;
/** A long poll that is this late is on a dead connection. */
const POLL_MARGIN_MS = 4000;

const positionSchema = z.object({ cursor: z.int(), syncEpoch: z.string().optional() });
type SyncPosition = z.infer<typeof positionSchema>;
const SYNC_POSITION: ValueKey<SyncPosition> = {
  name: 'syncPosition',
  schema: positionSchema,
  defaultValue: { cursor: 0 },
};

/** Exchanges one account's records with the server. It has no timers. A pull and a push can run concurrently. */
export class RecordSync {
  /** A rejected version stays queued, and is sent again after an edit or a restart. */
  private readonly rejectedById = new Map<string, StoredEnvelope>();
  private readonly quotaRejections = new WeakSet<StoredEnvelope>();
  private position: SyncPosition;

  constructor(
    private readonly api: ApiClient,
    private readonly stores: Stores,
  ) {
    this.position = stores.syncValueStore.getValue(SYNC_POSITION);
  }

  listRejectedRecords(): StoredEnvelope[] {
    return [...this.rejectedById.values()].filter(
      (rejected) => this.stores.envelopeStore.getEnvelope(rejected.kind, rejected.id) === rejected,
    );
  }

  isQuotaExceeded(): boolean {
    return this.listRejectedRecords().some((rejected) => this.quotaRejections.has(rejected));
  }

  countSendableRecords(): number {
    return this.stores.envelopeStore.countUnsent() - this.listRejectedRecords().length;
  }

  /** Merges every change after the cursor. With `waitSeconds`, waits that long for one. */
  async pullChanges(signal?: AbortSignal, waitSeconds = 0): Promise<void> {
    const { envelopeStore, syncValueStore } = this.stores;
    const { records, cursor, hasMore, syncEpoch } = await this.api.request(pullRecordsEndpoint, {
      querystring: { ...this.position, waitSeconds },
      timeoutMs: waitSeconds === 0 ? TRANSFER_TIMEOUT_MS : waitSeconds * 1000 + POLL_MARGIN_MS,
      signal,
    });
    if (this.position.syncEpoch !== undefined && this.position.syncEpoch !== syncEpoch) {
      this.queueEverything();
    }
    const serverTombstones = records.filter(({ deviceId }) => deviceId === SERVER_DEVICE_ID);
    this.mergeRecords(records.filter(({ deviceId }) => deviceId !== SERVER_DEVICE_ID));
    this.rewriteChildrenInUse(serverTombstones);
    this.mergeRecords(serverTombstones);
    this.position = { cursor, syncEpoch };
    // After a restart, the records that could not be written must be pulled again.
    if (!envelopeStore.hasUnsavedWrites()) {
      syncValueStore.setValue(SYNC_POSITION, this.position);
    }
    if (hasMore) {
      await this.pullChanges(signal);
    }
  }

  /** Sends the queue. A record that is edited during its request waits for the next call. */
  async pushChanges(signal?: AbortSignal): Promise<void> {
    const sentRevisionsById = new Map<string, number>();
    for (let batch = this.takeBatch(sentRevisionsById); batch.size > 0; batch = this.takeBatch(sentRevisionsById)) {
      const records = [...batch.values()].map((sent) => ({ ...toEnvelope(sent), serverVersion: sent.serverVersion }));
      const { results } = await this.api.request(pushRecordsEndpoint, {
        body: { records },
        timeoutMs: TRANSFER_TIMEOUT_MS,
        signal,
      });
      this.applyPushResults(batch, results);
      batch.forEach(({ id, localRevision }) => sentRevisionsById.set(id, localRevision));
    }
  }

  /** Assumes that the server has none of this device's data, and that the device has none of the server's. */
  resetProgress(): void {
    this.queueEverything();
    this.position = SYNC_POSITION.defaultValue;
    this.stores.syncValueStore.setValue(SYNC_POSITION, this.position);
  }

  private mergeRecords(records: readonly RecordEnvelope[]): void {
    const { envelopeStore } = this.stores;
    this.applyResults(records.map((record) => mergeRecord(envelopeStore.getEnvelope(record.kind, record.id), record)));
  }

  /**
   * The server deletes the children of a project that is past its restore period. If this device has restored or edited
   * that project offline, each child gets a new version, which wins against the server's tombstone.
   */
  private rewriteChildrenInUse(serverTombstones: readonly RecordEnvelope[]): void {
    const { envelopeStore, recordStore } = this.stores;
    recordStore.writeContents(
      serverTombstones
        .flatMap(({ kind, id }) => envelopeStore.getEnvelope(kind, id) ?? [])
        .filter(({ deletedAt }) => deletedAt === null)
        .filter((child) => envelopeStore.getEnvelope('project', getParentId(child))?.deletedAt === null),
    );
  }

  private takeBatch(sentRevisionsById: ReadonlyMap<string, number>): Map<string, StoredEnvelope> {
    const batch = new Map<string, StoredEnvelope>();
    let batchBytes = 0;
    for (const envelope of this.stores.envelopeStore.iterateUnsent()) {
      const { id, localRevision, data } = envelope;
      const isEditedAgain = (sentRevisionsById.get(id) ?? localRevision) !== localRevision;
      if (isEditedAgain || this.rejectedById.get(id) === envelope) {
        continue;
      }
      const byteCount = new TextEncoder().encode(JSON.stringify(data)).length;
      if (byteCount > MAX_RECORD_BYTES) {
        this.rejectedById.set(id, envelope);
        continue;
      }
      batch.set(id, envelope);
      batchBytes += byteCount;
      if (batch.size === MAX_PUSH_RECORD_COUNT || batchBytes >= BATCH_BYTES) {
        break;
      }
    }
    return batch;
  }

  private applyPushResults(batch: ReadonlyMap<string, StoredEnvelope>, results: readonly PushResult[]): void {
    const mergeResults: MergeResult[] = [];
    for (const result of results) {
      const sent = batch.get(result.id);
      if (!sent) {
        throw new Error(`Received a push result for ${result.id}, which was not sent`);
      }
      if (result.status === 'rejected' && result.code === 'record_quota_exceeded') {
        this.quotaRejections.add(sent);
      }
      if (result.status === 'rejected' || result.record.kind !== sent.kind) {
        this.rejectedById.set(sent.id, sent);
      } else {
        mergeResults.push(mergePushResult(this.stores.envelopeStore.getEnvelope(sent.kind, sent.id), sent, result));
      }
    }
    this.applyResults(mergeResults);
  }

  /** The copies are written first, so that an interruption cannot lose the text that they keep. */
  private applyResults(results: readonly MergeResult[]): void {
    this.stores.recordStore.addMissingContents(results.flatMap(({ conflictCopy }) => conflictCopy ?? []));
    this.stores.envelopeStore.writeEnvelopes(results.flatMap(({ merged }) => merged ?? []));
  }

  /** The server may have lost acknowledged writes. */
  private queueEverything(): void {
    const { envelopeStore, photoStore } = this.stores;
    envelopeStore.writeEnvelopes(
      envelopeStore.listAllEnvelopes().map((envelope) => ({ ...envelope, localRevision: envelope.localRevision + 1 })),
    );
    photoStore.listKeys(['uploaded']).forEach((storageKey) => photoStore.setState(storageKey, 'unverified'));
  }
}
