import { hasProAccess } from '@crochet/contracts';
import { useNavigation } from '@react-navigation/native';

import { useRequirement } from '../../hooks/useRequirement';
import type { PaywallReason } from './describePaywallReason';
import { usePurchaseManager } from './usePurchaseManager';

/** Returns a function that opens the paywall for `reason` if needed, and resolves to whether the user has Pro. */
export function useRequirePro(): (reason: PaywallReason) => Promise<boolean> {
  const navigation = useNavigation();
  const checkRequirement = useRequirement();
  const purchaseManager = usePurchaseManager();
  const isPro = (): boolean => hasProAccess(purchaseManager.getTier());
  return (reason) => checkRequirement(isPro, () => navigation.navigate('Paywall', { reason }));
}
