import type { RecordKind, TypedRecord } from '@crochet/contracts';
import { useMemo, useSyncExternalStore } from 'react';

import { sortByLastUpdate } from '../storage/sortByTime';
import { useStores } from './useStores';

/** Returns one record, and re-renders only when it changes. */
export function useRecord<Kind extends RecordKind>(kind: Kind, id: string): TypedRecord<Kind> | undefined {
  const { recordStore } = useStores();
  return useSyncExternalStore(recordStore.subscribe, () => recordStore.getRecord(kind, id));
}

/** Returns the records of `kind`, or only the children of `parentId`, and re-renders only when one of them changes. */
export function useRecords<Kind extends RecordKind>(kind: Kind, parentId?: string): readonly TypedRecord<Kind>[] {
  const { recordStore } = useStores();
  return useSyncExternalStore(recordStore.subscribe, () => recordStore.listRecords(kind, parentId));
}

/** Returns the records of `kind`, with the one that was updated last at the front. */
export function useRecentRecords<Kind extends RecordKind>(kind: Kind): readonly TypedRecord<Kind>[] {
  const records = useRecords(kind);
  return useMemo(() => sortByLastUpdate(records), [records]);
}
