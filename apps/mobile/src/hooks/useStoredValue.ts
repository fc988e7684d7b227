import { useCallback, useSyncExternalStore } from 'react';

import type { ValueKey } from '../storage/ValueStore';
import { useStores } from './useStores';

/** Like `useState`, for an unsynced value of the account that survives a restart. */
export function useStoredValue<Value>(key: ValueKey<Value>): [Value, (value: Value) => void] {
  const { accountValueStore } = useStores();
  const value = useSyncExternalStore(accountValueStore.subscribe, () => accountValueStore.getValue(key));
  const setValue = useCallback((next: Value) => accountValueStore.setValue(key, next), [accountValueStore, key]);
  return [value, setValue];
}
