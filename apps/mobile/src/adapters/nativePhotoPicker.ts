import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { requestCameraPermissionsAsync } from 'expo-image-picker';
import { type ImagePickerResponse, launchCamera, launchImageLibrary } from 'react-native-image-picker';

import { MAX_PHOTO_SIDE_PIXELS, type PhotoPicker } from '../services/PhotoPicker';
import { moveToTemporaryDirectory } from './expoFileSystem';

const JPEG_QUALITY = 0.85;
const PICKER_OPTIONS = {
  mediaType: 'photo',
  maxWidth: MAX_PHOTO_SIDE_PIXELS,
  maxHeight: MAX_PHOTO_SIDE_PIXELS,
} as const;

/** The picker can return HEIC, PNG or GIF, and returns the original size when it cannot resize. */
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
    new File(uri).delete();
  }
}

async function convertResponse({ assets = [], errorCode, errorMessage }: ImagePickerResponse): Promise<string[]> {
  if (errorCode !== undefined) {
    throw new Error(`The image picker failed with ${errorCode}: ${errorMessage ?? 'no message'}`);
  }
  const paths: string[] = [];
  // Sequential, so that only one decoded image is in memory.
  for (const uri of assets.flatMap((asset) => asset.uri ?? [])) {
    paths.push(await convertToJpeg(uri));
  }
  return paths;
}

export const nativePhotoPicker: PhotoPicker = {
  takePhoto: async () => {
    // `launchCamera` never asks on Android, and shows a black view after a denial on iOS.
    const { granted } = await requestCameraPermissionsAsync();
    if (!granted) {
      return 'unavailable';
    }
    const response = await launchCamera(PICKER_OPTIONS);
    return response.errorCode === 'camera_unavailable' ? 'unavailable' : convertResponse(response);
  },
  choosePhotos: async (maxCount) =>
    convertResponse(await launchImageLibrary({ ...PICKER_OPTIONS, selectionLimit: maxCount })),
};
