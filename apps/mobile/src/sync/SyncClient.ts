import { deleteMediaEndpoint, MAX_PULL_WAIT_SECONDS } from '@crochet/contracts';

import type { ApiClient } from '../api/ApiClient';
import { Emitter } from '../services/Emitter';
import type { Services } from '../services/Services';
import { waitForDelay, waitForEvent } from '../services/waiting';
import type { Stores } from '../storage/openStores';
import type { StoredEnvelope } from '../storage/storedRecord';
import { deleteExpiredFiles } from './deleteExpiredFiles';
import { PhotoSync } from './PhotoSync';
import { RecordSync } from './RecordSync';
import { RetryingTask } from './RetryingTask';

/** The first change is sent at once. The changes that follow it within this time share one request. */
export const PUSH_INTERVAL_MS = 5000;
/** Keeps the search for expired files out of the launch. */
export const CLEANUP_DELAY_MS = 60_000;

export interface SyncStatus {
  /** `current` means that the device has every change that it has been told of. */
  connection: 'stopped' | 'connecting' | 'current' | 'failed';
  /** Includes `rejectedRecords`. */
  unsentRecordCount: number;
  unsentPhotoCount: number;
  rejectedRecords: readonly StoredEnvelope[];
  isQuotaExceeded: boolean;
  uploadErrors: readonly unknown[];
}

/** Decides when one account's records and photos are exchanged. */
export class SyncClient {
  readonly recordSync: RecordSync;
  readonly photoSync: PhotoSync;
  private readonly recordTask: RetryingTask;
  private readonly uploadTask: RetryingTask;
  private readonly changes = new Emitter();
  private connection: SyncStatus['connection'] = 'stopped';
  private cachedStatus: SyncStatus | undefined;
  private hasDeletedExpiredFiles = false;

  constructor(
    private readonly services: Pick<Services, 'clock' | 'appLifecycle' | 'files' | 'storage'>,
    private readonly api: ApiClient,
    readonly stores: Stores,
  ) {
    this.recordSync = new RecordSync(api, stores);
    this.photoSync = new PhotoSync(api, stores.photoStore);
    this.recordTask = new RetryingTask(
      services.clock,
      (signal) => this.syncRecords(signal),
      () => this.updateStatus('failed'),
    );
    this.uploadTask = new RetryingTask(services.clock, (signal) => this.photoSync.runUploads(signal));
    stores.envelopeStore.subscribe(() => this.updateStatus());
    this.photoSync.subscribe(() => this.updateStatus());
  }

  readonly subscribe = this.changes.subscribe;

  readonly getStatus = (): SyncStatus =>
    (this.cachedStatus ??= {
      connection: this.connection,
      unsentRecordCount: this.stores.envelopeStore.countUnsent(),
      unsentPhotoCount: this.stores.photoStore.listUnsentKeys().length,
      rejectedRecords: this.recordSync.listRejectedRecords(),
      isQuotaExceeded: this.recordSync.isQuotaExceeded(),
      uploadErrors: this.photoSync.listErrors(),
    });

  /** Pulls, pushes and uploads now, and keeps doing so until `stop`. */
  restart(): void {
    this.updateStatus('connecting');
    this.recordTask.restart();
    this.uploadTask.restart();
  }

  stop(): void {
    this.recordTask.stop();
    this.uploadTask.stop();
    this.updateStatus('stopped');
  }

  private async syncRecords(signal: AbortSignal): Promise<void> {
    await this.recordSync.pullChanges(signal);
    await this.recordSync.pushChanges(signal);
    if (!signal.aborted) {
      this.updateStatus('current');
      await Promise.all([this.pushOnChange(signal), this.pollInForeground(signal), this.deleteExpiredFiles(signal)]);
    }
  }

  private async pushOnChange(signal: AbortSignal): Promise<void> {
    const { clock, appLifecycle } = this.services;
    while (!signal.aborted) {
      if (this.recordSync.countSendableRecords() === 0) {
        await waitForEvent(this.stores.envelopeStore.subscribe, signal);
        continue;
      }
      await this.recordSync.pushChanges(signal);
      this.updateStatus();
      // Timers do not fire in the background.
      if (appLifecycle.isForeground()) {
        await waitForDelay(clock, PUSH_INTERVAL_MS, signal);
      }
    }
  }

  private async pollInForeground(signal: AbortSignal): Promise<void> {
    while (this.services.appLifecycle.isForeground()) {
      await this.recordSync.pullChanges(signal, MAX_PULL_WAIT_SECONDS);
    }
  }

  /** Runs only while the records are current, since another device may have restored one. */
  private async deleteExpiredFiles(signal: AbortSignal): Promise<void> {
    await waitForDelay(this.services.clock, CLEANUP_DELAY_MS, signal);
    if (!signal.aborted && !this.hasDeletedExpiredFiles) {
      this.hasDeletedExpiredFiles = true;
      await deleteExpiredFiles(this.services, this.stores, {
        time: this.api.getLastServerTime(),
        deletePhoto: (key) => this.api.request(deleteMediaEndpoint, { params: { key }, signal }),
      });
    }
  }

  private updateStatus(connection = this.connection): void {
    this.connection = connection;
    this.cachedStatus = undefined;
    this.changes.emit();
  }
}
