import type { TypedRecord } from '@crochet/contracts';
import { useMemo } from 'react';

import { useRecords } from '../../hooks/useRecords';
import { sortOldestFirst } from '../../storage/sortByTime';

export type ProgressPhoto = TypedRecord<'progressPhoto'>;

/** Returns the project's photos, oldest first. */
export function useProgressPhotos(projectId: string): ProgressPhoto[] {
  const photos = useRecords('progressPhoto', projectId);
  return useMemo(() => sortOldestFirst(photos, ({ data }) => Date.parse(data.takenAt)), [photos]);
}
