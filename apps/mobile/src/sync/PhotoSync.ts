import { getMediaEndpoint, uploadMediaEndpoint } from '@crochet/contracts';

import type { ApiClient } from '../api/ApiClient';
import { hasErrorCode, isRetryableError } from '../api/ConnectionError';
import { Emitter } from '../services/Emitter';
import { waitForEvent } from '../services/waiting';
import type { PhotoStore } from '../storage/PhotoStore';

export type UploadState = 'pending' | 'uploaded' | 'failed';

/** Uploads one account's photos, one at a time, and downloads those of its other devices on demand. */
export class PhotoSync {
  /** Ordered from the earliest failure to the latest. */
  private readonly errorsByKey = new Map<string, unknown>();
  private readonly changes = new Emitter();

  constructor(
    private readonly api: ApiClient,
    private readonly photoStore: PhotoStore,
  ) {
    photoStore.subscribe(() => this.changes.emit());
  }

  readonly subscribe = this.changes.subscribe;

  /** A photo that is not on this device counts as uploaded. */
  getUploadState(storageKey: string): UploadState {
    if ((this.photoStore.getState(storageKey) ?? 'uploaded') === 'uploaded') {
      return 'uploaded';
    }
    return this.errorsByKey.has(storageKey) ? 'failed' : 'pending';
  }

  /** Returns the error of each failed upload. */
  listErrors(): unknown[] {
    return [...this.errorsByKey].filter(([key]) => this.getUploadState(key) === 'failed').map(([, error]) => error);
  }

  /** Uploads each unsent photo until `signal` aborts. Rejects after a failure that a retry can resolve. */
  async runUploads(signal: AbortSignal): Promise<void> {
    const rejectedKeys = new Set<string>();
    while (!signal.aborted) {
      const storageKey = this.listUploadOrder().find((key) => !rejectedKeys.has(key));
      if (storageKey === undefined) {
        await waitForEvent(this.photoStore.subscribe, signal);
        continue;
      }
      try {
        await this.uploadPhoto(storageKey, signal);
      } catch (error) {
        if (isRetryableError(error)) {
          throw error;
        }
        if (hasErrorCode(error, 'media_quota_exceeded')) {
          return;
        }
        rejectedKeys.add(storageKey);
      }
    }
  }

  /** Resolves once the server has the photo, if it is on this device. */
  async uploadPhoto(storageKey: string, signal?: AbortSignal): Promise<void> {
    try {
      const state = this.photoStore.getState(storageKey);
      if (state === 'pending' || (state === 'unverified' && !(await this.isOnServer(storageKey, signal)))) {
        const filePath = this.photoStore.getPath(storageKey);
        await this.api.request(uploadMediaEndpoint, { querystring: { key: storageKey }, filePath, signal });
      }
      this.errorsByKey.delete(storageKey);
      this.photoStore.setState(storageKey, 'uploaded');
    } catch (error) {
      if (!signal?.aborted) {
        this.errorsByKey.delete(storageKey);
        this.errorsByKey.set(storageKey, error);
        this.changes.emit();
      }
      throw error;
    }
  }

  /** Resolves once the photo is on this device. */
  async downloadPhoto(storageKey: string, signal?: AbortSignal): Promise<void> {
    if (this.photoStore.getState(storageKey) === undefined) {
      const path = await this.api.downloadFile(getMediaEndpoint, { params: { key: storageKey }, signal });
      this.photoStore.addPhoto(storageKey, path, 'uploaded');
    }
  }

  /** Failed photos come last, so that one that always fails blocks no other. */
  private listUploadOrder(): string[] {
    const failedKeys = [...this.errorsByKey.keys()];
    return this.photoStore
      .listUnsentKeys()
      .sort((first, second) => failedKeys.indexOf(first) - failedKeys.indexOf(second));
  }

  private async isOnServer(key: string, signal?: AbortSignal): Promise<boolean> {
    try {
      await this.api.request(getMediaEndpoint, { params: { key }, headers: { range: 'bytes=0-0' }, signal });
      return true;
    } catch (error) {
      if (hasErrorCode(error, 'not_found')) {
        return false;
      }
      throw error;
    }
  }
}
