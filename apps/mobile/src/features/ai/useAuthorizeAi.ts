import { ApiError, hasProAccess } from '@crochet/contracts';
import { useNavigation } from '@react-navigation/native';

import { ConnectionError } from '../../api/ConnectionError';
import { useAuthState } from '../../hooks/useAccount';
import { useEntitlement } from '../../hooks/useEntitlement';
import { useRemoteConfig } from '../../hooks/useRemoteConfig';
import { useRequirement } from '../../hooks/useRequirement';
import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';
import { useRequireAccount } from '../account/useRequireAccount';
import { HAS_AI_CONSENT } from './aiConsent';

/**
 * Returns a function that asks for consent and sign-in where they are missing, and resolves to whether the user gave
 * them. It rejects, before any question, if no request could succeed.
 */
export function useAuthorizeAi(): () => Promise<boolean> {
  const navigation = useNavigation();
  const checkRequirement = useRequirement();
  const { network } = useServices();
  const { accountValueStore } = useStores();
  const { features } = useRemoteConfig();
  const { tier } = useEntitlement();
  const isProWithoutAccount = useAuthState().status === 'local' && hasProAccess(tier);
  const requireAccount = useRequireAccount();
  const hasConsent = (): boolean => accountValueStore.getValue(HAS_AI_CONSENT);

  return async () => {
    if (!network.isOnline()) {
      throw new ConnectionError('offline');
    }
    if (!features.aiText) {
      throw new ApiError('feature_unavailable', 'features.aiText is false');
    }
    return (
      (await checkRequirement(hasConsent, () => navigation.navigate('AiConsent'))) &&
      (isProWithoutAccount || requireAccount('Sign in to use the AI tools. You will come straight back here.'))
    );
  };
}
