import type { ShareSheet } from '@crochet/mobile/src/services/ShareSheet';

import type { FakeFileSystem } from './FakeFileSystem';

export class FakeShareSheet implements ShareSheet {
  readonly sharedFiles: { name: string; mimeType: string; content: Uint8Array }[] = [];

  constructor(private readonly files: FakeFileSystem) {}

  shareFile = (path: string, mimeType: string): Promise<void> => {
    const name = path.slice(path.lastIndexOf('/') + 1);
    this.sharedFiles.push({ name, mimeType, content: this.files.readFile(path) });
    return Promise.resolve();
  };
}
