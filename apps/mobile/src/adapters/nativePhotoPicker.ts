import { Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { requestCameraPermissionsAsync } from 'expo-image-picker';
import { type ImagePickerResponse, launchCamera, launchImageLibrary } from 'react-native-image-picker';

import { MAX_PHOTO_SIDE_PIXELS, type PhotoPicker, type PickedPhoto } from '../services/PhotoPicker';
import { expoFileSystem, moveToTemporaryDirectory } from './expoFileSystem';
import { findCaptureTime, JPEG_HEADER_BYTES } from './findCaptureTime';

const JPEG_QUALITY = 0.85;
const CAMERA_OPTIONS = {
  mediaType: 'photo',
  maxWidth: MAX_PHOTO_SIDE_PIXELS,
  maxHeight: MAX_PHOTO_SIDE_PIXELS,
} as const;
/** Resizing in the picker would drop the EXIF data, and on iOS `includeExtra` needs access to the whole library. */
const LIBRARY_OPTIONS = { mediaType: 'photo', assetRepresentationMode: 'compatible' } as const;
const PICKER_FILE_PREFIX = 'rn_image_picker_lib_temp_';

/** Returns the path of a JPEG of at most MAX_PHOTO_SIDE_PIXELS a side, with no metadata. */
async function convertToJpeg(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  try {
    const original = await context.renderAsync();
    const scale = Math.min(1, MAX_PHOTO_SIDE_PIXELS / Math.max(original.width, original.height));
    const image = await context.resize({ width: Math.max(1, Math.floor(original.width * scale)) }).renderAsync();
    const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    original.release();
    image.release();
    return moveToTemporaryDirectory(jpeg.uri);
  } finally {
    context.release();
  }
}

async function convertAsset(uri: string): Promise<PickedPhoto> {
  const originalPath = moveToTemporaryDirectory(uri);
  try {
    const headerBytes = Math.min(JPEG_HEADER_BYTES, expoFileSystem.getByteCount(originalPath));
    const captureTime = findCaptureTime(expoFileSystem.readBytes(originalPath, 0, headerBytes));
    return { path: await convertToJpeg(expoFileSystem.getUri(originalPath)), captureTime };
  } finally {
    expoFileSystem.deleteFile(originalPath);
  }
}

/** On Android the picker leaves a second copy of each original, with its location, and does not return its URI. */
function deleteCachedOriginals(): void {
  for (const entry of Paths.cache.list().filter(({ name }) => name.startsWith(PICKER_FILE_PREFIX))) {
    entry.delete();
  }
}

async function convertResponse({ assets = [], errorCode, errorMessage }: ImagePickerResponse): Promise<PickedPhoto[]> {
  if (errorCode !== undefined) {
    throw new Error(`The image picker failed with ${errorCode}: ${errorMessage ?? 'no message'}`);
  }
  try {
    const photos: PickedPhoto[] = [];
    // Sequential, so that only one decoded image is in memory.
    for (const uri of assets.flatMap((asset) => asset.uri ?? [])) {
      photos.push(await convertAsset(uri));
    }
    return photos;
  } finally {
    deleteCachedOriginals();
  }
}

export const nativePhotoPicker: PhotoPicker = {
  takePhoto: async () => {
    // `launchCamera` never asks on Android, and shows a black view after a denial on iOS.
    const { granted } = await requestCameraPermissionsAsync();
    if (!granted) {
      return 'unavailable';
    }
    const response = await launchCamera(CAMERA_OPTIONS);
    return response.errorCode === 'camera_unavailable' ? 'unavailable' : convertResponse(response);
  },
  choosePhotos: async (maxCount) =>
    convertResponse(await launchImageLibrary({ ...LIBRARY_OPTIONS, selectionLimit: maxCount })),
};
