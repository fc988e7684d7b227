import type { Readable } from 'node:stream';

/** Both offsets are inclusive. */
export interface ByteRange {
  start: number;
  end: number;
}

export interface FileContent {
  bytes: Buffer;
  contentType: string;
}

/** Immutable files. A storage key is a relative path that the server generates, never text from a request. */
export interface MediaStorage {
  /** Resolves once the file is durable. */
  writeFile(storageKey: string, content: FileContent): Promise<void>;
  /** Returns `undefined` if the file does not exist. */
  readFile(storageKey: string, range?: ByteRange): Promise<Readable | undefined>;
  /** Does nothing if the file does not exist. */
  deleteFile(storageKey: string): Promise<void>;
}
