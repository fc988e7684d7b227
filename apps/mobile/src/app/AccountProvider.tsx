import { type ReactElement, type ReactNode, useEffect, useState, useSyncExternalStore } from 'react';

import { createStorageErrorHandler } from '../errors/createStorageErrorHandler';
import { AccountManagerContext } from '../hooks/useAccount';
import { useServices } from '../hooks/useServices';
import { StoresContext } from '../hooks/useStores';
import { AccountManager } from '../sync/AccountManager';
import { QueryProvider } from './QueryProvider';

/** Provides the session and its data. `children` are remounted when the stores are replaced. */
export function AccountProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const [manager] = useState(() => new AccountManager(services, createStorageErrorHandler(services.toasts)));
  const { stores } = useSyncExternalStore(manager.subscribe, manager.getSyncClient);
  // React runs the cleanups of the unmounted screens before this effect.
  useEffect(() => manager.cleanUpStorage(), [manager, stores]);
  useEffect(() => manager.start(), [manager]);
  return (
    <AccountManagerContext value={manager}>
      <StoresContext key={stores.instanceId} value={stores}>
        <QueryProvider>{children}</QueryProvider>
      </StoresContext>
    </AccountManagerContext>
  );
}
