import { type Dispatch, type SetStateAction, useCallback, useSyncExternalStore } from 'react';

import type { ValueKey, ValueStore } from '../storage/ValueStore';
import { useStores } from './useStores';

type ValueState<Value> = [Value, Dispatch<SetStateAction<Value>>];

/** Like `useState`, for an unsynced value of the account that survives a restart. */
export function useStoredValue<Value>(key: ValueKey<Value>): ValueState<Value> {
  return useValueState(useStores().accountValueStore, key);
}

/** Like `useStoredValue`, for a value that all accounts on the device share. */
export function useDeviceValue<Value>(key: ValueKey<Value>): ValueState<Value> {
  return useValueState(useStores().deviceValueStore, key);
}

function useValueState<Value>(valueStore: ValueStore, key: ValueKey<Value>): ValueState<Value> {
  const value = useSyncExternalStore(valueStore.subscribe, () => valueStore.getValue(key));
  const setValue = useCallback(
    (next: SetStateAction<Value>) =>
      valueStore.setValue(key, next instanceof Function ? next(valueStore.getValue(key)) : next),
    [valueStore, key],
  );
  return [value, setValue];
}
