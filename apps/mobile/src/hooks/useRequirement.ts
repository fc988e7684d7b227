import { useNavigation } from '@react-navigation/native';

import { waitForEvent } from '../services/waiting';

/**
 * Returns a function that resolves to `isMet()`. If that is false, it first calls `openScreen`, and waits until the
 * user is back on the calling screen. Close any sheet before calling it.
 */
export function useRequirement(): (isMet: () => boolean, openScreen: () => void) => Promise<boolean> {
  const navigation = useNavigation();
  return async (isMet, openScreen) => {
    // The second tap of a double tap finds the screen unfocused, and must not continue the action a second time.
    if (!isMet() && navigation.isFocused()) {
      openScreen();
      await waitForEvent((listener) => navigation.addListener('focus', listener));
    }
    return isMet();
  };
}
