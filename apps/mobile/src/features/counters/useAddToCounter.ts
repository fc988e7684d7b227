import type { TypedRecord } from '@crochet/contracts';

import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';

/** Returns a function that adds `amount` to the counter, stopping at 0. */
export function useAddToCounter(counter: TypedRecord<'counter'>): (amount: number) => void {
  const { haptics } = useServices();
  const { recordStore } = useStores();
  return (amount) => {
    // The stored value, so that two taps within one frame count twice.
    const { value } = (recordStore.getRecord('counter', counter.id) ?? counter).data;
    recordStore.updateRecord('counter', counter.id, { value: Math.max(0, value + amount) });
    haptics.playFeedback('light');
  };
}
