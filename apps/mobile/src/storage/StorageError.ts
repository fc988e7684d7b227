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
