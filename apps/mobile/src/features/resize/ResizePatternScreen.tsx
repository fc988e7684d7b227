import { planResize, ResizeError } from '@crochet/calculators';
import type { Pattern } from '@crochet/pattern';
import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useDeferredValue, useMemo } from 'react';

import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { ScreenTitle } from '../../ui/ScreenTitle';
import { Spinner } from '../../ui/Spinner';
import { RESIZE_ERROR_MESSAGES } from './describeResize';
import { ResizeEditor } from './ResizeEditor';
import { YarnSizeTable } from './YarnSizeTable';

export function ResizePatternScreen({ route }: StaticScreenProps<{ pattern: Pattern }>): ReactElement {
  const { pattern } = route.params;
  // Planning takes longer than a frame, so the screen opens first.
  const deferredPattern = useDeferredValue<Pattern | null>(pattern, null);
  const plan = useMemo(() => deferredPattern && planResize(deferredPattern), [deferredPattern]);
  if (plan && !(plan instanceof ResizeError)) {
    return <ResizeEditor pattern={pattern} plan={plan} />;
  }
  return (
    <Screen>
      <ScreenTitle title={pattern.title} />
      {plan ? (
        <>
          <Notice title="Resize this one with your yarn and hook" message={RESIZE_ERROR_MESSAGES[plan.code]} />
          <YarnSizeTable pattern={pattern} />
        </>
      ) : (
        <Spinner label="Reading the pattern" />
      )}
    </Screen>
  );
}
