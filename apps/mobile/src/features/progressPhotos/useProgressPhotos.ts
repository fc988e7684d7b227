import type { TypedRecord } from '@crochet/contracts';
import { useMemo } from 'react';

import { useRecords } from '../../hooks/useRecords';

export type ProgressPhoto = TypedRecord<'progressPhoto'>;

/** Returns the project's photos, oldest first. */
export function useProgressPhotos(projectId: string): ProgressPhoto[] {
  const photos = useRecords('progressPhoto', projectId);
  return useMemo(
    () => [...photos].sort((first, second) => Date.parse(first.data.takenAt) - Date.parse(second.data.takenAt)),
    [photos],
  );
}
