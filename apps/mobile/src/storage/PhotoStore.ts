import { Emitter } from '../services/Emitter';
import type { FileSystem } from '../services/FileSystem';

const EXTENSION = '.jpg';

/**
 * `unverified` photos may be on the server already: they come from a backup, or the server was restored from one.
 * No record refers to a `draft` photo yet, so it is not uploaded.
 */
const PHOTO_STATES = ['uploaded', 'pending', 'unverified', 'draft'] as const;
export type PhotoState = (typeof PHOTO_STATES)[number];

/**
 * The account's photos on this device, as `photos/STATE/STORAGE_KEY.jpg`.
 * The directories are the upload queue, so a file and its state change in one atomic move.
 */
export class PhotoStore {
  private readonly changes = new Emitter();

  constructor(
    private readonly files: FileSystem,
    private readonly accountDirectory: string,
  ) {}

  readonly subscribe = this.changes.subscribe;

  /** Returns `undefined` if the photo is not on this device. */
  getState(storageKey: string): PhotoState | undefined {
    return PHOTO_STATES.find((state) => this.files.hasFile(this.formatPath(storageKey, state)));
  }

  getPath(storageKey: string): string | undefined {
    const state = this.getState(storageKey);
    return state && this.formatPath(storageKey, state);
  }

  listKeys(states: readonly PhotoState[] = PHOTO_STATES): string[] {
    return states
      .flatMap((state) => this.files.listFiles(this.formatDirectory(state)))
      .map((name) => name.slice(0, -EXTENSION.length));
  }

  listUnsentKeys(): string[] {
    return this.listKeys(['pending', 'unverified']);
  }

  /** Takes over the file at `sourcePath`. A key's content never changes, so an existing photo stays as it is. */
  addPhoto(storageKey: string, sourcePath: string, state: PhotoState = 'pending'): void {
    if (this.getState(storageKey)) {
      this.files.deleteFile(sourcePath);
    } else {
      this.files.moveFile(sourcePath, this.formatPath(storageKey, state));
      this.changes.emit();
    }
  }

  setState(storageKey: string, state: PhotoState): void {
    const previousState = this.getState(storageKey);
    if (previousState && previousState !== state) {
      this.files.moveFile(this.formatPath(storageKey, previousState), this.formatPath(storageKey, state));
      this.changes.emit();
    }
  }

  /** Queues the upload of a `draft` photo, and leaves any other as it is. */
  queueDraftPhoto(storageKey: string): void {
    if (this.files.hasFile(this.formatPath(storageKey, 'draft'))) {
      this.setState(storageKey, 'pending');
    }
  }

  deletePhoto(storageKey: string): void {
    PHOTO_STATES.forEach((state) => this.files.deleteFile(this.formatPath(storageKey, state)));
    this.changes.emit();
  }

  private formatDirectory(state: PhotoState): string {
    return `${this.accountDirectory}/photos/${state}`;
  }

  private formatPath(storageKey: string, state: PhotoState): string {
    return `${this.formatDirectory(state)}/${storageKey}${EXTENSION}`;
  }
}
