import type { RecordEnvelope } from '@crochet/contracts';

import { createConflictCopy, isLaterVersion } from '../storage/conflictCopies';
import type { RecordContent } from '../storage/RecordStore';
import { hasSameData, isUnsent, type RecordVersion, type StoredEnvelope } from '../storage/storedRecord';

export interface MergeResult {
  /** Omitted when the local record stays as it is. */
  merged?: StoredEnvelope;
  conflictCopy?: RecordContent;
}

/** Merges a version from the server into the local record. The later version wins. */
export function mergeRecord(local: StoredEnvelope | undefined, remote: RecordEnvelope): MergeResult {
  // The replies of a pull and a push can arrive in either order.
  if (local && !isLaterVersion(remote, local.serverVersion)) {
    return {};
  }
  if (!local || !hasUnsentEdit(local)) {
    return { merged: adoptRecord(local, remote) };
  }
  const isLocalWinner = isLaterVersion(local, remote);
  const merged = isLocalWinner ? { ...local, serverVersion: getVersion(remote) } : adoptRecord(local, remote);
  // A version that this device wrote is the local edit itself, or one that it replaced.
  if (remote.deviceId === local.deviceId) {
    return { merged };
  }
  return {
    merged,
    conflictCopy: isLocalWinner ? createConflictCopy(remote, local) : createConflictCopy(local, remote),
  };
}

/** Merges the server's answer to the push of `sent`. */
export function mergePushResult(
  local: StoredEnvelope | undefined,
  sent: StoredEnvelope,
  { status, record }: { status: 'stored' | 'unchanged'; record: RecordEnvelope },
): MergeResult {
  const isReplay = status === 'unchanged' && !isLaterVersion(record, sent.serverVersion);
  // The server's version is final even if it is earlier, since the server clamps a timestamp in the future.
  return local === sent && (status === 'stored' || isReplay)
    ? { merged: adoptRecord(local, record) }
    : mergeRecord(local, record);
}

/** A record that is queued only because `syncEpoch` changed has no edit. */
function hasUnsentEdit(local: StoredEnvelope): boolean {
  return isUnsent(local) && isLaterVersion(local, local.serverVersion);
}

function adoptRecord(local: StoredEnvelope | undefined, remote: RecordEnvelope): StoredEnvelope {
  const revision = local?.localRevision ?? 0;
  return {
    ...remote,
    // Keeping the object keeps what screens have derived from it.
    data: local && hasSameData(local, remote) ? local.data : remote.data,
    localRevision: revision,
    acknowledgedRevision: revision,
    serverVersion: getVersion(remote),
  };
}

function getVersion({ updatedAt, deviceId }: RecordVersion): RecordVersion {
  return { updatedAt, deviceId };
}
