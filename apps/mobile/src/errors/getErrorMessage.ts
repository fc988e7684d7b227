import { ApiError } from '@crochet/contracts';
import { PatternError } from '@crochet/pattern';

import { ConnectionError } from '../api/ConnectionError';
import { StorageError, type StorageErrorCode } from '../storage/StorageError';
import { PATTERN_MESSAGES } from './patternMessages';
import { API_MESSAGES, CONNECTION_MESSAGES } from './requestMessages';

const GENERAL_MESSAGE = 'Something went wrong. Please try again.';

const STORAGE_MESSAGES: Record<StorageErrorCode, string> = {
  invalid_value: 'One saved item could not be opened',
  write_failed: 'Not saved. Free up some storage',
};

/** Returns the text that the user reads for `error`. Every coded error is mapped here. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof StorageError) {
    return STORAGE_MESSAGES[error.code];
  }
  if (error instanceof PatternError) {
    return PATTERN_MESSAGES[error.code];
  }
  if (error instanceof ConnectionError) {
    return CONNECTION_MESSAGES[error.code];
  }
  if (error instanceof ApiError) {
    return API_MESSAGES[error.code] ?? GENERAL_MESSAGE;
  }
  return GENERAL_MESSAGE;
}
