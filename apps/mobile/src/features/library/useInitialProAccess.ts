import { hasProAccess } from '@crochet/contracts';
import { useState } from 'react';

import { useEntitlement } from '../../hooks/useEntitlement';

/** Returns whether the user had Pro when the screen mounted, so that a purchase does not reorder an open list. */
export function useInitialProAccess(): boolean {
  const { tier } = useEntitlement();
  const [hasPro] = useState(hasProAccess(tier));
  return hasPro;
}
