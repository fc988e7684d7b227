import { useServices } from '../../hooks/useServices';
import type { HapticFeedback } from '../../services/Haptics';
import { useTrackEvent } from '../monitoring/useTrackEvent';
import { type Cursor, isComplete } from './position/cursor';
import { advanceCursor, moveToRow } from './position/moves';
import { usePositionStore } from './usePositionStore';
import { useTapUnit } from './useTapUnit';

export interface Counting {
  advance: () => void;
  changeRow: (offset: 1 | -1) => void;
  jumpTo: (destination: Cursor) => void;
  undo: () => void;
}

/**
 * Returns the moves of the section copy that `shownCursor` is in. Each move starts from the stored position, so two
 * taps within one frame count twice.
 */
export function useCounting(
  projectId: string,
  shownCursor: Cursor,
  onMove: (origin: Cursor, destination: Cursor) => void,
): Counting {
  const { haptics } = useServices();
  const positionStore = usePositionStore(projectId);
  const [tapUnit] = useTapUnit();
  const trackEvent = useTrackEvent();

  function applyMove(saveMove: (origin: Cursor) => Cursor | null): void {
    const origin = positionStore.reloadCursor(shownCursor);
    const destination = saveMove(origin);
    if (destination) {
      haptics.playFeedback(getFeedback(origin, destination));
      onMove(origin, destination);
      const rowOffset = destination.workedRowIndex - origin.workedRowIndex;
      if (rowOffset !== 0) {
        trackEvent({ name: 'project_row_changed', direction: rowOffset > 0 ? 'forward' : 'backward' });
      }
    }
  }

  return {
    advance: () => applyMove((origin) => positionStore.saveCursor(advanceCursor(origin, tapUnit))),
    changeRow: (offset) =>
      applyMove((origin) => positionStore.saveJump(moveToRow(origin, origin.workedRowIndex + offset))),
    jumpTo: (destination) => applyMove(() => positionStore.saveJump(destination)),
    undo: () => applyMove((origin) => positionStore.undoMove(origin, tapUnit)),
  };
}

function getFeedback(origin: Cursor, destination: Cursor): HapticFeedback {
  if (isComplete(destination)) {
    return 'success';
  }
  return origin.workedRowIndex === destination.workedRowIndex ? 'light' : 'medium';
}
