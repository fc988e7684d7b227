import type { PdfViewer } from '@crochet/mobile/src/services/PdfViewer';

export class FakePdfViewer implements PdfViewer {
  readonly openedPaths: string[] = [];

  openPdf = (path: string): Promise<void> => {
    this.openedPaths.push(path);
    return Promise.resolve();
  };
}
