import { planResizeInSteps, ResizeError } from '@crochet/calculators';
import type { Pattern } from '@crochet/pattern';
import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';

import { useTaskResult } from '../../hooks/useTaskResult';
import { Deferred } from '../../ui/Deferred';
import { Notice } from '../../ui/Notice';
import { ProgressCard } from '../../ui/ProgressCard';
import { Screen } from '../../ui/Screen';
import { ScreenTitle } from '../../ui/ScreenTitle';
import { RESIZE_ERROR_MESSAGES } from './describeResize';
import { ResizeEditor } from './ResizeEditor';
import { YarnSizeTable } from './YarnSizeTable';

export function ResizePatternScreen({ route }: StaticScreenProps<{ pattern: Pattern }>): ReactElement {
  const { pattern } = route.params;
  const fallback = (
    <Screen>
      <ScreenTitle title={pattern.title} />
      <ProgressCard message="Reading the pattern…" />
    </Screen>
  );
  return (
    <Deferred fallback={fallback}>
      <ResizeOptions pattern={pattern} fallback={fallback} />
    </Deferred>
  );
}

function ResizeOptions({ pattern, fallback }: { pattern: Pattern; fallback: ReactElement }): ReactElement {
  const plan = useTaskResult(useCallback(() => planResizeInSteps(pattern), [pattern]));
  if (!plan) {
    return fallback;
  }
  return plan instanceof ResizeError ? (
    <Screen>
      <ScreenTitle title={pattern.title} />
      <Notice title="Resize this one with your yarn and hook" message={RESIZE_ERROR_MESSAGES[plan.code]} />
      <YarnSizeTable pattern={pattern} />
    </Screen>
  ) : (
    <ResizeEditor pattern={pattern} plan={plan} />
  );
}
