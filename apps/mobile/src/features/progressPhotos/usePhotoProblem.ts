import { useStoredPhoto } from '../../hooks/usePhotos';

interface PhotoProblem {
  label: string;
  /** Says what to do. */
  message: string;
}

const FAILED_UPLOAD: PhotoProblem = {
  label: 'Not synced',
  message: 'This photo is safe on this device, but could not be uploaded yet. The sync status in Settings says why.',
};
const MISSING_FILE: PhotoProblem = {
  label: 'Not here yet',
  message: 'This photo is from your other device. Go online on both, open the app there, and it will appear.',
};

export function usePhotoProblem(storageKey: string): PhotoProblem | undefined {
  const { uri, isDownloading, uploadState } = useStoredPhoto(storageKey);
  if (uploadState === 'failed') {
    return FAILED_UPLOAD;
  }
  return uri === undefined && !isDownloading ? MISSING_FILE : undefined;
}
