import { useAuthState } from '../../hooks/useAccount';
import { useStoredValue } from '../../hooks/useStoredValue';
import { HAS_SKIPPED_SIGN_IN } from './signInValues';

/** True at the first launch, and after a sign-out or a deletion. */
export function useIsWelcomePending(): boolean {
  const { status } = useAuthState();
  const [hasSkippedSignIn] = useStoredValue(HAS_SKIPPED_SIGN_IN);
  return status === 'local' && !hasSkippedSignIn;
}
