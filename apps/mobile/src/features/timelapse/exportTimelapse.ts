import {
  ApiError,
  createTimelapseEndpoint,
  getMediaEndpoint,
  getTimelapseEndpoint,
  MAX_TIMELAPSE_PHOTO_COUNT,
} from '@crochet/contracts';

import type { ApiClient } from '../../api/ApiClient';
import type { Clock } from '../../services/Clock';
import { waitForDelay } from '../../services/waiting';
import type { PhotoSync } from '../../sync/PhotoSync';
import { sampleEvenly } from './sampleEvenly';

const POLL_INTERVAL_MS = 1_000;

export interface ExportProgress {
  stage: 'uploading' | 'encoding' | 'downloading';
  /** Of the stage, from 0 to 1. */
  fraction: number;
}

interface ExportContext {
  api: ApiClient;
  photoSync: PhotoSync;
  clock: Clock;
  signal: AbortSignal;
  onProgress: (progress: ExportProgress) => void;
}

/** Has the server encode the photos, and resolves to the temporary path of the video. */
export async function exportTimelapse(storageKeys: readonly string[], context: ExportContext): Promise<string> {
  const { api, photoSync, signal, onProgress } = context;
  const photoKeys = sampleEvenly(storageKeys, MAX_TIMELAPSE_PHOTO_COUNT);
  for (const [index, photoKey] of photoKeys.entries()) {
    onProgress({ stage: 'uploading', fraction: index / photoKeys.length });
    await photoSync.uploadPhoto(photoKey, signal);
  }
  const { id } = await api.request(createTimelapseEndpoint, { body: { photoKeys }, signal });
  const videoKey = await waitForVideoKey(id, context);
  onProgress({ stage: 'downloading', fraction: 1 });
  return api.downloadFile(getMediaEndpoint, { params: { key: videoKey }, signal });
}

async function waitForVideoKey(id: string, { api, clock, signal, onProgress }: ExportContext): Promise<string> {
  for (;;) {
    const state = await api.request(getTimelapseEndpoint, { params: { id }, signal });
    if (state.status === 'ready') {
      return state.videoKey;
    }
    if (state.status === 'failed') {
      throw new ApiError(state.code, `Time-lapse ${id} failed`);
    }
    onProgress({ stage: 'encoding', fraction: state.progress });
    await waitForDelay(clock, POLL_INTERVAL_MS, signal);
  }
}
