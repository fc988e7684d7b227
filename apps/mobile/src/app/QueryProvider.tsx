import { focusManager, onlineManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';

import { useAccountManager } from '../hooks/useAccount';
import { useServices } from '../hooks/useServices';

/** Offline, a request fails at once with the code `offline` instead of pausing. Nothing is retried. */
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnReconnect: true, gcTime: Infinity },
      mutations: { networkMode: 'always', gcTime: 500 },
    },
  });
}

/** Holds one account's server data, and refetches it when the session or the entitlement changes. */
export function QueryProvider({ children }: { children: ReactNode }): ReactElement {
  const { network, appLifecycle } = useServices();
  const { authSession } = useAccountManager();
  const [client] = useState(createQueryClient);
  useEffect(() => {
    onlineManager.setOnline(network.isOnline());
    return network.subscribe(() => onlineManager.setOnline(network.isOnline()));
  }, [network]);
  useEffect(() => appLifecycle.subscribe(() => focusManager.setFocused(appLifecycle.isForeground())), [appLifecycle]);
  useEffect(() => authSession.onAuthStateChange(() => void client.invalidateQueries()), [authSession, client]);
  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}
