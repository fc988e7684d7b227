import type { ReactElement } from 'react';

import { useAuthState } from '../../hooks/useAccount';
import { useServices } from '../../hooks/useServices';
import { useDeviceValue } from '../../hooks/useStoredValue';
import { SwitchField } from '../../ui/SwitchField';
import { Caption } from '../../ui/Text';
import { IS_ANALYTICS_ENABLED, IS_CRASH_REPORTING_ENABLED } from './monitoringPreferences';

export function MonitoringSwitches(): ReactElement {
  const { analytics, crashReporter } = useServices();
  const { status } = useAuthState();
  const [isAnalyticsEnabled, setIsAnalyticsEnabled] = useDeviceValue(IS_ANALYTICS_ENABLED);
  const [isCrashReportingEnabled, setIsCrashReportingEnabled] = useDeviceValue(IS_CRASH_REPORTING_ENABLED);
  if (status === 'local') {
    return <Caption>Without an account, the app sends us no usage statistics or crash reports.</Caption>;
  }
  return (
    <>
      {analytics && (
        <SwitchField
          label="Share usage statistics"
          description="Which features you use. Never your patterns, notes, photos or e-mail address."
          value={isAnalyticsEnabled}
          onChange={setIsAnalyticsEnabled}
        />
      )}
      {crashReporter && (
        <SwitchField
          label="Send crash reports"
          description="Where the app went wrong, and on what kind of device."
          value={isCrashReportingEnabled}
          onChange={setIsCrashReportingEnabled}
        />
      )}
    </>
  );
}
