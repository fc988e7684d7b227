import { hasProAccess } from '@crochet/contracts';
import { useNavigation } from '@react-navigation/native';

import { useWaitForFocus } from '../../hooks/useWaitForFocus';
import type { PaywallReason } from './describePaywallReason';
import { usePurchaseManager } from './usePurchaseManager';

/**
 * Returns a function that resolves to whether the user has Pro. If they do not, it first opens the paywall for
 * `reason`, and waits until they are back on the calling screen. Close any sheet before calling it.
 */
export function useRequirePro(): (reason: PaywallReason) => Promise<boolean> {
  const navigation = useNavigation();
  const waitForFocus = useWaitForFocus();
  const purchaseManager = usePurchaseManager();
  const isPro = (): boolean => hasProAccess(purchaseManager.getTier());
  return async (reason) => {
    // The second tap of a double tap finds the screen unfocused, and must not continue the action a second time.
    if (isPro() || !navigation.isFocused()) {
      return isPro();
    }
    navigation.navigate('Paywall', { reason });
    await waitForFocus();
    return isPro();
  };
}
