import { isPatternLocked } from '@crochet/contracts';

import { useEntitlement } from '../../hooks/useEntitlement';
import { useRequirePro } from '../subscription/useRequirePro';

interface PatternLock {
  isLocked: (pattern: { isPro: boolean }) => boolean;
  /** Opens the paywall. */
  requestUnlock: () => void;
}

/** Every locked pattern goes through this hook. */
export function usePatternLock(): PatternLock {
  const { tier } = useEntitlement();
  const requirePro = useRequirePro();
  return {
    isLocked: (pattern) => isPatternLocked(pattern, tier),
    requestUnlock: () => void requirePro({ kind: 'pattern' }),
  };
}
