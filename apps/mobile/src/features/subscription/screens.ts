import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

import { PaywallScreen } from './PaywallScreen';

/** A card and not a native modal, which iOS could not present while a sheet is still closing. */
const PAYWALL_OPTIONS: NativeStackNavigationOptions = {
  title: 'Crochet Companion Pro',
  animation: 'fade',
  headerBackVisible: false,
  headerLeft: () => null,
};

export const subscriptionScreens = {
  Paywall: { screen: PaywallScreen, options: PAYWALL_OPTIONS },
};
