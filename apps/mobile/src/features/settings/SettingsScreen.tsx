import type { ReactElement } from 'react';

import { Screen } from '../../ui/Screen';
import { SessionExpiredNotice } from '../account/SessionExpiredNotice';
import { PrivacySection } from '../monitoring/PrivacySection';
import { SubscriptionSection } from '../subscription/SubscriptionSection';
import { AccountSection } from './AccountSection';
import { DataSection } from './DataSection';
import { PreferencesSection } from './PreferencesSection';

export function SettingsScreen(): ReactElement {
  return (
    <Screen>
      <SessionExpiredNotice />
      <AccountSection />
      <SubscriptionSection />
      <PreferencesSection />
      <PrivacySection />
      <DataSection />
    </Screen>
  );
}
