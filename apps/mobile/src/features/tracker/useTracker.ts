import type { TypedRecord } from '@crochet/contracts';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useIsForeground } from '../../hooks/useIsForeground';
import { useServices } from '../../hooks/useServices';
import { useWorkTimer } from '../workSessions/useWorkTimer';
import { type Cursor, getSectionCopyKey } from './position/cursor';
import { findCursor, type ProjectProgress } from './position/projectProgress';
import { isSameSectionCopy, type SectionCopyKey } from './position/sectionCopies';
import { type Counting, useCounting } from './useCounting';
import { useConvertedProjectProgress } from './useProjectProgress';

export interface TrackerState extends ProjectProgress {
  /** The one of `cursors` that is shown. */
  cursor: Cursor;
  /** True while the project is active and its tracker is in the foreground. */
  isWorking: boolean;
  counting: Counting;
  selectSectionCopy: (cursor: Cursor) => void;
}

/** Resolves the position to show. While the user works, it runs the timer and keeps the screen on. */
export function useTracker(project: TypedRecord<'project'>, sectionCopyKey: SectionCopyKey | undefined): TrackerState {
  const navigation = useNavigation();
  const { keepAwake } = useServices();
  const isAppInForeground = useIsForeground();
  const isWorking = useIsFocused() && isAppInForeground && project.data.status === 'active';
  const progress = useConvertedProjectProgress(project.id);
  const cursor = (sectionCopyKey && findCursor(progress.cursors, sectionCopyKey)) ?? progress.latestCursor;
  const recordMove = useWorkTimer(project.id, cursor, isWorking);

  useEffect(() => (isWorking ? keepAwake.acquireLock() : undefined), [isWorking, keepAwake]);

  function selectSectionCopy(selectedCursor: Cursor): void {
    const key = getSectionCopyKey(selectedCursor);
    if (!sectionCopyKey || !isSameSectionCopy(key, sectionCopyKey)) {
      navigation.setParams({ sectionCopyKey: key });
    }
  }

  const counting = useCounting(project.id, cursor, (origin, destination) => {
    recordMove(origin, destination);
    // Otherwise a tap on another device could switch the section copy between two taps here.
    selectSectionCopy(destination);
  });
  return { ...progress, cursor, isWorking, counting, selectSectionCopy };
}
