import { FakePrinter } from '@crochet/fakes/FakePrinter';
import type { PickedDocument } from '@crochet/mobile/src/services/DocumentPicker';
import type { Services } from '@crochet/mobile/src/services/Services';

import type { BrowserFileSystem } from './BrowserFileSystem';

type FileServices = Pick<Services, 'files' | 'documentPicker' | 'photoPicker' | 'printer' | 'shareSheet'>;

function openFileDialog(accept: string, multiple: boolean): Promise<File[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept, multiple });
    input.onchange = input.oncancel = () => resolve(Array.from(input.files ?? []));
    input.click();
  });
}

/** Both pickers open the browser's file dialog, printing opens a tab, and sharing downloads the file. */
export function createBrowserFileServices(files: BrowserFileSystem): FileServices {
  async function pickFiles(mimeType: string, maxCount: number): Promise<PickedDocument[]> {
    const selection = await openFileDialog(mimeType, maxCount > 1);
    return Promise.all(
      selection.slice(0, maxCount).map(async (file) => ({
        name: file.name,
        path: files.createTemporaryFile(new Uint8Array(await file.arrayBuffer())),
      })),
    );
  }

  return {
    files,
    documentPicker: { pickDocument: async (mimeType) => (await pickFiles(mimeType, 1))[0] ?? null },
    photoPicker: {
      takePhoto: () => Promise.resolve('unavailable'),
      choosePhotos: (maxCount) => pickFiles('image/*', maxCount),
    },
    printer: {
      createPdf: new FakePrinter(files).createPdf,
      printHtml: (html) => {
        open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
        return Promise.resolve();
      },
    },
    shareSheet: {
      shareFile: (path) => {
        const download = path.slice(path.lastIndexOf('/') + 1);
        Object.assign(document.createElement('a'), { href: files.getUri(path), download }).click();
        return Promise.resolve();
      },
    },
  };
}
