import type { TokenDefinition } from '@crochet/contracts';
import { useMemo } from 'react';

import { useSettings } from '../../../hooks/useSettings';
import { useStoredValue } from '../../../hooks/useStoredValue';
import { selectDefinitions, TOKEN_DEFINITIONS } from './tokenDefinitions';

/** Returns the stored definitions for text that the engine cannot count, so they never replace a pattern's own. */
export function useTokenDefinitions(unknownText: string): TokenDefinition[] {
  const [definitions] = useStoredValue(TOKEN_DEFINITIONS);
  const { termsStyle } = useSettings();
  return useMemo(() => selectDefinitions(definitions, unknownText, termsStyle), [definitions, unknownText, termsStyle]);
}
