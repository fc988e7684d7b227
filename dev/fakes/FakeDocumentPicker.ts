import type { DocumentPicker, PickedDocument } from '@crochet/mobile/src/services/DocumentPicker';

import type { FakeFileSystem } from './FakeFileSystem';

export class FakeDocumentPicker implements DocumentPicker {
  /** The document that the user picks. `null` cancels. */
  document: { name: string; content: Uint8Array } | null = null;

  constructor(private readonly files: FakeFileSystem) {}

  pickDocument = (): Promise<PickedDocument | null> =>
    Promise.resolve(
      this.document && { name: this.document.name, path: this.files.createTemporaryFile(this.document.content) },
    );
}
