import type { CatalogIndex, CatalogUpdate, PatternSummary } from '@crochet/contracts';

import type { BundledCatalog } from '../../services/BundledCatalog';
import { Emitter } from '../../services/Emitter';
import type { KeyValueStorage } from '../../services/KeyValueStorage';

/**
 * The published catalog: the app's bundle, and on top of it what the server has sent since.
 * Chunks are read only by `listPatterns`, so that start-up parses nothing but the index.
 */
export class CatalogStore {
  private readonly changes = new Emitter();
  /** A stored index relies on the chunks of one bundle, so an app update with another bundle ignores it. */
  private readonly indexStorageKey: string;
  private index: CatalogIndex;
  private downloadedChunks: CatalogUpdate['chunks'] = {};
  private patterns: readonly PatternSummary[] | undefined;

  constructor(
    private readonly bundledCatalog: BundledCatalog,
    private readonly storage: KeyValueStorage,
  ) {
    this.indexStorageKey = `index/${bundledCatalog.index.key}`;
    this.index = (this.readValue(this.indexStorageKey) as CatalogIndex | undefined) ?? bundledCatalog.index;
  }

  readonly subscribe = this.changes.subscribe;

  getIndex = (): CatalogIndex => this.index;

  /** Returns every published pattern, newest first. */
  listPatterns = (): readonly PatternSummary[] => {
    this.patterns ??= this.index.chunkKeys.flatMap((chunkKey) => this.readChunk(chunkKey));
    return this.patterns;
  };

  listKnownKeys(): string[] {
    return [this.index.key, ...new Set([...this.index.chunkKeys, ...this.bundledCatalog.index.chunkKeys])];
  }

  /** Applies the response to `listKnownKeys`. If storage is full it throws, and the update lasts until the app exits. */
  applyUpdate({ index, chunks }: CatalogUpdate): void {
    if (index === null) {
      return;
    }
    this.index = index;
    this.downloadedChunks = { ...this.downloadedChunks, ...chunks };
    this.patterns = undefined;
    this.changes.emit();
    this.writeToStorage();
  }

  /** The order of the writes leaves a complete catalog after an interruption at any point. */
  private writeToStorage(): void {
    for (const [chunkKey, chunk] of Object.entries(this.downloadedChunks)) {
      this.storage.set(chunkKey, JSON.stringify(chunk));
    }
    this.storage.set(this.indexStorageKey, JSON.stringify(this.index));
    this.downloadedChunks = {};
    this.storage
      .getAllKeys()
      .filter((key) => key !== this.indexStorageKey && !this.index.chunkKeys.includes(key))
      .forEach((key) => this.storage.remove(key));
  }

  private readChunk(chunkKey: string): PatternSummary[] {
    return (
      this.bundledCatalog.findChunk(chunkKey) ??
      this.downloadedChunks[chunkKey] ??
      (this.readValue(chunkKey) as PatternSummary[] | undefined) ??
      []
    );
  }

  /** Stored values were validated when they were downloaded. */
  private readValue(key: string): unknown {
    const json = this.storage.getString(key);
    return json === undefined ? undefined : JSON.parse(json);
  }
}
