import { type TokenDefinition, tokenDefinitionSchema } from '@crochet/contracts';
import { useMemo } from 'react';
import { z } from 'zod';

import { useStoredValue } from '../../../hooks/useStoredValue';
import type { ValueKey } from '../../../storage/ValueStore';

/** A stored definition costs no second use, and applies offline. */
export const TOKEN_DEFINITIONS: ValueKey<TokenDefinition[]> = {
  name: 'tokenDefinitions',
  schema: z.array(tokenDefinitionSchema),
  defaultValue: [],
};

export function containsToken(text: string, { token }: TokenDefinition): boolean {
  return text.toLowerCase().includes(token.toLowerCase());
}

export function omitDefinitions(definitions: TokenDefinition[], omitted: TokenDefinition[]): TokenDefinition[] {
  const omittedTokens = new Set(omitted.map(({ token }) => token.toLowerCase()));
  return definitions.filter(({ token }) => !omittedTokens.has(token.toLowerCase()));
}

/** Returns the stored definitions for text that the engine cannot count, so they never replace a pattern's own. */
export function useTokenDefinitions(unknownText: string): TokenDefinition[] {
  const [definitions] = useStoredValue(TOKEN_DEFINITIONS);
  return useMemo(
    () => definitions.filter((definition) => containsToken(unknownText, definition)),
    [definitions, unknownText],
  );
}
