import type { Pattern } from '@crochet/pattern';
import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';

import { useStoredValue } from '../../hooks/useStoredValue';
import { findOriginalYarn, LAST_ORIGINAL_YARN, type OriginalYarn } from './originalYarn';
import { SuggestionList } from './SuggestionList';
import { YarnSearchScreen } from './YarnSearchScreen';

type SubstitutionScreenProps = StaticScreenProps<{ pattern?: Pattern; selectedYarn?: OriginalYarn } | undefined>;

/** Suggests substitutes for the selected yarn, or else for that of the pattern, or else for the last one. */
export function SubstitutionScreen({ route }: SubstitutionScreenProps): ReactElement {
  const { pattern, selectedYarn } = route.params ?? {};
  const [lastYarn] = useStoredValue(LAST_ORIGINAL_YARN);
  const original = useMemo(
    () => selectedYarn ?? (pattern ? findOriginalYarn(pattern) : lastYarn),
    [selectedYarn, pattern, lastYarn],
  );
  // The key resets the scroll position and the fiber filter for another yarn.
  return original ? <SuggestionList key={original.name} original={original} pattern={pattern} /> : <YarnSearchScreen />;
}
