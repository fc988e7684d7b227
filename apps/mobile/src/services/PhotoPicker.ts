export const MAX_PHOTO_SIDE_PIXELS = 2048;

export type PhotoSource = 'camera' | 'library';

/** A photo is the path of a JPEG in TEMPORARY_DIRECTORY. The list is empty if the user cancels. */
export interface PhotoPicker {
  /** Resolves to `unavailable` if the device has no camera or the user denies access. */
  takePhoto: () => Promise<string[] | 'unavailable'>;
  choosePhotos: (maxCount: number) => Promise<string[]>;
}

/** Falls back to the library when the camera is unavailable. The caller moves or deletes the returned files. */
export async function pickPhotos(picker: PhotoPicker, source: PhotoSource, maxCount = 1): Promise<string[]> {
  const cameraResult = source === 'camera' ? await picker.takePhoto() : 'unavailable';
  return cameraResult === 'unavailable' ? picker.choosePhotos(maxCount) : cameraResult;
}
