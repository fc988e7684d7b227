import type { Printer } from '@crochet/mobile/src/services/Printer';

import type { FakeFileSystem } from './FakeFileSystem';

export class FakePrinter implements Printer {
  readonly printedDocuments: string[] = [];

  constructor(private readonly files: FakeFileSystem) {}

  printHtml = (html: string): Promise<void> => {
    this.printedDocuments.push(html);
    return Promise.resolve();
  };

  /** The file holds `html` unconverted. */
  createPdf = (html: string): Promise<string> =>
    Promise.resolve(this.files.createTemporaryFile(new TextEncoder().encode(html)));
}
