import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { SignInLinkHandler } from '../features/account/SignInLinkHandler';
import { CrashReporting } from '../features/monitoring/CrashReporting';
import { SubscriptionProvider } from '../features/subscription/SubscriptionProvider';
import { CatalogProvider } from '../features/library/CatalogProvider';
import { ServicesContext } from '../hooks/useServices';
import type { Services } from '../services/Services';
import { AccountProvider } from './AccountProvider';
import { ErrorScreen } from './ErrorScreen';
import { Navigation } from './Navigation';
import { useAppFonts } from './useAppFonts';

export function App({ services }: { services: Services }): ReactElement | null {
  const areFontsReady = useAppFonts();
  if (!areFontsReady) {
    return null;
  }
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <AccountProvider>
            <StatusBar style="auto" />
            <CrashReporting />
            <ErrorBoundary FallbackComponent={ErrorScreen} onError={services.crashReporter?.reportError}>
              <SubscriptionProvider>
                <CatalogProvider>
                  <Navigation />
                </CatalogProvider>
              </SubscriptionProvider>
              <SignInLinkHandler />
            </ErrorBoundary>
          </AccountProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
