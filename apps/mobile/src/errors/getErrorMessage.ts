import { ApiError } from '@crochet/contracts';
import { PatternError } from '@crochet/pattern';

import { ConnectionError } from '../api/ConnectionError';
import { BillingError, type BillingErrorCode } from '../services/Billing';
import { StorageError, type StorageErrorCode } from '../storage/StorageError';
import { BackupError, type BackupErrorCode } from '../sync/backup/BackupError';
import { PATTERN_MESSAGES } from './patternMessages';
import { API_MESSAGES, CONNECTION_MESSAGES } from './requestMessages';

const GENERAL_MESSAGE = 'Something went wrong. Please try again.';

const STORAGE_MESSAGES: Record<StorageErrorCode, string> = {
  invalid_value: 'One saved item could not be opened',
  unsupported_version: 'Update the app to see everything',
  write_failed: 'Not saved. Free up some storage',
};

const BACKUP_MESSAGES: Record<BackupErrorCode, string> = {
  invalid_backup: 'That is not an export from this app. Look for a file whose name starts with “crochet-backup”.',
  truncated_backup: 'That file is incomplete. Download or copy it again.',
  unsupported_backup_version: 'That file comes from a newer version. Update the app, and try again.',
};

const BILLING_MESSAGES: Record<BillingErrorCode, string> = {
  store_unavailable: 'Your app store is not answering. Check that you are online and signed in to it.',
  purchase_failed: 'The store could not complete the purchase. Please try again.',
};

/** Returns the text that the user reads for `error`. Every coded error is mapped here. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof StorageError) {
    return STORAGE_MESSAGES[error.code];
  }
  if (error instanceof PatternError) {
    return PATTERN_MESSAGES[error.code];
  }
  if (error instanceof BackupError) {
    return BACKUP_MESSAGES[error.code];
  }
  if (error instanceof BillingError) {
    return BILLING_MESSAGES[error.code];
  }
  if (error instanceof ConnectionError) {
    return CONNECTION_MESSAGES[error.code];
  }
  if (error instanceof ApiError) {
    return API_MESSAGES[error.code] ?? GENERAL_MESSAGE;
  }
  return GENERAL_MESSAGE;
}
