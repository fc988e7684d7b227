export type StorageErrorCode = 'invalid_value' | 'unsupported_version' | 'write_failed';

export class StorageError extends Error {
  constructor(
    readonly code: StorageErrorCode,
    readonly key: string,
    cause?: unknown,
  ) {
    super(`${code} for storage key ${key}`, { cause });
  }
}

export type StorageErrorHandler = (error: StorageError) => void;

/** Returns whether `write` succeeded. A failure goes to `onError` as `write_failed`. */
export function tryWrite(key: string, write: () => void, onError: StorageErrorHandler): boolean {
  try {
    write();
    return true;
  } catch (error) {
    onError(new StorageError('write_failed', key, error));
    return false;
  }
}
