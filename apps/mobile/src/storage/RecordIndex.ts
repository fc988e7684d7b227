const KEY_PREFIX = 'record/';

/** Returns the kinds that have a record among `storageKeys`. */
export function listStoredKinds(storageKeys: readonly string[]): string[] {
  const kinds = storageKeys
    .filter((key) => key.startsWith(KEY_PREFIX))
    .map((key) => key.slice(KEY_PREFIX.length, key.indexOf('/', KEY_PREFIX.length)));
  return [...new Set(kinds)];
}

/**
 * Locates the records of one kind without reading their values.
 * A storage key has the form `record/KIND/ID/PARENT_ID`, where PARENT_ID is empty for a top-level record.
 */
export class RecordIndex {
  private readonly keyPrefix: string;
  private readonly keysById = new Map<string, string>();
  private readonly idsByParentId = new Map<string, Set<string>>();

  constructor(kind: string, storageKeys: readonly string[]) {
    this.keyPrefix = `${KEY_PREFIX}${kind}/`;
    for (const key of storageKeys) {
      if (key.startsWith(this.keyPrefix)) {
        const separatorIndex = key.lastIndexOf('/');
        this.addRecord(key.slice(this.keyPrefix.length, separatorIndex), key.slice(separatorIndex + 1));
      }
    }
  }

  getKey(id: string): string | undefined {
    return this.keysById.get(id);
  }

  formatKey(id: string, parentId: string): string {
    return `${this.keyPrefix}${id}/${parentId}`;
  }

  listIds(parentId?: string): string[] {
    return [...(parentId === undefined ? this.keysById.keys() : (this.idsByParentId.get(parentId) ?? []))];
  }

  /** Indexes a record and returns its storage key. */
  addRecord(id: string, parentId: string): string {
    const key = this.formatKey(id, parentId);
    this.idsByParentId.set(parentId, (this.idsByParentId.get(parentId) ?? new Set<string>()).add(id));
    this.keysById.set(id, key);
    return key;
  }
}
