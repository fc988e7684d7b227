import type { TokenDefinition } from '@crochet/contracts';
import { useMemo } from 'react';

import { useStoredValue } from '../../../hooks/useStoredValue';
import { containsToken, TOKEN_DEFINITIONS } from './tokenDefinitions';

/** Returns the stored definitions for text that the engine cannot count, so they never replace a pattern's own. */
export function useTokenDefinitions(unknownText: string): TokenDefinition[] {
  const [definitions] = useStoredValue(TOKEN_DEFINITIONS);
  return useMemo(
    () => definitions.filter((definition) => containsToken(unknownText, definition)),
    [definitions, unknownText],
  );
}
