import { type BillingPeriod, hasProAccess } from '@crochet/contracts';
import { type StaticScreenProps, useIsFocused, useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useEffect, useState } from 'react';

import { useEntitlement } from '../../hooks/useEntitlement';
import { useRemoteConfig } from '../../hooks/useRemoteConfig';
import { useServices } from '../../hooks/useServices';
import { HeaderAction } from '../../ui/HeaderAction';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { ScreenTitle } from '../../ui/ScreenTitle';
import { useTrackEvent } from '../monitoring/useTrackEvent';
import { BenefitList } from './BenefitList';
import { describePaywallReason, type PaywallReason } from './describePaywallReason';
import { PatternStrip } from './PatternStrip';
import { PauseProjectCard } from './PauseProjectCard';
import { PlanPicker } from './PlanPicker';
import { PurchaseAction } from './PurchaseAction';
import { RestorePurchasesButton } from './RestorePurchasesButton';
import { SubscriptionTerms } from './SubscriptionTerms';
import { usePlans } from './usePlans';

/** Open it with `useRequirePro`. It closes by itself as soon as the user has Pro. */
export function PaywallScreen({ route }: StaticScreenProps<{ reason: PaywallReason }>): ReactElement {
  const { reason } = route.params;
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { toasts } = useServices();
  const trackEvent = useTrackEvent();
  const isPro = hasProAccess(useEntitlement().tier);
  const { title, message } = describePaywallReason(reason, useRemoteConfig().freeLimits);
  const plansQuery = usePlans();
  const [period, setPeriod] = useState<BillingPeriod>();
  const selectedPlan = plansQuery.data?.find((plan) => plan.period === period) ?? plansQuery.data?.[0];

  useEffect(() => trackEvent({ name: 'paywall_shown', reason: reason.kind }), [trackEvent, reason.kind]);

  useEffect(() => {
    if (isPro && isFocused) {
      toasts.showSuccess('Pro is active');
      navigation.goBack();
    }
  }, [isPro, isFocused, navigation, toasts]);

  return (
    <Screen>
      <HeaderAction>
        <IconButton icon={X} label="Close" onPress={() => navigation.goBack()} />
      </HeaderAction>
      <ScreenTitle title={title} subtitle={message} />
      {reason.kind === 'projects' ? <PauseProjectCard onPaused={() => navigation.goBack()} /> : <PatternStrip />}
      <BenefitList />
      <PlanPicker query={plansQuery} selectedPeriod={selectedPlan?.period} onSelect={setPeriod} />
      {selectedPlan && <PurchaseAction plan={selectedPlan} />}
      <RestorePurchasesButton />
      <SubscriptionTerms />
    </Screen>
  );
}
