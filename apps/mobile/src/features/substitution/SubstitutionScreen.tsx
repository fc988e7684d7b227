import type { Pattern } from '@crochet/pattern';
import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { useStoredValue } from '../../hooks/useStoredValue';
import { findOriginalYarn, LAST_ORIGINAL_YARN, type OriginalYarn } from './originalYarn';
import { SuggestionList } from './SuggestionList';
import { YarnLabelForm } from './YarnLabelForm';
import { YarnSearch } from './YarnSearch';

/** Suggests substitutes for the yarn of a pattern or, without parameters, for a yarn that the user chooses. */
export function SubstitutionScreen({ route }: StaticScreenProps<{ pattern: Pattern } | undefined>): ReactElement {
  const pattern = route.params?.pattern;
  const [lastOriginal, setLastOriginal] = useStoredValue(LAST_ORIGINAL_YARN);
  const [original, setOriginal] = useState(() => (pattern ? findOriginalYarn(pattern) : lastOriginal));
  const [step, setStep] = useState<'search' | 'label' | 'suggestions'>('suggestions');
  const [query, setQuery] = useState('');

  function selectOriginal(yarn: OriginalYarn): void {
    setOriginal(yarn);
    setLastOriginal(yarn);
    setStep('suggestions');
  }

  if (step === 'label') {
    return <YarnLabelForm searchedName={query.trim()} onSubmit={selectOriginal} onCancel={() => setStep('search')} />;
  }
  if (step === 'search' || !original) {
    return (
      <YarnSearch
        query={query}
        onChangeQuery={setQuery}
        onSelect={selectOriginal}
        onEnterLabel={() => setStep('label')}
        onCancel={original ? () => setStep('suggestions') : undefined}
      />
    );
  }
  return <SuggestionList original={original} pattern={pattern} onChangeOriginal={() => setStep('search')} />;
}
