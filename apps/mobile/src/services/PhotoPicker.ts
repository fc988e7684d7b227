export const MAX_PHOTO_SIDE_PIXELS = 2048;

export type PhotoSource = 'camera' | 'library';

export interface PickedPhoto {
  /** A JPEG in TEMPORARY_DIRECTORY. */
  path: string;
  /** In epoch milliseconds. Absent if the original file does not state it. */
  captureTime?: number;
}

/** A list is empty if the user cancels. */
export interface PhotoPicker {
  /** Resolves to `unavailable` if the device has no camera or the user denies access. */
  takePhoto: () => Promise<PickedPhoto[] | 'unavailable'>;
  choosePhotos: (maxCount: number) => Promise<PickedPhoto[]>;
}

/** Falls back to the library when the camera is unavailable. The caller moves or deletes the returned files. */
export async function pickPhotos(picker: PhotoPicker, source: PhotoSource, maxCount = 1): Promise<PickedPhoto[]> {
  const cameraResult = source === 'camera' ? await picker.takePhoto() : 'unavailable';
  return cameraResult === 'unavailable' ? picker.choosePhotos(maxCount) : cameraResult;
}
