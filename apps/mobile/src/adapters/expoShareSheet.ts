import { shareAsync } from 'expo-sharing';

import type { ShareSheet } from '../services/ShareSheet';
import { expoFileSystem } from './expoFileSystem';

export const expoShareSheet: ShareSheet = {
  shareFile: (path, mimeType) => shareAsync(expoFileSystem.getUri(path), { mimeType }),
};
