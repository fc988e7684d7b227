import { useNavigation } from '@react-navigation/native';

import { useRecord } from '../../hooks/useRecords';
import { type Cursor, getSectionCopyKey } from './position/cursor';
import { usePositionStore } from './usePositionStore';

/** Returns a function that makes an undoable jump and shows the tracker, or `null` while the project is not active. */
export function useJump(projectId: string): ((destination: Cursor) => void) | null {
  const navigation = useNavigation();
  const positionStore = usePositionStore(projectId);
  const isActive = useRecord('project', projectId)?.data.status === 'active';

  function jumpTo(destination: Cursor): void {
    positionStore.saveJump(destination);
    navigation.navigate('Tracker', { projectId, sectionCopyKey: getSectionCopyKey(destination) }, { pop: true });
  }

  return isActive ? jumpTo : null;
}
