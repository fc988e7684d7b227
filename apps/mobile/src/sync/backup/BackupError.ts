export type BackupErrorCode = 'invalid_backup' | 'truncated_backup' | 'unsupported_backup_version';

export class BackupError extends Error {
  override readonly name = 'BackupError';

  constructor(
    readonly code: BackupErrorCode,
    cause?: unknown,
  ) {
    super(`Reading the backup failed with ${code}`, { cause });
  }
}
