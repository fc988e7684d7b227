import type { Session } from '@crochet/contracts';

import { useAccountManager } from '../../hooks/useAccount';
import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';
import { LINK_REQUEST } from './signInValues';

export function useCompleteSignIn(): (session: Session) => void {
  const { toasts } = useServices();
  const { accountValueStore } = useStores();
  const accountManager = useAccountManager();
  return (session) => {
    accountValueStore.setValue(LINK_REQUEST, null);
    accountManager.signIn(session);
    toasts.showSuccess('Signed in');
  };
}
