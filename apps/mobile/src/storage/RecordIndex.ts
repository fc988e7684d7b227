import type { RecordKind } from '@crochet/contracts';

/**
 * Locates the records of one kind without reading their values.
 * A storage key has the form `record/KIND/ID/PARENT_ID`, where PARENT_ID is empty for a top-level record.
 */
export class RecordIndex {
  private readonly keyPrefix: string;
  private readonly keysById = new Map<string, string>();
  private readonly idsByParentId = new Map<string, string[]>();

  constructor(kind: RecordKind, storageKeys: readonly string[]) {
    this.keyPrefix = `record/${kind}/`;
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

  listIds(parentId?: string): readonly string[] {
    return parentId === undefined ? [...this.keysById.keys()] : (this.idsByParentId.get(parentId) ?? []);
  }

  /** Indexes a new record and returns its storage key. */
  addRecord(id: string, parentId: string): string {
    const key = `${this.keyPrefix}${id}/${parentId}`;
    const siblingIds = this.idsByParentId.get(parentId) ?? [];
    siblingIds.push(id);
    this.idsByParentId.set(parentId, siblingIds);
    this.keysById.set(id, key);
    return key;
  }
}
