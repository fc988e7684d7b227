import type { Toasts } from '../services/Toasts';
import type { StorageErrorCode, StorageErrorHandler } from '../storage/StorageError';
import { getErrorMessage } from './getErrorMessage';

/** Shows every failed write. Other errors can affect hundreds of records at once, so each is shown once a launch. */
export function createStorageErrorHandler(toasts: Toasts): StorageErrorHandler {
  const shownCodes = new Set<StorageErrorCode>();
  return (error) => {
    if (error.code === 'write_failed' || !shownCodes.has(error.code)) {
      shownCodes.add(error.code);
      toasts.showError(getErrorMessage(error));
    }
  };
}
