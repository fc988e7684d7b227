import { hasProAccess } from '@crochet/contracts';

import { useAuthState } from '../../hooks/useAccount';
import { useEntitlement } from '../../hooks/useEntitlement';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useStoredValue } from '../../hooks/useStoredValue';
import { HAS_AI_CONSENT } from './aiConsent';

/** Returns whether the app may send an AI request that the user has not asked for, since it would open no screen. */
export function useCanRequestAutomatically(): boolean {
  const isOnline = useIsOnline();
  const { status } = useAuthState();
  const { tier } = useEntitlement();
  const [hasConsent] = useStoredValue(HAS_AI_CONSENT);
  return isOnline && hasConsent && (status === 'local' ? hasProAccess(tier) : status === 'signedIn');
}
