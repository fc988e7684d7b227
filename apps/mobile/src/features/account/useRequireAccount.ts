import { useNavigation } from '@react-navigation/native';

import { useAccountManager } from '../../hooks/useAccount';
import { useRequirement } from '../../hooks/useRequirement';

/** Returns a function that opens Sign-in with `reason` if needed, and resolves to whether the user is signed in. */
export function useRequireAccount(): (reason: string) => Promise<boolean> {
  const navigation = useNavigation();
  const checkRequirement = useRequirement();
  const { authSession } = useAccountManager();
  const isSignedIn = (): boolean => authSession.getState().status === 'signedIn';
  return (reason) => checkRequirement(isSignedIn, () => navigation.navigate('SignIn', { reason }));
}
