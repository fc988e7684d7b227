import { useNavigation } from '@react-navigation/native';

import { useAccountManager } from '../../hooks/useAccount';
import { useWaitForFocus } from '../../hooks/useWaitForFocus';

/**
 * Returns a function that resolves to whether the user is signed in. If they are not, it first opens Sign-in with
 * `reason` as the explanation, and waits until they are back on the calling screen. Close any sheet before calling it.
 */
export function useRequireAccount(): (reason: string) => Promise<boolean> {
  const navigation = useNavigation();
  const waitForFocus = useWaitForFocus();
  const { authSession } = useAccountManager();
  const isSignedIn = (): boolean => authSession.getState().status === 'signedIn';
  return async (reason) => {
    // The second tap of a double tap finds the screen unfocused, and must not continue the action a second time.
    if (isSignedIn() || !navigation.isFocused()) {
      return isSignedIn();
    }
    navigation.navigate('SignIn', { reason });
    await waitForFocus();
    return isSignedIn();
  };
}
