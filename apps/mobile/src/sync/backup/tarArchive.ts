// The ustar format, limited to regular files. It needs no checksum of the content and no compression, so an archive
// of any size is written and read one chunk at a time.
import type { FileSystem } from '../../services/FileSystem';
import { BackupError } from './BackupError';

const BLOCK_BYTES = 512;
const CHUNK_BYTES = 4 * 1024 * 1024;
const SPACE_CODE = 32;

const HEADER_FIELDS = {
  name: { start: 0, end: 100 },
  mode: { start: 100, end: 108 },
  size: { start: 124, end: 136 },
  modificationTime: { start: 136, end: 148 },
  checksum: { start: 148, end: 156 },
  type: { start: 156, end: 157 },
  magic: { start: 257, end: 263 },
  version: { start: 263, end: 265 },
};
type HeaderField = keyof typeof HEADER_FIELDS;

/** A range of bytes in a file. */
export interface FileRange {
  path: string;
  offset: number;
  byteCount: number;
}

export class TarWriter {
  constructor(
    private readonly files: FileSystem,
    private readonly path: string,
    private readonly time: number,
  ) {
    files.deleteFile(path);
  }

  addJson(name: string, value: unknown): void {
    const bytes = new TextEncoder().encode(JSON.stringify(value));
    this.addEntry(name, bytes.length, () => this.files.appendBytes(this.path, bytes));
  }

  addFile(name: string, path: string): void {
    const byteCount = this.files.getByteCount(path);
    this.addEntry(name, byteCount, () => appendRange(this.files, { path, offset: 0, byteCount }, this.path));
  }

  finishArchive(): void {
    this.files.appendBytes(this.path, new Uint8Array(2 * BLOCK_BYTES));
  }

  private addEntry(name: string, byteCount: number, appendContent: () => void): void {
    this.files.appendBytes(this.path, createHeader(name, byteCount, this.time));
    appendContent();
    const paddingBytes = roundUpToBlock(byteCount) - byteCount;
    if (paddingBytes > 0) {
      this.files.appendBytes(this.path, new Uint8Array(paddingBytes));
    }
  }
}

/** Returns the content range of each entry, by name. Reads only the headers. */
export function readTarEntries(files: FileSystem, path: string): Map<string, FileRange> {
  const archiveBytes = files.getByteCount(path);
  const entries = new Map<string, FileRange>();
  let offset = 0;
  while (offset + BLOCK_BYTES <= archiveBytes) {
    const header = files.readBytes(path, offset, BLOCK_BYTES);
    if (header.every((byte) => byte === 0)) {
      return entries;
    }
    const byteCount = parseInt(readField(header, 'size'), 8);
    if (parseInt(readField(header, 'checksum'), 8) !== computeChecksum(header) || !(byteCount >= 0)) {
      throw new BackupError('invalid_backup');
    }
    entries.set(readField(header, 'name'), { path, offset: offset + BLOCK_BYTES, byteCount });
    offset += BLOCK_BYTES + roundUpToBlock(byteCount);
  }
  throw new BackupError(entries.size === 0 ? 'invalid_backup' : 'truncated_backup');
}

export function appendRange(files: FileSystem, { path, offset, byteCount }: FileRange, destinationPath: string): void {
  for (let start = 0; start < byteCount; start += CHUNK_BYTES) {
    files.appendBytes(destinationPath, files.readBytes(path, offset + start, Math.min(CHUNK_BYTES, byteCount - start)));
  }
}

function createHeader(name: string, byteCount: number, time: number): Uint8Array {
  const header = new Uint8Array(BLOCK_BYTES);
  writeField(header, 'name', name);
  writeNumber(header, 'mode', 0o644);
  writeNumber(header, 'size', byteCount);
  writeNumber(header, 'modificationTime', Math.floor(time / 1000));
  writeField(header, 'type', '0');
  writeField(header, 'magic', 'ustar');
  writeField(header, 'version', '00');
  writeNumber(header, 'checksum', computeChecksum(header));
  return header;
}

/** The sum of the header's bytes, with the checksum field counted as spaces. */
function computeChecksum(header: Uint8Array): number {
  const { start, end } = HEADER_FIELDS.checksum;
  return header.reduce((sum, byte, index) => sum + (index >= start && index < end ? SPACE_CODE : byte), 0);
}

function writeNumber(header: Uint8Array, field: HeaderField, value: number): void {
  const { start, end } = HEADER_FIELDS[field];
  writeField(header, field, value.toString(8).padStart(end - start - 1, '0'));
}

/** Throws a RangeError if `text` exceeds the field. */
function writeField(header: Uint8Array, field: HeaderField, text: string): void {
  const { start, end } = HEADER_FIELDS[field];
  header.subarray(start, end).set(new TextEncoder().encode(text));
}

function readField(header: Uint8Array, field: HeaderField): string {
  const { start, end } = HEADER_FIELDS[field];
  return String.fromCharCode(...header.subarray(start, end).filter((byte) => byte !== 0));
}

function roundUpToBlock(byteCount: number): number {
  return Math.ceil(byteCount / BLOCK_BYTES) * BLOCK_BYTES;
}
