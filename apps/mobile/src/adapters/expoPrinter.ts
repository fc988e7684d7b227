import { printAsync, printToFileAsync } from 'expo-print';

import type { Printer } from '../services/Printer';
import { moveToTemporaryDirectory } from './expoFileSystem';
import { getNativeErrorCode } from './getNativeErrorCode';

/** In points. iOS ignores the margins of the document's `@page` rule, and Android ignores these. */
const PAGE_MARGINS = { top: 42, right: 42, bottom: 42, left: 42 };
/** iOS rejects with this code when the user closes the print dialog. */
const CANCELLATION_CODE = 'ERR_PRINT_INCOMPLETE';

export const expoPrinter: Printer = {
  async printHtml(html) {
    try {
      await printAsync({ html, margins: PAGE_MARGINS });
    } catch (error) {
      if (getNativeErrorCode(error) !== CANCELLATION_CODE) {
        throw error;
      }
    }
  },
  async createPdf(html) {
    const { uri } = await printToFileAsync({ html, margins: PAGE_MARGINS });
    return moveToTemporaryDirectory(uri);
  },
};
