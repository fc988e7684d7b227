import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';

import { useStores } from '../../hooks/useStores';
import type { RecordStore } from '../../storage/RecordStore';

/**
 * Returns `getSnapshot(recordStore)`, and re-renders when that changes. A screen without focus does not re-render until
 * it regains it, so a tap on the tracker renders nothing beneath it.
 */
export function useFocusedSnapshot<Snapshot>(getSnapshot: (recordStore: RecordStore) => Snapshot): Snapshot {
  const navigation = useNavigation();
  const { recordStore } = useStores();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const removeFocusListener = navigation.addListener('focus', onChange);
      const unsubscribe = recordStore.subscribe(() => {
        if (navigation.isFocused()) {
          onChange();
        }
      });
      return () => {
        removeFocusListener();
        unsubscribe();
      };
    },
    [navigation, recordStore],
  );
  return useSyncExternalStore(subscribe, () => getSnapshot(recordStore));
}
