import { type Entitlement, getCachedTier } from '@crochet/contracts';
import { useSyncExternalStore } from 'react';

import { useAuthState } from './useAccount';
import { useServices } from './useServices';

/** Returns the entitlement that applies now. Its `tier` is the input of the rules in `@crochet/contracts`. */
export function useEntitlement(): Entitlement {
  const { clock, appLifecycle } = useServices();
  const { user } = useAuthState();
  const tier = useSyncExternalStore(appLifecycle.subscribe, () =>
    user ? getCachedTier(user, clock.getTime()) : 'free',
  );
  return { tier, proExpiresAt: user?.proExpiresAt ?? null, subscription: user?.subscription };
}
