import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';

import { type FileSystem, TEMPORARY_DIRECTORY } from '../services/FileSystem';

function getFile(path: string): File {
  return new File(Paths.document, path);
}

function prepareDestination(path: string): File {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function listRelativePaths(directory: Directory): string[] {
  return (directory.exists ? directory.list() : []).flatMap((entry) =>
    entry instanceof Directory ? listRelativePaths(entry).map((path) => `${entry.name}/${path}`) : entry.name,
  );
}

function deleteEntry(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete();
  }
}

/** Moves a file that a native library wrote to its cache into TEMPORARY_DIRECTORY, and returns its path. */
export function moveToTemporaryDirectory(uri: string): string {
  const source = new File(uri);
  const path = `${TEMPORARY_DIRECTORY}/${randomUUID()}${source.extension}`;
  source.moveSync(prepareDestination(path));
  return path;
}

export const expoFileSystem: FileSystem = {
  getUri: (path) => getFile(path).uri,
  getBlob: getFile,
  getByteCount: (path) => getFile(path).size,
  hasFile: (path) => getFile(path).exists,
  listFiles: (directory) => listRelativePaths(new Directory(Paths.document, directory)),
  readBytes: (path, offset, byteCount) => {
    const handle = getFile(path).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return handle.readBytes(byteCount);
    } finally {
      handle.close();
    }
  },
  appendBytes: (path, bytes) => {
    const file = getFile(path);
    if (!file.exists) {
      file.create({ intermediates: true });
    }
    file.write(bytes, { append: true });
  },
  moveFile: (sourcePath, destinationPath) =>
    getFile(sourcePath).moveSync(prepareDestination(destinationPath), { overwrite: true }),
  deleteFile: (path) => deleteEntry(getFile(path)),
  deleteDirectory: (directory) => deleteEntry(new Directory(Paths.document, directory)),
};
