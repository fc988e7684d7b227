import { createContext, useSyncExternalStore } from 'react';

import type { ApiClient } from '../api/ApiClient';
import type { AuthState } from '../api/AuthSession';
import type { AccountManager } from '../sync/AccountManager';
import type { SyncClient } from '../sync/SyncClient';
import { useRequiredContext } from './useRequiredContext';

export const AccountManagerContext = createContext<AccountManager | null>(null);

export function useAccountManager(): AccountManager {
  return useRequiredContext(AccountManagerContext, 'AccountManagerContext');
}

export function useApi(): ApiClient {
  return useAccountManager().api;
}

export function useAuthState(): AuthState {
  const { authSession } = useAccountManager();
  return useSyncExternalStore(authSession.onAuthStateChange, authSession.getState);
}

export function useSyncClient(): SyncClient {
  const { subscribe, getSyncClient } = useAccountManager();
  return useSyncExternalStore(subscribe, getSyncClient);
}
