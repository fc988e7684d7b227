const KEY_PREFIX = 'record/';

function addToGroup(groups: Map<string, string[]>, groupName: string, key: string): void {
  const group = groups.get(groupName);
  if (group) {
    group.push(key);
  } else {
    groups.set(groupName, [key]);
  }
}

/** Ignores the keys that are not those of records. */
export function groupKeysByKind(storageKeys: readonly string[]): Map<string, string[]> {
  const keysByKind = new Map<string, string[]>();
  for (const key of storageKeys) {
    if (key.startsWith(KEY_PREFIX)) {
      addToGroup(keysByKind, key.slice(KEY_PREFIX.length, key.indexOf('/', KEY_PREFIX.length)), key);
    }
  }
  return keysByKind;
}

/** `parentId` is empty for a top-level record. */
export function formatRecordKey(kind: string, id: string, parentId: string): string {
  return `${KEY_PREFIX}${kind}/${id}/${parentId}`;
}

export function lacksParentId(key: string): boolean {
  return key.endsWith('/');
}

/** Locates the records of one kind without reading their values. Each lookup table is built on first use. */
export class RecordIndex {
  private keysById: Map<string, string> | undefined;
  private keysByParentId: Map<string, string[]> | undefined;

  constructor(
    private readonly kind: string,
    private readonly keys: string[],
  ) {}

  getKey(id: string): string | undefined {
    if (!this.keysById) {
      this.keysById = new Map();
      this.keys.forEach((key) => this.indexById(key));
    }
    return this.keysById.get(id);
  }

  listKeys(parentId?: string): readonly string[] {
    if (parentId === undefined) {
      return this.keys;
    }
    if (!this.keysByParentId) {
      this.keysByParentId = new Map();
      this.keys.forEach((key) => this.indexByParentId(key));
    }
    return this.keysByParentId.get(parentId) ?? [];
  }

  /** Indexes a new record and returns its storage key. */
  addRecord(id: string, parentId: string): string {
    const key = formatRecordKey(this.kind, id, parentId);
    this.keys.push(key);
    this.indexById(key);
    this.indexByParentId(key);
    return key;
  }

  private indexById(key: string): void {
    this.keysById?.set(key.slice(KEY_PREFIX.length + this.kind.length + 1, key.lastIndexOf('/')), key);
  }

  private indexByParentId(key: string): void {
    if (this.keysByParentId) {
      addToGroup(this.keysByParentId, key.slice(key.lastIndexOf('/') + 1), key);
    }
  }
}
