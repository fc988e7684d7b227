import { useLayoutEffect } from 'react';

import { useAuthState } from '../../hooks/useAccount';
import { useServices } from '../../hooks/useServices';
import { useDeviceValue } from '../../hooks/useStoredValue';
import { IS_CRASH_REPORTING_ENABLED } from './monitoringPreferences';

/** Reports crashes while the user is signed in and has not turned reports off. Render it before the error boundary. */
export function CrashReporting(): null {
  const { crashReporter } = useServices();
  const [isEnabled] = useDeviceValue(IS_CRASH_REPORTING_ENABLED);
  const isAllowed = useAuthState().status === 'signedIn' && isEnabled;
  // A layout effect runs before the boundary reports an error of the first render.
  useLayoutEffect(() => (isAllowed ? crashReporter?.startReporting() : undefined), [crashReporter, isAllowed]);
  return null;
}
