import { getDocumentAsync } from 'expo-document-picker';

import type { DocumentPicker } from '../services/DocumentPicker';
import { moveToTemporaryDirectory } from './expoFileSystem';

export const expoDocumentPicker: DocumentPicker = {
  pickDocument: async (mimeType) => {
    const { assets } = await getDocumentAsync({ type: mimeType, copyToCacheDirectory: true });
    const asset = assets?.[0];
    return asset ? { path: moveToTemporaryDirectory(asset.uri), name: asset.name } : null;
  },
};
