import { planResizeInSteps, type ResizeError, type ResizePlan } from '@crochet/calculators';
import type { Pattern } from '@crochet/pattern';
import { useDeferredValue, useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { useServices } from '../../hooks/useServices';
import { runInTimeSlices } from '../../services/timeSlices';

/** Plans in time slices after the first frame, so that the screen opens at once. Returns `undefined` meanwhile. */
export function useResizePlan(pattern: Pattern): ResizePlan | ResizeError | undefined {
  const { clock } = useServices();
  const { showBoundary } = useErrorBoundary();
  const [plan, setPlan] = useState<ResizePlan | ResizeError>();
  const isDrawn = useDeferredValue(true, false);
  useEffect(() => {
    if (!isDrawn) {
      return undefined;
    }
    return runInTimeSlices(planResizeInSteps(pattern), clock, { onResult: setPlan, onError: showBoundary });
  }, [clock, isDrawn, pattern, showBoundary]);
  return plan;
}
