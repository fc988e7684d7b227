import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { Platform } from 'react-native';

import { PDF_MIME_TYPE, type PdfViewer } from '../services/PdfViewer';
import { expoFileSystem } from './expoFileSystem';
import { expoShareSheet } from './expoShareSheet';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

/** The iOS share sheet lists the apps that open a PDF. Android lists them only for a VIEW intent. */
export const nativePdfViewer: PdfViewer = {
  async openPdf(path) {
    if (Platform.OS === 'ios') {
      await expoShareSheet.shareFile(path, PDF_MIME_TYPE);
      return;
    }
    await startActivityAsync('android.intent.action.VIEW', {
      data: new File(expoFileSystem.getUri(path)).contentUri,
      type: PDF_MIME_TYPE,
      flags: FLAG_GRANT_READ_URI_PERMISSION,
    });
  },
};
