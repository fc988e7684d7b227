import { type ResizedPattern, ResizeError, type ResizePlan, type ResizeTarget } from '@crochet/calculators';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';

import { Badge } from '../../ui/Badge';
import { Notice } from '../../ui/Notice';
import { HStack } from '../../ui/Stack';
import { formatLength, type Units } from '../patterns/formatMeasurements';
import { MaterialList } from '../patterns/MaterialList';
import { ComparisonBars } from '../tools/ComparisonBars';
import { ResultCard } from '../tools/ResultCard';
import { describeResized, getMainSizeCm, RESIZE_ERROR_MESSAGES } from './describeResize';

interface ResizeResultProps {
  result: ResizedPattern | ResizeError;
  target: ResizeTarget;
  plan: ResizePlan;
  units: Units;
}

export function ResizeResult({ result, target, plan, units }: ResizeResultProps): ReactElement {
  if (result instanceof ResizeError) {
    return <Notice tone="warning" message={RESIZE_ERROR_MESSAGES.sizeUnavailable} />;
  }
  const [originalCm, resizedCm] = [getMainSizeCm(plan.original, plan), getMainSizeCm(result, plan)];
  return (
    <>
      <ResultCard {...describeResized(result, target, plan, units)}>
        <ComparisonBars
          reference={{ label: 'As written', value: originalCm, valueText: formatLength(originalCm, units) }}
          result={{ label: 'Resized', value: resizedCm, valueText: formatLength(resizedCm, units) }}
        />
        <HStack>
          <Badge label="Every new row adds up" tone="success" icon={CircleCheck} />
        </HStack>
      </ResultCard>
      <MaterialList pattern={result.content} />
    </>
  );
}
