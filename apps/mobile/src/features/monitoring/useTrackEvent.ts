import { useCallback } from 'react';

import { useAccountManager } from '../../hooks/useAccount';
import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';
import type { AnalyticsEvent } from '../../services/Monitoring';
import { IS_ANALYTICS_ENABLED } from './monitoringPreferences';

/** Returns a stable function that sends an event, if the user is signed in and has not turned analytics off. */
export function useTrackEvent(): (event: AnalyticsEvent) => void {
  const { analytics } = useServices();
  const { authSession } = useAccountManager();
  const { deviceValueStore } = useStores();
  return useCallback(
    (event) => {
      if (authSession.getState().status === 'signedIn' && deviceValueStore.getValue(IS_ANALYTICS_ENABLED)) {
        analytics?.trackEvent(event);
      }
    },
    [analytics, authSession, deviceValueStore],
  );
}
