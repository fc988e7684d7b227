import { createConflictCopy, isLaterVersion } from './conflictCopies';
import { addDocument, type StorageServices, type Stores } from './openStores';

/**
 * Moves what the server does not have: unsent records and photos, documents and drafts.
 * It is idempotent, so an interrupted move is completed by running it again.
 */
export function moveDeviceOnlyData({ storage, files }: StorageServices, source: Stores, target: Stores): void {
  copyUnsentRecords(source, target);
  target.accountValueStore.mergeValues(storage.openStorage(source.instanceId));
  for (const storageKey of source.photoStore.listKeys(['pending', 'unverified', 'draft'])) {
    const path = source.photoStore.getPath(storageKey);
    if (path !== undefined) {
      target.photoStore.addPhoto(storageKey, path, source.photoStore.getState(storageKey));
    }
  }
  for (const name of files.listFiles(source.documentDirectory)) {
    addDocument(files, target, name, `${source.documentDirectory}/${name}`);
  }
}

function copyUnsentRecords(source: Stores, { envelopeStore, recordStore }: Stores): void {
  const winners = [...source.envelopeStore.iterateUnsent()].map((incoming) => {
    const existing = envelopeStore.getEnvelope(incoming.kind, incoming.id);
    if (!existing) {
      return incoming;
    }
    const [winner, loser] = isLaterVersion(incoming, existing) ? [incoming, existing] : [existing, incoming];
    const copy = createConflictCopy(loser, winner);
    recordStore.addMissingContents(copy ? [copy] : []);
    return winner;
  });
  envelopeStore.writeEnvelopes(winners);
}
