import { ResizeError } from '@crochet/calculators';
import type { Pattern } from '@crochet/pattern';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Notice } from '../../ui/Notice';
import { ProgressCard } from '../../ui/ProgressCard';
import { Screen } from '../../ui/Screen';
import { ScreenTitle } from '../../ui/ScreenTitle';
import { RESIZE_ERROR_MESSAGES } from './describeResize';
import { ResizeEditor } from './ResizeEditor';
import { useResizePlan } from './useResizePlan';
import { YarnSizeTable } from './YarnSizeTable';

export function ResizePatternScreen({ route }: StaticScreenProps<{ pattern: Pattern }>): ReactElement {
  const { pattern } = route.params;
  const plan = useResizePlan(pattern);
  if (!plan) {
    return (
    <Screen>
      <ScreenTitle title={pattern.title} />
      <ProgressCard message="Reading the pattern…" />
    </Screen>
  );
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
