import type { Pattern } from '@crochet/pattern';

import { useServices } from './useServices';
import { useStores } from './useStores';

/** Returns a function that adds a pattern to "My patterns" and confirms it. */
export function useSavePattern(): (pattern: Pattern) => void {
  const { toasts } = useServices();
  const { recordStore } = useStores();
  return (pattern) => {
    recordStore.saveRecord('pattern', pattern.id, pattern);
    toasts.showSuccess('Saved to My patterns');
  };
}
