import { getAlternatesKey, isDefaultValue, type ValueKey, type ValueStore } from './ValueStore';

/** Makes the first alternate the value of `key`. The previous value becomes the last alternate, unless it is empty. */
export function switchToAlternate<Value>(valueStore: ValueStore, key: ValueKey<Value>): void {
  const alternatesKey = getAlternatesKey(key);
  const previousValue = valueStore.getValue(key);
  const values = [
    ...valueStore.getValue(alternatesKey),
    ...(isDefaultValue(key, previousValue) ? [] : [previousValue]),
  ];
  const [nextValue = previousValue, ...alternates] = values;
  // In this order, an interruption can repeat a value but cannot lose one.
  valueStore.setValue(alternatesKey, values);
  valueStore.setValue(key, nextValue);
  valueStore.setValue(alternatesKey, alternates);
}
