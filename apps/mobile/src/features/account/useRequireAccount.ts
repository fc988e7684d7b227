import { useNavigation } from '@react-navigation/native';

import { useAccountManager } from '../../hooks/useAccount';

/**
 * Returns a function that resolves to whether the user is signed in. If they are not, it first opens Sign-in with
 * `reason` as the explanation, and waits until they are back on the calling screen. Close any sheet before calling it.
 */
export function useRequireAccount(): (reason: string) => Promise<boolean> {
  const navigation = useNavigation();
  const { authSession } = useAccountManager();
  const isSignedIn = (): boolean => authSession.getState().status === 'signedIn';
  return (reason) => {
    if (isSignedIn()) {
      return Promise.resolve(true);
    }
    return new Promise((resolve) => {
      const unsubscribe = navigation.addListener('focus', () => {
        unsubscribe();
        resolve(isSignedIn());
      });
      navigation.navigate('SignIn', { reason });
    });
  };
}
