import { useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { type PhotoSource, type PickedPhoto, pickPhotos } from '../services/PhotoPicker';
import type { UploadState } from '../sync/PhotoSync';
import { useAuthState, useSyncClient } from './useAccount';
import { useServices } from './useServices';
import { useStores } from './useStores';

/** A record reaches other devices before its photo has been uploaded. */
const DOWNLOAD_RETRY_INTERVAL_MS = 2000;
const MAX_DOWNLOAD_RETRY_INTERVAL_MS = 60_000;

interface StoredPhotoState {
  /** `undefined` while the photo is not on this device. */
  uri: string | undefined;
  isDownloading: boolean;
  uploadState: UploadState;
}

interface AddedPhoto {
  storageKey: string;
  takenAt: string;
}

/**
 * Returns a function that lets the user pick up to `maxCount` photos and stores them. A photo is uploaded once a record
 * refers to it. The function resolves to no photos if the user cancels or has been shown an error.
 */
export function useAddPhotos(maxCount: number): (source: PhotoSource) => Promise<AddedPhoto[]> {
  const { photoPicker, clock, createId, toasts } = useServices();
  const { photoStore } = useStores();

  function storePhoto({ path, captureTime = Infinity }: PickedPhoto, index: number): AddedPhoto {
    const storageKey = createId();
    photoStore.addPhoto(storageKey, path, 'draft');
    // `index` keeps photos without a capture time in the order in which they were picked.
    const takenTime = Math.min(captureTime, clock.getTime() + index);
    return { storageKey, takenAt: new Date(takenTime).toISOString() };
  }

  return async (source) => {
    try {
      return (await pickPhotos(photoPicker, source, maxCount)).map(storePhoto);
    } catch {
      toasts.showError('That photo could not be added');
      return [];
    }
  };
}

/** Downloads the photo if another device took it. */
export function useStoredPhoto(storageKey: string): StoredPhotoState {
  const { files } = useServices();
  const { photoStore } = useStores();
  const { photoSync } = useSyncClient();
  const { status } = useAuthState();
  const path = useSyncExternalStore(photoSync.subscribe, () => photoStore.getPath(storageKey));
  const uploadState = useSyncExternalStore(photoSync.subscribe, () => photoSync.getUploadState(storageKey));
  const { isLoading, errorUpdateCount } = useQuery({
    queryKey: ['photo', storageKey],
    queryFn: ({ signal }) => photoSync.downloadPhoto(storageKey, signal).then(() => null),
    enabled: path === undefined && status === 'signedIn',
    refetchInterval: ({ state }) =>
      Math.min(DOWNLOAD_RETRY_INTERVAL_MS * (1 + state.errorUpdateCount), MAX_DOWNLOAD_RETRY_INTERVAL_MS),
  });
  return { uri: path && files.getUri(path), isDownloading: isLoading && errorUpdateCount === 0, uploadState };
}
