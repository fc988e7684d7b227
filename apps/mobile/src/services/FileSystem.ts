/** Holds picked files and partial downloads. It is emptied at each launch. */
export const TEMPORARY_DIRECTORY = 'temporary';

/**
 * The app's durable files. Every path is relative, since iOS changes the absolute path at each update.
 * Writing and moving create the missing parent directories.
 */
export interface FileSystem {
  /** Returns a URI for an image view or a native library. Never store it. */
  getUri: (path: string) => string;
  /** Returns the file as a part for `FormData`. */
  getBlob: (path: string) => Blob;
  getByteCount: (path: string) => number;
  hasFile: (path: string) => boolean;
  /** Returns the files at any depth, relative to `directory`, which may be missing. */
  listFiles: (directory: string) => string[];
  readBytes: (path: string, offset: number, byteCount: number) => Uint8Array;
  /** Creates the file if it is missing. */
  appendBytes: (path: string, bytes: Uint8Array) => void;
  /** Replaces any file at `destinationPath`. */
  moveFile: (sourcePath: string, destinationPath: string) => void;
  /** Does nothing if the file is missing. */
  deleteFile: (path: string) => void;
  deleteDirectory: (directory: string) => void;
}
