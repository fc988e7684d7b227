import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { getErrorMessage } from '../errors/getErrorMessage';
import { ServicesContext } from '../hooks/useServices';
import { StoresContext } from '../hooks/useStores';
import type { Services } from '../services/Services';
import { openStores } from '../storage/openStores';
import { Navigation } from './Navigation';
import { useAppFonts } from './useAppFonts';

export function App({ services }: { services: Services }): ReactElement | null {
  const [stores] = useState(() => openStores(services, (error) => services.toasts.showError(getErrorMessage(error))));
  const areFontsReady = useAppFonts();
  if (!areFontsReady) {
    return null;
  }
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <StoresContext value={stores}>
            <StatusBar style="auto" />
            <Navigation />
          </StoresContext>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
