import type { PatternSummary } from '@crochet/contracts';
import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';

/** Returns the ids that `patterns` had when the list mounted, or was last both hidden and scrolled to its top. */
export function useKnownPatternIds(patterns: readonly PatternSummary[], isScrolled: boolean): ReadonlySet<string> {
  const isFocused = useIsFocused();
  const [knownPatterns, setKnownPatterns] = useState(patterns);
  if (knownPatterns !== patterns && !isFocused && !isScrolled) {
    setKnownPatterns(patterns);
  }
  return useMemo(() => new Set(knownPatterns.map(({ id }) => id)), [knownPatterns]);
}
