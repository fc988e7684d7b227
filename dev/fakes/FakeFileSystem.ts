import { type FileSystem, TEMPORARY_DIRECTORY } from '@crochet/mobile/src/services/FileSystem';
import { v4 as createUuid } from 'uuid';

export class FakeFileSystem implements FileSystem {
  readonly contentsByPath = new Map<string, Uint8Array<ArrayBuffer>>();

  getUri = (path: string): string => `file:///documents/${path}`;

  getBlob = (path: string): Blob => new Blob([this.readFile(path)]);

  getByteCount = (path: string): number => this.readFile(path).length;

  hasFile = (path: string): boolean => this.contentsByPath.has(path);

  listFiles = (directory: string): string[] =>
    [...this.contentsByPath.keys()]
      .filter((path) => path.startsWith(`${directory}/`))
      .map((path) => path.slice(directory.length + 1));

  readBytes = (path: string, offset: number, byteCount: number): Uint8Array =>
    this.readFile(path).slice(offset, offset + byteCount);

  appendBytes = (path: string, bytes: Uint8Array): void => {
    const previous = this.contentsByPath.get(path) ?? new Uint8Array();
    const content = new Uint8Array(previous.length + bytes.length);
    content.set(previous);
    content.set(bytes, previous.length);
    this.setContent(path, content);
  };

  moveFile = (sourcePath: string, destinationPath: string): void => {
    const content = this.readFile(sourcePath);
    this.deleteFile(sourcePath);
    this.setContent(destinationPath, content);
  };

  deleteFile = (path: string): void => this.setContent(path, undefined);

  deleteDirectory = (directory: string): void => {
    this.listFiles(directory).forEach((path) => this.deleteFile(`${directory}/${path}`));
  };

  readFile(path: string): Uint8Array<ArrayBuffer> {
    const content = this.contentsByPath.get(path);
    if (!content) {
      throw new Error(`File ${path} does not exist`);
    }
    return content;
  }

  /** Stores `content` where a picker would, and returns its path. */
  createTemporaryFile(content: Uint8Array): string {
    const path = `${TEMPORARY_DIRECTORY}/${createUuid()}`;
    this.appendBytes(path, content);
    return path;
  }

  protected setContent(path: string, content: Uint8Array<ArrayBuffer> | undefined): void {
    if (content) {
      this.contentsByPath.set(path, content);
    } else {
      this.contentsByPath.delete(path);
    }
  }
}
