import { getDataFields } from '@crochet/contracts';
import { formatCount } from '@crochet/pattern';

import { getErrorMessage } from '../../errors/getErrorMessage';
import type { StoredEnvelope } from '../../storage/storedRecord';
import type { SyncStatus } from '../../sync/SyncClient';

export interface SyncDescription {
  state: 'synced' | 'syncing' | 'offline' | 'failed' | 'rejected';
  title: string;
  description: string;
}

/** Returns a phrase such as "2 changes and 1 photo", or an empty string if everything has been sent. */
export function describeUnsentItems({ unsentRecordCount, unsentPhotoCount }: SyncStatus): string {
  return [
    unsentRecordCount > 0 && formatCount(unsentRecordCount, 'change'),
    unsentPhotoCount > 0 && formatCount(unsentPhotoCount, 'photo'),
  ]
    .filter(Boolean)
    .join(' and ');
}

export function describeSyncStatus(status: SyncStatus): SyncDescription {
  const { connection, rejectedRecords, uploadErrors } = status;
  const unsentItems = describeUnsentItems(status);
  const queueText = unsentItems
    ? `${unsentItems} saved on this device, waiting to be sent.`
    : 'Nothing is waiting to be sent.';
  if (connection === 'stopped') {
    return { state: 'offline', title: 'You are offline', description: queueText };
  }
  if (connection === 'failed') {
    return { state: 'failed', title: 'Cannot reach the server', description: `${queueText} We keep trying.` };
  }
  if (uploadErrors.length > 0) {
    const title = `${formatCount(uploadErrors.length, 'photo')} could not be uploaded`;
    return { state: 'failed', title, description: getErrorMessage(uploadErrors.at(-1)) };
  }
  if (status.isQuotaExceeded) {
    return {
      state: 'rejected',
      title: 'Your account is full',
      description: `${queueText} Deleting projects or patterns frees their space after a month.`,
    };
  }
  if (rejectedRecords.length > 0) {
    const title = `${formatCount(rejectedRecords.length, 'item')} only on this device`;
    const names = [...new Set(rejectedRecords.map(getRecordName))].join(', ');
    return {
      state: 'rejected',
      title,
      description: `Too large to sync, or not accepted: ${names}. Export your data to keep a copy. Everything else syncs.`,
    };
  }
  if (connection === 'connecting' || unsentItems) {
    return {
      state: 'syncing',
      title: 'Syncing',
      description: unsentItems ? `Sending ${unsentItems}.` : 'Looking for changes.',
    };
  }
  return { state: 'synced', title: 'Everything is synced', description: 'Your work is safe in your account.' };
}

function getRecordName(record: StoredEnvelope): string {
  const { title, name, pattern } = getDataFields(record);
  const recordName = title ?? name ?? getDataFields({ data: pattern }).title;
  return typeof recordName === 'string' ? `“${recordName}”` : 'an item without a name';
}
