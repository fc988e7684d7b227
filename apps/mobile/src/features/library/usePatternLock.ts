import { isPatternLocked } from '@crochet/contracts';
import { useNavigation } from '@react-navigation/native';

import { useEntitlement } from '../../hooks/useEntitlement';

interface PatternLock {
  isLocked: (pattern: { isPro: boolean }) => boolean;
  /** Opens the screen on which the user manages their subscription. */
  requestUnlock: () => void;
}

/** Every locked pattern goes through this hook. */
export function usePatternLock(): PatternLock {
  const navigation = useNavigation();
  const { tier } = useEntitlement();
  return {
    isLocked: (pattern) => isPatternLocked(pattern, tier),
    requestUnlock: () => navigation.navigate('Settings'),
  };
}
